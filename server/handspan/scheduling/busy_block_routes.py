"""Time off. Blocks from the external calendar are listed, but are read-only."""

import uuid

from sqlalchemy import Select, select

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.accounts.practice_scope import get_therapist, get_today
from handspan.core.clock import get_instant
from handspan.core.database import db
from handspan.core.errors import ConflictError, InvalidInputError
from handspan.core.scope import get_or_404
from handspan.scheduling.conflicts import CONFLICT_RESPONSES, build_conflict_error
from handspan.scheduling.day_rules import Violation
from handspan.scheduling.inputs import BusyBlockPatch, BusyBlockQuery, NewBusyBlock
from handspan.scheduling.intervals import (
    APPOINTMENT_OVERLAPS_RANGE,
    BUSY_BLOCK_OVERLAPS_RANGE,
    build_range_parameters,
)
from handspan.scheduling.models import OCCUPYING_STATUSES, Appointment, BusyBlock, BusyBlockSource
from handspan.scheduling.schemas import BusyBlockList, BusyBlockResponse, ConflictCode

_MAX_LISTED_CONFLICT_COUNT = 20
_APPOINTMENT_IDS = (
    select(Appointment.id)
    .where(APPOINTMENT_OVERLAPS_RANGE, Appointment.status.in_(OCCUPYING_STATUSES))
    .order_by(Appointment.start)
)
# Time off may cover an external event, which the therapist cannot remove in the app.
_MANUAL_BLOCK_IDS = (
    select(BusyBlock.id)
    .where(BUSY_BLOCK_OVERLAPS_RANGE, BusyBlock.source == BusyBlockSource.MANUAL)
    .order_by(BusyBlock.start)
)

blueprint = AuthenticatedBlueprint("busy_blocks", __name__)


@blueprint.get("/busy-blocks")
@blueprint.input(BusyBlockQuery, location="query")
@blueprint.output(BusyBlockList)
def list_busy_blocks(query_data: BusyBlockQuery) -> dict[str, object]:
    """List the blocks on or after `startDate`."""
    zone = get_therapist().zone
    start = get_instant(query_data.start_date or get_today(), zone)
    query = select(BusyBlock).where(BusyBlock.end > start).order_by(BusyBlock.start)
    return {"items": db.session.scalars(query).all(), "next_cursor": None}


@blueprint.post("/busy-blocks")
@blueprint.input(NewBusyBlock)
@blueprint.output(BusyBlockResponse, status_code=201)
@blueprint.doc(responses=CONFLICT_RESPONSES)
def create_busy_block(json_data: NewBusyBlock) -> BusyBlock:
    block = BusyBlock(source=BusyBlockSource.MANUAL, **json_data.model_dump())
    _validate_interval(block)
    db.session.add(block)
    return block


@blueprint.patch("/busy-blocks/<uuid:block_id>")
@blueprint.input(BusyBlockPatch)
@blueprint.output(BusyBlockResponse)
@blueprint.doc(responses=CONFLICT_RESPONSES)
def update_busy_block(block_id: uuid.UUID, json_data: BusyBlockPatch) -> BusyBlock:
    block = _get_manual_block(block_id)
    previous_interval = (block.start, block.end)
    json_data.apply_to(block)
    if (block.start, block.end) != previous_interval:
        _validate_interval(block)
    return block


@blueprint.delete("/busy-blocks/<uuid:block_id>")
@blueprint.output({}, status_code=204)
def delete_busy_block(block_id: uuid.UUID) -> None:
    db.session.delete(_get_manual_block(block_id))


def _get_manual_block(block_id: uuid.UUID) -> BusyBlock:
    block = get_or_404(BusyBlock, block_id)
    if block.source is not BusyBlockSource.MANUAL:
        raise ConflictError("external_block", "This event is from your calendar. Change it there.")
    return block


def _validate_interval(block: BusyBlock) -> None:
    if block.end <= block.start:
        raise InvalidInputError({"end": "The end must be after the start."})
    _reject_overlaps(
        block,
        _APPOINTMENT_IDS,
        ConflictCode.APPOINTMENT_OVERLAP,
        "Move or cancel what’s booked first.",
    )
    _reject_overlaps(
        block,
        _MANUAL_BLOCK_IDS.where(BusyBlock.id != block.id),
        ConflictCode.BUSY_BLOCK_OVERLAP,
        "You already have time off then. Change that instead.",
    )


def _reject_overlaps(
    block: BusyBlock, id_query: Select[uuid.UUID], code: ConflictCode, message: str
) -> None:
    entity_ids = db.session.scalars(
        id_query.limit(_MAX_LISTED_CONFLICT_COUNT), build_range_parameters(block.start, block.end)
    )
    if violations := [Violation(code, entity_id=entity_id) for entity_id in entity_ids]:
        raise build_conflict_error(code, message, violations)
