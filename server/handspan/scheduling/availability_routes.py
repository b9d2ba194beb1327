"""Free times and conflicts for the app's appointment form."""

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.core.scope import get_or_404
from handspan.scheduling.availability import SlotRequest, find_violations, list_free_slots
from handspan.scheduling.conflicts import describe_violation
from handspan.scheduling.inputs import ConflictQuery, FreeTimeQuery, SlotQuery
from handspan.scheduling.models import Appointment, Location, Service
from handspan.scheduling.schemas import ConflictList, FreeTimeList

blueprint = AuthenticatedBlueprint("availability", __name__)


@blueprint.get("/free-times")
@blueprint.input(FreeTimeQuery, location="query")
@blueprint.output(FreeTimeList)
def list_free_times(query_data: FreeTimeQuery) -> FreeTimeList:
    slots = list_free_slots(_build_slot_request(query_data), query_data.date, query_data.date)
    return FreeTimeList(items=slots.get(query_data.date, []), next_cursor=None)


@blueprint.get("/conflicts")
@blueprint.input(ConflictQuery, location="query")
@blueprint.output(ConflictList)
def list_conflicts(query_data: ConflictQuery) -> ConflictList:
    """List the conflicts that booking at `start` would meet."""
    violations = find_violations(_build_slot_request(query_data), query_data.start)
    conflicts = [describe_violation(violation) for violation in violations]
    return ConflictList(items=conflicts, next_cursor=None)


def _build_slot_request(query: SlotQuery) -> SlotRequest:
    appointment_id = query.appointment_id
    return SlotRequest(
        get_or_404(Service, query.service_id),
        get_or_404(Location, query.location_id),
        is_public=False,
        moved_appointment=get_or_404(Appointment, appointment_id) if appointment_id else None,
    )
