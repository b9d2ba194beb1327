from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import exists, select

from handspan.account_lifecycle import deletion
from handspan.account_lifecycle.tasks import destroy_deleted_accounts
from handspan.core.database import Base, db
from handspan.media.tasks import delete_pending_files
from handspan.scheduling.models import AppointmentStatus
from tests.support.accounts import list_client_names, request_password_reset, sign_in
from tests.support.exports import build_export, create_attachment, list_stored_files, run_tasks
from tests.support.factories import create_appointment, create_client
from tests.support.mail import deliver_mail, queue_message
from tests.support.notes import create_signed_note
from tests.support.payments import create_payment, get_processor_status, simulate_processor_outage


@pytest.fixture
def failing_event_removal(monkeypatch):
    remove_events = Mock(side_effect=OSError)
    monkeypatch.setattr(deletion, "remove_external_events", remove_events)
    return remove_events


def list_populated_tables(app):
    with app.app_context():
        return [
            name
            for name, table in Base.metadata.tables.items()
            if db.session.scalar(select(exists().select_from(table)))
        ]


def run_destruction_daily(app, clock, day_count):
    for _ in range(day_count):
        run_tasks(app, destroy_deleted_accounts, delete_pending_files)
        clock.set_now(clock.get_now() + timedelta(days=1))


def test_preview_counts_the_practices_upcoming_appointments(practice, other_practice):
    create_appointment(practice, status=AppointmentStatus.CANCELLED)
    create_appointment(practice, date="2027-01-04")
    create_appointment(practice)
    create_appointment(other_practice)

    assert practice.api.get("/account/deletion-preview").json == {"upcomingAppointmentCount": 1}


def test_deletion_revokes_the_session(practice):
    assert practice.api.delete("/account").status_code == 204
    assert practice.api.get("/account").status_code == 401


def test_deleted_account_cannot_sign_in(practice):
    practice.api.delete("/account")

    assert sign_in(practice).json["message"] == "Email or password incorrect"


def test_deletion_removes_the_booking_page(practice, anonymous_api):
    assert anonymous_api.get(f"/book/{practice.therapist.booking_slug}").status_code == 200

    practice.api.delete("/account")

    assert anonymous_api.get(f"/book/{practice.therapist.booking_slug}").status_code == 404


def test_no_mail_is_sent_after_deletion(practice):
    queue_message(practice)

    practice.api.delete("/account")
    request_password_reset(practice)

    assert deliver_mail(practice.app) == []


def test_destruction_leaves_no_row_or_file(practice, adapters):
    note = create_signed_note(practice)
    create_attachment(practice, note["clientId"])
    body = {"appointmentId": note["appointmentId"], "amountPence": 5500, "method": "cash"}
    practice.api.post("/payments", json=body)
    build_export(practice)
    practice.api.delete("/account", headers={"Idempotency-Key": "delete"})

    run_tasks(practice.app, destroy_deleted_accounts, delete_pending_files)

    assert (list_populated_tables(practice.app), list_stored_files(adapters)) == ([], [])


def test_destruction_keeps_other_practices(practice, other_practice, adapters):
    create_attachment(other_practice, create_client(other_practice, "Priya Shah"))
    practice.api.delete("/account")

    run_tasks(practice.app, destroy_deleted_accounts, delete_pending_files)

    assert list_client_names(other_practice) == ["Priya Shah"]
    assert len(list_stored_files(adapters)) == 1


def test_failed_event_removal_is_not_retried_at_once(practice, failing_event_removal):
    practice.api.delete("/account")

    run_tasks(practice.app, destroy_deleted_accounts, destroy_deleted_accounts)

    assert failing_event_removal.call_count == 1
    assert "therapists" in list_populated_tables(practice.app)


def test_account_is_destroyed_after_five_failed_event_removals(
    practice, failing_event_removal, clock
):
    practice.api.delete("/account")

    run_destruction_daily(practice.app, clock, day_count=6)

    assert (failing_event_removal.call_count, list_populated_tables(practice.app)) == (5, [])


def test_storage_outage_does_not_delay_destruction_of_the_data_key(practice, adapters):
    adapters.file_storage.delete_objects = Mock(side_effect=OSError)
    practice.api.delete("/account")

    run_tasks(practice.app, destroy_deleted_accounts, delete_pending_files)

    assert list_populated_tables(practice.app) == ["pending_file_deletions"]


def test_destruction_closes_open_card_sheets(practice):
    payment = create_payment(practice)
    practice.api.delete("/account")

    run_tasks(practice.app, destroy_deleted_accounts)

    assert get_processor_status(practice, payment) == "cancelled"


def test_processor_outage_does_not_delay_destruction(practice):
    create_payment(practice)
    simulate_processor_outage(practice)
    practice.api.delete("/account")

    run_tasks(practice.app, destroy_deleted_accounts)

    assert "therapists" not in list_populated_tables(practice.app)
