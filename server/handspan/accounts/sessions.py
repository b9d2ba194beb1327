"""Session tokens: issuing and checking."""

import uuid
from datetime import timedelta
from functools import cache

import jwt
from flask_jwt_extended import create_access_token
from sqlalchemy import bindparam, select, update

from handspan.accounts.models import AuthSession, SubscriptionStatus, Therapist
from handspan.accounts.passwords import hash_password, verify_password
from handspan.accounts.practice_scope import add_therapist_lock, enter_practice
from handspan.accounts.revocation import SESSION_LIFETIME
from handspan.core.clock import get_now
from handspan.core.config import get_config
from handspan.core.database import db
from handspan.core.errors import ApiError

_LAST_USE_RESOLUTION = timedelta(minutes=10)
_LIVE_SESSION_QUERY = (
    select(Therapist, AuthSession.last_used_at)
    .join_from(Therapist, AuthSession)
    .where(
        AuthSession.id == bindparam("session_id"),
        AuthSession.last_used_at > bindparam("cutoff"),
        Therapist.deleted_at.is_(None),
    )
)
_LOCKING_LIVE_SESSION_QUERY = add_therapist_lock(_LIVE_SESSION_QUERY)


class SessionRefusedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "session_refused", "Your session has ended. Please sign in again.")


def create_session(email: str, password: str) -> str:
    """Check the credentials and return a new session's token."""
    therapist = db.session.scalar(
        select(Therapist).where(Therapist.email == email, Therapist.deleted_at.is_(None))
    )
    if therapist is None:
        # Hashing takes as long as verifying, so the response time does not reveal the account.
        hash_password(password)
    if therapist is None or not verify_password(password, therapist.password_hash):
        raise ApiError(401, "invalid_credentials", "Email or password incorrect")
    require_subscription(therapist)
    session = AuthSession(therapist_id=therapist.id)
    db.session.add(session)
    return str(create_access_token(identity=str(session.id), expires_delta=False))


def decode_session_id(token: str) -> uuid.UUID:
    """Verify with PyJWT, because Flask-JWT-Extended's `decode_token` parses a token three times."""
    key = _load_signing_key(get_config().secret_key.get_secret_value())
    try:
        claims = jwt.decode(token, key, [key.algorithm_name])
        return uuid.UUID(claims["sub"])
    except jwt.PyJWTError as error:
        raise SessionRefusedError from error


@cache
def _load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.from_secret(secret_key, "HS256")


def enter_session(session_id: uuid.UUID, *, lock: bool) -> Therapist:
    """Enter the practice of a live session, and extend that session's lifetime."""
    now = get_now()
    row = db.session.execute(
        _LOCKING_LIVE_SESSION_QUERY if lock else _LIVE_SESSION_QUERY,
        {"session_id": session_id, "cutoff": now - SESSION_LIFETIME},
    ).one_or_none()
    if row is None:
        raise SessionRefusedError
    therapist, last_used_at = row
    if now - last_used_at > _LAST_USE_RESOLUTION:
        # Unlike a flush, this does not fail if the session has just been revoked.
        db.session.execute(
            update(AuthSession).where(AuthSession.id == session_id).values(last_used_at=now)
        )
    enter_practice(therapist, is_locked=lock)
    return therapist


def require_subscription(therapist: Therapist) -> None:
    if therapist.subscription_status is SubscriptionStatus.INACTIVE:
        raise ApiError(
            403, "subscription_inactive", "Your subscription is inactive; manage it on the web"
        )
