"""Builds AppointmentResponse objects, with their derived states, in one SQL statement."""

import uuid
from typing import Any

from sqlalchemy import ColumnElement, Row, UnaryExpression, bindparam, case, exists, func, select

from handspan.appointments.schemas import (
    AppointmentResponse,
    IntakeState,
    NoteState,
    PaymentState,
)
from handspan.clients.models import Alert, Client
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.errors import NotFoundError
from handspan.intake.models import FORM_VALIDITY, IntakeForm, IntakeStatus
from handspan.payments.models import Payment, PaymentStatus
from handspan.scheduling.models import Appointment, AppointmentStatus, BusyBlock
from handspan.soap_notes.models import SoapNote

NOTE_STATE = func.coalesce(
    select(case((SoapNote.signed_at.is_(None), NoteState.DRAFT), else_=NoteState.SIGNED))
    .where(SoapNote.appointment_id == Appointment.id)
    .correlate(Appointment)
    .scalar_subquery(),
    NoteState.NONE,
)

PAYMENT_STATE = (
    select(
        case(
            (func.bool_or(Payment.status == PaymentStatus.PAID), PaymentState.PAID),
            (func.bool_or(Payment.status == PaymentStatus.REFUNDED), PaymentState.REFUNDED),
            (Appointment.price_pence == 0, PaymentState.FREE),
            else_=PaymentState.UNPAID,
        )
    )
    .where(Payment.appointment_id == Appointment.id)
    .correlate(Appointment)
    .scalar_subquery()
)

_PAID_PENCE = (
    select(func.coalesce(func.sum(Payment.amount_pence), 0))
    .where(Payment.appointment_id == Appointment.id, Payment.status == PaymentStatus.PAID)
    .scalar_subquery()
)

_INTAKE_STATE = (
    select(
        case(
            (func.max(IntakeForm.completed_at) > bindparam("intake_cutoff"), IntakeState.DONE),
            (
                func.max(IntakeForm.expires_at).filter(IntakeForm.status == IntakeStatus.SENT)
                > bindparam("now"),
                IntakeState.SENT,
            ),
            else_=IntakeState.MISSING,
        )
    )
    .where(IntakeForm.client_id == Appointment.client_id)
    .scalar_subquery()
)

_ALERT_COUNT = (
    select(func.count(Alert.id))
    .where(Alert.client_id == Appointment.client_id, Alert.resolved_at.is_(None))
    .scalar_subquery()
)

_HAS_CLASH = case(
    (
        Appointment.status.in_((AppointmentStatus.BOOKED, AppointmentStatus.IN_SESSION)),
        exists().where(
            BusyBlock.therapist_id == Appointment.therapist_id,
            BusyBlock.end > Appointment.start,
            BusyBlock.start < Appointment.end,
        ),
    ),
    else_=False,
)

_QUERY = select(
    Appointment,
    select(Client.name_enc).where(Client.id == Appointment.client_id).label("client_name_enc"),
    NOTE_STATE.label("note_state"),
    PAYMENT_STATE.label("payment_state"),
    _PAID_PENCE.label("paid_pence"),
    _INTAKE_STATE.label("intake_state"),
    _ALERT_COUNT.label("alert_count"),
    _HAS_CLASH.label("has_clash"),
)
_STORED_FIELD_NAMES = [
    name for name in AppointmentResponse.model_fields if hasattr(Appointment, name)
]
OLDEST_FIRST = (Appointment.start.asc(), Appointment.id.asc())
NEWEST_FIRST = (Appointment.start.desc(), Appointment.id.desc())


def list_appointment_responses(
    *conditions: ColumnElement[bool],
    order: tuple[UnaryExpression[Any], ...] = OLDEST_FIRST,
    limit: int | None = None,
) -> list[AppointmentResponse]:
    now = get_now()
    rows = db.session.execute(
        _QUERY.where(*conditions).order_by(*order).limit(limit),
        {"now": now, "intake_cutoff": now - FORM_VALIDITY},
    )
    return [_build_response(row) for row in rows]


def get_appointment_response(appointment_id: uuid.UUID) -> AppointmentResponse:
    responses = list_appointment_responses(Appointment.id == appointment_id)
    if not responses:
        raise NotFoundError
    return responses[0]


def _build_response(row: Row[*tuple[Any, ...]]) -> AppointmentResponse:
    appointment: Appointment = row.Appointment
    fields = {name: getattr(appointment, name) for name in _STORED_FIELD_NAMES}
    fields["client_name"] = Client.name.decrypt(appointment.client_id, row.client_name_enc)
    return AppointmentResponse.model_validate(row._asdict() | fields)
