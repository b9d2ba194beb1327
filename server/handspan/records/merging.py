"""Merges a duplicate client into another, losing nothing from either."""

import uuid
from datetime import date

from sqlalchemy import Column, select, update

from handspan.accounts.models import IdempotencyRecord
from handspan.accounts.practice_scope import get_today
from handspan.clients.changes import mark_clients_changed
from handspan.clients.matching import normalize_name
from handspan.clients.models import Client
from handspan.core.database import Base, db
from handspan.core.errors import ConflictError, InvalidInputError
from handspan.core.formatting import format_date
from handspan.core.phones import format_phone
from handspan.core.schemas import MAX_LONG_TEXT_LENGTH

LABELS_BY_DETAIL = {
    "email": "Email",
    "phone": "Phone",
    "dob": "Date of birth",
    "address": "Address",
    "access_notes": "Access notes",
    "emergency_contact": "Emergency contact",
    "gp": "GP",
    "preferences": "Treatment preferences",
}


def merge_duplicate(client: Client, duplicate: Client) -> None:
    """Move everything held about `duplicate` to `client`, then delete `duplicate`."""
    if client is duplicate:
        raise InvalidInputError({"duplicateId": "Choose a different client to merge."})
    client.notes = _combine_notes(client, duplicate)
    for field_name in LABELS_BY_DETAIL:
        setattr(client, field_name, getattr(client, field_name) or getattr(duplicate, field_name))
    client.created_at = min(client.created_at, duplicate.created_at)
    if duplicate.archived_at is None:
        client.archived_at = None

    for column in list_client_reference_columns():
        db.session.execute(
            update(column.table).where(column == duplicate.id).values({column: client.id})
        )
    _replace_id_in_stored_responses(duplicate.id, client.id)
    db.session.delete(duplicate)
    mark_clients_changed([client.id])


def list_client_reference_columns() -> list[Column[uuid.UUID]]:
    """Return every foreign key column to clients.id, so that a new table is never left out."""
    return [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(Client.__table__)  # type: ignore[arg-type]
    ]


def _combine_notes(client: Client, duplicate: Client) -> str | None:
    paragraphs = [client.notes]
    if duplicate.notes != client.notes:
        paragraphs.append(duplicate.notes)
    if conflict_lines := _describe_conflicts(client, duplicate):
        heading = f"From a duplicate record, merged on {format_date(get_today())}:"
        paragraphs.append("\n".join([heading, *conflict_lines]))
    notes = "\n\n".join(filter(None, paragraphs))
    if len(notes) > MAX_LONG_TEXT_LENGTH:
        raise ConflictError(
            "notes_too_long",
            f"Together, these clients’ notes are over {MAX_LONG_TEXT_LENGTH:,} characters. "
            "Shorten one of them, then merge again.",
        )
    return notes or None


def _describe_conflicts(client: Client, duplicate: Client) -> list[str]:
    """Return a line for each of the duplicate's details that differs from the client's."""
    lines = []
    if normalize_name(client.name) != normalize_name(duplicate.name):
        lines.append(f"Name: {duplicate.name}")
    for field_name, label in LABELS_BY_DETAIL.items():
        kept_value, other_value = getattr(client, field_name), getattr(duplicate, field_name)
        if kept_value and other_value and kept_value != other_value:
            lines.append(f"{label}: {_format_detail(field_name, other_value)}")
    return lines


def _format_detail(field_name: str, value: str | date) -> str:
    if isinstance(value, date):
        return format_date(value)
    return format_phone(value) if field_name == "phone" else value


def _replace_id_in_stored_responses(duplicate_id: uuid.UUID, client_id: uuid.UUID) -> None:
    """Deleting a client finds their stored responses by ID, so these move with the other rows."""
    for record in db.session.scalars(select(IdempotencyRecord)):
        if str(duplicate_id) in record.body:
            record.body = record.body.replace(str(duplicate_id), str(client_id))
