"""Payments for the completed visits, except two recent ones. One payment is refunded."""

import random
from datetime import timedelta

from sqlalchemy import select

from dev.card_processor import get_stand_in_processor
from handspan.accounts.practice_scope import get_therapist
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.payments.charging import CURRENCY
from handspan.payments.models import Payment, PaymentMethod, PaymentStatus
from handspan.payments.processor import PaymentRequest
from handspan.payments.transitions import allocate_receipt_numbers
from handspan.scheduling.models import Appointment, AppointmentStatus

_METHOD_WEIGHTS = {
    PaymentMethod.CARD: 50,
    PaymentMethod.CASH: 15,
    PaymentMethod.BANK_TRANSFER: 20,
    PaymentMethod.CARD_READER: 15,
}
# Indexes into the completed visits, oldest first. The last visit is today's.
_UNPAID_VISIT_INDEXES = (-2, -5)
_REFUNDED_PAYMENT_INDEX = -7


def seed_payments() -> None:
    generator = random.Random(3)
    visits = db.session.scalars(
        select(Appointment)
        .where(Appointment.status == AppointmentStatus.COMPLETED)
        .order_by(Appointment.start)
    ).all()
    unpaid_visits = {visits[index] for index in _UNPAID_VISIT_INDEXES}
    paid_visits = [visit for visit in visits if visit not in unpaid_visits]
    methods = generator.choices(
        list(_METHOD_WEIGHTS), list(_METHOD_WEIGHTS.values()), k=len(paid_visits)
    )
    receipt_numbers = allocate_receipt_numbers(len(paid_visits))
    payments = list(map(_build_payment, paid_visits, methods, receipt_numbers))
    _refund_next_day(payments[_REFUNDED_PAYMENT_INDEX])
    db.session.add_all(payments)


def _build_payment(visit: Appointment, method: PaymentMethod, receipt_number: int) -> Payment:
    paid_at = min(visit.end + timedelta(minutes=2), get_now())
    return Payment(
        client_id=visit.client_id,
        appointment_id=visit.id,
        amount_pence=visit.price_pence,
        method=method,
        status=PaymentStatus.PAID,
        processor_ref=_charge_card(visit) if method is PaymentMethod.CARD else None,
        receipt_number=receipt_number,
        created_at=paid_at,
        paid_at=paid_at,
    )


def _charge_card(visit: Appointment) -> str:
    """Charge through the stand-in, so that the payment can be refunded from the app."""
    processor = get_stand_in_processor()
    request = PaymentRequest(
        idempotency_key=str(visit.id),
        amount_pence=visit.price_pence,
        currency=CURRENCY,
        merchant_name=get_therapist().practice_name,
        account_id=None,
    )
    reference = processor.create_payment(request).reference
    processor.submit_card(reference)
    return reference


def _refund_next_day(payment: Payment) -> None:
    if payment.processor_ref is not None:
        get_stand_in_processor().refund_payment(payment.processor_ref)
    payment.status = PaymentStatus.REFUNDED
    payment.refunded_at = payment.created_at + timedelta(days=1)
