"""The worker is killed while it delivers a message and builds an export, then started again."""

import asyncio
import email
from dataclasses import dataclass
from unittest.mock import patch

import pytest

from tests.support.exports import read_csv
from tests.support.processes import RemoteApi, wait_until
from tests.support.remote import (
    CLIENT_DETAILS,
    request_password_reset,
    wait_for_archive,
    wait_for_mail,
)
from tests.support.write_barrier import open_write_barrier

pytestmark = pytest.mark.xdist_group("deployment")


@dataclass
class Interruption:
    api: RemoteApi
    unacknowledged_message: bytes


def wait_until_outbox_is_empty(deployment):
    wait_until(lambda: not deployment.execute_sql("SELECT id FROM outbox_messages"))


def expire_leases(deployment):
    for table_name in ("outbox_messages", "practice_exports"):
        deployment.execute_sql(f"UPDATE {table_name} SET next_attempt_at = now() RETURNING id")


@pytest.fixture(scope="module")
def interruption(deployment):
    api = RemoteApi(deployment.web_server, deployment.create_account())
    api.send("POST", "/clients", CLIENT_DETAILS)
    unacknowledged_messages = []

    async def withhold_acknowledgement(_server, _session, envelope):
        unacknowledged_messages.append(envelope.content)
        await asyncio.Event().wait()

    wait_until_outbox_is_empty(deployment)
    with open_write_barrier(deployment.settings["DATABASE_URL"]) as barrier:
        # The archive is in the file store by then, but the export is not yet recorded as ready.
        barrier.add_trigger("UPDATE", "practice_exports", condition="NEW.status = 'ready'")
        api.send("POST", "/account/export")
        barrier.wait_for_transactions(1)
        # Another practice, because the suspended export holds the first one's row lock.
        recipient = deployment.create_account()["email"]
        with patch.object(deployment.inbox, "handle_DATA", withhold_acknowledgement):
            request_password_reset(deployment.web_server, recipient)
            wait_until(lambda: unacknowledged_messages)
            deployment.worker.kill()
    expire_leases(deployment)
    deployment.worker.start()
    return Interruption(api, unacknowledged_messages[0])


def test_interrupted_message_is_delivered_once_with_the_same_message_id(deployment, interruption):
    first_attempt = email.message_from_bytes(interruption.unacknowledged_message)

    wait_until_outbox_is_empty(deployment)

    [envelope] = wait_for_mail(deployment, first_attempt["To"])
    assert email.message_from_bytes(envelope.content)["Message-ID"] == first_attempt["Message-ID"]


def test_interrupted_export_is_completed(interruption):
    archive = wait_for_archive(interruption.api)

    assert archive.testzip() is None
    assert [row["Name"] for row in read_csv(archive, "clients.csv")] == [CLIENT_DETAILS["name"]]
