import logging
import uuid
from datetime import timedelta

from sqlalchemy import select

from handspan.accounts.practice_scope import open_practice
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.scope import get_or_404
from handspan.core.tasks import run_periodically
from handspan.payments.card_payments import cancel_card_payment, refresh_card_payment
from handspan.payments.models import Payment
from handspan.payments.processor import get_card_processor

logger = logging.getLogger(__name__)

RECONCILIATION_INTERVAL = timedelta(minutes=5)
SHEET_LIFETIME = timedelta(hours=24)


@run_periodically(RECONCILIATION_INTERVAL)
def reconcile_card_payments() -> None:
    """Record the results whose webhooks were lost, and close the sheets that nobody used."""
    if get_card_processor() is None:
        return
    stale_payments = db.session.execute(
        select(Payment.therapist_id, Payment.id)
        .where(Payment.is_chargeable, Payment.created_at <= get_now() - RECONCILIATION_INTERVAL)
        .order_by(Payment.created_at)
        .execution_options(all_therapists=True)
    ).all()
    for therapist_id, payment_id in stale_payments:
        try:
            _reconcile_payment(therapist_id, payment_id)
        except Exception as error:
            logger.error("reconciling payment %s failed: %s", payment_id, type(error).__name__)


def _reconcile_payment(therapist_id: uuid.UUID, payment_id: uuid.UUID) -> None:
    with open_practice(therapist_id, lock=False):
        payment = refresh_card_payment(get_or_404(Payment, payment_id))
        if payment.is_chargeable and payment.created_at <= get_now() - SHEET_LIFETIME:
            cancel_card_payment(payment)
