import uuid

import pytest
from sqlalchemy import select

from handspan.accounts.models import IdempotencyRecord
from handspan.core.database import db
from handspan.media.files import build_object_key
from handspan.media.models import PendingFileDeletion
from handspan.scheduling.models import AppointmentStatus
from tests.support.factories import create_appointment, create_client
from tests.support.payments import create_payment, get_processor_status, simulate_processor_outage
from tests.support.records import (
    count_rows_by_table,
    create_client_with_history,
    create_file_row,
    create_visit,
)


def get_summary(practice, client_id):
    return practice.api.get(f"/clients/{client_id}/deletion-summary").json


def create_client_with_idempotency_key(practice, name):
    response = practice.api.post("/clients", json={"name": name}, headers={"Idempotency-Key": name})
    return response.json["id"]


def list_stored_responses(practice):
    with practice.open():
        return [record.body for record in db.session.scalars(select(IdempotencyRecord))]


def test_deleted_client_is_not_found(practice):
    client_id = create_client(practice)

    response = practice.api.delete(f"/clients/{client_id}")

    assert response.status_code == 204
    assert practice.api.get(f"/clients/{client_id}").status_code == 404


def test_deletion_empties_every_linked_table(practice):
    client_id = create_client_with_history(practice)

    practice.api.delete(f"/clients/{client_id}")

    assert set(count_rows_by_table(practice, client_id).values()) == {0}


def test_deletion_keeps_rows_of_other_clients(practice):
    client_id = create_client_with_history(practice)
    other_client_id = create_client_with_history(practice, "Priya Nair", "2027-01-06")

    practice.api.delete(f"/clients/{client_id}")

    assert set(count_rows_by_table(practice, other_client_id).values()) == {1}


def test_deletion_removes_only_stored_responses_about_client(practice):
    client_id = create_client_with_idempotency_key(practice, "Tom Whitfield")
    other_client_id = create_client_with_idempotency_key(practice, "Priya Nair")

    practice.api.delete(f"/clients/{client_id}")

    (body,) = list_stored_responses(practice)
    assert other_client_id in body


def test_deletion_queues_removal_of_stored_files(practice):
    client_id = create_client(practice)
    file_id = create_file_row(practice, client_id)

    practice.api.delete(f"/clients/{client_id}")

    with practice.open():
        queued_keys = db.session.scalars(select(PendingFileDeletion.key_prefix)).all()
        assert build_object_key(uuid.UUID(file_id)) in queued_keys


def test_deletion_cancels_pending_card_payment(practice):
    payment = create_payment(practice)

    practice.api.delete(f"/clients/{payment['clientId']}")

    assert get_processor_status(practice, payment) == "cancelled"


def test_client_is_kept_when_pending_card_payment_cannot_be_cancelled(practice):
    client_path = f"/clients/{create_payment(practice)['clientId']}"
    simulate_processor_outage(practice)

    response = practice.api.delete(client_path)

    assert response.status_code == 503
    assert practice.api.get(client_path).status_code == 200


def test_summary_counts_what_will_be_deleted(practice):
    client_id = create_client_with_history(practice)
    create_appointment(practice, client_id=client_id)

    assert get_summary(practice, client_id) == {
        "lastTreatmentDate": "2027-01-05",
        "retentionEndDate": "2035-01-05",
        "wasTreatedAsChild": False,
        "appointmentCount": 2,
        "upcomingAppointmentCount": 1,
        "soapNoteCount": 1,
        "intakeFormCount": 1,
        "alertCount": 1,
        "paymentCount": 1,
        "fileCount": 1,
    }


def test_summary_uses_date_of_birth_of_child(practice):
    client_id = create_client(practice, dob="2015-06-01")
    create_visit(practice, client_id)

    summary = get_summary(practice, client_id)

    assert (summary["retentionEndDate"], summary["wasTreatedAsChild"]) == ("2040-06-01", True)


def test_last_treatment_date_is_local_date(practice):
    client_id = create_client(practice)
    create_visit(practice, client_id, "2026-07-01", start="00:30")

    assert get_summary(practice, client_id)["lastTreatmentDate"] == "2026-07-01"


@pytest.mark.parametrize("status", [AppointmentStatus.BOOKED, AppointmentStatus.NO_SHOW])
def test_untreated_client_has_no_retention_date(practice, status):
    client_id = create_client(practice)
    create_appointment(practice, client_id=client_id, status=status)

    assert get_summary(practice, client_id)["retentionEndDate"] is None


@pytest.mark.parametrize("encoded_name", ['"Zoë Hart"', '"Zo\\u00eb Hart"'])
def test_deletion_removes_stored_response_that_holds_only_the_name(practice, encoded_name):
    client_id = create_client(practice, name="Zoë Hart")
    with practice.open():
        body = f'{{"name": {encoded_name}}}'
        db.session.add(IdempotencyRecord(key_hash=b"key", status_code=200, body=body))

    practice.api.delete(f"/clients/{client_id}")

    assert list_stored_responses(practice) == []
