"""Relays Socket.IO messages between processes, and closes the sockets of revoked sessions."""

import uuid
from collections.abc import Sequence

from flask import Flask, current_app
from socketio import RedisManager  # type: ignore[import-untyped]

from handspan.accounts.revocation import sessions_revoked

_REDIS_TIMEOUT_SECONDS = 1


class _DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    """Disconnects the members of a room when it closes, in whichever process holds them."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _engine_id in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)


def configure_socket_manager(app: Flask, *, is_write_only: bool) -> RedisManager:
    """Pass `is_write_only` in a process that holds no sockets."""
    app.extensions["socket_manager"] = _DisconnectingRedisManager(
        app.extensions["config"].redis_url,
        write_only=is_write_only,
        redis_options={
            "socket_connect_timeout": _REDIS_TIMEOUT_SECONDS,
            "socket_timeout": _REDIS_TIMEOUT_SECONDS,
        },
    )
    return app.extensions["socket_manager"]


def build_session_room(session_id: uuid.UUID) -> str:
    return f"session:{session_id}"


@sessions_revoked.connect
def _disconnect_sessions(_sender: object, session_ids: Sequence[uuid.UUID]) -> None:
    # Synchronous, because the worker and the command line run no greenlets.
    for session_id in session_ids:
        current_app.extensions["socket_manager"].close_room(build_session_room(session_id), "/")
