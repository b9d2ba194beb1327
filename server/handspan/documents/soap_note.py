"""A SOAP note as a document of its own, or as a section of a client's record."""

from handspan.accounts.practice_scope import get_therapist
from handspan.clients.schemas import ClientResponse
from handspan.core.formatting import format_date
from handspan.core.phones import format_phone
from handspan.documents.labels import format_local_datetime, join_phrases
from handspan.documents.pdf import Field, PdfDocument
from handspan.scheduling.models import Appointment
from handspan.soap_notes.body_areas import format_body_areas
from handspan.soap_notes.schemas import SoapNoteResponse


def render_soap_note(note: SoapNoteResponse, visit: Appointment, client: ClientResponse) -> bytes:
    document = open_client_document("SOAP note", client)
    document.add_fields(
        [
            ("Visit", format_local_datetime(visit.start)),
            ("Treatment", join_phrases(visit.service_name, f"{visit.duration_min} min")),
            ("Location", visit.location_name),
            ("Therapist", describe_therapist()),
        ]
    )
    document.add_heading("Treatment note")
    document.add_fields(list_note_fields(note))
    return document.render()


def open_client_document(title: str, client: ClientResponse) -> PdfDocument:
    document = PdfDocument(title, subject=join_phrases("Confidential", client.name))
    birth_text = f"Born {format_date(client.dob)}" if client.dob else "Date of birth not recorded"
    document.add_title(client.name, birth_text)
    return document


def describe_therapist() -> str:
    therapist = get_therapist()
    membership = therapist.membership_number and f"Membership no. {therapist.membership_number}"
    credentials = join_phrases(therapist.qualifications, membership)
    contact = join_phrases(therapist.email, therapist.phone and format_phone(therapist.phone))
    return "\n".join(filter(None, (therapist.display_name, credentials, contact)))


def list_note_fields(note: SoapNoteResponse) -> list[Field]:
    return [
        ("Subjective", note.subjective),
        ("Objective", note.objective),
        ("Assessment", note.assessment),
        ("Plan", note.plan),
        ("Body areas", format_body_areas(note.body_areas)),
        ("Pain score", _describe_pain(note)),
        ("Signed", _describe_signature(note)),
        *(
            ("Addendum", f"{format_local_datetime(addendum.at)}\n{addendum.text}")
            for addendum in note.addenda
        ),
    ]


def _describe_pain(note: SoapNoteResponse) -> str:
    scores = {"before treatment": note.pain_score, "after treatment": note.pain_score_after}
    return join_phrases(
        *(f"{score}/10 {timing}" for timing, score in scores.items() if score is not None)
    )


def _describe_signature(note: SoapNoteResponse) -> str:
    if note.signed_at is None:
        return f"Not signed. Draft last changed {format_local_datetime(note.updated_at)}"
    return join_phrases(note.signed_by, format_local_datetime(note.signed_at))
