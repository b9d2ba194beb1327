from sqlalchemy import select

from handspan.clients.models import Client
from handspan.core.database import db
from handspan.mail.models import OutboxMessage
from tests.support.practice import PASSWORD


def sign_in(practice, password=PASSWORD):
    credentials = {"email": practice.therapist.email, "password": password}
    return practice.app.test_client().post("/auth/sign-in", json=credentials)


def request_password_reset(practice, email=None):
    body = {"email": email or practice.therapist.email}
    return practice.app.test_client().post("/auth/password-reset", json=body)


def list_outbox_messages(practice):
    with practice.open():
        return [row.message for row in db.session.scalars(select(OutboxMessage))]


def list_client_names(practice):
    with practice.open():
        return [client.name for client in db.session.scalars(select(Client))]
