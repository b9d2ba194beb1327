"""Turns one row into a client's details. A cell that cannot be used is kept in the notes."""

import re
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from typing import TypeVar

from handspan.client_import.columns import Column
from handspan.client_import.dates import parse_birth_date
from handspan.client_import.files import Row
from handspan.client_import.schemas import ImportField, ImportProblem
from handspan.clients.schemas import NewClient
from handspan.core.formatting import format_single_line
from handspan.core.phones import normalize_phone
from handspan.core.schemas import (
    MAX_LONG_TEXT_LENGTH,
    MAX_NAME_LENGTH,
    MAX_SHORT_TEXT_LENGTH,
    normalize_email,
)

MAX_QUOTED_LENGTH = 100
_MAX_CONTACT_CELL_LENGTH = 500
_PLACEHOLDER = re.compile(r"[-–—?.]*|#?n/?a|null|none|nan|unknown|\\n", re.I)
_SUMMARY_ROW = re.compile(r"#.*|(grand |sub)?totals?\b.*|(page \d|generated|exported)\b.*", re.I)
_PHONE_SEPARATOR = re.compile(r":::|[;,\n]|\sor\s|/(?=\s*[+(0]\d{0,2}[\d ]{8})")
_EMAIL_SEPARATOR = re.compile(r":::|[;,\n]")
_SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?e\+?\d+", re.I)
_MOBILE_PREFIX = "+447"

ValueT = TypeVar("ValueT")


@dataclass
class ParsedRow:
    number: int
    # None if the row cannot become a client; `problems` then says why.
    client: NewClient | None
    problems: list[ImportProblem]


@dataclass
class _RowParser:
    cells_by_field: dict[ImportField, list[tuple[Column, str]]]
    problems: list[ImportProblem] = field(default_factory=list)
    kept_lines: list[str] = field(default_factory=list)

    def get_texts(self, *fields: ImportField) -> list[str]:
        return [text for name in fields for _column, text in self.cells_by_field[name]]

    def read_name(self) -> str:
        full_names = self.get_texts(ImportField.NAME)
        last_names = self.get_texts(ImportField.LAST_NAME)
        given_names = self.get_texts(ImportField.FIRST_NAME, ImportField.MIDDLE_NAME)
        if not full_names:
            parts = given_names + last_names
        elif given_names or _contains_words(full_names[0], " ".join(last_names)):
            parts = full_names[:1]
        else:
            # Beside a "Surname" column, "Name" holds only the given name.
            parts = full_names[:1] + last_names
        return format_single_line(" ".join(parts))

    def read_email(self) -> str | None:
        emails = self._parse_cells(ImportField.EMAIL, lambda _column, text: _parse_emails(text))
        return self._keep_first(emails, "Other email")

    def read_phone(self) -> str | None:
        phones = self._parse_cells(ImportField.PHONE, lambda _column, text: _parse_phones(text))
        phones.sort(key=lambda phone: not phone.startswith(_MOBILE_PREFIX))
        return self._keep_first(phones, "Other phone")

    def read_dob(self, today: date) -> date | None:
        def parse_cell(column: Column, text: str) -> list[date]:
            dob = parse_birth_date(text, today, month_first=column.is_month_first)
            return [dob] if dob else []

        return self._keep_first(self._parse_cells(ImportField.DOB, parse_cell), "Other birth date")

    def read_short_text(self, import_field: ImportField) -> str | None:
        cells = self.cells_by_field[import_field]
        text = ", ".join(dict.fromkeys(self.get_texts(import_field)))
        if len(text) <= MAX_SHORT_TEXT_LENGTH:
            return text or None
        self._report(cells[0][0], text, f"This is over {MAX_SHORT_TEXT_LENGTH:,} characters.")
        return None

    def read_notes(self) -> str:
        """Call last: the notes receive what the other fields could not hold."""
        return "\n".join(self.get_texts(ImportField.NOTES) + self.kept_lines)

    def _parse_cells(
        self, import_field: ImportField, parse_cell: Callable[[Column, str], list[ValueT]]
    ) -> list[ValueT]:
        values: list[ValueT] = []
        for column, text in self.cells_by_field[import_field]:
            if _PLACEHOLDER.fullmatch(text):
                continue
            try:
                if len(text) > _MAX_CONTACT_CELL_LENGTH:
                    raise ValueError(f"This is over {_MAX_CONTACT_CELL_LENGTH} characters.")
                values += parse_cell(column, text)
            except ValueError as error:
                self._report(column, text, str(error))
        return list(dict.fromkeys(values))

    def _keep_first(self, values: list[ValueT], label: str) -> ValueT | None:
        self.kept_lines += [f"{label}: {value}" for value in values[1:]]
        return values[0] if values else None

    def _report(self, column: Column, text: str, reason: str) -> None:
        header = column.header[:MAX_QUOTED_LENGTH]
        self.problems.append(
            ImportProblem(column=header, value=text[:MAX_QUOTED_LENGTH], reason=reason)
        )
        self.kept_lines.append(f"{header}: {text}")


