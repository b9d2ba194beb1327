import enum
import uuid
from datetime import date, datetime

from pydantic import Field

from handspan.core.schemas import Schema
from handspan.payments.models import PaymentMethod
from handspan.payments.periods import TakingsPeriod

MAX_PERIODS_AGO = 1_000


class TakingsQuery(Schema):
    period: TakingsPeriod = TakingsPeriod.WEEK
    periods_ago: int = Field(default=0, ge=0, le=MAX_PERIODS_AGO)


class TakingsBucket(Schema):
    first_date: date
    last_date: date
    net_pence: int


class MethodTotal(Schema):
    method: PaymentMethod
    net_pence: int
    payment_count: int


class LedgerEntryType(enum.StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"
    MISTAKE = "mistake"


class LedgerEntry(Schema):
    """`amountPence` is negative for a refund, and zero for a payment entered by mistake."""

    type: LedgerEntryType
    payment_id: uuid.UUID
    client_id: uuid.UUID
    client_name: str
    service_name: str
    visit_start: datetime
    method: PaymentMethod
    receipt_number: int | None
    amount_pence: int
    occurred_at: datetime


class UnpaidVisit(Schema):
    appointment_id: uuid.UUID
    client_id: uuid.UUID
    client_name: str
    service_name: str
    start: datetime
    price_pence: int


class UnpaidVisits(Schema):
    """The totals cover every date. `latestVisits` holds the most recent visits only."""

    visit_count: int
    total_pence: int
    latest_visits: list[UnpaidVisit]


class Takings(Schema):
    first_date: date
    last_date: date
    received_pence: int
    refunded_pence: int
    net_pence: int
    payment_count: int
    has_earlier_payments: bool
    buckets: list[TakingsBucket]
    method_totals: list[MethodTotal]
    latest_entries: list[LedgerEntry]
    unpaid: UnpaidVisits
