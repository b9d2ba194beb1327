from io import BytesIO

import pytest
from pypdf import PdfReader

from handspan.documents.pdf import PdfDocument, TableColumn


@pytest.fixture
def document(practice):
    with practice.open():
        yield PdfDocument("Client record", "Tom Whitfield")


def read_pdf(document):
    return PdfReader(BytesIO(document.render()), strict=True)


def read_page_text(document, page_index):
    return " ".join(read_pdf(document).pages[page_index].extract_text().split())


def sort_from_left_to_right(document, words):
    line = read_pdf(document).pages[0].extract_text(extraction_mode="layout")
    return sorted(words, key=lambda word: max(line.find(word), line.find(word[::-1])))


def test_new_page_repeats_the_subheading(document):
    document.add_fields([("Plan", "Rest\n" * 60)], subheading="12 January")

    assert "12 January (continued) Rest" in read_page_text(document, 1)


def test_new_page_repeats_the_table_headings(document):
    document.add_table([TableColumn("Date", 1), TableColumn("Amount", 1)], [("Today", "£55")] * 50)

    assert "Date Amount Today £55" in read_page_text(document, 1)


def test_long_word_stays_inside_the_margin(document):
    document.add_fields([("Plan", "x" * 240)])

    lines = read_pdf(document).pages[0].extract_text().splitlines()

    assert max(line.count("x") for line in lines) == 48


@pytest.mark.parametrize(
    ("text", "expected_order"),
    [("שרה is well today", ["שרה", "well"]), ("שרה כהן לוי well", ["well", "שרה"])],
)
def test_text_runs_in_the_direction_of_most_of_its_words(document, text, expected_order):
    document.add_fields([("Plan", text)])

    assert sort_from_left_to_right(document, expected_order) == expected_order


def test_footer_has_the_subject_and_the_page_count(document):
    document.add_text("Rest\n" * 60)

    assert read_page_text(document, 0).endswith(
        "Tom Whitfield Created 11 January 2027 · Page 1 of 2"
    )


def test_each_heading_is_a_bookmark_to_its_page(document):
    document.add_heading("Details")
    document.add_text("Rest\n" * 60)
    document.add_heading("Alerts")

    reader = read_pdf(document)

    assert [(item.title, reader.get_destination_page_number(item)) for item in reader.outline] == [
        ("Details", 0),
        ("Alerts", 1),
    ]
