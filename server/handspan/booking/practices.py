"""Finds the practice behind a booking link, and what it offers."""

import uuid

from sqlalchemy import bindparam, select, true

from handspan.accounts.models import SubscriptionStatus, Therapist
from handspan.accounts.practice_scope import add_therapist_lock, enter_practice
from handspan.booking.schemas import PublicSlotDay, PublicSlots
from handspan.core.database import db
from handspan.core.errors import ApiError, NotFoundError
from handspan.scheduling.availability import SlotRequest, get_booking_dates, list_free_slots
from handspan.scheduling.catalog import load_locations, load_services
from handspan.scheduling.models import Location, Service

_SLUG_QUERY = select(Therapist).where(
    Therapist.booking_slug == bindparam("slug"), Therapist.deleted_at.is_(None)
)
_LOCKING_SLUG_QUERY = add_therapist_lock(_SLUG_QUERY)
_SELECTION_QUERY = (
    select(Service, Location)
    .join(Location, true())
    .where(Service.id == bindparam("service_id"), Location.id == bindparam("location_id"))
)


def enter_practice_by_slug(slug: str, *, lock: bool) -> Therapist:
    # PostgreSQL rejects NUL in a parameter.
    if "\x00" in slug:
        raise NotFoundError
    query = _LOCKING_SLUG_QUERY if lock else _SLUG_QUERY
    therapist = db.session.scalar(query, {"slug": slug.lower()})
    if therapist is None:
        raise NotFoundError
    enter_practice(therapist, is_locked=lock)
    return therapist


def accepts_bookings(therapist: Therapist) -> bool:
    return therapist.subscription_status is not SubscriptionStatus.INACTIVE


def require_online_booking(therapist: Therapist) -> None:
    if not accepts_bookings(therapist):
        raise ApiError(403, "booking_unavailable", "Online booking is unavailable")


def list_offered_services() -> list[Service]:
    return [service for service in load_services() if service.active]


def list_offered_locations() -> list[Location]:
    return [location for location in load_locations() if location.active and location.opening_hours]


def load_slot_request(service_id: uuid.UUID, location_id: uuid.UUID) -> SlotRequest:
    parameters = {"service_id": service_id, "location_id": location_id}
    row = db.session.execute(_SELECTION_QUERY, parameters).unique().one_or_none()
    if row is None:
        raise NotFoundError
    service, location = row
    if not (service.active and location.active):
        raise ApiError(
            404, "not_offered", "That treatment or location is no longer offered. Choose another."
        )
    return SlotRequest(service, location, is_public=True)


def list_window_slots(request: SlotRequest) -> PublicSlots:
    starts_by_date = list_free_slots(request, *get_booking_dates())
    return PublicSlots(
        days=[PublicSlotDay(date=day, start_times=starts) for day, starts in starts_by_date.items()]
    )
