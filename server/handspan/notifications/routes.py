from handspan.accounts.authentication import AuthenticatedBlueprint, get_session_id
from handspan.notifications.devices import save_device_token
from handspan.notifications.history import load_event_page, mark_read_through
from handspan.notifications.schemas import DeviceRegistration, EventList, EventQuery, ReadPosition

blueprint = AuthenticatedBlueprint("notifications", __name__)
BLUEPRINTS = [blueprint]


@blueprint.get("/events")
@blueprint.input(EventQuery, location="query")
@blueprint.output(EventList)
def list_events(query_data: EventQuery) -> EventList:
    return load_event_page(query_data)


@blueprint.post("/events/read")
@blueprint.input(ReadPosition)
@blueprint.output({}, status_code=204)
def mark_events_read(json_data: ReadPosition) -> None:
    mark_read_through(json_data.through_sequence_number)


@blueprint.post("/device-tokens")
@blueprint.input(DeviceRegistration)
@blueprint.output({}, status_code=204)
def register_device_token(json_data: DeviceRegistration) -> None:
    save_device_token(json_data, get_session_id())
