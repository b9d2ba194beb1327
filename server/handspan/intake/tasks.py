import logging
import uuid
from datetime import timedelta

from sqlalchemy import Select, select

from handspan.accounts.models import SubscriptionStatus, Therapist
from handspan.accounts.practice_scope import open_practice
from handspan.clients.models import Client
from handspan.core.database import db
from handspan.core.tasks import run_periodically
from handspan.intake.sending import IS_FORM_DUE, send_form_if_due
from handspan.scheduling.models import Appointment

logger = logging.getLogger(__name__)


@run_periodically(timedelta(minutes=5))
def send_due_intake_forms() -> None:
    query = _select_due_appointments().with_only_columns(Appointment.therapist_id).distinct()
    for therapist_id in db.session.scalars(query.execution_options(all_therapists=True)).all():
        try:
            _send_practice_forms(therapist_id)
        except Exception:
            logger.exception("sending intake forms failed for therapist %s", therapist_id)


def _send_practice_forms(therapist_id: uuid.UUID) -> None:
    with open_practice(therapist_id):
        query = _select_due_appointments().order_by(Appointment.start)
        for appointment, client in db.session.execute(query).all():
            send_form_if_due(appointment, client)


def _select_due_appointments() -> Select[Appointment, Client]:
    return (
        select(Appointment, Client)
        .join(Client, Client.id == Appointment.client_id)
        .join(Therapist, Therapist.id == Appointment.therapist_id)
        .where(
            IS_FORM_DUE,
            Client.email_enc.is_not(None),
            Therapist.deleted_at.is_(None),
            Therapist.subscription_status != SubscriptionStatus.INACTIVE,
        )
    )
