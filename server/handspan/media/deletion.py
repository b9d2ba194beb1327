"""The queue of objects to delete, written in the transaction that deletes their rows."""

import uuid
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.media.files import build_object_key
from handspan.media.models import MediaFile, PendingFileDeletion


def schedule_object_deletion(key_prefix: str) -> None:
    """Have the worker delete the objects under `key_prefix`, which may already be queued."""
    statement = insert(PendingFileDeletion).values(key_prefix=key_prefix, due_at=get_now())
    db.session.execute(statement.on_conflict_do_nothing())


def schedule_file_deletion(
    file_id: uuid.UUID, delay: timedelta = timedelta()
) -> PendingFileDeletion:
    deletion = PendingFileDeletion(key_prefix=build_object_key(file_id), due_at=get_now() + delay)
    db.session.add(deletion)
    return deletion


def schedule_client_file_deletion(client_id: uuid.UUID) -> None:
    """Call before deleting the client, while the `MediaFile` rows still exist."""
    file_ids = db.session.scalars(select(MediaFile.id).where(MediaFile.client_id == client_id))
    for file_id in file_ids.all():
        schedule_file_deletion(file_id)
