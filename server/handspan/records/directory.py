"""The client directory: contact details, and the figures that the Clients list shows."""

import uuid
from collections.abc import Callable
from datetime import datetime
from itertools import starmap

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute

from handspan.appointments.outstanding import IS_OUTSTANDING
from handspan.appointments.schemas import PaymentState
from handspan.appointments.summaries import PAYMENT_STATE
from handspan.clients.models import Alert, Client
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.records.schemas import DirectoryEntry, DirectoryPage
from handspan.scheduling.models import Appointment, AppointmentStatus

DIRECTORY_PAGE_SIZE = 5_000

# Builds a condition on a column that holds a client's ID.
ClientFilter = Callable[[InstrumentedAttribute[uuid.UUID]], ColumnElement[bool]]

_IS_COMPLETED = Appointment.status == AppointmentStatus.COMPLETED


def _build_upcoming_condition() -> ColumnElement[bool]:
    is_open = Appointment.status.in_((AppointmentStatus.BOOKED, AppointmentStatus.IN_SESSION))
    return is_open & (Appointment.end > get_now())


def load_directory_page(cursor: uuid.UUID) -> DirectoryPage:
    entries = load_directory_entries(lambda client_id: client_id > cursor)
    is_full = len(entries) == DIRECTORY_PAGE_SIZE
    return DirectoryPage(items=entries, next_cursor=entries[-1].id if is_full else None)


def load_directory_entries(client_filter: ClientFilter) -> list[DirectoryEntry]:
    """Return the first DIRECTORY_PAGE_SIZE entries that match, ordered by ID.

    Each figure is one grouped subquery, which PostgreSQL computes with a hash join. Correlated
    subqueries would probe an index once for each of the practice's appointments.
    """
    visits = (
        select(
            Appointment.client_id,
            func.max(Appointment.start).filter(_IS_COMPLETED).label("last_visit_at"),
            func.min(Appointment.start).filter(_build_upcoming_condition()).label("next_visit_at"),
        )
        .where(client_filter(Appointment.client_id))
        .group_by(Appointment.client_id)
        .subquery()
    )
    amounts_due = (
        select(Appointment.client_id, func.sum(Appointment.price_pence).label("due_pence"))
        .where(
            client_filter(Appointment.client_id),
            IS_OUTSTANDING,
            PAYMENT_STATE == PaymentState.UNPAID,
        )
        .group_by(Appointment.client_id)
        .subquery()
    )
    open_alerts = (
        select(Alert.client_id, func.count().label("alert_count"))
        .where(client_filter(Alert.client_id), Alert.resolved_at.is_(None))
        .group_by(Alert.client_id)
        .subquery()
    )
    rows = db.session.execute(
        select(
            Client.id,
            Client.name_enc,
            Client.email_enc,
            Client.phone_enc,
            Client.created_at,
            Client.archived_at,
            visits.c.last_visit_at,
            visits.c.next_visit_at,
            amounts_due.c.due_pence,
            open_alerts.c.alert_count,
        )
        .outerjoin(visits, visits.c.client_id == Client.id)
        .outerjoin(amounts_due, amounts_due.c.client_id == Client.id)
        .outerjoin(open_alerts, open_alerts.c.client_id == Client.id)
        .where(client_filter(Client.id))
        .order_by(Client.id)
        .limit(DIRECTORY_PAGE_SIZE)
    )
    return list(starmap(_build_entry, rows))


def _build_entry(
    client_id: uuid.UUID,
    name_enc: bytes,
    email_enc: bytes | None,
    phone_enc: bytes | None,
    created_at: datetime,
    archived_at: datetime | None,
    last_visit_at: datetime | None,
    next_visit_at: datetime | None,
    due_pence: int | None,
    alert_count: int | None,
) -> DirectoryEntry:
    return DirectoryEntry(
        id=client_id,
        name=Client.name.decrypt(client_id, name_enc),
        email=Client.email.decrypt(client_id, email_enc),
        phone=Client.phone.decrypt(client_id, phone_enc),
        created_at=created_at,
        archived_at=archived_at,
        last_visit_at=last_visit_at,
        next_visit_at=next_visit_at,
        alert_count=alert_count or 0,
        due_pence=due_pence or 0,
    )
