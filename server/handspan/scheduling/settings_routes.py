"""Locations, services and wellbeing limits."""

import uuid
from typing import Any

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.core.database import db
from handspan.core.scope import get_or_404
from handspan.scheduling.catalog import load_locations, load_services
from handspan.scheduling.inputs import (
    LimitsPatch,
    LocationPatch,
    NewLocation,
    NewService,
    ServicePatch,
)
from handspan.scheduling.limits import load_limits
from handspan.scheduling.models import Location, OpeningHours, Service, WellbeingLimit
from handspan.scheduling.schemas import (
    LimitsResponse,
    LocationList,
    LocationResponse,
    ServiceList,
    ServiceResponse,
)

blueprint = AuthenticatedBlueprint("scheduling_settings", __name__)


@blueprint.get("/locations")
@blueprint.output(LocationList)
def list_locations() -> dict[str, object]:
    return {"items": load_locations(), "next_cursor": None}


@blueprint.post("/locations")
@blueprint.input(NewLocation)
@blueprint.output(LocationResponse, status_code=201)
def create_location(json_data: NewLocation) -> Location:
    location = Location()
    _assign_location_fields(location, json_data.model_dump())
    db.session.add(location)
    return location


@blueprint.patch("/locations/<uuid:location_id>")
@blueprint.input(LocationPatch)
@blueprint.output(LocationResponse)
def update_location(location_id: uuid.UUID, json_data: LocationPatch) -> Location:
    location = get_or_404(Location, location_id)
    _assign_location_fields(location, json_data.model_dump(exclude_unset=True))
    return location


@blueprint.get("/services")
@blueprint.output(ServiceList)
def list_services() -> dict[str, object]:
    return {"items": load_services(), "next_cursor": None}


@blueprint.post("/services")
@blueprint.input(NewService)
@blueprint.output(ServiceResponse, status_code=201)
def create_service(json_data: NewService) -> Service:
    service = Service(**json_data.model_dump())
    db.session.add(service)
    return service


@blueprint.patch("/services/<uuid:service_id>")
@blueprint.input(ServicePatch)
@blueprint.output(ServiceResponse)
def update_service(service_id: uuid.UUID, json_data: ServicePatch) -> Service:
    service = get_or_404(Service, service_id)
    json_data.apply_to(service)
    return service


@blueprint.get("/limits")
@blueprint.output(LimitsResponse)
def get_limits() -> WellbeingLimit:
    return load_limits()


@blueprint.patch("/limits")
@blueprint.input(LimitsPatch)
@blueprint.output(LimitsResponse)
def update_limits(json_data: LimitsPatch) -> WellbeingLimit:
    limits = load_limits()
    json_data.apply_to(limits)
    db.session.add(limits)
    return limits


def _assign_location_fields(location: Location, fields: dict[str, Any]) -> None:
    if "opening_hours" in fields:
        fields["opening_hours"] = [OpeningHours(**hours) for hours in fields["opening_hours"]]
    for name, value in fields.items():
        setattr(location, name, value)
