import uuid
from datetime import datetime

from handspan.core.schemas import Schema


class MediaFileResponse(Schema):
    id: uuid.UUID
    client_id: uuid.UUID
    appointment_id: uuid.UUID | None
    filename: str
    content_type: str
    byte_count: int
    created_at: datetime
