import uuid
from io import BytesIO

import pytest
from pypdf import PdfReader

from handspan.clients.models import Alert, AlertLevel
from handspan.intake.models import IntakeAnswer, IntakeForm, IntakeStatus, ReportedAlert
from handspan.payments.models import Payment, PaymentMethod, PaymentStatus
from tests.support.factories import create_appointment, create_client, create_row
from tests.support.media import upload_file
from tests.support.notes import create_note, create_signed_note, post_addendum
from tests.support.payments import create_payment
from tests.support.times import DEFAULT_NOW


def read_pdf(practice, resource_path):
    return PdfReader(BytesIO(practice.api.get(f"{resource_path}/pdf").data))


def read_text(practice, resource_path):
    pages = read_pdf(practice, resource_path).pages
    return " ".join(word for page in pages for word in page.extract_text().split())


def list_font_names(practice, resource_path):
    fonts = read_pdf(practice, resource_path).pages[0]["/Resources"]["/Font"].values()
    return {font["/BaseFont"].partition("+")[2] for font in fonts}


def list_bold_texts(practice, resource_path):
    fonts_by_text = {}

    def record_font(text, _matrix, _text_matrix, font, _size):
        fonts_by_text[text.strip()] = font and font["/BaseFont"]

    read_pdf(practice, resource_path).pages[0].extract_text(visitor_text=record_font)
    return [text for text, font in fonts_by_text.items() if font and "SemiBold" in font]


def create_intake_form(practice, client_id, details, answer_text="Yes", reported_alerts=None):
    answer = IntakeAnswer(
        key="epilepsy",
        section="Your health",
        question="Epilepsy",
        answer=answer_text,
        details=details,
    )
    create_row(
        practice,
        IntakeForm,
        client_id=uuid.UUID(client_id),
        status=IntakeStatus.COMPLETED,
        token="token",
        token_hash=b"hash",
        answers=[answer],
        reported_alerts=reported_alerts,
        consent_name="T Whitfield",
        expires_at=DEFAULT_NOW,
        completed_at=DEFAULT_NOW,
    )


def test_note_pdf_holds_the_note_its_signature_and_its_addenda(practice):
    note = create_signed_note(practice, plan="Rest.", bodyAreas=["left_calf"], painScore=0)
    post_addendum(practice, note, "Soreness settled.")

    text = read_text(practice, f"/soap-notes/{note['id']}")

    assert (
        "Subjective Dull ache. Plan Rest. Body areas Left calf Pain score 0/10 before treatment "
        "Signed Maya Ellis · 11 January 2027, 07:00 "
        "Addendum 11 January 2027, 07:00 Soreness settled."
    ) in text


def test_note_pdf_shows_summer_time(practice):
    note = create_signed_note(practice, create_appointment(practice, date="2027-07-01"))

    assert "1 July 2027, 10:00" in read_text(practice, f"/soap-notes/{note['id']}")


def test_unsigned_note_has_no_pdf(practice):
    response = practice.api.get(f"/soap-notes/{create_note(practice)['id']}/pdf")

    assert response.json["code"] == "note_not_signed"


def test_longest_field_continues_over_pages(practice):
    note = create_signed_note(practice, subjective="ache " * 4000)

    assert read_text(practice, f"/soap-notes/{note['id']}").count("ache") == 4000


@pytest.mark.parametrize(
    ("typed_text", "expected_text"),
    [
        ('#read("pdf.py") *a* $b$ -- <c> // "d"', '#read("pdf.py") *a* $b$ -- <c> // "d"'),
        ("a\tb\r\nc", "a b c"),
    ],
)
def test_typed_text_is_never_read_as_markup(practice, typed_text, expected_text):
    note = create_signed_note(practice, subjective=typed_text)

    assert f"Subjective {expected_text}" in read_text(practice, f"/soap-notes/{note['id']}")


@pytest.mark.parametrize("text", ["x" * 19_000, "a\t" * 9_000, "😀\x01\u202e"], ids=len)
def test_unusual_text_does_not_stop_the_document(practice, text):
    note = create_signed_note(practice, subjective=text, plan="Rest.")

    assert "Plan Rest." in read_text(practice, f"/soap-notes/{note['id']}")


@pytest.mark.parametrize(
    "name", ["Siân O’Dwyer-Łęcka", "Nguyễn Thị", "Γιώργος", "Ольга", "李小龍", "김민준", "さくら"]
)
def test_name_prints_as_typed(practice, name):
    assert name in read_text(practice, f"/clients/{create_client(practice, name)}")


