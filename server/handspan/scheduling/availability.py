"""Loads a practice's schedule into the rules for each date, and applies them to a request."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import CompoundSelect, null, select, union_all

from handspan.accounts.practice_scope import get_therapist, get_today
from handspan.core.clock import get_instant, get_local_date, get_now
from handspan.core.database import db, inline_enum
from handspan.scheduling.day_rules import (
    DayRules,
    OccupiedInterval,
    Violation,
    build_appointment_interval,
    build_busy_block_interval,
)
from handspan.scheduling.intervals import (
    APPOINTMENT_OVERLAPS_RANGE,
    BUSY_BLOCK_OVERLAPS_RANGE,
    build_range_parameters,
)
from handspan.scheduling.limits import load_limits
from handspan.scheduling.models import (
    OCCUPYING_STATUSES,
    Appointment,
    BusyBlock,
    Location,
    LocationType,
    Service,
    compute_duration_min,
)
from handspan.scheduling.schemas import ConflictCode

MIN_BOOKING_NOTICE = timedelta(hours=2)
BOOKING_WINDOW = timedelta(days=60)
_DAY = timedelta(days=1)
_MINUTE = timedelta(minutes=1)
# Appointments and busy blocks. A busy block's location type is NULL.
_OCCUPIED_INTERVALS_QUERY: CompoundSelect[*tuple[Any, ...]] = union_all(
    select(
        Appointment.id,
        Appointment.start,
        Appointment.end,
        Appointment.location_type,
        Appointment.travel_buffer_min,
    ).where(
        APPOINTMENT_OVERLAPS_RANGE,
        Appointment.status.in_([inline_enum(status) for status in OCCUPYING_STATUSES]),
    ),
    select(BusyBlock.id, BusyBlock.start, BusyBlock.end, null(), null()).where(
        BUSY_BLOCK_OVERLAPS_RANGE
    ),
).order_by("start")


@dataclass(frozen=True)
class SlotRequest:
    """What is to be booked.

    `is_public` adds the booking window and slot alignment. `moved_appointment` is excluded from
    the checks, and keeps its duration and travel buffer unless its service or location changes.
    """

    service: Service
    location: Location
    is_public: bool
    moved_appointment: Appointment | None = None

    @property
    def duration_min(self) -> int:
        if self.moved_appointment and self.moved_appointment.service_id == self.service.id:
            return self.moved_appointment.duration_min
        return self.service.duration_min

    @property
    def travel_min(self) -> int:
        moved = self.moved_appointment
        if moved and moved.location_id == self.location.id:
            return _get_travel_min(moved.location_type, moved.travel_buffer_min)
        return _get_travel_min(self.location.type, self.location.travel_buffer_min)


def find_violations(request: SlotRequest, start: datetime) -> list[Violation]:
    """Return the rules that booking `request` at `start` would break, in two statements."""
    local_date = get_local_date(start, get_therapist().zone)
    rules_by_date = _Schedule(request, local_date, local_date).build_rules_by_date()
    return rules_by_date[local_date].find_violations(start)


def list_free_slots(
    request: SlotRequest, first_date: date, last_date: date
) -> dict[date, list[datetime]]:
    """Return the future free start times of each local date that has any, in two statements."""
    now = get_now()
    rules_by_date = _Schedule(request, first_date, last_date).build_rules_by_date()
    return {
        local_date: starts
        for local_date, rules in rules_by_date.items()
        if (starts := rules.list_free_starts(now))
    }


def get_booking_dates() -> tuple[date, date]:
    """Return the first and last local dates of the clients' booking window."""
    today = get_today()
    return today, today + BOOKING_WINDOW


