import enum
import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from handspan.core.clock import get_now
from handspan.core.database import Entity
from handspan.core.scope import TherapistOwned


class EventType(enum.StrEnum):
    BOOKING_CREATED = "booking_created"
    BOOKING_MOVED = "booking_moved"
    BOOKING_CANCELLED = "booking_cancelled"
    INTAKE_COMPLETED = "intake_completed"


class Event(TherapistOwned, Entity):
    """Something a client did. Rows are inserted under the therapist's lock, so are in order."""

    __tablename__ = "events"
    __table_args__ = (
        Index(None, "therapist_id", "sequence_number"),
        Index("ix_events_unread", "therapist_id", postgresql_where=text("read_at IS NULL")),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    type: Mapped[EventType]
    client_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    appointment_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("appointments.id", ondelete="CASCADE"), index=True
    )
    intake_form_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("intake_forms.id", ondelete="CASCADE"), index=True
    )
    # Copied from the appointment, so that a later move does not rewrite the event.
    start: Mapped[datetime | None]
    previous_start: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    read_at: Mapped[datetime | None]


class DevicePlatform(enum.StrEnum):
    IOS = "ios"
    ANDROID = "android"


class DeviceToken(TherapistOwned, Entity):
    """A registered phone. It is deleted with the session that registered it."""

    __tablename__ = "device_tokens"
    __table_args__ = (UniqueConstraint("therapist_id", "token"),)

    session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    token: Mapped[str]
    platform: Mapped[DevicePlatform]
