from datetime import timedelta

from sqlalchemy import func, not_, select, union_all

from handspan.accounts.practice_scope import get_therapist, get_today
from handspan.appointments.outstanding import IS_OUTSTANDING
from handspan.appointments.schemas import Today
from handspan.appointments.summaries import list_appointment_responses, select_appointment_responses
from handspan.core.clock import get_instant
from handspan.core.database import db, inline_enum
from handspan.scheduling.intervals import APPOINTMENT_STARTS_IN_RANGE, build_range_parameters
from handspan.scheduling.models import Appointment, AppointmentStatus

MAX_LISTED_OUTSTANDING = 20
MAX_COUNTED_OUTSTANDING = 1_000

_OUTSTANDING_IDS = (
    select(Appointment.id)
    .where(IS_OUTSTANDING, not_(APPOINTMENT_STARTS_IN_RANGE))
    .order_by(Appointment.start.desc())
)
_LISTED_IDS = union_all(
    select(Appointment.id).where(APPOINTMENT_STARTS_IN_RANGE),
    select(Appointment.id).where(Appointment.status == inline_enum(AppointmentStatus.IN_SESSION)),
    _OUTSTANDING_IDS.limit(MAX_LISTED_OUTSTANDING),
)
# PostgreSQL assumes that an array is short, so it looks each ID up instead of scanning the history.
_LIST_QUERY = select_appointment_responses(
    Appointment.id.in_(select(func.unnest(func.array(_LISTED_IDS.scalar_subquery()))))
)
_COUNT_QUERY = select(func.count()).select_from(
    _OUTSTANDING_IDS.limit(MAX_COUNTED_OUTSTANDING).subquery()
)


def build_today() -> Today:
    zone = get_therapist().zone
    today = get_today()
    start, end = get_instant(today, zone), get_instant(today + timedelta(days=1), zone)
    parameters = build_range_parameters(start, end)
    responses = list_appointment_responses(_LIST_QUERY, **parameters)
    outstanding = [visit for visit in reversed(responses) if not start <= visit.start < end]
    outstanding_count = sum(visit.status is AppointmentStatus.COMPLETED for visit in outstanding)
    if outstanding_count == MAX_LISTED_OUTSTANDING:
        outstanding_count = db.session.execute(_COUNT_QUERY, parameters).scalar_one()
    return Today(
        date=today,
        appointments=[visit for visit in responses if start <= visit.start < end],
        outstanding=outstanding,
        outstanding_count=outstanding_count,
    )
