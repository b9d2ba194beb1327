"""Ends a connection and removes the events that it pushed."""

import time
from datetime import timedelta

from sqlalchemy import select

from handspan.accounts.practice_scope import lock_therapist
from handspan.calendar_sync.busy_times import delete_busy_times
from handspan.calendar_sync.errors import (
    CalendarError,
    CalendarTimeoutError,
    CredentialsRefusedError,
)
from handspan.calendar_sync.leases import lease_connection, lock_connection
from handspan.calendar_sync.models import CalendarConnection
from handspan.calendar_sync.provider import get_calendar_provider
from handspan.calendar_sync.pushing import remove_pushed_events
from handspan.core.clock import get_now
from handspan.core.database import db

# How long a disconnected calendar's credentials are kept while its events cannot be removed.
REMOVAL_RETRY_PERIOD = timedelta(hours=24)
REMOVAL_TIMEOUT_SECONDS = 30


def start_disconnection(connection: CalendarConnection) -> None:
    """Free the busy times now and leave the events to a sync. Needs the therapist's row lock."""
    delete_busy_times()
    connection.disconnected_at = connection.next_sync_at = get_now()
    connection.is_revoked = False
    connection.revision += 1
    db.session.flush()


def finish_disconnection(connection: CalendarConnection, deadline: float) -> None:
    """Remove the events, then the connection, or raise CalendarError. Needs the lease."""
    assert connection.disconnected_at is not None
    revision = connection.revision
    is_last_attempt = get_now() >= connection.disconnected_at + REMOVAL_RETRY_PERIOD
    try:
        with get_calendar_provider().open_calendar(connection.source, deadline) as client:
            if not remove_pushed_events(connection, client, deadline):
                raise CalendarTimeoutError
    except CalendarError as error:
        if not (is_last_attempt or isinstance(error, CredentialsRefusedError)):
            raise
    if lock_connection(connection.id) and connection.revision == revision:
        db.session.delete(connection)


def remove_external_events() -> None:
    """Disconnect the practice in scope and remove its events from the calendar.

    Commits, which releases the therapist's row lock. Raises OSError if another attempt is needed.
    Refused credentials raise nothing, because no later attempt could succeed.
    """
    deadline = time.monotonic() + REMOVAL_TIMEOUT_SECONDS
    lock_therapist()
    connections = db.session.scalars(select(CalendarConnection)).all()
    for connection in connections:
        if connection.disconnected_at is None:
            start_disconnection(connection)
    for connection_id in [connection.id for connection in connections]:
        with lease_connection(connection_id, deadline) as leased_connection:
            if leased_connection is None:
                raise OSError(f"calendar connection {connection_id} is in use by a sync")
            try:
                finish_disconnection(leased_connection, deadline)
            except CalendarError as error:
                raise OSError(
                    f"calendar connection {connection_id} failed with {type(error).__name__}"
                ) from None
