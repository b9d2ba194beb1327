"""The takings report."""

from datetime import date

from sqlalchemy import func, select

from handspan.accounts.practice_scope import get_therapist, get_today
from handspan.clients.models import Client
from handspan.core.clock import get_instant
from handspan.core.database import db, inline_enum
from handspan.payments.ledger import list_daily_totals, list_ledger_entries
from handspan.payments.models import RECEIVED_STATUSES, Payment, PaymentMethod
from handspan.payments.periods import DateRange, compute_date_range, split_into_buckets
from handspan.payments.takings_schemas import (
    MethodTotal,
    Takings,
    TakingsBucket,
    TakingsQuery,
    UnpaidVisit,
    UnpaidVisits,
)
from handspan.scheduling.models import Appointment, AppointmentStatus

LATEST_ROW_COUNT = 20


def resolve_date_range(query: TakingsQuery) -> DateRange:
    return compute_date_range(query.period, get_today(), query.periods_ago)


def build_takings(query: TakingsQuery) -> Takings:
    date_range = resolve_date_range(query)
    totals = list_daily_totals(date_range)
    net_pence = sum(total.net_pence for total in totals)
    received_pence = sum(total.received_pence for total in totals)
    return Takings(
        first_date=date_range.first_date,
        last_date=date_range.last_date,
        received_pence=received_pence,
        refunded_pence=received_pence - net_pence,
        net_pence=net_pence,
        payment_count=sum(total.payment_count for total in totals),
        has_earlier_payments=_has_payment_before(date_range.first_date),
        buckets=[
            TakingsBucket(
                first_date=bucket.first_date,
                last_date=bucket.last_date,
                net_pence=sum(total.net_pence for total in totals if total.local_date in bucket),
            )
            for bucket in split_into_buckets(query.period, date_range)
        ],
        method_totals=[
            MethodTotal(
                method=method,
                net_pence=sum(total.net_pence for total in totals if total.method is method),
                payment_count=sum(
                    total.payment_count for total in totals if total.method is method
                ),
            )
            for method in PaymentMethod
        ],
        latest_entries=list_ledger_entries(date_range, LATEST_ROW_COUNT),
        unpaid=_summarize_unpaid_visits(),
    )


def _has_payment_before(local_date: date) -> bool:
    first_paid_at = db.session.scalar(select(func.min(Payment.paid_at)))
    return first_paid_at is not None and first_paid_at < get_instant(
        local_date, get_therapist().zone
    )


def _summarize_unpaid_visits() -> UnpaidVisits:
    received_payment = select(Payment.id).where(
        Payment.appointment_id == Appointment.id, Payment.status.in_(RECEIVED_STATUSES)
    )
    rows = db.session.execute(
        select(
            Appointment,
            Client,
            func.count().over().label("visit_count"),
            func.sum(Appointment.price_pence).over().label("total_pence"),
        )
        .join(Client, Client.id == Appointment.client_id)
        .where(
            # These two conditions select the partial index, which needs the status inlined.
            Appointment.status == inline_enum(AppointmentStatus.COMPLETED),
            ~Appointment.is_settled,
            Appointment.price_pence > 0,
            ~received_payment.exists(),
        )
        .order_by(Appointment.start.desc())
        .limit(LATEST_ROW_COUNT)
    ).all()
    return UnpaidVisits(
        visit_count=rows[0].visit_count if rows else 0,
        total_pence=rows[0].total_pence if rows else 0,
        latest_visits=[
            UnpaidVisit(
                appointment_id=appointment.id,
                client_id=client.id,
                client_name=client.name,
                service_name=appointment.service_name,
                start=appointment.start,
                price_pence=appointment.price_pence,
            )
            for appointment, client, *_totals in rows
        ],
    )
