"""A real SMTP server on loopback."""

import email
import email.policy
import ipaddress
import socket
import ssl
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

HOST = "127.0.0.1"


class SmtpInbox:
    def __init__(self, port):
        self.port = port
        self.envelopes = []
        self.logins = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"

    def record_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login.decode(), credentials.password.decode()))
        return AuthResult(success=True)

    def parse_message(self):
        [envelope] = self.envelopes
        return email.message_from_bytes(envelope.content, policy=email.policy.default)


def write_self_signed_certificate(path):
    """Write a certificate for HOST, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={HOST}")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ipaddress.ip_address(HOST))]), False
        )
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(certificate.public_bytes(pem) + key_bytes)


@contextmanager
def run_smtp_server(security, certificate_path):
    with socket.create_server((HOST, 0)) as probe_socket:
        inbox = SmtpInbox(probe_socket.getsockname()[1])
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)
    controller = Controller(
        inbox,
        hostname=HOST,
        port=inbox.port,
        ready_timeout=30,
        server_hostname="localhost",
        authenticator=inbox.record_login,
        ssl_context=tls_context if security == "tls" else None,
        tls_context=tls_context if security == "starttls" else None,
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
