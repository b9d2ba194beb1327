"""Changes of a payment's status. Each needs the therapist's row lock."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert

from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.payments.models import RECEIVED_STATUSES, Payment, PaymentStatus, ReceiptCounter
from handspan.payments.processor import ProcessorPayment, ProcessorStatus


def mark_paid(payment: Payment, paid_at: datetime) -> None:
    payment.receipt_number = allocate_receipt_numbers(1)[0]
    payment.status = PaymentStatus.PAID
    payment.paid_at = paid_at
    payment.failure_reason = None
    payment.is_chargeable = False


def mark_refunded(payment: Payment) -> None:
    payment.status = PaymentStatus.REFUNDED
    payment.refunded_at = get_now()


def mark_unchargeable(payment: Payment) -> None:
    """Record that the sheet is closed. A failed payment keeps its status and reason."""
    payment.is_chargeable = False
    if payment.status is PaymentStatus.PENDING:
        payment.status = PaymentStatus.CANCELLED


def apply_processor_state(payment: Payment, state: ProcessorPayment) -> None:
    """Move `payment` forwards to `state`. A state that is out of date changes nothing."""
    if state.status in (ProcessorStatus.PAID, ProcessorStatus.REFUNDED):
        if payment.status not in RECEIVED_STATUSES:
            mark_paid(payment, state.paid_at or get_now())
        if state.status is ProcessorStatus.REFUNDED and payment.status is PaymentStatus.PAID:
            mark_refunded(payment)
    elif state.status is ProcessorStatus.CANCELLED:
        mark_unchargeable(payment)
    elif state.status is ProcessorStatus.FAILED and payment.is_chargeable:
        payment.status = PaymentStatus.FAILED
        payment.failure_reason = state.failure_reason


def allocate_receipt_numbers(number_count: int) -> range:
    """Take the next numbers. A rollback returns them, which a database sequence would not."""
    last_number = db.session.scalars(
        insert(ReceiptCounter)
        .values(last_number=number_count)
        .on_conflict_do_update(
            index_elements=[ReceiptCounter.therapist_id],
            set_={"last_number": ReceiptCounter.last_number + number_count},
        )
        .returning(ReceiptCounter.last_number)
    ).one()
    return range(last_number - number_count + 1, last_number + 1)
