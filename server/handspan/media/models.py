import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from handspan.clients.models import ClientOwned
from handspan.core.clock import get_now
from handspan.core.database import Base, Entity
from handspan.core.encrypted_fields import Encrypted


class MediaFile(ClientOwned, Entity):
    __tablename__ = "media_files"

    # Set when the file is attached to that appointment's note, which may not be saved yet.
    appointment_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("appointments.id", ondelete="SET NULL"), index=True
    )
    filename_enc: Mapped[bytes]
    content_type: Mapped[str]
    byte_count: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    filename = Encrypted(str)


class PendingFileDeletion(Base):
    """Objects to remove from the file store. It has no foreign key, so it outlives its owner."""

    __tablename__ = "pending_file_deletions"

    key_prefix: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
