from icalendar import Calendar

from handspan.scheduling.models import AppointmentStatus
from tests.support.calendars import list_busy_times
from tests.support.factories import create_appointment
from tests.support.practice import update_therapist
from tests.support.times import DEFAULT_NOW, build_instant


def create_feed(practice):
    return practice.api.post("/calendar/feed").json["feedUrl"]


def test_feed_lists_the_practices_occupying_appointments(practice, other_practice, anonymous_api):
    create_appointment(practice, start="10:00")
    create_appointment(practice, start="12:00", status=AppointmentStatus.CANCELLED)
    create_appointment(other_practice, start="14:00")

    response = anonymous_api.get(create_feed(practice))

    [event] = Calendar.from_ical(response.text).events
    assert response.mimetype == "text/calendar"
    assert (event.start, event["SUMMARY"]) == (build_instant("10:00"), "TW")


def test_revoked_feed_is_not_found(practice, anonymous_api):
    feed_url = create_feed(practice)

    status = practice.api.delete("/calendar/feed").json

    assert status["feedUrl"] is None
    assert anonymous_api.get(feed_url).status_code == 404


def test_new_link_replaces_the_old_one(practice, anonymous_api):
    old_feed_url = create_feed(practice)

    new_feed_url = create_feed(practice)

    assert anonymous_api.get(old_feed_url).status_code == 404
    assert anonymous_api.get(new_feed_url).status_code == 200


def test_deleted_accounts_feed_is_not_found(practice, anonymous_api):
    feed_url = create_feed(practice)

    update_therapist(practice, deleted_at=DEFAULT_NOW)

    assert anonymous_api.get(feed_url).status_code == 404


def test_published_events_read_back_do_not_block(practice, anonymous_api, server):
    create_appointment(practice)
    server.respond_with(anonymous_api.get(create_feed(practice)).text)

    status = practice.api.post("/calendar/connect", json={"url": server.url}).json

    assert status["lastSyncAt"] is not None
    assert list_busy_times(practice) == []
