"""The sockets are held by a second process, so every message here crosses Redis."""

import json
import os
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, closing, contextmanager
from pathlib import Path
from urllib.request import Request, urlopen

import gevent
import pytest
import redis
import websocket

from handspan.accounts.models import SubscriptionStatus
from tests.support.booking import build_booking_body, build_booking_path, post_booking
from tests.support.practice import update_therapist

pytestmark = pytest.mark.xdist_group("sockets")

TIMEOUT_SECONDS = 60
REDIS_CLIENT_NAME = f"socket-test-{os.getpid()}"
CONNECT_PACKET, DISCONNECT_PACKET, EVENT_PACKET, REFUSAL_PACKET = "40", "41", "42", "44"


@contextmanager
def run_server(database_url, redis_url, data_directory):
    with subprocess.Popen(
        [sys.executable, "-m", "tests.support.socket_server", data_directory],
        cwd=Path(__file__).parents[2],
        env=os.environ | {"DATABASE_URL": database_url, "REDIS_URL": redis_url},
        stdout=subprocess.PIPE,
    ) as process:
        try:
            yield int(process.stdout.readline())
        finally:
            process.terminate()


def open_socket(port, auth):
    """Return the connection and the server's reply to `auth`."""
    connection = websocket.create_connection(
        f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket", TIMEOUT_SECONDS
    )
    connection.recv()
    connection.send(CONNECT_PACKET + json.dumps(auth))
    return connection, connection.recv()


def wait_until_subscribed(redis_url):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    with redis.Redis.from_url(redis_url) as client:
        while REDIS_CLIENT_NAME not in [info["name"] for info in client.client_list("pubsub")]:
            assert time.monotonic() < deadline, "the server did not subscribe to Redis"


def book_and_emit(practice, **fields):
    post_booking(practice, **fields)
    # This process is not monkey-patched, so its greenlets run only when it yields.
    gevent.idle()


def build_event_packet(practice):
    event_id = practice.api.get("/events").json["items"][0]["id"]
    return f'{EVENT_PACKET}["event",{{"id":"{event_id}"}}]'


@pytest.fixture(scope="module")
def server_port(config, migrated_app, tmp_path_factory):
    redis_url = f"{config.redis_url}?client_name={REDIS_CLIENT_NAME}"
    with run_server(config.database_url, redis_url, tmp_path_factory.mktemp("server")) as port:
        # The server subscribes when its first socket opens.
        open_socket(port, {})[0].close()
        wait_until_subscribed(config.redis_url)
        yield port


@pytest.fixture
def connect(server_port):
    with ExitStack() as stack:

        def connect_with(auth):
            connection, reply = open_socket(server_port, auth)
            return stack.enter_context(closing(connection)), reply

        yield connect_with


def test_booking_reaches_the_socket_as_an_id_only(practice, connect):
    connection, _ = connect({"token": practice.token})

    book_and_emit(practice)

    assert connection.recv() == build_event_packet(practice)


def test_socket_receives_no_event_of_another_practice(practice, other_practice, connect):
    connection, _ = connect({"token": practice.token})

    book_and_emit(other_practice)
    book_and_emit(practice)

    assert connection.recv() == build_event_packet(practice)


@pytest.mark.parametrize("auth", [{}, {"token": "invalid"}, {"token": 5}, ["token"]])
def test_socket_without_a_valid_token_is_refused(connect, auth):
    _, reply = connect(auth)

    assert reply == REFUSAL_PACKET + '{"message":"session_refused"}'


def test_socket_of_a_revoked_session_is_refused(practice, connect):
    practice.api.post("/auth/sign-out")

    _, reply = connect({"token": practice.token})

    assert reply == REFUSAL_PACKET + '{"message":"session_refused"}'


def test_socket_of_an_inactive_subscription_is_refused(practice, connect):
    update_therapist(practice, subscription_status=SubscriptionStatus.INACTIVE)

    _, reply = connect({"token": practice.token})

    assert reply == REFUSAL_PACKET + '{"message":"subscription_inactive"}'


def test_sign_out_disconnects_the_socket(practice, connect):
    connection, _ = connect({"token": practice.token})

    practice.api.post("/auth/sign-out")

    assert connection.recv() == DISCONNECT_PACKET


def test_sign_out_leaves_other_sessions_connected(practice, other_practice, connect):
    connection, _ = connect({"token": practice.token})

    other_practice.api.post("/auth/sign-out")
    book_and_emit(practice)

    assert connection.recv() == build_event_packet(practice)


@pytest.fixture
def port_of_server_without_redis(config, app, tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_redis:
        redis_url = f"redis://127.0.0.1:{unresponsive_redis.getsockname()[1]}"
        with run_server(config.database_url, redis_url, tmp_path / "server") as port:
            yield port


def test_booking_succeeds_while_redis_is_unresponsive(practice, port_of_server_without_redis):
    request = Request(
        f"http://127.0.0.1:{port_of_server_without_redis}{build_booking_path(practice)}/appointments",
        json.dumps(build_booking_body(practice)).encode(),
        {"Content-Type": "application/json"},
    )

    with urlopen(request, timeout=TIMEOUT_SECONDS) as response:
        assert response.status == 201
