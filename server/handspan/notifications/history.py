"""Reads the stored events and marks them as read."""

from sqlalchemy import func, select, update

from handspan.clients.models import Client
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.notifications.models import Event
from handspan.notifications.schemas import EventList, EventQuery, EventResponse
from handspan.scheduling.models import Appointment

PAGE_SIZE = 50


def load_event_page(query: EventQuery) -> EventList:
    """Return the events between `query.after` and `query.cursor`, exclusive, newest first."""
    rows = db.session.execute(
        select(Event, Client.name_enc, Appointment.service_name)
        .join(Client, Client.id == Event.client_id)
        .outerjoin(Appointment, Appointment.id == Event.appointment_id)
        .where(Event.sequence_number > query.after, Event.sequence_number < query.cursor)
        .order_by(Event.sequence_number.desc())
        .limit(PAGE_SIZE + 1)
    ).all()
    items = [_build_event_response(*row) for row in rows[:PAGE_SIZE]]
    unread_count_query = select(func.count()).select_from(Event).where(Event.read_at.is_(None))
    return EventList(
        items=items,
        next_cursor=items[-1].sequence_number if len(rows) > PAGE_SIZE else None,
        unread_count=db.session.execute(unread_count_query).scalar_one(),
    )


def mark_read_through(sequence_number: int) -> None:
    db.session.execute(
        update(Event)
        .where(Event.read_at.is_(None), Event.sequence_number <= sequence_number)
        .values(read_at=get_now())
    )


def _build_event_response(event: Event, name_enc: bytes, service_name: str | None) -> EventResponse:
    return EventResponse(
        id=event.id,
        sequence_number=event.sequence_number,
        type=event.type,
        client_id=event.client_id,
        client_name=Client.name.decrypt(event.client_id, name_enc),
        appointment_id=event.appointment_id,
        intake_form_id=event.intake_form_id,
        service_name=service_name,
        start=event.start,
        previous_start=event.previous_start,
        created_at=event.created_at,
        read_at=event.read_at,
    )
