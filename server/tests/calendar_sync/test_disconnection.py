from datetime import timedelta

import pytest
from sqlalchemy import func, select

from handspan.account_lifecycle.tasks import destroy_deleted_accounts
from handspan.calendar_sync.connecting import find_current_connection
from handspan.calendar_sync.disconnection import remove_external_events, start_disconnection
from handspan.calendar_sync.models import CalendarConnection
from handspan.core.database import db
from tests.support.calendars import (
    build_times,
    connect_calendar,
    list_busy_times,
    run_due_syncs,
    sync_calendar,
)
from tests.support.exports import run_tasks
from tests.support.factories import create_appointment
from tests.support.times import DEFAULT_NOW


@pytest.fixture
def connected_practice(practice, server):
    create_appointment(practice)
    server.put_event(build_times(), uid="dentist")
    connect_calendar(practice, server)
    return practice


def list_uids(server):
    return [event["UID"] for event in server.list_events()]


def count_connections(practice):
    with practice.open():
        return db.session.scalar(select(func.count(CalendarConnection.id)))


def test_disconnecting_removes_blocks_pushed_events_and_credentials(connected_practice, server):
    status = connected_practice.api.post("/calendar/disconnect").json

    assert status["kind"] is None
    assert list_busy_times(connected_practice) == []
    assert list_uids(server) == ["dentist"]
    assert count_connections(connected_practice) == 0


def test_worker_removes_events_after_disconnection_during_outage(app, connected_practice, server):
    server.respond_with("", 503)
    connected_practice.api.post("/calendar/disconnect")
    server.restore()

    run_due_syncs(app)

    assert list_uids(server) == ["dentist"]


def test_credentials_are_deleted_after_a_day_of_failed_removals(
    app, connected_practice, server, clock
):
    server.respond_with("", 503)
    connected_practice.api.post("/calendar/disconnect")
    clock.set_now(DEFAULT_NOW + timedelta(hours=24))

    run_due_syncs(app)

    assert count_connections(connected_practice) == 0


def test_reconnecting_cancels_a_pending_removal(app, connected_practice, server):
    server.respond_with("", 503)
    connected_practice.api.post("/calendar/disconnect")
    server.restore()

    connect_calendar(connected_practice, server)
    run_due_syncs(app)

    assert len(list_uids(server)) == 2
    assert len(list_busy_times(connected_practice)) == 1


def test_switching_calendar_moves_pushed_events(app, connected_practice, server, other_server):
    connect_calendar(connected_practice, other_server)

    run_due_syncs(app)

    assert list_uids(server) == ["dentist"]
    assert len(list_uids(other_server)) == 1


def test_sync_in_progress_adds_no_block_after_disconnection(
    connected_practice, server, gate, executor
):
    server.put_event(build_times("20270113"))
    server.intercept_method("REPORT", gate)
    sync = executor.submit(sync_calendar, connected_practice)
    gate.wait_until_reached()

    with connected_practice.open():
        start_disconnection(find_current_connection())
    gate.release()
    sync.result()

    assert list_busy_times(connected_practice) == []


def test_removal_deletes_only_pushed_events(connected_practice, server):
    with connected_practice.open():
        remove_external_events()

    assert list_uids(server) == ["dentist"]


def test_removal_raises_os_error_during_outage(connected_practice, server):
    server.respond_with("", 503)

    with connected_practice.open(), pytest.raises(OSError, match="CalendarUnavailableError"):
        remove_external_events()


def test_removal_with_refused_credentials_ends_the_connection(connected_practice, server):
    server.set_password("a-new-password")

    with connected_practice.open():
        remove_external_events()

    assert count_connections(connected_practice) == 0


def test_removal_without_connection_leaves_other_practices(
    connected_practice, other_practice, server
):
    with other_practice.open():
        remove_external_events()

    assert len(list_uids(server)) == 2


def test_account_deletion_removes_only_pushed_events(app, connected_practice, server):
    assert len(list_uids(server)) == 2
    connected_practice.api.delete("/account")

    run_tasks(app, destroy_deleted_accounts)

    assert list_uids(server) == ["dentist"]


def test_account_deletion_removes_events_after_an_outage(app, connected_practice, server, clock):
    server.respond_with(status=503)
    connected_practice.api.delete("/account")
    run_tasks(app, destroy_deleted_accounts)
    server.restore()
    clock.set_now(DEFAULT_NOW + timedelta(minutes=1))

    run_tasks(app, destroy_deleted_accounts)

    assert list_uids(server) == ["dentist"]
