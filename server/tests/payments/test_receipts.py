import io

import pytest
from pypdf import PdfReader
from sqlalchemy import select

from handspan.core.database import db
from handspan.mail.models import OutboxMessage
from tests.support.factories import create_appointment, create_client
from tests.support.payments import (
    create_paid_card_payment,
    create_payment,
    load_payment,
    post_payment,
    submit_card,
)
from tests.support.practice import update_therapist


@pytest.fixture
def payment(practice):
    client_id = create_client(practice, "Siân <b>O’Dwyer</b>", email="sian@example.com")
    appointment_id = create_appointment(practice, client_id=client_id)
    return create_payment(practice, appointment_id, 6435, method="bank_transfer")


def download_receipt(practice, payment):
    return practice.api.get(f"/payments/{payment['id']}/receipt")


def send_receipt(practice, payment):
    return practice.api.post(f"/payments/{payment['id']}/receipt/send")


def read_receipt_lines(practice, payment):
    [page] = PdfReader(io.BytesIO(download_receipt(practice, payment).data)).pages
    return {" ".join(line.split()) for line in page.extract_text().splitlines()}


def list_queued_messages(practice):
    with practice.open():
        return [row.message for row in db.session.scalars(select(OutboxMessage))]


def test_receipt_has_the_fields_that_cash_plans_require(practice, payment):
    update_therapist(
        practice,
        address="14 Walcot Street, Bath",
        qualifications="Level 4 Diploma",
        membership_number="FHT 204816",
    )

    assert read_receipt_lines(practice, payment) >= {
        "Receipt no. 0001",
        "Client Siân <b>O’Dwyer</b>",
        "Treatment Sports massage, 60 min",
        "Treatment date 12 January 2027",
        "Amount £64.35",
        "Payment date 11 January 2027",
        "Method Bank transfer",
        "Name Maya Ellis",
        "Address 14 Walcot Street, Bath",
        "Qualifications Level 4 Diploma",
        "Membership number FHT 204816",
    }


def test_receipt_of_a_refunded_payment_states_the_refund(practice, payment):
    practice.api.post(f"/payments/{payment['id']}/refund")

    assert "Refunded in full 11 January 2027" in read_receipt_lines(practice, payment)


def test_receipt_for_a_no_show_does_not_claim_a_treatment(practice):
    fee = create_payment(practice, create_appointment(practice, status="no_show"), method="cash")

    lines = read_receipt_lines(practice, fee)

    assert "Treatment Sports massage, 60 min (missed appointment)" in lines


def test_pending_payment_has_no_receipt(practice):
    assert download_receipt(practice, create_payment(practice)).status_code == 409


def test_voided_payment_has_no_receipt(practice, payment):
    practice.api.post(f"/payments/{payment['id']}/void")

    assert download_receipt(practice, payment).status_code == 409


@pytest.mark.parametrize("request_receipt", [download_receipt, send_receipt])
def test_another_therapists_receipt_is_not_found(other_practice, payment, request_receipt):
    assert request_receipt(other_practice, payment).status_code == 404


def test_failed_and_refused_payments_use_no_number(practice, appointment_id):
    submit_card(practice, create_payment(practice, appointment_id), is_declined=True)
    card_payment = create_paid_card_payment(practice, appointment_id)
    post_payment(practice, appointment_id, method="cash")

    extra_payment = create_payment(practice, appointment_id, method="cash", confirmExtra=True)

    assert load_payment(practice, card_payment).receipt_number == 1
    assert extra_payment["receiptNumber"] == 2


def test_number_is_not_reused_after_its_client_is_deleted(practice, payment):
    assert practice.api.delete(f"/clients/{payment['clientId']}").status_code == 204

    assert create_payment(practice, method="cash")["receiptNumber"] == 2


def test_each_practice_has_its_own_sequence(other_practice, payment):
    assert create_payment(other_practice, method="cash")["receiptNumber"] == 1


def test_receipt_is_not_mailed_unless_requested(practice, payment):
    download_receipt(practice, payment)

    assert list_queued_messages(practice) == []


def test_receipt_is_mailed_to_the_client_as_a_pdf(practice, payment):
    response = send_receipt(practice, payment)

    [message] = list_queued_messages(practice)
    [attachment] = message.attachments
    assert (message.recipient, attachment.filename) == ("sian@example.com", "receipt-0001.pdf")
    assert attachment.data.startswith(b"%PDF")
    assert "£64.35 paid on 11 January 2027" in message.html_body
    assert response.json["receiptSentAt"] == "2027-01-11T07:00:00Z"


def test_receipt_cannot_be_mailed_without_an_address(practice):
    response = send_receipt(practice, create_payment(practice, method="cash"))

    assert (response.status_code, response.json["code"]) == (409, "no_email")
