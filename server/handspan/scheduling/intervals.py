"""Indexed queries for what overlaps a half-open interval."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, select

from handspan.core.database import db
from handspan.scheduling.models import MAX_DURATION_MIN, Appointment, BusyBlock


def build_appointment_overlap(start: datetime, end: datetime) -> ColumnElement[bool]:
    return and_(
        # Implied by the other two conditions, but it gives the index scan a lower bound.
        Appointment.start > start - timedelta(minutes=MAX_DURATION_MIN),
        Appointment.start < end,
        Appointment.end > start,
    )


def list_busy_blocks(start: datetime, end: datetime) -> Sequence[BusyBlock]:
    query = select(BusyBlock).where(BusyBlock.end > start, BusyBlock.start < end)
    return db.session.scalars(query.order_by(BusyBlock.start)).all()
