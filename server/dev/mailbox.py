"""A mailer that keeps messages in a directory, and the page that shows them."""

import time
from pathlib import Path

from flask import Blueprint

from handspan.mail.mailer import MailMessage

blueprint = Blueprint("dev_mailbox", __name__, url_prefix="/dev/mail")


class DirectoryMailer:
    def __init__(self, data_directory: Path) -> None:
        self._directory = data_directory / "mail"
        self._directory.mkdir(exist_ok=True)

    def send_message(self, message: MailMessage, message_id: str) -> None:
        temporary_path = self._directory / f"{time.time_ns()}.tmp"
        temporary_path.write_text(message.model_dump_json())
        temporary_path.replace(temporary_path.with_suffix(".json"))

    def list_messages(self) -> list[MailMessage]:
        """Return the delivered messages, oldest first."""
        paths = sorted(self._directory.glob("*.json"))
        return [MailMessage.model_validate_json(path.read_text()) for path in paths]
