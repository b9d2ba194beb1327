"""Restricts every ORM statement to one therapist's rows."""

import uuid
from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import ForeignKey, event
from sqlalchemy.orm import Mapped, ORMExecuteState, Session, mapped_column, with_loader_criteria

from handspan.core.database import Entity, db
from handspan.core.encryption import Cipher
from handspan.core.errors import NotFoundError

_SCOPE_KEY = "scope"


@dataclass(frozen=True)
class Scope:
    therapist_id: uuid.UUID
    cipher: Cipher


def set_scope(scope: Scope | None) -> None:
    db.session.info[_SCOPE_KEY] = scope


def find_scope() -> Scope | None:
    return db.session.info.get(_SCOPE_KEY)


def get_scope() -> Scope:
    scope = find_scope()
    if scope is None:
        raise RuntimeError("the session has no therapist scope; call enter_practice() first")
    return scope


class TherapistOwned:
    """Marks a model whose rows are visible only inside their therapist's scope."""

    therapist_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("therapists.id", ondelete="CASCADE"),
        default=lambda: get_scope().therapist_id,
        sort_order=-1,
    )


@event.listens_for(Session, "do_orm_execute")
def _restrict_to_scope(state: ORMExecuteState) -> None:
    """Filter by the scope's therapist. Without a scope, no owned row matches.

    A lookup across practices, such as by link token or in a periodic task, must opt out with
    `execution_options(all_therapists=True)`.
    """
    if state.is_insert or state.is_column_load or state.is_relationship_load:
        return
    if state.execution_options.get("all_therapists"):
        return
    scope = state.session.info.get(_SCOPE_KEY)
    therapist_id = scope.therapist_id if scope else uuid.UUID(int=0)
    state.statement = state.statement.options(
        with_loader_criteria(
            TherapistOwned, lambda model: model.therapist_id == therapist_id, include_aliases=True
        )
    )


EntityT = TypeVar("EntityT", bound=Entity)


def get_or_404(model: type[EntityT], entity_id: uuid.UUID) -> EntityT:
    entity = db.session.get(model, entity_id)
    if entity is None:
        raise NotFoundError
    return entity
