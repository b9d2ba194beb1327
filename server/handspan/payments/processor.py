"""The interface to the operator's card processor. docs/card-processors.md is its guide."""

import enum
import pkgutil
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol, runtime_checkable

from flask import current_app

from handspan.core.config import Config


class ProcessorStatus(enum.StrEnum):
    PENDING = "pending"
    # The last card was refused. The sheet may accept another until the payment is cancelled.
    FAILED = "failed"
    CANCELLED = "cancelled"
    PAID = "paid"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class PaymentRequest:
    idempotency_key: str
    amount_pence: int
    currency: str
    # The name that the payer sees. No client data is sent to the processor.
    merchant_name: str
    # The therapist's account at the processor, if the operator has set one.
    account_id: str | None


@dataclass(frozen=True)
class ProcessorPayment:
    reference: str
    status: ProcessorStatus
    client_secret: str = field(repr=False)
    sheet_url: str = field(repr=False)
    # Required when `status` is FAILED. The therapist reads it, as in "card declined".
    failure_reason: str | None = None
    # Required, with a time zone, when `status` is PAID or REFUNDED.
    paid_at: datetime | None = None


class ProcessorUnavailableError(Exception):
    """The processor timed out or could not be reached. The call may have taken effect."""


class ProcessorRefusedError(Exception):
    """The processor refused the call. The therapist reads the message."""


class InvalidWebhookError(Exception):
    """A webhook's signature is missing or does not match its body."""


@runtime_checkable
class CardProcessor(Protocol):
    """Each method but `parse_webhook` may raise ProcessorUnavailableError."""

    def create_payment(self, request: PaymentRequest) -> ProcessorPayment:
        """Create a payment that only its sheet can charge, or raise ProcessorRefusedError.

        A repeated `request.idempotency_key` returns the payment that it first created.
        """

    def retrieve_payment(self, reference: str) -> ProcessorPayment:
        """Return the payment's current state."""

    def cancel_payment(self, reference: str) -> ProcessorPayment:
        """Cancel a PENDING or FAILED payment. Return one in any other status unchanged."""

    def refund_payment(self, reference: str) -> ProcessorPayment:
        """Refund a PAID payment in full, and return a REFUNDED one unchanged.

        Raise ProcessorRefusedError for any other status, or if the refund is refused.
        """

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        """Return the reference of the payment that changed, or None for an unrelated event.

        Raise InvalidWebhookError unless the signature is valid. Header names are lower case.
        """


def load_card_processor(config: Config) -> CardProcessor | None:
    """Call the class or function that CARD_PROCESSOR names as `module:attribute`."""
    if config.card_processor is None:
        return None
    processor = pkgutil.resolve_name(config.card_processor)()
    if not isinstance(processor, CardProcessor):
        raise TypeError(f"CARD_PROCESSOR={config.card_processor} does not implement CardProcessor")
    return processor


def get_card_processor() -> CardProcessor | None:
    processor: CardProcessor | None = current_app.extensions["adapters"].card_processor
    return processor
