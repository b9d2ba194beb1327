"""A practice's locations and services, in the order in which they were added."""

from collections.abc import Sequence

from sqlalchemy import select

from handspan.core.database import db
from handspan.scheduling.models import Location, Service

_LOCATIONS_QUERY = select(Location).order_by(Location.created_at, Location.name)
_SERVICES_QUERY = select(Service).order_by(Service.created_at, Service.name)


def load_locations() -> Sequence[Location]:
    return db.session.scalars(_LOCATIONS_QUERY).unique().all()


def load_services() -> Sequence[Service]:
    return db.session.scalars(_SERVICES_QUERY).all()
