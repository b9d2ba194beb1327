"""The pages behind a manage link. Only POST changes anything, because mail scanners open links."""

from io import BytesIO

from flask import Blueprint, Response, redirect, request, send_file, url_for
from flask.typing import ResponseReturnValue

from handspan.accounts.practice_scope import get_therapist
from handspan.appointment_mail.invitations import CALENDAR_FILENAME, build_calendar_file
from handspan.appointments.booking import LATE_CANCELLATION_NOTICE
from handspan.booking.rendering import PAGE_RATE_LIMIT, build_picker_data, render_page
from handspan.booking.self_service import (
    build_move_request,
    can_move,
    cancel_as_client,
    get_public_address,
    is_upcoming,
    open_appointment,
)
from handspan.core.clock import get_now
from handspan.core.errors import NotFoundError
from handspan.core.rate_limits import limiter
from handspan.scheduling.models import Appointment, AppointmentStatus

blueprint = Blueprint("manage_pages", __name__, url_prefix="/manage/<token>")
limiter.limit(PAGE_RATE_LIMIT)(blueprint)


@blueprint.get("")
def show_appointment(token: str) -> Response:
    appointment = open_appointment(token, lock=False)
    if not is_upcoming(appointment):
        return render_page("ended", is_cancelled=appointment.status is AppointmentStatus.CANCELLED)
    return _render_appointment_page(
        "appointment", appointment, can_move=can_move(appointment), done=request.args.get("done")
    )


@blueprint.get("/move")
def show_move_page(token: str) -> ResponseReturnValue:
    appointment = open_appointment(token, lock=False)
    if not can_move(appointment):
        return _redirect_to_appointment(token)
    picker_data = build_picker_data(
        build_move_request(appointment),
        slots_url=url_for("booking.list_move_slots", token=token),
        submit_url=url_for("booking.move_public_booking", token=token),
        body={},
    )
    return _render_appointment_page("move", appointment, picker_data=picker_data)


@blueprint.get("/cancel")
def show_cancel_page(token: str) -> ResponseReturnValue:
    appointment = open_appointment(token, lock=False)
    if not is_upcoming(appointment):
        return _redirect_to_appointment(token)
    is_late = appointment.start - get_now() < LATE_CANCELLATION_NOTICE
    return _render_appointment_page("cancel", appointment, is_late=is_late)


@blueprint.post("/cancel")
def submit_cancellation(token: str) -> ResponseReturnValue:
    cancel_as_client(open_appointment(token, lock=True))
    return _redirect_to_appointment(token)


@blueprint.get(f"/{CALENDAR_FILENAME}")
def download_calendar_file(token: str) -> Response:
    appointment = open_appointment(token, lock=False)
    if not is_upcoming(appointment):
        raise NotFoundError
    content = build_calendar_file(appointment, get_public_address(appointment))
    return send_file(BytesIO(content), "text/calendar", download_name=CALENDAR_FILENAME)


def _render_appointment_page(name: str, appointment: Appointment, **context: object) -> Response:
    zone = get_therapist().zone
    return render_page(
        name,
        token=appointment.manage_token,
        appointment=appointment,
        start=appointment.start.astimezone(zone),
        end=appointment.end.astimezone(zone),
        clinic_address=get_public_address(appointment),
        **context,
    )


def _redirect_to_appointment(token: str) -> ResponseReturnValue:
    return redirect(url_for(".show_appointment", token=token), 303)
