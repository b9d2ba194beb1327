"""Lets one sync at a time use a connection, without holding a lock or a database connection."""

import time
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from sqlalchemy import func, select, update

from handspan.accounts.practice_scope import lock_therapist
from handspan.calendar_sync.models import CalendarConnection
from handspan.core.database import db

POLL_INTERVAL_SECONDS = 0.1
# Covers the computation that may follow the last network call.
LEASE_MARGIN = timedelta(minutes=3)


def lock_connection(connection_id: uuid.UUID) -> CalendarConnection | None:
    """Take the therapist's row lock and read the connection's current state."""
    lock_therapist()
    query = select(CalendarConnection).where(CalendarConnection.id == connection_id)
    return db.session.scalar(query.execution_options(populate_existing=True))


@contextmanager
def lease_connection(
    connection_id: uuid.UUID, deadline: float
) -> Iterator[CalendarConnection | None]:
    """Yield the connection, or None if it is gone or still in use at `deadline`. Commits."""
    connection = _wait_for_lease(connection_id, deadline)
    if connection is None:
        yield None
        return
    expires_at = connection.lease_expires_at
    try:
        yield connection
        db.session.commit()
    finally:
        db.session.rollback()
        db.session.execute(
            update(CalendarConnection)
            .where(CalendarConnection.id == connection_id)
            .where(CalendarConnection.lease_expires_at == expires_at)
            .values(lease_expires_at=None)
        )
        db.session.commit()


def _wait_for_lease(connection_id: uuid.UUID, deadline: float) -> CalendarConnection | None:
    while (remaining_seconds := deadline - time.monotonic()) > 0:
        connection = lock_connection(connection_id)
        now = db.session.execute(select(func.clock_timestamp())).scalar_one()
        is_available = connection is not None and (connection.lease_expires_at or now) <= now
        if connection and is_available:
            connection.lease_expires_at = now + timedelta(seconds=remaining_seconds) + LEASE_MARGIN
        db.session.commit()
        if connection is None or is_available:
            return connection
        time.sleep(POLL_INTERVAL_SECONDS)
    db.session.commit()
    return None
