"""Makes a calendar's copies of appointments match the database.

The work is derived by comparing appointments with `PushedEvent` rows, so booking, moving,
cancelling and deleting need no hook, and an interrupted push is repeated by the next sync.
"""

import time
import uuid
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, or_, select

from handspan.accounts.practice_scope import lock_therapist
from handspan.calendar_sync.appointment_events import (
    AppointmentEvent,
    build_document,
    build_resource_name,
    compute_document_hash,
    list_appointment_events,
    parse_resource_name,
)
from handspan.calendar_sync.errors import EventRefusedError
from handspan.calendar_sync.models import CalendarConnection, PushedEvent
from handspan.calendar_sync.provider import CalendarChanges, CalendarClient
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.scheduling.models import OCCUPYING_STATUSES, Appointment

# An appointment that started longer ago than this is not added to a calendar that lacks it.
PUSH_LOOKBACK = timedelta(days=1)
# No write starts this close to the deadline; the next sync continues the work.
WRITE_MARGIN_SECONDS = 2

# A row with the event to write, or with None to delete it.
_Write = tuple[PushedEvent, AppointmentEvent | None]


def record_remote_changes(connection: CalendarConnection, changes: CalendarChanges) -> None:
    """Note what the calendar now holds, so that an external edit or deletion is reverted."""
    remote_hashes: dict[uuid.UUID, bytes | None] = {}
    for resource_name in [*changes.deleted_names, *changes.documents]:
        if appointment_id := parse_resource_name(resource_name):
            document = changes.documents.get(resource_name)
            remote_hashes[appointment_id] = (
                compute_document_hash(appointment_id, document) if document else None
            )
    if not (remote_hashes or changes.is_complete):
        return
    conditions = [] if changes.is_complete else [PushedEvent.appointment_id.in_(remote_hashes)]
    rows = _load_rows(connection, *conditions)
    for appointment_id, row in rows.items():
        if row.content_hash != remote_hashes.get(appointment_id):
            row.start = row.content_hash = None
    # Events left behind by an earlier connection to this calendar are adopted.
    db.session.add_all(
        PushedEvent(connection_id=connection.id, appointment_id=appointment_id)
        for appointment_id in remote_hashes.keys() - rows.keys()
        if build_resource_name(appointment_id) in changes.documents
    )


def push_appointments(
    connection: CalendarConnection, client: CalendarClient, deadline: float
) -> None:
    lock_therapist()
    _perform_writes(_plan_writes(connection), client, deadline)


def remove_pushed_events(
    connection: CalendarConnection, client: CalendarClient, deadline: float
) -> bool:
    """Return whether all were removed before `deadline`."""
    lock_therapist()
    rows = _load_rows(connection).values()
    return _perform_writes([(row, None) for row in rows], client, deadline)


def _load_rows(
    connection: CalendarConnection, *conditions: ColumnElement[bool]
) -> dict[uuid.UUID, PushedEvent]:
    """`conditions` may refer to the row's appointment, which is NULL unless it occupies time."""
    query = (
        select(PushedEvent)
        .outerjoin(
            Appointment,
            and_(
                Appointment.id == PushedEvent.appointment_id,
                Appointment.status.in_(OCCUPYING_STATUSES),
            ),
        )
        .where(PushedEvent.connection_id == connection.id, *conditions)
        .order_by(PushedEvent.start.desc())
        .execution_options(populate_existing=True)
    )
    return {row.appointment_id: row for row in db.session.scalars(query)}


def _plan_writes(connection: CalendarConnection) -> list[_Write]:
    earliest_start = get_now() - PUSH_LOOKBACK
    is_current = Appointment.start >= earliest_start
    rows = _load_rows(
        connection,
        or_(
            is_current,
            Appointment.id.is_(None),
            Appointment.start.is_distinct_from(PushedEvent.start),
        ),
    )
    events = list_appointment_events(or_(is_current, Appointment.id.in_(rows)))
    updates: list[_Write] = []
    for event in events:
        row = rows.pop(event.appointment_id, None) or PushedEvent(
            connection_id=connection.id, appointment_id=event.appointment_id
        )
        if row.content_hash != event.content_hash:
            db.session.add(row)
            updates.append((row, event))
    return [*((row, None) for row in rows.values()), *updates]


def _perform_writes(writes: list[_Write], client: CalendarClient, deadline: float) -> bool:
    """Return whether all were made. Call with the therapist's row locked; this releases it."""
    # Committed first, because a write that times out may still have been stored.
    for row, _event in writes:
        row.start = row.content_hash = None
    db.session.commit()

    completed_writes: list[_Write] = []
    refusal: EventRefusedError | None = None
    try:
        for row, event in writes:
            if time.monotonic() > deadline - WRITE_MARGIN_SECONDS:
                break
            resource_name = build_resource_name(row.appointment_id)
            try:
                if event is None:
                    client.delete_event(resource_name)
                else:
                    client.put_event(resource_name, build_document([event]))
                completed_writes.append((row, event))
            except EventRefusedError as error:
                refusal = error
    finally:
        _record_writes(completed_writes)
    if refusal:
        raise refusal
    return len(completed_writes) == len(writes)


def _record_writes(writes: list[_Write]) -> None:
    if not writes:
        return
    lock_therapist()
    for row, event in writes:
        if event is None:
            db.session.delete(row)
        else:
            row.start, row.content_hash = event.start, event.content_hash
    db.session.commit()