class _Schedule:
    """The stored data that affects `request` from `first_date` to `last_date` inclusive."""

    def __init__(self, request: SlotRequest, first_date: date, last_date: date) -> None:
        self._request = request
        self._dates = [
            first_date + index * _DAY for index in range((last_date - first_date).days + 1)
        ]
        self._zone = get_therapist().zone
        self._limits = load_limits()
        self._duration_min = request.duration_min
        self._occupied_intervals: list[OccupiedInterval] = []
        self._durations_by_date: dict[date, list[int]] = defaultdict(list)
        # Whole weeks for the weekly limit, and a day more for gaps that cross midnight.
        self._load_occupied_intervals(
            get_instant(_get_monday(first_date) - _DAY, self._zone),
            get_instant(_get_monday(last_date) + 8 * _DAY, self._zone),
        )

    def build_rules_by_date(self) -> dict[date, DayRules]:
        duration = self._duration_min * _MINUTE
        booking_window = None
        if self._request.is_public:
            window_end = get_instant(get_booking_dates()[1] + _DAY, self._zone)
            booking_window = (get_now() + MIN_BOOKING_NOTICE, window_end)
        times_by_weekday = defaultdict(list)
        for hours in self._request.location.opening_hours:
            times_by_weekday[hours.weekday].append((hours.start, hours.end))
        return {
            local_date: DayRules(
                duration=duration,
                opening_intervals=[
                    (
                        get_instant(local_date, self._zone, opening_time),
                        get_instant(local_date, self._zone, closing_time),
                    )
                    for opening_time, closing_time in times_by_weekday[local_date.isoweekday()]
                ],
                occupied_intervals=occupied_intervals,
                limit_violations=self._find_limit_violations(local_date),
                booking_window=booking_window,
            )
            for local_date, occupied_intervals in zip(
                self._dates, self._group_intervals(duration), strict=True
            )
        }

    def _load_occupied_intervals(self, range_start: datetime, range_end: datetime) -> None:
        moved_appointment = self._request.moved_appointment
        break_min, own_travel_min = self._limits.min_break_min, self._request.travel_min
        rows = db.session.execute(
            _OCCUPIED_INTERVALS_QUERY, build_range_parameters(range_start, range_end)
        )
        for row_id, start, end, location_type, buffer_min in rows.all():
            if location_type is None:
                self._occupied_intervals.append(build_busy_block_interval(row_id, start, end))
            elif moved_appointment is None or row_id != moved_appointment.id:
                travel_min = max(own_travel_min, _get_travel_min(location_type, buffer_min))
                self._occupied_intervals.append(
                    build_appointment_interval(row_id, start, end, travel_min, break_min)
                )
                local_date = get_local_date(start, self._zone)
                self._durations_by_date[local_date].append(compute_duration_min(start, end))

    def _group_intervals(self, duration: timedelta) -> list[list[OccupiedInterval]]:
        """Return, for each date, the intervals that a slot which starts on it can meet."""
        day_starts = [get_instant(day, self._zone) for day in self._dates]
        latest_ends = [get_instant(day + _DAY, self._zone) + duration for day in self._dates]
        groups: list[list[OccupiedInterval]] = [[] for _ in self._dates]
        for interval in self._occupied_intervals:
            first_index = bisect_right(latest_ends, interval.padded_start)
            for group in groups[first_index : bisect_left(day_starts, interval.padded_end)]:
                group.append(interval)
        return groups

    def _find_limit_violations(self, local_date: date) -> list[Violation]:
        limits = self._limits
        durations = [*self._durations_by_date.get(local_date, []), self._duration_min]
        totals = [
            (ConflictCode.DAILY_APPOINTMENTS, len(durations), limits.max_appointments_per_day),
            (ConflictCode.DAILY_MINUTES, sum(durations), limits.max_minutes_per_day),
        ]
        if limits.max_days_per_week is not None and local_date not in self._durations_by_date:
            monday = _get_monday(local_date)
            day_count = sum(monday + index * _DAY in self._durations_by_date for index in range(7))
            totals.append((ConflictCode.WEEKLY_DAYS, day_count + 1, limits.max_days_per_week))
        return [
            Violation(code, limit)
            for code, total, limit in totals
            if limit is not None and total > limit
        ]


def _get_travel_min(location_type: LocationType, travel_buffer_min: int) -> int:
    return 0 if location_type is LocationType.CLINIC else travel_buffer_min


def _get_monday(local_date: date) -> date:
    return local_date - local_date.weekday() * _DAY
