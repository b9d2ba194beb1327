from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from handspan.accounts.models import SubscriptionStatus
from handspan.core.database import db
from handspan.notifications.models import Event
from handspan.scheduling.models import Location, Service, WellbeingLimit
from tests.support.booking import (
    CLIENT_EMAIL,
    book_with_manage_path,
    get_public_slots,
    list_appointment_values,
    list_client_values,
    list_local_times,
    list_values,
    post_booking,
    update_row,
)
from tests.support.factories import create_appointment, create_client
from tests.support.mail import count_queued_messages
from tests.support.practice import update_therapist
from tests.support.times import DEFAULT_NOW, build_instant


def count_concurrent_statuses(practice, times):
    def book_as_client(index, time):
        return post_booking(practice, time, name=f"Client {index}").status_code

    with ThreadPoolExecutor(len(times)) as executor:
        return Counter(executor.map(book_as_client, range(len(times)), times))


def test_booking_creates_an_appointment_from_the_booking_page(practice):
    response = post_booking(practice)

    assert response.status_code == 201
    assert list_appointment_values(practice, "source") == ["booking_page"]


def test_fifty_simultaneous_bookings_of_one_slot_make_one_appointment(practice):
    status_counts = count_concurrent_statuses(practice, ["10:00"] * 50)

    assert status_counts == {201: 1, 409: 49}
    assert len(list_appointment_values(practice, "id")) == 1


def test_simultaneous_bookings_that_conflict_by_the_break_admit_one(practice):
    assert count_concurrent_statuses(practice, ["10:00", "11:00"]) == {201: 1, 409: 1}


def test_taken_slot_is_refused_without_details(practice):
    create_appointment(practice, start="10:00")

    response = post_booking(practice, "10:00")

    assert response.status_code == 409
    assert response.json == {"code": "slot_taken", "message": "That time was just taken"}


def test_refused_booking_leaves_no_client_or_event(practice):
    post_booking(practice, "20:00")

    assert (list_client_values(practice, "id"), list_values(practice, Event, "id")) == ([], [])


def test_slot_that_has_come_within_two_hours_is_refused(practice, clock):
    clock.set_now(build_instant("08:05"))

    assert post_booking(practice, "10:00").status_code == 409


@pytest.mark.parametrize("headers", [{}, {"Idempotency-Key": "random"}])
def test_resent_booking_gets_the_same_confirmation(practice, headers):
    first_response = post_booking(practice, headers=headers)

    second_response = post_booking(practice, headers=headers)

    assert (second_response.status_code, second_response.json) == (201, first_response.json)


def test_resent_booking_adds_no_appointment_or_mail(practice):
    post_booking(practice)
    message_count = count_queued_messages(practice)

    post_booking(practice)

    assert len(list_appointment_values(practice, "id")) == 1
    assert count_queued_messages(practice) == message_count


def test_same_details_from_another_browser_do_not_reveal_the_booking(practice):
    post_booking(practice, headers={"Idempotency-Key": "first"})

    response = post_booking(practice, headers={"Idempotency-Key": "second"})

    assert response.json["code"] == "slot_taken"


def test_cancelled_time_can_be_booked_again_with_the_same_details(practice, anonymous_api):
    anonymous_api.post(f"{book_with_manage_path(practice)}/cancel")

    book_with_manage_path(practice)

    assert sorted(list_appointment_values(practice, "status")) == ["booked", "cancelled"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "x" * 201),
        ("name", "Tom\x00"),
        ("email", "tom@"),
        ("phone", "07700 90012"),
        ("start", "2027-01-12T10:00"),
        ("start", "9999-12-31T23:45:00Z"),
        ("serviceId", "sports"),
    ],
)
def test_invalid_value_gets_a_field_error(practice, field, value):
    response = post_booking(practice, **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_home_visit_needs_an_address_even_from_a_known_client(practice):
    create_client(practice, email=CLIENT_EMAIL, address="3 Mill Lane")

    response = post_booking(practice, location=practice.home_visit_location)

    assert list(response.json["fields"]) == ["address"]


def test_home_visit_keeps_the_address_and_access_notes(practice):
    location = practice.home_visit_location

    post_booking(practice, location=location, address="3 Mill Lane", accessNotes="Side gate")

    assert list_appointment_values(practice, "address") == ["3 Mill Lane"]
    assert list_appointment_values(practice, "access_notes") == ["Side gate"]


def test_location_of_another_practice_is_not_found(practice, other_practice):
    location_id = str(other_practice.clinic_location.id)

    assert post_booking(practice, locationId=location_id).status_code == 404


def test_service_of_another_practice_is_not_found(practice, other_practice):
    assert post_booking(practice, serviceId=str(other_practice.service.id)).status_code == 404


@pytest.mark.parametrize("send_request", [post_booking, get_public_slots])
class TestClosedBooking:
    def test_inactive_subscription_is_refused(self, practice, send_request):
        update_therapist(practice, subscription_status=SubscriptionStatus.INACTIVE)

        assert send_request(practice).json["code"] == "booking_unavailable"

    def test_deleted_practice_is_not_found(self, practice, send_request):
        update_therapist(practice, deleted_at=DEFAULT_NOW)

        assert send_request(practice).status_code == 404

    def test_inactive_service_is_not_offered(self, practice, send_request):
        update_row(practice, Service, practice.service.id, active=False)

        assert send_request(practice).json["code"] == "not_offered"

    def test_inactive_location_is_not_offered(self, practice, send_request):
        update_row(practice, Location, practice.clinic_location.id, active=False)

        assert send_request(practice).json["code"] == "not_offered"


def test_past_due_subscription_still_takes_bookings(practice):
    update_therapist(practice, subscription_status=SubscriptionStatus.PAST_DUE)

    assert post_booking(practice).status_code == 201


def test_slots_span_today_to_the_sixtieth_day(practice):
    days = get_public_slots(practice).json["days"]

    assert (days[0]["date"], days[-1]["date"]) == ("2027-01-11", "2027-03-12")


def test_slots_resume_after_the_travel_buffer(practice):
    create_appointment(practice, location=practice.home_visit_location, start="10:00")

    assert list_local_times(get_public_slots(practice))[0] == "11:30"


def test_day_at_its_limit_is_absent_from_the_slots(practice):
    create_appointment(practice, date="2027-01-11")
    with practice.open():
        db.session.add(WellbeingLimit(max_appointments_per_day=1, min_break_min=15))

    assert get_public_slots(practice).json["days"][0]["date"] == "2027-01-12"


def test_slots_take_four_statements(practice, statements):
    create_appointment(practice)
    statements.clear()

    get_public_slots(practice)

    assert len(statements) == 4


@pytest.mark.parametrize(("name", "max_count"), [("Tom Whitfield", 14), ("New Client", 14)])
def test_booking_with_an_intake_form_takes_few_statements(practice, statements, name, max_count):
    create_client(practice, "Tom Whitfield", email=CLIENT_EMAIL)
    statements.clear()

    post_booking(practice, name=name)

    assert len(statements) <= max_count
