import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StrictBool, StrictInt

from handspan.core.formatting import format_money
from handspan.core.schemas import Schema
from handspan.payments.models import PaymentMethod, PaymentStatus

MIN_AMOUNT_PENCE = 30
MAX_AMOUNT_PENCE = 500_000


def _require_amount_in_range(amount_pence: int) -> int:
    if amount_pence < MIN_AMOUNT_PENCE:
        raise ValueError(f"The smallest payment is {MIN_AMOUNT_PENCE}p.")
    if amount_pence > MAX_AMOUNT_PENCE:
        raise ValueError(f"The largest payment is {format_money(MAX_AMOUNT_PENCE)}.")
    return amount_pence


class NewPayment(Schema):
    appointment_id: uuid.UUID
    amount_pence: Annotated[
        StrictInt,
        AfterValidator(_require_amount_in_range),
        Field(json_schema_extra={"minimum": MIN_AMOUNT_PENCE, "maximum": MAX_AMOUNT_PENCE}),
    ]
    method: PaymentMethod = PaymentMethod.CARD
    confirm_extra: StrictBool = False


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
    receipt_sent_at: datetime | None
    created_at: datetime
    paid_at: datetime | None
    refunded_at: datetime | None


class CreatedPayment(PaymentResponse):
    """`clientSecret` and `sheetUrl` are null unless the method is card."""

    client_secret: str | None
    sheet_url: str | None
