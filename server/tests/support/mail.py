from sqlalchemy import func, select

from handspan.core.database import db
from handspan.mail.mailer import MailMessage
from handspan.mail.models import OutboxMessage
from handspan.mail.tasks import deliver_queued_mail
from tests.support.factories import create_row


def run_mail_delivery(app):
    with app.app_context():
        deliver_queued_mail()


def deliver_mail(app, recipient=None):
    """Deliver the outbox, then return every message delivered so far, oldest first."""
    run_mail_delivery(app)
    return app.extensions["adapters"].mailer.list_messages(recipient)


def build_message(**fields):
    defaults = {
        "recipient": "tom@example.com",
        "sender_name": "Maya Ellis Massage",
        "reply_to": "maya@example.com",
        "subject": "Your appointment",
        "text_body": "See you on Tuesday.",
        "html_body": "<p>See you on Tuesday.</p>",
        "attachments": [],
    }
    return MailMessage(**defaults | fields)


def queue_message(practice, message=None, **attributes):
    return create_row(practice, OutboxMessage, message=message or build_message(), **attributes)


def count_queued_messages(practice):
    with practice.open():
        return db.session.scalar(select(func.count(OutboxMessage.id)))
