"""Applies the therapist's edits to an appointment."""

from sqlalchemy import delete, exists, select, update

from handspan.appointment_mail.messages import (
    prepare_client_mail,
    queue_cancellation_notice,
    queue_move_notice,
)
from handspan.appointments.booking import (
    assign_address,
    notify_new_client,
    reassign_slot,
)
from handspan.appointments.schemas import AppointmentPatch, BookingPhoneAction
from handspan.appointments.transitions import require_status
from handspan.clients.changes import mark_clients_changed
from handspan.clients.models import Client
from handspan.core.database import db
from handspan.core.errors import ConflictError
from handspan.core.scope import get_or_404
from handspan.intake.models import IntakeForm
from handspan.notifications.models import Event
from handspan.payments.models import Payment
from handspan.scheduling.models import (
    Appointment,
    AppointmentStatus,
    Location,
    LocationType,
    Service,
)
from handspan.soap_notes.models import SoapNote


def edit_appointment(appointment: Appointment, patch: AppointmentPatch) -> None:
    """Apply `patch`, then queue the notices, so that they describe the result."""
    client = get_or_404(Client, patch.client_id or appointment.client_id)
    is_new_client = client.id != appointment.client_id
    if is_new_client:
        _replace_client(appointment, client)
    is_moved = reassign_slot(
        appointment,
        patch.start or appointment.start,
        is_public=False,
        limit_override=patch.limit_override,
        service=get_or_404(Service, patch.service_id) if patch.service_id else None,
        location=get_or_404(Location, patch.location_id) if patch.location_id else None,
    )
    editable_fields = {"note"}
    if appointment.location_type is not LocationType.CLINIC:
        editable_fields |= {"address", "access_notes"}
    for field_name in editable_fields & patch.model_fields_set:
        setattr(appointment, field_name, getattr(patch, field_name))
    if patch.booking_phone_action and appointment.booking_phone:
        if patch.booking_phone_action is BookingPhoneAction.ACCEPT:
            client.phone = appointment.booking_phone
        appointment.booking_phone = None

    if is_new_client:
        prepare_client_mail(appointment)
        notify_new_client(appointment, client)
    elif is_moved:
        queue_move_notice(appointment, client)


def _replace_client(appointment: Appointment, client: Client) -> None:
    """Hand the appointment to `client`, keeping nothing that came from the previous client."""
    require_status(appointment, AppointmentStatus.BOOKED, "given to another client")
    has_records = exists().where(SoapNote.appointment_id == appointment.id) | exists().where(
        Payment.appointment_id == appointment.id
    )
    if db.session.scalar(select(has_records)):
        raise ConflictError(
            "client_fixed",
            "This appointment has a note or a payment, so its client can’t be changed.",
        )
    queue_cancellation_notice(appointment, get_or_404(Client, appointment.client_id))
    mark_clients_changed([appointment.client_id])
    db.session.execute(delete(Event).where(Event.appointment_id == appointment.id))
    db.session.execute(
        update(IntakeForm)
        .where(IntakeForm.appointment_id == appointment.id)
        .values(appointment_id=None)
    )
    appointment.client_id = client.id
    appointment.booking_phone = None
    assign_address(appointment, get_or_404(Location, appointment.location_id), client)
    client.archived_at = None
