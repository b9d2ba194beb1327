from flask import request

from handspan.appointment_mail.manage_links import build_manage_url
from handspan.booking import booking_pages, manage_pages
from handspan.booking.practices import (
    enter_practice_by_slug,
    list_window_slots,
    load_slot_request,
    require_online_booking,
)
from handspan.booking.rendering import PAGE_RATE_LIMIT, SUBMISSION_RATE_LIMIT
from handspan.booking.schemas import (
    BookingConfirmation,
    PublicBooking,
    PublicMove,
    PublicSlotQuery,
    PublicSlots,
)
from handspan.booking.self_service import build_move_request, move_as_client, open_appointment
from handspan.booking.submissions import submit_booking
from handspan.core.blueprints import JsonBlueprint
from handspan.core.rate_limits import limiter
from handspan.scheduling.models import Appointment

blueprint = JsonBlueprint("booking", __name__)
BLUEPRINTS = [blueprint, booking_pages.blueprint, manage_pages.blueprint]


@blueprint.get("/book/<slug>/slots")
@limiter.limit(PAGE_RATE_LIMIT)
@blueprint.input(PublicSlotQuery, location="query")
@blueprint.output(PublicSlots)
def list_public_slots(slug: str, query_data: PublicSlotQuery) -> PublicSlots:
    require_online_booking(enter_practice_by_slug(slug, lock=False))
    return list_window_slots(load_slot_request(query_data.service_id, query_data.location_id))


@blueprint.post("/book/<slug>/appointments")
@limiter.limit(SUBMISSION_RATE_LIMIT)
@blueprint.input(PublicBooking)
@blueprint.output(BookingConfirmation, status_code=201)
def create_public_booking(slug: str, json_data: PublicBooking) -> BookingConfirmation:
    require_online_booking(enter_practice_by_slug(slug, lock=True))
    appointment = submit_booking(json_data, request.headers.get("Idempotency-Key", ""))
    return _build_confirmation(appointment)


@blueprint.get("/manage/<token>/slots")
@limiter.limit(PAGE_RATE_LIMIT)
@blueprint.output(PublicSlots)
def list_move_slots(token: str) -> PublicSlots:
    return list_window_slots(build_move_request(open_appointment(token, lock=False)))


@blueprint.post("/manage/<token>/move")
@limiter.limit(SUBMISSION_RATE_LIMIT)
@blueprint.input(PublicMove)
@blueprint.output(BookingConfirmation)
def move_public_booking(token: str, json_data: PublicMove) -> BookingConfirmation:
    appointment = open_appointment(token, lock=True)
    move_as_client(appointment, json_data.start)
    return _build_confirmation(appointment)


def _build_confirmation(appointment: Appointment) -> BookingConfirmation:
    return BookingConfirmation(
        id=appointment.id,
        start=appointment.start,
        end=appointment.end,
        service_name=appointment.service_name,
        price_pence=appointment.price_pence,
        location_name=appointment.location_name,
        manage_url=build_manage_url(appointment),
    )
