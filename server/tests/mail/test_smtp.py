import socket
from contextlib import ExitStack

import pytest
from pydantic import SecretStr

from handspan.mail.mailer import Attachment
from handspan.mail.smtp import SmtpMailer
from tests.support.mail import (
    build_message,
    count_queued_messages,
    queue_message,
    run_mail_delivery,
)
from tests.support.smtp import HOST, run_smtp_server, write_self_signed_certificate


@pytest.fixture
def certificate_path(tmp_path):
    path = tmp_path / "certificate.pem"
    write_self_signed_certificate(path)
    return path


@pytest.fixture
def trusted_certificate(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


@pytest.fixture
def start_server(adapters, config, certificate_path):
    """Start an SMTP server and point the application's mailer at it."""
    with ExitStack() as servers:

        def start(security="none", **settings):
            inbox = servers.enter_context(run_smtp_server(security, certificate_path))
            server_settings = {"smtp_port": inbox.port, "smtp_security": security}
            adapters.mailer = SmtpMailer(config.model_copy(update=server_settings | settings))
            return inbox

        yield start


def send_message(practice, **fields):
    queue_message(practice, build_message(**fields))
    run_mail_delivery(practice.app)


@pytest.mark.usefixtures("trusted_certificate")
@pytest.mark.parametrize("security", ["none", "starttls", "tls"])
def test_message_reaches_the_server(practice, start_server, security):
    inbox = start_server(security)

    send_message(practice)

    [envelope] = inbox.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("mail@handspan.example", ["tom@example.com"])


@pytest.mark.usefixtures("trusted_certificate")
def test_mailer_signs_in_with_the_configured_credentials(practice, start_server):
    inbox = start_server("starttls", smtp_username="handspan", smtp_password=SecretStr("secret"))

    send_message(practice)

    assert inbox.logins == [("handspan", "secret")]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_self_signed_certificate_leaves_the_message_queued(practice, start_server, security):
    inbox = start_server(security)

    send_message(practice)

    assert (inbox.envelopes, count_queued_messages(practice)) == ([], 1)


def test_server_without_starttls_receives_nothing(practice, start_server):
    inbox = start_server("none", smtp_security="starttls")

    send_message(practice)

    assert (inbox.envelopes, count_queued_messages(practice)) == ([], 1)


def test_unresponsive_server_leaves_the_message_queued(practice, adapters, config):
    with socket.create_server((HOST, 0)) as silent_socket:
        smtp_config = config.model_copy(update={"smtp_port": silent_socket.getsockname()[1]})
        adapters.mailer = SmtpMailer(smtp_config, timeout_seconds=0.1)

        send_message(practice)

    assert count_queued_messages(practice) == 1


def test_message_id_is_the_outbox_id(app, practice, start_server):
    inbox = start_server()
    outbox_id = queue_message(practice)

    run_mail_delivery(app)

    assert inbox.parse_message()["Message-ID"] == f"<{outbox_id}@handspan.example>"


@pytest.mark.parametrize(
    "sender_name",
    [
        "Siân O’Dwyer-Rees Massage",
        'Ellis, Maya "MT" <other@example.com>',
        "<b>Maya</b>",
        "Siân’s Sports, Remedial and Pregnancy Massage, Bath <other@example.com>, and Bristol",
    ],
)
def test_sender_name_stays_text(practice, start_server, sender_name):
    inbox = start_server()

    send_message(practice, sender_name=sender_name)

    [address] = inbox.parse_message()["From"].addresses
    assert address.addr_spec == "mail@handspan.example"
    # Python's parser keeps the folding whitespace between encoded words.
    assert address.display_name.replace(" ", "") == sender_name.replace(" ", "")


def test_line_break_in_sender_name_adds_no_header(practice, start_server):
    inbox = start_server()

    send_message(practice, sender_name="Maya\r\nBcc: other@example.com")

    assert "Bcc" not in inbox.parse_message()


@pytest.mark.parametrize(
    "subject",
    [
        "Siobhán O’Neill booked Back, neck and shoulders for Tuesday 12 January at 14:00 in Bath",
        "New booking from =?utf-8?q?Tom=0ABcc:_other@example.com?= for Tuesday 12 January",
    ],
)
def test_subject_stays_text(practice, start_server, subject):
    inbox = start_server()

    send_message(practice, subject=subject)

    assert inbox.parse_message()["Subject"] == subject


def test_both_bodies_keep_accented_text(practice, start_server):
    inbox = start_server()

    send_message(practice, text_body="Zoë, £55", html_body="<p>Zoë, £55</p>")

    message = inbox.parse_message()
    assert message.get_body(["plain"]).get_content() == "Zoë, £55"
    assert message.get_body(["html"]).get_content() == "<p>Zoë, £55</p>"


def test_attachment_keeps_its_bytes(practice, start_server):
    inbox = start_server()
    attachment = Attachment(filename="a.pdf", content_type="application/pdf", data=b"%PDF\xff\x00")

    send_message(practice, attachments=[attachment])

    [part] = inbox.parse_message().iter_attachments()
    assert (part.get_filename(), part.get_content()) == ("a.pdf", b"%PDF\xff\x00")


def test_international_domain_is_encoded_with_idna_2008(practice, start_server):
    inbox = start_server()

    send_message(practice, recipient="tom@faß.example", reply_to="maya@faß.example")

    assert inbox.envelopes[0].rcpt_tos == ["tom@xn--fa-hia.example"]
    assert inbox.parse_message()["Reply-To"] == "maya@xn--fa-hia.example"


def test_accepted_message_is_not_retried_if_the_server_then_disconnects(practice, start_server):
    async def disconnect(server, _session, _envelope):
        server.transport.abort()

    inbox = start_server()
    inbox.handle_QUIT = disconnect

    send_message(practice)

    assert (len(inbox.envelopes), count_queued_messages(practice)) == (1, 0)
