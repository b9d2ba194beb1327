from sqlalchemy.dialects.postgresql import insert

from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.media.models import PendingFileDeletion


def schedule_object_deletion(key_prefix: str) -> None:
    """Have the worker delete the objects under `key_prefix`, with retries, after the commit."""
    statement = insert(PendingFileDeletion).values(key_prefix=key_prefix, due_at=get_now())
    db.session.execute(statement.on_conflict_do_nothing())
