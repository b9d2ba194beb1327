import pytest

from tests.support.factories import create_client
from tests.support.records import (
    count_rows_by_table,
    create_client_with_history,
    get_changes,
    get_latest_cursor,
)
from tests.support.times import build_instant


def merge_clients(practice, client_id, duplicate_id):
    return practice.api.post(f"/clients/{client_id}/merge", json={"duplicateId": duplicate_id})


def test_rows_of_every_linked_table_move_to_kept_client(practice):
    client_id = create_client_with_history(practice)
    duplicate_id = create_client_with_history(practice, date="2027-01-06")

    merge_clients(practice, client_id, duplicate_id)

    assert set(count_rows_by_table(practice, client_id).values()) == {2}


def test_missing_details_are_taken_from_duplicate(practice):
    client_id = create_client(practice, email="tom@example.com")
    duplicate_id = create_client(practice, phone="07700 900123")

    client = merge_clients(practice, client_id, duplicate_id).json

    assert (client["email"], client["phone"]) == ("tom@example.com", "+447700900123")


def test_conflicting_details_are_kept_in_notes(practice):
    client_id = create_client(practice, phone="07700 900123", dob="1972-03-04")
    duplicate_id = create_client(practice, "Thomas W", phone="07700 900456", dob="1972-04-03")

    client = merge_clients(practice, client_id, duplicate_id).json

    assert client["phone"] == "+447700900123"
    assert client["notes"].splitlines() == [
        "From a duplicate record, merged on 11 January 2027:",
        "Name: Thomas W",
        "Phone: 07700 900456",
        "Date of birth: 3 April 1972",
    ]


@pytest.mark.parametrize(
    ("notes", "duplicate_notes", "expected_notes"),
    [
        ("Runs.", "Cycles.", "Runs.\n\nCycles."),
        ("Runs.", "Runs.", "Runs."),
        (None, "Cycles.", "Cycles."),
        (None, None, None),
    ],
)
def test_notes_are_combined(practice, notes, duplicate_notes, expected_notes):
    client_id = create_client(practice, notes=notes)
    duplicate_id = create_client(practice, notes=duplicate_notes)

    assert merge_clients(practice, client_id, duplicate_id).json["notes"] == expected_notes


def test_merge_is_refused_when_notes_exceed_limit(practice):
    client_id = create_client(practice, notes="a" * 15_000)
    duplicate_id = create_client(practice, notes="b" * 15_000)

    response = merge_clients(practice, client_id, duplicate_id)

    assert (response.status_code, response.json["code"]) == (409, "notes_too_long")


def test_earlier_creation_time_is_kept(practice, clock):
    duplicate_id = create_client(practice)
    clock.set_now(build_instant("12:00"))
    client_id = create_client(practice)

    client = merge_clients(practice, client_id, duplicate_id).json

    assert client["createdAt"] == "2027-01-11T07:00:00Z"


def test_active_duplicate_restores_archived_client(practice):
    client_id = create_client(practice)
    practice.api.patch(f"/clients/{client_id}", json={"archived": True})

    client = merge_clients(practice, client_id, create_client(practice)).json

    assert client["archivedAt"] is None


def test_feed_holds_merged_record_and_tombstone(practice):
    client_id = create_client(practice)
    duplicate_id = create_client_with_history(practice)
    cursor = get_latest_cursor(practice)

    merge_clients(practice, client_id, duplicate_id)

    records = {item["clientId"]: item["record"] for item in get_changes(practice, cursor)["items"]}
    assert records[duplicate_id] is None
    assert records[client_id]["soapNotes"][0]["subjective"] == "Stiff neck"


def test_repeated_create_of_duplicate_returns_kept_client_id(practice):
    request = {"json": {"name": "Tom Whitfield"}, "headers": {"Idempotency-Key": "1"}}
    client_id = create_client(practice)
    merge_clients(practice, client_id, practice.api.post("/clients", **request).json["id"])

    response = practice.api.post("/clients", **request)

    assert response.json["id"] == client_id


def test_client_cannot_be_merged_with_itself(practice):
    client_id = create_client(practice)

    assert merge_clients(practice, client_id, client_id).status_code == 422


def test_duplicate_of_another_therapist_is_not_found(practice, other_practice):
    response = merge_clients(practice, create_client(practice), create_client(other_practice))

    assert response.status_code == 404
