"""A mailer that keeps messages in a directory, and the page that shows them."""

import io
import re
import time
from datetime import datetime
from pathlib import Path

from flask import Blueprint, current_app, render_template, request, send_file
from flask.typing import ResponseReturnValue

from handspan.core.clock import get_now
from handspan.core.errors import NotFoundError
from handspan.mail.mailer import MailMessage

_LISTED_MESSAGE_COUNT = 100
_URL_PATTERN = re.compile(r"https?://\S+")
# E-mails style themselves inline and are shown in a frame, which the pages' policy forbids.
_MESSAGE_BODY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
}

blueprint = Blueprint(
    "dev_mailbox",
    __name__,
    url_prefix="/dev/mail",
    template_folder="templates",
    static_folder="static",
)


class DeliveredMessage(MailMessage):
    id: int
    message_id: str
    delivered_at: datetime

    @property
    def links(self) -> list[str]:
        return _URL_PATTERN.findall(self.text_body)


class DirectoryMailer:
    def __init__(self, data_directory: Path) -> None:
        self._directory = data_directory / "mail"
        self._directory.mkdir(exist_ok=True)

    def send_message(self, message: MailMessage, message_id: str) -> None:
        delivered_message = DeliveredMessage(
            **dict(message), id=time.time_ns(), message_id=message_id, delivered_at=get_now()
        )
        temporary_path = self._directory / f"{delivered_message.id}.tmp"
        temporary_path.write_text(delivered_message.model_dump_json())
        temporary_path.replace(temporary_path.with_suffix(".json"))

    def list_messages(self, recipient: str | None = None) -> list[DeliveredMessage]:
        """Return the delivered messages, oldest first."""
        paths = sorted(self._directory.glob("*.json"))
        messages = [DeliveredMessage.model_validate_json(path.read_text()) for path in paths]
        return [message for message in messages if recipient in (None, message.recipient)]

    def get_message(self, delivery_id: int) -> DeliveredMessage:
        path = self._directory / f"{delivery_id}.json"
        if not path.exists():
            raise NotFoundError
        return DeliveredMessage.model_validate_json(path.read_text())


def _get_mailer() -> DirectoryMailer:
    mailer: DirectoryMailer = current_app.extensions["adapters"].mailer
    return mailer


@blueprint.get("")
def show_inbox() -> ResponseReturnValue:
    """List messages newest first, as JSON if the Accept header prefers it."""
    recipient = request.args.get("recipient", "").strip().lower() or None
    messages = _get_mailer().list_messages(recipient)[::-1][:_LISTED_MESSAGE_COUNT]
    if request.accept_mimetypes.best_match(["text/html", "application/json"]) == "application/json":
        return {"items": [_describe_message(message) for message in messages]}
    selected_id = request.args.get("message", type=int)
    newest_message = next(iter(messages), None)
    return render_template(
        "dev_mailbox/inbox.html",
        messages=messages,
        recipient=recipient,
        selected_message=_get_mailer().get_message(selected_id) if selected_id else newest_message,
    )


@blueprint.get("/<int:delivery_id>/body")
def show_message_body(delivery_id: int) -> ResponseReturnValue:
    html_body = _get_mailer().get_message(delivery_id).html_body
    return html_body.replace("<head>", '<head><base target="_blank">', 1), _MESSAGE_BODY_HEADERS


@blueprint.get("/<int:delivery_id>/attachments/<filename>")
def download_attachment(delivery_id: int, filename: str) -> ResponseReturnValue:
    for attachment in _get_mailer().get_message(delivery_id).attachments:
        if attachment.filename == filename:
            return send_file(
                io.BytesIO(attachment.data), attachment.content_type, download_name=filename
            )
    raise NotFoundError


def _describe_message(message: DeliveredMessage) -> dict[str, object]:
    return {
        "recipient": message.recipient,
        "senderName": message.sender_name,
        "subject": message.subject,
        "textBody": message.text_body,
        "htmlBody": message.html_body,
        "links": message.links,
        "attachmentNames": [attachment.filename for attachment in message.attachments],
    }
