from io import BytesIO

import pytest
from pypdf import PdfReader

from handspan.documents.design import TableColumn
from handspan.documents.pdf import PdfDocument


@pytest.fixture
def document(practice):
    with practice.open():
        yield PdfDocument("Client record", "Tom Whitfield")


def read_pdf(document):
    return PdfReader(BytesIO(document.render()), strict=True)


def read_page_text(document, page_index):
    return " ".join(read_pdf(document).pages[page_index].extract_text().split())


def test_new_page_repeats_the_subheading_and_the_label(document):
    document.add_subheading("12 January")
    document.add_fields([("Plan", "Rest\n" * 60)])

    assert read_page_text(document, 1).startswith("12 January (continued) Plan (cont.) Rest")


def test_new_page_repeats_the_table_headings(document):
    document.add_table([TableColumn("Date", 1), TableColumn("Amount", 1)], [("Today", "£55")] * 50)

    assert read_page_text(document, 1).startswith("Date Amount Today £55")


def test_subheading_is_not_repeated_in_the_next_section(document):
    document.add_subheading("12 January")
    document.add_heading("Alerts")
    document.add_text("Rest\n" * 60)

    assert read_page_text(document, 1).startswith("Rest")


def test_short_field_is_not_split_between_pages(document):
    document.add_text("Filler\n" * 47)
    document.add_fields([("Plan", "One\nTwo\nThree\nFour")])

    assert read_page_text(document, 1).startswith("Plan One Two Three Four")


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