def parse_row(row: Row, columns: list[Column], today: date) -> ParsedRow:
    parser = _RowParser(defaultdict(list))
    for column, text in zip(columns, row.cells, strict=False):
        if text:
            parser.cells_by_field[column.field].append((column, text))
    # Each value has passed the same functions and limits that NewClient's validators apply.
    client = NewClient.model_construct(
        name=parser.read_name(),
        email=parser.read_email(),
        phone=parser.read_phone(),
        dob=parser.read_dob(today),
        address=parser.read_short_text(ImportField.ADDRESS),
        access_notes=parser.read_short_text(ImportField.ACCESS_NOTES),
        emergency_contact=parser.read_short_text(ImportField.EMERGENCY_CONTACT),
        gp=parser.read_short_text(ImportField.GP),
        preferences=parser.read_short_text(ImportField.PREFERENCES),
        notes=parser.read_notes() or None,
    )
    if reason := _find_reason_to_skip(client, row):
        row_text = ", ".join(filter(None, row.cells))[:MAX_QUOTED_LENGTH]
        problem = ImportProblem(column=None, value=row_text, reason=reason)
        return ParsedRow(row.number, None, [problem])
    return ParsedRow(row.number, client, parser.problems)


def _find_reason_to_skip(client: NewClient, row: Row) -> str | None:
    first_text = next(filter(None, row.cells))
    if not (client.email or client.phone or client.dob) and _SUMMARY_ROW.fullmatch(first_text):
        return "This row is a total or a remark, not a client."
    if not any(map(str.isalpha, client.name)):
        return "This row has no name."
    if len(client.name) > MAX_NAME_LENGTH:
        return f"The name is over {MAX_NAME_LENGTH} characters."
    if len(client.notes or "") > MAX_LONG_TEXT_LENGTH:
        return f"The notes are over {MAX_LONG_TEXT_LENGTH:,} characters."
    return None


def _contains_words(text: str, words: str) -> bool:
    return set(re.findall(r"\w+", words.casefold())) <= set(re.findall(r"\w+", text.casefold()))


def _parse_emails(text: str) -> list[str]:
    parts = filter(str.strip, _EMAIL_SEPARATOR.split(text.removeprefix("mailto:")))
    try:
        return [normalize_email(part) for part in parts]
    except ValueError as error:
        raise ValueError("This isn’t a complete email address.") from error


def _parse_phones(text: str) -> list[str]:
    if _SCIENTIFIC_NOTATION.fullmatch(text):
        raise ValueError("A spreadsheet has shortened this number, so some digits are lost.")
    # A spreadsheet that stored the number as a number may add decimal places.
    parts = filter(str.strip, _PHONE_SEPARATOR.split(re.sub(r"^(\d{9,})[.,]0+$", r"\1", text)))
    try:
        return [normalize_phone(part) for part in parts]
    except ValueError as error:
        raise ValueError("This isn’t a complete phone number.") from error
