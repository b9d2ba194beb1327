"""Receipts, with the details that UK health cash plans require."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from handspan.accounts.practice_scope import get_therapist
from handspan.clients.models import Client
from handspan.core.clock import get_now
from handspan.core.errors import ConflictError
from handspan.core.formatting import format_exact_money, format_greeting_name
from handspan.core.phones import format_phone
from handspan.core.scope import get_or_404
from handspan.documents.labels import format_local_date, format_receipt_number
from handspan.documents.pdf import PdfDocument
from handspan.mail.mailer import Attachment
from handspan.mail.outbox import queue_mail
from handspan.payments.models import METHOD_LABELS, RECEIVED_STATUSES, Payment
from handspan.scheduling.models import Appointment, AppointmentStatus

# A fee for a visit that did not happen must not read as a treatment that can be claimed for.
_TREATMENT_SUFFIXES = {
    AppointmentStatus.CANCELLED: " (cancelled appointment)",
    AppointmentStatus.NO_SHOW: " (missed appointment)",
}


@dataclass(frozen=True)
class Receipt:
    payment: Payment
    appointment: Appointment
    client: Client

    @property
    def number(self) -> str:
        assert self.payment.receipt_number is not None
        return format_receipt_number(self.payment.receipt_number)

    @property
    def filename(self) -> str:
        return f"receipt-{self.number}.pdf"

    @property
    def amount(self) -> str:
        return format_exact_money(self.payment.amount_pence)

    @property
    def treatment(self) -> str:
        suffix = _TREATMENT_SUFFIXES.get(self.appointment.status, "")
        return f"{self.appointment.service_name}, {self.appointment.duration_min} min{suffix}"


def load_receipt(payment_id: uuid.UUID) -> Receipt:
    payment = get_or_404(Payment, payment_id)
    if payment.status not in RECEIVED_STATUSES:
        raise ConflictError("not_paid", "Only a payment that was received has a receipt.")
    return Receipt(
        payment,
        get_or_404(Appointment, payment.appointment_id),
        get_or_404(Client, payment.client_id),
    )


def render_receipt_pdf(receipt: Receipt) -> bytes:
    therapist, payment = get_therapist(), receipt.payment
    outcome = "paid and refunded" if payment.refunded_at else "paid"
    document = PdfDocument("Receipt", f"Receipt no. {receipt.number}")
    document.add_title(f"{receipt.amount} {outcome}", f"Receipt no. {receipt.number}")
    document.add_heading("Treatment")
    document.add_fields(
        [
            ("Client", receipt.client.name),
            ("Treatment", receipt.treatment),
            ("Treatment date", format_local_date(receipt.appointment.start)),
        ]
    )
    document.add_heading("Payment")
    document.add_fields(
        [
            ("Amount", receipt.amount),
            ("Payment date", _format_optional_date(payment.paid_at)),
            ("Method", METHOD_LABELS[payment.method]),
            ("Refunded in full", _format_optional_date(payment.refunded_at)),
        ]
    )
    document.add_heading("Therapist")
    document.add_fields(
        [
            ("Name", therapist.display_name),
            ("Address", therapist.address),
            ("Qualifications", therapist.qualifications),
            ("Membership number", therapist.membership_number),
            ("Phone", therapist.phone and format_phone(therapist.phone)),
            ("Email", therapist.email),
        ]
    )
    return document.render()


def queue_receipt_mail(receipt: Receipt) -> None:
    therapist, recipient = get_therapist(), receipt.client.email
    if recipient is None:
        raise ConflictError(
            "no_email", "This client has no email address. Add one, or share the receipt instead."
        )
    attachment = Attachment(
        filename=receipt.filename, content_type="application/pdf", data=render_receipt_pdf(receipt)
    )
    queue_mail(
        recipient=recipient,
        sender_name=therapist.practice_name,
        reply_to=therapist.email,
        subject=f"Your receipt from {therapist.practice_name}",
        template_name="receipts/email",
        context={
            "receipt": receipt,
            "therapist": therapist,
            "first_name": format_greeting_name(receipt.client.name),
            "paid_on": _format_optional_date(receipt.payment.paid_at),
            "refunded_on": _format_optional_date(receipt.payment.refunded_at),
        },
        attachments=[attachment],
        client_id=receipt.client.id,
    )
    receipt.payment.receipt_sent_at = get_now()


def _format_optional_date(instant: datetime | None) -> str | None:
    return format_local_date(instant) if instant else None
