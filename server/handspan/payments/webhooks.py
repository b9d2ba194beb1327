"""Receives the processor's notifications."""

from flask import Blueprint, request
from sqlalchemy import select

from handspan.accounts.models import Therapist
from handspan.accounts.practice_scope import enter_practice
from handspan.core.database import db
from handspan.core.errors import ApiError
from handspan.core.rate_limits import limiter
from handspan.payments.card_payments import refresh_card_payment, use_card_processor
from handspan.payments.models import Payment
from handspan.payments.processor import InvalidWebhookError

WEBHOOK_PATH = "/webhooks/card-processor"

blueprint = Blueprint("card_webhooks", __name__)


@blueprint.post(WEBHOOK_PATH)
@limiter.limit("60 per minute", deduct_when=lambda response: response.status_code == 400)
def receive_card_webhook() -> tuple[str, int]:
    """A webhook only names a payment. Its state is then retrieved, so order cannot matter."""
    headers = {name.lower(): value for name, value in request.headers.items()}
    try:
        with use_card_processor() as processor:
            reference = processor.parse_webhook(request.get_data(), headers)
    except InvalidWebhookError as error:
        raise ApiError(400, "invalid_signature", "The webhook signature is invalid.") from error
    if reference is not None:
        _refresh_by_reference(reference)
    return "", 204


def _refresh_by_reference(reference: str) -> None:
    """Ignore an unknown `reference`, so that the processor stops resending it."""
    row = db.session.execute(
        select(Payment, Therapist)
        .join(Therapist, Therapist.id == Payment.therapist_id)
        .where(Payment.processor_ref == reference, Therapist.deleted_at.is_(None))
        .execution_options(all_therapists=True)
    ).one_or_none()
    if row is not None:
        payment, therapist = row
        enter_practice(therapist)
        refresh_card_payment(payment)
