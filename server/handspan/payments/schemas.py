import uuid
from datetime import datetime

from handspan.core.schemas import Schema
from handspan.payments.models import PaymentMethod, PaymentStatus


class PaymentResponse(Schema):
    id: uuid.UUID
    appointment_id: uuid.UUID
    client_id: uuid.UUID
    amount_pence: int
    currency: str
    method: PaymentMethod
    status: PaymentStatus
    processor_ref: str | None
    failure_reason: str | None
    receipt_number: int | None
    created_at: datetime
    paid_at: datetime | None
    refunded_at: datetime | None
