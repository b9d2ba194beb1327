"""Acts as a client on the booking page and the manage link."""

from datetime import datetime
from urllib.parse import urlsplit

from sqlalchemy import select

from handspan.clients.models import Client
from handspan.core.database import db
from handspan.scheduling.models import Appointment
from tests.support.times import DEFAULT_DATE, LONDON, build_instant

CLIENT_EMAIL = "tom@example.com"
# More than 24 hours after DEFAULT_NOW, and so still movable and due a reminder.
FRIDAY = "2027-01-15"


def build_booking_path(practice):
    return f"/book/{practice.therapist.booking_slug}"


def build_booking_body(practice, time="10:00", date=DEFAULT_DATE, location=None, **fields):
    return {
        "serviceId": str(practice.service.id),
        "locationId": str((location or practice.clinic_location).id),
        "start": build_instant(time, date).isoformat(),
        "name": "Tom Whitfield",
        "email": CLIENT_EMAIL,
        "phone": "07700 900123",
    } | fields


def post_booking(practice, *arguments, headers=None, **fields):
    return practice.app.test_client().post(
        f"{build_booking_path(practice)}/appointments",
        json=build_booking_body(practice, *arguments, **fields),
        headers=headers,
    )


def book_with_manage_path(practice, time="10:00", date=FRIDAY, **fields):
    return urlsplit(post_booking(practice, time, date, **fields).json["manageUrl"]).path


def post_move(practice, manage_path, time, date=FRIDAY):
    body = {"start": build_instant(time, date).isoformat()}
    return practice.app.test_client().post(f"{manage_path}/move", json=body)


def get_public_slots(practice, location=None):
    location = location or practice.clinic_location
    query = {"serviceId": practice.service.id, "locationId": location.id}
    path = f"{build_booking_path(practice)}/slots"
    return practice.app.test_client().get(path, query_string=query)


def list_local_times(slots_response, date=DEFAULT_DATE):
    return [
        f"{datetime.fromisoformat(start).astimezone(LONDON):%H:%M}"
        for day in slots_response.json["days"]
        if day["date"] == date
        for start in day["startTimes"]
    ]


def list_values(practice, model, attribute_name):
    """Return one attribute, decrypted if need be, of each of the practice's `model` rows."""
    with practice.open():
        return [getattr(row, attribute_name) for row in db.session.scalars(select(model))]


def list_client_values(practice, attribute_name):
    return list_values(practice, Client, attribute_name)


def list_appointment_values(practice, attribute_name):
    return list_values(practice, Appointment, attribute_name)


def update_row(practice, model, row_id, **attributes):
    with practice.open():
        row = db.session.get_one(model, row_id)
        for name, value in attributes.items():
            setattr(row, name, value)
