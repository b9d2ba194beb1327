import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from handspan.calendar_sync.provider import CalendarSource
from handspan.core.clock import get_now
from handspan.core.database import Entity
from handspan.core.encrypted_fields import Encrypted, OptionalEncrypted
from handspan.core.scope import TherapistOwned


class CalendarConnection(TherapistOwned, Entity):
    __tablename__ = "calendar_connections"
    __table_args__ = (
        Index(None, "therapist_id"),
        Index(
            "uq_calendar_connections_current",
            "therapist_id",
            unique=True,
            postgresql_where=text("disconnected_at IS NULL"),
        ),
    )

    source_enc: Mapped[bytes]
    account_url_enc: Mapped[bytes]
    calendar_name_enc: Mapped[bytes]
    sync_token_enc: Mapped[bytes | None]
    error_enc: Mapped[bytes | None]
    is_revoked: Mapped[bool] = mapped_column(default=False)
    last_sync_at: Mapped[datetime | None]
    next_sync_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    # The therapist's `change_counter` when the worker last started a sync.
    synced_change_counter: Mapped[int] = mapped_column(BigInteger, default=0)
    # The start of the window for which the busy blocks were last computed.
    window_start: Mapped[datetime | None]
    # Set by the one sync that may use the calendar, on the database's clock.
    lease_expires_at: Mapped[datetime | None]
    # Incremented on connect and disconnect, so that a sync in progress discards its results.
    revision: Mapped[int] = mapped_column(default=0)
    # A disconnected row stays only until its pushed events have been removed.
    disconnected_at: Mapped[datetime | None]

    source = Encrypted(CalendarSource)
    # The address that the therapist entered, from which `source.url` was discovered.
    account_url = Encrypted(str)
    calendar_name = Encrypted(str)
    sync_token = OptionalEncrypted(str)
    error = OptionalEncrypted(str)


class ExternalEvent(TherapistOwned, Entity):
    """The times of an external event, kept so that it can be expanded as the window advances."""

    __tablename__ = "external_events"
    __table_args__ = (
        UniqueConstraint("therapist_id", "event_key"),
        Index(
            "ix_external_events_skipped",
            "therapist_id",
            postgresql_where=text("problem IS NOT NULL"),
        ),
    )

    # Keyed hash of the resource name and UID; the `external_event_id` of its busy blocks.
    event_key: Mapped[str]
    resource_hash: Mapped[bytes]
    schedule_enc: Mapped[bytes]
    # True once no later window can contain an occurrence.
    is_finished: Mapped[bool] = mapped_column(default=False)
    # Why the event could not be expanded, in words for the therapist.
    problem: Mapped[str | None]

    schedule = Encrypted(str)


class PushedEvent(TherapistOwned, Entity):
    """An appointment's event that may exist in the external calendar."""

    __tablename__ = "pushed_events"
    __table_args__ = (
        UniqueConstraint("connection_id", "appointment_id"),
        Index(None, "therapist_id"),
    )

    connection_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("calendar_connections.id", ondelete="CASCADE")
    )
    # No foreign key: the row outlives its appointment until the event has been removed.
    appointment_id: Mapped[uuid.UUID]
    # Both describe what the calendar holds. NULL means unknown, so the event is written again.
    start: Mapped[datetime | None]
    content_hash: Mapped[bytes | None]


class CalendarFeed(TherapistOwned, Entity):
    """The private link at which a practice's appointments are published."""

    __tablename__ = "calendar_feeds"
    __table_args__ = (UniqueConstraint("therapist_id"),)

    token_hash: Mapped[bytes] = mapped_column(unique=True)
    token_enc: Mapped[bytes]

    token = Encrypted(str)
