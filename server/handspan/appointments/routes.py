import uuid

from sqlalchemy import ColumnElement, tuple_

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.appointments import transition_routes
from handspan.appointments.booking import book_appointment
from handspan.appointments.editing import edit_appointment
from handspan.appointments.outstanding import IS_OUTSTANDING
from handspan.appointments.rebooking import find_rebooking_options
from handspan.appointments.schemas import (
    AppointmentList,
    AppointmentPatch,
    AppointmentQuery,
    AppointmentResponse,
    NewAppointment,
    RebookingOptionList,
    Schedule,
    Today,
)
from handspan.appointments.summaries import (
    NEWEST_FIRST,
    get_appointment_response,
    list_appointment_responses,
    select_appointment_responses,
)
from handspan.appointments.today import build_today
from handspan.clients.models import Client
from handspan.core.scope import get_or_404
from handspan.scheduling.conflicts import CONFLICT_RESPONSES
from handspan.scheduling.inputs import DateRangeQuery
from handspan.scheduling.intervals import (
    APPOINTMENT_OVERLAPS_RANGE,
    build_range_parameters,
    list_busy_blocks,
)
from handspan.scheduling.models import Appointment, Location, Service

blueprint = AuthenticatedBlueprint("appointments", __name__)
BLUEPRINTS = [blueprint, transition_routes.blueprint]

_SCHEDULE_QUERY = select_appointment_responses(APPOINTMENT_OVERLAPS_RANGE)


@blueprint.get("/today")
@blueprint.output(Today)
def get_today() -> Today:
    return build_today()


@blueprint.get("/schedule")
@blueprint.input(DateRangeQuery, location="query")
@blueprint.output(Schedule)
def get_schedule(query_data: DateRangeQuery) -> dict[str, object]:
    """Get the appointments, of any status, and the busy blocks that overlap a range of dates."""
    start, end = query_data.get_interval()
    return {
        "appointments": list_appointment_responses(
            _SCHEDULE_QUERY, **build_range_parameters(start, end)
        ),
        "busy_blocks": list_busy_blocks(start, end),
    }


@blueprint.get("/appointments")
@blueprint.input(AppointmentQuery, location="query")
@blueprint.output(AppointmentList)
def list_appointments(query_data: AppointmentQuery) -> AppointmentList:
    """List appointments, latest start first."""
    conditions: list[ColumnElement[bool]] = []
    if query_data.client_id:
        conditions.append(Appointment.client_id == query_data.client_id)
    if query_data.status:
        conditions.append(Appointment.status == query_data.status)
    if query_data.outstanding:
        conditions.append(IS_OUTSTANDING)
    if query_data.cursor:
        last = get_or_404(Appointment, query_data.cursor)
        conditions.append(tuple_(Appointment.start, Appointment.id) < (last.start, last.id))
    limit = query_data.limit
    query = select_appointment_responses(*conditions, order=NEWEST_FIRST)
    responses = list_appointment_responses(query.limit(limit + 1))
    next_cursor = str(responses[limit - 1].id) if len(responses) > limit else None
    return AppointmentList(items=responses[:limit], next_cursor=next_cursor)


@blueprint.post("/appointments")
@blueprint.input(NewAppointment)
@blueprint.output(AppointmentResponse, status_code=201)
@blueprint.doc(responses=CONFLICT_RESPONSES)
def create_appointment(json_data: NewAppointment) -> AppointmentResponse:
    appointment = book_appointment(
        get_or_404(Client, json_data.client_id),
        get_or_404(Service, json_data.service_id),
        get_or_404(Location, json_data.location_id),
        json_data.start,
        is_public=False,
        limit_override=json_data.limit_override,
        note=json_data.note,
        address=json_data.address,
        access_notes=json_data.access_notes,
    )
    return get_appointment_response(appointment.id)


@blueprint.get("/appointments/<uuid:appointment_id>")
@blueprint.output(AppointmentResponse)
def get_appointment(appointment_id: uuid.UUID) -> AppointmentResponse:
    return get_appointment_response(appointment_id)


@blueprint.patch("/appointments/<uuid:appointment_id>")
@blueprint.input(AppointmentPatch)
@blueprint.output(AppointmentResponse)
@blueprint.doc(responses=CONFLICT_RESPONSES)
def update_appointment(
    appointment_id: uuid.UUID, json_data: AppointmentPatch
) -> AppointmentResponse:
    edit_appointment(get_or_404(Appointment, appointment_id), json_data)
    return get_appointment_response(appointment_id)


@blueprint.get("/appointments/<uuid:appointment_id>/rebooking-options")
@blueprint.output(RebookingOptionList)
def list_rebooking_options(appointment_id: uuid.UUID) -> RebookingOptionList:
    options = find_rebooking_options(get_or_404(Appointment, appointment_id))
    return RebookingOptionList(items=options, next_cursor=None)
