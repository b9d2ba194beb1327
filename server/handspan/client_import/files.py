"""Reads an uploaded CSV or XLSX file into rows of text."""

import csv
import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing, suppress
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

import charset_normalizer

from handspan.client_import.headers import score_header
from handspan.core.errors import InvalidInputError
from handspan.core.request_limits import BYTES_PER_MEGABYTE, describe_size_limit

MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE
MAX_UNZIPPED_BYTES = 100 * BYTES_PER_MEGABYTE
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 256
HEADER_SEARCH_ROW_COUNT = 20
TOO_MANY_ROWS_MESSAGE = f"That file has too many rows. The limit is {MAX_ROW_COUNT:,}."

_SHEET_ROW_COUNT = 1_048_576
_DELIMITERS = ",;\t|"
_ZIP_SIGNATURE = b"PK\x03\x04"
_LEGACY_OFFICE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_BINARY_CHARACTERS = re.compile("[\x00-\x08]")
_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x1a\u200b\u200e\u200f\u202a-\u202e\ufeff]")
# Exports write ="0117" or '+44 so that a spreadsheet keeps the value as text.
_TEXT_WRAPPER = re.compile(r'="(.*)"|\'([=+\-@\d].*)', re.S)
_UNREADABLE_MESSAGE = "That file couldn’t be read. Choose a CSV or Excel (.xlsx) file."


class FileRefusedError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__({"file": message})


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


def read_rows(content: bytes) -> list[Row]:
    if len(content) > MAX_FILE_BYTES:
        raise FileRefusedError(describe_size_limit(MAX_FILE_BYTES))
    if content.startswith(_LEGACY_OFFICE_SIGNATURE):
        raise FileRefusedError(
            "That is an older or password-protected Excel file. "
            "Save it as .xlsx or CSV, without a password."
        )
    return _read_workbook(content) if content.startswith(_ZIP_SIGNATURE) else _read_csv(content)


def _read_csv(content: bytes) -> list[Row]:
    encodings = ["utf_8", "utf_16", "cp1252"]
    match = charset_normalizer.from_bytes(content, cp_isolation=encodings, threshold=10).best()
    text = None if match is None else str(match)
    if text is None or _is_binary(text):
        raise FileRefusedError(_UNREADABLE_MESSAGE)
    delimiter = max(_DELIMITERS, key=lambda candidate: _score_delimiter(text, candidate))
    return _collect_rows(_parse_csv(text, delimiter))


def _is_binary(text: str) -> bool:
    """A stray control character is removed; in compressed data, about 1 byte in 30 is one."""
    return text.startswith("%PDF") or len(_BINARY_CHARACTERS.findall(text)) > len(text) / 50


def _parse_csv(text: str, delimiter: str) -> Iterator[list[str]]:
    # Strict, because an unclosed quotation mark would otherwise swallow the rows after it.
    reader = csv.reader(
        StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise FileRefusedError(
            f'Row {row_number} has a stray quotation mark (") or a cell that is far too long. '
            "Correct it and try again."
        ) from error


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    rows: list[Row] = []
    with suppress(FileRefusedError):
        for row in islice(_clean_rows(_parse_csv(text, delimiter)), HEADER_SEARCH_ROW_COUNT):
            rows.append(row)
    return _score_rows(rows)


def _score_rows(rows: Iterable[Row]) -> tuple[int, int]:
    """Rank a reading of a file by its best header, then by how many rows have several cells."""
    top_rows = [row.cells[:MAX_COLUMN_COUNT] for row in islice(rows, HEADER_SEARCH_ROW_COUNT)]
    return max(map(score_header, top_rows), default=0), sum(len(row) > 1 for row in top_rows)


def _read_workbook(content: bytes) -> list[Row]:
    # Imported on first use, because it takes 7 MB.
    from openpyxl import load_workbook

    try:
        with ZipFile(BytesIO(content)) as archive:
            unzipped_byte_count = sum(member.file_size for member in archive.infolist())
        if unzipped_byte_count > MAX_UNZIPPED_BYTES:
            raise FileRefusedError(
                "That spreadsheet is too large. "
                f"The limit is {MAX_UNZIPPED_BYTES // BYTES_PER_MEGABYTE} MB unzipped."
            )
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            for sheet in sheets:
                # Some programs record a size that is smaller or far larger than the sheet's.
                sheet.reset_dimensions()
            client_sheet = max(sheets, key=lambda sheet: _score_rows(_clean_rows(sheet.values)))
            return _collect_rows(client_sheet.values)
    except FileRefusedError:
        raise
    except Exception as error:
        # openpyxl passes on whatever the ZIP and XML readers raise.
        raise FileRefusedError(_UNREADABLE_MESSAGE) from error


def _collect_rows(raw_rows: Iterable[Sequence[object]]) -> list[Row]:
    """Stop one row past the limit."""
    return list(islice(_clean_rows(raw_rows), HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1))


def _clean_rows(raw_rows: Iterable[Sequence[object]]) -> Iterator[Row]:
    """Yield the rows that hold text, without their trailing empty cells."""
    for row_number, values in enumerate(raw_rows, 1):
        if row_number > _SHEET_ROW_COUNT:
            raise FileRefusedError(TOO_MANY_ROWS_MESSAGE)
        cells = ["" if value in (None, "") else _convert_to_text(value) for value in values]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            yield Row(row_number, cells)


def _convert_to_text(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    text = unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", str(value))).strip()
    wrapper = _TEXT_WRAPPER.fullmatch(text)
    return (wrapper[1] or wrapper[2] or "").strip() if wrapper else text
