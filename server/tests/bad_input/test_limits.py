"""The limits on uploads, imports and calendars are tested with those features."""

import pytest

from tests.support.accounts import sign_in
from tests.support.booking import build_booking_path, post_booking
from tests.support.factories import create_appointment, create_client
from tests.support.intake import create_form
from tests.support.notes import create_signed_note, post_addendum
from tests.support.payments import post_payment
from tests.support.practice import PASSWORD

OVERSIZED_BODY = b" " * (1024 * 1024 + 1)
DEEPLY_NESTED_BODY = "[" * 100_000 + "]" * 100_000
MORNING = {"start": "09:00", "end": "12:00"}


def get_refusal(response):
    return response.status_code, response.json["message"]


def build_length_refusal(limit_text):
    return 422, f"That is too long. The limit is {limit_text} characters."


@pytest.mark.parametrize("field", ["subjective", "objective", "assessment", "plan"])
def test_long_note_field_is_refused(practice, field):
    body = {"appointmentId": create_appointment(practice), field: "a" * 20_001}

    response = practice.api.post("/soap-notes", json=body)

    assert get_refusal(response) == build_length_refusal("20,000")


def test_long_addendum_is_refused(practice):
    response = post_addendum(practice, create_signed_note(practice), "a" * 20_001)

    assert get_refusal(response) == build_length_refusal("20,000")


def test_long_client_name_is_refused(practice):
    response = practice.api.post("/clients", json={"name": "a" * 201})

    assert get_refusal(response) == build_length_refusal("200")


def test_long_name_in_a_public_booking_is_refused(practice):
    assert get_refusal(post_booking(practice, name="a" * 201)) == build_length_refusal("200")


def test_long_password_is_refused_at_sign_in(practice):
    assert get_refusal(sign_in(practice, "a" * 257)) == build_length_refusal("256")


def test_long_new_password_is_refused(practice):
    body = {"currentPassword": PASSWORD, "newPassword": "a" * 257}

    response = practice.api.post("/account/password", json=body)

    assert get_refusal(response) == build_length_refusal("256")


def test_large_payment_is_refused(practice):
    response = post_payment(practice, create_appointment(practice), 500_001)

    assert get_refusal(response) == (422, "The largest payment is £5,000.")


@pytest.fixture
def paths(practice):
    return {
        "client": "/clients",
        "sign-in": "/auth/sign-in",
        "booking": f"{build_booking_path(practice)}/appointments",
        "intake": create_form(practice, create_client(practice))["url"],
    }


parametrize_by_route = pytest.mark.parametrize("route", ["client", "sign-in", "booking", "intake"])


@parametrize_by_route
def test_oversized_body_is_refused(practice, paths, route):
    response = practice.api.post(paths[route], data=OVERSIZED_BODY)

    assert get_refusal(response) == (413, "That is too large. The limit is 1 MB.")


@parametrize_by_route
def test_deeply_nested_body_is_a_bad_request(practice, paths, route):
    response = practice.api.post(paths[route], data=DEEPLY_NESTED_BODY)

    assert get_refusal(response) == (400, "That request couldn’t be read.")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"travelBufferMin": -1}, "travelBufferMin"),
        ({"travelBufferMin": 121}, "travelBufferMin"),
        ({"type": "spa"}, "type"),
        ({"openingHours": [MORNING | {"weekday": 0}]}, "openingHours.0.weekday"),
        ({"openingHours": [MORNING | {"weekday": 8}]}, "openingHours.0.weekday"),
    ],
)
def test_location_value_out_of_range_is_refused(practice, fields, expected_field):
    response = practice.api.patch(f"/locations/{practice.clinic_location.id}", json=fields)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])
