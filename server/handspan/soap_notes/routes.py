import uuid

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.core.scope import get_or_404
from handspan.soap_notes.editing import add_note, append_addendum, sign_note, update_note
from handspan.soap_notes.listing import load_note_page
from handspan.soap_notes.models import SoapNote
from handspan.soap_notes.phrases import save_phrases
from handspan.soap_notes.schemas import (
    NewAddendum,
    NewSoapNote,
    Phrases,
    SoapNotePage,
    SoapNoteQuery,
    SoapNoteResponse,
    SoapNoteSignature,
    SoapNoteUpdate,
)

blueprint = AuthenticatedBlueprint("soap_notes", __name__)
BLUEPRINTS = [blueprint]


@blueprint.get("/soap-notes")
@blueprint.input(SoapNoteQuery, location="query")
@blueprint.output(SoapNotePage)
def list_soap_notes(query_data: SoapNoteQuery) -> SoapNotePage:
    return load_note_page(query_data)


@blueprint.post("/soap-notes")
@blueprint.input(NewSoapNote)
@blueprint.output(SoapNoteResponse, status_code=201)
def create_soap_note(json_data: NewSoapNote) -> SoapNote:
    """If the appointment has a note, the response is 409 `note_conflict`, with it as `note`."""
    return add_note(json_data)


@blueprint.get("/soap-notes/<uuid:note_id>")
@blueprint.output(SoapNoteResponse)
def get_soap_note(note_id: uuid.UUID) -> SoapNote:
    return get_or_404(SoapNote, note_id)


@blueprint.patch("/soap-notes/<uuid:note_id>")
@blueprint.input(SoapNoteUpdate)
@blueprint.output(SoapNoteResponse)
def update_soap_note(note_id: uuid.UUID, json_data: SoapNoteUpdate) -> SoapNote:
    """A signed note or an outdated `version` gets 409 `note_conflict`, with the current `note`."""
    note = get_or_404(SoapNote, note_id)
    update_note(note, json_data)
    return note


@blueprint.post("/soap-notes/<uuid:note_id>/sign")
@blueprint.input(SoapNoteSignature)
@blueprint.output(SoapNoteResponse)
def sign_soap_note(note_id: uuid.UUID, json_data: SoapNoteSignature) -> SoapNote:
    note = get_or_404(SoapNote, note_id)
    sign_note(note, json_data.version)
    return note


@blueprint.post("/soap-notes/<uuid:note_id>/addenda")
@blueprint.input(NewAddendum)
@blueprint.output(SoapNoteResponse, status_code=201)
def add_addendum(note_id: uuid.UUID, json_data: NewAddendum) -> SoapNote:
    note = get_or_404(SoapNote, note_id)
    append_addendum(note, json_data.text)
    return note


@blueprint.put("/phrases")
@blueprint.input(Phrases)
@blueprint.output(Phrases)
def replace_phrases(json_data: Phrases) -> Phrases:
    save_phrases(json_data)
    return json_data
