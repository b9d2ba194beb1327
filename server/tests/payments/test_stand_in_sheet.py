from tests.support.payments import create_payment, load_payment


def test_sheet_shows_the_amount(practice, anonymous_api):
    payment = create_payment(practice, amount_pence=6435)

    assert "Pay £64.35" in anonymous_api.get(payment["sheetUrl"]).text


def test_sheet_needs_the_client_secret(practice, anonymous_api):
    payment = create_payment(practice)

    assert anonymous_api.get(payment["sheetUrl"] + "x").status_code == 404


def test_approved_card_sends_the_webhook(practice, anonymous_api):
    payment = create_payment(practice)

    anonymous_api.post(payment["sheetUrl"], data={"card": "approved"})

    assert load_payment(practice, payment).status == "paid"


def test_declined_card_sends_the_webhook(practice, anonymous_api):
    payment = create_payment(practice)

    anonymous_api.post(payment["sheetUrl"], data={"card": "declined"})

    assert load_payment(practice, payment).failure_reason == "card declined"
