"""Explains broken availability rules to the therapist."""

import uuid
from collections.abc import Sequence
from datetime import datetime
from typing import Any

from handspan.accounts.practice_scope import get_therapist
from handspan.clients.models import Client
from handspan.core.database import db
from handspan.core.errors import ConflictError
from handspan.core.formatting import format_short_day, format_time
from handspan.scheduling.day_rules import Violation
from handspan.scheduling.models import Appointment, BusyBlock, BusyBlockSource
from handspan.scheduling.schemas import Conflict, ConflictCode

_CONFLICT_BODY_SCHEMA = {
    "allOf": [{"$ref": "#/components/schemas/ErrorBody"}],
    "properties": {
        "conflicts": {"type": "array", "items": {"$ref": "#/components/schemas/Conflict"}}
    },
}
CONFLICT_RESPONSES: Any = {
    409: {
        "description": "Conflict",
        "content": {"application/json": {"schema": _CONFLICT_BODY_SCHEMA}},
    }
}
_NON_OVERRIDABLE_CODES = (
    ConflictCode.APPOINTMENT_OVERLAP,
    ConflictCode.BUSY_BLOCK_OVERLAP,
    ConflictCode.NOT_OFFERED,
)


def can_override(violations: Sequence[Violation]) -> bool:
    return all(violation.code not in _NON_OVERRIDABLE_CODES for violation in violations)


def build_conflict_error(code: str, message: str, violations: Sequence[Violation]) -> ConflictError:
    """Build a 409 that lists `violations`. It names clients, so it is never for a public page."""
    conflicts = [
        describe_violation(violation).model_dump(by_alias=True) for violation in violations
    ]
    return ConflictError(code, message, conflicts=conflicts)


def describe_violation(violation: Violation) -> Conflict:
    return Conflict(
        code=violation.code,
        message=_build_message(violation),
        can_override=can_override([violation]),
    )


def _build_message(violation: Violation) -> str:
    code, amount, entity_id = violation
    match code:
        case ConflictCode.APPOINTMENT_OVERLAP:
            return f"Overlaps {_describe_appointment(entity_id)}."
        case ConflictCode.BUSY_BLOCK_OVERLAP:
            return f"Overlaps {_describe_busy_block(entity_id)}."
        case ConflictCode.BREAK:
            return (
                f"Cuts into your {amount}-minute break around {_describe_appointment(entity_id)}."
            )
        case ConflictCode.TRAVEL_TIME:
            neighbour = _describe_appointment(entity_id)
            return f"Cuts into your {amount} minutes of travel time around {neighbour}."
        case ConflictCode.OUTSIDE_OPENING_HOURS:
            return "Falls outside your opening hours at this location."
        case ConflictCode.DAILY_APPOINTMENTS:
            return f"Goes over your limit of {_format_count(amount, 'appointment')} a day."
        case ConflictCode.DAILY_MINUTES:
            return f"Goes over your limit of {_format_minutes(amount)} hands-on a day."
        case ConflictCode.WEEKLY_DAYS:
            return f"Goes over your limit of {_format_count(amount, 'working day')} a week."
        case ConflictCode.NOT_OFFERED:
            return "Isn’t offered on your booking page."


def _describe_appointment(appointment_id: uuid.UUID | None) -> str:
    appointment = db.session.get_one(Appointment, appointment_id)
    client = db.session.get_one(Client, appointment.client_id)
    return f"{client.name}, {_format_interval(appointment.start, appointment.end)}"


def _describe_busy_block(block_id: uuid.UUID | None) -> str:
    block = db.session.get_one(BusyBlock, block_id)
    is_manual = block.source is BusyBlockSource.MANUAL
    subject = "your time off" if is_manual else "an event in your calendar"
    return f"{subject}, {_format_interval(block.start, block.end)}"


def _format_interval(start: datetime, end: datetime) -> str:
    zone = get_therapist().zone
    start, end = start.astimezone(zone), end.astimezone(zone)
    start_text = f"{format_short_day(start)} {format_time(start)}"
    if start.date() == end.date():
        return f"{start_text}–{format_time(end)}"
    return f"{start_text} to {format_short_day(end)} {format_time(end)}"


def _format_count(count: int, noun: str) -> str:
    return f"{count} {noun}{'' if count == 1 else 's'}"


def _format_minutes(total_min: int) -> str:
    hours, minutes = divmod(total_min, 60)
    parts = ((hours, "hour"), (minutes, "minute"))
    return " ".join(_format_count(count, noun) for count, noun in parts if count)
