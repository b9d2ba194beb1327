import uuid
from datetime import timedelta
from unittest.mock import Mock

import pytest

from handspan.core.errors import ServiceUnavailableError
from handspan.payments.card_payments import cancel_client_card_payments
from handspan.payments.processor import (
    ProcessorPayment,
    ProcessorStatus,
    ProcessorUnavailableError,
)
from handspan.payments.tasks import reconcile_card_payments
from tests.support.factories import create_appointment
from tests.support.payments import (
    build_webhook,
    create_paid_card_payment,
    create_payment,
    get_processor_status,
    load_payment,
    post_webhook,
    send_webhook,
    simulate_processor_outage,
    submit_card,
)
from tests.support.times import DEFAULT_NOW


def reconcile_after(app, clock, delay):
    clock.set_now(DEFAULT_NOW + delay)
    with app.app_context():
        reconcile_card_payments()


def build_state(status):
    return ProcessorPayment("reference", status, "secret", "url", "card declined", DEFAULT_NOW)


def test_webhook_marks_the_payment_paid(practice):
    payment = create_payment(practice)
    submit_card(practice, payment)

    response = send_webhook(practice, payment)

    assert (response.status_code, load_payment(practice, payment).status) == (204, "paid")


def test_marked_amount_fails_with_card_declined(practice):
    payment = create_payment(practice, amount_pence=5513)
    submit_card(practice, payment)

    send_webhook(practice, payment)

    stored_payment = load_payment(practice, payment)
    assert (stored_payment.status, stored_payment.failure_reason) == ("failed", "card declined")


def test_webhooks_succeeded_failed_succeeded_leave_one_paid_payment(practice):
    payment = create_payment(practice)
    submit_card(practice, payment, is_declined=True)
    failed_webhook = build_webhook(practice, payment)
    submit_card(practice, payment)

    send_webhook(practice, payment)
    post_webhook(practice, failed_webhook)
    send_webhook(practice, payment)

    stored_payment = load_payment(practice, payment)
    assert (stored_payment.status, stored_payment.failure_reason) == ("paid", None)
    assert stored_payment.receipt_number == 1


def test_second_card_on_a_declined_sheet_clears_the_failure(practice):
    payment = create_payment(practice)
    submit_card(practice, payment, is_declined=True)
    send_webhook(practice, payment)
    submit_card(practice, payment)

    send_webhook(practice, payment)

    stored_payment = load_payment(practice, payment)
    assert (stored_payment.status, stored_payment.failure_reason) == ("paid", None)


@pytest.mark.parametrize("stale_status", ["pending", "failed", "cancelled"])
def test_stale_state_leaves_a_paid_payment_paid(practice, adapters, stale_status):
    payment = create_paid_card_payment(practice)
    stale_state = build_state(ProcessorStatus(stale_status))
    adapters.card_processor.retrieve_payment = Mock(return_value=stale_state)

    send_webhook(practice, payment)

    assert load_payment(practice, payment).status == "paid"


def test_stale_state_leaves_a_refunded_payment_refunded(practice, adapters):
    payment = create_paid_card_payment(practice)
    practice.api.post(f"/payments/{payment['id']}/refund")
    adapters.card_processor.retrieve_payment = Mock(return_value=build_state(ProcessorStatus.PAID))

    send_webhook(practice, payment)

    assert load_payment(practice, payment).status == "refunded"


def test_refund_made_at_the_processor_is_recorded(app, practice, adapters):
    payment = create_paid_card_payment(practice)
    with app.app_context():
        adapters.card_processor.refund_payment(payment["processorRef"])

    send_webhook(practice, payment)

    assert load_payment(practice, payment).status == "refunded"


def test_unsigned_webhook_is_rejected(practice):
    payment = create_payment(practice)
    submit_card(practice, payment)

    response = post_webhook(practice, build_webhook(practice, payment) | {"headers": {}})

    assert (response.status_code, load_payment(practice, payment).status) == (400, "pending")


def test_webhook_for_an_unknown_payment_is_acknowledged(practice, adapters):
    adapters.card_processor.parse_webhook = Mock(return_value="pay_unknown")

    assert post_webhook(practice, {}).status_code == 204


def test_webhook_during_an_outage_asks_for_redelivery(practice):
    payment = create_payment(practice)
    simulate_processor_outage(practice)

    assert send_webhook(practice, payment).status_code == 503


def test_get_payment_refreshes_from_the_processor(practice):
    payment = create_payment(practice)
    submit_card(practice, payment)

    response = practice.api.get(f"/payments/{payment['id']}")

    assert response.json["status"] == load_payment(practice, payment).status == "paid"


def test_get_payment_needs_no_processor_once_paid(practice):
    payment = create_paid_card_payment(practice)
    simulate_processor_outage(practice)

    assert practice.api.get(f"/payments/{payment['id']}").json["status"] == "paid"


def test_another_therapists_payment_is_not_found(practice, other_practice):
    payment = create_payment(other_practice)

    assert practice.api.get(f"/payments/{payment['id']}").status_code == 404


def test_reconciliation_records_a_payment_whose_webhook_was_lost(app, practice, clock):
    payment = create_payment(practice)
    submit_card(practice, payment)

    reconcile_after(app, clock, timedelta(minutes=5))

    stored_payment = load_payment(practice, payment)
    assert (stored_payment.status, stored_payment.paid_at) == ("paid", DEFAULT_NOW)


@pytest.mark.parametrize(("hours", "expected_status"), [(23, "pending"), (24, "cancelled")])
def test_reconciliation_closes_a_sheet_after_24_hours(app, practice, clock, hours, expected_status):
    payment = create_payment(practice)

    reconcile_after(app, clock, timedelta(hours=hours))

    assert load_payment(practice, payment).status == expected_status
    assert get_processor_status(practice, payment) == expected_status


def test_reconciliation_continues_after_a_failure(app, practice, other_practice, adapters, clock):
    create_payment(other_practice)
    clock.set_now(DEFAULT_NOW + timedelta(minutes=1))
    payment = create_payment(practice)
    adapters.card_processor.retrieve_payment = Mock(
        side_effect=[ProcessorUnavailableError, build_state(ProcessorStatus.PAID)]
    )

    reconcile_after(app, clock, timedelta(minutes=10))

    assert load_payment(practice, payment).status == "paid"


def test_cancelling_a_clients_payments_closes_only_their_sheets(practice):
    payment = create_payment(practice)
    other_payment = create_payment(practice, create_appointment(practice, start="14:00"))

    with practice.open():
        cancel_client_card_payments(uuid.UUID(payment["clientId"]))

    assert get_processor_status(practice, payment) == "cancelled"
    assert get_processor_status(practice, other_payment) == "pending"


def test_cancelling_a_clients_payments_fails_during_an_outage(practice):
    payment = create_payment(practice)
    simulate_processor_outage(practice)

    with pytest.raises(ServiceUnavailableError), practice.open():
        cancel_client_card_payments(uuid.UUID(payment["clientId"]))
