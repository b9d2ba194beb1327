"""Acts as a therapist, a client or a mail recipient of a running deployment."""

import io
from contextlib import contextmanager
from queue import Queue
from zipfile import ZipFile

import requests
import socketio

from tests.support.processes import TIMEOUT_SECONDS, wait_until

OPENING_HOURS = [{"weekday": day, "start": "09:00", "end": "17:00"} for day in range(1, 8)]
CLIENT_DETAILS = {"name": "Tom Whitfield", "email": "tom@example.com", "phone": "07700 900123"}


def get_booking_path(api):
    return f"/book/{api.send('GET', '/account').json()['bookingSlug']}"


def create_free_slot(api):
    """Add a location and a service, and return the fields that select a slot of theirs."""
    location = {
        "name": "Clinic",
        "type": "clinic",
        "address": "14 Walcot Street",
        "travelBufferMin": 0,
        "openingHours": OPENING_HOURS,
    }
    service = {"name": "Massage", "durationMin": 60, "pricePence": 5500}
    selection = {
        "locationId": api.send("POST", "/locations", location).json()["id"],
        "serviceId": api.send("POST", "/services", service).json()["id"],
    }
    days = api.send("GET", f"{get_booking_path(api)}/slots", params=selection).json()["days"]
    return selection | {"start": days[1]["startTimes"][0]}


def book_appointment(api, web_server, email):
    body = create_free_slot(api) | CLIENT_DETAILS | {"email": email}
    url = f"{web_server.url}{get_booking_path(api)}/appointments"
    requests.post(url, json=body, timeout=TIMEOUT_SECONDS).raise_for_status()


def request_password_reset(web_server, email, forwarded_for="203.0.113.1"):
    return requests.post(
        f"{web_server.url}/auth/password-reset",
        json={"email": email},
        headers={"X-Forwarded-For": forwarded_for},
        timeout=TIMEOUT_SECONDS,
    )


def wait_for_mail(deployment, recipient):
    envelopes = deployment.inbox.envelopes
    return wait_until(lambda: [item for item in envelopes if recipient in item.rcpt_tos])


def wait_for_archive(api):
    wait_until(lambda: api.send("GET", "/account/export").json()["export"]["status"] == "ready")
    return ZipFile(io.BytesIO(api.send("GET", "/account/export/download").content))


@contextmanager
def receive_socket_events(web_server, api):
    events = Queue()
    client = socketio.Client(reconnection=False)
    client.on("event", events.put)
    client.connect(
        web_server.url,
        auth={"token": api.token},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )
    try:
        yield events
    finally:
        client.disconnect()
