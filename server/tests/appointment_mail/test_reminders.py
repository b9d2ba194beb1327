from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete

from handspan.appointment_mail.tasks import queue_due_reminders
from handspan.clients.models import Client
from handspan.core.database import db
from handspan.scheduling.models import Appointment
from tests.support.booking import (
    CLIENT_EMAIL,
    FRIDAY,
    book_with_manage_path,
    post_booking,
    post_move,
    update_row,
)
from tests.support.mail import deliver_mail
from tests.support.practice import update_therapist
from tests.support.times import DEFAULT_NOW, build_instant

THURSDAY = "2027-01-14"
DUE_AT = build_instant("10:00", THURSDAY)
REMINDER_SUBJECT = "Reminder: Fri 15 Jan at 10:00"


def run_reminder_task(app, now=DUE_AT):
    app.extensions["adapters"].clock.set_now(now)
    queue_in_app_context(app)


def queue_in_app_context(app):
    with app.app_context():
        queue_due_reminders()


def deliver_reminder_subjects(app):
    subjects = [message.subject for message in deliver_mail(app, CLIENT_EMAIL)]
    return [subject for subject in subjects if subject.startswith("Reminder")]


@pytest.fixture
def manage_path(practice):
    return book_with_manage_path(practice, "10:00", FRIDAY)


@pytest.mark.parametrize(("time", "expected"), [("09:59", []), ("10:00", [REMINDER_SUBJECT])])
def test_reminder_is_due_24_hours_before_the_start(app, manage_path, time, expected):
    run_reminder_task(app, build_instant(time, THURSDAY))

    assert deliver_reminder_subjects(app) == expected


def test_concurrent_and_repeated_runs_send_one_reminder(app, manage_path, clock):
    clock.set_now(DUE_AT)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(queue_in_app_context, [app] * 4))

    assert deliver_reminder_subjects(app) == [REMINDER_SUBJECT]


def test_booking_within_24_hours_gets_no_reminder(app, practice, clock):
    clock.set_now(build_instant("11:00", THURSDAY))
    post_booking(practice, "10:00", FRIDAY)

    run_reminder_task(app, build_instant("12:00", THURSDAY))

    assert deliver_reminder_subjects(app) == []


def test_cancelled_appointment_gets_no_reminder(app, manage_path, anonymous_api):
    anonymous_api.post(f"{manage_path}/cancel")

    run_reminder_task(app)

    assert deliver_reminder_subjects(app) == []


def test_cancelling_withdraws_a_queued_reminder(app, manage_path, anonymous_api):
    run_reminder_task(app)

    anonymous_api.post(f"{manage_path}/cancel")

    assert deliver_reminder_subjects(app) == []


def test_moving_withdraws_a_queued_reminder(app, practice, manage_path):
    run_reminder_task(app)

    post_move(practice, manage_path, "10:00", "2027-01-18")

    assert deliver_reminder_subjects(app) == []


def test_moving_rearms_a_reminder_that_was_sent(app, practice, manage_path):
    run_reminder_task(app)
    deliver_mail(app)
    post_move(practice, manage_path, "14:00")

    run_reminder_task(app, build_instant("14:00", THURSDAY))

    assert deliver_reminder_subjects(app) == [REMINDER_SUBJECT, "Reminder: Fri 15 Jan at 14:00"]


def test_deleting_the_client_withdraws_a_queued_reminder(app, practice, manage_path):
    run_reminder_task(app)

    with practice.open():
        db.session.execute(delete(Client))

    assert deliver_reminder_subjects(app) == []


def test_after_a_26_hour_outage_only_appointments_ahead_are_reminded(app, practice, manage_path):
    post_booking(practice, "15:00", FRIDAY)

    run_reminder_task(app, build_instant("12:00", FRIDAY))

    assert deliver_reminder_subjects(app) == ["Reminder: Fri 15 Jan at 15:00"]


def test_reminder_that_is_undelivered_at_the_start_is_dropped(app, manage_path, clock):
    run_reminder_task(app)

    clock.set_now(build_instant("10:01", FRIDAY))

    assert deliver_reminder_subjects(app) == []


@pytest.mark.parametrize(
    "attributes", [{"client_reminders_enabled": False}, {"deleted_at": DEFAULT_NOW}]
)
def test_practice_without_reminders_sends_none(app, practice, manage_path, attributes):
    update_therapist(practice, **attributes)

    run_reminder_task(app)

    assert deliver_reminder_subjects(app) == []


def test_failure_in_one_practice_does_not_stop_another(app, manage_path, other_practice):
    appointment_id = post_booking(other_practice, "09:00", FRIDAY).json["id"]
    update_row(other_practice, Appointment, appointment_id, manage_token_enc=b"corrupt")

    run_reminder_task(app)

    assert deliver_reminder_subjects(app) == [REMINDER_SUBJECT]
