import uuid
from datetime import timedelta

import pytest

from handspan.clients.models import Alert, AlertLevel
from handspan.intake.models import IntakeForm, IntakeStatus
from handspan.payments.models import PaymentStatus
from handspan.scheduling.models import AppointmentStatus, BusyBlockSource
from tests.support.factories import create_appointment, create_client, create_row
from tests.support.scheduling import (
    create_busy_block,
    create_visit_note,
    create_visit_payment,
    fetch_appointment,
)
from tests.support.times import DEFAULT_NOW

WEEK = {"startDate": "2027-01-11", "endDate": "2027-01-17"}


@pytest.mark.parametrize(("is_signed", "expected_state"), [(False, "draft"), (True, "signed")])
def test_note_state_follows_the_note(practice, is_signed, expected_state):
    appointment_id = create_appointment(practice)
    create_visit_note(practice, appointment_id, is_signed=is_signed)

    assert fetch_appointment(practice, appointment_id)["noteState"] == expected_state


@pytest.mark.parametrize(
    ("status", "expected_values"),
    [
        (PaymentStatus.PAID, ("paid", 5500)),
        (PaymentStatus.REFUNDED, ("refunded", 0)),
        (PaymentStatus.PENDING, ("unpaid", 0)),
        (PaymentStatus.FAILED, ("unpaid", 0)),
        (PaymentStatus.CANCELLED, ("unpaid", 0)),
    ],
)
def test_payment_state_follows_the_payment(practice, status, expected_values):
    appointment_id = create_appointment(practice)
    create_visit_payment(practice, appointment_id, status)

    appointment = fetch_appointment(practice, appointment_id)

    assert (appointment["paymentState"], appointment["paidPence"]) == expected_values


def test_free_appointment_has_no_payment_due(practice):
    appointment_id = create_appointment(practice, price_pence=0)

    assert fetch_appointment(practice, appointment_id)["paymentState"] == "free"


@pytest.mark.parametrize(
    ("status", "age_days", "expected_state"),
    [
        (IntakeStatus.COMPLETED, 360, "done"),
        (IntakeStatus.COMPLETED, 370, "missing"),
        (IntakeStatus.SENT, 13, "sent"),
        (IntakeStatus.SENT, 15, "missing"),
        (IntakeStatus.EXPIRED, 1, "missing"),
    ],
)
def test_intake_state_follows_the_forms_of_the_client(practice, status, age_days, expected_state):
    client_id = create_client(practice)
    sent_at = DEFAULT_NOW - timedelta(days=age_days)
    create_row(
        practice,
        IntakeForm,
        client_id=uuid.UUID(client_id),
        status=status,
        token="token",
        token_hash=b"hash",
        expires_at=sent_at + timedelta(days=14),
        completed_at={IntakeStatus.COMPLETED: sent_at}.get(status),
    )

    appointment = fetch_appointment(practice, create_appointment(practice, client_id=client_id))

    assert appointment["intakeState"] == expected_state


def test_alert_count_omits_resolved_alerts(practice):
    client_id = create_client(practice)
    alert = {"client_id": uuid.UUID(client_id), "level": AlertLevel.ALLERGY, "title": "Nut oils"}
    create_row(practice, Alert, **alert)
    create_row(practice, Alert, **alert, resolved_at=DEFAULT_NOW)

    appointment = fetch_appointment(practice, create_appointment(practice, client_id=client_id))

    assert appointment["alertCount"] == 1


@pytest.mark.parametrize(
    ("status", "block_start", "has_clash"),
    [
        (AppointmentStatus.BOOKED, "10:30", True),
        (AppointmentStatus.BOOKED, "11:00", False),
        (AppointmentStatus.CANCELLED, "10:30", False),
    ],
)
def test_overlapping_external_event_is_a_clash(practice, status, block_start, has_clash):
    appointment_id = create_appointment(practice, start="10:00", status=status)
    create_busy_block(practice, block_start, "12:00", source=BusyBlockSource.EXTERNAL)

    assert fetch_appointment(practice, appointment_id)["hasClash"] is has_clash


def test_event_of_another_practice_is_not_a_clash(practice, other_practice):
    appointment_id = create_appointment(practice, start="10:00")
    create_busy_block(other_practice, "10:30", "12:00", source=BusyBlockSource.EXTERNAL)

    assert fetch_appointment(practice, appointment_id)["hasClash"] is False


def test_appointment_of_another_practice_is_not_found(practice, other_practice):
    appointment_id = create_appointment(practice)

    assert other_practice.api.get(f"/appointments/{appointment_id}").status_code == 404


def test_schedule_covers_inclusive_local_dates_in_three_statements(practice, statements):
    overnight_id = create_appointment(practice, date="2027-01-10", start="23:30")
    sunday_id = create_appointment(practice, date="2027-01-17", start="23:00")
    create_appointment(practice, date="2027-01-18", start="00:00")
    block_id = create_busy_block(practice, "12:00", "13:00")
    statements.clear()

    schedule = practice.api.get("/schedule", query_string=WEEK).json

    assert [item["id"] for item in schedule["appointments"]] == [overnight_id, sunday_id]
    assert [item["id"] for item in schedule["busyBlocks"]] == [block_id]
    assert len(statements) == 3


@pytest.mark.parametrize("end_date", ["2027-01-10", "2029-01-01"])
def test_schedule_refuses_a_reversed_or_unbounded_range(practice, end_date):
    response = practice.api.get("/schedule", query_string=WEEK | {"endDate": end_date})

    assert (response.status_code, list(response.json["fields"])) == (422, ["endDate"])


def test_list_filters_by_client(practice):
    client_id = create_client(practice, "Priya Nair")
    appointment_id = create_appointment(practice, client_id=client_id)
    create_appointment(practice, start="14:00")

    page = practice.api.get("/appointments", query_string={"clientId": client_id}).json

    assert [item["id"] for item in page["items"]] == [appointment_id]
