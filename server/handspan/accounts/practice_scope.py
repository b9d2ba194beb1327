"""Entering a therapist's practice: query scope, data key and row lock."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from typing import TypeVar, TypeVarTuple

from sqlalchemy import ColumnElement, Select, select

from handspan.accounts.models import Therapist
from handspan.core.clock import get_local_date, get_now
from handspan.core.database import db
from handspan.core.encryption import Cipher, unwrap_data_key
from handspan.core.errors import NotFoundError
from handspan.core.scope import Scope, TherapistOwned, get_scope, set_scope

_THERAPIST_KEY = "therapist"
_LOCKING_TRANSACTION_KEY = "locking_transaction"

_ColumnsT = TypeVarTuple("_ColumnsT")
_OwnedT = TypeVar("_OwnedT", bound=TherapistOwned)


def add_therapist_lock(query: Select[*_ColumnsT]) -> Select[*_ColumnsT]:
    """Lock the selected therapist's row FOR NO KEY UPDATE.

    Every write transaction takes this lock before any other. That serialises a practice's writes,
    so a check followed by a write is safe, and it rules out deadlocks between them.
    """
    return query.with_for_update(key_share=True, of=Therapist).execution_options(
        populate_existing=True
    )


def enter_practice(therapist: Therapist, *, is_locked: bool = False) -> None:
    """Scope the session to `therapist`. Pass `is_locked` if its query used add_therapist_lock."""
    data_key = unwrap_data_key(therapist.wrapped_data_key, therapist.id)
    set_scope(Scope(therapist.id, Cipher(data_key)))
    db.session.info[_THERAPIST_KEY] = therapist
    db.session.info[_LOCKING_TRANSACTION_KEY] = (
        db.session().get_transaction() if is_locked else None
    )


def enter_practice_by_id(therapist_id: uuid.UUID, *, lock: bool) -> Therapist:
    query = select(Therapist).where(Therapist.id == therapist_id)
    therapist = db.session.scalar(add_therapist_lock(query) if lock else query)
    if therapist is None:
        raise NotFoundError
    enter_practice(therapist, is_locked=lock)
    return therapist


def open_linked_row(model: type[_OwnedT], has_token: ColumnElement[bool], *, lock: bool) -> _OwnedT:
    """Enter the practice that owns the row behind a link, and return that row."""
    therapist_id = db.session.scalar(
        select(model.therapist_id).where(has_token).execution_options(all_therapists=True)
    )
    if therapist_id is None or enter_practice_by_id(therapist_id, lock=lock).deleted_at:
        raise NotFoundError
    # Read after the lock is held, so that a concurrent change is seen.
    row = db.session.scalar(select(model).where(has_token))
    if row is None:
        raise NotFoundError
    return row


def get_therapist() -> Therapist:
    therapist: Therapist = db.session.info[_THERAPIST_KEY]
    return therapist


def get_today() -> date:
    """Return the current date in the therapist's time zone."""
    return get_local_date(get_now(), get_therapist().zone)


def lock_therapist() -> Therapist:
    """Take the therapist's row lock, unless this transaction already holds it."""
    transaction = db.session().get_transaction()
    if transaction is not None and db.session.info.get(_LOCKING_TRANSACTION_KEY) is transaction:
        return get_therapist()
    return enter_practice_by_id(get_scope().therapist_id, lock=True)


@contextmanager
def open_practice(therapist_id: uuid.UUID, *, lock: bool = True) -> Iterator[Therapist]:
    """Run one transaction in a practice, outside a request. Leaving it detaches all entities."""
    try:
        yield enter_practice_by_id(therapist_id, lock=lock)
        db.session.commit()
    finally:
        db.session.close()
        set_scope(None)
        db.session.info.pop(_THERAPIST_KEY, None)
