"""Time off. Blocks from the external calendar are listed, but are read-only."""

import uuid

from sqlalchemy import select

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.accounts.practice_scope import get_therapist
from handspan.core.clock import get_instant, get_local_date, get_now
from handspan.core.database import db
from handspan.core.errors import ConflictError, InvalidInputError
from handspan.core.scope import get_or_404
from handspan.scheduling.conflicts import CONFLICT_RESPONSES, build_conflict_error
from handspan.scheduling.day_rules import Violation
from handspan.scheduling.inputs import BusyBlockPatch, BusyBlockQuery, NewBusyBlock
from handspan.scheduling.intervals import APPOINTMENT_OVERLAPS_RANGE, build_range_parameters
from handspan.scheduling.models import OCCUPYING_STATUSES, Appointment, BusyBlock, BusyBlockSource
from handspan.scheduling.schemas import BusyBlockList, BusyBlockResponse, ConflictCode

_MAX_LISTED_CONFLICT_COUNT = 20

blueprint = AuthenticatedBlueprint("busy_blocks", __name__)


@blueprint.get("/busy-blocks")
@blueprint.input(BusyBlockQuery, location="query")
@blueprint.output(BusyBlockList)
def list_busy_blocks(query_data: BusyBlockQuery) -> dict[str, object]:
    """List the blocks on or after `startDate`."""
    zone = get_therapist().zone
    start = get_instant(query_data.start_date or get_local_date(get_now(), zone), zone)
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
    json_data.apply_to(block)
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
    appointment_ids = db.session.scalars(
        select(Appointment.id)
        .where(APPOINTMENT_OVERLAPS_RANGE, Appointment.status.in_(OCCUPYING_STATUSES))
        .order_by(Appointment.start)
        .limit(_MAX_LISTED_CONFLICT_COUNT),
        build_range_parameters(block.start, block.end),
    )
    violations = [
        Violation(ConflictCode.APPOINTMENT_OVERLAP, entity_id=appointment_id)
        for appointment_id in appointment_ids
    ]
    if violations:
        raise build_conflict_error(
            "appointment_overlap", "Move or cancel what’s booked first.", violations
        )
