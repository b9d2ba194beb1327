"""The interface through which the worker sends mail."""

from typing import Protocol

from flask import current_app
from pydantic import BaseModel, ConfigDict


class Attachment(BaseModel):
    model_config = ConfigDict(ser_json_bytes="base64", val_json_bytes="base64")

    filename: str
    content_type: str
    data: bytes


class MailMessage(BaseModel):
    recipient: str
    sender_name: str
    reply_to: str | None
    subject: str
    text_body: str
    html_body: str
    attachments: list[Attachment]


class Mailer(Protocol):
    def send_message(self, message: MailMessage, message_id: str) -> None:
        """Deliver `message` with the Message-ID header `message_id`, or raise OSError."""


def get_mailer() -> Mailer:
    mailer: Mailer = current_app.extensions["adapters"].mailer
    return mailer
