"""Status transitions and the session timer. `occurred_at` is the time on the therapist's phone."""

from datetime import datetime

from sqlalchemy import select

from handspan.clients.models import Client
from handspan.core.database import db
from handspan.core.errors import ConflictError
from handspan.core.scope import get_or_404
from handspan.scheduling.models import Appointment, AppointmentStatus

# Keeps the total within its integer column whatever the phone's clock says.
_MAX_ELAPSED_SEC = 365 * 24 * 60 * 60
_STATUS_DESCRIPTIONS = {
    AppointmentStatus.BOOKED: "hasn’t been started",
    AppointmentStatus.IN_SESSION: "is already in session",
    AppointmentStatus.COMPLETED: "is already completed",
    AppointmentStatus.CANCELLED: "has been cancelled",
    AppointmentStatus.NO_SHOW: "is marked as a no-show",
}


def require_status(appointment: Appointment, expected: AppointmentStatus, action: str) -> None:
    """Raise a 409 unless the status is `expected`. `action` completes "it can't be ..."."""
    if appointment.status is not expected:
        description = _STATUS_DESCRIPTIONS[appointment.status]
        raise ConflictError(
            "invalid_transition", f"This appointment {description}, so it can’t be {action}."
        )


def start_session(appointment: Appointment, occurred_at: datetime) -> None:
    require_status(appointment, AppointmentStatus.BOOKED, "started")
    running_appointment = db.session.scalar(
        select(Appointment).where(Appointment.status == AppointmentStatus.IN_SESSION)
    )
    if running_appointment is not None:
        client = get_or_404(Client, running_appointment.client_id)
        raise ConflictError(
            "session_in_progress",
            f"Your session with {client.name} is still running. Complete it first.",
            appointmentId=running_appointment.id,
        )
    appointment.status = AppointmentStatus.IN_SESSION
    appointment.session_started_at = appointment.session_resumed_at = occurred_at


def pause_session(appointment: Appointment, occurred_at: datetime) -> None:
    require_status(appointment, AppointmentStatus.IN_SESSION, "paused")
    if appointment.session_resumed_at is None:
        raise ConflictError("invalid_transition", "This session is already paused.")
    _stop_timer(appointment, occurred_at)


def resume_session(appointment: Appointment, occurred_at: datetime) -> None:
    require_status(appointment, AppointmentStatus.IN_SESSION, "resumed")
    if appointment.session_resumed_at is not None:
        raise ConflictError("invalid_transition", "This session is already running.")
    appointment.session_resumed_at = occurred_at


def complete_session(appointment: Appointment, occurred_at: datetime) -> None:
    require_status(appointment, AppointmentStatus.IN_SESSION, "completed")
    _stop_timer(appointment, occurred_at)
    appointment.status = AppointmentStatus.COMPLETED


def record_no_show(appointment: Appointment, _occurred_at: datetime) -> None:
    require_status(appointment, AppointmentStatus.BOOKED, "marked as a no-show")
    appointment.status = AppointmentStatus.NO_SHOW
    appointment.reminder_due_at = None


def _stop_timer(appointment: Appointment, occurred_at: datetime) -> None:
    if appointment.session_resumed_at is not None:
        interval_sec = round((occurred_at - appointment.session_resumed_at).total_seconds())
        total_sec = appointment.session_elapsed_sec + max(interval_sec, 0)
        appointment.session_elapsed_sec = min(total_sec, _MAX_ELAPSED_SEC)
        appointment.session_resumed_at = None
