from sqlalchemy import select, tuple_

from handspan.core.database import db
from handspan.core.scope import get_or_404
from handspan.scheduling.models import Appointment
from handspan.soap_notes.models import SoapNote
from handspan.soap_notes.schemas import SoapNotePage, SoapNoteQuery, SoapNoteResponse

PAGE_SIZE = 50


def load_note_page(query: SoapNoteQuery) -> SoapNotePage:
    """List notes, latest visit first. The cursor is the previous page's last appointment ID."""
    statement = (
        select(SoapNote)
        .join(Appointment, Appointment.id == SoapNote.appointment_id)
        .order_by(Appointment.start.desc(), Appointment.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if query.client_id:
        statement = statement.where(SoapNote.client_id == query.client_id)
    if query.appointment_id:
        statement = statement.where(SoapNote.appointment_id == query.appointment_id)
    if query.cursor:
        last_visit = get_or_404(Appointment, query.cursor)
        statement = statement.where(
            tuple_(Appointment.start, Appointment.id) < (last_visit.start, last_visit.id)
        )
    notes = db.session.scalars(statement).all()
    items = [SoapNoteResponse.build_from(note) for note in notes[:PAGE_SIZE]]
    next_cursor = items[-1].appointment_id if len(notes) > PAGE_SIZE else None
    return SoapNotePage(items=items, next_cursor=next_cursor)
