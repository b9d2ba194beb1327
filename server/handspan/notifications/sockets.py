"""The Socket.IO server. It sends IDs only; the phone fetches the details over HTTP."""

import uuid
from collections.abc import Sequence

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from pydantic import ValidationError
from socketio import RedisManager, exceptions  # type: ignore[import-untyped]
from sqlalchemy.exc import OperationalError

from handspan.accounts.schemas import SessionToken
from handspan.accounts.sessions import (
    SessionRefusedError,
    decode_session_id,
    enter_session,
    require_subscription,
    sessions_revoked,
)
from handspan.core.database import run_after_commit
from handspan.core.errors import ApiError
from handspan.core.rate_limits import REDIS_TIMEOUT_SECONDS
from handspan.core.scope import get_scope

EVENT_MESSAGE_NAME = "event"
_MAX_INCOMING_MESSAGE_BYTES = 4096


class _DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    """Disconnects the members of a room when it closes, in whichever process holds them."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _engine_id in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)


def configure_sockets(app: Flask) -> None:
    """Attach the Socket.IO server to `app`."""
    manager = _DisconnectingRedisManager(
        app.extensions["config"].redis_url,
        redis_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    server = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        client_manager=manager,
        transports=["websocket"],
        max_http_buffer_size=_MAX_INCOMING_MESSAGE_BYTES,
        # A socket authenticates with a token and never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
    server.on_event("connect", _authenticate_socket)


def emit_event(event_id: uuid.UUID) -> None:
    """Announce the event to the therapist's phones once the transaction commits."""
    server, room = _get_server(), f"therapist:{get_scope().therapist_id}"

    def start_emitting() -> None:
        # In its own greenlet, so that an unresponsive Redis does not delay the response.
        server.start_background_task(
            server.emit, EVENT_MESSAGE_NAME, {"id": str(event_id)}, to=room
        )

    run_after_commit(start_emitting)


def _get_server() -> SocketIO:
    server: SocketIO = current_app.extensions["socketio"]
    return server


def _authenticate_socket(auth: object) -> None:
    try:
        session_id = decode_session_id(_read_token(auth))
        # Joined before the check, so that a revocation that follows the check finds the socket.
        join_room(f"session:{session_id}")
        therapist = enter_session(session_id, lock=False)
        require_subscription(therapist)
    except ApiError as error:
        raise exceptions.ConnectionRefusedError(error.code) from error
    except OperationalError as error:
        # Without a refusal the phone would wait for a reply and never retry.
        raise exceptions.ConnectionRefusedError("unavailable") from error
    join_room(f"therapist:{therapist.id}")


def _read_token(auth: object) -> str:
    try:
        return SessionToken.model_validate(auth).token
    except ValidationError as error:
        raise SessionRefusedError from error


@sessions_revoked.connect
def _disconnect_sessions(_sender: object, session_ids: Sequence[uuid.UUID]) -> None:
    # Synchronous, because the worker and the command line run no greenlets.
    for session_id in session_ids:
        _get_server().close_room(f"session:{session_id}")
