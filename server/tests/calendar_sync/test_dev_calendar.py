from dev.calendar_provider import DEV_CALENDAR_URL, WORK_CALENDAR
from tests.support.calendars import list_busy_times, sync_calendar

ACCOUNT = {"url": DEV_CALENDAR_URL, "username": "maya", "calendarUrl": WORK_CALENDAR.url}


def test_added_event_becomes_a_block(practice, anonymous_api):
    practice.api.post("/calendar/connect", json=ACCOUNT | {"password": "first"})
    event = {"username": "maya", "start": "2027-01-12T14:00:00Z", "end": "2027-01-12T15:00:00Z"}

    anonymous_api.post("/dev/calendar/events", json=event)
    sync_calendar(practice)

    assert list_busy_times(practice) == ["2027-01-12 14:00 to 2027-01-12 15:00"]


def test_revoked_password_needs_a_new_one(practice, anonymous_api):
    practice.api.post("/calendar/connect", json=ACCOUNT | {"password": "first"})

    anonymous_api.post("/dev/calendar/revoke", json={"username": "maya"})
    revoked_status = sync_calendar(practice)
    response = practice.api.post("/calendar/connect", json=ACCOUNT | {"password": "second"})

    assert revoked_status["needsReconnect"]
    assert response.json["connected"]
