"""Recent activity for the bell: two unread bookings and some older, read events."""

from datetime import timedelta

from sqlalchemy import select

from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.intake.models import IntakeForm
from handspan.notifications.models import Event, EventType
from handspan.scheduling.models import Appointment, AppointmentSource

_BOOKING_EVENTS = (
    (EventType.BOOKING_CREATED, timedelta(days=3)),
    (EventType.BOOKING_MOVED, timedelta(hours=26)),
    (EventType.BOOKING_CREATED, timedelta(hours=3)),
    (EventType.BOOKING_CREATED, timedelta(minutes=25)),
)


def seed_events() -> None:
    now = get_now()
    events = [*_build_booking_events(), *_build_intake_events()]
    for event in sorted(events, key=lambda event: event.created_at):
        event.read_at = now if now - event.created_at > timedelta(days=1) else None
        db.session.add(event)
        db.session.flush()


def _build_booking_events() -> list[Event]:
    now = get_now()
    appointments = db.session.scalars(
        select(Appointment)
        .where(Appointment.start > now + timedelta(days=2))
        .order_by(Appointment.start)
    )
    events = []
    for (event_type, age), appointment in zip(_BOOKING_EVENTS, appointments, strict=False):
        appointment.source = AppointmentSource.BOOKING_PAGE
        is_move = event_type is EventType.BOOKING_MOVED
        events.append(
            Event(
                type=event_type,
                client_id=appointment.client_id,
                appointment_id=appointment.id,
                start=appointment.start,
                previous_start=appointment.start + timedelta(days=7) if is_move else None,
                created_at=now - age,
            )
        )
    return events


def _build_intake_events() -> list[Event]:
    forms = db.session.scalars(
        select(IntakeForm)
        .where(IntakeForm.completed_at.is_not(None))
        .order_by(IntakeForm.completed_at.desc())
        .limit(2)
    )
    return [
        Event(
            type=EventType.INTAKE_COMPLETED,
            client_id=form.client_id,
            intake_form_id=form.id,
            created_at=form.completed_at,
        )
        for form in forms
    ]
