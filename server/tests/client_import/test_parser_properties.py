import csv
from contextlib import suppress
from datetime import date
from io import StringIO

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from handspan.client_import.columns import assign_columns
from handspan.client_import.files import FileRefusedError
from handspan.client_import.row_parsing import parse_row
from handspan.client_import.tables import read_table
from handspan.clients.schemas import NewClient
from tests.support.imports import build_workbook

TODAY = date(2027, 1, 11)
HEADERS = ["Name", "Mobile", "E-mail", "Date of birth", "Notes"]
DETAILS = {"name", "phone", "email", "dob", "notes"}
SETTINGS = settings(database=None, deadline=None, suppress_health_check=list(HealthCheck))

clients = st.fixed_dictionaries(
    {
        "name": st.sampled_from(["Zoë Noël", "Siân O’Hara-Rees", "Al Ray", "Ray, Al", "José Peña"]),
        "phone": st.none() | st.integers(0, 999).map("+447700900{:03}".format),
        "email": st.none() | st.sampled_from(["al@example.com", "o'hara+spa@example.co.uk"]),
        "dob": st.none() | st.dates(date(1930, 1, 1), date(2026, 12, 31)),
        "notes": st.none() | st.text('ab é£,;|\t"\n', min_size=1).map("x{}x".format),
    }
)
layouts = st.fixed_dictionaries(
    {
        "encoding": st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252", "xlsx"]),
        "delimiter": st.sampled_from(",;\t|"),
        "line_ending": st.sampled_from(["\n", "\r\n"]),
        "title_rows": st.sampled_from([[], [["My clients, 2026"], []]]),
        "change_case": st.sampled_from([str.upper, str.lower, str.title]),
        "column_order": st.permutations(range(len(HEADERS))),
        "date_format": st.sampled_from(["%F", "%d/%m/%Y", "%d.%m.%y", "%d %b %Y", "%B %d, %Y"]),
        "phone_prefix": st.sampled_from(["+44", "0", "", "0044 ", "+44 (0)", "'+44"]),
        "empty_row_count": st.integers(0, 2),
    }
)


def write_file(expected_clients, layout):
    rows = [list(map(layout["change_case"], HEADERS))]
    for client in expected_clients:
        rows += [[None] * len(HEADERS)] * layout["empty_row_count"]
        phone = client["phone"] and client["phone"].replace("+44", layout["phone_prefix"])
        dob = client["dob"] and client["dob"].strftime(layout["date_format"])
        rows.append([client["name"], phone, client["email"], dob, client["notes"]])
    rows = layout["title_rows"] + [[row[index] for index in layout["column_order"]] for row in rows]
    return build_workbook(rows) if layout["encoding"] == "xlsx" else write_csv(rows, **layout)


def write_csv(rows, encoding="utf-8", delimiter=",", line_ending="\r\n", **_layout):
    output = StringIO()
    csv.writer(output, delimiter=delimiter, lineterminator=line_ending).writerows(rows)
    return output.getvalue().encode(encoding)


def parse_clients(content):
    table = read_table(content)
    columns = assign_columns(table, None)
    rows = [parse_row(row, columns, TODAY) for row in table.rows]
    return [row.client.model_dump(include=DETAILS) for row in rows if row.client]


def parse_clients_unless_refused(content):
    with suppress(FileRefusedError):
        return parse_clients(content)
    return []


@seed(1)
@settings(SETTINGS, max_examples=150)
@given(st.lists(clients, min_size=1, max_size=4), layouts)
def test_layout_does_not_change_the_result(expected_clients, layout):
    assert parse_clients(write_file(expected_clients, layout)) == expected_clients


@seed(2)
@settings(SETTINGS, max_examples=150)
@given(st.lists(st.text() | st.text("0123456789/-. +@aE²٣"), min_size=5, max_size=5))
def test_any_cells_give_a_valid_client_or_none(app, cells):
    parsed_clients = parse_clients_unless_refused(write_csv([HEADERS, cells]))

    with app.app_context():
        validated = [NewClient(**client).model_dump(include=DETAILS) for client in parsed_clients]

    assert validated == parsed_clients
