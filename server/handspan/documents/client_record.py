"""Everything held about one client, for a subject access request or a GP."""

import itertools
from operator import attrgetter

from handspan.appointments.schemas import AppointmentResponse
from handspan.clients.models import AlertLevel
from handspan.clients.schemas import AlertResponse
from handspan.core.formatting import format_date, format_exact_money
from handspan.core.phones import format_phone
from handspan.documents.labels import (
    ALERT_LEVEL_LABELS,
    APPOINTMENT_STATUS_LABELS,
    describe_payment_status,
    format_local_date,
    format_local_datetime,
    format_receipt_number,
    join_phrases,
)
from handspan.documents.pdf import Answer, Field, PdfDocument, TableColumn
from handspan.documents.soap_note import describe_therapist, list_note_fields, open_client_document
from handspan.intake.models import IntakeAnswer
from handspan.intake.questions import AGREED
from handspan.payments.models import METHOD_LABELS
from handspan.payments.schemas import PaymentResponse
from handspan.records.schemas import ClientRecord
from handspan.scheduling.models import LocationType

_PAYMENT_COLUMNS = (
    TableColumn("Date", 8),
    TableColumn("For the visit on", 8),
    TableColumn("Method", 6),
    TableColumn("Status", 8),
    TableColumn("Receipt", 4),
    TableColumn("Amount", 5, is_right_aligned=True),
)
_FILE_COLUMNS = (TableColumn("Added", 8), TableColumn("Name", 31))


def render_client_record(record: ClientRecord) -> bytes:
    """Render in the scope of the record's practice."""
    document = open_client_document("Client record", record.client)
    document.add_fields([("Record held by", describe_therapist())])
    _add_details(document, record)
    _add_alerts(document, record)
    _add_visits(document, record)
    _add_intake_forms(document, record)
    _add_payments(document, record)
    _add_files(document, record)
    return document.render()


def _add_details(document: PdfDocument, record: ClientRecord) -> None:
    client = record.client
    document.add_heading("Details")
    document.add_fields(
        [
            ("Phone", client.phone and format_phone(client.phone)),
            ("Email", client.email),
            ("Address", client.address),
            ("Access notes", client.access_notes),
            ("Emergency contact", client.emergency_contact),
            ("GP", client.gp),
            ("Preferences", client.preferences),
            ("Notes", client.notes),
            ("Client since", format_local_date(client.created_at)),
            ("Archived", format_local_date(client.archived_at) if client.archived_at else None),
        ]
    )


def _add_alerts(document: PdfDocument, record: ClientRecord) -> None:
    document.add_heading("Alerts")
    alerts = sorted(
        record.alerts,
        key=lambda alert: (alert.resolved_at is not None, list(AlertLevel).index(alert.level)),
    )
    fields = [
        (
            "Resolved" if alert.resolved_at else ALERT_LEVEL_LABELS[alert.level],
            _describe_alert(alert),
        )
        for alert in alerts
    ]
    if fields:
        document.add_fields(fields)
    else:
        document.add_text("None recorded.")


def _describe_alert(alert: AlertResponse) -> str:
    history = join_phrases(
        ALERT_LEVEL_LABELS[alert.level] if alert.resolved_at else None,
        f"Added {format_local_date(alert.created_at)}",
        f"Resolved {format_local_date(alert.resolved_at)}" if alert.resolved_at else None,
    )
    due_text = f"Due {format_date(alert.due_date)}" if alert.due_date else None
    # The level is printed beside the title, and an intake form starts an allergy's title with it.
    title = alert.title.removeprefix(f"{ALERT_LEVEL_LABELS[alert.level]}: ")
    return f"{join_phrases(title, alert.details, due_text)}\n{history}"


def _add_visits(document: PdfDocument, record: ClientRecord) -> None:
    if not record.appointments:
        return
    document.add_heading("Visits and treatment notes")
    notes_by_visit_id = {note.appointment_id: note for note in record.soap_notes}
    for visit in record.appointments:
        note = notes_by_visit_id.get(visit.id)
        document.add_fields(
            _list_visit_fields(visit) + (list_note_fields(note) if note else []),
            subheading=join_phrases(format_local_datetime(visit.start), visit.service_name),
        )


def _list_visit_fields(visit: AppointmentResponse) -> list[Field]:
    summary = join_phrases(
        APPOINTMENT_STATUS_LABELS[visit.status],
        "Under 24 hours’ notice" if visit.late_cancellation else None,
        f"{visit.duration_min} min",
        visit.location_name,
        format_exact_money(visit.price_pence),
    )
    return [
        ("Visit", summary),
        ("Address", None if visit.location_type is LocationType.CLINIC else visit.address),
        ("Access notes", visit.access_notes),
        ("Phone given", visit.booking_phone and format_phone(visit.booking_phone)),
        ("Booking note", visit.note),
    ]


def _add_intake_forms(document: PdfDocument, record: ClientRecord) -> None:
    for form in record.intake_forms:
        if form.completed_at is None:
            continue
        document.add_heading(f"Intake form, {format_local_date(form.completed_at)}")
        alert_keys = {alert.answer_key for alert in form.reported_alerts or []}
        for section, answers in itertools.groupby(form.answers or [], attrgetter("section")):
            rows = [_build_answer(answer, answer.key in alert_keys) for answer in answers]
            document.add_answers(rows, subheading=section)
        consent = join_phrases(form.consent_name, format_local_datetime(form.completed_at))
        review = format_local_datetime(form.reviewed_at) if form.reviewed_at else "Not yet"
        document.add_answers(
            [Answer("Consent given by", consent), Answer("Reviewed by the therapist", review)]
        )


def _build_answer(answer: IntakeAnswer, has_alert: bool) -> Answer:
    # An agreement's details are the notice that was agreed to, and not the client's words.
    if answer.answer == AGREED and answer.details:
        return Answer(f"{answer.question}\n{answer.details}", answer.answer)
    return Answer(answer.question, join_phrases(answer.answer, answer.details), has_alert)


def _add_payments(document: PdfDocument, record: ClientRecord) -> None:
    if not record.payments:
        return
    document.add_heading("Payments")
    start_by_visit_id = {visit.id: visit.start for visit in record.appointments}
    rows = [
        (
            format_local_date(payment.paid_at or payment.created_at),
            format_local_date(start_by_visit_id[payment.appointment_id]),
            METHOD_LABELS[payment.method],
            _describe_payment(payment),
            format_receipt_number(payment.receipt_number) if payment.receipt_number else "",
            format_exact_money(payment.amount_pence),
        )
        for payment in record.payments
    ]
    document.add_table(_PAYMENT_COLUMNS, rows)


def _describe_payment(payment: PaymentResponse) -> str:
    return join_phrases(
        describe_payment_status(payment.status, payment.method),
        payment.failure_reason,
        format_local_date(payment.refunded_at) if payment.refunded_at else None,
    )


def _add_files(document: PdfDocument, record: ClientRecord) -> None:
    if not record.files:
        return
    document.add_heading("Files (supplied separately)")
    rows = [(format_local_date(file.created_at), file.filename) for file in record.files]
    document.add_table(_FILE_COLUMNS, rows)
