"""A write whose request is interrupted takes effect exactly once when it is repeated."""

from concurrent.futures import ThreadPoolExecutor, wait
from dataclasses import dataclass

import pytest
import requests

from tests.support.processes import RemoteApi, wait_until_ready
from tests.support.remote import CLIENT_DETAILS, create_free_slot, get_booking_path
from tests.support.write_barrier import open_write_barrier

pytestmark = pytest.mark.xdist_group("deployment")


@dataclass
class Write:
    """A POST request that adds one row to `table_name`."""

    api: RemoteApi
    path: str
    body: dict
    table_name: str

    def send(self):
        return self.api.send("POST", self.path, self.body, headers={"Idempotency-Key": "key"})

    def list_row_ids(self, deployment):
        statement = (
            f"SELECT written.id::text FROM {self.table_name} AS written"
            " JOIN therapists ON therapists.id = written.therapist_id WHERE email = %s"
        )
        rows = deployment.execute_sql(statement, [self.api.credentials["email"]])
        return [row_id for (row_id,) in rows]


def build_appointment_write(api):
    client_id = api.send("POST", "/clients", CLIENT_DETAILS).json()["id"]
    body = create_free_slot(api) | {"clientId": client_id}
    return Write(api, "/appointments", body, "appointments")


def build_public_booking_write(api):
    body = create_free_slot(api) | CLIENT_DETAILS
    return Write(api, f"{get_booking_path(api)}/appointments", body, "appointments")


def build_note_write(api):
    body = {"appointmentId": build_appointment_write(api).send().json()["id"], "plan": "Stretch."}
    return Write(api, "/soap-notes", body, "soap_notes")


def build_payment_write(api):
    appointment_id = build_appointment_write(api).send().json()["id"]
    body = {"appointmentId": appointment_id, "amountPence": 5500, "method": "cash"}
    # With confirmExtra, only the idempotency key prevents a second payment.
    return Write(api, "/payments", body | {"confirmExtra": True}, "payments")


WRITE_BUILDERS = {
    "appointment": build_appointment_write,
    "public booking": build_public_booking_write,
    "note": build_note_write,
    "payment": build_payment_write,
}
parametrize_by_write = pytest.mark.parametrize("write_name", WRITE_BUILDERS)


def interrupt_writes(deployment, cause_fault, *, at_commit):
    """Interrupt every write, each in a practice of its own, with one call of `cause_fault`."""
    writes = {
        name: build_write(RemoteApi(deployment.web_server, deployment.create_account()))
        for name, build_write in WRITE_BUILDERS.items()
    }
    with (
        ThreadPoolExecutor(len(writes)) as executor,
        open_write_barrier(deployment.settings["DATABASE_URL"]) as barrier,
    ):
        for table_name in {write.table_name for write in writes.values()}:
            barrier.add_trigger("INSERT", table_name, at_commit=at_commit)
        attempts = {name: executor.submit(write.send) for name, write in writes.items()}
        barrier.wait_for_transactions(len(writes))
        cause_fault(barrier)
        wait(attempts.values())
    wait_until_ready(deployment.web_server)
    return {name: (write, attempts[name].exception()) for name, write in writes.items()}


def kill_during_writes(deployment, *, at_commit):
    def restart_web_server(_barrier):
        deployment.web_server.kill()
        deployment.web_server.start()

    return interrupt_writes(deployment, restart_web_server, at_commit=at_commit)


@pytest.fixture(scope="module")
def writes_killed_before_commit(deployment):
    return kill_during_writes(deployment, at_commit=False)


@pytest.fixture(scope="module")
def writes_killed_during_commit(deployment):
    """PostgreSQL completes these commits, but no response is sent."""
    return kill_during_writes(deployment, at_commit=True)


@pytest.fixture(scope="module")
def writes_disconnected_during_commit(deployment):
    return interrupt_writes(
        deployment, lambda barrier: barrier.terminate_transactions(), at_commit=True
    )


@parametrize_by_write
def test_write_killed_before_its_commit_is_applied_by_the_retry(
    deployment, writes_killed_before_commit, write_name
):
    write, error = writes_killed_before_commit[write_name]
    assert isinstance(error, requests.ConnectionError)
    assert write.list_row_ids(deployment) == []

    response = write.send()

    assert write.list_row_ids(deployment) == [response.json()["id"]]


@parametrize_by_write
def test_write_committed_without_a_response_is_returned_by_the_retry(
    deployment, writes_killed_during_commit, write_name
):
    write, error = writes_killed_during_commit[write_name]
    assert isinstance(error, requests.ConnectionError)
    committed_ids = write.list_row_ids(deployment)

    response = write.send()

    assert write.list_row_ids(deployment) == committed_ids == [response.json()["id"]]


@parametrize_by_write
def test_write_whose_commit_fails_is_reported_as_unavailable(
    writes_disconnected_during_commit, write_name
):
    _write, error = writes_disconnected_during_commit[write_name]

    assert (error.response.status_code, error.response.json()["code"]) == (503, "unavailable")


@parametrize_by_write
def test_write_whose_commit_fails_is_applied_by_the_retry(
    deployment, writes_disconnected_during_commit, write_name
):
    write, _error = writes_disconnected_during_commit[write_name]

    response = write.send()

    assert write.list_row_ids(deployment) == [response.json()["id"]]
