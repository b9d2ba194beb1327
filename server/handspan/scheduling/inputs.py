"""Request bodies and query strings of the scheduling routes."""

import itertools
import re
import uuid
from datetime import date, datetime, time, timedelta
from typing import Annotated

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    StrictBool,
    StrictInt,
    ValidationInfo,
    field_validator,
)

from handspan.accounts.practice_scope import get_therapist
from handspan.core.clock import get_instant
from handspan.core.schemas import (
    OMITTED,
    Instant,
    LocalDate,
    Name,
    OptionalShortText,
    PatchSchema,
    Schema,
)
from handspan.scheduling.models import MAX_DURATION_MIN, LocationType
from handspan.scheduling.schemas import TIME_PATTERN, WallClockTime

MAX_DATE_RANGE_DAYS = 400
_MAX_PRICE_PENCE = 500_000
_MAX_OPENING_INTERVAL_COUNT = 70


def _require_time_format(value: object) -> object:
    if not isinstance(value, str) or not re.fullmatch(TIME_PATTERN, value):
        raise ValueError("Enter a time like 09:00.")
    return value


_Time = Annotated[WallClockTime, BeforeValidator(_require_time_format)]


class NewOpeningInterval(Schema):
    weekday: Annotated[StrictInt, Field(ge=1, le=7)]
    start: _Time
    end: _Time

    @field_validator("end")
    @classmethod
    def require_end_after_start(cls, end: time, info: ValidationInfo) -> time:
        if "start" in info.data and end <= info.data["start"]:
            raise ValueError("The closing time must be after the opening time.")
        return end


def _sort_disjoint_intervals(intervals: list[NewOpeningInterval]) -> list[NewOpeningInterval]:
    sorted_intervals = sorted(intervals, key=lambda interval: (interval.weekday, interval.start))
    for earlier, later in itertools.pairwise(sorted_intervals):
        if earlier.weekday == later.weekday and later.start < earlier.end:
            raise ValueError("Opening hours on the same day can’t overlap.")
    return sorted_intervals


_OpeningHours = Annotated[
    list[NewOpeningInterval],
    Field(max_length=_MAX_OPENING_INTERVAL_COUNT),
    AfterValidator(_sort_disjoint_intervals),
]
_GapMin = Annotated[StrictInt, Field(ge=0, le=120)]
_DurationMin = Annotated[StrictInt, Field(ge=15, le=MAX_DURATION_MIN)]
_PricePence = Annotated[StrictInt, Field(ge=0, le=_MAX_PRICE_PENCE)]


class NewLocation(Schema):
    name: Name
    type: LocationType
    address: OptionalShortText = None
    travel_buffer_min: _GapMin = 0
    active: StrictBool = True
    opening_hours: _OpeningHours = Field(default_factory=list)


class LocationPatch(PatchSchema):
    name: Name = OMITTED
    type: LocationType = OMITTED
    address: OptionalShortText = None
    travel_buffer_min: _GapMin = OMITTED
    active: StrictBool = OMITTED
    opening_hours: _OpeningHours = OMITTED


class NewService(Schema):
    name: Name
    duration_min: _DurationMin
    price_pence: _PricePence
    active: StrictBool = True


class ServicePatch(PatchSchema):
    name: Name = OMITTED
    duration_min: _DurationMin = OMITTED
    price_pence: _PricePence = OMITTED
    active: StrictBool = OMITTED


class LimitsPatch(PatchSchema):
    """Null removes a limit."""

    max_appointments_per_day: Annotated[StrictInt, Field(ge=1, le=96)] | None = None
    max_minutes_per_day: Annotated[StrictInt, Field(ge=15, le=24 * 60)] | None = None
    min_break_min: Annotated[StrictInt, Field(ge=0, le=240)] = OMITTED
    max_days_per_week: Annotated[StrictInt, Field(ge=1, le=7)] | None = None


class NewBusyBlock(Schema):
    start: Instant
    end: Instant
    label: OptionalShortText = None


class BusyBlockPatch(PatchSchema):
    start: Instant = OMITTED
    end: Instant = OMITTED
    label: OptionalShortText = None


class DateRangeQuery(Schema):
    """Inclusive local dates."""

    start_date: LocalDate
    end_date: LocalDate

    @field_validator("end_date")
    @classmethod
    def require_bounded_range(cls, end_date: date, info: ValidationInfo) -> date:
        start_date = info.data.get("start_date", end_date)
        if not 0 <= (end_date - start_date).days < MAX_DATE_RANGE_DAYS:
            raise ValueError(f"Choose a range of 1 to {MAX_DATE_RANGE_DAYS} days.")
        return end_date

    def get_interval(self) -> tuple[datetime, datetime]:
        zone = get_therapist().zone
        return get_instant(self.start_date, zone), get_instant(self.end_date + timedelta(1), zone)


class BusyBlockQuery(Schema):
    # The default is today.
    start_date: LocalDate | None = None


class SlotQuery(Schema):
    service_id: uuid.UUID
    location_id: uuid.UUID
    # The appointment being moved, which is excluded from the checks.
    appointment_id: uuid.UUID | None = None


class FreeTimeQuery(SlotQuery):
    date: LocalDate


class ConflictQuery(SlotQuery):
    start: Instant
