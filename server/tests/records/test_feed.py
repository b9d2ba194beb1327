import pytest

from tests.support.factories import create_client
from tests.support.records import (
    create_alert_row,
    create_client_with_history,
    create_clients,
    create_file_row,
    create_intake_form_row,
    create_note_row,
    create_payment_row,
    create_visit,
    get_changes,
    get_latest_cursor,
    get_record,
    list_changed_client_ids,
)


@pytest.fixture
def page_size_of_two(monkeypatch):
    monkeypatch.setattr("handspan.records.feed.CHANGES_PAGE_SIZE", 2)


def test_feed_of_empty_practice_is_empty(practice):
    assert get_changes(practice) == {"items": [], "nextCursor": 0, "remainingCount": 0}


def test_item_holds_directory_entry_and_record(practice):
    client_id = create_client_with_history(practice)

    (item,) = get_changes(practice)["items"]

    assert item == {
        "clientId": client_id,
        "entry": practice.api.get("/clients").json["items"][0],
        "record": get_record(practice, client_id),
    }


def test_changed_client_moves_to_end_of_feed(practice):
    first_id, second_id = create_clients(practice, 2)

    practice.api.patch(f"/clients/{first_id}", json={"gp": "Oldfield Surgery"})

    assert list_changed_client_ids(practice) == [second_id, first_id]


def test_current_cursor_gives_no_items_and_stays_unchanged(practice):
    create_client(practice)
    cursor = get_changes(practice)["nextCursor"]

    assert get_changes(practice, cursor) == {"items": [], "nextCursor": cursor, "remainingCount": 0}


@pytest.mark.usefixtures("page_size_of_two")
def test_page_counts_remaining_clients(practice):
    create_clients(practice, 5)

    page = get_changes(practice)

    assert (len(page["items"]), page["remainingCount"]) == (2, 3)


@pytest.mark.usefixtures("page_size_of_two")
def test_client_changed_during_download_is_sent_again(practice):
    first_id, _, third_id = create_clients(practice, 3)
    cursor = get_changes(practice)["nextCursor"]

    practice.api.patch(f"/clients/{first_id}", json={"archived": True})

    assert list_changed_client_ids(practice, cursor) == [third_id, first_id]


def test_deleted_client_is_tombstone(practice):
    client_id = create_client_with_history(practice)
    cursor = get_latest_cursor(practice)

    practice.api.delete(f"/clients/{client_id}")

    items = get_changes(practice, cursor)["items"]
    assert items == [{"clientId": client_id, "entry": None, "record": None}]


def test_cursor_beyond_counter_restarts_feed(practice):
    client_ids = create_clients(practice, 2)

    assert list_changed_client_ids(practice, 10**30) == client_ids


@pytest.mark.parametrize("cursor", ["-1", "latest"])
def test_invalid_cursor_is_refused(practice, cursor):
    assert practice.api.get(f"/changes?cursor={cursor}").status_code == 422


@pytest.mark.parametrize(
    "create_part", [create_alert_row, create_visit, create_intake_form_row, create_file_row]
)
def test_new_part_of_record_enters_feed(practice, create_part):
    client_id = create_client(practice)
    cursor = get_latest_cursor(practice)

    create_part(practice, client_id)

    assert list_changed_client_ids(practice, cursor) == [client_id]


@pytest.mark.parametrize("create_part", [create_note_row, create_payment_row])
def test_new_part_of_visit_enters_feed(practice, create_part):
    client_id = create_client(practice)
    appointment_id = create_visit(practice, client_id)
    cursor = get_latest_cursor(practice)

    create_part(practice, client_id, appointment_id)

    assert list_changed_client_ids(practice, cursor) == [client_id]


def test_updated_part_of_record_enters_feed(practice):
    client_id = create_client(practice)
    alert_id = create_alert_row(practice, client_id)
    cursor = get_latest_cursor(practice)

    practice.api.post(f"/alerts/{alert_id}/resolve")

    assert list_changed_client_ids(practice, cursor) == [client_id]


def test_new_name_reaches_entry_and_appointments(practice):
    client_id = create_client_with_history(practice)
    cursor = get_latest_cursor(practice)

    practice.api.patch(f"/clients/{client_id}", json={"name": "Tom Hale"})

    (item,) = get_changes(practice, cursor)["items"]
    assert item["entry"]["name"] == item["record"]["appointments"][0]["clientName"] == "Tom Hale"


def test_refused_write_does_not_enter_feed(practice):
    client_id = create_client(practice)
    cursor = get_latest_cursor(practice)

    practice.api.patch(f"/clients/{client_id}", json={"phone": "123"})

    assert list_changed_client_ids(practice, cursor) == []


def test_feed_omits_clients_of_another_therapist(practice, other_practice):
    create_client(other_practice)

    assert list_changed_client_ids(practice) == []


def test_statement_count_does_not_grow_with_page(practice, statements):
    create_client_with_history(practice)
    statements.clear()
    get_changes(practice)
    expected_count = len(statements)
    create_client_with_history(practice, "Priya Nair", "2027-01-06")
    statements.clear()

    get_changes(practice)

    assert len(statements) == expected_count
