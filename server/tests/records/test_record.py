import uuid
from datetime import timedelta

import pytest

from tests.support.factories import create_client
from tests.support.records import (
    create_alert_row,
    create_client_with_history,
    create_note_row,
    create_visit,
    get_record,
)
from tests.support.times import DEFAULT_NOW

RECORD_PARTS = ["alerts", "appointments", "soapNotes", "intakeForms", "payments", "files"]


@pytest.mark.parametrize("part", RECORD_PARTS)
def test_record_holds_only_rows_of_its_client(practice, part):
    client_id = create_client_with_history(practice)
    create_client_with_history(practice, "Priya Nair", "2027-01-06")

    record = get_record(practice, client_id)

    assert [row["clientId"] for row in record[part]] == [client_id]


@pytest.mark.parametrize("part", RECORD_PARTS)
def test_record_of_new_client_has_empty_parts(practice, part):
    record = get_record(practice, create_client(practice))

    assert record[part] == []


def test_appointments_are_ordered_newest_first(practice):
    client_id = create_client(practice)
    earlier_id = create_visit(practice, client_id, "2026-12-01")
    later_id = create_visit(practice, client_id, "2027-01-05")

    appointments = get_record(practice, client_id)["appointments"]

    assert [appointment["id"] for appointment in appointments] == [later_id, earlier_id]


def test_notes_are_ordered_by_visit_and_not_by_last_edit(practice):
    client_id = create_client(practice)
    earlier_visit_id = create_visit(practice, client_id, "2026-12-01")
    later_visit_id = create_visit(practice, client_id, "2027-01-05")
    create_note_row(practice, client_id, earlier_visit_id, updated_at=DEFAULT_NOW)
    create_note_row(practice, client_id, later_visit_id, updated_at=DEFAULT_NOW - timedelta(days=1))

    notes = get_record(practice, client_id)["soapNotes"]

    assert [note["appointmentId"] for note in notes] == [later_visit_id, earlier_visit_id]


def test_alerts_are_ordered_newest_first(practice):
    client_id = create_client(practice)
    create_alert_row(practice, client_id, "Latex", created_at=DEFAULT_NOW - timedelta(days=1))
    create_alert_row(practice, client_id, "Tape")

    alerts = get_record(practice, client_id)["alerts"]

    assert [alert["title"] for alert in alerts] == ["Tape", "Latex"]


def test_record_takes_at_most_seven_statements(practice, statements):
    client_id = create_client_with_history(practice)
    statements.clear()

    get_record(practice, client_id)

    assert len(statements) <= 7


def test_record_of_unknown_client_is_not_found(practice):
    response = practice.api.get(f"/clients/{uuid.uuid4()}/record")

    assert response.status_code == 404
