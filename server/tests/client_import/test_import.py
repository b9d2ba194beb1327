import zipfile
from datetime import date
from io import BytesIO

import pytest
from sqlalchemy import select

from handspan.client_import import importing
from handspan.clients.models import ClientChange
from handspan.core.database import db
from handspan.core.errors import ConflictError
from tests.support.factories import create_client
from tests.support.imports import build_workbook, import_file, list_stored_clients

SALON_EXPORT = (
    "\ufeffClient ID,First Name,Last Name,Full Name,Blocked,Mobile Number,Telephone,Email,"
    "Address,Apartement Suite,City,Post Code,Date of Birth,Note\r\n"
    "7,Róisín,O’Hara,Róisín O’Hara,No,44 7700 900201,,roisin@example.com,"
    '9 Weir Road,Flat 1,Frome,BA11 2BB,1979-06-02,"Light pressure,\nno lavender"\r\n'
    "8,Ivy,Marsh,Ivy Marsh,No,44 7700 900202,,marshes@example.com,,,,,1950-01-30,\r\n"
    "9,Ken,Marsh,Ken Marsh,No,44 7700 900202,,Marshes@Example.com ,,,,,,\r\n"
)
SCHEDULER_EXPORT = (
    "First Name,Last Name,Phone,Email,Notes,Days Since Last Appointment,Banned\n"
    "Owen,Pryce,'+447700900204,owen@example.com,,3,N\n"
    "Farah,Aziz,07700 900205,,=2+2,9,N\n"
    "Owen,Pryce,07700900204,OWEN@example.com,,3,N\n"
)
CONTACTS_EXPORT = (
    "First Name,Middle Name,Last Name,Birthday,Notes,E-mail 1 - Label,E-mail 1 - Value,"
    "Phone 1 - Label,Phone 1 - Value\n"
    "Ngozi,,Eze,--09-21,,* Home,ngozi@example.com,Mobile,020 7946 0456 ::: +44 7700 900206\n"
    "Ewa,Maria,Nowak,1992-03-10,,,,Mobile,+48 601 234 567\n"
)
SPREADSHEET = (
    "Client list;;;\r\n;;;\r\nNAME; Mobile ;e-mail;D.O.B.\r\n"
    "Chloë Noël;7700900207;chloe@example.com;05/06/1981\r\n;;;\r\n"
    "Raj Patel;+44 (0)7700 900208;;24/11/61\r\n"
    "Mei Lin;4.47701E+11;mei@example.com;30/02/1988\r\n"
).encode("cp1252")


def list_outcomes(response):
    return [row["outcome"] for row in response.json["rows"]]


def build_zip(name, content):
    output = BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(name, content)
    return output.getvalue()


def test_salon_export_keeps_addresses_notes_and_relatives(practice):
    import_file(practice, SALON_EXPORT)

    shared_details = {"phone": "+447700900202", "email": "marshes@example.com"}
    assert list_stored_clients(practice) == {
        "Róisín O’Hara": {
            "phone": "+447700900201",
            "email": "roisin@example.com",
            "address": "9 Weir Road, Flat 1, Frome, BA11 2BB",
            "dob": "1979-06-02",
            "notes": "Light pressure,\nno lavender",
        },
        "Ivy Marsh": shared_details | {"dob": "1950-01-30"},
        "Ken Marsh": shared_details,
    }


def test_repeated_row_is_reported_as_duplicate(practice):
    response = import_file(practice, SCHEDULER_EXPORT)

    assert list_outcomes(response) == ["imported", "imported", "duplicate"]
    assert response.json["rows"][2]["problems"][0]["reason"] == "Same client as row 2."


def test_formula_stays_text(practice):
    import_file(practice, SCHEDULER_EXPORT)

    assert list_stored_clients(practice)["Farah Aziz"]["notes"] == "=2+2"


def test_contacts_export_prefers_mobile_and_keeps_the_rest_in_notes(practice):
    import_file(practice, CONTACTS_EXPORT)

    assert list_stored_clients(practice) == {
        "Ngozi Eze": {
            "email": "ngozi@example.com",
            "phone": "+447700900206",
            "notes": "Other phone: +442079460456\nBirthday: --09-21",
        },
        "Ewa Maria Nowak": {"phone": "+48601234567", "dob": "1992-03-10"},
    }


