"""Changing a password, and resetting a forgotten one by e-mailed link."""

import uuid
from datetime import timedelta

from sqlalchemy import delete, func, select

from handspan.account_lifecycle.models import PasswordResetLink
from handspan.accounts.models import AuthSession, Therapist
from handspan.accounts.passwords import hash_password, verify_password
from handspan.accounts.practice_scope import add_therapist_lock, enter_practice, get_therapist
from handspan.accounts.revocation import revoke_sessions
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.errors import InvalidInputError
from handspan.core.link_tokens import build_public_url, generate_link_token, hash_link_token
from handspan.mail.outbox import queue_mail, withdraw_mail

RESET_LINK_LIFETIME = timedelta(hours=1)
# Bounds the mail that strangers can cause. Earlier links stay valid, so they cannot block a reset.
MAX_OPEN_RESET_LINK_COUNT = 3
_RESET_MAIL_TOPIC = "password-reset"


def replace_password(current_password: str, new_password: str, session_id: uuid.UUID) -> None:
    """Set the password, and revoke every session except `session_id`."""
    therapist = get_therapist()
    if not verify_password(current_password, therapist.password_hash):
        raise InvalidInputError({"currentPassword": "That isn’t your current password."})
    _set_password(therapist, new_password)
    revoke_sessions(AuthSession.therapist_id == therapist.id, AuthSession.id != session_id)


def send_reset_link(email: str) -> None:
    """Queue a reset link if `email` belongs to an account."""
    therapist = db.session.scalar(
        add_therapist_lock(
            select(Therapist).where(Therapist.email == email, Therapist.deleted_at.is_(None))
        )
    )
    if therapist is None:
        return
    enter_practice(therapist, is_locked=True)
    now = get_now()
    db.session.execute(delete(PasswordResetLink).where(PasswordResetLink.expires_at <= now))
    open_link_count = db.session.scalars(select(func.count(PasswordResetLink.id))).one()
    if open_link_count >= MAX_OPEN_RESET_LINK_COUNT:
        return
    token = generate_link_token()
    expires_at = now + RESET_LINK_LIFETIME
    db.session.add(PasswordResetLink(token_hash=hash_link_token(token), expires_at=expires_at))
    queue_mail(
        recipient=therapist.email,
        sender_name="Handspan",
        subject="Reset your Handspan password",
        template_name="password_reset/email",
        context={"therapist": therapist, "url": build_public_url(f"/reset-password/{token}")},
        topic=_RESET_MAIL_TOPIC,
        expires_at=expires_at,
    )


def find_therapist_by_reset_token(token: str) -> Therapist | None:
    """Return the owner of a link that is unused and has not expired."""
    return db.session.scalar(
        select(Therapist)
        .join(PasswordResetLink)
        .where(
            PasswordResetLink.token_hash == hash_link_token(token),
            PasswordResetLink.expires_at > get_now(),
            Therapist.deleted_at.is_(None),
        )
        .execution_options(all_therapists=True)
    )


def reset_password(new_password: str) -> None:
    """Set the password, and revoke every session."""
    therapist = get_therapist()
    _set_password(therapist, new_password)
    revoke_sessions(AuthSession.therapist_id == therapist.id)


def _set_password(therapist: Therapist, password: str) -> None:
    therapist.password_hash = hash_password(password)
    db.session.execute(delete(PasswordResetLink))
    withdraw_mail(_RESET_MAIL_TOPIC)
