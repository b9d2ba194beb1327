"""Deletion of an account: at once from every user's view, then from storage by the worker."""

import logging
import uuid
from datetime import timedelta

from sqlalchemy import delete, func, select

from handspan.account_lifecycle.exports import expire_exports
from handspan.account_lifecycle.models import AccountDeletion
from handspan.accounts.models import AuthSession, Therapist
from handspan.accounts.practice_scope import get_therapist, open_practice
from handspan.accounts.revocation import revoke_sessions
from handspan.calendar_sync.disconnection import remove_external_events
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.errors import ConflictError, ServiceUnavailableError
from handspan.mail.models import OutboxMessage
from handspan.media.deletion import schedule_object_deletion
from handspan.payments.card_payments import cancel_card_payments
from handspan.scheduling.models import Appointment, AppointmentStatus

logger = logging.getLogger(__name__)

# The delay after each attempt to remove the external events. The data is destroyed after the last.
CALENDAR_RETRY_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (1, 5, 30, 120, 600))


def count_upcoming_appointments() -> int:
    query = select(func.count(Appointment.id)).where(
        Appointment.status == AppointmentStatus.BOOKED, Appointment.start > get_now()
    )
    return db.session.execute(query).scalar_one()


def close_account() -> None:
    therapist = get_therapist()
    therapist.deleted_at = get_now()
    revoke_sessions(AuthSession.therapist_id == therapist.id)
    expire_exports()
    db.session.execute(delete(OutboxMessage))
    db.session.add(AccountDeletion())


def destroy_account(therapist_id: uuid.UUID) -> None:
    """Remove the external events, then every row with the data key, and queue every file."""
    _close_card_sheets(therapist_id)
    with open_practice(therapist_id):
        deletion = db.session.scalars(select(AccountDeletion)).one()
        if deletion.attempt_count < len(CALENDAR_RETRY_DELAYS):
            deletion.next_attempt_at = get_now() + CALENDAR_RETRY_DELAYS[deletion.attempt_count]
            deletion.attempt_count += 1
            # Committed first, so that an attempt that fails or crashes still counts.
            db.session.commit()
            remove_external_events()
        else:
            logger.warning("external events of account %s could not be removed", therapist_id)
    with open_practice(therapist_id):
        schedule_object_deletion(f"{therapist_id}/")
        db.session.execute(delete(Therapist).where(Therapist.id == therapist_id))
    logger.info("account %s destroyed", therapist_id)


def _close_card_sheets(therapist_id: uuid.UUID) -> None:
    """Best effort: a processor outage must not delay the deletion."""
    try:
        with open_practice(therapist_id):
            cancel_card_payments()
    except (ConflictError, ServiceUnavailableError):
        logger.warning("card sheets of account %s could not be closed", therapist_id)
