import enum
import uuid
from datetime import datetime, time
from typing import Annotated

from pydantic import PlainSerializer, WithJsonSchema

from handspan.core.schemas import Schema
from handspan.scheduling.models import BusyBlockSource, LocationType

TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"

# JSON Schema's "time" format would require seconds and an offset.
WallClockTime = Annotated[
    time,
    PlainSerializer(lambda value: f"{value:%H:%M}", when_used="json"),
    WithJsonSchema({"type": "string", "pattern": TIME_PATTERN}),
]


class OpeningInterval(Schema):
    weekday: int
    start: WallClockTime
    end: WallClockTime


class LocationResponse(Schema):
    id: uuid.UUID
    name: str
    type: LocationType
    address: str | None
    travel_buffer_min: int
    active: bool
    opening_hours: list[OpeningInterval]


class ServiceResponse(Schema):
    id: uuid.UUID
    name: str
    duration_min: int
    price_pence: int
    active: bool


class LimitsResponse(Schema):
    max_appointments_per_day: int | None
    max_minutes_per_day: int | None
    min_break_min: int
    max_days_per_week: int | None


class BusyBlockResponse(Schema):
    id: uuid.UUID
    start: datetime
    end: datetime
    source: BusyBlockSource
    label: str | None


class ConflictCode(enum.StrEnum):
    APPOINTMENT_OVERLAP = "appointment_overlap"
    BUSY_BLOCK_OVERLAP = "busy_block_overlap"
    BREAK = "break"
    TRAVEL_TIME = "travel_time"
    OUTSIDE_OPENING_HOURS = "outside_opening_hours"
    DAILY_APPOINTMENTS = "daily_appointments"
    DAILY_MINUTES = "daily_minutes"
    WEEKLY_DAYS = "weekly_days"
    # Outside the booking window or not aligned to a slot. It applies to public requests only.
    NOT_OFFERED = "not_offered"


class Conflict(Schema):
    code: ConflictCode
    message: str
    can_override: bool


class ConflictList(Schema):
    items: list[Conflict]
    next_cursor: str | None


class FreeTimeList(Schema):
    items: list[datetime]
    next_cursor: str | None


class LocationList(Schema):
    items: list[LocationResponse]
    next_cursor: str | None


class ServiceList(Schema):
    items: list[ServiceResponse]
    next_cursor: str | None


class BusyBlockList(Schema):
    items: list[BusyBlockResponse]
    next_cursor: str | None
