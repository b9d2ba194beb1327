from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from handspan.accounts.models import SubscriptionStatus
from handspan.core.database import db
from handspan.intake.models import IntakeForm, IntakeStatus
from handspan.intake.tasks import send_due_intake_forms
from handspan.scheduling.models import AppointmentStatus
from tests.support.factories import create_appointment, create_client
from tests.support.intake import create_completed_form, create_form
from tests.support.mail import deliver_mail
from tests.support.practice import update_therapist
from tests.support.times import DEFAULT_NOW, build_instant


def run_task(app):
    with app.app_context():
        send_due_intake_forms()


def count_automatic_forms(practice):
    with practice.open():
        return db.session.scalar(select(func.count(IntakeForm.id)).where(IntakeForm.is_automatic))


def update_forms(practice, **values):
    with practice.open():
        db.session.execute(update(IntakeForm).values(**values))


@pytest.mark.parametrize(("date", "expected_count"), [("2027-01-12", 1), ("2027-01-19", 0)])
def test_booking_sends_a_form_only_within_7_days(practice, client_id, date, expected_count):
    body = {
        "clientId": client_id,
        "serviceId": practice.service.id,
        "locationId": practice.clinic_location.id,
        "start": build_instant("10:00", date).isoformat(),
    }

    response = practice.api.post("/appointments", json=body)

    assert (response.status_code, count_automatic_forms(practice)) == (201, expected_count)


@pytest.mark.parametrize(("time", "expected_count"), [("09:59", 0), ("10:00", 1)])
def test_form_is_emailed_7_days_before(app, practice, client_id, clock, time, expected_count):
    create_appointment(practice, client_id=client_id, date="2027-02-09")
    clock.set_now(build_instant(time, "2027-02-02"))

    run_task(app)

    assert len(deliver_mail(app, "tom@example.com")) == expected_count


def test_simultaneous_workers_send_one_form(app, practice, client_id):
    create_appointment(practice, client_id=client_id)

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(run_task, [app] * 3))

    assert count_automatic_forms(practice) == 1


def test_two_appointments_share_one_form(app, practice, client_id):
    create_appointment(practice, client_id=client_id, date="2027-01-12")
    create_appointment(practice, client_id=client_id, date="2027-01-14")

    run_task(app)

    assert count_automatic_forms(practice) == 1


def test_form_is_never_sent_twice_for_one_appointment(app, practice, client_id):
    create_appointment(practice, client_id=client_id)
    run_task(app)
    update_forms(practice, status=IntakeStatus.EXPIRED)

    run_task(app)

    assert count_automatic_forms(practice) == 1


@pytest.mark.usefixtures("form")
def test_open_link_prevents_sending(app, practice, client_id):
    create_appointment(practice, client_id=client_id)

    run_task(app)

    assert count_automatic_forms(practice) == 0


def test_lapsed_manual_link_is_followed_by_an_automatic_one(app, practice, client_id, clock):
    appointment_id = create_appointment(practice, client_id=client_id, date="2027-02-09")
    create_form(practice, client_id, appointmentId=appointment_id)
    clock.set_now(build_instant("10:00", "2027-02-02"))

    run_task(app)

    assert count_automatic_forms(practice) == 1


@pytest.mark.parametrize(("age_days", "expected_count"), [(364, 0), (365, 1)])
def test_completed_form_counts_for_12_months(app, practice, client_id, age_days, expected_count):
    create_completed_form(practice, client_id)
    update_forms(practice, completed_at=DEFAULT_NOW - timedelta(days=age_days))
    create_appointment(practice, client_id=client_id)

    run_task(app)

    assert count_automatic_forms(practice) == expected_count


@pytest.mark.parametrize(
    "appointment_fields", [{"status": AppointmentStatus.CANCELLED}, {"date": "2027-01-08"}]
)
def test_cancelled_or_past_appointment_gets_no_form(app, practice, client_id, appointment_fields):
    create_appointment(practice, client_id=client_id, **appointment_fields)

    run_task(app)

    assert count_automatic_forms(practice) == 0


def test_client_without_an_address_gets_no_form(app, practice):
    create_appointment(practice, client_id=create_client(practice))

    run_task(app)

    assert count_automatic_forms(practice) == 0


@pytest.mark.parametrize(
    "attributes",
    [{"subscription_status": SubscriptionStatus.INACTIVE}, {"deleted_at": DEFAULT_NOW}],
)
def test_inactive_or_deleted_account_sends_no_form(app, practice, client_id, attributes):
    create_appointment(practice, client_id=client_id)
    update_therapist(practice, **attributes)

    run_task(app)

    assert count_automatic_forms(practice) == 0


def test_one_failing_practice_does_not_stop_another(app, practice, other_practice, client_id):
    create_appointment(practice, client_id=client_id)
    other_client_id = create_client(other_practice, email="priya@example.com")
    create_appointment(other_practice, client_id=other_client_id)
    update_therapist(other_practice, timezone="Not/A_Zone")

    run_task(app)

    assert (count_automatic_forms(practice), count_automatic_forms(other_practice)) == (1, 0)
