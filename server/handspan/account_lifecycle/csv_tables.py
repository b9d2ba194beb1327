"""The CSV files of an export. Rows are streamed from the database, so memory use is constant."""

import enum
import uuid
from collections.abc import Iterator, Mapping
from datetime import datetime
from decimal import Decimal
from itertools import chain
from typing import TypeVar

from sqlalchemy import Select, select

from handspan.accounts.practice_scope import get_therapist
from handspan.clients.models import Alert, Client
from handspan.core.database import db
from handspan.core.phones import format_phone
from handspan.documents.labels import describe_payment_status
from handspan.intake.models import IntakeForm
from handspan.payments.models import Payment, PaymentStatus
from handspan.scheduling.limits import load_limits
from handspan.scheduling.models import Appointment, BusyBlock, BusyBlockSource, Location, Service
from handspan.soap_notes.body_areas import format_body_areas
from handspan.soap_notes.models import SoapNote

ClientNames = Mapping[uuid.UUID, str]
# Maps each column's heading to its value.
Row = dict[str, object]
Cells = list[object]
EntityT = TypeVar("EntityT")

_FETCH_ROW_COUNT = 200
_WEEKDAY_NAMES = ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun")


def generate_csv_tables(client_names: ClientNames) -> Iterator[tuple[str, Iterator[Cells]]]:
    """Yield a filename and its rows, headings first, for each kind of record that exists."""
    rows_by_filename = {
        "practice.csv": _generate_practice_rows(),
        "services.csv": _generate_service_rows(),
        "locations.csv": _generate_location_rows(),
        "blocked-time.csv": _generate_busy_block_rows(),
        "clients.csv": _generate_client_rows(),
        "alerts.csv": _generate_alert_rows(client_names),
        "appointments.csv": _generate_appointment_rows(client_names),
        "soap-notes.csv": _generate_note_rows(client_names),
        "intake-answers.csv": _generate_intake_rows(client_names),
        "payments.csv": _generate_payment_rows(client_names),
    }
    for filename, rows in rows_by_filename.items():
        if first_row := next(rows, None):
            yield filename, chain([list(first_row)], map(_format_row, chain([first_row], rows)))


def _format_row(row: Row) -> Cells:
    return [_format_cell(value) for value in row.values()]


def _format_cell(value: object) -> object:
    if isinstance(value, datetime):
        return f"{value.astimezone(get_therapist().zone):%Y-%m-%d %H:%M}"
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, enum.StrEnum):
        return value.replace("_", " ").capitalize()
    return value


def _convert_to_pounds(amount_pence: int) -> Decimal:
    return Decimal(amount_pence).scaleb(-2)


def stream_entities(query: Select[EntityT]) -> Iterator[EntityT]:
    return iter(db.session.scalars(query.execution_options(yield_per=_FETCH_ROW_COUNT)))


def _build_client_cells(client_id: uuid.UUID, client_names: ClientNames) -> Row:
    return {"Client": client_names[client_id], "Client ID": client_id}


def _generate_practice_rows() -> Iterator[Row]:
    therapist, limits = get_therapist(), load_limits()
    yield {
        "Practice": therapist.practice_name,
        "Therapist": therapist.display_name,
        "Email": therapist.email,
        "Phone": therapist.phone and format_phone(therapist.phone),
        "Address": therapist.address,
        "Qualifications": therapist.qualifications,
        "Membership number": therapist.membership_number,
        "Time zone": therapist.timezone,
        "Most appointments a day": limits.max_appointments_per_day,
        "Most minutes a day": limits.max_minutes_per_day,
        "Most days a week": limits.max_days_per_week,
        "Break (minutes)": limits.min_break_min,
    }


def _generate_service_rows() -> Iterator[Row]:
    for service in db.session.scalars(select(Service).order_by(Service.name)):
        yield {
            "Service": service.name,
            "Minutes": service.duration_min,
            "Price (£)": _convert_to_pounds(service.price_pence),
            "Active": service.active,
        }


def _generate_location_rows() -> Iterator[Row]:
    for location in db.session.scalars(select(Location).order_by(Location.name)).unique():
        yield {
            "Location": location.name,
            "Type": location.type,
            "Address": location.address,
            "Travel time (minutes)": location.travel_buffer_min,
            "Opening hours": "; ".join(
                f"{_WEEKDAY_NAMES[hours.weekday - 1]} {hours.start:%H:%M}–{hours.end:%H:%M}"
                for hours in location.opening_hours
            ),
            "Active": location.active,
        }


