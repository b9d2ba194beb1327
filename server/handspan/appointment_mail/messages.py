"""The e-mails that a client receives about an appointment."""

from datetime import timedelta
from typing import Literal

from handspan.accounts.practice_scope import get_therapist
from handspan.appointment_mail.invitations import build_invitation
from handspan.appointment_mail.manage_links import (
    build_manage_url,
    has_move_notice,
    issue_manage_token,
)
from handspan.clients.models import Client
from handspan.core.clock import get_now
from handspan.core.formatting import format_greeting_name, format_short_day, format_time
from handspan.core.phones import format_phone
from handspan.mail.outbox import queue_mail, withdraw_mail
from handspan.scheduling.models import Appointment

REMINDER_LEAD_TIME = timedelta(hours=24)

MessageKind = Literal["confirmed", "moved", "cancelled", "reminder"]
_SUBJECT_PREFIXES: dict[MessageKind, str] = {
    "confirmed": "Booking confirmed",
    "moved": "Appointment changed",
    "cancelled": "Appointment cancelled",
    "reminder": "Reminder",
}


def prepare_client_mail(appointment: Appointment) -> None:
    """Issue the manage link and schedule the reminder, when `appointment` gets its client."""
    issue_manage_token(appointment)
    _schedule_reminder(appointment)


def queue_confirmation(appointment: Appointment, client: Client) -> None:
    _queue_message("confirmed", appointment, client)


def queue_move_notice(appointment: Appointment, client: Client) -> None:
    """Tell the client the new time or location and reschedule the reminder."""
    withdraw_mail(_build_topic("reminder", appointment))
    _schedule_reminder(appointment)
    appointment.invitation_sequence += 1
    _queue_message("moved", appointment, client)


def queue_cancellation_notice(appointment: Appointment, client: Client) -> None:
    """Tell the client of the cancellation and cancel the reminder."""
    withdraw_mail(_build_topic("reminder", appointment))
    appointment.reminder_due_at = None
    appointment.invitation_sequence += 1
    _queue_message("cancelled", appointment, client)


def queue_reminder(appointment: Appointment, client: Client) -> None:
    _queue_message("reminder", appointment, client)


def _schedule_reminder(appointment: Appointment) -> None:
    due_at = appointment.start - REMINDER_LEAD_TIME
    appointment.reminder_due_at = due_at if due_at > get_now() else None


def _build_topic(kind: MessageKind, appointment: Appointment) -> str:
    return f"{kind}:{appointment.id}"


def _queue_message(kind: MessageKind, appointment: Appointment, client: Client) -> None:
    recipient = client.email
    if recipient is None or appointment.start <= get_now():
        return
    if appointment.manage_token_hash is None:
        issue_manage_token(appointment)
    therapist = get_therapist()
    start = appointment.start.astimezone(therapist.zone)
    queue_mail(
        recipient=recipient,
        sender_name=therapist.practice_name,
        subject=f"{_SUBJECT_PREFIXES[kind]}: {format_short_day(start)} at {format_time(start)}",
        template_name="appointment_mail/message",
        context={
            "kind": kind,
            "first_name": format_greeting_name(client.name),
            "therapist": therapist,
            "therapist_phone": therapist.phone and format_phone(therapist.phone),
            "appointment": appointment,
            "start": start,
            "manage_url": build_manage_url(appointment),
            "can_move": has_move_notice(appointment),
        },
        reply_to=therapist.email,
        attachments=[] if kind == "reminder" else [build_invitation(appointment, recipient)],
        client_id=client.id,
        topic=_build_topic(kind, appointment),
        expires_at=appointment.start,
    )
