from tests.support.accounts import list_outbox_messages
from tests.support.booking import CLIENT_EMAIL, post_booking
from tests.support.factories import create_client
from tests.support.intake import create_completed_form
from tests.support.notes import create_signed_note
from tests.support.payments import create_payment

HEALTH_TEXT = "apixaban"


def test_no_message_holds_notes_alerts_or_intake_answers(practice):
    client_id = create_client(practice, email=CLIENT_EMAIL, notes=HEALTH_TEXT)
    create_completed_form(
        practice, client_id, blood_thinners="Yes", blood_thinners_details=HEALTH_TEXT
    )
    appointment_id = post_booking(practice).json["id"]
    create_signed_note(practice, appointment_id, subjective=HEALTH_TEXT)
    payment = create_payment(practice, appointment_id, method="cash")
    practice.api.post(f"/payments/{payment['id']}/receipt/send")

    messages = list_outbox_messages(practice)

    assert [HEALTH_TEXT in str(message) for message in messages] == [False] * 4
