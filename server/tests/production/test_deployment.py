"""The documented production commands, as real processes that share one database."""

import json
import secrets
import subprocess

import pytest
import redis
import requests
import socketio

from tests.support.exports import read_csv
from tests.support.processes import TIMEOUT_SECONDS, RemoteApi, wait_until
from tests.support.remote import (
    book_appointment,
    receive_socket_events,
    request_password_reset,
    wait_for_archive,
    wait_for_mail,
)

pytestmark = pytest.mark.xdist_group("deployment")


@pytest.fixture(scope="module")
def proxied_web_server(deployment):
    return deployment.start_web_server(TRUSTED_PROXY_COUNT="1", RATELIMIT_ENABLED="true")


@pytest.fixture
def socket_events(deployment, api):
    with receive_socket_events(deployment.web_server, api) as events:
        yield events


def exhaust_reset_limit(web_server, forwarded_for):
    for _ in range(5):
        request_password_reset(web_server, "nobody@example.com", forwarded_for)


def get_therapist_id(deployment, api):
    statement = "SELECT id FROM therapists WHERE email = %s"
    [[therapist_id]] = deployment.execute_sql(statement, [api.credentials["email"]])
    return therapist_id


def wait_for_log_text(process, text):
    offset = len(process.read_log())
    wait_until(lambda: text in process.read_log()[offset:])


def test_account_created_by_the_command_can_sign_in(deployment):
    arguments = ["maya@example.com", "--name", "Maya", "--generate-password"]

    password = deployment.run_command("create-account", *arguments).stdout.split()[-1]

    api = RemoteApi(deployment.web_server, {"email": "maya@example.com", "password": password})
    assert api.send("GET", "/account").json()["displayName"] == "Maya"


def test_booking_through_one_process_reaches_a_socket_on_another(
    api, socket_events, proxied_web_server
):
    book_appointment(api, proxied_web_server, "tom@example.com")

    event = socket_events.get(timeout=TIMEOUT_SECONDS)

    assert event == {"id": api.send("GET", "/events").json()["items"][0]["id"]}


def test_worker_sends_the_booking_confirmation(deployment, api):
    book_appointment(api, deployment.web_server, "confirmation@example.com")

    assert b"Massage" in wait_for_mail(deployment, "confirmation@example.com")[0].content


def test_worker_renders_a_feature_template(deployment, api):
    book_appointment(api, deployment.web_server, "reminder@example.com")
    deployment.execute_sql(
        "UPDATE appointments SET reminder_due_at = now() WHERE therapist_id = %s RETURNING id",
        [get_therapist_id(deployment, api)],
    )

    deployment.send_task("handspan.appointment_mail.tasks.queue_due_reminders")

    assert wait_until(lambda: wait_for_mail(deployment, "reminder@example.com")[1:])


def test_worker_closes_the_socket_of_an_expired_session(deployment, api):
    client = socketio.Client(reconnection=False)
    client.connect(
        deployment.web_server.url,
        auth={"token": api.token},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )
    deployment.execute_sql(
        "UPDATE auth_sessions SET last_used_at = '2000-01-01' WHERE therapist_id = %s RETURNING id",
        [get_therapist_id(deployment, api)],
    )

    deployment.send_task("handspan.accounts.tasks.delete_expired_sessions")

    assert wait_until(lambda: not client.connected)


def test_web_server_typesets_a_pdf(api):
    client_id = api.send("POST", "/clients", {"name": "Tom Whitfield"}).json()["id"]

    assert api.send("GET", f"/clients/{client_id}/pdf").content.startswith(b"%PDF-")


def test_worker_builds_an_export_that_the_web_server_streams(api):
    api.send("POST", "/clients", {"name": "Tom Whitfield"})

    api.send("POST", "/account/export")
    archive = wait_for_archive(api)

    assert read_csv(archive, "clients.csv")[0]["Name"] == "Tom Whitfield"


