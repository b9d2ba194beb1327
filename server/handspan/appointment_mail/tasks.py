import logging
from datetime import timedelta

from sqlalchemy import select

from handspan.accounts.models import Therapist
from handspan.accounts.practice_scope import open_practice
from handspan.appointment_mail.messages import queue_reminder
from handspan.clients.models import Client
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.tasks import run_periodically
from handspan.scheduling.models import Appointment, AppointmentStatus

logger = logging.getLogger(__name__)


@run_periodically(timedelta(minutes=1))
def queue_due_reminders() -> None:
    therapist_ids = db.session.scalars(
        select(Appointment.therapist_id)
        .where(Appointment.reminder_due_at <= get_now())
        .distinct()
        .execution_options(all_therapists=True)
    ).all()
    for therapist_id in therapist_ids:
        try:
            with open_practice(therapist_id) as therapist:
                _queue_practice_reminders(therapist)
        except Exception:
            logger.exception("queueing reminders failed for therapist_id=%s", therapist_id)


def _queue_practice_reminders(therapist: Therapist) -> None:
    """Call under the therapist's row lock, so that a concurrent run finds nothing due."""
    is_enabled = therapist.client_reminders_enabled and therapist.deleted_at is None
    due_rows = db.session.execute(
        select(Appointment, Client).join(Client).where(Appointment.reminder_due_at <= get_now())
    ).all()
    for appointment, client in due_rows:
        appointment.reminder_due_at = None
        if is_enabled and appointment.status is AppointmentStatus.BOOKED:
            queue_reminder(appointment, client)
