from datetime import timedelta

from sqlalchemy import delete

from handspan.accounts.models import AuthSession, IdempotencyRecord
from handspan.accounts.revocation import SESSION_LIFETIME, revoke_sessions
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.tasks import run_periodically


@run_periodically(timedelta(hours=1))
def delete_expired_sessions() -> None:
    """Delete expired sessions, and the idempotency records that no live session can replay."""
    cutoff = get_now() - SESSION_LIFETIME
    revoke_sessions(AuthSession.last_used_at < cutoff)
    db.session.execute(
        delete(IdempotencyRecord)
        .where(IdempotencyRecord.created_at < cutoff)
        .execution_options(all_therapists=True)
    )
    db.session.commit()
