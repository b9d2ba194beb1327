"""Replays the stored response when a write is repeated with the same Idempotency-Key."""

from flask import Response, g, request
from sqlalchemy import select

from handspan.accounts.models import IdempotencyRecord
from handspan.core.database import db
from handspan.core.scope import get_scope


def find_stored_response() -> Response | None:
    """Call with the therapist's row locked, so that a concurrent repeat waits for the first."""
    key = request.headers.get("Idempotency-Key")
    if key is None:
        return None
    key_hash = get_scope().cipher.compute_hash(f"{request.method} {request.path} {key}")
    record = db.session.scalar(
        select(IdempotencyRecord).where(IdempotencyRecord.key_hash == key_hash)
    )
    if record is None:
        g.idempotency_key_hash = key_hash
        return None
    return Response(record.body, record.status_code, mimetype="application/json")


def store_response(response: Response) -> Response:
    if "idempotency_key_hash" in g and response.status_code < 400 and response.is_json:
        db.session.add(
            IdempotencyRecord(
                key_hash=g.idempotency_key_hash,
                status_code=response.status_code,
                body=response.get_data(as_text=True),
            )
        )
    return response
