"""The end of a session. The worker imports this, and needs neither tokens nor passwords."""

from datetime import timedelta

from blinker import Signal
from sqlalchemy import ColumnElement, delete

from handspan.accounts.models import AuthSession
from handspan.core.database import db, run_after_commit

SESSION_LIFETIME = timedelta(days=30)

# Sent after the commit with `session_ids`, so that their sockets can be disconnected.
sessions_revoked = Signal()


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    """Delete the AuthSession rows that match `conditions`."""
    session_ids = db.session.scalars(
        delete(AuthSession).where(*conditions).returning(AuthSession.id)
    ).all()

    def send_signal() -> None:
        sessions_revoked.send(session_ids=session_ids)

    run_after_commit(send_signal)
