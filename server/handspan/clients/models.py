import enum
import uuid
from datetime import date, datetime

from sqlalchemy import BigInteger, ForeignKey, Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from handspan.core.clock import get_now
from handspan.core.database import Base, Entity
from handspan.core.encrypted_fields import Encrypted, OptionalEncrypted
from handspan.core.scope import TherapistOwned


class Client(TherapistOwned, Entity):
    __tablename__ = "clients"
    __table_args__ = (Index(None, "therapist_id", "name_hash"),)

    # Keyed hash of the normalised name. Set the name through `matching.set_client_name`.
    name_hash: Mapped[bytes]
    name_enc: Mapped[bytes]
    email_enc: Mapped[bytes | None]
    phone_enc: Mapped[bytes | None]
    dob_enc: Mapped[bytes | None]
    notes_enc: Mapped[bytes | None]
    address_enc: Mapped[bytes | None]
    access_notes_enc: Mapped[bytes | None]
    emergency_contact_enc: Mapped[bytes | None]
    gp_enc: Mapped[bytes | None]
    preferences_enc: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    archived_at: Mapped[datetime | None]

    name = Encrypted(str)
    email = OptionalEncrypted(str)
    phone = OptionalEncrypted(str)
    dob = OptionalEncrypted(date)
    notes = OptionalEncrypted(str)
    address = OptionalEncrypted(str)
    access_notes = OptionalEncrypted(str)
    emergency_contact = OptionalEncrypted(str)
    gp = OptionalEncrypted(str)
    preferences = OptionalEncrypted(str)


class ClientOwned(TherapistOwned):
    """Marks a model that is part of a client's record, and so of the changes feed."""

    client_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


def build_client_index() -> Index:
    """For a long table with another index on `therapist_id`.

    Without it, PostgreSQL finds a client's rows by intersecting them with all the practice's.
    """
    return Index(None, "therapist_id", "client_id")


class AlertLevel(enum.StrEnum):
    POSTPONE = "postpone"
    ALLERGY = "allergy"
    CHECK_FIRST = "check_first"
    ADAPT = "adapt"


class Alert(ClientOwned, Entity):
    __tablename__ = "alerts"

    level_enc: Mapped[bytes]
    title_enc: Mapped[bytes]
    details_enc: Mapped[bytes | None]
    due_date_enc: Mapped[bytes | None]
    question_key_enc: Mapped[bytes | None]
    intake_form_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("intake_forms.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    resolved_at: Mapped[datetime | None]

    level = Encrypted(AlertLevel)
    title = Encrypted(str)
    details = OptionalEncrypted(str)
    # Set on a pregnancy alert, whose current week is derived from it.
    due_date = OptionalEncrypted(date)
    # The intake question that raised the alert; None if the therapist added it.
    question_key = OptionalEncrypted(str)


class ClientChange(TherapistOwned, Base):
    """A client's latest position in the changes feed. It outlives the client, as a tombstone."""

    __tablename__ = "client_changes"
    __table_args__ = (
        PrimaryKeyConstraint("client_id"),
        Index(None, "therapist_id", "sequence_number", unique=True),
    )

    client_id: Mapped[uuid.UUID]
    sequence_number: Mapped[int] = mapped_column(BigInteger)
