import io
import uuid

from apiflask import FileSchema
from flask import Response, send_file

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.documents.receipts import load_receipt, queue_receipt_mail, render_receipt_pdf
from handspan.payments.models import Payment
from handspan.payments.schemas import PaymentResponse

blueprint = AuthenticatedBlueprint("receipts", __name__)


@blueprint.get("/payments/<uuid:payment_id>/receipt")
@blueprint.output(FileSchema(), content_type="application/pdf")
def download_receipt(payment_id: uuid.UUID) -> Response:
    receipt = load_receipt(payment_id)
    return send_file(
        io.BytesIO(render_receipt_pdf(receipt)), as_attachment=True, download_name=receipt.filename
    )


@blueprint.post("/payments/<uuid:payment_id>/receipt/send")
@blueprint.output(PaymentResponse)
def send_receipt(payment_id: uuid.UUID) -> Payment:
    """E-mail the receipt to the client."""
    receipt = load_receipt(payment_id)
    queue_receipt_mail(receipt)
    return receipt.payment
