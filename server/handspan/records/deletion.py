"""Deletes a client with everything held about them."""

import json
import uuid

from sqlalchemy import select

from handspan.accounts.models import IdempotencyRecord
from handspan.accounts.practice_scope import get_therapist
from handspan.clients.ages import is_child_on
from handspan.clients.models import Client
from handspan.core.clock import get_local_date, get_now
from handspan.core.database import db
from handspan.media.deletion import schedule_client_file_deletion
from handspan.payments.card_payments import cancel_client_card_payments
from handspan.records.loading import load_client_record
from handspan.records.retention import compute_retention_end_date
from handspan.records.schemas import ClientDeletionSummary
from handspan.scheduling.models import AppointmentStatus

_TREATED_STATUSES = (AppointmentStatus.IN_SESSION, AppointmentStatus.COMPLETED)


def summarize_client_deletion(client_id: uuid.UUID) -> ClientDeletionSummary:
    record = load_client_record(client_id)
    dob, zone, now = record.client.dob, get_therapist().zone, get_now()
    last_treatment_date = max(
        (
            get_local_date(appointment.start, zone)
            for appointment in record.appointments
            if appointment.status in _TREATED_STATUSES
        ),
        default=None,
    )
    return ClientDeletionSummary(
        last_treatment_date=last_treatment_date,
        retention_end_date=(
            compute_retention_end_date(last_treatment_date, dob) if last_treatment_date else None
        ),
        was_treated_as_child=bool(
            dob and last_treatment_date and is_child_on(dob, last_treatment_date)
        ),
        appointment_count=len(record.appointments),
        upcoming_appointment_count=sum(
            appointment.status is AppointmentStatus.BOOKED and appointment.end > now
            for appointment in record.appointments
        ),
        soap_note_count=len(record.soap_notes),
        intake_form_count=len(record.intake_forms),
        alert_count=len(record.alerts),
        payment_count=len(record.payments),
        file_count=len(record.files),
    )


def erase_client(client: Client) -> None:
    """Delete `client`. The foreign keys cascade to their rows, open links and queued mail."""
    cancel_client_card_payments(client.id)
    schedule_client_file_deletion(client.id)
    _delete_stored_responses(client)
    db.session.delete(client)


def _delete_stored_responses(client: Client) -> None:
    """Delete the idempotency records that mention `client`. An import report has names only."""
    identifiers = (str(client.id), json.dumps(client.name))
    for record in db.session.scalars(select(IdempotencyRecord)):
        # Encoded again, because JSON has several spellings of a character that is not ASCII.
        body = json.dumps(json.loads(record.body))
        if any(identifier in body for identifier in identifiers):
            db.session.delete(record)
