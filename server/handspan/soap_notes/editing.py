"""A note's lifecycle: saved with a version check, signed once, then extended only by addenda.

The caller holds the therapist's row lock, so each check and its write are atomic.
"""

from sqlalchemy import select

from handspan.accounts.practice_scope import get_therapist
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.errors import ApiError, ConflictError
from handspan.core.scope import get_or_404
from handspan.scheduling.models import Appointment
from handspan.soap_notes.models import Addendum, SoapNote
from handspan.soap_notes.schemas import (
    NewSoapNote,
    SoapNoteContent,
    SoapNoteResponse,
    SoapNoteUpdate,
)

_CONTENT_FIELD_NAMES = frozenset(SoapNoteContent.model_fields)


class NoteConflictError(ConflictError):
    """Carries the current note, so that the phone can offer both versions."""

    def __init__(self, note: SoapNote) -> None:
        super().__init__(
            "note_conflict",
            "This note has been signed. You can add an addendum."
            if note.signed_at
            else "This note was changed on another device.",
            note=SoapNoteResponse.model_validate(note).model_dump(mode="json", by_alias=True),
        )


def add_note(new_note: NewSoapNote) -> SoapNote:
    """Accept an appointment in any status: one that ran offline may have been cancelled since."""
    appointment = get_or_404(Appointment, new_note.appointment_id)
    existing_note = db.session.scalar(
        select(SoapNote).where(SoapNote.appointment_id == appointment.id)
    )
    if existing_note is not None:
        raise NoteConflictError(existing_note)
    note = build_note(appointment, new_note)
    db.session.add(note)
    return note


def build_note(appointment: Appointment, content: SoapNoteContent) -> SoapNote:
    return SoapNote(
        appointment_id=appointment.id,
        client_id=appointment.client_id,
        version=1,
        addenda=[],
        updated_at=get_now(),
        **{name: getattr(content, name) for name in _CONTENT_FIELD_NAMES},
    )


def update_note(note: SoapNote, update: SoapNoteUpdate) -> None:
    _require_editable(note, update.version)
    for name in update.model_fields_set & _CONTENT_FIELD_NAMES:
        setattr(note, name, getattr(update, name))
    _increment_version(note)


def sign_note(note: SoapNote, version: int) -> None:
    _require_editable(note, version)
    if not any(
        text.strip() for text in (note.subjective, note.objective, note.assessment, note.plan)
    ):
        raise ApiError(422, "note_empty", "Write something in the note before you sign it.")
    note.signed_at = get_now()
    note.signed_by = get_therapist().display_name
    _increment_version(note)


def append_addendum(note: SoapNote, text: str) -> None:
    if note.signed_at is None:
        raise ConflictError("note_not_signed", "This note isn’t signed, so you can still edit it.")
    note.addenda = [*note.addenda, Addendum(text=text, at=get_now())]
    _increment_version(note)


def _require_editable(note: SoapNote, version: int) -> None:
    if note.signed_at is not None or note.version != version:
        raise NoteConflictError(note)


def _increment_version(note: SoapNote) -> None:
    note.version += 1
    note.updated_at = get_now()
