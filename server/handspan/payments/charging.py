"""Takes a payment for an appointment. The caller holds the therapist's row lock."""

from collections.abc import Sequence

from sqlalchemy import select

from handspan.accounts.practice_scope import get_therapist
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.errors import ConflictError, ServiceUnavailableError
from handspan.core.formatting import format_exact_money
from handspan.core.scope import get_or_404
from handspan.payments.card_payments import cancel_card_payment, get_reference, use_card_processor
from handspan.payments.models import Payment, PaymentMethod, PaymentStatus
from handspan.payments.processor import PaymentRequest, ProcessorPayment
from handspan.payments.schemas import CreatedPayment, NewPayment, PaymentResponse
from handspan.payments.transitions import apply_processor_state, mark_paid
from handspan.scheduling.models import Appointment

CURRENCY = "GBP"


def take_payment(new_payment: NewPayment) -> CreatedPayment:
    appointment = get_or_404(Appointment, new_payment.appointment_id)
    payments = db.session.scalars(
        select(Payment).where(Payment.appointment_id == appointment.id)
    ).all()
    if not new_payment.confirm_extra and _sum_paid_pence(payments):
        raise _build_already_paid_error(payments)

    for open_payment in [payment for payment in payments if payment.is_chargeable]:
        state = _resume_or_cancel(open_payment, new_payment)
        if state is not None:
            return _build_response(open_payment, state)
        if open_payment.status is PaymentStatus.PAID:
            # The charge must stay recorded although the response is an error.
            db.session.commit()
            raise _build_already_paid_error(payments)
    # The cancellation must reach the database first, because of the index on pending payments.
    db.session.flush()

    payment = Payment(
        client_id=appointment.client_id,
        appointment_id=appointment.id,
        amount_pence=new_payment.amount_pence,
        currency=CURRENCY,
        method=new_payment.method,
        status=PaymentStatus.PENDING,
    )
    if new_payment.method is PaymentMethod.CARD:
        state = _open_sheet(payment, attempt_index=len(payments))
    else:
        state = None
        mark_paid(payment, get_now())
    db.session.add(payment)
    db.session.flush()
    return _build_response(payment, state)


def _resume_or_cancel(payment: Payment, new_payment: NewPayment) -> ProcessorPayment | None:
    """Return the processor's state if `payment` can serve `new_payment`; else close its sheet."""
    if (new_payment.method, new_payment.amount_pence) == (payment.method, payment.amount_pence):
        with use_card_processor() as processor:
            state = processor.retrieve_payment(get_reference(payment))
        apply_processor_state(payment, state)
        if payment.status is PaymentStatus.PENDING:
            return state
    if payment.is_chargeable:
        _close_sheet(payment)
    return None


def _close_sheet(payment: Payment) -> None:
    try:
        cancel_card_payment(payment)
    except ServiceUnavailableError as error:
        raise ServiceUnavailableError(
            "processor_unavailable",
            "The card service isn’t answering, so we can’t check whether the earlier card payment "
            "went through. Try again in a few minutes. If you’ve been paid another way, record it "
            "then.",
        ) from error


def _open_sheet(payment: Payment, attempt_index: int) -> ProcessorPayment:
    """Create the payment at the processor.

    If this transaction then fails to commit, the sheet's address was never sent, so nobody can
    pay it. The repeated request derives the same key and adopts the same processor payment.
    """
    therapist = get_therapist()
    request = PaymentRequest(
        idempotency_key=f"{payment.appointment_id}:{attempt_index}:{payment.amount_pence}",
        amount_pence=payment.amount_pence,
        currency=payment.currency,
        merchant_name=therapist.practice_name,
        account_id=therapist.payment_account_id,
    )
    with use_card_processor() as processor:
        state = processor.create_payment(request)
    payment.processor_ref = state.reference
    payment.is_chargeable = True
    apply_processor_state(payment, state)
    return state


def _sum_paid_pence(payments: Sequence[Payment]) -> int:
    return sum(payment.amount_pence for payment in payments if payment.status is PaymentStatus.PAID)


def _build_already_paid_error(payments: Sequence[Payment]) -> ConflictError:
    paid_amount = format_exact_money(_sum_paid_pence(payments))
    return ConflictError("already_paid", f"{paid_amount} has already been paid for this visit.")


def _build_response(payment: Payment, state: ProcessorPayment | None) -> CreatedPayment:
    return CreatedPayment(
        **dict(PaymentResponse.model_validate(payment)),
        client_secret=state.client_secret if state else None,
        sheet_url=state.sheet_url if state else None,
    )
