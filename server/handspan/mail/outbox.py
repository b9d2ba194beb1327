"""Queues e-mail in the transaction that causes it."""

import uuid
from collections.abc import Mapping, Sequence
from datetime import datetime

from flask import render_template
from sqlalchemy import delete

from handspan.core.database import db
from handspan.core.formatting import format_single_line
from handspan.mail.mailer import Attachment, MailMessage
from handspan.mail.models import OutboxMessage


def queue_mail(
    *,
    recipient: str,
    sender_name: str,
    subject: str,
    template_name: str,
    context: Mapping[str, object],
    reply_to: str | None = None,
    attachments: Sequence[Attachment] = (),
    client_id: uuid.UUID | None = None,
    topic: str | None = None,
    expires_at: datetime | None = None,
) -> None:
    """Render `<template_name>.txt` and `.html` into the outbox.

    Pass `client_id` if the message is to or about a client, so that deleting them removes it.
    The message is dropped if it is still undelivered at `expires_at`.
    """
    template_context = {"subject": subject, "sender_name": sender_name, **context}
    message = MailMessage(
        recipient=recipient,
        sender_name=sender_name,
        reply_to=reply_to,
        subject=format_single_line(subject),
        text_body=render_template(f"{template_name}.txt", **template_context),
        html_body=render_template(f"{template_name}.html", **template_context),
        attachments=list(attachments),
    )
    db.session.add(
        OutboxMessage(message=message, client_id=client_id, topic=topic, expires_at=expires_at)
    )


def withdraw_mail(topic: str) -> None:
    db.session.execute(delete(OutboxMessage).where(OutboxMessage.topic == topic))
