"""Notes created through the API. Each function returns the response body."""

from tests.support.factories import create_appointment


def create_note(practice, appointment_id=None, **fields):
    body = {"appointmentId": appointment_id or create_appointment(practice), **fields}
    return practice.api.post("/soap-notes", json=body).json


def create_signed_note(practice, appointment_id=None, subjective="Dull ache.", **fields):
    note = create_note(practice, appointment_id, subjective=subjective, **fields)
    return sign_note(practice, note).json


def patch_note(practice, note, **fields):
    return practice.api.patch(
        f"/soap-notes/{note['id']}", json={"version": note["version"], **fields}
    )


def sign_note(practice, note):
    return practice.api.post(f"/soap-notes/{note['id']}/sign", json={"version": note["version"]})


def post_addendum(practice, note, text):
    return practice.api.post(f"/soap-notes/{note['id']}/addenda", json={"text": text})
