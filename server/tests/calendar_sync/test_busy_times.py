from datetime import timedelta

import pytest

from handspan.scheduling.models import BusyBlock, BusyBlockSource
from tests.support.calendars import (
    build_calendar,
    build_event,
    build_times,
    connect_calendar,
    list_busy_starts,
    list_busy_times,
    run_due_syncs,
    sync_calendar,
)
from tests.support.factories import create_appointment, create_row
from tests.support.times import DEFAULT_NOW, build_instant


def test_new_external_event_becomes_a_block(practice, server):
    connect_calendar(practice, server)
    server.put_event(build_times())

    sync_calendar(practice)

    assert list_busy_times(practice) == ["2027-01-12 14:00 to 2027-01-12 15:00"]


def test_moved_external_event_moves_its_block(practice, server):
    uid = server.put_event(build_times(), uid="a b@example.com")
    connect_calendar(practice, server)
    server.put_event(build_times("20270113"), uid=uid)

    sync_calendar(practice)

    assert list_busy_starts(practice) == ["2027-01-13 14:00"]


def test_deleted_external_event_frees_only_its_time(practice, server):
    uid = server.put_event(build_times("20270112"), uid="a b@example.com")
    server.put_event(build_times("20270113"))
    connect_calendar(practice, server)
    server.delete_event(uid)

    sync_calendar(practice)

    assert list_busy_starts(practice) == ["2027-01-13 14:00"]


def test_sync_without_changes_fetches_no_events(practice, server):
    server.put_event(build_times())
    connect_calendar(practice, server)
    server.received_methods.clear()

    sync_calendar(practice)

    # The first request is answered with the authentication challenge.
    assert server.received_methods == ["REPORT", "REPORT"]


def test_moved_and_excluded_occurrences_are_respected(practice, server):
    series = build_event(
        build_times("20270113"),
        "RRULE:FREQ=WEEKLY;COUNT=3",
        "EXDATE;TZID=Europe/London:20270120T140000",
    )
    moved_occurrence = build_event(
        build_times("20270128", "0900", "1000"), "RECURRENCE-ID;TZID=Europe/London:20270127T140000"
    )
    server.put_document("event.ics", build_calendar(series, moved_occurrence))

    connect_calendar(practice, server)

    assert list_busy_starts(practice) == ["2027-01-13 14:00", "2027-01-28 09:00"]


def test_advancing_window_adds_occurrences_without_remote_change(practice, server, clock):
    server.put_event(build_times("20270301"), "RRULE:FREQ=YEARLY")
    connect_calendar(practice, server)
    clock.set_now(build_instant("07:00", "2027-03-05"))

    run_due_syncs(practice.app)

    assert list_busy_starts(practice) == ["2027-03-01 14:00", "2028-03-01 14:00"]


def test_weekly_event_keeps_local_time_across_clock_change(practice, server):
    server.put_event(build_times("20270324", "1500", "1600"), "RRULE:FREQ=WEEKLY;COUNT=2")

    connect_calendar(practice, server)

    assert list_busy_starts(practice) == ["2027-03-24 15:00", "2027-03-31 15:00"]


def test_date_only_until_includes_its_last_day(practice, server):
    server.put_event(build_times("20270317", "1500", "1600"), "RRULE:FREQ=WEEKLY;UNTIL=20270331")

    connect_calendar(practice, server)

    assert list_busy_starts(practice)[-1] == "2027-03-31 15:00"


def test_opaque_all_day_event_blocks_its_local_dates(practice, server):
    server.put_event("DTSTART;VALUE=DATE:20270712", "DTEND;VALUE=DATE:20270715", "TRANSP:OPAQUE")

    connect_calendar(practice, server)

    assert list_busy_times(practice) == ["2027-07-12 00:00 to 2027-07-15 00:00"]


@pytest.mark.parametrize(
    "lines",
    [
        ("DTSTART;VALUE=DATE:19850403", "RRULE:FREQ=YEARLY", "TRANSP:TRANSPARENT"),
        (build_times(), "STATUS:CANCELLED"),
    ],
)
def test_transparent_and_cancelled_events_block_nothing(practice, server, lines):
    server.put_event(*lines)

    connect_calendar(practice, server)

    assert list_busy_times(practice) == []


def test_event_that_overlaps_an_appointment_is_imported(practice, server):
    create_appointment(practice, start="14:30")
    server.put_event(build_times())

    connect_calendar(practice, server)

    assert list_busy_starts(practice) == ["2027-01-12 14:00"]


def test_rejected_token_triggers_full_sync_that_keeps_manual_blocks(practice, server):
    start, end = build_instant("09:00"), build_instant("10:00")
    create_row(practice, BusyBlock, start=start, end=end, source=BusyBlockSource.MANUAL)
    uid = server.put_event(build_times())
    connect_calendar(practice, server)
    server.delete_event(uid)
    server.invalidate_sync_tokens()

    status = sync_calendar(practice)

    assert status["error"] is None
    assert list_busy_starts(practice) == ["2027-01-12 09:00"]


def test_outage_keeps_blocks_and_last_sync_time(practice, server, clock):
    server.put_event(build_times())
    last_sync_at = connect_calendar(practice, server).json["lastSyncAt"]
    server.respond_with("", 503)
    clock.set_now(DEFAULT_NOW + timedelta(hours=1))

    status = sync_calendar(practice)

    assert (status["connected"], status["lastSyncAt"]) == (True, last_sync_at)
    assert "error 503" in status["error"]
    assert list_busy_starts(practice) == ["2027-01-12 14:00"]


def test_sync_after_outage_clears_the_error(practice, server):
    connect_calendar(practice, server)
    server.respond_with("", 503)
    sync_calendar(practice)
    server.restore()

    assert sync_calendar(practice)["error"] is None
