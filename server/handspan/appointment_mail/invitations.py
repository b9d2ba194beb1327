"""iCalendar files. The UID is stable and SEQUENCE rises, so a calendar updates one entry."""

from datetime import UTC

from icalendar import Calendar, Event

from handspan.accounts.practice_scope import get_therapist
from handspan.appointment_mail.manage_links import build_manage_url
from handspan.core.clock import get_now
from handspan.core.formatting import format_single_line
from handspan.mail.mailer import Attachment
from handspan.scheduling.models import Appointment, AppointmentStatus

CALENDAR_FILENAME = "appointment.ics"


def build_invitation(appointment: Appointment, recipient: str) -> Attachment:
    """Return the iTIP message (RFC 5546) that adds, updates or removes the recipient's entry."""
    method = "CANCEL" if appointment.status is AppointmentStatus.CANCELLED else "REQUEST"
    event = _build_event(appointment, appointment.address)
    event.add("organizer", f"mailto:{get_therapist().email}")
    event.add("attendee", f"mailto:{recipient}", {"PARTSTAT": "ACCEPTED", "RSVP": "FALSE"})
    return Attachment(
        filename=CALENDAR_FILENAME,
        content_type=f"text/calendar; method={method}; charset=utf-8",
        data=_serialize_event(event, method),
    )


def build_calendar_file(appointment: Appointment, address: str | None) -> bytes:
    """Return a file to download, which names no attendee."""
    return _serialize_event(_build_event(appointment, address), "PUBLISH")


def _build_event(appointment: Appointment, address: str | None) -> Event:
    event = Event()
    event.add("uid", f"client-{appointment.id}@handspan")
    event.add("sequence", appointment.invitation_sequence)
    event.add("dtstamp", get_now())
    event.add("dtstart", appointment.start.astimezone(UTC))
    event.add("dtend", appointment.end.astimezone(UTC))
    event.add("summary", f"{appointment.service_name} with {get_therapist().display_name}")
    location_lines = [appointment.location_name, *(address or "").splitlines()]
    event.add("location", ", ".join(filter(None, map(format_single_line, location_lines))))
    if appointment.status is AppointmentStatus.CANCELLED:
        event.add("status", "CANCELLED")
    else:
        event.add("status", "CONFIRMED")
        event.add("description", f"Change or cancel: {build_manage_url(appointment)}")
    return event


def _serialize_event(event: Event, method: str) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Handspan//Appointments//EN")
    calendar.add("version", "2.0")
    calendar.add("method", method)
    calendar.add_component(event)
    return bytes(calendar.to_ical())
