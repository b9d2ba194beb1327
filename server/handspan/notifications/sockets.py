"""The Socket.IO server. It sends IDs only; the phone fetches the details over HTTP."""

import uuid

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from pydantic import ValidationError
from socketio import exceptions  # type: ignore[import-untyped]
from sqlalchemy.exc import OperationalError

from handspan.accounts.schemas import SessionToken
from handspan.accounts.sessions import (
    SessionRefusedError,
    decode_session_id,
    enter_session,
    require_subscription,
)
from handspan.core.database import run_after_commit
from handspan.core.errors import ApiError
from handspan.core.scope import get_scope
from handspan.notifications.socket_manager import build_session_room, configure_socket_manager

EVENT_MESSAGE_NAME = "event"
_MAX_INCOMING_MESSAGE_BYTES = 4096


def configure_sockets(app: Flask) -> None:
    """Attach the Socket.IO server to `app`."""
    server = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        client_manager=configure_socket_manager(app, is_write_only=False),
        transports=["websocket"],
        max_http_buffer_size=_MAX_INCOMING_MESSAGE_BYTES,
        # A socket authenticates with a token and never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
    server.on_event("connect", _authenticate_socket)


def emit_event(event_id: uuid.UUID) -> None:
    """Announce the event to the therapist's phones once the transaction commits."""
    server: SocketIO = current_app.extensions["socketio"]
    room = _build_therapist_room(get_scope().therapist_id)

    def start_emitting() -> None:
        # In its own greenlet, so that an unresponsive Redis does not delay the response.
        server.start_background_task(
            server.emit, EVENT_MESSAGE_NAME, {"id": str(event_id)}, to=room
        )

    run_after_commit(start_emitting)


def _build_therapist_room(therapist_id: uuid.UUID) -> str:
    return f"therapist:{therapist_id}"


def _authenticate_socket(auth: object) -> None:
    try:
        session_id = decode_session_id(_read_token(auth))
        # Joined before the check, so that a revocation that follows the check finds the socket.
        join_room(build_session_room(session_id))
        therapist = enter_session(session_id, lock=False)
        require_subscription(therapist)
    except ApiError as error:
        raise exceptions.ConnectionRefusedError(error.code) from error
    except OperationalError as error:
        # Without a refusal the phone would wait for a reply and never retry.
        raise exceptions.ConnectionRefusedError("unavailable") from error
    join_room(_build_therapist_room(therapist.id))


def _read_token(auth: object) -> str:
    try:
        return SessionToken.model_validate(auth).token
    except ValidationError as error:
        raise SessionRefusedError from error
