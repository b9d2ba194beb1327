"""Turns a request from the booking page into an appointment."""

from sqlalchemy import select

from handspan.appointments.booking import book_appointment
from handspan.booking.practices import load_slot_request
from handspan.booking.schemas import PublicBooking
from handspan.clients.editing import add_client
from handspan.clients.matching import find_clients_by_name
from handspan.clients.models import Client
from handspan.clients.schemas import NewClient
from handspan.core.database import db
from handspan.core.scope import get_scope
from handspan.notifications.events import publish_event
from handspan.notifications.models import EventType
from handspan.scheduling.models import Appointment, AppointmentStatus


def submit_booking(booking: PublicBooking, idempotency_key: str) -> Appointment:
    """Book, or return the appointment that this same request made. Call under the row lock.

    A repeat must match in every field and in `idempotency_key`, which the page picks at random.
    Knowing a client's details therefore does not reveal their appointments or manage links.
    """
    request_hash = get_scope().cipher.compute_hash(booking.model_dump_json() + idempotency_key)
    client = _find_client(booking)
    if client and (appointment := _find_appointment(client, booking, request_hash)):
        return appointment

    slot_request = load_slot_request(booking.service_id, booking.location_id)
    client = client or add_client(NewClient.model_validate(booking))
    # The three e-mails are then written in one statement.
    with db.session.no_autoflush:
        appointment = book_appointment(
            client,
            slot_request.service,
            slot_request.location,
            booking.start,
            is_public=True,
            address=booking.address,
            access_notes=booking.access_notes,
            booking_phone=None if booking.phone == client.phone else booking.phone,
            booking_request_hash=request_hash,
        )
    publish_event(EventType.BOOKING_CREATED, client, appointment=appointment)
    return appointment


def _find_client(booking: PublicBooking) -> Client | None:
    """Match on both name and e-mail address, because relatives share an address."""
    candidates = find_clients_by_name(booking.name)
    return next((client for client in candidates if client.email == booking.email), None)


def _find_appointment(
    client: Client, booking: PublicBooking, request_hash: bytes
) -> Appointment | None:
    return db.session.scalar(
        select(Appointment).where(
            Appointment.client_id == client.id,
            Appointment.start == booking.start,
            Appointment.status == AppointmentStatus.BOOKED,
            Appointment.booking_request_hash == request_hash,
        )
    )
