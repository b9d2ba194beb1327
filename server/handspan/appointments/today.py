from datetime import timedelta

from sqlalchemy import and_, func, literal, not_, select, union_all

from handspan.accounts.practice_scope import get_therapist
from handspan.appointments.outstanding import IS_OUTSTANDING
from handspan.appointments.schemas import Today
from handspan.appointments.summaries import list_appointment_responses
from handspan.core.clock import get_instant, get_local_date, get_now
from handspan.core.database import db
from handspan.scheduling.models import Appointment, AppointmentStatus

MAX_LISTED_OUTSTANDING = 20
MAX_COUNTED_OUTSTANDING = 1_000
# The status is inlined so that a prepared statement can still use the partial index.
_IS_IN_SESSION = Appointment.status == literal(
    AppointmentStatus.IN_SESSION.value, literal_execute=True
)


def build_today() -> Today:
    zone = get_therapist().zone
    today = get_local_date(get_now(), zone)
    start, end = get_instant(today, zone), get_instant(today + timedelta(days=1), zone)
    is_today = and_(Appointment.start >= start, Appointment.start < end)
    outstanding = select(Appointment.start).where(IS_OUTSTANDING, not_(is_today))
    outstanding = outstanding.order_by(Appointment.start.desc())
    appointment_ids = union_all(
        select(Appointment.id).where(is_today),
        select(Appointment.id).where(_IS_IN_SESSION),
        outstanding.with_only_columns(Appointment.id).limit(MAX_LISTED_OUTSTANDING),
    )
    responses = list_appointment_responses(Appointment.id.in_(appointment_ids))
    count_query = select(func.count()).select_from(
        outstanding.limit(MAX_COUNTED_OUTSTANDING).subquery()
    )
    return Today(
        date=today,
        appointments=[response for response in responses if start <= response.start < end],
        outstanding=[
            response for response in reversed(responses) if not start <= response.start < end
        ],
        outstanding_count=db.session.execute(count_query).scalar_one(),
    )
