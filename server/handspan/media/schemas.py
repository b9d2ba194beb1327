import uuid
from datetime import datetime

from apiflask.fields import UploadFile

from handspan.core.schemas import Schema


class NewMediaFile(Schema):
    file: UploadFile
    client_id: uuid.UUID
    # Attaches the file to this appointment's note.
    appointment_id: uuid.UUID | None = None


class MediaFileResponse(Schema):
    id: uuid.UUID
    client_id: uuid.UUID
    appointment_id: uuid.UUID | None
    filename: str
    content_type: str
    byte_count: int
    created_at: datetime
