"""Refunds, and the removal of a payment that was entered by mistake. Both can be repeated."""

from handspan.core.errors import ConflictError
from handspan.payments.card_payments import get_reference, use_card_processor
from handspan.payments.models import Payment, PaymentMethod, PaymentStatus
from handspan.payments.transitions import apply_processor_state, mark_refunded


def refund_in_full(payment: Payment) -> None:
    """Refund a card payment through the processor, or record the refund of any other."""
    if payment.status is PaymentStatus.REFUNDED:
        return
    if payment.status is not PaymentStatus.PAID:
        raise ConflictError("not_paid", "Only a payment that was received can be refunded.")
    if payment.method is PaymentMethod.CARD:
        with use_card_processor() as processor:
            apply_processor_state(payment, processor.refund_payment(get_reference(payment)))
    else:
        mark_refunded(payment)


def void_recorded_payment(payment: Payment) -> None:
    """Take the payment out of the takings. It keeps its receipt number, so the sequence holds."""
    if payment.method is PaymentMethod.CARD:
        raise ConflictError("card_payment", "A card payment can’t be removed. Refund it instead.")
    if payment.status is PaymentStatus.REFUNDED:
        raise ConflictError("already_refunded", "This payment has already been refunded.")
    payment.status = PaymentStatus.CANCELLED
