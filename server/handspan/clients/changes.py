"""Moves a client to the end of the changes feed whenever any part of their record changes."""

import uuid
from collections.abc import Iterable

from sqlalchemy import ARRAY, BigInteger, Uuid, bindparam, event, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from handspan.accounts.practice_scope import lock_therapist
from handspan.clients.models import Client, ClientChange, ClientOwned
from handspan.core.database import db

_CHANGED_CLIENT_IDS_KEY = "changed_client_ids"
_CHANGES_TABLE = db.metadata.tables[ClientChange.__tablename__]
_NUMBERED_IDS = (
    func.unnest(bindparam("client_ids", type_=ARRAY(Uuid)))
    .table_valued("client_id", with_ordinality="position")
    .render_derived()
)
_INSERT_STATEMENT = insert(_CHANGES_TABLE).from_select(
    ["therapist_id", "client_id", "sequence_number"],
    select(
        bindparam("therapist_id", type_=Uuid),
        _NUMBERED_IDS.c.client_id,
        bindparam("change_counter", type_=BigInteger) + _NUMBERED_IDS.c.position,
    ),
)
_UPSERT_STATEMENT = _INSERT_STATEMENT.on_conflict_do_update(
    index_elements=["client_id"],
    set_={"sequence_number": _INSERT_STATEMENT.excluded.sequence_number},
)


def mark_clients_changed(client_ids: Iterable[uuid.UUID]) -> None:
    """Record a change made by a bulk statement. Changes to entities are detected on flush."""
    db.session.info.setdefault(_CHANGED_CLIENT_IDS_KEY, set()).update(client_ids)


@event.listens_for(Session, "after_flush")
def _collect_changed_clients(session: Session, _flush_context: object) -> None:
    entities = [*session.new, *session.dirty, *session.deleted]
    mark_clients_changed(entity.id for entity in entities if isinstance(entity, Client))
    mark_clients_changed(entity.client_id for entity in entities if isinstance(entity, ClientOwned))


@event.listens_for(Session, "before_commit")
def _append_changes_to_feed(session: Session) -> None:
    session.flush()
    client_ids = session.info.pop(_CHANGED_CLIENT_IDS_KEY, None)
    if not client_ids:
        return
    # Numbering under the row lock makes feed order equal commit order, which timestamps are not.
    therapist = lock_therapist()
    session.execute(
        _UPSERT_STATEMENT,
        {
            "therapist_id": therapist.id,
            "client_ids": list(client_ids),
            "change_counter": therapist.change_counter,
        },
    )
    therapist.change_counter += len(client_ids)


@event.listens_for(Session, "after_rollback")
def _discard_changes(session: Session) -> None:
    session.info.pop(_CHANGED_CLIENT_IDS_KEY, None)
