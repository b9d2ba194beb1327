"""The CardProcessor contract. Set CARD_DRIVER=module:attribute to test another adapter."""

import os
import pkgutil
import uuid
from dataclasses import replace
from urllib.parse import urlsplit

import pytest

from dev.app import create_dev_app
from handspan.payments.processor import (
    CardProcessor,
    InvalidWebhookError,
    PaymentRequest,
    ProcessorRefusedError,
    ProcessorStatus,
)
from tests.support.card_driver import StandInDriver


@pytest.fixture(scope="module")
def driver(tmp_path_factory):
    if "CARD_DRIVER" in os.environ:
        yield pkgutil.resolve_name(os.environ["CARD_DRIVER"])()
        return
    app = create_dev_app(data_directory=tmp_path_factory.mktemp("stand-ins"))
    with app.app_context():
        yield StandInDriver(app.extensions["adapters"].card_processor)


@pytest.fixture
def processor(driver):
    return driver.processor


@pytest.fixture
def payment_request(driver):
    return PaymentRequest(
        idempotency_key=str(uuid.uuid4()),
        amount_pence=5500,
        currency="GBP",
        merchant_name="Maya Ellis Massage",
        account_id=driver.account_id,
    )


@pytest.fixture
def payment(processor, payment_request):
    return processor.create_payment(payment_request)


def test_adapter_implements_the_protocol(processor):
    assert isinstance(processor, CardProcessor)


def test_new_payment_is_pending(payment):
    assert payment.status is ProcessorStatus.PENDING


def test_new_payment_has_a_client_secret_and_an_absolute_sheet_url(payment):
    assert payment.client_secret
    assert urlsplit(payment.sheet_url).netloc


@pytest.mark.parametrize("amount_pence", [30, 500_000])
def test_amount_at_a_limit_is_accepted(processor, payment_request, amount_pence):
    payment = processor.create_payment(replace(payment_request, amount_pence=amount_pence))

    assert payment.status is ProcessorStatus.PENDING


def test_repeated_idempotency_key_returns_the_same_payment(processor, payment_request, payment):
    assert processor.create_payment(payment_request).reference == payment.reference


def test_new_idempotency_key_creates_another_payment(processor, payment_request, payment):
    other_request = replace(payment_request, idempotency_key=str(uuid.uuid4()))

    assert processor.create_payment(other_request).reference != payment.reference


def test_retrieved_pending_payment_has_the_same_sheet(processor, payment):
    assert processor.retrieve_payment(payment.reference) == payment


def test_approved_card_makes_the_payment_paid(driver, processor, payment):
    driver.submit_approved_card(payment)

    state = processor.retrieve_payment(payment.reference)

    assert (state.status, state.failure_reason) == (ProcessorStatus.PAID, None)
    assert state.paid_at.tzinfo is not None


def test_declined_card_makes_the_payment_failed_with_a_reason(driver, processor, payment):
    driver.submit_declined_card(payment)

    state = processor.retrieve_payment(payment.reference)

    assert state.status is ProcessorStatus.FAILED
    assert state.failure_reason


def test_cancelled_payment_cannot_be_paid(driver, processor, payment):
    processor.cancel_payment(payment.reference)

    driver.submit_approved_card(payment)

    assert processor.retrieve_payment(payment.reference).status is ProcessorStatus.CANCELLED


def test_failed_payment_can_be_cancelled(driver, processor, payment):
    driver.submit_declined_card(payment)

    assert processor.cancel_payment(payment.reference).status is ProcessorStatus.CANCELLED


def test_repeated_cancellation_succeeds(processor, payment):
    processor.cancel_payment(payment.reference)

    assert processor.cancel_payment(payment.reference).status is ProcessorStatus.CANCELLED


def test_cancelling_a_paid_payment_returns_it_paid(driver, processor, payment):
    driver.submit_approved_card(payment)

    assert processor.cancel_payment(payment.reference).status is ProcessorStatus.PAID


def test_refund_makes_the_payment_refunded(driver, processor, payment):
    driver.submit_approved_card(payment)

    state = processor.refund_payment(payment.reference)

    assert state.status is ProcessorStatus.REFUNDED
    assert processor.retrieve_payment(payment.reference).status is ProcessorStatus.REFUNDED


def test_repeated_refund_succeeds(driver, processor, payment):
    driver.submit_approved_card(payment)
    processor.refund_payment(payment.reference)

    assert processor.refund_payment(payment.reference).status is ProcessorStatus.REFUNDED


def test_refund_of_a_pending_payment_is_refused(processor, payment):
    with pytest.raises(ProcessorRefusedError):
        processor.refund_payment(payment.reference)


def test_signed_webhook_yields_the_reference(driver, processor, payment):
    driver.submit_approved_card(payment)

    assert processor.parse_webhook(*driver.build_webhook(payment)) == payment.reference


def test_webhook_with_a_changed_body_is_rejected(driver, processor, payment):
    driver.submit_approved_card(payment)
    body, headers = driver.build_webhook(payment)

    with pytest.raises(InvalidWebhookError):
        processor.parse_webhook(body + b" ", headers)


@pytest.mark.parametrize("body", [b"", b"{}", b"\xff"])
def test_unsigned_webhook_is_rejected(processor, body):
    with pytest.raises(InvalidWebhookError):
        processor.parse_webhook(body, {})
