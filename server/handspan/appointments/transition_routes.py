import uuid
from collections.abc import Callable
from datetime import datetime

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.appointments import transitions
from handspan.appointments.booking import cancel_booking
from handspan.appointments.schemas import AppointmentResponse, Transition
from handspan.appointments.summaries import get_appointment_response
from handspan.core.clock import get_now
from handspan.core.scope import get_or_404
from handspan.scheduling.models import Appointment

blueprint = AuthenticatedBlueprint("transitions", __name__)


@blueprint.post("/appointments/<uuid:appointment_id>/start")
@blueprint.input(Transition)
@blueprint.output(AppointmentResponse)
def start_appointment(appointment_id: uuid.UUID, json_data: Transition) -> AppointmentResponse:
    return _apply_transition(transitions.start_session, appointment_id, json_data)


@blueprint.post("/appointments/<uuid:appointment_id>/pause")
@blueprint.input(Transition)
@blueprint.output(AppointmentResponse)
def pause_appointment(appointment_id: uuid.UUID, json_data: Transition) -> AppointmentResponse:
    return _apply_transition(transitions.pause_session, appointment_id, json_data)


@blueprint.post("/appointments/<uuid:appointment_id>/resume")
@blueprint.input(Transition)
@blueprint.output(AppointmentResponse)
def resume_appointment(appointment_id: uuid.UUID, json_data: Transition) -> AppointmentResponse:
    return _apply_transition(transitions.resume_session, appointment_id, json_data)


@blueprint.post("/appointments/<uuid:appointment_id>/complete")
@blueprint.input(Transition)
@blueprint.output(AppointmentResponse)
def complete_appointment(appointment_id: uuid.UUID, json_data: Transition) -> AppointmentResponse:
    return _apply_transition(transitions.complete_session, appointment_id, json_data)


@blueprint.post("/appointments/<uuid:appointment_id>/cancel")
@blueprint.input(Transition)
@blueprint.output(AppointmentResponse)
def cancel_appointment(appointment_id: uuid.UUID, json_data: Transition) -> AppointmentResponse:
    return _apply_transition(cancel_booking, appointment_id, json_data)


@blueprint.post("/appointments/<uuid:appointment_id>/no-show")
@blueprint.input(Transition)
@blueprint.output(AppointmentResponse)
def mark_no_show(appointment_id: uuid.UUID, json_data: Transition) -> AppointmentResponse:
    return _apply_transition(transitions.record_no_show, appointment_id, json_data)


def _apply_transition(
    apply: Callable[[Appointment, datetime], None], appointment_id: uuid.UUID, body: Transition
) -> AppointmentResponse:
    apply(get_or_404(Appointment, appointment_id), body.occurred_at or get_now())
    return get_appointment_response(appointment_id)
