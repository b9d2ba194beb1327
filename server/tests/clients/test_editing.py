from datetime import timedelta

import pytest

from handspan.clients.matching import find_clients_by_name
from tests.support.factories import create_client
from tests.support.times import DEFAULT_NOW

DETAILS = {
    "name": "Siân O’Dwyer-Rees",
    "email": "sian@example.com",
    "phone": "+447700900123",
    "dob": "1984-02-29",
    "notes": "Runs marathons.",
    "address": "3 Mill Lane, Bath",
    "accessNotes": "Side gate",
    "emergencyContact": "Huw, 07700 900456",
    "gp": "Widcombe Surgery",
    "preferences": "Firm pressure",
}


def update_client(practice, client_id, **fields):
    return practice.api.patch(f"/clients/{client_id}", json=fields)


def test_created_client_keeps_every_detail_as_typed(practice):
    client_id = practice.api.post("/clients", json=DETAILS).json["id"]

    client = practice.api.get(f"/clients/{client_id}").json

    assert client.items() >= DETAILS.items()


@pytest.mark.parametrize("phone", ["07700 900123", "+44 (0)7700 900123", "0044 7700 900123"])
def test_uk_phone_is_stored_in_e164(practice, phone):
    response = practice.api.post("/clients", json={"name": "Tom", "phone": phone})

    assert response.json["phone"] == "+447700900123"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", None),
        ("name", "   "),
        ("name", "x" * 201),
        ("phone", "07700 90012"),
        ("email", "tom@"),
        ("dob", "2027-01-12"),
        ("dob", "2023-02-29"),
        ("notes", "a\x00b"),
        ("archived", None),
    ],
)
def test_invalid_update_gives_field_error(practice, field_name, value):
    client_id = create_client(practice)

    response = update_client(practice, client_id, **{field_name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_update_changes_every_detail(practice):
    client_id = create_client(practice)

    update_client(practice, client_id, **DETAILS)

    assert practice.api.get(f"/clients/{client_id}").json.items() >= DETAILS.items()


def test_update_leaves_omitted_fields_unchanged(practice):
    client = practice.api.post("/clients", json=DETAILS).json

    response = update_client(practice, client["id"], gp="Oldfield Surgery")

    assert response.json == client | {"gp": "Oldfield Surgery"}


@pytest.mark.parametrize("empty_value", [None, ""])
def test_empty_value_clears_detail(practice, empty_value):
    client_id = create_client(practice, phone="07700 900123")

    response = update_client(practice, client_id, phone=empty_value)

    assert response.json["phone"] is None


def test_renamed_client_is_matched_by_new_name(practice):
    client_id = create_client(practice, "Sian Rees")

    update_client(practice, client_id, name="Siân O’Dwyer")

    with practice.open():
        assert [str(client.id) for client in find_clients_by_name("sian o'dwyer")] == [client_id]


def test_archiving_again_keeps_first_time(practice, clock):
    client_id = create_client(practice)
    update_client(practice, client_id, archived=True)
    clock.set_now(DEFAULT_NOW + timedelta(hours=1))

    response = update_client(practice, client_id, archived=True)

    assert response.json["archivedAt"] == "2027-01-11T07:00:00Z"


def test_restoring_clears_archive_time(practice):
    client_id = create_client(practice)
    update_client(practice, client_id, archived=True)

    response = update_client(practice, client_id, archived=False)

    assert response.json["archivedAt"] is None


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("GET", "/record"), ("GET", "/deletion-summary")],
)
def test_client_of_another_therapist_is_not_found(practice, other_practice, method, path_suffix):
    client_id = create_client(other_practice)

    response = practice.api.open(f"/clients/{client_id}{path_suffix}", method=method, json={})

    assert response.status_code == 404
