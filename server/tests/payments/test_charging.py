import uuid
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock, patch

import pytest

from handspan.core.database import db
from handspan.payments.processor import ProcessorRefusedError
from tests.support.factories import create_appointment
from tests.support.payments import (
    count_processor_payments,
    create_paid_card_payment,
    create_payment,
    get_processor_status,
    list_payment_statuses,
    load_payment,
    post_payment,
    send_webhook,
    simulate_processor_outage,
    submit_card,
)


def test_card_payment_is_pending_with_a_sheet(practice, appointment_id):
    payment = create_payment(practice, appointment_id)

    assert (payment["method"], payment["status"], payment["currency"]) == ("card", "pending", "GBP")
    assert payment["clientSecret"] in payment["sheetUrl"]


@pytest.mark.parametrize("method", ["cash", "bank_transfer", "card_reader"])
def test_recorded_method_is_paid_at_once(practice, appointment_id, method):
    payment = create_payment(practice, appointment_id, method=method)

    assert (payment["status"], payment["sheetUrl"]) == ("paid", None)
    assert payment["paidAt"] == "2027-01-11T07:00:00Z"


@pytest.mark.parametrize("amount_pence", [30, 500_000])
def test_amount_at_a_limit_is_accepted(practice, appointment_id, amount_pence):
    assert post_payment(practice, appointment_id, amount_pence).status_code == 201


@pytest.mark.parametrize(
    ("amount_pence", "expected_message"),
    [
        (29, "The smallest payment is 30p."),
        (-5500, "The smallest payment is 30p."),
        (500_001, "The largest payment is £5,000."),
        (55.5, "Input should be a valid integer"),
        (True, "Input should be a valid integer"),
    ],
)
def test_invalid_amount_names_its_field(practice, appointment_id, amount_pence, expected_message):
    response = post_payment(practice, appointment_id, amount_pence)

    assert (response.status_code, response.json["fields"]) == (
        422,
        {"amountPence": expected_message},
    )


def test_unknown_appointment_is_not_found(practice):
    assert post_payment(practice, str(uuid.uuid4())).status_code == 404


def test_another_therapists_appointment_is_not_found(practice, other_practice):
    assert post_payment(practice, create_appointment(other_practice)).status_code == 404


@pytest.mark.parametrize("method", ["card", "cash"])
def test_second_charge_needs_confirm_extra(practice, appointment_id, method):
    create_payment(practice, appointment_id, method="cash")

    response = post_payment(practice, appointment_id, method=method)

    assert (response.status_code, response.json["code"]) == (409, "already_paid")
    assert response.json["message"] == "£55.00 has already been paid for this visit."


def test_confirm_extra_allows_a_second_charge(practice, appointment_id):
    create_paid_card_payment(practice, appointment_id)

    create_payment(practice, appointment_id, 1000, method="cash", confirmExtra=True)

    assert list_payment_statuses(practice) == ["paid", "paid"]


def test_refunded_visit_can_be_charged_without_confirm_extra(practice, appointment_id):
    payment = create_payment(practice, appointment_id, method="cash")
    practice.api.post(f"/payments/{payment['id']}/refund")

    assert post_payment(practice, appointment_id).status_code == 201


def test_repeated_request_returns_the_pending_payment(practice, appointment_id):
    first_payment = create_payment(practice, appointment_id)

    second_payment = create_payment(practice, appointment_id)

    assert second_payment == first_payment
    assert list_payment_statuses(practice) == ["pending"]


@pytest.mark.parametrize(("method", "expected_status"), [("card", "pending"), ("cash", "paid")])
def test_concurrent_requests_create_one_payment(practice, appointment_id, method, expected_status):
    with ThreadPoolExecutor(6) as pool:
        list(pool.map(lambda _: post_payment(practice, appointment_id, method=method), range(6)))

    assert list_payment_statuses(practice) == [expected_status]


@pytest.mark.parametrize("fields", [{"amount_pence": 6000}, {"method": "cash"}])
def test_changed_request_cancels_the_pending_payment(practice, appointment_id, fields):
    first_payment = create_payment(practice, appointment_id)

    create_payment(practice, appointment_id, **fields)

    assert load_payment(practice, first_payment).status == "cancelled"
    assert get_processor_status(practice, first_payment) == "cancelled"


@pytest.mark.parametrize(
    "fields", [{}, {"amount_pence": 6000}, {"method": "cash"}, {"confirmExtra": True}]
)
def test_payment_with_a_late_webhook_is_recorded_and_not_repeated(practice, appointment_id, fields):
    submit_card(practice, create_payment(practice, appointment_id))

    response = post_payment(practice, appointment_id, **fields)

    assert (response.status_code, response.json["code"]) == (409, "already_paid")
    assert list_payment_statuses(practice) == ["paid"]
    assert count_processor_payments(practice) == 1


def test_retry_after_a_decline_creates_a_new_payment(practice, appointment_id):
    declined_payment = create_payment(practice, appointment_id)
    submit_card(practice, declined_payment, is_declined=True)

    create_payment(practice, appointment_id)

    assert list_payment_statuses(practice) == ["failed", "pending"]


def test_retry_after_a_decline_closes_the_declined_sheet(practice, appointment_id):
    declined_payment = create_payment(practice, appointment_id)
    submit_card(practice, declined_payment, is_declined=True)
    send_webhook(practice, declined_payment)

    create_payment(practice, appointment_id, method="cash")

    assert get_processor_status(practice, declined_payment) == "cancelled"


def test_crash_before_the_commit_leads_to_one_processor_payment(practice, appointment_id):
    with patch.object(db.session, "commit", side_effect=RuntimeError):
        crashed_response = post_payment(practice, appointment_id)

    create_payment(practice, appointment_id)

    assert crashed_response.status_code == 500
    assert count_processor_payments(practice) == 1
    assert list_payment_statuses(practice) == ["pending"]


def test_card_is_refused_without_a_processor(practice, adapters, appointment_id):
    adapters.card_processor = None

    response = post_payment(practice, appointment_id)

    assert (response.status_code, response.json["code"]) == (409, "card_not_set_up")


def test_cash_is_accepted_after_the_processor_is_removed(practice, adapters, appointment_id):
    create_payment(practice, appointment_id)
    adapters.card_processor = None

    create_payment(practice, appointment_id, method="cash")

    assert list_payment_statuses(practice) == ["cancelled", "paid"]


def test_processor_outage_stores_no_payment(practice, appointment_id):
    simulate_processor_outage(practice)

    response = post_payment(practice, appointment_id)

    assert (response.status_code, response.json["code"]) == (503, "processor_unavailable")
    assert list_payment_statuses(practice) == []


def test_cash_is_accepted_during_a_processor_outage(practice, appointment_id):
    simulate_processor_outage(practice)

    assert post_payment(practice, appointment_id, method="cash").status_code == 201


def test_cash_is_refused_while_a_sheet_cannot_be_closed(practice, appointment_id):
    create_payment(practice, appointment_id)
    simulate_processor_outage(practice)

    response = post_payment(practice, appointment_id, method="cash")

    assert response.status_code == 503
    assert "If you’ve been paid another way, record it then." in response.json["message"]
    assert list_payment_statuses(practice) == ["pending"]


def test_processor_refusal_reports_its_reason(practice, adapters, appointment_id):
    adapters.card_processor.create_payment = Mock(
        side_effect=ProcessorRefusedError("account paused")
    )

    response = post_payment(practice, appointment_id)

    assert response.status_code == 409
    assert response.json["message"] == "The card service refused: account paused"
