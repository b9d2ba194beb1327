"""Sends mail through Flask-Mail."""

import smtplib
import ssl
from contextlib import ExitStack, closing, suppress
from email import policy
from email.header import Header

import flask_mail
from email_validator import validate_email
from flask import current_app

from handspan.core.config import Config
from handspan.core.formatting import format_single_line
from handspan.mail.mailer import MailMessage

SMTP_TIMEOUT_SECONDS = 15


class SmtpMailer:
    def __init__(self, config: Config, timeout_seconds: float = SMTP_TIMEOUT_SECONDS) -> None:
        self._config = config
        self._timeout_seconds = timeout_seconds

    def send_message(self, message: MailMessage, message_id: str) -> None:
        # Flask-Mail's Message reads its settings from the application, which is built after this.
        mail = flask_mail.Mail(current_app)
        with _VerifiedConnection(mail, self._config, self._timeout_seconds) as connection:
            connection.send(
                self._build_message(message, message_id), envelope_from=self._config.mail_sender
            )

    def _build_message(self, message: MailMessage, message_id: str) -> flask_mail.Message:
        smtp_message = _VerbatimHeaderMessage(
            # Always encoded, so that a name that imitates an encoded word is not decoded.
            subject=Header(message.subject, "utf-8", header_name="Subject").encode(linesep="\r\n"),
            sender=self._config.mail_sender,
            recipients=[_encode_domain(message.recipient)],
            reply_to=message.reply_to and _encode_domain(message.reply_to),
            body=message.text_body,
            html=message.html_body,
            attachments=[
                flask_mail.Attachment(attachment.filename, attachment.content_type, attachment.data)
                for attachment in message.attachments
            ],
            extra_headers={"Auto-Submitted": "auto-generated"},
        )
        # The constructor would join this pair unquoted, letting the name supply another address.
        smtp_message.sender = (format_single_line(message.sender_name), self._config.mail_sender)
        smtp_message.msgId = message_id
        return smtp_message


def _encode_domain(address: str) -> str:
    """Flask-Mail would use IDNA 2003, which maps "faß.de" to a different domain, "fass.de"."""
    validated_address = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    return str(validated_address.ascii_email)


class _VerbatimHeaderMessage(flask_mail.Message):
    """Python's default refolding of a long header decodes it and loses its escaping."""

    def as_bytes(self) -> bytes:
        return self._message().as_bytes(policy=policy.SMTP.clone(refold_source="none"))


class _VerifiedConnection(flask_mail.Connection):
    """Flask-Mail's own connection accepts any certificate and has no timeout."""

    def __init__(self, mail: flask_mail.Mail, config: Config, timeout_seconds: float) -> None:
        super().__init__(mail)
        self._config = config
        self._timeout_seconds = timeout_seconds

    def __exit__(self, *_exception_details: object) -> None:
        # A failed QUIT must not cause a retry of a message that the server has accepted.
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()

    def configure_host(self) -> smtplib.SMTP:
        config = self._config
        address = (config.smtp_host, config.smtp_port)
        tls_context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=self._timeout_seconds, context=tls_context)
            if config.smtp_security == "tls"
            else smtplib.SMTP(*address, timeout=self._timeout_seconds)
        )
        with ExitStack() as cleanup_on_error:
            cleanup_on_error.callback(host.close)
            if config.smtp_security == "starttls":
                host.starttls(context=tls_context)
            if config.smtp_username and config.smtp_password:
                host.login(config.smtp_username, config.smtp_password.get_secret_value())
            cleanup_on_error.pop_all()
        return host
