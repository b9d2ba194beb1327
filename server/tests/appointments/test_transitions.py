import itertools

import pytest

from handspan.scheduling.models import AppointmentStatus
from tests.support.factories import create_appointment
from tests.support.scheduling import format_instant, post_transition

ACTIONS = ("start", "pause", "resume", "complete", "cancel", "no-show")
FINAL_STATUSES = (
    AppointmentStatus.COMPLETED,
    AppointmentStatus.CANCELLED,
    AppointmentStatus.NO_SHOW,
)


@pytest.fixture
def running_id(practice):
    appointment_id = create_appointment(practice)
    post_transition(practice, appointment_id, "start", "10:00")
    return appointment_id


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [("start", "in_session"), ("cancel", "cancelled"), ("no-show", "no_show")],
)
def test_booked_appointment_changes_status(practice, action, expected_status):
    response = post_transition(practice, create_appointment(practice), action)

    assert response.json["status"] == expected_status


@pytest.mark.parametrize(
    ("status", "action"),
    [
        *itertools.product(FINAL_STATUSES, ACTIONS),
        *itertools.product([AppointmentStatus.BOOKED], ["pause", "resume", "complete"]),
        *itertools.product([AppointmentStatus.IN_SESSION], ["start", "cancel", "no-show"]),
    ],
)
def test_impossible_transition_is_refused(practice, status, action):
    response = post_transition(practice, create_appointment(practice, status=status), action)

    assert (response.status_code, response.json["code"]) == (409, "invalid_transition")


def test_refusal_states_the_reason(practice):
    appointment_id = create_appointment(practice, status=AppointmentStatus.CANCELLED)

    response = post_transition(practice, appointment_id, "start")

    assert (
        response.json["message"] == "This appointment has been cancelled, so it can’t be started."
    )


def test_second_session_is_refused_with_the_id_of_the_first(practice, running_id):
    response = post_transition(practice, create_appointment(practice, start="14:00"), "start")

    assert (response.status_code, response.json["code"]) == (409, "session_in_progress")
    assert response.json["appointmentId"] == running_id


def test_pause_stores_the_elapsed_time(practice, running_id):
    paused = post_transition(practice, running_id, "pause", "10:50").json

    assert (paused["sessionElapsedSec"], paused["sessionResumedAt"]) == (3000, None)


def test_elapsed_time_excludes_pauses(practice, running_id):
    post_transition(practice, running_id, "pause", "10:50")
    post_transition(practice, running_id, "resume", "10:55")

    completed = post_transition(practice, running_id, "complete", "11:05").json

    assert (completed["status"], completed["sessionElapsedSec"]) == ("completed", 3600)
    assert completed["sessionStartedAt"] == format_instant("10:00")


def test_completing_while_paused_adds_no_time(practice, running_id):
    post_transition(practice, running_id, "pause", "10:50")

    completed = post_transition(practice, running_id, "complete", "11:30").json

    assert completed["sessionElapsedSec"] == 3000


def test_second_pause_is_refused(practice, running_id):
    post_transition(practice, running_id, "pause", "10:50")

    assert post_transition(practice, running_id, "pause", "10:55").status_code == 409


def test_resuming_a_running_session_is_refused(practice, running_id):
    assert post_transition(practice, running_id, "resume", "10:30").status_code == 409


def test_elapsed_time_is_never_negative(practice, running_id):
    assert post_transition(practice, running_id, "complete", "09:00").json["sessionElapsedSec"] == 0


def test_far_future_time_does_not_overflow_the_elapsed_time(practice, running_id):
    response = post_transition(practice, running_id, "complete", "10:00", "2199-01-01")

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("appointment_date", "cancellation_date", "cancellation_time", "is_late"),
    [
        ("2027-01-12", "2027-01-11", "10:00", False),
        ("2027-01-12", "2027-01-11", "10:01", True),
        ("2027-03-28", "2027-03-27", "09:30", True),
    ],
)
def test_cancellation_under_24_elapsed_hours_is_late(
    practice, appointment_date, cancellation_date, cancellation_time, is_late
):
    appointment_id = create_appointment(practice, date=appointment_date, start="10:00")

    response = post_transition(
        practice, appointment_id, "cancel", cancellation_time, cancellation_date
    )

    assert response.json["lateCancellation"] is is_late


def test_another_practice_cannot_cancel(practice, other_practice):
    response = post_transition(other_practice, create_appointment(practice), "cancel")

    assert response.status_code == 404
