"""Restricts every ORM statement to one therapist's rows."""

import uuid
from dataclasses import dataclass
from functools import cache
from typing import TypeVar
from weakref import WeakKeyDictionary

from flask import g
from sqlalchemy import Executable, ForeignKey, Select, Uuid, bindparam, event, inspect, select
from sqlalchemy.orm import Mapped, ORMExecuteState, Session, mapped_column, with_loader_criteria

from handspan.core.database import Entity, db
from handspan.core.encryption import Cipher
from handspan.core.errors import NotFoundError


@dataclass(frozen=True)
class Scope:
    therapist_id: uuid.UUID
    cipher: Cipher


def set_scope(scope: Scope | None) -> None:
    """The scope lasts as long as the application context, as the session does."""
    g.scope = scope


def find_scope() -> Scope | None:
    scope: Scope | None = g.get("scope")
    return scope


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


def _get_scoped_therapist_id() -> uuid.UUID:
    scope = find_scope()
    return scope.therapist_id if scope else uuid.UUID(int=0)


# Its value is read at each execution, so a filtered statement belongs to no therapist.
_THERAPIST_ID = bindparam("scope_therapist_id", type_=Uuid(), callable_=_get_scoped_therapist_id)
_SCOPE_FILTER = with_loader_criteria(
    TherapistOwned, lambda model: model.therapist_id == _THERAPIST_ID, include_aliases=True
)
# SQLAlchemy traverses each new statement object to find its compiled form. Keeping the filtered
# copy for as long as the original lives spares a module-level statement that traversal.
_filtered_statements: WeakKeyDictionary[Executable, Executable] = WeakKeyDictionary()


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
    if state.statement not in _filtered_statements:
        _filtered_statements[state.statement] = state.statement.options(_SCOPE_FILTER)
    state.statement = _filtered_statements[state.statement]


EntityT = TypeVar("EntityT", bound=Entity)


def get_or_404(model: type[EntityT], entity_id: uuid.UUID) -> EntityT:
    """As `Session.get`, which would build and analyse a new statement at each call."""
    entity: EntityT | None = db.session.identity_map.get(Session.identity_key(model, entity_id))
    if entity is None or inspect(entity).expired:
        entities = db.session.scalars(_build_id_query(model), {"entity_id": entity_id})
        entity = entities.unique().one_or_none()
    if entity is None:
        raise NotFoundError
    return entity


@cache
def _build_id_query(model: type[EntityT]) -> Select[EntityT]:
    return select(model).where(model.id == bindparam("entity_id"))
