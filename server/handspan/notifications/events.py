"""Tells the therapist what a client did: as a stored event, over the socket and by e-mail."""

import uuid
from datetime import datetime

from handspan.accounts.practice_scope import get_therapist
from handspan.clients.models import Client
from handspan.core.database import db
from handspan.core.formatting import format_short_day, format_time
from handspan.mail.outbox import queue_mail
from handspan.notifications.models import Event, EventType
from handspan.notifications.sockets import emit_event
from handspan.scheduling.models import Appointment

_HEADINGS = {
    EventType.BOOKING_CREATED: "New booking",
    EventType.BOOKING_MOVED: "Booking moved",
    EventType.BOOKING_CANCELLED: "Booking cancelled",
    EventType.INTAKE_COMPLETED: "Intake form completed",
}
_ACTIONS = {
    EventType.BOOKING_CREATED: "has booked an appointment",
    EventType.BOOKING_MOVED: "has moved their appointment",
    EventType.BOOKING_CANCELLED: "has cancelled their appointment",
    EventType.INTAKE_COMPLETED: "has completed their intake form",
}


def publish_event(
    event_type: EventType,
    client: Client,
    *,
    appointment: Appointment | None = None,
    intake_form_id: uuid.UUID | None = None,
    previous_start: datetime | None = None,
) -> None:
    """Tell the therapist what `client` did. Pass `previous_start` for a move."""
    event = Event(
        type=event_type,
        client_id=client.id,
        appointment_id=appointment.id if appointment else None,
        intake_form_id=intake_form_id,
        start=appointment.start if appointment else None,
        previous_start=previous_start,
    )
    db.session.add(event)
    emit_event(event.id)
    if get_therapist().activity_emails_enabled:
        _queue_activity_mail(event, client, appointment)


def _queue_activity_mail(event: Event, client: Client, appointment: Appointment | None) -> None:
    therapist = get_therapist()
    heading = _HEADINGS[event.type]
    start_text = _format_start(event.start)
    summary = f"{client.name} {_ACTIONS[event.type]}."
    if event.type is EventType.BOOKING_CANCELLED and appointment and appointment.late_cancellation:
        summary += " This is a late cancellation, with under 24 hours’ notice."
    queue_mail(
        recipient=therapist.email,
        sender_name="Handspan",
        # The subject omits the client's name, because a locked phone displays it.
        subject=f"{heading}: {start_text}" if start_text else heading,
        template_name="notifications/activity",
        context={
            "heading": heading,
            "summary": summary,
            "appointment": appointment,
            "start_text": start_text,
            "previous_start_text": _format_start(event.previous_start),
        },
        reply_to=client.email,
        client_id=client.id,
    )


def _format_start(start: datetime | None) -> str | None:
    if start is None:
        return None
    local_start = start.astimezone(get_therapist().zone)
    return f"{format_short_day(local_start)} at {format_time(local_start)}"
