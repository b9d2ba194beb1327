import logging
import uuid
from collections.abc import Callable
from datetime import timedelta

from sqlalchemy import Select, func, select

from handspan.account_lifecycle.deletion import destroy_account
from handspan.account_lifecycle.export_building import (
    advance_export,
    delete_expired_exports,
    select_due_exports,
)
from handspan.account_lifecycle.exports import build_expiry_condition
from handspan.account_lifecycle.models import AccountDeletion, PracticeExport
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.tasks import run_periodically

logger = logging.getLogger(__name__)

# Bounds one run, so that a worker can shut down promptly.
_MAX_BATCH_COUNT_PER_RUN = 20


@run_periodically(timedelta(seconds=2))
def build_exports() -> None:
    """Advance every export by one batch at a time, so that a large one delays no other."""
    for _ in range(_MAX_BATCH_COUNT_PER_RUN):
        query = select_due_exports().with_only_columns(PracticeExport.therapist_id)
        if not _process_practices(query, advance_export):
            return


@run_periodically(timedelta(seconds=30))
def purge_exports() -> None:
    query = select(PracticeExport.therapist_id).where(build_expiry_condition()).distinct()
    _process_practices(query, delete_expired_exports)


@run_periodically(timedelta(seconds=10))
def destroy_deleted_accounts() -> None:
    query = select(AccountDeletion.therapist_id).where(AccountDeletion.next_attempt_at <= get_now())
    _process_practices(query, destroy_account)


def _process_practices(query: Select[uuid.UUID], process: Callable[[uuid.UUID], None]) -> int:
    """Call `process` for each selected therapist ID, and return how many were selected.

    An advisory lock keeps an export from writing objects while another worker builds or deletes
    it. PostgreSQL releases the lock when its worker dies, so the work can resume.
    """
    therapist_ids = db.session.scalars(query.execution_options(all_therapists=True)).all()
    db.session.close()
    for therapist_id in therapist_ids:
        lock_key = func.hashtextextended(f"account-lifecycle:{therapist_id}", 0)
        try:
            with db.engine.begin() as connection:
                if connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
                    process(therapist_id)
        except Exception:
            logger.exception("%s failed for account %s", process.__name__, therapist_id)
    return len(therapist_ids)
