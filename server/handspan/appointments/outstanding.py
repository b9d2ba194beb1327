"""Completed visits with a note or payment due.

Finding them by joining notes and payments would read the whole history. Instead, each commit that
touches a note, a payment or a completed visit recomputes `Appointment.is_settled`, and a partial
index holds the unsettled visits.
"""

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, any_, event, literal, not_, update
from sqlalchemy.orm import Session

from handspan.appointments.schemas import NoteState, PaymentState
from handspan.appointments.summaries import NOTE_STATE, PAYMENT_STATE
from handspan.core.database import db, inline_enum
from handspan.payments.models import Payment
from handspan.scheduling.models import Appointment, AppointmentStatus
from handspan.soap_notes.models import SoapNote

_STALE_APPOINTMENT_IDS_KEY = "stale_appointment_ids"

IS_OUTSTANDING = and_(
    Appointment.status == inline_enum(AppointmentStatus.COMPLETED),
    not_(Appointment.is_settled),
)


def refresh_settled_flags(*conditions: ColumnElement[bool]) -> None:
    """Recompute `is_settled`. Call it after a bulk statement on notes or payments."""
    is_settled = and_(NOTE_STATE == NoteState.SIGNED, PAYMENT_STATE != PaymentState.UNPAID)
    db.session.execute(
        update(Appointment).where(*conditions).values(is_settled=is_settled),
        execution_options={"synchronize_session": False},
    )


@event.listens_for(Session, "after_flush")
def _collect_stale_appointments(session: Session, _flush_context: object) -> None:
    appointment_ids = session.info.setdefault(_STALE_APPOINTMENT_IDS_KEY, set())
    for entity in (*session.new, *session.dirty, *session.deleted):
        if isinstance(entity, SoapNote | Payment):
            appointment_ids.add(entity.appointment_id)
        elif isinstance(entity, Appointment) and entity.status is AppointmentStatus.COMPLETED:
            appointment_ids.add(entity.id)


@event.listens_for(Session, "before_commit")
def _refresh_stale_appointments(session: Session) -> None:
    session.flush()
    if appointment_ids := session.info.pop(_STALE_APPOINTMENT_IDS_KEY, None):
        refresh_settled_flags(Appointment.id == any_(literal(list(appointment_ids), ARRAY(Uuid))))


@event.listens_for(Session, "after_rollback")
def _discard_stale_appointments(session: Session) -> None:
    session.info.pop(_STALE_APPOINTMENT_IDS_KEY, None)
