import uuid

import pytest
from icalendar import Calendar

from handspan.appointment_mail.messages import queue_confirmation
from handspan.clients.models import Client
from handspan.core.database import db
from handspan.scheduling.models import Appointment
from tests.support.booking import CLIENT_EMAIL, book_with_manage_path, post_booking, post_move
from tests.support.factories import create_appointment, create_client
from tests.support.mail import count_queued_messages, deliver_mail
from tests.support.practice import update_therapist
from tests.support.times import build_instant


def deliver_invitations(app):
    return [message for message in deliver_mail(app, CLIENT_EMAIL) if message.attachments]


def read_invitation(message):
    calendar = Calendar.from_ical(message.attachments[0].data)
    return {"METHOD": calendar["METHOD"], **calendar.events[0]}


def confirm_appointment(practice, appointment_id):
    with practice.open():
        appointment = db.session.get_one(Appointment, uuid.UUID(appointment_id))
        queue_confirmation(appointment, db.session.get_one(Client, appointment.client_id))


@pytest.mark.parametrize("part", ["text_body", "html_body"])
def test_confirmation_states_the_details_and_the_manage_link(app, practice, part):
    manage_path = book_with_manage_path(practice)

    body = getattr(deliver_invitations(app)[0], part)

    assert "Friday 15 January at 10:00" in body
    assert "Sports massage · 60 min · £55" in body
    assert "Walcot Clinic, 14 Walcot Street, Bath" in body
    assert f"http://localhost{manage_path}" in body


def test_replies_go_to_the_therapist(app, practice):
    post_booking(practice)

    assert deliver_invitations(app)[0].reply_to == practice.therapist.email


@pytest.mark.parametrize("part", ["text_body", "html_body"])
def test_message_gives_the_therapist_phone(app, practice, part):
    update_therapist(practice, phone="+447700900001")
    post_booking(practice)

    assert "or call 07700 900001." in getattr(deliver_invitations(app)[0], part)


@pytest.mark.parametrize(
    ("name", "greeting"),
    [("Tom Whitfield", "Hello Tom,"), ("Mrs. Ellwood", "Hello Mrs. Ellwood,")],
)
def test_greeting_is_never_a_bare_title(app, practice, name, greeting):
    post_booking(practice, name=name)

    assert deliver_invitations(app)[0].text_body.startswith(greeting)


def test_summer_appointment_is_stated_in_local_time(app, practice, clock):
    clock.set_now(build_instant("09:00", "2027-03-26"))
    post_booking(practice, "09:00", "2027-03-29")

    [message] = deliver_invitations(app)

    assert message.subject == "Booking confirmed: Mon 29 Mar at 09:00"
    assert read_invitation(message)["DTSTART"].to_ical() == b"20270329T080000Z"


def test_invitations_share_a_uid_and_rise_in_sequence(app, practice, anonymous_api, clock):
    manage_path = book_with_manage_path(practice)
    post_move(practice, manage_path, "14:00")
    anonymous_api.post(f"{manage_path}/cancel")

    invitations = [read_invitation(message) for message in deliver_invitations(app)]

    assert len({invitation["UID"] for invitation in invitations}) == 1
    assert sorted((item["SEQUENCE"], item["METHOD"]) for item in invitations) == [
        (0, "REQUEST"),
        (1, "REQUEST"),
        (2, "CANCEL"),
    ]


def test_cancellation_notice_links_to_the_booking_page(app, practice, anonymous_api):
    anonymous_api.post(f"{book_with_manage_path(practice)}/cancel")

    bodies = {message.subject: message.text_body for message in deliver_invitations(app)}

    assert (
        "Book another time: http://localhost/book/maya-ellis\n"
        in bodies["Appointment cancelled: Fri 15 Jan at 10:00"]
    )


def test_markup_in_a_name_stays_text(app, practice):
    post_booking(practice, name="<b>Tom</b> Whitfield")

    assert "Hello &lt;b&gt;Tom&lt;/b&gt;," in deliver_invitations(app)[0].html_body


def test_confirmation_omits_notes_and_access_notes(app, practice):
    client_id = create_client(practice, email=CLIENT_EMAIL)
    appointment_id = create_appointment(
        practice, client_id=client_id, note="private text", access_notes="private text"
    )

    confirm_appointment(practice, appointment_id)

    [message] = deliver_invitations(app)
    assert "private text" not in f"{message.text_body}{message.html_body}{message.attachments}"


def test_client_without_an_address_is_not_mailed(practice):
    confirm_appointment(practice, create_appointment(practice))

    assert count_queued_messages(practice) == 0


def test_past_appointment_is_not_confirmed(practice):
    client_id = create_client(practice, email=CLIENT_EMAIL)
    appointment_id = create_appointment(practice, client_id=client_id, date="2027-01-08")

    confirm_appointment(practice, appointment_id)

    assert count_queued_messages(practice) == 0
