import uuid
from datetime import datetime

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


class ChangesPage(Schema):
    items: list[ChangedClient]
    # Pass as `cursor` to continue, now or later.
    next_cursor: int
    remaining_count: int
