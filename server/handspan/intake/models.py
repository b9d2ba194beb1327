import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from handspan.clients.models import ClientOwned
from handspan.core.clock import get_now
from handspan.core.database import Entity
from handspan.core.encrypted_fields import Encrypted, OptionalEncrypted
from handspan.core.schemas import Schema


class IntakeStatus(enum.StrEnum):
    SENT = "sent"
    COMPLETED = "completed"
    EXPIRED = "expired"


class IntakeAnswer(Schema):
    """An answer, with the section and question wording that the client saw."""

    key: str
    section: str
    question: str
    answer: str
    details: str | None


class IntakeForm(ClientOwned, Entity):
    __tablename__ = "intake_forms"

    appointment_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("appointments.id", ondelete="SET NULL"), index=True
    )
    # A form whose status is SENT is open only until `expires_at`.
    status: Mapped[IntakeStatus] = mapped_column(default=IntakeStatus.SENT)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    token_enc: Mapped[bytes]
    answers_enc: Mapped[bytes | None]
    consent_name_enc: Mapped[bytes | None]
    sent_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    reviewed_at: Mapped[datetime | None]

    token = Encrypted(str)
    answers = OptionalEncrypted(list[IntakeAnswer])
    consent_name = OptionalEncrypted(str)
