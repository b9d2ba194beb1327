import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from handspan.clients.models import ClientOwned
from handspan.core.clock import get_now
from handspan.core.database import Entity
from handspan.core.encrypted_fields import Encrypted, OptionalEncrypted
from handspan.core.schemas import Schema
from handspan.core.scope import TherapistOwned
from handspan.soap_notes.body_areas import BodyArea


class Addendum(Schema):
    text: str
    at: datetime


class SoapNote(ClientOwned, Entity):
    """A database trigger rejects any change to a signed note's content."""

    __tablename__ = "soap_notes"

    appointment_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("appointments.id", ondelete="CASCADE"), unique=True
    )
    version: Mapped[int] = mapped_column(default=1)
    subjective_enc: Mapped[bytes]
    objective_enc: Mapped[bytes]
    assessment_enc: Mapped[bytes]
    plan_enc: Mapped[bytes]
    body_areas_enc: Mapped[bytes]
    pain_score_enc: Mapped[bytes | None]
    pain_score_after_enc: Mapped[bytes | None]
    addenda_enc: Mapped[bytes]
    updated_at: Mapped[datetime] = mapped_column(default=get_now)
    signed_at: Mapped[datetime | None]
    signed_by: Mapped[str | None]

    subjective = Encrypted(str)
    objective = Encrypted(str)
    assessment = Encrypted(str)
    plan = Encrypted(str)
    body_areas = Encrypted(list[BodyArea])
    pain_score = OptionalEncrypted(int)
    pain_score_after = OptionalEncrypted(int)
    addenda = Encrypted(list[Addendum])


class PhraseSet(TherapistOwned, Entity):
    """A therapist's one-tap phrases. Without a row, the default phrases apply."""

    __tablename__ = "phrase_sets"
    __table_args__ = (UniqueConstraint("therapist_id"),)

    phrases_by_field_enc: Mapped[bytes]

    phrases_by_field = Encrypted(dict[str, list[str]])
