"""What the CardProcessor contract tests need besides the adapter: a payer and a webhook sender."""

from typing import Protocol

from dev.card_processor import StandInCardProcessor
from handspan.payments.processor import CardProcessor, ProcessorPayment


class CardDriver(Protocol):
    processor: CardProcessor
    account_id: str | None

    def submit_approved_card(self, payment: ProcessorPayment) -> None:
        """Pay with a test card that succeeds. Do not raise if the payment is closed."""

    def submit_declined_card(self, payment: ProcessorPayment) -> None:
        """Pay with a test card that is declined."""

    def build_webhook(self, payment: ProcessorPayment) -> tuple[bytes, dict[str, str]]:
        """Return the body and lower-case headers of a signed webhook about `payment`."""


class StandInDriver:
    account_id = None

    def __init__(self, processor: StandInCardProcessor) -> None:
        self.processor = processor

    def submit_approved_card(self, payment: ProcessorPayment) -> None:
        self.processor.submit_card(payment.reference)

    def submit_declined_card(self, payment: ProcessorPayment) -> None:
        self.processor.submit_card(payment.reference, is_declined=True)

    def build_webhook(self, payment: ProcessorPayment) -> tuple[bytes, dict[str, str]]:
        return self.processor.build_webhook(payment.reference)
