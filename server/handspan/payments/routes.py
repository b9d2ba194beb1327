import io
import uuid

from apiflask import FileSchema
from flask import Response, send_file

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.core.scope import get_or_404
from handspan.payments import webhooks
from handspan.payments.card_payments import refresh_card_payment
from handspan.payments.charging import take_payment
from handspan.payments.corrections import refund_in_full, void_recorded_payment
from handspan.payments.ledger import build_ledger_csv
from handspan.payments.models import Payment
from handspan.payments.schemas import CreatedPayment, NewPayment, PaymentResponse
from handspan.payments.takings import build_takings, resolve_date_range
from handspan.payments.takings_schemas import Takings, TakingsQuery

blueprint = AuthenticatedBlueprint("payments", __name__)
BLUEPRINTS = [blueprint, webhooks.blueprint]


@blueprint.post("/payments")
@blueprint.input(NewPayment)
@blueprint.output(CreatedPayment, status_code=201)
def create_payment(json_data: NewPayment) -> CreatedPayment:
    return take_payment(json_data)


@blueprint.get("/payments/<uuid:payment_id>")
@blueprint.output(PaymentResponse)
def get_payment(payment_id: uuid.UUID) -> Payment:
    """Return the payment, refreshed from the processor if its sheet can still take money."""
    payment = get_or_404(Payment, payment_id)
    return refresh_card_payment(payment) if payment.is_chargeable else payment


@blueprint.post("/payments/<uuid:payment_id>/refund")
@blueprint.output(PaymentResponse)
def refund_payment(payment_id: uuid.UUID) -> Payment:
    payment = get_or_404(Payment, payment_id)
    refund_in_full(payment)
    return payment


@blueprint.post("/payments/<uuid:payment_id>/void")
@blueprint.output(PaymentResponse)
def void_payment(payment_id: uuid.UUID) -> Payment:
    """Mark a recorded payment as entered by mistake."""
    payment = get_or_404(Payment, payment_id)
    void_recorded_payment(payment)
    return payment


@blueprint.get("/takings")
@blueprint.input(TakingsQuery, location="query")
@blueprint.output(Takings)
def get_takings(query_data: TakingsQuery) -> Takings:
    return build_takings(query_data)


@blueprint.get("/takings/csv")
@blueprint.input(TakingsQuery, location="query")
@blueprint.output(FileSchema(), content_type="text/csv")
def download_takings_csv(query_data: TakingsQuery) -> Response:
    date_range = resolve_date_range(query_data)
    return send_file(
        io.BytesIO(build_ledger_csv(date_range)),
        mimetype="text/csv",
        as_attachment=True,
        download_name=f"takings-{date_range.first_date}-to-{date_range.last_date}.csv",
    )
