import pytest


def test_account_is_that_of_the_signed_in_therapist(practice, other_practice):
    assert other_practice.api.get("/account").json["displayName"] == "Sam Rivers"


def test_update_changes_only_the_given_fields(practice):
    expected = practice.api.get("/account").json | {"lockEnabled": True, "phone": "+447700900123"}

    practice.api.patch("/account", json={"lockEnabled": True, "phone": "07700 900123"})

    assert practice.api.get("/account").json == expected


def test_blank_text_clears_an_optional_field(practice):
    practice.api.patch("/account", json={"qualifications": "Level 4"})

    response = practice.api.patch("/account", json={"qualifications": " "})

    assert response.json["qualifications"] is None


def test_booking_slug_is_lower_cased_in_the_booking_url(practice):
    response = practice.api.patch("/account", json={"bookingSlug": " Bath-Massage "})

    assert response.json["bookingUrl"] == "http://localhost/book/bath-massage"


def test_booking_slug_of_another_practice_is_refused(practice, other_practice):
    response = practice.api.patch("/account", json={"bookingSlug": "sam-rivers"})

    assert response.json["fields"] == {"bookingSlug": "That link is taken. Try another."}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " "),
        ("practiceName", None),
        ("bookingSlug", "a/b c"),
        ("bookingSlug", "a" * 61),
        ("timezone", "Europe/Atlantis"),
        ("phone", "07700 90012"),
        ("lockEnabled", None),
    ],
)
def test_invalid_value_is_a_field_error(practice, field, value):
    response = practice.api.patch("/account", json={field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_subscription_status_cannot_be_updated(practice):
    response = practice.api.patch("/account", json={"subscriptionStatus": "past_due"})

    assert response.json["subscriptionStatus"] == "active"
