import pytest

from handspan.clients.models import Client
from tests.support.booking import (
    CLIENT_EMAIL,
    list_appointment_values,
    list_client_values,
    post_booking,
    update_row,
)
from tests.support.factories import create_client
from tests.support.times import DEFAULT_NOW


def list_booked_client_ids(practice):
    return [str(client_id) for client_id in list_appointment_values(practice, "client_id")]


def test_normalised_name_and_email_join_the_existing_client(practice):
    client_id = create_client(practice, "Siân O’Dwyer-Rees", email="sian@example.com")

    post_booking(practice, name=" sian  o'dwyer-rees", email="Sian@Example.com")

    assert list_booked_client_ids(practice) == [client_id]
    assert list_client_values(practice, "name") == ["Siân O’Dwyer-Rees"]


def test_relative_with_the_same_email_becomes_a_new_client(practice):
    margaret_id = create_client(practice, "Margaret Ellwood", email="ellwoods@example.com")

    post_booking(practice, name="Colin Ellwood", email="ellwoods@example.com")

    assert sorted(list_client_values(practice, "name")) == ["Colin Ellwood", "Margaret Ellwood"]
    assert margaret_id not in list_booked_client_ids(practice)


@pytest.mark.parametrize("stored_email", ["another@example.com", None])
def test_namesake_with_another_email_becomes_a_new_client(practice, stored_email):
    create_client(practice, "Tom Whitfield", email=stored_email)

    post_booking(practice)

    assert len(list_client_values(practice, "id")) == 2


@pytest.mark.parametrize("phone", ["07700 900123", "+44 (0)7700 900123", "0044 7700 900123"])
def test_new_client_phone_is_stored_in_e164(practice, phone):
    post_booking(practice, phone=phone)

    assert list_client_values(practice, "phone") == ["+447700900123"]
    assert list_appointment_values(practice, "booking_phone") == [None]


def test_differing_phone_stays_on_the_appointment(practice):
    create_client(practice, email=CLIENT_EMAIL, phone="07700 900999")

    post_booking(practice, phone="07700 900123")

    assert list_client_values(practice, "phone") == ["+447700900999"]
    assert list_appointment_values(practice, "booking_phone") == ["+447700900123"]


def test_home_visit_leaves_the_stored_address_unchanged(practice):
    create_client(practice, email=CLIENT_EMAIL, address="3 Mill Lane")

    post_booking(practice, location=practice.home_visit_location, address="9 Camden Road")

    assert list_client_values(practice, "address") == ["3 Mill Lane"]


def test_archived_client_who_books_is_restored(practice):
    client_id = create_client(practice, email=CLIENT_EMAIL)
    update_row(practice, Client, client_id, archived_at=DEFAULT_NOW)

    post_booking(practice)

    assert list_client_values(practice, "archived_at") == [None]


def test_known_and_unknown_clients_get_the_same_response(practice, other_practice):
    create_client(practice, email=CLIENT_EMAIL, phone="07700 900999", address="3 Mill Lane")
    without_random_values = {"id": None, "manageUrl": None}

    known_body, unknown_body = post_booking(practice).json, post_booking(other_practice).json

    assert known_body | without_random_values == unknown_body | without_random_values
