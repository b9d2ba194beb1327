"""Keeps card payments in step with the processor, which is the only source of their status."""

import logging
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import ColumnElement, select

from handspan.accounts.practice_scope import lock_therapist
from handspan.core.database import db
from handspan.core.errors import ConflictError, NotFoundError, ServiceUnavailableError
from handspan.payments.models import Payment
from handspan.payments.processor import (
    CardProcessor,
    ProcessorRefusedError,
    ProcessorUnavailableError,
    get_card_processor,
)
from handspan.payments.transitions import apply_processor_state, mark_unchargeable

logger = logging.getLogger(__name__)


@contextmanager
def use_card_processor() -> Iterator[CardProcessor]:
    """Yield the processor, and convert its absence and its errors to API errors."""
    processor = get_card_processor()
    if processor is None:
        raise ConflictError("card_not_set_up", "Card payments aren’t set up for your practice.")
    try:
        yield processor
    except ProcessorUnavailableError as error:
        logger.warning("the card processor is unavailable")
        raise ServiceUnavailableError(
            "processor_unavailable", "The card service isn’t answering. Try again in a moment."
        ) from error
    except ProcessorRefusedError as error:
        raise ConflictError("processor_refused", f"The card service refused: {error}") from error


def get_reference(payment: Payment) -> str:
    if payment.processor_ref is None:
        raise ValueError(f"payment {payment.id} has no processor_ref")
    return payment.processor_ref


def refresh_card_payment(payment: Payment) -> Payment:
    """Apply the processor's state. Call without the row lock; it is taken after the slow call."""
    with use_card_processor() as processor:
        state = processor.retrieve_payment(get_reference(payment))
    lock_therapist()
    current_payment = db.session.get(Payment, payment.id, populate_existing=True)
    if current_payment is None:
        raise NotFoundError
    apply_processor_state(current_payment, state)
    return current_payment


def cancel_card_payment(payment: Payment) -> None:
    """Close the payment's sheet. If the client paid first, the payment becomes paid instead."""
    if get_card_processor() is None:
        # The operator removed the processor, and this payment must not block the other methods.
        mark_unchargeable(payment)
        return
    with use_card_processor() as processor:
        apply_processor_state(payment, processor.cancel_payment(get_reference(payment)))


def cancel_card_payments(*criteria: ColumnElement[bool]) -> None:
    """Close the open sheets in the practice that match `criteria`, or raise a 503."""
    for payment in db.session.scalars(select(Payment).where(Payment.is_chargeable, *criteria)):
        cancel_card_payment(payment)
    db.session.flush()


def cancel_client_card_payments(client_id: uuid.UUID) -> None:
    """Call before deleting a client, so that no sheet takes money that cannot be recorded."""
    cancel_card_payments(Payment.client_id == client_id)
