"""The current time and local-date arithmetic."""

from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

from flask import current_app
from sqlalchemy import DateTime, bindparam


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_now() -> datetime:
    clock: Clock = current_app.extensions["adapters"].clock
    return clock.get_now()


# The clock's time at each execution, for a statement that is built once.
NOW = bindparam("now", type_=DateTime(timezone=True), callable_=get_now)


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def get_instant(local_date: date, zone: ZoneInfo, local_time: time = time.min) -> datetime:
    """Return the UTC instant of a wall-clock time, so that arithmetic on it is elapsed time."""
    return datetime.combine(local_date, local_time, zone).astimezone(UTC)
