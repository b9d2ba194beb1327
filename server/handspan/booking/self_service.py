"""What a client can do with an appointment's manage link."""

from datetime import datetime

from handspan.accounts.practice_scope import get_therapist, open_linked_row
from handspan.appointment_mail.manage_links import has_move_notice
from handspan.appointments.booking import cancel_booking, move_appointment
from handspan.booking.practices import accepts_bookings
from handspan.clients.models import Client
from handspan.core.clock import get_now
from handspan.core.errors import ConflictError
from handspan.core.link_tokens import hash_link_token
from handspan.core.scope import get_or_404
from handspan.notifications.events import publish_event
from handspan.notifications.models import EventType
from handspan.scheduling.availability import SlotRequest
from handspan.scheduling.models import (
    Appointment,
    AppointmentStatus,
    Location,
    LocationType,
    Service,
)


def open_appointment(token: str, *, lock: bool) -> Appointment:
    """Enter the practice that issued `token`, and return the token's appointment."""
    has_token = Appointment.manage_token_hash == hash_link_token(token)
    return open_linked_row(Appointment, has_token, lock=lock)


def get_public_address(appointment: Appointment) -> str | None:
    """Return the clinic's address. Any other address is the client's, which no page shows."""
    return appointment.address if appointment.location_type is LocationType.CLINIC else None


def is_upcoming(appointment: Appointment) -> bool:
    return appointment.status is AppointmentStatus.BOOKED and appointment.start > get_now()


def can_move(appointment: Appointment) -> bool:
    return (
        is_upcoming(appointment)
        and has_move_notice(appointment)
        and accepts_bookings(get_therapist())
        and get_or_404(Location, appointment.location_id).active
    )


def build_move_request(appointment: Appointment) -> SlotRequest:
    if not can_move(appointment):
        raise ConflictError(
            "move_unavailable",
            "This appointment can no longer be moved online. "
            f"Please contact {get_therapist().display_name}.",
        )
    return SlotRequest(
        get_or_404(Service, appointment.service_id),
        get_or_404(Location, appointment.location_id),
        is_public=True,
        moved_appointment=appointment,
    )


def move_as_client(appointment: Appointment, start: datetime) -> None:
    """Move `appointment` to `start`. A repeat of the request changes nothing."""
    previous_start = appointment.start
    if start == previous_start and is_upcoming(appointment):
        return
    request = build_move_request(appointment)
    move_appointment(
        appointment, start, is_public=True, service=request.service, location=request.location
    )
    client = get_or_404(Client, appointment.client_id)
    publish_event(
        EventType.BOOKING_MOVED, client, appointment=appointment, previous_start=previous_start
    )


def cancel_as_client(appointment: Appointment) -> None:
    """Cancel `appointment`, unless it has begun or is already cancelled."""
    if is_upcoming(appointment):
        client = get_or_404(Client, appointment.client_id)
        cancel_booking(appointment, get_now())
        publish_event(EventType.BOOKING_CANCELLED, client, appointment=appointment)
