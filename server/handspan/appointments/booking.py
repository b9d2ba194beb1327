"""Books, moves and cancels appointments, for the app and for the clients' pages.

Each function takes the therapist's row lock before it checks anything. A public request that
breaks any rule raises ConflictError("slot_taken") with no details.
"""

from datetime import datetime, timedelta

from handspan.accounts.practice_scope import lock_therapist
from handspan.appointment_mail.messages import (
    prepare_client_mail,
    queue_cancellation_notice,
    queue_confirmation,
    queue_move_notice,
)
from handspan.appointments.transitions import require_status
from handspan.clients.models import Client
from handspan.core.database import db
from handspan.core.errors import SLOT_TAKEN_MESSAGE, ConflictError, InvalidInputError
from handspan.core.scope import get_or_404
from handspan.intake.sending import send_form_if_due
from handspan.scheduling.availability import SlotRequest, find_violations
from handspan.scheduling.conflicts import build_conflict_error, can_override
from handspan.scheduling.models import (
    Appointment,
    AppointmentSource,
    AppointmentStatus,
    Location,
    LocationType,
    Service,
)

LATE_CANCELLATION_NOTICE = timedelta(hours=24)


def book_appointment(
    client: Client,
    service: Service,
    location: Location,
    start: datetime,
    *,
    is_public: bool,
    limit_override: bool = False,
    note: str | None = None,
    address: str | None = None,
    access_notes: str | None = None,
    booking_phone: str | None = None,
    booking_request_hash: bytes | None = None,
) -> Appointment:
    """Book a flushed `client`, and queue the confirmation and any intake form that is due.

    Away from a clinic, a public request must supply `address`, because a fallback would reveal
    that the client is known. The app's request defaults to the client's address.
    """
    if is_public and location.type is not LocationType.CLINIC and not address:
        raise InvalidInputError({"address": "Enter the address for your visit."})
    request = SlotRequest(service, location, is_public)
    appointment = Appointment(
        client_id=client.id,
        source=AppointmentSource.BOOKING_PAGE if is_public else AppointmentSource.APP,
        note=note,
        booking_phone=booking_phone,
        booking_request_hash=booking_request_hash,
    )
    _assign_slot(appointment, request, start, limit_override)
    assign_address(appointment, location, client, address, access_notes)
    prepare_client_mail(appointment)
    if client.archived_at:
        client.archived_at = None
    db.session.add(appointment)
    db.session.flush()
    notify_new_client(appointment, client)
    return appointment


def move_appointment(
    appointment: Appointment,
    start: datetime,
    *,
    is_public: bool,
    limit_override: bool = False,
    service: Service | None = None,
    location: Location | None = None,
) -> None:
    """Move a booked appointment and queue the notice. An omitted service or location is kept."""
    if reassign_slot(appointment, start, is_public, limit_override, service, location):
        queue_move_notice(appointment, get_or_404(Client, appointment.client_id))


def reassign_slot(
    appointment: Appointment,
    start: datetime,
    is_public: bool,
    limit_override: bool,
    service: Service | None,
    location: Location | None,
) -> bool:
    """Move `appointment` without a notice. Return False if it already has these values."""
    service = service or get_or_404(Service, appointment.service_id)
    location = location or get_or_404(Location, appointment.location_id)
    is_relocated = location.id != appointment.location_id
    if start == appointment.start and service.id == appointment.service_id and not is_relocated:
        return False
    require_status(appointment, AppointmentStatus.BOOKED, "moved")
    was_at_clinic = appointment.location_type is LocationType.CLINIC
    request = SlotRequest(service, location, is_public, appointment)
    _assign_slot(appointment, request, start, limit_override)
    if is_relocated and (was_at_clinic or location.type is LocationType.CLINIC):
        assign_address(appointment, location, get_or_404(Client, appointment.client_id))
    return True


def cancel_booking(appointment: Appointment, occurred_at: datetime) -> None:
    """Cancel a booked appointment and queue the notice."""
    lock_therapist()
    require_status(appointment, AppointmentStatus.BOOKED, "cancelled")
    appointment.status = AppointmentStatus.CANCELLED
    appointment.late_cancellation = appointment.start - occurred_at < LATE_CANCELLATION_NOTICE
    queue_cancellation_notice(appointment, get_or_404(Client, appointment.client_id))


def notify_new_client(appointment: Appointment, client: Client) -> None:
    queue_confirmation(appointment, client)
    send_form_if_due(appointment, client)


def assign_address(
    appointment: Appointment,
    location: Location,
    client: Client,
    address: str | None = None,
    access_notes: str | None = None,
) -> None:
    if appointment.location_type is LocationType.CLINIC:
        address, access_notes = location.address, None
    elif not address:
        address, access_notes = client.address, access_notes or client.access_notes
    appointment.address = address
    appointment.access_notes = access_notes


def _assign_slot(
    appointment: Appointment, request: SlotRequest, start: datetime, limit_override: bool
) -> None:
    """Check `request` under the lock, then copy it onto `appointment`."""
    lock_therapist()
    service, location = request.service, request.location
    is_new_service = appointment.service_id != service.id
    is_new_location = appointment.location_id != location.id
    if is_new_service and not service.active:
        raise InvalidInputError({"serviceId": "This service is no longer offered."})
    if is_new_location and not location.active:
        raise InvalidInputError({"locationId": "This location is no longer in use."})

    appointment.limit_override = _check_availability(request, start, limit_override)
    appointment.start, appointment.end = start, start + timedelta(minutes=request.duration_min)
    if is_new_service:
        appointment.service_id = service.id
        appointment.service_name = service.name
        appointment.price_pence = service.price_pence
    if is_new_location:
        appointment.location_id = location.id
        appointment.location_name = location.name
        appointment.location_type = location.type
        appointment.travel_buffer_min = location.travel_buffer_min


def _check_availability(request: SlotRequest, start: datetime, limit_override: bool) -> bool:
    """Raise a 409 unless `start` is bookable. Return whether a limit was overridden."""
    violations = find_violations(request, start)
    if not violations:
        return False
    if request.is_public:
        raise ConflictError("slot_taken", SLOT_TAKEN_MESSAGE)
    if not can_override(violations):
        raise build_conflict_error("slot_taken", SLOT_TAKEN_MESSAGE, violations)
    if not limit_override:
        raise build_conflict_error("override_required", "This goes beyond your limits.", violations)
    return True
