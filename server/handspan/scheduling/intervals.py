"""Indexed conditions for what lies in a half-open range of instants.

Execute a statement that contains one with `build_range_parameters`.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import DateTime, and_, bindparam, select

from handspan.core.database import db, hide_from_planner
from handspan.scheduling.models import MAX_DURATION_MIN, Appointment, BusyBlock

_RANGE_START = hide_from_planner(bindparam("range_start", type_=DateTime(timezone=True)))
_RANGE_END = hide_from_planner(bindparam("range_end", type_=DateTime(timezone=True)))

APPOINTMENT_STARTS_IN_RANGE = and_(
    Appointment.start >= _RANGE_START, Appointment.start < _RANGE_END
)
APPOINTMENT_OVERLAPS_RANGE = and_(
    # Implied by the other two conditions, but it gives the index scan a lower bound.
    Appointment.start > _RANGE_START - timedelta(minutes=MAX_DURATION_MIN),
    Appointment.start < _RANGE_END,
    Appointment.end > _RANGE_START,
)
BUSY_BLOCK_OVERLAPS_RANGE = and_(BusyBlock.end > _RANGE_START, BusyBlock.start < _RANGE_END)
_BUSY_BLOCKS_QUERY = select(BusyBlock).where(BUSY_BLOCK_OVERLAPS_RANGE).order_by(BusyBlock.start)


def build_range_parameters(start: datetime, end: datetime) -> dict[str, datetime]:
    return {"range_start": start, "range_end": end}


def list_busy_blocks(start: datetime, end: datetime) -> Sequence[BusyBlock]:
    return db.session.scalars(_BUSY_BLOCKS_QUERY, build_range_parameters(start, end)).all()
