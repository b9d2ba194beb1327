import uuid
from datetime import datetime

from handspan.core.schemas import Schema
from handspan.soap_notes.models import Addendum


class SoapNoteResponse(Schema):
    id: uuid.UUID
    appointment_id: uuid.UUID
    client_id: uuid.UUID
    version: int
    subjective: str
    objective: str
    assessment: str
    plan: str
    body_areas: list[str]
    pain_score: int | None
    pain_score_after: int | None
    addenda: list[Addendum]
    updated_at: datetime
    signed_at: datetime | None
    signed_by: str | None
