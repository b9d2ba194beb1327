import enum
import uuid
from datetime import date, datetime
from typing import Annotated

from pydantic import Field, StrictBool

from handspan.core.schemas import Instant, OptionalLongText, OptionalShortText, PatchSchema, Schema
from handspan.scheduling.models import AppointmentSource, AppointmentStatus, LocationType
from handspan.scheduling.schemas import BusyBlockResponse


class NoteState(enum.StrEnum):
    NONE = "none"
    DRAFT = "draft"
    SIGNED = "signed"


class PaymentState(enum.StrEnum):
    FREE = "free"
    UNPAID = "unpaid"
    PAID = "paid"
    REFUNDED = "refunded"


class IntakeState(enum.StrEnum):
    """DONE: completed in the last 12 months. SENT: a link is open. MISSING: neither."""

    MISSING = "missing"
    SENT = "sent"
    DONE = "done"


class AppointmentResponse(Schema):
    id: uuid.UUID
    client_id: uuid.UUID
    client_name: str
    service_id: uuid.UUID
    service_name: str
    location_id: uuid.UUID
    location_name: str
    location_type: LocationType
    travel_buffer_min: int
    start: datetime
    end: datetime
    duration_min: int
    price_pence: int
    status: AppointmentStatus
    source: AppointmentSource
    note: str | None
    address: str | None
    access_notes: str | None
    booking_phone: str | None
    limit_override: bool
    late_cancellation: bool
    session_started_at: datetime | None
    session_resumed_at: datetime | None
    session_elapsed_sec: int
    note_state: NoteState
    payment_state: PaymentState
    paid_pence: int
    intake_state: IntakeState
    alert_count: int
    has_clash: bool


class Today(Schema):
    date: date
    appointments: list[AppointmentResponse]
    # From other dates, newest first: the session in progress, and the latest completed visits with
    # a note or payment due. `GET /appointments?outstanding=true` pages through all of those visits.
    outstanding: list[AppointmentResponse]
    # The number of those completed visits, counted up to 1,000.
    outstanding_count: int


class Schedule(Schema):
    appointments: list[AppointmentResponse]
    busy_blocks: list[BusyBlockResponse]


class AppointmentList(Schema):
    items: list[AppointmentResponse]
    next_cursor: str | None


class AppointmentQuery(Schema):
    client_id: uuid.UUID | None = None
    status: AppointmentStatus | None = None
    # Only completed visits with a note or payment due.
    outstanding: bool = False
    cursor: uuid.UUID | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class NewAppointment(Schema):
    client_id: uuid.UUID
    service_id: uuid.UUID
    location_id: uuid.UUID
    start: Instant
    note: OptionalLongText = None
    address: OptionalShortText = None
    access_notes: OptionalShortText = None
    limit_override: StrictBool = False


class BookingPhoneAction(enum.StrEnum):
    ACCEPT = "accept"
    DISMISS = "dismiss"


class AppointmentPatch(PatchSchema):
    """Null clears `note`, `address` and `accessNotes`, and leaves any other field unchanged."""

    client_id: uuid.UUID | None = None
    service_id: uuid.UUID | None = None
    location_id: uuid.UUID | None = None
    start: Instant | None = None
    note: OptionalLongText = None
    address: OptionalShortText = None
    access_notes: OptionalShortText = None
    limit_override: StrictBool = False
    booking_phone_action: BookingPhoneAction | None = None


class Transition(Schema):
    occurred_at: Instant | None = None


class RebookingOption(Schema):
    week_count: int
    start: datetime


class RebookingOptionList(Schema):
    items: list[RebookingOption]
    next_cursor: str | None
