import pytest
from sqlalchemy import text

from handspan.calendar_sync.schemas import NewCalendarConnection
from handspan.core.database import db
from tests.support.calendars import (
    PASSWORD,
    USERNAME,
    build_times,
    connect_calendar,
    list_busy_starts,
    sync_calendar,
)
from tests.support.factories import create_appointment


def test_sync_without_connection_does_nothing(practice):
    status = sync_calendar(practice)

    assert (status["connected"], status["lastSyncAt"], status["error"]) == (False, None, None)


def test_discovery_lists_event_calendars_only(practice, server):
    server.create_calendar("Work")
    server.create_calendar("Reminders", component="VTODO")
    account = {"url": server.url, "username": USERNAME, "password": PASSWORD}

    response = practice.api.post("/calendar/discover", json=account)

    assert {calendar["name"] for calendar in response.json["items"]} == {"Personal", "Work"}


def test_connecting_reports_calendar_and_first_sync(practice, server):
    connect_calendar(practice, server)

    assert practice.api.get("/calendar/status").json == {
        "connected": True,
        "needsReconnect": False,
        "kind": "caldav",
        "calendarName": "Personal",
        "url": server.url,
        "username": USERNAME,
        "lastSyncAt": "2027-01-11T07:00:00Z",
        "error": None,
        "skippedEventCount": 0,
        "warnings": [],
        "feedUrl": None,
    }


def test_account_with_several_calendars_needs_a_choice(practice, server):
    server.create_calendar("Work")

    response = connect_calendar(practice, server)

    assert response.json["fields"] == {"calendarUrl": "Choose one of this account’s calendars."}


def test_calendars_own_address_selects_it(practice, server):
    server.create_calendar("Work")

    response = connect_calendar(practice, server, url=server.calendar_url)

    assert response.json["calendarName"] == "Personal"


def test_wrong_password_is_a_password_field_error(practice, server):
    response = connect_calendar(practice, server, password="mistyped")

    assert response.status_code == 422
    assert "user name or password was refused" in response.json["fields"]["password"]


@pytest.mark.parametrize(
    ("body", "status_code", "headers", "expected_message"),
    [
        ("<html>Welcome", 200, {"Content-Type": "text/html"}, "no calendar at that address"),
        ("<broken", 207, {"Content-Type": "text/xml"}, "no calendar at that address"),
        ("", 404, {}, "no calendar at that address"),
        ("", 405, {}, "no calendar at that address"),
        ("", 403, {}, "isn’t allowed"),
        ("", 503, {}, "isn’t available right now (error 503)"),
        ("", 429, {"Retry-After": "3600"}, "isn’t available right now (error 429)"),
        ("", 301, {"Location": "https://new.invalid/dav"}, "Connect to https://new.invalid/dav"),
    ],
)
def test_wrong_address_names_the_cause(
    practice, server, body, status_code, headers, expected_message
):
    server.respond_with(body, status_code, headers)

    response = connect_calendar(practice, server)

    assert expected_message in response.json["fields"]["url"]


@pytest.mark.parametrize(
    ("typed_url", "expected_url"),
    [
        (" caldav.example.com ", "https://caldav.example.com/"),
        ("webcal://example.com/a.ics?key=1", "https://example.com/a.ics?key=1"),
        ("WEBCALS://example.com/a%40b/basic.ics", "https://example.com/a%40b/basic.ics"),
    ],
)
def test_address_is_accepted_as_people_paste_it(typed_url, expected_url):
    assert NewCalendarConnection(url=typed_url).url == expected_url


@pytest.mark.parametrize("url", ["", "not an address", "ftp://a.invalid", "https://a:b@c.invalid"])
def test_malformed_address_is_a_field_error(practice, url):
    response = practice.api.post("/calendar/connect", json={"url": url})

    assert list(response.json["fields"]) == ["url"]


def test_user_name_without_password_is_a_field_error(practice, server):
    response = connect_calendar(practice, server, password="")

    assert response.json["fields"] == {"password": "Enter the app password."}


def test_failed_connection_attempt_keeps_the_current_one(practice, server):
    connect_calendar(practice, server)

    connect_calendar(practice, server, password="mistyped")

    assert sync_calendar(practice)["connected"]


def test_revoked_password_asks_to_reconnect_and_keeps_blocks(practice, server):
    server.put_event(build_times())
    connect_calendar(practice, server)
    server.set_password("a-new-password")

    status = sync_calendar(practice)

    assert (status["connected"], status["needsReconnect"]) == (False, True)
    assert status["error"] == "Calendar disconnected — reconnect"
    assert list_busy_starts(practice) == ["2027-01-12 14:00"]


def test_reconnecting_with_new_password_clears_the_error(practice, server):
    connect_calendar(practice, server)
    server.set_password("a-new-password")
    sync_calendar(practice)

    status = connect_calendar(practice, server, password="a-new-password").json

    assert (status["connected"], status["error"]) == (True, None)


def test_switching_calendar_replaces_busy_times(practice, server, other_server):
    server.put_event(build_times("20270112"))
    other_server.put_event(build_times("20270113"))
    connect_calendar(practice, server)

    connect_calendar(practice, other_server)

    assert list_busy_starts(practice) == ["2027-01-13 14:00"]


def test_another_practice_sees_no_connection(practice, other_practice, server):
    server.put_event(build_times())
    connect_calendar(practice, server)

    assert not sync_calendar(other_practice)["connected"]
    assert list_busy_starts(other_practice) == []


@pytest.mark.parametrize("secret", [PASSWORD, "127.0.0.1", "Dentist", "dentist-uid"])
def test_database_holds_no_credentials_or_event_text(practice, server, secret):
    server.put_event(build_times(), "SUMMARY:Dentist", uid="dentist-uid")
    create_appointment(practice)
    connect_calendar(practice, server)
    tables = ("calendar_connections", "external_events", "pushed_events", "busy_blocks")
    query = " UNION ALL ".join(f"SELECT t::text FROM {table} t" for table in tables)

    with practice.open():
        dump = " ".join(db.session.scalars(text(query)))

    assert secret not in dump
    assert secret.encode().hex() not in dump
