"""Expands an event's schedule into the intervals that it blocks."""

import math
import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

import recurring_ical_events
from icalendar import Calendar

from handspan.core.clock import get_instant, get_local_date, get_now
from handspan.core.formatting import format_date

PAST_DAY_COUNT = 30
FUTURE_DAY_COUNT = 366
MAX_OCCURRENCE_COUNT = 20_000
_START_DATE = re.compile(r"^BEGIN:VEVENT.*?^DTSTART[^\r\n]*:(\d{8})", re.M | re.S)

Interval = tuple[datetime, datetime]


@dataclass(frozen=True)
class Window:
    start: datetime
    end: datetime
    zone: ZoneInfo


@dataclass(frozen=True)
class Expansion:
    intervals: frozenset[Interval] = frozenset()
    is_finished: bool = False
    problem: str | None = None


class _UnusableEventError(Exception):
    """Its argument completes the sentence "An event was skipped because ..."."""


def build_window(zone: ZoneInfo) -> Window:
    today = get_local_date(get_now(), zone)
    return Window(
        start=get_instant(today - timedelta(days=PAST_DAY_COUNT), zone),
        end=get_instant(today + timedelta(days=FUTURE_DAY_COUNT), zone),
        zone=zone,
    )


def expand_schedule(schedule: str, window: Window) -> Expansion:
    try:
        return _expand_calendar(Calendar.from_ical(schedule), window)
    except _UnusableEventError as error:
        reason = str(error)
    except Exception:
        # The parser and the recurrence library raise many unrelated types for malformed events.
        reason = "its dates or repeat rule couldn’t be read"
    return Expansion(problem=f"{_describe_event(schedule)} was skipped because {reason}.")


def _expand_calendar(calendar: Any, window: Window) -> Expansion:
    events = calendar.walk("VEVENT")
    if not any(map(_is_blocking, events)):
        return Expansion(is_finished=True)
    for event in events:
        _prepare_event(event, window)
    is_recurring = any("RRULE" in event or "RDATE" in event for event in events)
    # Dates and floating times are compared in the query's time zone.
    occurrences = recurring_ical_events.of(calendar).between(
        window.start.astimezone(window.zone), window.end.astimezone(window.zone)
    )
    intervals = {_get_interval(event, window.zone) for event in occurrences if _is_blocking(event)}
    return Expansion(
        intervals=frozenset((start, end) for start, end in intervals if start < end),
        is_finished=not (is_recurring or occurrences)
        and all(_convert_to_instant(event.start, window.zone) < window.start for event in events),
    )


def _is_blocking(event: Any) -> bool:
    return (
        str(event.get("TRANSP")).upper() != "TRANSPARENT"
        and str(event.get("STATUS")).upper() != "CANCELLED"
    )


def _prepare_event(event: Any, window: Window) -> None:
    if "DTSTART" not in event:
        raise _UnusableEventError("it has no start time")
    start = event["DTSTART"].dt
    for rule in event.rrules:
        _check_rule_frequency(rule, _convert_to_instant(start, window.zone), window)
        until = rule.get("UNTIL", [None])[0]
        # The library reads a date-only UNTIL as midnight, which drops the last occurrence.
        if isinstance(start, datetime) and type(until) is date:
            day_end = datetime.combine(until, time(23, 59, 59), start.tzinfo)
            rule["UNTIL"] = [day_end.astimezone(UTC) if start.tzinfo else day_end]


def _check_rule_frequency(rule: Any, start: datetime, window: Window) -> None:
    """Bound the work before expanding: the library generates every occurrence since `start`."""
    frequency = rule["FREQ"][0]
    if rule.get("INTERVAL", [1])[0] < 1:
        raise _UnusableEventError("its repeat rule couldn’t be read")
    time_parts = ("BYHOUR", "BYMINUTE", "BYSECOND")
    daily_count = math.prod(len(rule.get(part, [0])) for part in time_parts)
    if frequency == "HOURLY":
        daily_count *= 24
    total_count = min(daily_count * (window.end - start).days, *rule.get("COUNT", []), math.inf)
    if (
        frequency in ("SECONDLY", "MINUTELY")
        or (frequency == "HOURLY" and "BYSETPOS" in rule)
        or (daily_count > 1 and total_count > MAX_OCCURRENCE_COUNT)
    ):
        raise _UnusableEventError(
            f"it repeats too often (the limit is {MAX_OCCURRENCE_COUNT:,} times)"
        )


def _get_interval(occurrence: Any, zone: ZoneInfo) -> Interval:
    start, end = occurrence["DTSTART"].dt, occurrence["DTEND"].dt
    if type(start) is date and end == start:
        end += timedelta(days=1)
    return _convert_to_instant(start, zone), _convert_to_instant(end, zone)


def _convert_to_instant(value: date, zone: ZoneInfo) -> datetime:
    """Dates and floating times are read in the therapist's `zone`."""
    if not isinstance(value, datetime):
        return get_instant(value, zone)
    return value.replace(tzinfo=value.tzinfo or zone).astimezone(UTC)


def _describe_event(schedule: str) -> str:
    if start_date := _START_DATE.search(schedule):
        with suppress(ValueError):
            return f"An event starting on {format_date(date.fromisoformat(start_date[1]))}"
    return "An event"
