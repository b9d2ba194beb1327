from datetime import timedelta

import pytest

from tests.support.payments import (
    create_paid_card_payment,
    create_payment,
    get_processor_status,
    load_payment,
    post_payment,
    simulate_processor_outage,
)
from tests.support.times import DEFAULT_NOW


def post_action(practice, payment, action):
    return practice.api.post(f"/payments/{payment['id']}/{action}")


def test_card_payment_is_refunded_through_the_processor(practice):
    payment = create_paid_card_payment(practice)

    response = post_action(practice, payment, "refund")

    assert response.json["status"] == get_processor_status(practice, payment) == "refunded"


def test_card_payment_stays_paid_if_the_refund_does_not_reach_the_processor(practice):
    payment = create_paid_card_payment(practice)
    simulate_processor_outage(practice)

    response = post_action(practice, payment, "refund")

    assert (response.status_code, load_payment(practice, payment).status) == (503, "paid")


def test_recorded_payment_is_marked_refunded(practice):
    payment = create_payment(practice, method="cash")

    assert post_action(practice, payment, "refund").json["status"] == "refunded"


def test_repeated_refund_keeps_the_first_date(practice, clock):
    payment = create_payment(practice, method="cash")
    post_action(practice, payment, "refund")
    clock.set_now(DEFAULT_NOW + timedelta(days=1))

    assert post_action(practice, payment, "refund").json["refundedAt"] == "2027-01-11T07:00:00Z"


def test_pending_payment_cannot_be_refunded(practice):
    assert post_action(practice, create_payment(practice), "refund").json["code"] == "not_paid"


def test_voided_payment_no_longer_needs_confirm_extra(practice, appointment_id):
    post_action(practice, create_payment(practice, appointment_id, method="cash"), "void")

    assert post_payment(practice, appointment_id, method="cash").status_code == 201


def test_card_payment_cannot_be_voided(practice):
    response = post_action(practice, create_paid_card_payment(practice), "void")

    assert (response.status_code, response.json["code"]) == (409, "card_payment")


def test_refunded_payment_cannot_be_voided(practice):
    payment = create_payment(practice, method="cash")
    post_action(practice, payment, "refund")

    assert post_action(practice, payment, "void").json["code"] == "already_refunded"


@pytest.mark.parametrize("action", ["refund", "void"])
def test_another_therapists_payment_cannot_be_changed(practice, other_practice, action):
    payment = create_payment(other_practice, method="cash")

    assert post_action(practice, payment, action).status_code == 404
