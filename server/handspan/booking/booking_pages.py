"""The booking page. Its query string holds the choices made so far, so Back undoes one."""

from collections.abc import Sequence
from typing import TypeVar

from flask import Blueprint, Response, request, url_for

from handspan.booking.practices import (
    accepts_bookings,
    enter_practice_by_slug,
    list_offered_locations,
    list_offered_services,
)
from handspan.booking.rendering import PAGE_RATE_LIMIT, build_picker_data, render_page
from handspan.core.rate_limits import limiter
from handspan.scheduling.availability import SlotRequest
from handspan.scheduling.models import Location, Service

blueprint = Blueprint("booking_pages", __name__)

OptionT = TypeVar("OptionT", Service, Location)


@blueprint.get("/book/<slug>")
@limiter.limit(PAGE_RATE_LIMIT)
def show_booking_page(slug: str) -> Response:
    if not accepts_bookings(enter_practice_by_slug(slug, lock=False)):
        return render_page("unavailable")
    services, locations = list_offered_services(), list_offered_locations()
    if not services or not locations:
        return render_page("no_availability")

    service = _find_chosen_option(services, "serviceId")
    location = _find_chosen_option(locations, "locationId")
    option_counts = {"service": len(services), "location": len(locations)}
    choice_steps = [step for step, option_count in option_counts.items() if option_count > 1]
    context = {"steps": [*choice_steps, "time", "details"], "service": service}
    if service is None:
        return render_page("choose_service", services=services, **context)
    if location is None:
        return render_page("choose_location", locations=locations, **context)

    choices = {"serviceId": service.id, "locationId": location.id}
    picker_data = build_picker_data(
        SlotRequest(service, location, is_public=True),
        slots_url=url_for(
            "booking.list_public_slots", slug=slug, serviceId=service.id, locationId=location.id
        ),
        submit_url=url_for("booking.create_public_booking", slug=slug),
        body=choices,
    )
    return render_page("book", location=location, picker_data=picker_data, **context)


def _find_chosen_option(options: Sequence[OptionT], parameter_name: str) -> OptionT | None:
    """Return the only option, or the one whose ID is in the query string."""
    if len(options) == 1:
        return options[0]
    chosen_id = request.args.get(parameter_name)
    return next((option for option in options if str(option.id) == chosen_id), None)
