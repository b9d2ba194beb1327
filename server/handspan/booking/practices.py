"""Finds the practice behind a booking link, and what it offers."""

import uuid
from collections.abc import Sequence

from sqlalchemy import bindparam, select

from handspan.accounts.models import SubscriptionStatus, Therapist
from handspan.accounts.practice_scope import add_therapist_lock, enter_practice
from handspan.booking.schemas import PublicSlotDay, PublicSlots
from handspan.core.database import db
from handspan.core.errors import ApiError, NotFoundError
from handspan.core.scope import get_or_404
from handspan.scheduling.availability import SlotRequest, get_booking_dates, list_free_slots
from handspan.scheduling.models import Location, Service

_SLUG_QUERY = select(Therapist).where(
    Therapist.booking_slug == bindparam("slug"), Therapist.deleted_at.is_(None)
)
_LOCKING_SLUG_QUERY = add_therapist_lock(_SLUG_QUERY)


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


def list_offered_services() -> Sequence[Service]:
    query = select(Service).where(Service.active).order_by(Service.created_at, Service.name)
    return db.session.scalars(query).all()


def list_offered_locations() -> list[Location]:
    query = select(Location).where(Location.active).order_by(Location.created_at, Location.name)
    return [location for location in db.session.scalars(query).unique() if location.opening_hours]


def load_slot_request(service_id: uuid.UUID, location_id: uuid.UUID) -> SlotRequest:
    service, location = get_or_404(Service, service_id), get_or_404(Location, location_id)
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
