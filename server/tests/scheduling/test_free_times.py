import pytest

from handspan.scheduling.models import AppointmentStatus, BusyBlockSource
from tests.support.factories import create_appointment
from tests.support.scheduling import (
    create_busy_block,
    create_service,
    list_free_instants,
    list_start_times,
    set_limits,
    set_opening_hours,
)
from tests.support.times import build_instant


def get_times_around_noon(start_times):
    return (
        max(time for time in start_times if time < "12:00"),
        min(time for time in start_times if time >= "12:00"),
    )


def test_slots_run_from_opening_until_the_last_that_ends_at_closing(practice):
    start_times = list_start_times(practice)

    assert (start_times[:2], start_times[-1]) == (["09:00", "09:15"], "16:00")


def test_closed_weekday_has_no_slots(practice):
    assert list_start_times(practice, date="2027-01-16") == []


def test_slots_step_from_the_start_of_each_interval(practice):
    set_opening_hours(practice, ("09:10", "10:30"), ("14:05", "15:05"))

    assert list_start_times(practice) == ["09:10", "09:25", "14:05"]


def test_slot_does_not_span_adjacent_intervals(practice):
    set_opening_hours(practice, ("09:00", "10:00"), ("10:00", "11:00"))

    assert list_start_times(practice) == ["09:00", "10:00"]


def test_app_is_offered_times_from_now_without_the_booking_notice(practice, clock):
    clock.set_now(build_instant("10:05"))

    assert list_start_times(practice)[0] == "10:15"


@pytest.mark.parametrize(
    ("booked_location", "listed_location", "expected_times"),
    [
        ("home_visit_location", "clinic_location", ("10:30", "13:30")),
        ("home_visit_location", "home_visit_location", ("10:30", "13:30")),
        ("clinic_location", "clinic_location", ("10:45", "13:15")),
        ("clinic_location", "home_visit_location", ("10:30", "13:30")),
    ],
)
def test_gap_is_the_largest_of_the_break_and_both_travel_buffers(
    practice, booked_location, listed_location, expected_times
):
    create_appointment(practice, start="12:00", location=getattr(practice, booked_location))

    start_times = list_start_times(practice, location=getattr(practice, listed_location))

    assert get_times_around_noon(start_times) == expected_times


def test_break_longer_than_the_travel_buffer_sets_the_gap(practice):
    set_limits(practice, minBreakMin=45)
    create_appointment(practice, start="12:00", location=practice.home_visit_location)

    assert get_times_around_noon(list_start_times(practice)) == ("10:15", "13:45")


def test_travel_buffer_of_a_clinic_is_ignored(practice):
    practice.api.patch(f"/locations/{practice.clinic_location.id}", json={"travelBufferMin": 60})
    create_appointment(practice, start="12:00", travel_buffer_min=60)

    assert get_times_around_noon(list_start_times(practice)) == ("10:45", "13:15")


def test_gap_crosses_midnight(practice):
    set_opening_hours(practice, ("00:00", "02:00"), weekday=1)
    create_appointment(practice, date="2027-01-17", start="23:00")

    assert list_start_times(practice, date="2027-01-18")[0] == "00:15"


@pytest.mark.parametrize("source", BusyBlockSource)
def test_busy_block_needs_no_gap(practice, source):
    create_busy_block(practice, "12:00", "13:00", source=source)

    start_times = list_start_times(practice, location=practice.home_visit_location)

    assert get_times_around_noon(start_times) == ("11:00", "13:00")


@pytest.mark.parametrize(
    ("status", "is_free"),
    [
        (AppointmentStatus.BOOKED, False),
        (AppointmentStatus.IN_SESSION, False),
        (AppointmentStatus.COMPLETED, False),
        (AppointmentStatus.CANCELLED, True),
        (AppointmentStatus.NO_SHOW, True),
    ],
)
def test_only_occupying_statuses_take_time_and_count_towards_limits(practice, status, is_free):
    set_limits(practice, maxAppointmentsPerDay=1)
    create_appointment(practice, start="10:00", status=status)

    start_times = list_start_times(practice)

    assert ("10:00" in start_times, "15:00" in start_times) == (is_free, is_free)


def test_appointment_limit_spans_locations(practice):
    set_limits(practice, maxAppointmentsPerDay=2)
    create_appointment(practice, start="09:00")
    create_appointment(practice, start="12:00", location=practice.home_visit_location)

    assert list_start_times(practice) == []


@pytest.mark.parametrize(("duration_min", "is_offered"), [(60, True), (90, False)])
def test_minutes_limit_may_be_reached_but_not_exceeded(practice, duration_min, is_offered):
    set_limits(practice, maxMinutesPerDay=240)
    create_appointment(practice, start="09:00", end="12:00")

    start_times = list_start_times(practice, serviceId=create_service(practice, duration_min))

    assert ("14:00" in start_times) is is_offered


@pytest.mark.parametrize(
    ("date", "is_open"), [("2027-01-12", True), ("2027-01-13", False), ("2027-01-18", True)]
)
def test_weekly_limit_leaves_only_worked_days_of_that_week_open(practice, date, is_open):
    set_limits(practice, maxDaysPerWeek=2)
    create_appointment(practice, date="2027-01-12")
    create_appointment(practice, date="2027-01-17")

    assert bool(list_start_times(practice, date=date)) is is_open


def test_limits_use_the_local_date_in_summer_time(practice):
    set_limits(practice, maxAppointmentsPerDay=1)
    create_appointment(practice, date="2027-07-13", start="00:15")

    assert list_start_times(practice, date="2027-07-13") == []


@pytest.mark.parametrize(
    ("date", "expected_instant"),
    [("2027-03-26", "2027-03-26T09:00:00Z"), ("2027-03-29", "2027-03-29T08:00:00Z")],
)
def test_opening_hours_are_wall_clock_times(practice, date, expected_instant):
    assert list_free_instants(practice, date=date)[0] == expected_instant


def test_moved_appointment_is_excluded_from_its_own_checks(practice):
    set_limits(practice, maxAppointmentsPerDay=1)
    appointment_id = create_appointment(practice, start="11:30")

    assert "11:45" in list_start_times(practice, appointmentId=appointment_id)


def test_another_practice_does_not_affect_slots(practice, other_practice):
    create_appointment(other_practice, start="09:00")
    create_busy_block(other_practice, "08:00", "09:30")

    assert list_start_times(practice)[0] == "09:00"
