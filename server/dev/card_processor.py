"""A card processor that moves no money, and the payment sheet that it serves."""

import fcntl
import hashlib
import hmac
import json
import secrets
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path

from flask import Blueprint, current_app, redirect, render_template, request
from flask.typing import ResponseReturnValue
from pydantic import BaseModel

from handspan.core.clock import get_now
from handspan.core.errors import NotFoundError
from handspan.core.link_tokens import build_public_url
from handspan.payments.processor import (
    InvalidWebhookError,
    PaymentRequest,
    ProcessorPayment,
    ProcessorRefusedError,
    ProcessorStatus,
)
from handspan.payments.webhooks import WEBHOOK_PATH

DECLINED_PENCE_REMAINDER = 13
_SIGNATURE_HEADER = "stand-in-signature"
_WEBHOOK_SECRET = b"development-only-webhook-secret"
_CHARGEABLE_STATUSES = (ProcessorStatus.PENDING, ProcessorStatus.FAILED)

blueprint = Blueprint(
    "dev_card_processor",
    __name__,
    url_prefix="/dev/card-processor",
    template_folder="card_sheet",
    static_folder="card_sheet/static",
)


class StoredPayment(BaseModel):
    reference: str
    client_secret: str
    amount_pence: int
    merchant_name: str
    status: ProcessorStatus = ProcessorStatus.PENDING
    paid_at: datetime | None = None

    def to_processor_payment(self) -> ProcessorPayment:
        sheet_path = f"{blueprint.url_prefix}/sheets/{self.reference}/{self.client_secret}"
        return ProcessorPayment(
            reference=self.reference,
            status=self.status,
            client_secret=self.client_secret,
            sheet_url=build_public_url(sheet_path),
            failure_reason="card declined" if self.status is ProcessorStatus.FAILED else None,
            paid_at=self.paid_at,
        )


class StandInCardProcessor:
    """Keeps each payment in a file, which the web and worker processes share."""

    def __init__(self, data_directory: Path) -> None:
        self.directory = data_directory / "card-payments"
        self.directory.mkdir(exist_ok=True)

    def create_payment(self, request: PaymentRequest) -> ProcessorPayment:
        reference = f"pay_{hashlib.sha256(request.idempotency_key.encode()).hexdigest()[:20]}"
        with self._lock_directory():
            if not self._get_path(reference).exists():
                self._save_payment(
                    StoredPayment(
                        reference=reference,
                        client_secret=secrets.token_urlsafe(16),
                        amount_pence=request.amount_pence,
                        merchant_name=request.merchant_name,
                    )
                )
        return self.retrieve_payment(reference)

    def retrieve_payment(self, reference: str) -> ProcessorPayment:
        return self.load_payment(reference).to_processor_payment()

    def cancel_payment(self, reference: str) -> ProcessorPayment:
        with self._edit_payment(reference) as payment:
            if payment.status in _CHARGEABLE_STATUSES:
                payment.status = ProcessorStatus.CANCELLED
        return payment.to_processor_payment()

    def refund_payment(self, reference: str) -> ProcessorPayment:
        with self._edit_payment(reference) as payment:
            if payment.paid_at is None:
                raise ProcessorRefusedError("this payment was never charged")
            payment.status = ProcessorStatus.REFUNDED
        return payment.to_processor_payment()

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        signature = headers.get(_SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), _sign_body(body).encode()):
            raise InvalidWebhookError
        reference: str | None = json.loads(body).get("reference")
        return reference

    def submit_card(self, reference: str, *, is_declined: bool = False) -> None:
        """Do what the sheet's Pay button does, without sending the webhook."""
        with self._edit_payment(reference) as payment:
            if payment.status not in _CHARGEABLE_STATUSES:
                return
            if is_declined or payment.amount_pence % 100 == DECLINED_PENCE_REMAINDER:
                payment.status = ProcessorStatus.FAILED
            else:
                payment.status = ProcessorStatus.PAID
                payment.paid_at = get_now()

    def build_webhook(self, reference: str) -> tuple[bytes, dict[str, str]]:
        """Return the body and headers that announce the payment's current status."""
        event = {"reference": reference, "status": self.load_payment(reference).status}
        body = json.dumps(event).encode()
        return body, {_SIGNATURE_HEADER: _sign_body(body)}

    def load_payment(self, reference: str) -> StoredPayment:
        try:
            return StoredPayment.model_validate_json(self._get_path(reference).read_text())
        except FileNotFoundError as error:
            raise ProcessorRefusedError("there is no such payment") from error

    def _save_payment(self, payment: StoredPayment) -> None:
        temporary_path = self.directory / "payment.tmp"
        temporary_path.write_text(payment.model_dump_json())
        temporary_path.replace(self._get_path(payment.reference))

    def _get_path(self, reference: str) -> Path:
        return self.directory / f"{hashlib.sha256(reference.encode()).hexdigest()}.json"

    @contextmanager
    def _edit_payment(self, reference: str) -> Iterator[StoredPayment]:
        with self._lock_directory():
            payment = self.load_payment(reference)
            yield payment
            self._save_payment(payment)

    @contextmanager
    def _lock_directory(self) -> Iterator[None]:
        with (self.directory / "lock").open("w") as lock_file:
            fcntl.flock(lock_file, fcntl.LOCK_EX)
            yield


def _sign_body(body: bytes) -> str:
    return hmac.new(_WEBHOOK_SECRET, body, "sha256").hexdigest()


def get_stand_in_processor() -> StandInCardProcessor:
    processor: StandInCardProcessor = current_app.extensions["adapters"].card_processor
    return processor


def _load_sheet_payment(reference: str, client_secret: str) -> StoredPayment:
    try:
        payment = get_stand_in_processor().load_payment(reference)
    except ProcessorRefusedError as error:
        raise NotFoundError from error
    if payment.client_secret != client_secret:
        raise NotFoundError
    return payment


@blueprint.get("/sheets/<reference>/<client_secret>")
def show_sheet(reference: str, client_secret: str) -> str:
    return render_template("card_sheet.html", payment=_load_sheet_payment(reference, client_secret))


@blueprint.post("/sheets/<reference>/<client_secret>")
def submit_sheet(reference: str, client_secret: str) -> ResponseReturnValue:
    processor = get_stand_in_processor()
    payment = _load_sheet_payment(reference, client_secret)
    processor.submit_card(payment.reference, is_declined=request.form.get("card") == "declined")
    body, headers = processor.build_webhook(payment.reference)
    # A new application context gives the webhook request a database session of its own.
    with current_app.app_context():
        current_app.test_client().post(WEBHOOK_PATH, data=body, headers=headers)
    return redirect(request.path, 303)
