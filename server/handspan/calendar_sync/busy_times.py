"""Turns a calendar's changes into busy blocks."""

from dataclasses import dataclass, field

from sqlalchemy import delete, select

from handspan.calendar_sync.appointment_events import get_uid_prefix
from handspan.calendar_sync.errors import CalendarError
from handspan.calendar_sync.expansion import (
    MAX_OCCURRENCE_COUNT,
    Expansion,
    Window,
    expand_schedule,
)
from handspan.calendar_sync.models import ExternalEvent
from handspan.calendar_sync.provider import CalendarChanges
from handspan.calendar_sync.schedules import extract_schedules
from handspan.core.database import db
from handspan.core.scope import get_scope
from handspan.scheduling.models import BusyBlock, BusyBlockSource

_IS_EXTERNAL = BusyBlock.source == BusyBlockSource.EXTERNAL


@dataclass(frozen=True)
class _EventUpdate:
    resource_hash: bytes
    schedule: str
    expansion: Expansion


@dataclass
class BusyTimePlan:
    """Each dictionary is keyed by event key."""

    stored_events: dict[str, ExternalEvent] = field(default_factory=dict)
    updates: dict[str, _EventUpdate] = field(default_factory=dict)
    deleted_keys: set[str] = field(default_factory=set)


def plan_busy_times(changes: CalendarChanges, window: Window, is_new_window: bool) -> BusyTimePlan:
    """Expand the events that changed, and for a new window all others. Needs no row lock."""
    if not (changes.documents or changes.deleted_names or changes.is_complete or is_new_window):
        return BusyTimePlan()
    query = select(ExternalEvent).execution_options(populate_existing=True)
    plan = BusyTimePlan({event.event_key: event for event in db.session.scalars(query)})
    db.session.commit()

    compute_hash = get_scope().cipher.compute_hash
    listed_hashes = set(map(compute_hash, [*changes.documents, *changes.deleted_names]))
    schedules = {
        key: (event.resource_hash, event.schedule)
        for key, event in plan.stored_events.items()
        if not changes.is_complete and event.resource_hash not in listed_hashes
    } | _read_schedules(changes)
    plan.deleted_keys = plan.stored_events.keys() - schedules.keys()

    occurrence_count = 0
    for key, (resource_hash, schedule) in schedules.items():
        event = plan.stored_events.get(key)
        if event and event.schedule == schedule and (event.is_finished or not is_new_window):
            continue
        expansion = expand_schedule(schedule, window)
        occurrence_count += len(expansion.intervals)
        _check_occurrence_count(occurrence_count)
        plan.updates[key] = _EventUpdate(resource_hash, schedule, expansion)
    return plan


def _read_schedules(changes: CalendarChanges) -> dict[str, tuple[bytes, str]]:
    """Return the resource hash and schedule of each event that this practice did not write."""
    compute_hash = get_scope().cipher.compute_hash
    own_uid_prefix = get_uid_prefix()
    return {
        compute_hash(f"{resource_name}\n{uid}").hex(): (compute_hash(resource_name), schedule)
        for resource_name, document in changes.documents.items()
        for uid, schedule in extract_schedules(document).items()
        if not uid.startswith(own_uid_prefix)
    }


def _check_occurrence_count(occurrence_count: int) -> None:
    if occurrence_count > MAX_OCCURRENCE_COUNT:
        raise CalendarError(
            "That calendar has too many events. "
            f"The limit is {MAX_OCCURRENCE_COUNT:,} in a year, counting repeats."
        )


def apply_busy_times(plan: BusyTimePlan) -> None:
    """Call with the therapist's row locked."""
    if not (plan.updates or plan.deleted_keys):
        return
    _replace_busy_blocks(plan)
    for key in plan.deleted_keys:
        db.session.delete(plan.stored_events[key])
    for key, update in plan.updates.items():
        event = plan.stored_events.get(key) or ExternalEvent(event_key=key)
        event.resource_hash = update.resource_hash
        event.schedule = update.schedule
        event.is_finished = update.expansion.is_finished
        event.problem = update.expansion.problem
        db.session.add(event)


def _replace_busy_blocks(plan: BusyTimePlan) -> None:
    """An event that has become unreadable keeps its blocks, like a calendar that cannot be read."""
    intervals_by_key = {
        key: update.expansion.intervals
        for key, update in plan.updates.items()
        if update.expansion.problem is None
    }
    replaced_keys = plan.deleted_keys | intervals_by_key.keys()
    missing_blocks: set[tuple[object, ...]] = {
        (key, start, end) for key, intervals in intervals_by_key.items() for start, end in intervals
    }
    stored_blocks = db.session.execute(
        select(BusyBlock.id, BusyBlock.external_event_id, BusyBlock.start, BusyBlock.end).where(
            _IS_EXTERNAL
        )
    ).all()
    obsolete_ids = []
    for block_id, key, start, end in stored_blocks:
        if (key, start, end) in missing_blocks:
            missing_blocks.remove((key, start, end))
        elif key in replaced_keys:
            obsolete_ids.append(block_id)
    _check_occurrence_count(len(stored_blocks) - len(obsolete_ids) + len(missing_blocks))
    db.session.execute(delete(BusyBlock).where(BusyBlock.id.in_(obsolete_ids)))
    db.session.add_all(
        BusyBlock(external_event_id=key, start=start, end=end, source=BusyBlockSource.EXTERNAL)
        for key, start, end in missing_blocks
    )


def delete_busy_times() -> None:
    db.session.execute(delete(BusyBlock).where(_IS_EXTERNAL))
    db.session.execute(delete(ExternalEvent))
