import uuid
from io import BytesIO

from apiflask import FileSchema
from flask import Response, send_file

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.clients.models import Client
from handspan.clients.schemas import ClientResponse
from handspan.core.errors import ConflictError
from handspan.core.scope import get_or_404
from handspan.documents.client_record import render_client_record
from handspan.documents.receipts import load_receipt, queue_receipt_mail, render_receipt_pdf
from handspan.documents.soap_note import render_soap_note
from handspan.media.content import PDF_CONTENT_TYPE
from handspan.payments.models import Payment
from handspan.payments.schemas import PaymentResponse
from handspan.records.loading import load_client_record
from handspan.scheduling.models import Appointment
from handspan.soap_notes.models import SoapNote
from handspan.soap_notes.schemas import SoapNoteResponse

receipt_blueprint = AuthenticatedBlueprint("receipts", __name__)
record_blueprint = AuthenticatedBlueprint("record_documents", __name__)
BLUEPRINTS = [receipt_blueprint, record_blueprint]


@receipt_blueprint.get("/payments/<uuid:payment_id>/receipt")
@receipt_blueprint.output(FileSchema(), content_type=PDF_CONTENT_TYPE)
def download_receipt(payment_id: uuid.UUID) -> Response:
    receipt = load_receipt(payment_id)
    return _send_pdf(render_receipt_pdf(receipt), receipt.filename)


@receipt_blueprint.post("/payments/<uuid:payment_id>/receipt/send")
@receipt_blueprint.output(PaymentResponse)
def send_receipt(payment_id: uuid.UUID) -> Payment:
    """E-mail the receipt to the client."""
    receipt = load_receipt(payment_id)
    queue_receipt_mail(receipt)
    return receipt.payment


@record_blueprint.get("/soap-notes/<uuid:note_id>/pdf")
@record_blueprint.output(FileSchema(), content_type=PDF_CONTENT_TYPE)
def download_soap_note_pdf(note_id: uuid.UUID) -> Response:
    note = get_or_404(SoapNote, note_id)
    if note.signed_at is None:
        raise ConflictError("note_not_signed", "Sign this note before you export it.")
    content = render_soap_note(
        SoapNoteResponse.model_validate(note),
        get_or_404(Appointment, note.appointment_id),
        ClientResponse.model_validate(get_or_404(Client, note.client_id)),
    )
    return _send_pdf(content, "soap-note.pdf")


@record_blueprint.get("/clients/<uuid:client_id>/pdf")
@record_blueprint.output(FileSchema(), content_type=PDF_CONTENT_TYPE)
def download_client_record_pdf(client_id: uuid.UUID) -> Response:
    return _send_pdf(render_client_record(load_client_record(client_id)), "client-record.pdf")


def _send_pdf(content: bytes, filename: str) -> Response:
    return send_file(
        BytesIO(content),
        PDF_CONTENT_TYPE,
        as_attachment=True,
        download_name=filename,
        conditional=False,
    )
