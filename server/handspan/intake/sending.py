"""Creates intake links and e-mails them, on request or automatically."""

from datetime import timedelta

from sqlalchemy import and_, bindparam, exists, or_, select

from handspan.accounts.practice_scope import get_therapist
from handspan.clients.models import Client
from handspan.core.clock import NOW, get_now
from handspan.core.database import db
from handspan.core.errors import InvalidInputError
from handspan.core.formatting import format_greeting_name
from handspan.core.link_tokens import generate_link_token, hash_link_token
from handspan.intake.models import FORM_VALIDITY, LINK_LIFETIME, IntakeForm, IntakeStatus
from handspan.mail.outbox import queue_mail, withdraw_mail
from handspan.scheduling.models import Appointment, AppointmentStatus

AUTOMATIC_SENDING_NOTICE = timedelta(days=7)

_IS_FORM_OPEN = and_(IntakeForm.status == IntakeStatus.SENT, IntakeForm.expires_at > NOW)
# Matches the appointments for which a form is to be sent automatically now.
IS_FORM_DUE = and_(
    Appointment.status == AppointmentStatus.BOOKED,
    Appointment.start > NOW,
    Appointment.start <= NOW + AUTOMATIC_SENDING_NOTICE,
    ~exists().where(
        IntakeForm.client_id == Appointment.client_id,
        or_(
            IntakeForm.completed_at > NOW - FORM_VALIDITY,
            _IS_FORM_OPEN,
            and_(IntakeForm.is_automatic, IntakeForm.appointment_id == Appointment.id),
        ),
    ),
)
_DUE_QUERY = select(Appointment.id).where(
    Appointment.id == bindparam("appointment_id"), IS_FORM_DUE
)


def send_form(client: Client, appointment: Appointment | None, *, send_email: bool) -> IntakeForm:
    """Create a link that replaces the client's open one."""
    recipient = client.email
    if send_email and recipient is None:
        message = "This client has no email address. Add one, or share the link instead."
        raise InvalidInputError({"sendEmail": message})
    expire_open_links(client)
    form = _create_form(client, appointment, is_automatic=False)
    if send_email and recipient:
        _queue_invitation(form, client, appointment, recipient)
    db.session.flush()
    return form


def send_form_if_due(appointment: Appointment, client: Client) -> None:
    """E-mail a form for the flushed `appointment` if `client` needs one now."""
    recipient = client.email
    if recipient and db.session.scalar(_DUE_QUERY, {"appointment_id": appointment.id}):
        form = _create_form(client, appointment, is_automatic=True)
        _queue_invitation(form, client, appointment, recipient)


def expire_open_links(client: Client) -> None:
    open_forms = select(IntakeForm).where(IntakeForm.client_id == client.id, _IS_FORM_OPEN)
    for form in db.session.scalars(open_forms).all():
        form.status = IntakeStatus.EXPIRED
        form.expires_at = get_now()
        withdraw_invitation(form)


def withdraw_invitation(form: IntakeForm) -> None:
    withdraw_mail(_get_mail_topic(form))


def _get_mail_topic(form: IntakeForm) -> str:
    return f"intake:{form.id}"


def _create_form(
    client: Client, appointment: Appointment | None, *, is_automatic: bool
) -> IntakeForm:
    token = generate_link_token()
    form = IntakeForm(
        client_id=client.id,
        appointment_id=appointment.id if appointment else None,
        status=IntakeStatus.SENT,
        is_automatic=is_automatic,
        token=token,
        token_hash=hash_link_token(token),
        expires_at=get_now() + LINK_LIFETIME,
    )
    db.session.add(form)
    return form


def _queue_invitation(
    form: IntakeForm, client: Client, appointment: Appointment | None, recipient: str
) -> None:
    therapist = get_therapist()
    upcoming_start = None
    if appointment and appointment.status is AppointmentStatus.BOOKED:
        upcoming_start = appointment.start if appointment.start > get_now() else None
    form.is_emailed = True
    queue_mail(
        recipient=recipient,
        sender_name=therapist.practice_name,
        reply_to=therapist.email,
        subject="Before your massage: a short health form",
        template_name="intake/invitation",
        context={
            "first_name": format_greeting_name(client.name),
            "therapist_name": therapist.display_name,
            "start": upcoming_start and upcoming_start.astimezone(therapist.zone),
            "url": form.url,
            "expires_at": form.expires_at.astimezone(therapist.zone),
        },
        client_id=client.id,
        topic=_get_mail_topic(form),
        expires_at=form.expires_at,
    )