def test_windows_spreadsheet_with_title_is_imported(practice):
    import_file(practice, SPREADSHEET)

    assert list_stored_clients(practice) == {
        "Chloë Noël": {"phone": "+447700900207", "email": "chloe@example.com", "dob": "1981-06-05"},
        "Raj Patel": {"phone": "+447700900208", "dob": "1961-11-24"},
        "Mei Lin": {"email": "mei@example.com", "notes": "Mobile: 4.47701E+11\nD.O.B.: 30/02/1988"},
    }


def test_report_names_row_cells_and_causes(practice):
    report = import_file(practice, SPREADSHEET).json

    assert (report["importedCount"], report["attentionCount"]) == (3, 1)
    assert report["rows"][2] == {
        "rowNumber": 7,
        "name": "Mei Lin",
        "outcome": "imported",
        "problems": [
            {
                "column": "Mobile",
                "value": "4.47701E+11",
                "reason": "A spreadsheet has shortened this number, so some digits are lost.",
            },
            {"column": "D.O.B.", "value": "30/02/1988", "reason": "There is no such date."},
        ],
    }


@pytest.mark.parametrize(
    "content",
    [
        "First Name,Surname,Email Address,Phone Number,Birthday,Memo\n"
        "Al,Ray,al@example.com,07700900209,,",
        "First Name,Last Name,E-mail Address,Mobile Phone,Birthday\n"
        "Al,Ray,al@example.com,07700900209,0/0/00",
        'First Name,Last Name,Email,Mobile Phone\n="Al",Ray,al@example.com,="07700900209"',
        "Name,Surname,Email,Tel,DOB\nAl,Ray,al@example.com,7700900209.0,N/A\nTotal,1",
        "Full Name,First Name,Last Name,Email,Tel\nAl Ray,Al,Raye,al@example.com,07700900209\0",
    ],
)
def test_other_products_conventions_are_recognised(practice, content):
    import_file(practice, content)

    expected_details = {"email": "al@example.com", "phone": "+447700900209"}
    assert list_stored_clients(practice) == {"Al Ray": expected_details}


def test_workbooks_client_sheet_is_read_with_typed_cells(practice):
    client_rows = [[], ["Name", "Mobile", "DOB"], ["Al Ray", 7700900209, date(1981, 6, 5)]]

    import_file(practice, build_workbook([["Read me"]], client_rows))

    expected_details = {"phone": "+447700900209", "dob": "1981-06-05"}
    assert list_stored_clients(practice) == {"Al Ray": expected_details}


@pytest.mark.parametrize("content", [SALON_EXPORT, SCHEDULER_EXPORT, CONTACTS_EXPORT, SPREADSHEET])
def test_second_run_adds_nothing(practice, content):
    import_file(practice, content)

    assert set(list_outcomes(import_file(practice, content))) == {"duplicate"}


@pytest.mark.parametrize(
    ("row", "expected_outcome"),
    [
        ("ROISIN o'hara,,,", "duplicate"),
        ("Róisín O’Hara,roisin@example.com,07700 900201,", "duplicate"),
        ("Róisín O’Hara,other@example.com,,", "imported"),
        ("Róisín O’Hara,roisin@example.com,,01/01/2001", "imported"),
        ("Niamh O’Hara,roisin@example.com,,", "imported"),
    ],
)
def test_duplicate_has_same_name_and_no_conflicting_detail(practice, row, expected_outcome):
    create_client(practice, "Róisín O’Hara", email="roisin@example.com", dob="1979-06-02")

    response = import_file(practice, f"Name,Email,Phone,DOB\n{row}")

    assert list_outcomes(response) == [expected_outcome]


def test_another_practices_client_is_no_duplicate(practice, other_practice):
    create_client(other_practice, "Al Ray")

    assert list_outcomes(import_file(practice, "Name\nAl Ray")) == ["imported"]


