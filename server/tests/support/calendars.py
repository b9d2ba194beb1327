"""A Radicale server on loopback, and helpers to read and write its calendars directly."""

import threading
import uuid
from collections.abc import Callable
from concurrent.futures import wait
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path

import radicale
import radicale.config
from icalendar import Calendar
from sqlalchemy import select
from werkzeug.serving import make_server
from werkzeug.test import Client
from werkzeug.wrappers import Request, Response

from handspan.calendar_sync.tasks import start_due_syncs
from handspan.core.database import db
from handspan.scheduling.models import BusyBlock
from tests.support.times import LONDON

USERNAME = "maya"
PASSWORD = "app-password"
WAIT_TIMEOUT_SECONDS = 60

# Receives a request and a function that passes it to Radicale, and returns the response.
Interceptor = Callable[[Request, Callable[[], Response]], Response]


@dataclass
class CalendarServer:
    directory: Path
    application: radicale.Application
    url: str = ""
    interceptor: Interceptor = lambda _request, forward: forward()
    received_methods: list[str] = field(default_factory=list)

    @property
    def calendar_url(self):
        return f"{self.url}{USERNAME}/personal/"

    def __call__(self, environ, start_response):
        request = Request(environ)
        self.received_methods.append(request.method)
        response = self.interceptor(
            request, lambda: Response.from_app(self.application, environ, buffered=True)
        )
        return response(environ, start_response)

    def respond_with(self, *arguments, **options):
        self.interceptor = lambda _request, _forward: Response(*arguments, **options)

    def intercept_method(self, method, handle_request):
        self.interceptor = lambda request, forward: (
            handle_request(forward) if request.method == method else forward()
        )

    def restore(self):
        self.interceptor = lambda _request, forward: forward()

    def create_calendar(self, name, component="VEVENT"):
        body = (
            '<C:mkcalendar xmlns:D="DAV:" xmlns:C="urn:ietf:params:xml:ns:caldav"><D:set><D:prop>'
            f"<D:displayname>{name}</D:displayname><C:supported-calendar-component-set>"
            f'<C:comp name="{component}"/></C:supported-calendar-component-set>'
            "</D:prop></D:set></C:mkcalendar>"
        )
        self._request("MKCALENDAR", f"{name.lower()}/", body)

    def put_document(self, resource_name, document):
        self._request("PUT", f"personal/{resource_name}", document)

    def put_event(self, *lines, uid=None):
        uid = uid or uuid.uuid4().hex
        self.put_document(f"{uid}.ics", build_calendar(build_event(*lines, uid=uid)))
        return uid

    def delete_event(self, uid):
        self._request("DELETE", f"personal/{uid}.ics")

    def list_events(self, calendar_id="personal"):
        return Calendar.from_ical(self._request("GET", f"{calendar_id}/").text).events

    def invalidate_sync_tokens(self):
        for path in self.directory.glob("**/sync-token/*"):
            path.unlink()

    def set_password(self, password):
        (self.directory / "users").write_text(f"{USERNAME}:{password}\n")

    def _request(self, method, path, body=None):
        password = (self.directory / "users").read_text().strip().partition(":")[2]
        response = Client(self.application).open(
            f"/{USERNAME}/{path}", method=method, data=body, auth=(USERNAME, password)
        )
        assert response.status_code < 300, response.text
        return response


@contextmanager
def run_calendar_server(directory, ssl_context=None):
    directory.mkdir()
    (directory / "users").write_text(f"{USERNAME}:{PASSWORD}\n")
    configuration = radicale.config.load()
    settings = {
        "auth": {
            "type": "htpasswd",
            "htpasswd_filename": str(directory / "users"),
            "htpasswd_encryption": "plain",
            "delay": "0",
        },
        "storage": {"filesystem_folder": str(directory), "filesystem_fsync": "False"},
    }
    configuration.update(settings, "tests", privileged=True)
    server = CalendarServer(directory, radicale.Application(configuration))
    server.create_calendar("Personal")
    with serve_on_loopback(server, ssl_context) as port:
        server.url = f"{'https' if ssl_context else 'http'}://127.0.0.1:{port}/"
        yield server


@contextmanager
def serve_on_loopback(application, ssl_context=None, *, is_threaded=True):
    http_server = make_server("127.0.0.1", 0, application, is_threaded, ssl_context=ssl_context)
    threading.Thread(target=http_server.serve_forever, args=[0.01], daemon=True).start()
    try:
        yield http_server.port
    finally:
        http_server.shutdown()


class RequestGate:
    """Holds each request that it handles until `release` is called."""

    def __init__(self):
        self._reached = threading.Event()
        self._released = threading.Event()

    def __call__(self, forward):
        response = forward()
        self._reached.set()
        self._released.wait(WAIT_TIMEOUT_SECONDS)
        return response

    def wait_until_reached(self):
        assert self._reached.wait(WAIT_TIMEOUT_SECONDS)

    def release(self):
        self._released.set()


def build_event(*lines, uid="event"):
    return "\r\n".join(
        ["BEGIN:VEVENT", f"UID:{uid}", "DTSTAMP:20270101T000000Z", *lines, "END:VEVENT"]
    )


def build_calendar(*components):
    return "\r\n".join(
        ["BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:tests", *components, "END:VCALENDAR", ""]
    )


def build_times(date="20270112", start="1400", end="1500"):
    return f"DTSTART;TZID=Europe/London:{date}T{start}00\r\nDTEND;TZID=Europe/London:{date}T{end}00"


def connect_calendar(practice, server, **fields):
    body = {"url": server.url, "username": USERNAME, "password": PASSWORD}
    return practice.api.post("/calendar/connect", json=body | fields)


def connect_ical_url(practice, server, *components):
    server.respond_with(build_calendar(*components), mimetype="text/calendar")
    return practice.api.post("/calendar/connect", json={"url": f"{server.url}private.ics"})


def sync_calendar(practice):
    """Uses a client of its own, so that it can run in another thread."""
    headers = {"Authorization": f"Bearer {practice.token}"}
    response = practice.app.test_client().post("/calendar/sync", headers=headers)
    assert response.status_code == 200
    return response.json


def list_busy_times(practice):
    """Return each busy block as "2027-01-12 14:00 to 2027-01-12 15:00", in local time."""
    with practice.open():
        blocks = db.session.execute(select(BusyBlock.start, BusyBlock.end).order_by("start")).all()
    return [
        f"{start.astimezone(LONDON):%F %R} to {end.astimezone(LONDON):%F %R}"
        for start, end in blocks
    ]


def list_busy_starts(practice):
    return [busy_time.partition(" to ")[0] for busy_time in list_busy_times(practice)]


def run_due_syncs(app):
    with app.app_context():
        syncs = start_due_syncs()
    assert not wait(syncs, WAIT_TIMEOUT_SECONDS).not_done
