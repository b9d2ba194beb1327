"""The SQLAlchemy base class, the session and commit hooks."""

import enum
import uuid
from collections.abc import Callable
from datetime import datetime
from typing import Any, ClassVar, TypeVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    Text,
    event,
    literal_column,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column

from handspan.core.config import Config

CONNECT_TIMEOUT_SECONDS = 5
_COMMIT_CALLBACKS_KEY = "commit_callbacks"

ValueT = TypeVar("ValueT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    """A row whose ID exists from construction, because ciphertexts are bound to it."""

    __abstract__ = True

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, sort_order=-2)

    def __init__(self, **attributes: object) -> None:
        super().__init__(id=attributes.pop("id", None) or uuid.uuid4(), **attributes)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_database_settings(config: Config) -> dict[str, object]:
    return {
        "SQLALCHEMY_DATABASE_URI": make_url(config.database_url).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "hide_parameters": True,
            "pool_pre_ping": True,
            "connect_args": {
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                # JIT compilation takes longer than any of these queries.
                "options": "-c timezone=UTC -c jit=off",
            },
        },
    }


def inline_enum(member: enum.StrEnum) -> ColumnElement[str]:
    """Write `member` into the SQL text, so that a prepared statement can use a partial index."""
    return literal_column(f"'{member.value}'", Text())


def hide_from_planner(value: ColumnElement[ValueT]) -> ColumnElement[ValueT]:
    """Wrap a range bound in a subquery, so that PostgreSQL reuses a prepared statement's plan.

    It plans every execution again while the actual bounds promise fewer rows than its default
    estimate, and for a short range planning takes longer than running.
    """
    return select(value).scalar_subquery()


def run_after_commit(callback: Callable[[], None]) -> None:
    """Run `callback` once the transaction commits. It must neither raise nor use the session."""
    db.session.info.setdefault(_COMMIT_CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    for callback in session.info.pop(_COMMIT_CALLBACKS_KEY, []):
        callback()


@event.listens_for(Session, "after_rollback")
def _discard_commit_callbacks(session: Session) -> None:
    session.info.pop(_COMMIT_CALLBACKS_KEY, None)
