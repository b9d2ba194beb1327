import uuid

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from handspan.core.database import db
from handspan.soap_notes.models import SoapNote
from tests.support.factories import create_client
from tests.support.notes import (
    create_note,
    create_signed_note,
    patch_note,
    post_addendum,
    sign_note,
)
from tests.support.times import DEFAULT_NOW, build_instant


def update_note_rows(practice, **columns):
    with practice.open():
        db.session.execute(update(SoapNote).values(**columns))


def test_signing_records_the_signer_and_the_time(practice):
    note = create_signed_note(practice)

    assert (note["signedBy"], note["signedAt"]) == ("Maya Ellis", "2027-01-11T07:00:00Z")


def test_note_without_text_cannot_be_signed(practice):
    note = create_note(practice, subjective=" \n", painScore=4, bodyAreas=["scalp"])

    response = sign_note(practice, note)

    assert (response.status_code, response.json["code"]) == (422, "note_empty")


def test_outdated_version_cannot_be_signed(practice):
    note = create_note(practice, subjective="Ache")
    patch_note(practice, note, subjective="Changed on another phone")

    assert sign_note(practice, note).json["code"] == "note_conflict"


def test_signed_note_refuses_an_update(practice):
    note = create_signed_note(practice)

    response = patch_note(practice, note, subjective="Rewritten")

    assert (response.status_code, response.json["note"]) == (409, note)


def test_addenda_are_dated_and_kept_in_order(practice, clock):
    note = create_signed_note(practice)
    post_addendum(practice, note, "Rang the client")
    clock.set_now(build_instant("09:30"))

    addenda = post_addendum(practice, note, "Soreness settled").json["addenda"]

    assert addenda == [
        {"text": "Rang the client", "at": "2027-01-11T07:00:00Z"},
        {"text": "Soreness settled", "at": "2027-01-12T09:30:00Z"},
    ]


def test_blank_addendum_is_refused(practice):
    assert post_addendum(practice, create_signed_note(practice), " ").status_code == 422


def test_unsigned_note_refuses_an_addendum(practice):
    assert post_addendum(practice, create_note(practice), "Late").json["code"] == "note_not_signed"


@pytest.mark.parametrize(
    "columns",
    [
        {"subjective_enc": b"changed"},
        {"body_areas_enc": b"changed"},
        {"pain_score_enc": b"changed"},
        {"signed_at": None},
        {"signed_at": DEFAULT_NOW.replace(year=2026)},
        {"signed_by": "Sam Rivers"},
        {"addenda_enc": b""},
    ],
)
def test_database_rejects_a_change_to_a_signed_note(practice, columns):
    create_signed_note(practice)

    with pytest.raises(IntegrityError, match="is signed and cannot change"):
        update_note_rows(practice, **columns)


def test_database_lets_a_signed_note_move_to_another_client(practice):
    note = create_signed_note(practice)
    client_id = create_client(practice, "Thomas Whitfield")

    update_note_rows(practice, client_id=uuid.UUID(client_id))

    assert practice.api.get(f"/soap-notes/{note['id']}").json["clientId"] == client_id
