import uuid

import pytest

from handspan.clients.models import Client
from handspan.core.scope import get_or_404
from handspan.scheduling.models import Appointment
from tests.support.factories import create_appointment, create_client
from tests.support.scheduling import (
    create_completed_visit,
    create_service,
    create_visit_payment,
    fetch_appointment,
    format_instant,
    patch_appointment,
    post_appointment,
)


def test_move_over_its_own_time_keeps_the_id_and_payment(practice):
    appointment_id = create_appointment(practice, start="11:30")
    create_visit_payment(practice, appointment_id)

    moved = patch_appointment(practice, appointment_id, start=format_instant("11:45")).json

    assert (moved["id"], moved["paidPence"]) == (appointment_id, 5500)
    assert (moved["start"], moved["end"]) == (format_instant("11:45"), format_instant("12:45"))


def test_move_keeps_the_booked_duration_and_price(practice):
    appointment_id = create_appointment(practice)
    changes = {"durationMin": 90, "pricePence": 9000, "active": False}
    practice.api.patch(f"/services/{practice.service.id}", json=changes)

    moved = patch_appointment(practice, appointment_id, start=format_instant("16:00")).json

    assert (moved["durationMin"], moved["pricePence"]) == (60, 5500)


def test_new_service_sets_the_duration_and_price(practice):
    appointment_id = create_appointment(practice)

    edited = patch_appointment(
        practice, appointment_id, serviceId=create_service(practice, 90)
    ).json

    assert (edited["durationMin"], edited["pricePence"]) == (90, 7500)


def test_refused_move_changes_nothing(practice):
    appointment_id = create_appointment(practice, start="10:00")
    create_appointment(practice, start="14:00")
    original = fetch_appointment(practice, appointment_id)

    response = patch_appointment(practice, appointment_id, start=format_instant("14:30"), note="x")

    assert (response.status_code, fetch_appointment(practice, appointment_id)) == (409, original)


def test_note_edit_needs_no_new_override(practice):
    booked = post_appointment(practice, "18:00", limitOverride=True).json

    edited = patch_appointment(practice, booked["id"], start=booked["start"], note="Late").json

    assert (edited["note"], edited["limitOverride"]) == ("Late", True)


def test_completed_visit_cannot_be_moved(practice):
    response = patch_appointment(
        practice, create_completed_visit(practice), start=format_instant("14:00")
    )

    assert (response.status_code, response.json["code"]) == (409, "invalid_transition")


def test_change_to_a_home_visit_replaces_the_clinic_address(practice):
    client_id = create_client(practice, address="3 Mill Lane")
    booked = post_appointment(practice, clientId=client_id).json
    location_id = str(practice.home_visit_location.id)

    edited = patch_appointment(practice, booked["id"], locationId=location_id).json

    assert (edited["address"], edited["travelBufferMin"]) == ("3 Mill Lane", 30)


def test_new_client_inherits_neither_the_address_nor_the_private_link(practice):
    appointment_id = create_appointment(
        practice,
        location=practice.home_visit_location,
        address="3 Mill Lane",
        manage_token="previous",
        manage_token_hash=b"previous",
    )

    edited = patch_appointment(
        practice, appointment_id, clientId=create_client(practice, "Al")
    ).json

    assert (edited["clientName"], edited["address"]) == ("Al", None)
    with practice.open():
        assert get_or_404(Appointment, uuid.UUID(appointment_id)).manage_token_hash != b"previous"


def test_client_of_a_paid_appointment_cannot_be_changed(practice):
    appointment_id = create_appointment(practice)
    create_visit_payment(practice, appointment_id)

    response = patch_appointment(practice, appointment_id, clientId=create_client(practice, "Al"))

    assert (response.status_code, response.json["code"]) == (409, "client_fixed")


@pytest.mark.parametrize(
    ("action", "expected_phone"), [("accept", "+447700900456"), ("dismiss", "+447700900123")]
)
def test_booking_phone_is_resolved_by_the_therapist(practice, action, expected_phone):
    client_id = create_client(practice, phone="07700 900123")
    appointment_id = create_appointment(
        practice, client_id=client_id, booking_phone="+447700900456"
    )

    edited = patch_appointment(practice, appointment_id, bookingPhoneAction=action).json

    assert edited["bookingPhone"] is None
    with practice.open():
        assert get_or_404(Client, uuid.UUID(client_id)).phone == expected_phone
