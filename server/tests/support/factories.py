"""Factories that insert rows directly, without the scheduling rules. Each returns the row's ID."""

import uuid
from datetime import timedelta

from handspan.clients.editing import add_client
from handspan.clients.schemas import NewClient
from handspan.core.database import db
from handspan.scheduling.models import Appointment, AppointmentSource
from tests.support.times import DEFAULT_DATE, build_instant


def create_row(practice, model, **attributes):
    with practice.open():
        row = model(**attributes)
        db.session.add(row)
    return str(row.id)


def create_client(practice, name="Tom Whitfield", **fields):
    with practice.open():
        return str(add_client(NewClient(name=name, **fields)).id)


def create_appointment(
    practice, *, start="10:00", end=None, date=DEFAULT_DATE, client_id=None, location=None, **fields
):
    location = location or practice.clinic_location
    start_instant = build_instant(start, date)
    attributes = {
        "client_id": uuid.UUID(client_id or create_client(practice)),
        "service_id": practice.service.id,
        "service_name": practice.service.name,
        "price_pence": practice.service.price_pence,
        "location_id": location.id,
        "location_name": location.name,
        "location_type": location.type,
        "travel_buffer_min": location.travel_buffer_min,
        "start": start_instant,
        "end": build_instant(end, date) if end else start_instant + timedelta(hours=1),
        "source": AppointmentSource.APP,
    }
    return create_row(practice, Appointment, **attributes | fields)
