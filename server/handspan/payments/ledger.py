"""Money in and out, on the cash basis.

A payment counts on the local date it was paid and a refund on the date it was made, so a refund
never changes a period that has already been reported to HMRC.
"""

import io
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import Date, Integer, bindparam, case, cast, func, literal, select, union_all

from handspan.accounts.practice_scope import get_therapist
from handspan.clients.models import Client
from handspan.core.clock import get_instant, get_local_date
from handspan.core.csv_files import CSV_ENCODING, write_csv
from handspan.core.database import db
from handspan.payments.models import METHOD_LABELS, RECEIVED_STATUSES, Payment, PaymentMethod
from handspan.payments.periods import DateRange
from handspan.payments.takings_schemas import LedgerEntry, LedgerEntryType
from handspan.scheduling.models import Appointment

_CSV_HEADER = (
    "Date",
    "Type",
    "Receipt",
    "Client",
    "Treatment",
    "Visit date",
    "Method",
    "Amount (£)",
)
_ENTRY_TYPE_LABELS = {
    LedgerEntryType.PAYMENT: "Payment",
    LedgerEntryType.REFUND: "Refund",
    LedgerEntryType.MISTAKE: "Entered by mistake",
}

# These statements are built once, because building a subquery costs more than running it.
_IS_RECEIVED = Payment.status.in_(RECEIVED_STATUSES)
_SHARED_COLUMNS = (
    Payment.id.label("payment_id"),
    Payment.client_id,
    Payment.appointment_id,
    Payment.method,
    Payment.receipt_number,
)
_PAYMENTS = select(
    *_SHARED_COLUMNS,
    case((_IS_RECEIVED, LedgerEntryType.PAYMENT.value), else_=LedgerEntryType.MISTAKE.value).label(
        "type"
    ),
    case((_IS_RECEIVED, Payment.amount_pence), else_=0).label("amount_pence"),
    Payment.paid_at.label("occurred_at"),
).where(Payment.paid_at >= bindparam("start"), Payment.paid_at < bindparam("end"))
_REFUNDS = select(
    *_SHARED_COLUMNS,
    literal(LedgerEntryType.REFUND.value),
    -Payment.amount_pence,
    Payment.refunded_at,
).where(Payment.refunded_at >= bindparam("start"), Payment.refunded_at < bindparam("end"))
_LEDGER = union_all(_PAYMENTS, _REFUNDS).subquery()

_LOCAL_DATE = cast(func.timezone(bindparam("timezone"), _LEDGER.c.occurred_at), Date).label(
    "local_date"
)
_DAILY_TOTALS = select(
    _LOCAL_DATE,
    _LEDGER.c.method,
    func.sum(_LEDGER.c.amount_pence),
    func.sum(func.greatest(_LEDGER.c.amount_pence, 0)),
    func.count().filter(_LEDGER.c.type == LedgerEntryType.PAYMENT.value),
).group_by(_LOCAL_DATE, _LEDGER.c.method)

_SORT_COLUMN_NAMES = ("occurred_at", "receipt_number", "type")
# Limiting before the joins keeps their cost independent of the length of the period.
_LATEST = (
    select(_LEDGER)
    .order_by(*(_LEDGER.c[name].desc() for name in _SORT_COLUMN_NAMES))
    .limit(bindparam("limit", type_=Integer))
    .subquery()
)
_ENTRIES = (
    select(
        _LATEST, Client.name_enc, Appointment.service_name, Appointment.start.label("visit_start")
    )
    .join_from(_LATEST, Client, Client.id == _LATEST.c.client_id)
    .join(Appointment, Appointment.id == _LATEST.c.appointment_id)
    .order_by(*(_LATEST.c[name].desc() for name in _SORT_COLUMN_NAMES))
)


class DailyTotal(NamedTuple):
    local_date: date
    method: PaymentMethod
    net_pence: int
    received_pence: int
    payment_count: int


def _build_range_parameters(date_range: DateRange) -> dict[str, object]:
    zone = get_therapist().zone
    return {
        "start": get_instant(date_range.first_date, zone),
        "end": get_instant(date_range.last_date + timedelta(days=1), zone),
    }


def list_daily_totals(date_range: DateRange) -> list[DailyTotal]:
    """Return one total for each local date and method that has an entry."""
    parameters = _build_range_parameters(date_range) | {"timezone": get_therapist().timezone}
    return [DailyTotal(*row) for row in db.session.execute(_DAILY_TOTALS, parameters)]


def list_ledger_entries(date_range: DateRange, limit: int | None = None) -> list[LedgerEntry]:
    """Return the entries newest first."""
    parameters = _build_range_parameters(date_range) | {"limit": limit}
    rows = db.session.execute(_ENTRIES, parameters).mappings()
    return [
        LedgerEntry.model_validate(
            {**row, "client_name": Client.name.decrypt(row["client_id"], row["name_enc"])}
        )
        for row in rows
    ]


def build_ledger_csv(date_range: DateRange) -> bytes:
    """Return the entries oldest first. The Amount column, in pounds, sums to the net takings."""
    zone = get_therapist().zone
    rows = [
        (
            get_local_date(entry.occurred_at, zone),
            _ENTRY_TYPE_LABELS[entry.type],
            entry.receipt_number,
            entry.client_name,
            entry.service_name,
            get_local_date(entry.visit_start, zone),
            METHOD_LABELS[entry.method],
            Decimal(entry.amount_pence).scaleb(-2),
        )
        for entry in reversed(list_ledger_entries(date_range))
    ]
    output = io.StringIO(newline="")
    write_csv(output, [_CSV_HEADER, *rows])
    return output.getvalue().encode(CSV_ENCODING)