def _generate_busy_block_rows() -> Iterator[Row]:
    query = select(BusyBlock).where(BusyBlock.source == BusyBlockSource.MANUAL)
    for block in stream_entities(query.order_by(BusyBlock.start)):
        yield {"Start": block.start, "End": block.end, "Label": block.label}


def _generate_client_rows() -> Iterator[Row]:
    for client in stream_entities(select(Client).order_by(Client.created_at)):
        phone = client.phone
        yield {
            "Name": client.name,
            "Email": client.email,
            "Phone": phone and format_phone(phone),
            "Date of birth": client.dob,
            "Address": client.address,
            "Access notes": client.access_notes,
            "Emergency contact": client.emergency_contact,
            "GP": client.gp,
            "Preferences": client.preferences,
            "Notes": client.notes,
            "Added": client.created_at,
            "Archived": client.archived_at,
            "Client ID": client.id,
        }


def _generate_alert_rows(client_names: ClientNames) -> Iterator[Row]:
    for alert in stream_entities(select(Alert).order_by(Alert.created_at)):
        yield _build_client_cells(alert.client_id, client_names) | {
            "Level": alert.level,
            "Alert": alert.title,
            "Details": alert.details,
            "Due date": alert.due_date,
            "Added": alert.created_at,
            "Resolved": alert.resolved_at,
        }


def _generate_appointment_rows(client_names: ClientNames) -> Iterator[Row]:
    for appointment in stream_entities(select(Appointment).order_by(Appointment.start)):
        yield _build_client_cells(appointment.client_id, client_names) | {
            "Start": appointment.start,
            "End": appointment.end,
            "Service": appointment.service_name,
            "Price (£)": _convert_to_pounds(appointment.price_pence),
            "Location": appointment.location_name,
            "Address": appointment.address,
            "Access notes": appointment.access_notes,
            "Status": appointment.status,
            "Late cancellation": appointment.late_cancellation,
            "Booked through": appointment.source,
            "Session minutes": round(appointment.session_elapsed_sec / 60),
            "Note": appointment.note,
            "Appointment ID": appointment.id,
        }


def _generate_note_rows(client_names: ClientNames) -> Iterator[Row]:
    query = select(SoapNote, Appointment.start).join(Appointment).order_by(Appointment.start)
    for note, start in db.session.execute(query.execution_options(yield_per=_FETCH_ROW_COUNT)):
        yield _build_client_cells(note.client_id, client_names) | {
            "Appointment": start,
            "Subjective": note.subjective,
            "Objective": note.objective,
            "Assessment": note.assessment,
            "Plan": note.plan,
            "Body areas": format_body_areas(note.body_areas),
            "Pain before": note.pain_score,
            "Pain after": note.pain_score_after,
            "Signed": note.signed_at,
            "Signed by": note.signed_by,
            "Addenda": "\n".join(f"{_format_cell(item.at)}: {item.text}" for item in note.addenda),
            "Appointment ID": note.appointment_id,
        }


def _generate_intake_rows(client_names: ClientNames) -> Iterator[Row]:
    for form in stream_entities(select(IntakeForm).order_by(IntakeForm.completed_at)):
        for answer in form.answers or []:
            yield _build_client_cells(form.client_id, client_names) | {
                "Completed": form.completed_at,
                "Signed by": form.consent_name,
                "Section": answer.section,
                "Question": answer.question,
                "Answer": answer.answer,
                "Details": answer.details,
            }


def _generate_payment_rows(client_names: ClientNames) -> Iterator[Row]:
    for payment in stream_entities(select(Payment).order_by(Payment.created_at)):
        net_pence = payment.amount_pence if payment.status is PaymentStatus.PAID else 0
        yield _build_client_cells(payment.client_id, client_names) | {
            "Amount (£)": _convert_to_pounds(payment.amount_pence),
            "Net (£)": _convert_to_pounds(net_pence),
            "Method": payment.method,
            "Status": describe_payment_status(payment.status, payment.method),
            "Created": payment.created_at,
            "Paid": payment.paid_at,
            "Refunded": payment.refunded_at,
            "Receipt number": payment.receipt_number,
            "Card reference": payment.processor_ref,
            "Appointment ID": payment.appointment_id,
        }
