import enum
import uuid
from datetime import datetime, time

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Index,
    PrimaryKeyConstraint,
    column,
    false,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from handspan.clients.models import ClientOwned, build_client_index
from handspan.core.clock import get_now
from handspan.core.database import Base, Entity
from handspan.core.encrypted_fields import OptionalEncrypted
from handspan.core.scope import TherapistOwned

MAX_DURATION_MIN = 240


class LocationType(enum.StrEnum):
    CLINIC = "clinic"
    MOBILE = "mobile"
    HOME = "home"


class OpeningHours(Entity):
    __tablename__ = "opening_hours"

    location_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("locations.id", ondelete="CASCADE"), index=True
    )
    weekday: Mapped[int]
    start: Mapped[time]
    end: Mapped[time]


class Location(TherapistOwned, Entity):
    __tablename__ = "locations"
    __table_args__ = (Index(None, "therapist_id"),)

    name: Mapped[str]
    type: Mapped[LocationType]
    address: Mapped[str | None]
    travel_buffer_min: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    opening_hours: Mapped[list[OpeningHours]] = relationship(
        cascade="all, delete-orphan",
        lazy="joined",
        order_by=(OpeningHours.weekday, OpeningHours.start),
    )


class Service(TherapistOwned, Entity):
    __tablename__ = "services"
    __table_args__ = (Index(None, "therapist_id"),)

    name: Mapped[str]
    duration_min: Mapped[int]
    price_pence: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class WellbeingLimit(TherapistOwned, Base):
    __tablename__ = "wellbeing_limits"
    __table_args__ = (PrimaryKeyConstraint("therapist_id"),)

    max_appointments_per_day: Mapped[int | None]
    max_minutes_per_day: Mapped[int | None]
    min_break_min: Mapped[int]
    max_days_per_week: Mapped[int | None]


class AppointmentStatus(enum.StrEnum):
    BOOKED = "booked"
    IN_SESSION = "in_session"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


OCCUPYING_STATUSES = (
    AppointmentStatus.BOOKED,
    AppointmentStatus.IN_SESSION,
    AppointmentStatus.COMPLETED,
)


class AppointmentSource(enum.StrEnum):
    APP = "app"
    BOOKING_PAGE = "booking_page"


def compute_duration_min(start: datetime, end: datetime) -> int:
    return int((end - start).total_seconds()) // 60


class Appointment(ClientOwned, Entity):
    __tablename__ = "appointments"
    __table_args__ = (
        CheckConstraint('start < "end"', name="interval_not_empty"),
        ExcludeConstraint(
            ("therapist_id", "="),
            (func.tstzrange(column("start"), column("end")), "&&"),
            where=text("status IN ('booked', 'in_session', 'completed')"),
            name="ex_appointments_overlap",
        ),
        Index(None, "therapist_id", "start"),
        build_client_index(),
        Index(
            "uq_appointments_in_session",
            "therapist_id",
            unique=True,
            postgresql_where=text("status = 'in_session'"),
        ),
        Index("ix_appointments_booked_start", "start", postgresql_where=text("status = 'booked'")),
        Index(
            "ix_appointments_outstanding",
            "therapist_id",
            "start",
            postgresql_where=text("status = 'completed' AND NOT is_settled"),
        ),
    )

    service_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("services.id"), index=True)
    location_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("locations.id"), index=True)
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.BOOKED)
    source: Mapped[AppointmentSource]
    limit_override: Mapped[bool] = mapped_column(default=False)
    late_cancellation: Mapped[bool] = mapped_column(default=False)
    # True once the note is signed and no payment is due. See `appointments.outstanding`.
    is_settled: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    # Copied at booking, so that editing a service or a location leaves the appointment unchanged.
    service_name: Mapped[str]
    price_pence: Mapped[int]
    location_name: Mapped[str]
    location_type: Mapped[LocationType]
    travel_buffer_min: Mapped[int]

    session_started_at: Mapped[datetime | None]
    # The start of the running interval; NULL while the session is paused or not in progress.
    session_resumed_at: Mapped[datetime | None]
    # The total of the intervals that have ended.
    session_elapsed_sec: Mapped[int] = mapped_column(default=0)

    # When the reminder is due; NULL if none is to be sent, or once it has been queued.
    reminder_due_at: Mapped[datetime | None] = mapped_column(index=True)
    manage_token_hash: Mapped[bytes | None] = mapped_column(unique=True)
    manage_token_enc: Mapped[bytes | None]
    # The iCalendar SEQUENCE of the latest invitation sent to the client.
    invitation_sequence: Mapped[int] = mapped_column(default=0, server_default="0")
    # Keyed hash of the booking page's request, by which a repeat of it is recognised.
    booking_request_hash: Mapped[bytes | None]

    note_enc: Mapped[bytes | None]
    address_enc: Mapped[bytes | None]
    access_notes_enc: Mapped[bytes | None]
    booking_phone_enc: Mapped[bytes | None]

    manage_token = OptionalEncrypted(str)
    note = OptionalEncrypted(str)
    # The clinic's address at booking, or the address that the client supplied.
    address = OptionalEncrypted(str)
    access_notes = OptionalEncrypted(str)
    # A phone number from the booking page that differs from the client's, until it is accepted.
    booking_phone = OptionalEncrypted(str)

    @property
    def duration_min(self) -> int:
        return compute_duration_min(self.start, self.end)


class BusyBlockSource(enum.StrEnum):
    MANUAL = "manual"
    EXTERNAL = "external"


class BusyBlock(TherapistOwned, Entity):
    __tablename__ = "busy_blocks"
    __table_args__ = (
        CheckConstraint('start < "end"', name="interval_not_empty"),
        Index(None, "therapist_id", "end"),
        Index(
            "ix_busy_blocks_interval",
            "therapist_id",
            text('tstzrange(start, "end")'),
            postgresql_using="gist",
        ),
    )

    start: Mapped[datetime]
    end: Mapped[datetime]
    source: Mapped[BusyBlockSource]
    external_event_id: Mapped[str | None]
    label_enc: Mapped[bytes | None]

    label = OptionalEncrypted(str)
