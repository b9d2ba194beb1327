import uuid

import pytest

from handspan.clients.models import Client
from handspan.core.database import db
from handspan.notifications.events import publish_event
from handspan.notifications.history import PAGE_SIZE
from handspan.notifications.models import DeviceToken, Event, EventType
from tests.support.booking import (
    CLIENT_EMAIL,
    book_with_manage_path,
    list_values,
    post_booking,
    post_move,
)
from tests.support.factories import create_client
from tests.support.mail import deliver_mail
from tests.support.practice import update_therapist
from tests.support.times import build_instant


def publish_intake_events(practice, count=1):
    client_id = uuid.UUID(create_client(practice))
    with practice.open():
        client = db.session.get_one(Client, client_id)
        for _ in range(count):
            publish_event(EventType.INTAKE_COMPLETED, client)


def list_events(practice, **query):
    return practice.api.get("/events", query_string=query).json


def test_booking_is_listed_as_an_unread_event(practice):
    appointment_id = post_booking(practice).json["id"]

    [event] = list_events(practice)["items"]

    expected = {
        "type": "booking_created",
        "appointmentId": appointment_id,
        "clientName": "Tom Whitfield",
        "serviceName": "Sports massage",
        "start": "2027-01-12T10:00:00Z",
        "readAt": None,
    }
    assert event.items() >= expected.items()


def test_each_event_keeps_the_start_that_it_announced(practice):
    post_move(practice, book_with_manage_path(practice, "10:00"), "14:00")

    events = list_events(practice)["items"]

    assert [(event["type"], event["previousStart"], event["start"]) for event in events] == [
        ("booking_moved", "2027-01-15T10:00:00Z", "2027-01-15T14:00:00Z"),
        ("booking_created", None, "2027-01-15T10:00:00Z"),
    ]


def test_catch_up_returns_only_later_events(practice):
    publish_intake_events(practice, 3)
    newest, middle, oldest = list_events(practice)["items"]

    page = list_events(practice, after=oldest["sequenceNumber"])

    assert page["items"] == [newest, middle]


def test_cursor_continues_with_older_events(practice):
    publish_intake_events(practice, PAGE_SIZE + 2)

    page = list_events(practice, cursor=list_events(practice)["nextCursor"])

    assert (len(page["items"]), page["nextCursor"]) == (2, None)


def test_events_of_another_practice_are_neither_listed_nor_counted(practice, other_practice):
    publish_intake_events(other_practice)

    assert list_events(practice) == {"items": [], "nextCursor": None, "unreadCount": 0}


def test_marking_as_read_leaves_later_events_unread(practice):
    publish_intake_events(practice, 3)
    middle = list_events(practice)["items"][1]

    practice.api.post("/events/read", json={"throughSequenceNumber": middle["sequenceNumber"]})

    assert list_events(practice)["unreadCount"] == 1


def test_marking_as_read_leaves_another_practice_unchanged(practice, other_practice):
    publish_intake_events(other_practice)

    practice.api.post("/events/read", json={"throughSequenceNumber": 2**40})

    assert list_values(other_practice, Event, "read_at") == [None]


@pytest.mark.parametrize("query", [{"after": -1}, {"after": 2**63}, {"cursor": "next"}])
def test_invalid_position_is_refused(practice, query):
    assert practice.api.get("/events", query_string=query).status_code == 422


def test_listing_takes_three_statements(practice, statements):
    publish_intake_events(practice, 5)
    statements.clear()

    list_events(practice)

    assert len(statements) == 3


def test_therapist_mail_names_the_client_only_in_its_body(app, practice):
    post_booking(practice)

    [message] = deliver_mail(app, practice.therapist.email)

    assert message.subject == "New booking: Tue 12 Jan at 10:00"
    assert "Tom Whitfield has booked an appointment." in message.text_body
    assert message.reply_to == CLIENT_EMAIL


@pytest.mark.parametrize(("now", "is_late"), [("09:59", False), ("10:01", True)])
def test_therapist_mail_marks_a_late_cancellation(
    app, practice, anonymous_api, clock, now, is_late
):
    manage_path = book_with_manage_path(practice, "10:00")
    deliver_mail(app, practice.therapist.email)
    clock.set_now(build_instant(now, "2027-01-14"))
    anonymous_api.post(f"{manage_path}/cancel")

    message = deliver_mail(app, practice.therapist.email)[-1]

    assert ("late cancellation" in message.text_body) is is_late


def test_therapist_is_mailed_about_a_completed_intake_form(app, practice):
    publish_intake_events(practice)

    [message] = deliver_mail(app, practice.therapist.email)

    assert message.subject == "Intake form completed"


def test_therapist_can_turn_activity_mail_off(app, practice):
    update_therapist(practice, activity_emails_enabled=False)

    post_booking(practice)

    assert deliver_mail(app, practice.therapist.email) == []


@pytest.mark.parametrize("second_token", ["first", "second"])
def test_session_keeps_only_its_latest_device_token(practice, second_token):
    practice.api.post("/device-tokens", json={"token": "first", "platform": "ios"})

    practice.api.post("/device-tokens", json={"token": second_token, "platform": "ios"})

    assert list_values(practice, DeviceToken, "token") == [second_token]


def test_sign_out_deletes_the_device_token(practice):
    practice.api.post("/device-tokens", json={"token": "first", "platform": "android"})

    practice.api.post("/auth/sign-out")

    assert list_values(practice, DeviceToken, "token") == []
