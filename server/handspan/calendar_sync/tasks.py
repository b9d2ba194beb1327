import logging
import time
import uuid
from concurrent.futures import Future, ThreadPoolExecutor
from datetime import timedelta

from flask import current_app
from flask.ctx import AppContext
from sqlalchemy import and_, or_, select, update

from handspan.accounts.models import SubscriptionStatus, Therapist
from handspan.accounts.practice_scope import open_practice
from handspan.calendar_sync.models import CalendarConnection
from handspan.calendar_sync.syncing import sync_connection
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.tasks import run_periodically

logger = logging.getLogger(__name__)

SYNC_INTERVAL = timedelta(minutes=5)
SYNC_TIMEOUT_SECONDS = 120
MAX_CONCURRENT_SYNC_COUNT = 16

# Syncs wait on other people's servers, so they run in threads and the task returns at once: a
# slow calendar holds neither the worker that sends mail nor another practice's sync.
_executor = ThreadPoolExecutor(MAX_CONCURRENT_SYNC_COUNT, thread_name_prefix="calendar-sync")


@run_periodically(timedelta(seconds=15))
def sync_due_calendars() -> None:
    start_due_syncs()


def start_due_syncs() -> list[Future[None]]:
    now = get_now()
    # Every change to an appointment advances the counter, so a booking need not wait 5 minutes.
    has_changes_to_push = and_(
        CalendarConnection.synced_change_counter != Therapist.change_counter,
        # A read-only calendar has no sync token, and a failing one keeps to the interval.
        CalendarConnection.sync_token_enc.is_not(None),
        CalendarConnection.error_enc.is_(None),
        CalendarConnection.lease_expires_at.is_(None),
    )
    due_ids = (
        select(CalendarConnection.id)
        .join(Therapist, Therapist.id == CalendarConnection.therapist_id)
        .where(
            or_(CalendarConnection.next_sync_at <= now, has_changes_to_push),
            ~CalendarConnection.is_revoked,
            Therapist.deleted_at.is_(None),
            or_(
                Therapist.subscription_status != SubscriptionStatus.INACTIVE,
                CalendarConnection.disconnected_at.is_not(None),
            ),
        )
        .with_for_update(of=CalendarConnection, key_share=True, skip_locked=True)
    )
    due_connections = db.session.execute(
        update(CalendarConnection)
        .where(CalendarConnection.id.in_(due_ids), Therapist.id == CalendarConnection.therapist_id)
        .values(next_sync_at=now + SYNC_INTERVAL, synced_change_counter=Therapist.change_counter)
        .returning(CalendarConnection.therapist_id, CalendarConnection.id)
        .execution_options(all_therapists=True, synchronize_session=False)
    ).all()
    db.session.commit()
    return [
        _executor.submit(_run_sync, current_app.app_context(), therapist_id, connection_id)
        for therapist_id, connection_id in due_connections
    ]


def _run_sync(app_context: AppContext, therapist_id: uuid.UUID, connection_id: uuid.UUID) -> None:
    try:
        with app_context, open_practice(therapist_id):
            sync_connection(connection_id, time.monotonic() + SYNC_TIMEOUT_SECONDS)
    except Exception as error:
        # The exception's text may quote the calendar's address or content.
        logger.error("sync of connection %s failed: %s", connection_id, type(error).__name__)
