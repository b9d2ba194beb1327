import enum
import uuid
from datetime import date, datetime, timedelta

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from handspan.clients.models import AlertLevel, ClientOwned
from handspan.core.clock import get_now
from handspan.core.database import Entity
from handspan.core.encrypted_fields import Encrypted, OptionalEncrypted
from handspan.core.link_tokens import build_public_url
from handspan.core.schemas import Schema
from handspan.core.scope import TherapistOwned

LINK_LIFETIME = timedelta(days=14)
# How long a completed form counts as current.
FORM_VALIDITY = timedelta(days=365)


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


class ReportedAlert(Schema):
    """An alert as one form reported it. `alert_id` is the alert that it raised or found open."""

    alert_id: uuid.UUID
    answer_key: str
    level: AlertLevel
    title: str
    details: str | None
    due_date: date | None


class IntakeForm(ClientOwned, Entity):
    __tablename__ = "intake_forms"
    __table_args__ = (Index(None, "therapist_id", "sent_at"),)

    appointment_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("appointments.id", ondelete="SET NULL"), index=True
    )
    # A form whose status is SENT is open only until `expires_at`.
    status: Mapped[IntakeStatus] = mapped_column(default=IntakeStatus.SENT)
    is_automatic: Mapped[bool] = mapped_column(default=False)
    is_emailed: Mapped[bool] = mapped_column(default=False)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    token_enc: Mapped[bytes]
    answers_enc: Mapped[bytes | None]
    reported_alerts_enc: Mapped[bytes | None]
    consent_name_enc: Mapped[bytes | None]
    sent_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    reviewed_at: Mapped[datetime | None]

    token = Encrypted(str)
    answers = OptionalEncrypted(list[IntakeAnswer])
    reported_alerts = OptionalEncrypted(list[ReportedAlert])
    consent_name = OptionalEncrypted(str)

    @property
    def is_open(self) -> bool:
        return self.status is IntakeStatus.SENT and self.expires_at > get_now()

    @property
    def url(self) -> str | None:
        return build_public_url(f"/intake/{self.token}") if self.is_open else None


class CustomQuestionKind(enum.StrEnum):
    TEXT = "text"
    YES_NO = "yes_no"
    CHOICE = "choice"


class CustomQuestion(TherapistOwned, Entity):
    """A question that the therapist added to their form."""

    __tablename__ = "custom_questions"
    __table_args__ = (Index(None, "therapist_id"),)

    position: Mapped[int]
    label: Mapped[str]
    kind: Mapped[CustomQuestionKind]
    options: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_required: Mapped[bool]
