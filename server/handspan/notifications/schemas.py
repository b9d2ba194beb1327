import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from handspan.core.schemas import NoNul, Schema
from handspan.notifications.models import DevicePlatform, EventType

MAX_SEQUENCE_NUMBER = 2**53 - 1
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE_NUMBER)]


class EventQuery(Schema):
    after: SequenceNumber = Field(0, description="Return only events with a higher sequenceNumber.")
    cursor: SequenceNumber = Field(MAX_SEQUENCE_NUMBER, description="A page's nextCursor.")


class EventResponse(Schema):
    id: uuid.UUID
    sequence_number: int
    type: EventType
    client_id: uuid.UUID
    client_name: str
    appointment_id: uuid.UUID | None
    intake_form_id: uuid.UUID | None
    service_name: str | None
    start: datetime | None
    previous_start: datetime | None
    created_at: datetime
    read_at: datetime | None


class EventList(Schema):
    items: list[EventResponse]
    next_cursor: int | None
    unread_count: int


class ReadPosition(Schema):
    through_sequence_number: SequenceNumber = Field(strict=True)


class DeviceRegistration(Schema):
    token: Annotated[str, StringConstraints(min_length=1, max_length=512), NoNul]
    platform: DevicePlatform
