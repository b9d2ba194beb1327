import logging
from datetime import timedelta

from sqlalchemy import select

from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.tasks import run_periodically
from handspan.media.models import PendingFileDeletion
from handspan.media.storage import get_file_storage

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=5)


@run_periodically(timedelta(minutes=1))
def delete_pending_files() -> None:
    """Empty the queue. A failure ends this run and moves that object to the back of the queue."""
    while deletion := _lock_next_deletion():
        try:
            get_file_storage().delete_objects(deletion.key_prefix)
        except OSError as error:
            logger.warning("deleting %s failed: %s", deletion.key_prefix, type(error).__name__)
            deletion.due_at = get_now() + RETRY_DELAY
            db.session.commit()
            return
        db.session.delete(deletion)
        db.session.commit()


def _lock_next_deletion() -> PendingFileDeletion | None:
    return db.session.scalar(
        select(PendingFileDeletion)
        .where(PendingFileDeletion.due_at <= get_now())
        .order_by(PendingFileDeletion.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
