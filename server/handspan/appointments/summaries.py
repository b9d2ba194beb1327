"""Builds AppointmentResponse objects, with their derived states, in one SQL statement."""

import uuid
from typing import Any

from sqlalchemy import ColumnElement, Select, UnaryExpression, bindparam, case, func, select

from handspan.appointments.schemas import (
    AppointmentResponse,
    IntakeState,
    NoteState,
    PaymentState,
)
from handspan.clients.models import Alert, Client
from handspan.core.clock import NOW
from handspan.core.database import db, inline_enum
from handspan.core.errors import NotFoundError
from handspan.intake.models import FORM_VALIDITY, IntakeForm, IntakeStatus
from handspan.payments.models import Payment, PaymentStatus
from handspan.scheduling.models import (
    Appointment,
    AppointmentStatus,
    BusyBlock,
    compute_duration_min,
)
from handspan.soap_notes.models import SoapNote

NOTE_STATE = func.coalesce(
    select(
        case(
            (SoapNote.signed_at.is_(None), inline_enum(NoteState.DRAFT)),
            else_=inline_enum(NoteState.SIGNED),
        )
    )
    .where(SoapNote.appointment_id == Appointment.id)
    .correlate(Appointment)
    .scalar_subquery(),
    inline_enum(NoteState.NONE),
)

PAYMENT_STATE = (
    select(
        case(
            (
                func.bool_or(Payment.status == inline_enum(PaymentStatus.PAID)),
                inline_enum(PaymentState.PAID),
            ),
            (
                func.bool_or(Payment.status == inline_enum(PaymentStatus.REFUNDED)),
                inline_enum(PaymentState.REFUNDED),
            ),
            (Appointment.price_pence == 0, inline_enum(PaymentState.FREE)),
            else_=inline_enum(PaymentState.UNPAID),
        )
    )
    .where(Payment.appointment_id == Appointment.id)
    .correlate(Appointment)
    .scalar_subquery()
)

_PAID_PENCE = (
    select(func.coalesce(func.sum(Payment.amount_pence), 0))
    .where(
        Payment.appointment_id == Appointment.id, Payment.status == inline_enum(PaymentStatus.PAID)
    )
    .scalar_subquery()
)

_INTAKE_STATE = (
    select(
        case(
            (
                func.max(IntakeForm.completed_at) > NOW - FORM_VALIDITY,
                inline_enum(IntakeState.DONE),
            ),
            (
                func.max(IntakeForm.expires_at).filter(
                    IntakeForm.status == inline_enum(IntakeStatus.SENT)
                )
                > NOW,
                inline_enum(IntakeState.SENT),
            ),
            else_=inline_enum(IntakeState.MISSING),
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

# Not EXISTS, for which PostgreSQL expects an early match and so ignores the index.
_BUSY_BLOCK_COUNT = (
    select(func.count(BusyBlock.id))
    .where(
        func.tstzrange(BusyBlock.start, BusyBlock.end).bool_op("&&")(
            func.tstzrange(Appointment.start, Appointment.end)
        )
    )
    .scalar_subquery()
)

_HAS_CLASH = case(
    (
        Appointment.status.in_(
            [inline_enum(AppointmentStatus.BOOKED), inline_enum(AppointmentStatus.IN_SESSION)]
        ),
        _BUSY_BLOCK_COUNT > 0,
    ),
    else_=False,
)

_COLUMN_FIELD_NAMES = [
    name for name in AppointmentResponse.model_fields if name in Appointment.__table__.columns
]
_ENCRYPTED_FIELDS = {
    "note": Appointment.note,
    "address": Appointment.address,
    "access_notes": Appointment.access_notes,
    "booking_phone": Appointment.booking_phone,
}
# Columns rather than entities, which cost several times as much to load.
_QUERY = select(
    *(getattr(Appointment, name) for name in _COLUMN_FIELD_NAMES),
    *(getattr(Appointment, f"{name}_enc").label(name) for name in _ENCRYPTED_FIELDS),
    select(Client.name_enc).where(Client.id == Appointment.client_id).label("client_name"),
    NOTE_STATE.label("note_state"),
    PAYMENT_STATE.label("payment_state"),
    _PAID_PENCE.label("paid_pence"),
    _INTAKE_STATE.label("intake_state"),
    _ALERT_COUNT.label("alert_count"),
    _HAS_CLASH.label("has_clash"),
)
OLDEST_FIRST = (Appointment.start.asc(), Appointment.id.asc())
NEWEST_FIRST = (Appointment.start.desc(), Appointment.id.desc())

ResponseQuery = Select[*tuple[Any, ...]]


def select_appointment_responses(
    *conditions: ColumnElement[bool], order: tuple[UnaryExpression[Any], ...] = OLDEST_FIRST
) -> ResponseQuery:
    return _QUERY.where(*conditions).order_by(*order)


_BY_ID_QUERY = select_appointment_responses(Appointment.id == bindparam("appointment_id"))


def list_appointment_responses(
    query: ResponseQuery, **parameters: object
) -> list[AppointmentResponse]:
    """Execute a `query` from `select_appointment_responses`, with its bound `parameters`."""
    result = db.session.execute(query, parameters)
    field_names = list(result.keys())
    return [_build_response(dict(zip(field_names, row, strict=True))) for row in result.all()]


def get_appointment_response(appointment_id: uuid.UUID) -> AppointmentResponse:
    responses = list_appointment_responses(_BY_ID_QUERY, appointment_id=appointment_id)
    if not responses:
        raise NotFoundError
    return responses[0]


def _build_response(fields: dict[str, Any]) -> AppointmentResponse:
    for name, field in _ENCRYPTED_FIELDS.items():
        fields[name] = field.decrypt(fields["id"], fields[name])
    fields["client_name"] = Client.name.decrypt(fields["client_id"], fields["client_name"])
    fields["duration_min"] = compute_duration_min(fields["start"], fields["end"])
    return AppointmentResponse.build_from(fields)
