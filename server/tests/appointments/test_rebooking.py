from handspan.scheduling.models import BusyBlock, BusyBlockSource
from tests.support.factories import create_appointment, create_row
from tests.support.scheduling import create_busy_block, create_completed_visit, format_instant
from tests.support.times import build_instant


def get_starts_by_week_count(practice, appointment_id):
    options = practice.api.get(f"/appointments/{appointment_id}/rebooking-options").json["items"]
    return {option["weekCount"]: option["start"] for option in options}


def test_options_keep_the_wall_clock_time_across_a_clock_change(practice):
    appointment_id = create_appointment(practice, date="2027-03-02", start="10:00")

    assert get_starts_by_week_count(practice, appointment_id) == {
        2: "2027-03-16T10:00:00Z",
        4: "2027-03-30T09:00:00Z",
        6: "2027-04-13T09:00:00Z",
    }


def test_taken_time_gives_the_nearest_free_time_that_day(practice):
    appointment_id = create_appointment(practice, start="10:00")
    create_busy_block(practice, "09:00", "10:15", date="2027-01-26")

    starts = get_starts_by_week_count(practice, appointment_id)

    assert starts[2] == format_instant("10:15", "2027-01-26")


def test_full_day_gives_the_same_time_on_the_nearest_day(practice):
    appointment_id = create_appointment(practice, date="2027-01-11", start="10:00")
    create_busy_block(practice, "09:00", "17:00", date="2027-01-25")

    starts = get_starts_by_week_count(practice, appointment_id)

    assert starts[2] == format_instant("10:00", "2027-01-26")


def test_option_is_omitted_when_nothing_is_free_nearby(practice):
    appointment_id = create_appointment(practice)
    start, end = build_instant("00:00", "2027-01-19"), build_instant("00:00", "2027-02-03")
    create_row(practice, BusyBlock, start=start, end=end, source=BusyBlockSource.MANUAL)

    assert list(get_starts_by_week_count(practice, appointment_id)) == [4, 6]


def test_old_visit_counts_from_the_latest_same_weekday(practice):
    appointment_id = create_completed_visit(practice, "2026-11-03")

    starts = get_starts_by_week_count(practice, appointment_id)

    assert starts[2] == format_instant("10:00", "2027-01-19")


def test_inactive_service_has_no_options(practice):
    appointment_id = create_appointment(practice)
    practice.api.patch(f"/services/{practice.service.id}", json={"active": False})

    assert get_starts_by_week_count(practice, appointment_id) == {}
