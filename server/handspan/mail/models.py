import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from handspan.core.clock import get_now
from handspan.core.database import Entity
from handspan.core.encrypted_fields import Encrypted
from handspan.core.scope import TherapistOwned
from handspan.mail.mailer import MailMessage


class OutboxMessage(TherapistOwned, Entity):
    """An e-mail that has not been delivered yet. Delivery deletes the row."""

    __tablename__ = "outbox_messages"

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    client_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    # Names the subject of a message that a later event can withdraw, such as "reminder:<id>".
    topic: Mapped[str | None]
    message_enc: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    message = Encrypted(MailMessage)
