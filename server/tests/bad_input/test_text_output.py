"""Markup, formulas, line breaks and control characters in users' text stay text in every output."""

import re
from io import BytesIO

import pytest
from icalendar import Calendar
from pypdf import PdfReader

from tests.support.accounts import list_outbox_messages, request_password_reset
from tests.support.booking import book_with_manage_path, build_booking_path
from tests.support.exports import export_practice, read_csv
from tests.support.factories import create_appointment, create_client
from tests.support.intake import create_form
from tests.support.notes import create_signed_note
from tests.support.payments import create_payment

MARKUP = "</script></title>\"'><x-tag>{{7*7}}"
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")


def set_practice_text(practice, text):
    """Put `text` in every name and address of the practice that a client can see."""
    account = dict.fromkeys(
        ["displayName", "practiceName", "address", "qualifications", "membershipNumber"], text
    )
    location = {"name": text, "address": text}
    responses = [
        practice.api.patch("/account", json=account),
        practice.api.patch(f"/services/{practice.service.id}", json={"name": text}),
        practice.api.patch(f"/locations/{practice.clinic_location.id}", json=location),
    ]
    assert [response.status_code for response in responses] == [200] * len(responses)


@pytest.fixture
def page_paths(practice):
    set_practice_text(practice, MARKUP)
    manage_path = book_with_manage_path(practice, name=MARKUP)
    return {
        "locations": build_booking_path(practice),
        "times": f"{build_booking_path(practice)}?locationId={practice.clinic_location.id}",
        "manage": manage_path,
        "move": f"{manage_path}/move",
        "cancel": f"{manage_path}/cancel",
        "intake": create_form(practice, create_client(practice, MARKUP))["url"],
    }


@pytest.mark.parametrize("page", ["locations", "times", "manage", "move", "cancel", "intake"])
def test_markup_is_escaped_in_a_page(anonymous_api, page_paths, page):
    html = anonymous_api.get(page_paths[page]).text

    assert "&lt;x-tag&gt;{{7*7}}" in html
    assert "<x-tag>" not in html


def test_markup_is_escaped_in_every_email(practice):
    set_practice_text(practice, MARKUP)
    client_id = create_client(practice, MARKUP, email="ann@example.com")
    payment = create_payment(
        practice, create_appointment(practice, client_id=client_id), method="cash"
    )

    book_with_manage_path(practice, name=MARKUP)
    practice.api.post(f"/payments/{payment['id']}/receipt/send")
    request_password_reset(practice)

    bodies = [message.html_body for message in list_outbox_messages(practice)]
    assert [("&lt;x-tag&gt;" in body, "<x-tag>" in body) for body in bodies] == [(True, False)] * 5


@pytest.mark.parametrize("line_break", ["\r\n", "\n", "\r", "\x0b", "\x1e"])
def test_line_break_adds_no_property_to_a_calendar_file(practice, line_break):
    set_practice_text(practice, f"Bath{line_break}ATTENDEE:mailto:eve@example.com")

    document = practice.api.get(f"{book_with_manage_path(practice)}/appointment.ics").text

    assert [line for line in document.splitlines() if line.startswith("ATTENDEE")] == []


def test_calendar_file_keeps_separators_as_text(practice):
    set_practice_text(practice, "A;B,C:D\\nE")

    document = practice.api.get(f"{book_with_manage_path(practice)}/appointment.ics").text

    assert Calendar.from_ical(document).events[0]["LOCATION"] == "A;B,C:D\\nE, A;B,C:D\\nE"


def test_calendar_file_holds_no_control_character(practice):
    set_practice_text(practice, "Walcot\x07\x1b\x7f Clinic")

    document = practice.api.get(f"{book_with_manage_path(practice)}/appointment.ics").text

    assert CONTROL_CHARACTERS.findall(document.replace("\r\n", "")) == []


def test_markup_is_printed_on_a_receipt(practice):
    text = "**{nb}** <b>[a](b) \\)"
    set_practice_text(practice, text)
    appointment_id = create_appointment(practice, client_id=create_client(practice, text))
    payment = create_payment(practice, appointment_id, method="cash")

    content = practice.api.get(f"/payments/{payment['id']}/receipt").data

    assert text in PdfReader(BytesIO(content)).pages[0].extract_text()


@pytest.mark.parametrize("formula", ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "\t=1+1", "\r\n=1+1"])
def test_formula_in_a_note_is_exported_as_text(practice, formula):
    create_signed_note(practice, subjective=formula)

    [row] = read_csv(export_practice(practice), "soap-notes.csv")

    assert row["Subjective"] == f"'{formula}"


def test_line_breaks_and_quotes_in_a_note_stay_in_one_cell(practice):
    text = 'Ache",=1+1\n=2+2,"left'
    create_signed_note(practice, subjective=text)

    [row] = read_csv(export_practice(practice), "soap-notes.csv")

    assert row["Subjective"] == text