def test_dry_run_describes_columns_and_stores_nothing(practice):
    report = import_file(practice, "Name,Visits\nAl Ray,\nBo Day,4", dryRun="true").json

    assert report["columns"] == [
        {"header": "Name", "field": "name", "sampleValues": ["Al Ray", "Bo Day"]},
        {"header": "Visits", "field": "ignore", "sampleValues": ["4"]},
    ]
    assert report["importedCount"] == 2
    assert list_stored_clients(practice) == {}


@pytest.mark.parametrize("header", ["Enw,Ffôn\n", "Name,Email\n", ""])
def test_columns_can_be_assigned(practice, header):
    import_file(practice, f"{header}Al Ray,07700 900209", columns="name,phone")

    assert list_stored_clients(practice) == {"Al Ray": {"phone": "+447700900209"}}


def test_preview_without_name_column_allows_assignment(practice):
    report = import_file(practice, "Enw,Ffôn\nAl Ray,07700 900209", dryRun="true").json

    assert not report["hasNameColumn"]
    assert [column["header"] for column in report["columns"]] == ["Enw", "Ffôn"]


@pytest.mark.parametrize("columns", ["ignore,phone", "name", "name,shoeSize"])
def test_unusable_assignment_is_a_field_error(practice, columns):
    response = import_file(practice, "Name,Phone\nAl Ray,07700 900209", columns=columns)

    assert list(response.json["fields"]) == ["columns"]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (",07700 900209,", "This row has no name."),
        (f"{'a' * 201},,", "The name is over 200 characters."),
        (f"Al Ray,,{'a' * 20_001}", "The notes are over 20,000 characters."),
    ],
    ids=["no name", "long name", "long notes"],
)
def test_unusable_row_is_skipped_with_its_cause(practice, row, expected_reason):
    response = import_file(practice, f"Name,Phone,Notes\n{row}\nBo Day,,")

    assert list_outcomes(response) == ["skipped", "imported"]
    assert response.json["rows"][0]["problems"][0]["reason"] == expected_reason


@pytest.mark.parametrize(
    ("build_content", "expected_message"),
    [
        (lambda: b"", "no clients in it"),
        (lambda: b"Name,Phone\n", "no clients in it"),
        (lambda: b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "couldn’t be read"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1", "older or password-protected Excel file"),
        (lambda: build_zip("photo.jpg", b"a"), "couldn’t be read"),
        (lambda: build_zip("sheet.xml", bytes(101 * 1024 * 1024)), "100 MB unzipped"),
        (lambda: b"a" * (10 * 1024 * 1024 + 1), "The limit is 10 MB"),
        (lambda: b"a" * 11 * 1024 * 1024, "The limit is 10 MB"),
        (lambda: b"Name\n" + b"Al Ray\n" * 20_001, "The limit is 20,000"),
        (lambda: b"Name,Phone\nAl Ray" + b",a" * 300, "The limit is 256"),
        (lambda: b'Name,Notes\nAl Ray,\nBo Day,"tall\nCy Fox,', "Row 3 has a stray quotation"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(practice, build_content, expected_message):
    response = import_file(practice, build_content())

    assert expected_message in response.json["message"]
    assert list_stored_clients(practice) == {}


def test_failure_after_rows_were_added_stores_nothing(practice, monkeypatch):
    def raise_conflict(*_arguments):
        raise ConflictError("failed", "Failed")

    monkeypatch.setattr(importing, "_describe_column", raise_conflict)

    import_file(practice, SALON_EXPORT)

    assert list_stored_clients(practice) == {}


def test_statement_count_does_not_grow_with_rows(practice, statements):
    rows = [f"Client {index},{'a@example.com' * (index % 2)}" for index in range(300)]
    statements.clear()

    response = import_file(practice, "\n".join(["Name,Email", *rows]))

    assert response.json["importedCount"] == 300
    assert len(statements) <= 10


def test_imported_clients_enter_the_changes_feed(practice):
    import_file(practice, SALON_EXPORT)

    with practice.open():
        sequence_numbers = db.session.scalars(select(ClientChange.sequence_number)).all()

    assert sorted(sequence_numbers) == [1, 2, 3]
