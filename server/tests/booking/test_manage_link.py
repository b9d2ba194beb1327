import pytest

from handspan.accounts.models import SubscriptionStatus
from handspan.notifications.models import Event
from handspan.scheduling.models import Location
from tests.support.booking import (
    FRIDAY,
    book_with_manage_path,
    list_appointment_values,
    list_local_times,
    list_values,
    post_move,
    update_row,
)
from tests.support.factories import create_appointment
from tests.support.practice import update_therapist
from tests.support.times import DEFAULT_NOW, build_instant

THURSDAY = "2027-01-14"
READ_SUFFIXES = ["", "/move", "/cancel", "/slots", "/appointment.ics"]


@pytest.fixture
def manage_path(practice):
    return book_with_manage_path(practice, "11:30", FRIDAY)


@pytest.mark.parametrize("method", ["GET", "HEAD"])
@pytest.mark.parametrize("suffix", READ_SUFFIXES)
def test_opening_a_link_changes_nothing(manage_path, anonymous_api, statements, method, suffix):
    statements.clear()

    response = anonymous_api.open(manage_path + suffix, method=method)

    assert response.status_code == 200
    assert {statement.split()[0] for statement in statements} == {"SELECT"}


@pytest.mark.parametrize("suffix", READ_SUFFIXES)
def test_link_shows_no_client_details(practice, anonymous_api, suffix):
    details = {"name": "Tom Whitfield", "address": "3 Mill Lane", "accessNotes": "Side gate"}
    manage_path = book_with_manage_path(practice, location=practice.home_visit_location, **details)

    text = anonymous_api.get(manage_path + suffix).text

    assert [value for value in [*details.values(), "tom@", "900123"] if value in text] == []


@pytest.mark.parametrize("suffix", READ_SUFFIXES)
def test_unknown_token_is_not_found(manage_path, anonymous_api, suffix):
    assert anonymous_api.get(f"{manage_path}x{suffix}").status_code == 404


def test_link_of_a_deleted_practice_is_not_found(practice, manage_path, anonymous_api):
    update_therapist(practice, deleted_at=DEFAULT_NOW)

    assert anonymous_api.get(manage_path).status_code == 404


def test_cancelling_shows_the_cancelled_page(practice, manage_path, anonymous_api):
    response = anonymous_api.post(f"{manage_path}/cancel", follow_redirects=True)

    assert "Your appointment is cancelled" in response.text
    assert list_appointment_values(practice, "status") == ["cancelled"]


def test_cancelling_twice_tells_the_therapist_once(practice, manage_path, anonymous_api):
    anonymous_api.post(f"{manage_path}/cancel")
    anonymous_api.post(f"{manage_path}/cancel")

    assert list_values(practice, Event, "type").count("booking_cancelled") == 1


def test_cancelling_within_24_hours_is_late(practice, manage_path, anonymous_api, clock):
    clock.set_now(build_instant("11:31", THURSDAY))

    anonymous_api.post(f"{manage_path}/cancel")

    assert list_appointment_values(practice, "late_cancellation") == [True]


def test_begun_appointment_cannot_be_cancelled(practice, manage_path, anonymous_api, clock):
    clock.set_now(build_instant("11:30", FRIDAY))

    response = anonymous_api.post(f"{manage_path}/cancel", follow_redirects=True)

    assert "This appointment has passed" in response.text
    assert list_appointment_values(practice, "status") == ["booked"]


def test_move_slots_ignore_the_appointment_itself(manage_path, anonymous_api):
    assert "11:45" in list_local_times(anonymous_api.get(f"{manage_path}/slots"), FRIDAY)


def test_moving_keeps_the_appointment_and_its_link(practice, manage_path):
    [appointment_id] = list_appointment_values(practice, "id")

    confirmation = post_move(practice, manage_path, "11:45").json

    assert confirmation["id"] == str(appointment_id)
    assert confirmation["manageUrl"].endswith(manage_path)
    assert list_appointment_values(practice, "start") == [build_instant("11:45", FRIDAY)]


def test_resent_move_tells_the_therapist_once(practice, manage_path):
    post_move(practice, manage_path, "14:00")

    response = post_move(practice, manage_path, "14:00")

    assert response.status_code == 200
    assert list_values(practice, Event, "type").count("booking_moved") == 1


@pytest.mark.parametrize("time", ["14:00", "15:00", "09:05", "18:00"])
def test_move_to_an_unavailable_time_is_refused(practice, manage_path, time):
    create_appointment(practice, start="14:00", date=FRIDAY)

    assert post_move(practice, manage_path, time).json["code"] == "slot_taken"


@pytest.mark.parametrize(("now", "expected_status"), [("11:30", 200), ("11:31", 409)])
def test_moving_ends_24_hours_before_the_start(practice, manage_path, clock, now, expected_status):
    clock.set_now(build_instant(now, THURSDAY))

    assert post_move(practice, manage_path, "14:00").status_code == expected_status


def test_page_stops_offering_a_move_within_24_hours(manage_path, anonymous_api, clock):
    clock.set_now(build_instant("11:31", THURSDAY))

    page = anonymous_api.get(f"{manage_path}/move", follow_redirects=True).text

    assert "To change the time, please contact Maya Ellis" in page


def test_cancelled_appointment_cannot_be_moved(practice, manage_path, anonymous_api):
    anonymous_api.post(f"{manage_path}/cancel")

    assert post_move(practice, manage_path, "14:00").json["code"] == "move_unavailable"


def test_inactive_subscription_refuses_a_move(practice, manage_path):
    update_therapist(practice, subscription_status=SubscriptionStatus.INACTIVE)

    assert post_move(practice, manage_path, "14:00").json["code"] == "move_unavailable"


def test_inactive_location_refuses_a_move(practice, manage_path):
    update_row(practice, Location, practice.clinic_location.id, active=False)

    assert post_move(practice, manage_path, "14:00").json["code"] == "move_unavailable"
