"""The blueprint class for routes that need a signed-in therapist."""

import uuid

from flask import Response, g, request

from handspan.accounts.idempotency import find_stored_response, store_response
from handspan.accounts.sessions import (
    SessionRefusedError,
    decode_session_id,
    enter_session,
    require_subscription,
)
from handspan.core.blueprints import JsonBlueprint

_READ_METHODS = frozenset({"GET", "HEAD", "OPTIONS"})


class AuthenticatedBlueprint(JsonBlueprint):
    """Its views run in the therapist's scope and, unless they only read, hold the row lock."""

    requires_session = True

    def __init__(self, name: str, import_name: str) -> None:
        super().__init__(name, import_name)
        self.before_request(_authenticate_request)
        self.after_request(store_response)


def get_session_id() -> uuid.UUID:
    if "session_id" not in g:
        if request.authorization is None or not request.authorization.token:
            raise SessionRefusedError
        g.session_id = decode_session_id(request.authorization.token)
    session_id: uuid.UUID = g.session_id
    return session_id


def _authenticate_request() -> Response | None:
    session_id = get_session_id()
    is_write = request.method not in _READ_METHODS
    if is_write:
        # Receive the whole body first, so that a slow upload does not hold the row lock.
        request.get_data(parse_form_data=True)
    require_subscription(enter_session(session_id, lock=is_write))
    return find_stored_response() if is_write else None
