from concurrent.futures import FIRST_COMPLETED, wait
from datetime import timedelta

import pytest

from handspan.accounts.models import SubscriptionStatus
from handspan.calendar_sync.tasks import start_due_syncs
from tests.support.calendars import (
    WAIT_TIMEOUT_SECONDS,
    build_times,
    connect_calendar,
    connect_ical_url,
    list_busy_starts,
    run_due_syncs,
    sync_calendar,
)
from tests.support.factories import create_appointment
from tests.support.practice import update_therapist
from tests.support.times import DEFAULT_NOW


@pytest.mark.parametrize(("minute_count", "expected_starts"), [(4, []), (5, ["2027-01-12 14:00"])])
def test_server_syncs_every_five_minutes(
    app, practice, server, clock, minute_count, expected_starts
):
    connect_calendar(practice, server)
    run_due_syncs(app)
    server.put_event(build_times())
    clock.set_now(DEFAULT_NOW + timedelta(minutes=minute_count))

    run_due_syncs(app)

    assert list_busy_starts(practice) == expected_starts


def test_booking_is_pushed_before_the_next_scheduled_sync(app, practice, server):
    connect_calendar(practice, server)
    run_due_syncs(app)
    create_appointment(practice)

    run_due_syncs(app)

    assert len(server.list_events()) == 1


def test_booking_causes_one_early_sync(app, practice, server):
    connect_calendar(practice, server)
    create_appointment(practice)
    run_due_syncs(app)
    server.received_methods.clear()

    run_due_syncs(app)

    assert server.received_methods == []


def test_booking_causes_no_early_read_of_an_ical_url(app, practice, server):
    connect_ical_url(practice, server)
    run_due_syncs(app)
    create_appointment(practice)
    server.received_methods.clear()

    run_due_syncs(app)

    assert server.received_methods == []


@pytest.mark.parametrize(
    "attributes",
    [{"deleted_at": DEFAULT_NOW}, {"subscription_status": SubscriptionStatus.INACTIVE}],
)
def test_deleted_or_inactive_account_is_not_synced(app, practice, server, attributes):
    connect_calendar(practice, server)
    update_therapist(practice, **attributes)
    server.received_methods.clear()

    run_due_syncs(app)

    assert server.received_methods == []


def test_refused_password_is_not_retried_on_schedule(app, practice, server):
    connect_calendar(practice, server)
    server.set_password("a-new-password")
    sync_calendar(practice)
    server.received_methods.clear()

    run_due_syncs(app)

    assert server.received_methods == []


def test_slow_calendar_delays_neither_the_worker_nor_another_practice(
    app, practice, other_practice, server, other_server, gate
):
    connect_calendar(practice, server)
    connect_calendar(other_practice, other_server)
    server.intercept_method("REPORT", gate)
    other_server.put_event(build_times())

    with app.app_context():
        syncs = start_due_syncs()
    pending_syncs = wait(syncs, WAIT_TIMEOUT_SECONDS, FIRST_COMPLETED).not_done
    other_busy_starts = list_busy_starts(other_practice)
    gate.release()
    wait(syncs)

    assert len(pending_syncs) == 1
    assert other_busy_starts == ["2027-01-12 14:00"]
