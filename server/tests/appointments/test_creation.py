import uuid

import pytest

from handspan.appointments.booking import book_appointment
from handspan.clients.models import Client
from handspan.core.errors import ConflictError, InvalidInputError
from handspan.core.scope import get_or_404
from handspan.scheduling.models import BusyBlockSource
from tests.support.factories import create_appointment, create_client
from tests.support.scheduling import (
    build_booking,
    create_busy_block,
    format_instant,
    list_conflict_codes,
    post_appointment,
    post_concurrently,
    set_limits,
)
from tests.support.times import build_instant


def book_publicly(practice, location, **options):
    client_id = uuid.UUID(create_client(practice, address="3 Mill Lane"))
    with practice.open():
        client, start = get_or_404(Client, client_id), build_instant("10:00")
        book_appointment(client, practice.service, location, start, is_public=True, **options)


def test_appointment_copies_its_service_and_location(practice):
    response = post_appointment(practice, "10:00", note="Prefers no music")

    expected_fields = {
        "clientName": "Priya Nair",
        "serviceName": "Sports massage",
        "pricePence": 5500,
        "locationName": "Walcot Clinic",
        "address": "14 Walcot Street, Bath",
        "end": format_instant("11:00"),
        "status": "booked",
        "source": "app",
        "note": "Prefers no music",
    }
    assert response.status_code == 201
    assert response.json.items() >= expected_fields.items()


@pytest.mark.parametrize(("start", "date"), [("10:07", "2027-01-12"), ("10:00", "2027-06-01")])
def test_app_may_book_off_the_grid_and_beyond_the_window(practice, start, date):
    assert post_appointment(practice, start, date=date).status_code == 201


def test_home_visit_defaults_to_the_address_of_the_client(practice):
    client_id = create_client(practice, address="3 Mill Lane", access_notes="Side gate")

    booked = post_appointment(
        practice, clientId=client_id, location=practice.home_visit_location
    ).json

    assert (booked["address"], booked["accessNotes"]) == ("3 Mill Lane", "Side gate")


def test_another_address_does_not_take_the_access_notes_of_the_client(practice):
    client_id = create_client(practice, address="3 Mill Lane", access_notes="Side gate")

    booked = post_appointment(
        practice, clientId=client_id, location=practice.home_visit_location, address="The Hotel"
    ).json

    assert (booked["address"], booked["accessNotes"]) == ("The Hotel", None)


def test_app_may_book_a_home_visit_without_an_address(practice):
    response = post_appointment(practice, location=practice.home_visit_location)

    assert (response.status_code, response.json["address"]) == (201, None)


def test_public_home_visit_needs_an_address_even_for_a_known_client(practice):
    with pytest.raises(InvalidInputError) as error:
        book_publicly(practice, practice.home_visit_location)

    assert list(error.value.fields) == ["address"]


def test_public_booking_cannot_override_and_learns_no_details(practice):
    create_appointment(practice, start="11:00")

    with pytest.raises(ConflictError) as error:
        book_publicly(practice, practice.clinic_location, limit_override=True)

    assert (error.value.code, error.value.details) == ("slot_taken", {})


def test_overlap_with_an_appointment_cannot_be_overridden(practice):
    create_appointment(practice, start="10:30")

    response = post_appointment(practice, "10:00", limitOverride=True)

    assert (response.status_code, response.json["message"]) == (409, "That time was just taken")
    assert list_conflict_codes(response) == ["appointment_overlap"]


@pytest.mark.parametrize(
    ("source", "expected_message"),
    [
        (BusyBlockSource.MANUAL, "Overlaps your time off, Tue 12 Jan 10:30–12:00."),
        (BusyBlockSource.EXTERNAL, "Overlaps an event in your calendar, Tue 12 Jan 10:30–12:00."),
    ],
)
def test_overlap_with_a_busy_block_cannot_be_overridden(practice, source, expected_message):
    create_busy_block(practice, "10:30", "12:00", source=source)

    response = post_appointment(practice, "10:00", limitOverride=True)

    assert response.json["conflicts"] == [
        {"code": "busy_block_overlap", "message": expected_message, "canOverride": False}
    ]


def test_conflict_names_each_broken_limit(practice):
    set_limits(practice, maxAppointmentsPerDay=1, maxMinutesPerDay=90)
    create_appointment(practice, start="16:00")

    response = post_appointment(practice, "17:00")

    assert (response.status_code, response.json["code"]) == (409, "override_required")
    assert [conflict["message"] for conflict in response.json["conflicts"]] == [
        "Cuts into your 15-minute break around Tom Whitfield, Tue 12 Jan 16:00–17:00.",
        "Falls outside your opening hours at this location.",
        "Goes over your limit of 1 appointment a day.",
        "Goes over your limit of 1 hour 30 minutes hands-on a day.",
    ]


def test_conflicts_can_be_listed_without_booking(practice):
    set_limits(practice, maxDaysPerWeek=1)
    create_appointment(practice, date="2027-01-13")

    response = practice.api.get("/conflicts", query_string=build_booking(practice))

    assert response.json["items"] == [
        {
            "code": "weekly_days",
            "message": "Goes over your limit of 1 working day a week.",
            "canOverride": True,
        }
    ]


def test_short_gap_after_a_home_visit_is_a_travel_conflict(practice):
    create_appointment(practice, start="10:00", location=practice.home_visit_location)

    assert list_conflict_codes(post_appointment(practice, "11:15")) == ["travel_time"]


@pytest.mark.parametrize(("start", "is_recorded"), [("18:00", True), ("10:00", False)])
def test_override_is_recorded_only_when_a_limit_is_broken(practice, start, is_recorded):
    response = post_appointment(practice, start, limitOverride=True)

    assert (response.status_code, response.json["limitOverride"]) == (201, is_recorded)


def test_inactive_service_cannot_be_booked(practice):
    practice.api.patch(f"/services/{practice.service.id}", json={"active": False})

    assert list(post_appointment(practice).json["fields"]) == ["serviceId"]


def test_client_of_another_practice_is_not_found(practice, other_practice):
    assert post_appointment(practice, clientId=create_client(other_practice)).status_code == 404


def test_repeated_request_with_one_idempotency_key_books_once(practice):
    request = {"json": build_booking(practice), "headers": {"Idempotency-Key": "one"}}
    first_response = practice.api.post("/appointments", **request)

    second_response = practice.api.post("/appointments", **request)

    assert (second_response.status_code, second_response.json) == (201, first_response.json)


def test_one_of_fifty_concurrent_bookings_of_a_slot_succeeds(practice):
    assert post_concurrently(practice, [build_booking(practice)] * 50) == [201] + [409] * 49


def test_concurrent_bookings_that_conflict_only_by_the_break_give_one_appointment(practice):
    bookings = [build_booking(practice, "10:00"), build_booking(practice, "11:00")]

    assert post_concurrently(practice, bookings) == [201, 409]


def test_concurrent_bookings_stop_at_the_daily_limit(practice):
    set_limits(practice, maxAppointmentsPerDay=2, minBreakMin=0)
    bookings = [build_booking(practice, f"{hour:02}:00") for hour in range(9, 17)]

    assert post_concurrently(practice, bookings) == [201] * 2 + [409] * 6
