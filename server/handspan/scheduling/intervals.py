"""Indexed queries for what overlaps a half-open interval."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import DateTime, and_, bindparam, select

from handspan.core.database import db
from handspan.scheduling.models import MAX_DURATION_MIN, Appointment, BusyBlock

_RANGE_START = bindparam("range_start", type_=DateTime(timezone=True))
_RANGE_END = bindparam("range_end", type_=DateTime(timezone=True))

# Execute a statement that contains it with `build_range_parameters`.
APPOINTMENT_OVERLAPS_RANGE = and_(
    # Implied by the other two conditions, but it gives the index scan a lower bound.
    Appointment.start > _RANGE_START - timedelta(minutes=MAX_DURATION_MIN),
    Appointment.start < _RANGE_END,
    Appointment.end > _RANGE_START,
)
_BUSY_BLOCKS_QUERY = (
    select(BusyBlock)
    .where(BusyBlock.end > _RANGE_START, BusyBlock.start < _RANGE_END)
    .order_by(BusyBlock.start)
)


def build_range_parameters(start: datetime, end: datetime) -> dict[str, datetime]:
    return {_RANGE_START.key: start, _RANGE_END.key: end}


def list_busy_blocks(start: datetime, end: datetime) -> Sequence[BusyBlock]:
    return db.session.scalars(_BUSY_BLOCKS_QUERY, build_range_parameters(start, end)).all()