@pytest.mark.parametrize(
    ("name", "expected_fonts"),
    [
        ("Zoë Brontë", set()),
        ("محمد", {"NotoSansArabic-Regular"}),
        ("שרה", {"NotoSansHebrew-Regular"}),
        ("प्रिया", {"NotoSansDevanagari-Regular"}),
        ("முருகன்", {"NotoSansTamil-Regular"}),
        ("Sam 👍🏽", {"NotoEmoji-Regular"}),
    ],
)
def test_only_the_needed_fallback_font_is_embedded(practice, name, expected_fonts):
    font_names = list_font_names(practice, f"/clients/{create_client(practice, name)}")

    assert font_names - {"Inter-Regular", "Inter-SemiBold"} == expected_fonts


@pytest.mark.parametrize(
    "expected_text",
    [
        "GP Widcombe Surgery",
        "Allergy Nut oils",
        "12 January 2027, 10:00 · Sports massage",
        "Subjective Unfinished Signed Not signed",
        "Epilepsy Yes · Last seizure 2019",
        "Bank transfer Paid £64.35",
        "Referral.pdf",
    ],
)
def test_client_record_holds_every_part(practice, expected_text):
    client_id = create_client(practice, gp="Widcombe Surgery")
    appointment_id = create_appointment(practice, client_id=client_id)
    owner = {"client_id": uuid.UUID(client_id)}
    create_row(practice, Alert, **owner, level=AlertLevel.ALLERGY, title="Nut oils")
    create_note(practice, appointment_id, subjective="Unfinished")
    create_intake_form(practice, client_id, "Last seizure 2019")
    create_row(
        practice,
        Payment,
        **owner,
        appointment_id=uuid.UUID(appointment_id),
        amount_pence=6435,
        method=PaymentMethod.BANK_TRANSFER,
        status=PaymentStatus.PAID,
    )
    upload_file(practice, clientId=client_id)

    assert expected_text in read_text(practice, f"/clients/{client_id}")


def test_client_record_marks_a_payment_that_was_entered_by_mistake(practice):
    client_id = create_client(practice)
    payment = create_payment(
        practice, create_appointment(practice, client_id=client_id), method="cash"
    )
    practice.api.post(f"/payments/{payment['id']}/void")

    text = read_text(practice, f"/clients/{client_id}")

    assert "Cash Entered by mistake 0001" in text


def test_client_record_lists_the_most_serious_alert_first(practice):
    client_id = create_client(practice)
    owner = {"client_id": uuid.UUID(client_id)}
    create_row(practice, Alert, **owner, level=AlertLevel.ADAPT, title="Left knee")
    create_row(practice, Alert, **owner, level=AlertLevel.ALLERGY, title="Allergy: nut oils")
    create_row(practice, Alert, **owner, level=AlertLevel.CHECK_FIRST, title="Warfarin")

    text = read_text(practice, f"/clients/{client_id}").replace(" Added 11 January 2027", "")

    assert "Alerts Allergy nut oils Check first Warfarin Avoid or adapt Left knee" in text


def test_intake_answer_that_raised_an_alert_is_bold(practice):
    client_id = create_client(practice)
    alert = ReportedAlert(
        alert_id=uuid.uuid4(),
        answer_key="epilepsy",
        level=AlertLevel.CHECK_FIRST,
        title="Epilepsy",
        details=None,
        due_date=None,
    )
    create_intake_form(practice, client_id, "In 2019", reported_alerts=[alert])

    assert "Yes · In 2019" in list_bold_texts(practice, f"/clients/{client_id}")


def test_notice_is_not_printed_as_the_clients_words(practice):
    client_id = create_client(practice)
    create_intake_form(practice, client_id, "Your privacy", answer_text="Agreed")

    assert "Epilepsy Your privacy Agreed" in read_text(practice, f"/clients/{client_id}")


def test_intake_answer_continues_over_pages(practice):
    client_id = create_client(practice)
    create_intake_form(practice, client_id, "seizure\n" * 120)

    assert read_text(practice, f"/clients/{client_id}").count("seizure") == 120


@pytest.mark.parametrize("path", ["/clients/{clientId}/pdf", "/soap-notes/{id}/pdf"])
def test_another_therapists_document_is_not_found(practice, other_practice, path):
    note = create_signed_note(practice)

    assert other_practice.api.get(path.format(**note)).status_code == 404
