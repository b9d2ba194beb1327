import pytest

from handspan.payments.models import PaymentStatus
from handspan.scheduling.models import AppointmentStatus
from tests.support.factories import create_appointment, create_client
from tests.support.records import (
    PAST_DATE,
    create_alert_row,
    create_clients,
    create_payment_row,
    create_visit,
)
from tests.support.times import DEFAULT_NOW


def get_only_entry(practice):
    (entry,) = practice.api.get("/clients").json["items"]
    return entry


def test_entry_of_new_client_has_contact_details_and_no_history(practice):
    client_id = create_client(practice, "Zoë Brontë", email="zoe@example.com", phone="07700900123")

    assert get_only_entry(practice) == {
        "id": client_id,
        "name": "Zoë Brontë",
        "email": "zoe@example.com",
        "phone": "+447700900123",
        "createdAt": "2027-01-11T07:00:00Z",
        "archivedAt": None,
        "lastVisitAt": None,
        "nextVisitAt": None,
        "alertCount": 0,
        "duePence": 0,
    }


def test_last_visit_is_latest_completed_appointment(practice):
    client_id = create_client(practice)
    create_visit(practice, client_id, "2026-12-01")
    create_visit(practice, client_id, "2026-12-15")
    create_appointment(
        practice, client_id=client_id, date=PAST_DATE, status=AppointmentStatus.NO_SHOW
    )

    assert get_only_entry(practice)["lastVisitAt"] == "2026-12-15T10:00:00Z"


def test_next_visit_is_earliest_upcoming_booking(practice):
    client_id = create_client(practice)
    create_appointment(practice, client_id=client_id, date=PAST_DATE)
    create_appointment(practice, client_id=client_id, status=AppointmentStatus.CANCELLED)
    create_appointment(practice, client_id=client_id, date="2027-01-14")
    create_appointment(practice, client_id=client_id, date="2027-01-21")

    assert get_only_entry(practice)["nextVisitAt"] == "2027-01-14T10:00:00Z"


def test_alert_count_omits_resolved_alerts(practice):
    client_id = create_client(practice)
    create_alert_row(practice, client_id)
    create_alert_row(practice, client_id, resolved_at=DEFAULT_NOW)

    assert get_only_entry(practice)["alertCount"] == 1


def test_amount_due_totals_unpaid_completed_visits(practice):
    client_id = create_client(practice)
    create_visit(practice, client_id, "2026-12-01")
    create_visit(practice, client_id, "2026-12-15", price_pence=4000)
    create_appointment(practice, client_id=client_id)

    assert get_only_entry(practice)["duePence"] == 9500


@pytest.mark.parametrize(
    ("status", "expected_due_pence"),
    [
        (PaymentStatus.PAID, 0),
        (PaymentStatus.REFUNDED, 0),
        (PaymentStatus.PENDING, 5500),
        (PaymentStatus.FAILED, 5500),
        (PaymentStatus.CANCELLED, 5500),
    ],
)
def test_amount_due_follows_payment_status(practice, status, expected_due_pence):
    client_id = create_client(practice)
    create_payment_row(practice, client_id, create_visit(practice, client_id), status=status)

    assert get_only_entry(practice)["duePence"] == expected_due_pence


def test_pages_hold_each_client_once(practice, monkeypatch):
    monkeypatch.setattr("handspan.records.directory.DIRECTORY_PAGE_SIZE", 2)
    client_ids = create_clients(practice, 3)

    first_page = practice.api.get("/clients").json
    last_page = practice.api.get(f"/clients?cursor={first_page['nextCursor']}").json

    entries = first_page["items"] + last_page["items"]
    assert [entry["id"] for entry in entries] == sorted(client_ids)
    assert last_page["nextCursor"] is None


def test_directory_omits_clients_of_another_therapist(practice, other_practice):
    create_client(other_practice)

    assert practice.api.get("/clients").json == {"items": [], "nextCursor": None}
