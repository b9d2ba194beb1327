"""Deletion of an account: at once from every user's view, then from storage by the worker."""

from sqlalchemy import delete

from handspan.account_lifecycle.exports import expire_exports
from handspan.account_lifecycle.models import AccountDeletion
from handspan.accounts.models import AuthSession
from handspan.accounts.practice_scope import get_therapist
from handspan.accounts.sessions import revoke_sessions
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.mail.models import OutboxMessage


def close_account() -> None:
    therapist = get_therapist()
    therapist.deleted_at = get_now()
    revoke_sessions(AuthSession.therapist_id == therapist.id)
    expire_exports()
    db.session.execute(delete(OutboxMessage))
    db.session.add(AccountDeletion())
