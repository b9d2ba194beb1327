"""Delivers the outbox, at least once per message."""

import logging
import time
from datetime import timedelta

from sqlalchemy import delete, select, update

from handspan.accounts.models import Therapist
from handspan.accounts.practice_scope import open_practice
from handspan.core.clock import get_now
from handspan.core.config import get_config
from handspan.core.database import db
from handspan.core.tasks import run_periodically
from handspan.mail.mailer import get_mailer
from handspan.mail.models import OutboxMessage

logger = logging.getLogger(__name__)

# Longer than an SMTP session can last. A message whose worker died is due again when it ends.
LEASE_DURATION = timedelta(minutes=5)
RETRY_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (1, 2, 5, 15, 30, 60))
# About a week of attempts.
MAX_ATTEMPT_COUNT = 170
# Keeps an unresponsive SMTP server from occupying a worker that other tasks need.
_RUN_TIMEOUT_SECONDS = 10


@run_periodically(timedelta(seconds=2))
def deliver_queued_mail() -> None:
    _delete_expired_messages()
    deadline = time.monotonic() + _RUN_TIMEOUT_SECONDS
    while time.monotonic() < deadline and (queued_message := _lease_next_message()):
        try:
            _send_message(queued_message)
        except Exception as error:
            # The exception's text can contain the recipient's address.
            logger.warning("message %s failed: %s", queued_message.id, type(error).__name__)
            _schedule_retry(queued_message)
        else:
            _delete_message(queued_message)


def _delete_expired_messages() -> None:
    expired_ids = (
        select(OutboxMessage.id)
        .where(OutboxMessage.expires_at <= get_now())
        .with_for_update(skip_locked=True)
    )
    statement = delete(OutboxMessage).where(OutboxMessage.id.in_(expired_ids))
    db.session.execute(statement.execution_options(all_therapists=True))
    db.session.commit()


def _lease_next_message() -> OutboxMessage | None:
    """Postpone the oldest due message and commit, so that no lock is held while it is sent."""
    now = get_now()
    queued_message = db.session.scalar(
        select(OutboxMessage)
        .join(Therapist)
        .where(OutboxMessage.next_attempt_at <= now, Therapist.deleted_at.is_(None))
        .order_by(OutboxMessage.next_attempt_at, OutboxMessage.sequence_number)
        .limit(1)
        .with_for_update(skip_locked=True, of=OutboxMessage)
        .execution_options(all_therapists=True)
    )
    if queued_message is not None:
        queued_message.attempt_count += 1
        queued_message.next_attempt_at = now + LEASE_DURATION
    db.session.commit()
    return queued_message


def _send_message(queued_message: OutboxMessage) -> None:
    with open_practice(queued_message.therapist_id, lock=False):
        message = queued_message.message
    sender_domain = get_config().mail_sender.rpartition("@")[2]
    get_mailer().send_message(message, f"<{queued_message.id}@{sender_domain}>")


def _schedule_retry(queued_message: OutboxMessage) -> None:
    if queued_message.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("message %s dropped after %d attempts", queued_message.id, MAX_ATTEMPT_COUNT)
        _delete_message(queued_message)
        return
    delay = RETRY_DELAYS[min(queued_message.attempt_count, len(RETRY_DELAYS)) - 1]
    db.session.execute(
        update(OutboxMessage)
        .where(OutboxMessage.id == queued_message.id)
        .values(next_attempt_at=get_now() + delay)
        .execution_options(all_therapists=True)
    )
    db.session.commit()


def _delete_message(queued_message: OutboxMessage) -> None:
    statement = delete(OutboxMessage).where(OutboxMessage.id == queued_message.id)
    db.session.execute(statement.execution_options(all_therapists=True))
    db.session.commit()
