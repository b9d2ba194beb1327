import uuid
from datetime import timedelta

import pytest
from sqlalchemy import delete, update
from werkzeug.wrappers import Response

from handspan.calendar_sync import routes
from handspan.clients.models import Client
from handspan.core.database import db
from handspan.scheduling.models import Appointment, AppointmentStatus
from tests.support.calendars import (
    build_times,
    connect_calendar,
    list_busy_times,
    sync_calendar,
)
from tests.support.factories import create_appointment, create_client
from tests.support.times import DEFAULT_NOW, build_instant


def update_appointment(practice, appointment_id, **values):
    with practice.open():
        statement = update(Appointment).where(Appointment.id == uuid.UUID(appointment_id))
        db.session.execute(statement.values(values))


def list_event_starts(server):
    return sorted(event.start for event in server.list_events())


def test_pushed_event_holds_initials_and_location_only(practice, server):
    client_id = create_client(practice, "Siân Mair O’Dwyer-Rees")
    create_appointment(practice, client_id=client_id, note="Sore knee", address="4 Mill Lane")

    connect_calendar(practice, server)

    [event] = server.list_events()
    assert set(event) == {"UID", "DTSTAMP", "DTSTART", "DTEND", "SUMMARY", "LOCATION"}
    assert (event["SUMMARY"], event["LOCATION"]) == ("SO", "Walcot Clinic")


def test_pushed_event_is_neither_imported_nor_pushed_again(practice, server):
    create_appointment(practice, location_name="Bath; room 1, upstairs")
    connect_calendar(practice, server)
    server.received_methods.clear()

    sync_calendar(practice)

    assert "PUT" not in server.received_methods
    assert list_busy_times(practice) == []


def test_moved_appointment_moves_its_one_event(practice, server):
    appointment_id = create_appointment(practice)
    connect_calendar(practice, server)
    start, end = build_instant("15:00"), build_instant("16:00")
    update_appointment(practice, appointment_id, start=start, end=end)

    sync_calendar(practice)

    assert list_event_starts(server) == [start]


def test_cancelled_appointments_event_is_removed_and_not_recreated(practice, server):
    appointment_id = create_appointment(practice)
    connect_calendar(practice, server)
    update_appointment(practice, appointment_id, status=AppointmentStatus.CANCELLED)

    sync_calendar(practice)
    sync_calendar(practice)

    assert server.list_events() == []


def test_past_appointment_keeps_its_event(practice, server, clock):
    create_appointment(practice)
    connect_calendar(practice, server)
    clock.set_now(DEFAULT_NOW + timedelta(days=10))

    sync_calendar(practice)

    assert list_event_starts(server) == [build_instant("10:00")]


def test_deleting_a_client_removes_past_and_future_events(practice, server, clock):
    client_id = create_client(practice)
    create_appointment(practice, client_id=client_id)
    create_appointment(practice, client_id=client_id, date="2027-02-02")
    connect_calendar(practice, server)
    clock.set_now(DEFAULT_NOW + timedelta(days=10))
    with practice.open():
        db.session.execute(delete(Client))

    sync_calendar(practice)

    assert server.list_events() == []


def test_externally_deleted_event_is_recreated(practice, server):
    create_appointment(practice)
    connect_calendar(practice, server)
    server.delete_event(server.list_events()[0]["UID"])

    sync_calendar(practice)

    assert list_event_starts(server) == [build_instant("10:00")]


@pytest.mark.parametrize(
    "lines",
    [
        (build_times(), "SUMMARY:TW", "LOCATION:Walcot Clinic"),
        (build_times(start="1000", end="1100"), "SUMMARY:Tom Whitfield", "LOCATION:Walcot Clinic"),
    ],
)
def test_external_edit_is_reverted(practice, server, lines):
    create_appointment(practice)
    connect_calendar(practice, server)
    server.put_event(*lines, uid=server.list_events()[0]["UID"])

    sync_calendar(practice)

    [event] = server.list_events()
    assert (event.start, event["SUMMARY"]) == (build_instant("10:00"), "TW")


def test_refused_event_does_not_stop_the_others(practice, server):
    create_appointment(practice, start="10:00")
    create_appointment(practice, start="12:00")
    handlers = iter([lambda _forward: Response("", 400), lambda forward: forward()])
    server.intercept_method("PUT", lambda forward: next(handlers)(forward))

    status = connect_calendar(practice, server).json

    assert status["error"] == "The calendar refused to update an appointment (error 400)."
    assert list_event_starts(server) == [build_instant("12:00")]


def test_read_only_calendar_is_reported_without_disconnecting(practice, server):
    create_appointment(practice)
    server.intercept_method("PUT", lambda _forward: Response("", 403))

    status = connect_calendar(practice, server).json

    assert status["connected"]
    assert "doesn’t allow changes" in status["error"]


def test_another_therapists_event_in_a_shared_calendar_blocks(practice, other_practice, server):
    create_appointment(other_practice)
    connect_calendar(other_practice, server)

    connect_calendar(practice, server)

    assert list_busy_times(practice) == ["2027-01-12 10:00 to 2027-01-12 11:00"]


def test_timed_out_push_then_concurrent_syncs_and_reconnection_leave_one_event(
    practice, server, gate, executor, monkeypatch
):
    connect_calendar(practice, server)
    create_appointment(practice)
    server.intercept_method("PUT", gate)
    with monkeypatch.context() as patch:
        patch.setattr(routes, "REQUEST_TIMEOUT_SECONDS", 4)
        timed_out_status = sync_calendar(practice)
    server.restore()

    list(executor.map(sync_calendar, [practice, practice]))
    practice.api.post("/calendar/disconnect")
    connect_calendar(practice, server)

    assert "took too long" in timed_out_status["error"]
    assert list_event_starts(server) == [build_instant("10:00")]
    assert list_busy_times(practice) == []


def test_concurrent_syncs_import_and_push_once(practice, server, executor):
    connect_calendar(practice, server)
    create_appointment(practice)
    server.put_event(build_times())

    list(executor.map(sync_calendar, [practice] * 4))

    assert server.received_methods.count("PUT") == 1
    assert len(list_busy_times(practice)) == 1


@pytest.mark.parametrize("method", ["REPORT", "PUT"])
def test_practice_accepts_writes_during_a_network_call(practice, server, gate, executor, method):
    connect_calendar(practice, server)
    create_appointment(practice)
    server.intercept_method(method, gate)
    sync = executor.submit(sync_calendar, practice)
    gate.wait_until_reached()

    response = practice.api.post("/clients", json={"name": "Ben Hartley"})

    assert response.status_code == 201
    assert not sync.done()
