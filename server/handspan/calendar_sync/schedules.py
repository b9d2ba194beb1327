"""Reduces an iCalendar document to one schedule per event: its times, and none of its text.

This works on content lines, because a parser rejects a whole document for one malformed event.
"""

import re
from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from zoneinfo import available_timezones

_FOLD = re.compile(r"\r?\n[ \t]")
_LINE_BREAK = re.compile(r"\r?\n")
_SCHEDULE_PROPERTY = re.compile(
    r"(DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|SEQUENCE|STATUS|TRANSP)[;:]", re.I
)
_DEFAULT_ZONE_LINE = re.compile(r"^X-WR-TIMEZONE:([^\r\n]+)", re.I | re.M)
_get_standard_zone_ids = cache(available_timezones)


def extract_schedules(document: str) -> dict[str, str]:
    """Return an iCalendar document for each UID, holding the event and its changed occurrences."""
    unfolded_document = _FOLD.sub("", document)
    custom_zones: dict[str, list[str]] = {}
    lines_by_uid: dict[str, list[str]] = defaultdict(list)
    for index, (component_name, lines) in enumerate(_split_components(unfolded_document)):
        if component_name == "VEVENT":
            schedule_lines = filter(_SCHEDULE_PROPERTY.match, lines)
            uid = _find_value(lines, "UID") or f"missing-uid-{index}"
            lines_by_uid[uid] += ["BEGIN:VEVENT", "UID:event", *schedule_lines, "END:VEVENT"]
        elif (zone_id := _find_value(lines, "TZID")) and zone_id not in _get_standard_zone_ids():
            custom_zones[zone_id] = ["BEGIN:VTIMEZONE", *lines, "END:VTIMEZONE"]

    header_lines = ["BEGIN:VCALENDAR"]
    default_zone = _DEFAULT_ZONE_LINE.search(unfolded_document)
    if default_zone and default_zone[1] in _get_standard_zone_ids():
        header_lines.append(default_zone[0])
    return {
        uid: "\r\n".join([*header_lines, *_select_zones(custom_zones, lines), *lines])
        + "\r\nEND:VCALENDAR\r\n"
        for uid, lines in lines_by_uid.items()
    }


def _split_components(document: str) -> Iterator[tuple[str, list[str]]]:
    """Yield each VEVENT and VTIMEZONE with its lines, less alarms. END lines may be missing."""
    component_name: str | None = None
    lines: list[str] = []
    is_in_alarm = False
    for line in _LINE_BREAK.split(document):
        marker = line.rstrip().upper()
        is_start = marker in ("BEGIN:VEVENT", "BEGIN:VTIMEZONE")
        if is_start or marker in ("END:VEVENT", "END:VTIMEZONE", "END:VCALENDAR"):
            if component_name:
                yield component_name, lines
            component_name = marker.removeprefix("BEGIN:") if is_start else None
            lines, is_in_alarm = [], False
        elif marker in ("BEGIN:VALARM", "END:VALARM"):
            is_in_alarm = marker == "BEGIN:VALARM"
        elif component_name and not is_in_alarm:
            lines.append(line.rstrip())


def _find_value(lines: list[str], property_name: str) -> str | None:
    prefixes = (f"{property_name}:", f"{property_name};")
    values = (line.partition(":")[2] for line in lines if line.upper().startswith(prefixes))
    return next(values, None)


def _select_zones(zones: dict[str, list[str]], event_lines: list[str]) -> Iterator[str]:
    for zone_id, zone_lines in zones.items():
        # A comma is escaped in the TZID property but not in the TZID parameter.
        if any(zone_id.replace("\\", "") in line for line in event_lines):
            yield from zone_lines
