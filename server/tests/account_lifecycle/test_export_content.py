import io
import stat
import uuid
from zipfile import ZipFile

import pytest
from pypdf import PdfReader

from handspan.clients.models import Alert, AlertLevel
from handspan.intake.models import IntakeAnswer, IntakeForm, IntakeStatus
from tests.support.exports import create_attachment, export_practice, read_csv
from tests.support.factories import create_appointment, create_client, create_row
from tests.support.notes import create_signed_note, post_addendum
from tests.support.payments import create_payment
from tests.support.practice import update_therapist
from tests.support.times import DEFAULT_NOW


def run_export_command(practice, output_path):
    arguments = ["export-account", practice.therapist.email, str(output_path)]
    return practice.app.test_cli_runner().invoke(args=arguments)


def test_empty_practice_exports_its_settings(practice):
    assert export_practice(practice).namelist() == [
        "README.txt",
        "practice.csv",
        "services.csv",
        "locations.csv",
    ]


def test_clients_table_holds_decrypted_details(practice):
    create_client(practice, "Siân O’Dwyer-Rees", phone="07700 900123", dob="1984-03-09")

    [row] = read_csv(export_practice(practice), "clients.csv")

    assert [row["Name"], row["Phone"], row["Date of birth"]] == [
        "Siân O’Dwyer-Rees",
        "07700 900123",
        "1984-03-09",
    ]


def test_clients_of_another_practice_are_omitted(practice, other_practice):
    create_client(practice, "Tom Whitfield")
    create_client(other_practice, "Priya Shah")

    rows = read_csv(export_practice(practice), "clients.csv")

    assert [row["Name"] for row in rows] == ["Tom Whitfield"]


def test_formula_is_exported_as_text(practice):
    create_client(practice, "=1+1")

    assert read_csv(export_practice(practice), "clients.csv")[0]["Name"] == "'=1+1"


def test_appointment_times_are_local_in_summer(practice):
    create_appointment(practice, date="2027-07-12", start="10:00")

    assert read_csv(export_practice(practice), "appointments.csv")[0]["Start"] == "2027-07-12 10:00"


def test_notes_table_holds_the_text_and_addenda(practice):
    post_addendum(practice, create_signed_note(practice, subjective="Dull ache."), "Felt better.")

    [row] = read_csv(export_practice(practice), "soap-notes.csv")

    assert (row["Subjective"], row["Addenda"]) == ("Dull ache.", "2027-01-11 07:00: Felt better.")


def test_payments_table_holds_amounts_in_pounds(practice):
    body = {"appointmentId": create_appointment(practice), "amountPence": 6435, "method": "cash"}
    practice.api.post("/payments", json=body)

    [row] = read_csv(export_practice(practice), "payments.csv")

    assert (row["Amount (£)"], row["Net (£)"], row["Method"]) == ("64.35", "64.35", "Cash")


@pytest.mark.parametrize(
    ("action", "expected_status"), [("refund", "Refunded"), ("void", "Entered by mistake")]
)
def test_reversed_payment_has_no_net_amount(practice, action, expected_status):
    payment = create_payment(practice, method="cash")
    practice.api.post(f"/payments/{payment['id']}/{action}")

    [row] = read_csv(export_practice(practice), "payments.csv")

    assert (row["Status"], row["Net (£)"]) == (expected_status, "0.00")


def test_readme_states_the_export_date_and_time_zone(practice):
    readme = export_practice(practice).read("README.txt").decode()

    assert "on 11 January 2027" in readme
    assert "times are Europe/London time" in readme


def test_alerts_table_names_the_client(practice):
    client_id = uuid.UUID(create_client(practice, "Tom Whitfield"))
    create_row(practice, Alert, client_id=client_id, level=AlertLevel.ALLERGY, title="Latex")

    [row] = read_csv(export_practice(practice), "alerts.csv")

    assert (row["Client"], row["Alert"]) == ("Tom Whitfield", "Latex")


def test_intake_table_holds_one_row_per_answer(practice):
    answer = IntakeAnswer(key="a", section="Health", question="Diabetes", answer="No", details=None)
    create_row(
        practice,
        IntakeForm,
        client_id=uuid.UUID(create_client(practice)),
        status=IntakeStatus.COMPLETED,
        token="token",
        token_hash=b"hash",
        answers=[answer],
        expires_at=DEFAULT_NOW,
        completed_at=DEFAULT_NOW,
    )

    [row] = read_csv(export_practice(practice), "intake-answers.csv")

    assert (row["Question"], row["Answer"]) == ("Diabetes", "No")


def test_record_pdf_holds_the_notes_of_its_client(practice):
    note = create_signed_note(practice, subjective="Stiff in the morning.")

    pdf = export_practice(practice).read(
        f"clients/Tom Whitfield ({note['clientId'][:8]})/record.pdf"
    )

    pages = PdfReader(io.BytesIO(pdf)).pages
    assert "Stiff in the morning." in "".join(page.extract_text() for page in pages)


def test_attachment_is_in_the_directory_of_its_client(practice):
    client_id = create_client(practice, "Tom Whitfield")
    file_id = create_attachment(practice, client_id, "GP letter.pdf", b"letter")

    archive = export_practice(practice)

    path = f"clients/Tom Whitfield ({client_id[:8]})/GP letter ({file_id[:8]}).pdf"
    assert archive.read(path) == b"letter"


@pytest.mark.parametrize("name", ["../../etc", "C:\\Tom", "😀" * 200])
def test_entry_names_stay_inside_the_client_directory(practice, name):
    create_attachment(practice, create_client(practice, name), f"{name}.pdf")

    segments = export_practice(practice).namelist()[-1].replace("\\", "/").split("/")

    assert len(segments) == 3
    assert max(len(segment.encode()) for segment in segments) <= 255


def test_command_exports_an_inactive_account_to_a_private_file(practice, tmp_path):
    create_client(practice, "Tom Whitfield")
    update_therapist(practice, subscription_status="inactive")

    run_export_command(practice, tmp_path / "export.zip")

    assert read_csv(ZipFile(tmp_path / "export.zip"), "clients.csv")[0]["Name"] == "Tom Whitfield"
    assert stat.S_IMODE((tmp_path / "export.zip").stat().st_mode) == 0o600


def test_command_refuses_an_active_account(practice, tmp_path):
    assert "not inactive" in run_export_command(practice, tmp_path / "export.zip").output


def test_command_keeps_an_existing_file(practice, tmp_path):
    update_therapist(practice, subscription_status="inactive")
    (tmp_path / "export.zip").write_text("earlier export")

    run_export_command(practice, tmp_path / "export.zip")

    assert (tmp_path / "export.zip").read_text() == "earlier export"


def test_command_leaves_no_partial_archive(practice, adapters, tmp_path):
    create_attachment(practice, create_client(practice))
    update_therapist(practice, subscription_status="inactive")
    adapters.file_storage.delete_objects("")

    result = run_export_command(practice, tmp_path / "export.zip")

    assert (result.exit_code, (tmp_path / "export.zip").exists()) == (1, False)
