import uuid
from datetime import datetime

from handspan.core.schemas import Schema
from handspan.intake.models import IntakeAnswer, IntakeStatus


class IntakeFormResponse(Schema):
    id: uuid.UUID
    client_id: uuid.UUID
    appointment_id: uuid.UUID | None
    status: IntakeStatus
    answers: list[IntakeAnswer] | None
    consent_name: str | None
    sent_at: datetime
    expires_at: datetime
    completed_at: datetime | None
    reviewed_at: datetime | None
