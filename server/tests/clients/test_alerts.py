import pytest

from tests.support.factories import create_client
from tests.support.records import create_alert_row, get_record
from tests.support.times import DEFAULT_NOW

PREGNANCY = {"level": "check_first", "title": "Pregnant", "dueDate": "2027-05-20"}


def test_created_alert_is_in_client_record(practice):
    client_id = create_client(practice)

    practice.api.post("/alerts", json={"clientId": client_id, **PREGNANCY})

    (alert,) = get_record(practice, client_id)["alerts"]
    assert alert.items() >= PREGNANCY.items()


@pytest.mark.parametrize(
    ("field_name", "value"), [("title", " "), ("level", "urgent"), ("dueDate", "soon")]
)
def test_invalid_alert_gives_field_error(practice, field_name, value):
    body = {"clientId": create_client(practice), **PREGNANCY, field_name: value}

    response = practice.api.post("/alerts", json=body)

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_update_leaves_omitted_fields_unchanged(practice):
    alert_id = create_alert_row(practice, create_client(practice), "Nut oils")

    alert = practice.api.patch(f"/alerts/{alert_id}", json={"details": "Almond"}).json

    assert (alert["level"], alert["title"], alert["details"]) == ("allergy", "Nut oils", "Almond")


def test_resolved_alert_stays_in_record(practice):
    client_id = create_client(practice)
    alert_id = create_alert_row(practice, client_id)

    practice.api.post(f"/alerts/{alert_id}/resolve")

    assert get_record(practice, client_id)["alerts"][0]["resolvedAt"] == "2027-01-11T07:00:00Z"


def test_reopening_clears_resolution_time(practice):
    alert_id = create_alert_row(practice, create_client(practice), resolved_at=DEFAULT_NOW)

    response = practice.api.post(f"/alerts/{alert_id}/reopen")

    assert response.json["resolvedAt"] is None


def test_alert_cannot_be_added_to_client_of_another_therapist(practice, other_practice):
    body = {"clientId": create_client(other_practice), **PREGNANCY}

    response = practice.api.post("/alerts", json=body)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "path_suffix"), [("PATCH", ""), ("POST", "/resolve"), ("POST", "/reopen")]
)
def test_alert_of_another_therapist_is_not_found(practice, other_practice, method, path_suffix):
    alert_id = create_alert_row(other_practice, create_client(other_practice))

    response = practice.api.open(f"/alerts/{alert_id}{path_suffix}", method=method, json={})

    assert response.status_code == 404
