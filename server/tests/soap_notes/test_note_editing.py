import pytest

from handspan.scheduling.models import AppointmentStatus
from tests.support.factories import create_appointment
from tests.support.notes import create_note, patch_note


def test_created_note_is_stored_as_typed(practice):
    fields = {"subjective": " Ache \n", "bodyAreas": ["right_shoulder"], "painScore": 0}
    note = create_note(practice, **fields)

    stored_note = practice.api.get(f"/soap-notes/{note['id']}").json

    assert stored_note.items() >= {**fields, "plan": "", "version": 1, "signedAt": None}.items()


@pytest.mark.parametrize("status", AppointmentStatus)
def test_note_is_accepted_for_any_appointment_status(practice, status):
    appointment_id = create_appointment(practice, status=status)

    assert create_note(practice, appointment_id)["appointmentId"] == appointment_id


def test_second_note_for_an_appointment_conflicts_with_the_first(practice):
    note = create_note(practice, subjective="First phone")

    response = practice.api.post("/soap-notes", json={"appointmentId": note["appointmentId"]})

    assert (response.status_code, response.json["code"]) == (409, "note_conflict")
    assert response.json["note"] == note


def test_update_changes_only_the_given_fields(practice):
    note = create_note(practice, subjective="Ache", painScore=5)

    updated_note = patch_note(practice, note, plan="Rest", painScore=None).json

    assert updated_note == note | {"plan": "Rest", "painScore": None, "version": 2}


def test_update_from_an_outdated_version_returns_the_current_note(practice):
    note = create_note(practice)
    current_note = patch_note(practice, note, subjective="First phone").json

    response = patch_note(practice, note, subjective="Second phone")

    assert (response.status_code, response.json["note"]) == (409, current_note)


def test_repeated_body_area_is_stored_once(practice):
    assert create_note(practice, bodyAreas=["scalp", "scalp"])["bodyAreas"] == ["scalp"]


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"painScore": 11}, "painScore"),
        ({"painScore": True}, "painScore"),
        ({"painScoreAfter": -1}, "painScoreAfter"),
        ({"bodyAreas": ["left_scalp"]}, "bodyAreas.0"),
        ({"subjective": None}, "subjective"),
        ({"plan": "x" * 20_001}, "plan"),
    ],
)
def test_invalid_field_is_named(practice, fields, expected_path):
    response = patch_note(practice, create_note(practice), **fields)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_path])


def test_note_for_another_therapists_appointment_is_not_found(practice, other_practice):
    body = create_note(other_practice, create_appointment(practice))

    assert body["code"] == "not_found"


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PATCH", ""), ("POST", "/sign"), ("POST", "/addenda")]
)
def test_another_therapists_note_is_not_found(practice, other_practice, method, suffix):
    path = f"/soap-notes/{create_note(practice)['id']}{suffix}"

    response = other_practice.api.open(path, method=method, json={"version": 1, "text": "Hello"})

    assert response.status_code == 404
