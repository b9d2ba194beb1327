import uuid
from datetime import date, datetime

from pydantic import Field

from handspan.appointments.schemas import AppointmentResponse
from handspan.clients.schemas import AlertResponse, ClientResponse
from handspan.core.schemas import Schema
from handspan.intake.schemas import IntakeFormResponse
from handspan.media.schemas import MediaFileResponse
from handspan.payments.schemas import PaymentResponse
from handspan.soap_notes.schemas import SoapNoteResponse


class DirectoryEntry(Schema):
    id: uuid.UUID
    name: str
    email: str | None
    phone: str | None
    created_at: datetime
    archived_at: datetime | None
    last_visit_at: datetime | None
    next_visit_at: datetime | None
    alert_count: int
    due_pence: int


class DirectoryQuery(Schema):
    cursor: uuid.UUID = uuid.UUID(int=0)


class DirectoryPage(Schema):
    """Ordered by ID: names are encrypted, so the phone sorts and searches them."""

    items: list[DirectoryEntry]
    next_cursor: uuid.UUID | None


class ClientRecord(Schema):
    """Everything held about one client. Each list is ordered newest first."""

    client: ClientResponse
    alerts: list[AlertResponse]
    appointments: list[AppointmentResponse]
    soap_notes: list[SoapNoteResponse]
    intake_forms: list[IntakeFormResponse]
    payments: list[PaymentResponse]
    files: list[MediaFileResponse]


class ChangedClient(Schema):
    """A client's current state. `entry` and `record` are null if the client was deleted."""

    client_id: uuid.UUID
    entry: DirectoryEntry | None
    record: ClientRecord | None


class ChangesQuery(Schema):
    cursor: int = Field(default=0, ge=0)


class ChangesPage(Schema):
    items: list[ChangedClient]
    # Pass as `cursor` to continue, now or later. If it is less than the request's `cursor`, the
    # feed has restarted from the beginning.
    next_cursor: int
    remaining_count: int


class ClientMerge(Schema):
    duplicate_id: uuid.UUID


class ClientDeletionSummary(Schema):
    """What deleting a client removes. The dates are null if the client was never treated."""

    last_treatment_date: date | None
    retention_end_date: date | None
    was_treated_as_child: bool
    appointment_count: int
    upcoming_appointment_count: int
    soap_note_count: int
    intake_form_count: int
    alert_count: int
    payment_count: int
    file_count: int
