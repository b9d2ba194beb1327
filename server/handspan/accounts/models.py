import enum
import uuid
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from handspan.core.clock import get_now
from handspan.core.database import Entity
from handspan.core.encrypted_fields import Encrypted
from handspan.core.link_tokens import build_public_url
from handspan.core.scope import TherapistOwned

BOOKING_SLUG_LENGTHS = range(3, 61)


class SubscriptionStatus(enum.StrEnum):
    ACTIVE = "active"
    PAST_DUE = "past_due"
    INACTIVE = "inactive"


class Therapist(Entity):
    __tablename__ = "therapists"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    practice_name: Mapped[str]
    timezone: Mapped[str] = mapped_column(default="Europe/London")
    booking_slug: Mapped[str] = mapped_column(unique=True)
    subscription_status: Mapped[SubscriptionStatus]
    payment_account_id: Mapped[str | None]
    phone: Mapped[str | None]
    address: Mapped[str | None]
    qualifications: Mapped[str | None]
    membership_number: Mapped[str | None]

    lock_enabled: Mapped[bool] = mapped_column(default=False)
    activity_emails_enabled: Mapped[bool] = mapped_column(default=True)
    client_reminders_enabled: Mapped[bool] = mapped_column(default=True)

    wrapped_data_key: Mapped[bytes]
    change_counter: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # Set when deletion is requested. The row stays until the worker has destroyed the data.
    deleted_at: Mapped[datetime | None]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def booking_url(self) -> str:
        return build_public_url(f"/book/{self.booking_slug}")


class AuthSession(Entity):
    """A signed-in phone. It is read before a scope exists, so it is not `TherapistOwned`."""

    __tablename__ = "auth_sessions"

    therapist_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("therapists.id", ondelete="CASCADE"), index=True
    )
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)


class IdempotencyRecord(TherapistOwned, Entity):
    """The response to a request that carried an Idempotency-Key header."""

    __tablename__ = "idempotency_records"
    __table_args__ = (UniqueConstraint("therapist_id", "key_hash"), Index(None, "created_at"))

    key_hash: Mapped[bytes]
    status_code: Mapped[int]
    body_enc: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    body = Encrypted(str)
