from unittest.mock import Mock

from sqlalchemy import select

from handspan.core.database import db
from handspan.payments.models import Payment
from handspan.payments.processor import ProcessorUnavailableError
from handspan.payments.webhooks import WEBHOOK_PATH
from tests.support.factories import create_appointment


def get_processor(practice):
    return practice.app.extensions["adapters"].card_processor


def post_payment(practice, appointment_id, amount_pence=5500, **fields):
    body = {"appointmentId": appointment_id, "amountPence": amount_pence, **fields}
    return practice.api.post("/payments", json=body)


def create_payment(practice, appointment_id=None, amount_pence=5500, **fields):
    appointment_id = appointment_id or create_appointment(practice)
    response = post_payment(practice, appointment_id, amount_pence, **fields)
    assert response.status_code == 201, response.json
    return response.json


def create_paid_card_payment(practice, appointment_id=None):
    payment = create_payment(practice, appointment_id)
    submit_card(practice, payment)
    send_webhook(practice, payment)
    return payment


def submit_card(practice, payment, *, is_declined=False):
    """Present a card at the processor. No webhook is sent."""
    with practice.app.app_context():
        get_processor(practice).submit_card(payment["processorRef"], is_declined=is_declined)


def build_webhook(practice, payment):
    body, headers = get_processor(practice).build_webhook(payment["processorRef"])
    return {"data": body, "headers": headers}


def post_webhook(practice, webhook):
    return practice.app.test_client().post(WEBHOOK_PATH, **webhook)


def send_webhook(practice, payment):
    return post_webhook(practice, build_webhook(practice, payment))


def get_processor_status(practice, payment):
    return get_processor(practice).load_payment(payment["processorRef"]).status


def count_processor_payments(practice):
    return len(list(get_processor(practice).directory.glob("*.json")))


def simulate_processor_outage(practice):
    processor = get_processor(practice)
    unavailable_method = Mock(side_effect=ProcessorUnavailableError)
    processor.create_payment = processor.retrieve_payment = unavailable_method
    processor.cancel_payment = processor.refund_payment = unavailable_method


def load_payment(practice, payment):
    """Read the stored row, without the refresh that GET /payments/{id} performs."""
    with practice.open():
        return db.session.scalars(select(Payment).where(Payment.id == payment["id"])).one()


def list_payment_statuses(practice):
    with practice.open():
        return sorted(db.session.scalars(select(Payment.status)))
