"""Calls to the scheduling routes in local times, and factories for what affects them."""

import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

from handspan.core.scope import get_or_404
from handspan.payments.models import Payment, PaymentMethod, PaymentStatus
from handspan.scheduling.availability import SlotRequest
from handspan.scheduling.models import (
    Appointment,
    AppointmentStatus,
    BusyBlock,
    BusyBlockSource,
    Location,
    Service,
)
from handspan.soap_notes.models import SoapNote
from tests.support.factories import create_appointment, create_client, create_row
from tests.support.times import DEFAULT_DATE, DEFAULT_NOW, LONDON, build_instant


def format_instant(local_time, date=DEFAULT_DATE):
    """Return the instant as the API writes it."""
    return build_instant(local_time, date).astimezone(UTC).isoformat().replace("+00:00", "Z")


def build_booking(practice, start="10:00", *, date=DEFAULT_DATE, location=None, **fields):
    return {
        "clientId": fields.get("clientId") or create_client(practice, "Priya Nair"),
        "serviceId": str(practice.service.id),
        "locationId": str((location or practice.clinic_location).id),
        "start": format_instant(start, date),
    } | fields


def post_appointment(practice, start="10:00", **fields):
    return practice.api.post("/appointments", json=build_booking(practice, start, **fields))


def post_concurrently(practice, bookings):
    """Return the sorted status codes."""

    def post_booking(booking):
        headers = {"Authorization": f"Bearer {practice.token}"}
        response = practice.app.test_client().post("/appointments", json=booking, headers=headers)
        return response.status_code

    with ThreadPoolExecutor(max_workers=10) as executor:
        return sorted(executor.map(post_booking, bookings))


def patch_appointment(practice, appointment_id, **fields):
    return practice.api.patch(f"/appointments/{appointment_id}", json=fields)


def fetch_appointment(practice, appointment_id):
    return practice.api.get(f"/appointments/{appointment_id}").json


def post_transition(practice, appointment_id, action, time=None, date=DEFAULT_DATE):
    body = {"occurredAt": format_instant(time, date)} if time else {}
    return practice.api.post(f"/appointments/{appointment_id}/{action}", json=body)


def list_free_instants(practice, *, date=DEFAULT_DATE, location=None, **parameters):
    query = {
        "date": date,
        "serviceId": practice.service.id,
        "locationId": (location or practice.clinic_location).id,
    }
    return practice.api.get("/free-times", query_string=query | parameters).json["items"]


def list_start_times(practice, **parameters):
    instants = list_free_instants(practice, **parameters)
    return [f"{datetime.fromisoformat(text).astimezone(LONDON):%H:%M}" for text in instants]


def list_conflict_codes(response):
    return [conflict["code"] for conflict in response.json["conflicts"]]


def load_slot_request(practice, *, is_public):
    """Call inside `practice.open()`."""
    service = get_or_404(Service, practice.service.id)
    return SlotRequest(service, get_or_404(Location, practice.clinic_location.id), is_public)


def set_limits(practice, **limits):
    assert practice.api.patch("/limits", json=limits).status_code == 200


def set_opening_hours(practice, *intervals, weekday=2):
    hours = [{"weekday": weekday, "start": start, "end": end} for start, end in intervals]
    return practice.api.patch(
        f"/locations/{practice.clinic_location.id}", json={"openingHours": hours}
    )


def create_service(practice, duration_min, price_pence=7500):
    return create_row(
        practice, Service, name="Swedish", duration_min=duration_min, price_pence=price_pence
    )


def create_busy_block(practice, start, end, *, date=DEFAULT_DATE, source=BusyBlockSource.MANUAL):
    interval = {"start": build_instant(start, date), "end": build_instant(end, date)}
    return create_row(practice, BusyBlock, source=source, **interval)


def create_completed_visit(practice, date="2026-12-01", **fields):
    return create_appointment(practice, date=date, status=AppointmentStatus.COMPLETED, **fields)


def create_visit_note(practice, appointment_id, *, is_signed=True):
    texts = dict.fromkeys(("subjective", "objective", "assessment", "plan"), "")
    return create_row(
        practice,
        SoapNote,
        **_load_owner_ids(practice, appointment_id),
        **texts,
        body_areas=[],
        addenda=[],
        signed_at=DEFAULT_NOW if is_signed else None,
    )


def create_visit_payment(practice, appointment_id, status=PaymentStatus.PAID, amount_pence=5500):
    return create_row(
        practice,
        Payment,
        **_load_owner_ids(practice, appointment_id),
        amount_pence=amount_pence,
        method=PaymentMethod.CASH,
        status=status,
    )


def _load_owner_ids(practice, appointment_id):
    with practice.open():
        appointment = get_or_404(Appointment, uuid.UUID(appointment_id))
        return {"appointment_id": appointment.id, "client_id": appointment.client_id}
