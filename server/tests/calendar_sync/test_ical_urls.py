import gzip

import pytest
from sqlalchemy import select

from handspan.calendar_sync import busy_times
from handspan.calendar_sync.models import ExternalEvent
from handspan.core.database import db
from tests.support.calendars import (
    build_calendar,
    build_event,
    build_times,
    connect_ical_url,
    list_busy_starts,
    list_busy_times,
    sync_calendar,
)
from tests.support.factories import create_appointment

GOOD_EVENT = build_event(build_times(), uid="good")
OFFICE_ZONE = (
    "BEGIN:VTIMEZONE\r\nTZID:Office Time\r\nBEGIN:STANDARD\r\nDTSTART:19700101T000000\r\n"
    "TZOFFSETFROM:+0300\r\nTZOFFSETTO:+0300\r\nEND:STANDARD\r\nEND:VTIMEZONE"
)


def test_private_url_is_read_and_never_written(practice, server):
    create_appointment(practice)

    status = connect_ical_url(practice, server, GOOD_EVENT).json

    assert (status["kind"], status["url"], status["error"]) == ("ical_url", None, None)
    assert list_busy_starts(practice) == ["2027-01-12 14:00"]
    assert set(server.received_methods) == {"GET"}


def test_event_missing_from_the_next_read_is_freed(practice, server):
    connect_ical_url(practice, server, GOOD_EVENT)
    server.respond_with(build_calendar())

    sync_calendar(practice)

    assert list_busy_starts(practice) == []


@pytest.mark.parametrize(
    ("body", "status_code", "expected_error"),
    [
        ("BEGIN:VCALENDAR\r\nBEGIN:VEV", 200, "only part of the calendar"),
        ("<html>Sign in</html>", 200, "doesn’t lead to a calendar"),
        ("", 404, "no calendar at that address"),
        ("", 403, "Calendar disconnected — reconnect"),
    ],
)
def test_failed_read_names_the_cause_and_keeps_blocks(
    practice, server, body, status_code, expected_error
):
    connect_ical_url(practice, server, GOOD_EVENT)
    server.respond_with(body, status_code)

    assert expected_error in sync_calendar(practice)["error"]
    assert list_busy_starts(practice) == ["2027-01-12 14:00"]


def test_response_limit_applies_after_decompression(practice, server):
    server.respond_with(gzip.compress(b" " * 21 * 1024 * 1024), 200, {"Content-Encoding": "gzip"})

    response = practice.api.post("/calendar/connect", json={"url": server.url})

    assert response.json["message"] == "That calendar is too large. The limit is 20 MB."


def test_calendar_over_the_occurrence_limit_is_refused(practice, server, monkeypatch):
    monkeypatch.setattr(busy_times, "MAX_OCCURRENCE_COUNT", 100)
    events = [build_event(build_times(), "RRULE:FREQ=WEEKLY", uid=uid) for uid in "abc"]

    status = connect_ical_url(practice, server, *events).json

    assert "too many events. The limit is 100" in status["error"]
    assert list_busy_starts(practice) == []


@pytest.mark.parametrize(
    ("lines", "expected_warning"),
    [
        (("DTSTART:tomorrow",), "An event was skipped because its dates or repeat rule couldn’t"),
        (("SUMMARY:Lunch",), "An event was skipped because it has no start time."),
        ((build_times("20270201"), "RRULE:FREQ=OFTEN"), "An event starting on 1 February 2027"),
        ((build_times("20270201"), "RRULE:FREQ=DAILY;INTERVAL=0"), "repeat rule couldn’t be read"),
        ((build_times("20270201"), "RRULE:FREQ=MINUTELY"), "it repeats too often"),
        ((build_times("19000201"), "RRULE:FREQ=HOURLY"), "it repeats too often"),
    ],
)
def test_malformed_event_is_reported_and_others_are_imported(
    practice, server, lines, expected_warning
):
    status = connect_ical_url(practice, server, build_event(*lines), GOOD_EVENT).json

    assert status["skippedEventCount"] == 1
    assert expected_warning in status["warnings"][0]
    assert list_busy_starts(practice) == ["2027-01-12 14:00"]


def test_event_that_becomes_malformed_keeps_its_block(practice, server):
    connect_ical_url(practice, server, GOOD_EVENT)
    server.respond_with(build_calendar(build_event("DTSTART:tomorrow", uid="good")))

    sync_calendar(practice)

    assert list_busy_starts(practice) == ["2027-01-12 14:00"]


@pytest.mark.parametrize(
    ("lines", "expected_times"),
    [
        (("DTSTART:20270701T090000", "DURATION:PT2H"), ["2027-07-01 09:00 to 2027-07-01 11:00"]),
        (("DTSTART:20270701T090000Z", "DURATION:PT1H"), ["2027-07-01 10:00 to 2027-07-01 11:00"]),
        (
            ("DTSTART;TZID=Office Time:20270112T120000", "DURATION:PT1H"),
            ["2027-01-12 09:00 to 2027-01-12 10:00"],
        ),
        (
            ("DTSTART;TZID=GMT Standard Time:20270701T120000", "DURATION:PT1H"),
            ["2027-07-01 12:00 to 2027-07-01 13:00"],
        ),
        (("DTSTART;VALUE=DATE:20270328",), ["2027-03-28 00:00 to 2027-03-29 00:00"]),
        (("DTSTART:20270112T090000Z",), []),
        (
            ("DTSTART:202701\r\n 12T090000Z", "BEGIN:VALARM", "DURATION:PT5M", "END:VALARM"),
            [],
        ),
        (
            ("DTSTART:20260101T090000Z", "DTEND:20270113T090000Z"),
            ["2026-01-01 09:00 to 2027-01-13 09:00"],
        ),
    ],
)
def test_event_times_are_read_in_each_notation(practice, server, lines, expected_times):
    status = connect_ical_url(practice, server, OFFICE_ZONE, build_event(*lines)).json

    assert status["warnings"] == []
    assert list_busy_times(practice) == expected_times


def test_stored_schedule_holds_no_text_of_the_event(practice, server):
    event = build_event(build_times(), "SUMMARY:Dentist", "LOCATION:Dentist", uid="Dentist")
    connect_ical_url(practice, server, event)

    with practice.open():
        schedule = db.session.scalars(select(ExternalEvent)).one().schedule

    assert "Dentist" not in schedule
