"""The events that stand for appointments outside Handspan: initials and location, nothing else."""

import re
import uuid
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime

from icalendar import Calendar, Event
from sqlalchemy import ColumnElement, select

from handspan.clients.models import Client
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.scope import get_scope
from handspan.scheduling.models import OCCUPYING_STATUSES, Appointment

_FIRST_LETTER = re.compile(r"[^\W\d_]")
_FOREIGN_PROPERTIES = ("RRULE", "RDATE", "DESCRIPTION")


@dataclass(frozen=True)
class AppointmentEvent:
    appointment_id: uuid.UUID
    start: datetime
    end: datetime
    initials: str
    location_name: str

    @property
    def content_hash(self) -> bytes:
        content = (self.start.timestamp(), self.end.timestamp(), self.initials, self.location_name)
        return get_scope().cipher.compute_hash(repr(content))


def get_uid_prefix() -> str:
    """Names the practice, so that two therapists who share a calendar block each other's time."""
    return f"handspan-{get_scope().therapist_id.hex}-"


def build_resource_name(appointment_id: uuid.UUID) -> str:
    return f"{get_uid_prefix()}{appointment_id.hex}.ics"


def parse_resource_name(resource_name: str) -> uuid.UUID | None:
    """Return the appointment ID if the resource is one that this practice pushed."""
    match = re.fullmatch(rf"{get_uid_prefix()}([0-9a-f]{{32}})\.ics", resource_name)
    return uuid.UUID(match[1]) if match else None


def list_appointment_events(condition: ColumnElement[bool]) -> list[AppointmentEvent]:
    query = (
        select(
            Appointment.id,
            Appointment.start,
            Appointment.end,
            Appointment.location_name,
            Client.id,
            Client.name_enc,
        )
        .join(Client, Client.id == Appointment.client_id)
        .where(Appointment.status.in_(OCCUPYING_STATUSES), condition)
        .order_by(Appointment.start)
    )
    return [
        AppointmentEvent(
            appointment_id,
            start,
            end,
            _get_initials(Client.name.decrypt(client_id, name_enc)),
            " ".join(location_name.split()),
        )
        for appointment_id, start, end, location_name, client_id, name_enc in db.session.execute(
            query
        )
    ]


def _get_initials(name: str) -> str:
    letters = [match[0] for word in name.split() if (match := _FIRST_LETTER.search(word))]
    return "".join(letters[:1] + letters[1:][-1:]).upper() or "Client"


def build_document(events: Iterable[AppointmentEvent], calendar_name: str | None = None) -> str:
    calendar = Calendar()
    calendar.add("VERSION", "2.0")
    calendar.add("PRODID", "-//Handspan//Appointments//EN")
    if calendar_name:
        calendar.add("X-WR-CALNAME", calendar_name)
    now, uid_prefix = get_now(), get_uid_prefix()
    for event in events:
        component = Event()
        component.add("UID", uid_prefix + event.appointment_id.hex)
        component.add("DTSTAMP", now)
        component.add("DTSTART", event.start.astimezone(UTC))
        component.add("DTEND", event.end.astimezone(UTC))
        component.add("SUMMARY", event.initials)
        component.add("LOCATION", event.location_name)
        calendar.add_component(component)
    document: bytes = calendar.to_ical()
    return document.decode()


def compute_document_hash(appointment_id: uuid.UUID, document: str) -> bytes | None:
    """Return the content hash of a pushed event as read back, or None if it has another shape."""
    try:
        [event] = Calendar.from_ical(document).events
        start, end = event.start, event.end
    except ValueError:
        return None
    if (
        not (isinstance(start, datetime) and isinstance(end, datetime))
        or any(event.get(name) for name in _FOREIGN_PROPERTIES)
        or event.get("TRANSP") == "TRANSPARENT"
        or event.get("STATUS") == "CANCELLED"
    ):
        return None
    summary, location = str(event.get("SUMMARY")), str(event.get("LOCATION"))
    return AppointmentEvent(appointment_id, start, end, summary, location).content_hash
