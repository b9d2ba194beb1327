import uuid

import pytest

from handspan.appointments.today import MAX_LISTED_OUTSTANDING
from handspan.core.scope import get_or_404
from handspan.payments.models import Payment, PaymentStatus
from handspan.scheduling.models import AppointmentStatus
from tests.support.factories import create_appointment
from tests.support.practice import create_practice
from tests.support.scheduling import create_completed_visit, create_visit_note, create_visit_payment
from tests.support.times import build_instant

TODAY = "2027-01-11"


def list_today_ids(practice, key):
    return [appointment["id"] for appointment in practice.api.get("/today").json[key]]


@pytest.fixture
def unpaid_ids(practice):
    """More outstanding visits than Today lists, newest first."""
    days = range(MAX_LISTED_OUTSTANDING + 2, 0, -1)
    return [create_completed_visit(practice, f"2026-12-{day:02}") for day in days]


def test_today_lists_the_local_date_in_time_order(app, clock):
    clock.set_now(build_instant("00:10", "2027-07-13"))
    practice = create_practice(app)
    later_id = create_appointment(practice, date="2027-07-13", start="14:00")
    earlier_id = create_appointment(practice, date="2027-07-13", start="00:15")
    create_appointment(practice, date="2027-07-14", start="00:00")

    assert list_today_ids(practice, "appointments") == [earlier_id, later_id]


def test_years_old_visit_with_a_draft_note_is_outstanding(practice):
    appointment_id = create_completed_visit(practice, "2019-03-04")
    create_visit_payment(practice, appointment_id)
    create_visit_note(practice, appointment_id, is_signed=False)

    assert list_today_ids(practice, "outstanding") == [appointment_id]


@pytest.mark.parametrize(
    ("status", "expected_count"),
    [(PaymentStatus.PAID, 0), (PaymentStatus.REFUNDED, 0), (PaymentStatus.FAILED, 1)],
)
def test_signed_visit_is_outstanding_until_paid(practice, status, expected_count):
    appointment_id = create_completed_visit(practice)
    create_visit_note(practice, appointment_id)

    create_visit_payment(practice, appointment_id, status)

    assert len(list_today_ids(practice, "outstanding")) == expected_count


def test_signed_free_visit_is_not_outstanding(practice):
    create_visit_note(practice, create_completed_visit(practice, price_pence=0))

    assert list_today_ids(practice, "outstanding") == []


def test_voided_payment_makes_a_visit_outstanding_again(practice):
    appointment_id = create_completed_visit(practice)
    create_visit_note(practice, appointment_id)
    payment_id = create_visit_payment(practice, appointment_id)

    with practice.open():
        get_or_404(Payment, uuid.UUID(payment_id)).status = PaymentStatus.CANCELLED

    assert list_today_ids(practice, "outstanding") == [appointment_id]


def test_session_from_another_date_is_outstanding(practice):
    appointment_id = create_appointment(practice, status=AppointmentStatus.IN_SESSION)

    assert list_today_ids(practice, "outstanding") == [appointment_id]


def test_visit_of_today_is_not_repeated_as_outstanding(practice):
    create_completed_visit(practice, TODAY)

    today = practice.api.get("/today").json

    assert (len(today["appointments"]), today["outstanding"]) == (1, [])
    assert today["outstandingCount"] == 0


def test_outstanding_list_is_bounded_and_counted(practice, unpaid_ids):
    assert list_today_ids(practice, "outstanding") == unpaid_ids[:MAX_LISTED_OUTSTANDING]
    assert practice.api.get("/today").json["outstandingCount"] == len(unpaid_ids)


def test_older_outstanding_visits_are_reached_by_paging(practice, unpaid_ids):
    query = {"outstanding": "true", "limit": MAX_LISTED_OUTSTANDING}
    cursor = practice.api.get("/appointments", query_string=query).json["nextCursor"]

    page = practice.api.get("/appointments", query_string=query | {"cursor": cursor}).json

    assert [item["id"] for item in page["items"]] == unpaid_ids[MAX_LISTED_OUTSTANDING:]
    assert page["nextCursor"] is None


@pytest.mark.usefixtures("unpaid_ids")
def test_visits_of_another_practice_do_not_fill_the_outstanding_list(other_practice):
    appointment_id = create_completed_visit(other_practice, "2020-01-06")

    assert list_today_ids(other_practice, "outstanding") == [appointment_id]


def test_today_omits_another_practice(practice, other_practice):
    create_appointment(other_practice, date=TODAY)
    create_completed_visit(other_practice)

    assert practice.api.get("/today").json == {
        "date": TODAY,
        "appointments": [],
        "outstanding": [],
        "outstandingCount": 0,
    }


@pytest.mark.usefixtures("unpaid_ids")
def test_today_with_a_full_outstanding_list_takes_three_statements(practice, statements):
    create_appointment(practice, date=TODAY)
    statements.clear()

    practice.api.get("/today")

    assert len(statements) == 3


def test_short_outstanding_list_is_counted_without_the_running_session(practice):
    create_completed_visit(practice)
    create_appointment(practice, start="14:00", status=AppointmentStatus.IN_SESSION)

    today = practice.api.get("/today").json

    assert (len(today["outstanding"]), today["outstandingCount"]) == (2, 1)
