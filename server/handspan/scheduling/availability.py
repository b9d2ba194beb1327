"""The availability rules. `DayRules.find_violations` alone decides what is bookable."""

import uuid
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple

from sqlalchemy import select

from handspan.accounts.practice_scope import get_therapist
from handspan.core.clock import get_instant, get_local_date, get_now
from handspan.core.database import db, inline_enum
from handspan.scheduling.intervals import (
    APPOINTMENT_OVERLAPS_RANGE,
    build_range_parameters,
    list_busy_blocks,
)
from handspan.scheduling.limits import load_limits
from handspan.scheduling.models import (
    OCCUPYING_STATUSES,
    Appointment,
    Location,
    LocationType,
    Service,
)
from handspan.scheduling.schemas import ConflictCode

SLOT_STEP = timedelta(minutes=15)
MIN_BOOKING_NOTICE = timedelta(hours=2)
BOOKING_WINDOW = timedelta(days=60)
_DAY = timedelta(days=1)
_MINUTE = timedelta(minutes=1)
_OCCUPYING_APPOINTMENTS_QUERY = select(
    Appointment.id,
    Appointment.start,
    Appointment.end,
    Appointment.location_type,
    Appointment.travel_buffer_min,
).where(
    APPOINTMENT_OVERLAPS_RANGE,
    Appointment.status.in_([inline_enum(status) for status in OCCUPYING_STATUSES]),
)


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


class Violation(NamedTuple):
    """A broken rule, with the values that explain it."""

    code: ConflictCode
    # The required gap in minutes, or the limit that would be exceeded.
    amount: int = 0
    # The appointment or busy block that conflicts.
    entity_id: uuid.UUID | None = None


class _Obstacle(NamedTuple):
    """An appointment or busy block. The padded interval includes the gap that it requires."""

    padded_start: datetime
    padded_end: datetime
    start: datetime
    end: datetime
    overlap_violation: Violation
    gap_violation: Violation


@dataclass(frozen=True, slots=True)
class DayRules:
    """The rules for slots that start on one local date."""

    duration: timedelta
    opening_intervals: list[tuple[datetime, datetime]]
    obstacles: list[_Obstacle]
    limit_violations: list[Violation]
    # None unless the request is public.
    booking_window: tuple[datetime, datetime] | None

    def find_violations(self, start: datetime) -> list[Violation]:
        end = start + self.duration
        violations = []
        for obstacle in self.obstacles:
            if obstacle.padded_start < end and start < obstacle.padded_end:
                is_overlap = obstacle.start < end and start < obstacle.end
                violations.append(
                    obstacle.overlap_violation if is_overlap else obstacle.gap_violation
                )
        for opening, closing in self.opening_intervals:
            if opening <= start and end <= closing:
                if self.booking_window and (start - opening) % SLOT_STEP:
                    violations.append(Violation(ConflictCode.NOT_OFFERED))
                break
        else:
            violations.append(Violation(ConflictCode.OUTSIDE_OPENING_HOURS))
        if self.booking_window and not self.booking_window[0] <= start < self.booking_window[1]:
            violations.append(Violation(ConflictCode.NOT_OFFERED))
        return violations + self.limit_violations

    def list_free_starts(self, earliest_start: datetime) -> list[datetime]:
        free_starts = []
        for opening, closing in self.opening_intervals:
            start, last_start = opening, closing - self.duration
            while start <= last_start:
                if start >= earliest_start and not self.find_violations(start):
                    free_starts.append(start)
                start += SLOT_STEP
        return free_starts


def find_violations(request: SlotRequest, start: datetime) -> list[Violation]:
    """Return the rules that booking `request` at `start` would break, in three statements."""
    local_date = get_local_date(start, get_therapist().zone)
    rules = _Availability(request, local_date, local_date).build_day_rules(local_date)
    return rules.find_violations(start)


