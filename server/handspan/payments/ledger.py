"""Money in and out, on the cash basis.

A payment counts on the local date it was paid and a refund on the date it was made, so a refund
never changes a period that has already been reported to HMRC.
"""

import io
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import Subquery, case, literal, select, union_all

from handspan.accounts.practice_scope import get_therapist
from handspan.clients.models import Client
from handspan.core.clock import get_instant, get_local_date
from handspan.core.csv_files import CSV_ENCODING, write_csv
from handspan.core.database import db
from handspan.payments.models import METHOD_LABELS, RECEIVED_STATUSES, Payment
from handspan.payments.periods import DateRange
from handspan.payments.takings_schemas import LedgerEntry, LedgerEntryType
from handspan.scheduling.models import Appointment

_CSV_HEADER = ("Date", "Type", "Receipt", "Client", "Treatment", "Visit date", "Method", "Amount")
_ENTRY_TYPE_LABELS = {
    LedgerEntryType.PAYMENT: "Payment",
    LedgerEntryType.REFUND: "Refund",
    LedgerEntryType.MISTAKE: "Entered by mistake",
}


def build_ledger_subquery(date_range: DateRange) -> Subquery:
    """Select one row for each payment and each refund in `date_range`."""
    zone = get_therapist().zone
    start = get_instant(date_range.first_date, zone)
    end = get_instant(date_range.last_date + timedelta(days=1), zone)
    is_received = Payment.status.in_(RECEIVED_STATUSES)
    shared_columns = (
        Payment.id.label("payment_id"),
        Payment.client_id,
        Payment.appointment_id,
        Payment.method,
        Payment.receipt_number,
    )
    payments = select(
        *shared_columns,
        case(
            (is_received, LedgerEntryType.PAYMENT.value), else_=LedgerEntryType.MISTAKE.value
        ).label("type"),
        case((is_received, Payment.amount_pence), else_=0).label("amount_pence"),
        Payment.paid_at.label("occurred_at"),
    ).where(Payment.paid_at >= start, Payment.paid_at < end)
    refunds = select(
        *shared_columns,
        literal(LedgerEntryType.REFUND.value),
        -Payment.amount_pence,
        Payment.refunded_at,
    ).where(Payment.refunded_at >= start, Payment.refunded_at < end)
    return union_all(payments, refunds).subquery()


def list_ledger_entries(date_range: DateRange, limit: int | None = None) -> list[LedgerEntry]:
    """Return the entries newest first."""
    ledger = build_ledger_subquery(date_range)
    sort_columns = ("occurred_at", "receipt_number", "type")
    # Limiting before the joins keeps their cost independent of the length of the period.
    page = (
        select(ledger)
        .order_by(*(ledger.c[name].desc() for name in sort_columns))
        .limit(limit)
        .subquery()
    )
    rows = db.session.execute(
        select(
            page, Client.name_enc, Appointment.service_name, Appointment.start.label("visit_start")
        )
        .join_from(page, Client, Client.id == page.c.client_id)
        .join(Appointment, Appointment.id == page.c.appointment_id)
        .order_by(*(page.c[name].desc() for name in sort_columns))
    ).mappings()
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
