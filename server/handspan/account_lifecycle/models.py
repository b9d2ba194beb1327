import enum
from datetime import datetime

from sqlalchemy import BigInteger, Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from handspan.core.clock import get_now
from handspan.core.database import Base, Entity
from handspan.core.scope import TherapistOwned


class PasswordResetLink(TherapistOwned, Entity):
    __tablename__ = "password_reset_links"
    __table_args__ = (Index(None, "therapist_id"),)

    token_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class ExportStatus(enum.StrEnum):
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"


class PracticeExport(TherapistOwned, Entity):
    """A ZIP archive of the practice. The row stays until the worker has deleted its objects."""

    __tablename__ = "practice_exports"
    __table_args__ = (Index(None, "therapist_id"),)

    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.BUILDING)
    # The position in the changes feed up to which the export's stored objects are current.
    sequence_number: Mapped[int] = mapped_column(BigInteger, default=0)
    progress_percent: Mapped[int] = mapped_column(default=0)
    # Attempts since the last checkpoint. Counted when one starts, so that a crash counts too.
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
    part_count: Mapped[int] = mapped_column(default=0)
    byte_count: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]


class AccountDeletion(TherapistOwned, Base):
    """An account that is waiting for the worker to destroy its data."""

    __tablename__ = "account_deletions"
    __table_args__ = (PrimaryKeyConstraint("therapist_id"),)

    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