def list_free_slots(
    request: SlotRequest, first_date: date, last_date: date
) -> dict[date, list[datetime]]:
    """Return the future free start times of each local date that has any, in three statements."""
    availability = _Availability(request, first_date, last_date)
    dates = (first_date + index * _DAY for index in range((last_date - first_date).days + 1))
    return {
        local_date: starts
        for local_date in dates
        if (starts := availability.build_day_rules(local_date).list_free_starts(availability.now))
    }


def get_booking_dates() -> tuple[date, date]:
    """Return the first and last local dates of the clients' booking window."""
    today = get_local_date(get_now(), get_therapist().zone)
    return today, today + BOOKING_WINDOW


class _Availability:
    """The stored data that affects `request` from `first_date` to `last_date` inclusive."""

    def __init__(self, request: SlotRequest, first_date: date, last_date: date) -> None:
        self.now = get_now()
        self._zone = get_therapist().zone
        self._limits = load_limits()
        self._duration_min = request.duration_min
        self._opening_hours = [
            (hours.weekday, hours.start, hours.end) for hours in request.location.opening_hours
        ]
        self._booking_window = None
        if request.is_public:
            window_end = get_instant(get_booking_dates()[1] + _DAY, self._zone)
            self._booking_window = (self.now + MIN_BOOKING_NOTICE, window_end)
        self._obstacles: list[_Obstacle] = []
        self._durations_by_date: dict[date, list[int]] = defaultdict(list)
        # Whole weeks for the weekly limit, and a day more for gaps that cross midnight.
        range_start = get_instant(_get_monday(first_date) - _DAY, self._zone)
        range_end = get_instant(_get_monday(last_date) + 8 * _DAY, self._zone)
        self._load_appointments(request, range_start, range_end)
        for block in list_busy_blocks(range_start, range_end):
            violation = Violation(ConflictCode.BUSY_BLOCK_OVERLAP, entity_id=block.id)
            interval = (block.start, block.end)
            self._obstacles.append(_Obstacle(*interval, *interval, violation, violation))

    def _load_appointments(
        self, request: SlotRequest, range_start: datetime, range_end: datetime
    ) -> None:
        query = _OCCUPYING_APPOINTMENTS_QUERY
        if request.moved_appointment:
            query = query.where(Appointment.id != request.moved_appointment.id)
        rows = db.session.execute(query, build_range_parameters(range_start, range_end)).all()
        break_min, own_travel_min = self._limits.min_break_min, request.travel_min
        for row_id, start, end, location_type, buffer_min in rows:
            travel_min = max(own_travel_min, _get_travel_min(location_type, buffer_min))
            gap_code = ConflictCode.TRAVEL_TIME if travel_min > break_min else ConflictCode.BREAK
            gap_min = max(travel_min, break_min)
            gap = gap_min * _MINUTE
            overlap_violation = Violation(ConflictCode.APPOINTMENT_OVERLAP, 0, row_id)
            gap_violation = Violation(gap_code, gap_min, row_id)
            self._obstacles.append(
                _Obstacle(start - gap, end + gap, start, end, overlap_violation, gap_violation)
            )
            local_date = get_local_date(start, self._zone)
            self._durations_by_date[local_date].append((end - start) // _MINUTE)

    def build_day_rules(self, local_date: date) -> DayRules:
        duration = self._duration_min * _MINUTE
        day_start = get_instant(local_date, self._zone)
        latest_end = get_instant(local_date + _DAY, self._zone) + duration
        return DayRules(
            duration=duration,
            opening_intervals=[
                (
                    get_instant(local_date, self._zone, opening_time),
                    get_instant(local_date, self._zone, closing_time),
                )
                for weekday, opening_time, closing_time in self._opening_hours
                if weekday == local_date.isoweekday()
            ],
            obstacles=[
                obstacle
                for obstacle in self._obstacles
                if obstacle.padded_start < latest_end and day_start < obstacle.padded_end
            ],
            limit_violations=self._find_limit_violations(local_date),
            booking_window=self._booking_window,
        )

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
