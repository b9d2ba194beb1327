"""One sync of one connection. No transaction is open during a network call."""

import uuid
from contextlib import suppress

from handspan.accounts.practice_scope import get_therapist
from handspan.calendar_sync.busy_times import apply_busy_times, plan_busy_times
from handspan.calendar_sync.disconnection import finish_disconnection
from handspan.calendar_sync.errors import (
    DISCONNECTED_MESSAGE,
    CalendarError,
    CredentialsRefusedError,
)
from handspan.calendar_sync.expansion import build_window
from handspan.calendar_sync.leases import lease_connection, lock_connection
from handspan.calendar_sync.models import CalendarConnection
from handspan.calendar_sync.provider import get_calendar_provider
from handspan.calendar_sync.pushing import push_appointments, record_remote_changes
from handspan.core.clock import get_now
from handspan.core.database import db


class _SupersededError(Exception):
    """The therapist disconnected or reconnected while the sync was running."""


def sync_connection(connection_id: uuid.UUID, deadline: float) -> None:
    """Sync and commit. A failure of the calendar is recorded on the connection, not raised."""
    with lease_connection(connection_id, deadline) as connection:
        if connection is None or get_therapist().deleted_at:
            return
        if connection.disconnected_at:
            with suppress(CalendarError):
                finish_disconnection(connection, deadline)
        else:
            with suppress(_SupersededError):
                _sync_and_record_outcome(connection, deadline)


def _sync_and_record_outcome(connection: CalendarConnection, deadline: float) -> None:
    revision = connection.revision
    try:
        _exchange_events(connection, revision, deadline)
    except CalendarError as error:
        db.session.rollback()
        _lock_revision(connection, revision)
        is_refused = isinstance(error, CredentialsRefusedError)
        connection.is_revoked = connection.is_revoked or is_refused
        connection.error = DISCONNECTED_MESSAGE if connection.is_revoked else error.message
    else:
        _lock_revision(connection, revision)
        connection.error = None
        connection.last_sync_at = get_now()


def _exchange_events(connection: CalendarConnection, revision: int, deadline: float) -> None:
    source = connection.source
    window = build_window(get_therapist().zone)
    with get_calendar_provider().open_calendar(source, deadline) as client:
        changes = client.read_changes(connection.sync_token)
        plan = plan_busy_times(changes, window, window.start != connection.window_start)

        _lock_revision(connection, revision)
        apply_busy_times(plan)
        connection.sync_token = changes.sync_token
        connection.window_start = window.start
        connection.is_revoked = False
        if source.is_read_only:
            return
        record_remote_changes(connection, changes)
        push_appointments(connection, client, deadline)


def _lock_revision(connection: CalendarConnection, revision: int) -> None:
    if lock_connection(connection.id) is None or connection.revision != revision:
        raise _SupersededError
