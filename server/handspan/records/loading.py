"""Loads whole client records, in a number of statements that does not depend on their count."""

import uuid
from collections.abc import Collection

from sqlalchemy import Select, Uuid, bindparam, select

from handspan.appointments.summaries import (
    NEWEST_FIRST,
    list_appointment_responses,
    select_appointment_responses,
)
from handspan.clients.models import Alert, Client, ClientOwned
from handspan.core.database import db
from handspan.core.errors import NotFoundError
from handspan.intake.models import IntakeForm
from handspan.media.models import MediaFile
from handspan.payments.models import Payment
from handspan.records.schemas import ClientRecord
from handspan.scheduling.models import Appointment
from handspan.soap_notes.models import SoapNote

# Not an array: PostgreSQL would assume ten elements, and so plan one client's statements each time.
_CLIENT_IDS = bindparam("client_ids", type_=Uuid(), expanding=True)
_APPOINTMENTS_QUERY = select_appointment_responses(
    Appointment.client_id.in_(_CLIENT_IDS), order=NEWEST_FIRST
)
_CLIENTS_WITH_ALERTS_QUERY = (
    select(Client, Alert)
    .outerjoin(Alert, Alert.client_id == Client.id)
    .where(Client.id.in_(_CLIENT_IDS))
    .order_by(Alert.created_at.desc(), Alert.id)
)
# Not a join, for which PostgreSQL would read all the practice's appointments.
_NOTE_VISIT_START = (
    select(Appointment.start).where(Appointment.id == SoapNote.appointment_id).scalar_subquery()
)
_QUERIES_BY_PART: dict[str, Select[ClientOwned]] = {
    "soap_notes": select(SoapNote)
    .where(SoapNote.client_id.in_(_CLIENT_IDS))
    .order_by(_NOTE_VISIT_START.desc(), SoapNote.appointment_id.desc()),
    "intake_forms": select(IntakeForm)
    .where(IntakeForm.client_id.in_(_CLIENT_IDS))
    .order_by(IntakeForm.sent_at.desc(), IntakeForm.id),
    "payments": select(Payment)
    .where(Payment.client_id.in_(_CLIENT_IDS))
    .order_by(Payment.created_at.desc(), Payment.id),
    "files": select(MediaFile)
    .where(MediaFile.client_id.in_(_CLIENT_IDS))
    .order_by(MediaFile.created_at.desc(), MediaFile.id),
}


def load_client_records(client_ids: Collection[uuid.UUID]) -> list[ClientRecord]:
    """Return the records in the order of `client_ids`, omitting IDs that match no client."""
    parameters = {"client_ids": list(client_ids)}
    clients: dict[uuid.UUID, Client] = {}
    parts: dict[uuid.UUID, dict[str, list[object]]] = {
        client_id: {name: [] for name in ("alerts", "appointments", *_QUERIES_BY_PART)}
        for client_id in client_ids
    }
    for client, alert in db.session.execute(_CLIENTS_WITH_ALERTS_QUERY, parameters):
        clients[client.id] = client
        if alert is not None:
            parts[client.id]["alerts"].append(alert)
    for appointment in list_appointment_responses(_APPOINTMENTS_QUERY, **parameters):
        parts[appointment.client_id]["appointments"].append(appointment)
    for name, query in _QUERIES_BY_PART.items():
        for row in db.session.scalars(query, parameters):
            parts[row.client_id][name].append(row)
    return [
        ClientRecord.build_from({"client": clients[client_id], **parts[client_id]})
        for client_id in client_ids
        if client_id in clients
    ]


def load_client_record(client_id: uuid.UUID) -> ClientRecord:
    records = load_client_records([client_id])
    if not records:
        raise NotFoundError
    return records[0]
