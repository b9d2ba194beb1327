import enum
import uuid
from datetime import date, datetime

from handspan.core.schemas import Schema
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
    # From other dates: the session in progress, and completed visits with a note or payment due.
    outstanding: list[AppointmentResponse]


class Schedule(Schema):
    appointments: list[AppointmentResponse]
    busy_blocks: list[BusyBlockResponse]
