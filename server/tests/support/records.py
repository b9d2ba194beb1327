"""Factories for the parts of a client's record, and readers of the changes feed."""

import uuid
from datetime import timedelta

from sqlalchemy import func, select

from handspan.clients.models import Alert, AlertLevel
from handspan.core.database import db
from handspan.core.link_tokens import generate_link_token, hash_link_token
from handspan.intake.models import IntakeForm
from handspan.mail.mailer import MailMessage
from handspan.mail.models import OutboxMessage
from handspan.media.models import MediaFile
from handspan.notifications.models import Event, EventType
from handspan.payments.models import Payment, PaymentMethod, PaymentStatus
from handspan.records.merging import list_client_reference_columns
from handspan.scheduling.models import AppointmentStatus
from handspan.soap_notes.models import SoapNote
from tests.support.factories import create_appointment, create_client, create_row
from tests.support.times import DEFAULT_NOW

PAST_DATE = "2027-01-05"


def create_clients(practice, client_count):
    return [create_client(practice, f"Client {index}") for index in range(client_count)]


def create_visit(practice, client_id, date=PAST_DATE, **fields):
    return create_appointment(
        practice, client_id=client_id, date=date, status=AppointmentStatus.COMPLETED, **fields
    )


def create_alert_row(practice, client_id, title="Nut oils", **fields):
    return _create_client_row(
        practice, Alert, client_id, level=AlertLevel.ALLERGY, title=title, **fields
    )


def create_note_row(practice, client_id, appointment_id, **fields):
    attributes = {
        "appointment_id": uuid.UUID(appointment_id),
        "subjective": "Stiff neck",
        "objective": "",
        "assessment": "",
        "plan": "",
        "body_areas": [],
        "addenda": [],
    }
    return _create_client_row(practice, SoapNote, client_id, **attributes | fields)


def create_payment_row(practice, client_id, appointment_id, **fields):
    attributes = {
        "appointment_id": uuid.UUID(appointment_id),
        "amount_pence": 5500,
        "method": PaymentMethod.CASH,
        "status": PaymentStatus.PAID,
    }
    return _create_client_row(practice, Payment, client_id, **attributes | fields)


def create_intake_form_row(practice, client_id):
    token = generate_link_token()
    return _create_client_row(
        practice,
        IntakeForm,
        client_id,
        token=token,
        token_hash=hash_link_token(token),
        expires_at=DEFAULT_NOW + timedelta(days=14),
    )


def create_file_row(practice, client_id):
    return _create_client_row(
        practice,
        MediaFile,
        client_id,
        filename="Referral.pdf",
        content_type="application/pdf",
        byte_count=1024,
    )


def create_client_with_history(practice, name="Tom Whitfield", date=PAST_DATE):
    """Create a client who has one row in every table that refers to clients."""
    client_id = create_client(practice, name)
    appointment_id = create_visit(practice, client_id, date)
    create_note_row(
        practice, client_id, appointment_id, signed_at=DEFAULT_NOW, signed_by="Maya Ellis"
    )
    create_payment_row(practice, client_id, appointment_id)
    create_alert_row(practice, client_id)
    create_intake_form_row(practice, client_id)
    create_file_row(practice, client_id)
    _create_client_row(practice, Event, client_id, type=EventType.BOOKING_CREATED)
    message = MailMessage(
        recipient="tom@example.com",
        sender_name="Maya Ellis",
        reply_to=None,
        subject="Your booking",
        text_body="",
        html_body="",
        attachments=[],
    )
    _create_client_row(practice, OutboxMessage, client_id, message=message)
    return client_id


def count_rows_by_table(practice, client_id):
    with practice.open():
        return {
            column.table.name: db.session.scalar(
                select(func.count()).where(column == uuid.UUID(client_id))
            )
            for column in list_client_reference_columns()
        }


def get_record(practice, client_id):
    return practice.api.get(f"/clients/{client_id}/record").json


def get_changes(practice, cursor=0):
    return practice.api.get("/changes", query_string={"cursor": cursor}).json


def get_latest_cursor(practice):
    with practice.open() as therapist:
        return therapist.change_counter


def list_changed_client_ids(practice, cursor=0):
    return [item["clientId"] for item in get_changes(practice, cursor)["items"]]


def _create_client_row(practice, model, client_id, **attributes):
    return create_row(practice, model, client_id=uuid.UUID(client_id), **attributes)
