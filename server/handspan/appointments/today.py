from datetime import timedelta

from sqlalchemy import and_, bindparam, func, not_, select, union_all

from handspan.accounts.practice_scope import get_therapist
from handspan.appointments.outstanding import IS_OUTSTANDING
from handspan.appointments.schemas import Today
from handspan.appointments.summaries import list_appointment_responses, select_appointment_responses
from handspan.core.clock import get_instant, get_local_date, get_now
from handspan.core.database import db, inline_enum
from handspan.scheduling.models import Appointment, AppointmentStatus

MAX_LISTED_OUTSTANDING = 20
MAX_COUNTED_OUTSTANDING = 1_000

_IS_TODAY = and_(
    Appointment.start >= bindparam("day_start"), Appointment.start < bindparam("day_end")
)
_OUTSTANDING_IDS = (
    select(Appointment.id).where(IS_OUTSTANDING, not_(_IS_TODAY)).order_by(Appointment.start.desc())
)
_LISTED_IDS = union_all(
    select(Appointment.id).where(_IS_TODAY),
    select(Appointment.id).where(Appointment.status == inline_enum(AppointmentStatus.IN_SESSION)),
    _OUTSTANDING_IDS.limit(MAX_LISTED_OUTSTANDING),
)
_LIST_QUERY = select_appointment_responses(Appointment.id.in_(_LISTED_IDS))
_COUNT_QUERY = select(func.count()).select_from(
    _OUTSTANDING_IDS.limit(MAX_COUNTED_OUTSTANDING).subquery()
)


def build_today() -> Today:
    zone = get_therapist().zone
    today = get_local_date(get_now(), zone)
    start, end = get_instant(today, zone), get_instant(today + timedelta(days=1), zone)
    parameters = {"day_start": start, "day_end": end}
    responses = list_appointment_responses(_LIST_QUERY, **parameters)
    return Today(
        date=today,
        appointments=[response for response in responses if start <= response.start < end],
        outstanding=[
            response for response in reversed(responses) if not start <= response.start < end
        ],
        outstanding_count=db.session.execute(_COUNT_QUERY, parameters).scalar_one(),
    )