def test_restored_backup_is_readable_with_the_master_key(deployment, api, tmp_path):
    client_id = api.send("POST", "/clients", {"name": "Tom Whitfield"}).json()["id"]
    dump_path = tmp_path / "handspan.dump"
    restored_url = deployment.create_database(f"handspan_test_{secrets.token_hex(6)}")

    dump_options = ["--format=custom", "--file", dump_path, deployment.settings["DATABASE_URL"]]
    subprocess.run(["pg_dump", *dump_options], check=True)
    restore_options = ["--no-owner", "--single-transaction", "--dbname", restored_url, dump_path]
    subprocess.run(["pg_restore", *restore_options], check=True)

    restored = RemoteApi(deployment.start_web_server(DATABASE_URL=restored_url), api.credentials)
    assert "Tom Whitfield" in restored.send("GET", f"/clients/{client_id}").text


def test_backup_holds_no_client_name(deployment, api):
    client_id = api.send("POST", "/clients", {"name": "Tom Whitfield"}).json()["id"]

    dump = subprocess.check_output(["pg_dump", deployment.settings["DATABASE_URL"]], text=True)

    assert client_id in dump
    assert "Whitfield" not in dump
    assert b"Whitfield".hex() not in dump


def test_rate_limit_ignores_addresses_that_the_client_prepends(proxied_web_server):
    exhaust_reset_limit(proxied_web_server, "203.0.113.2")

    response = request_password_reset(
        proxied_web_server, "nobody@example.com", "198.51.100.9, 203.0.113.2"
    )

    assert response.status_code == 429


def test_rate_limit_is_per_forwarded_address(proxied_web_server):
    exhaust_reset_limit(proxied_web_server, "203.0.113.3")

    response = request_password_reset(proxied_web_server, "nobody@example.com", "203.0.113.4")

    assert response.status_code == 204


def test_web_log_is_json_without_link_tokens(deployment):
    requests.get(f"{deployment.web_server.url}/reset-password/secret-token")

    log = deployment.web_server.read_log()

    assert "/reset-password/<token>" in [json.loads(line).get("route") for line in log.splitlines()]
    assert "secret-token" not in log


def test_dev_routes_are_absent(deployment):
    assert requests.post(f"{deployment.web_server.url}/dev/accounts").status_code == 404


def test_https_deployment_requires_https(deployment):
    assert (
        "Strict-Transport-Security" in requests.get(f"{deployment.web_server.url}/health").headers
    )


@pytest.mark.parametrize(("path", "expected_code"), [("/health", 200), ("/ready", 503)])
def test_only_readiness_fails_during_a_database_outage(deployment, path, expected_code):
    with deployment.simulate_database_outage():
        assert requests.get(deployment.web_server.url + path).status_code == expected_code


def test_worker_resumes_after_a_database_outage(deployment, api):
    with deployment.simulate_database_outage():
        wait_for_log_text(deployment.worker, "task deliver_queued_mail failed")

    request_password_reset(deployment.web_server, api.credentials["email"])

    assert wait_for_mail(deployment, api.credentials["email"])


def test_mail_queued_during_a_redis_outage_is_sent_afterwards(deployment, api):
    with deployment.simulate_redis_outage():
        wait_for_log_text(deployment.scheduler, "celery.beat")
        request_password_reset(deployment.web_server, api.credentials["email"])

    assert wait_for_mail(deployment, api.credentials["email"])


def test_open_socket_receives_events_after_a_redis_outage(deployment, api, socket_events):
    with deployment.simulate_redis_outage():
        pass
    with redis.Redis.from_url(deployment.settings["REDIS_URL"]) as client:
        wait_until(lambda: client.pubsub_channels("socketio"))

    book_appointment(api, deployment.web_server, "tom@example.com")

    event = socket_events.get(timeout=TIMEOUT_SECONDS)
    assert event == {"id": api.send("GET", "/events").json()["items"][0]["id"]}


def test_sign_out_succeeds_during_a_redis_outage(deployment, api):
    with deployment.simulate_redis_outage():
        assert api.send("POST", "/auth/sign-out").status_code == 204


def test_rate_limit_holds_during_a_redis_outage(deployment, proxied_web_server):
    with deployment.simulate_redis_outage():
        exhaust_reset_limit(proxied_web_server, "203.0.113.5")
        response = request_password_reset(proxied_web_server, "nobody@example.com", "203.0.113.5")

    assert response.status_code == 429
