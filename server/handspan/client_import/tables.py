"""Separates a file's header from its rows of clients."""

import re
from dataclasses import dataclass

from handspan.client_import.files import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    TOO_MANY_ROWS_MESSAGE,
    FileRefusedError,
    Row,
    read_rows,
)
from handspan.client_import.headers import score_header

_CONTACT_DETAIL = re.compile(r"@|\d{4}")


@dataclass(frozen=True)
class Table:
    # Empty if the file has no header row.
    headers: list[str]
    rows: list[Row]

    @property
    def column_count(self) -> int:
        return max(len(self.headers), *(len(row.cells) for row in self.rows))


def read_table(content: bytes) -> Table:
    rows = read_rows(content)
    table = _split_header(rows)
    if not table.rows:
        raise FileRefusedError("That file has no clients in it.")
    if len(table.rows) > MAX_ROW_COUNT or len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
        raise FileRefusedError(TOO_MANY_ROWS_MESSAGE)
    if table.column_count > MAX_COLUMN_COUNT:
        raise FileRefusedError(f"That file has too many columns. The limit is {MAX_COLUMN_COUNT}.")
    return table


def _split_header(rows: list[Row]) -> Table:
    """Drop any title above the header, and the header where it repeats on later pages."""
    top_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    if not top_rows:
        return Table([], [])
    header = max(top_rows, key=lambda row: score_header(row.cells[:MAX_COLUMN_COUNT]))
    if not score_header(header.cells[:MAX_COLUMN_COUNT]):
        header = next((row for row in top_rows if len(row.cells) > 1), top_rows[0])
        if not _is_unrecognized_header(header, top_rows):
            return Table([], rows)
    data_rows = [row for row in rows if row.number > header.number and row.cells != header.cells]
    return Table(header.cells, data_rows)


def _is_unrecognized_header(candidate: Row, rows: list[Row]) -> bool:
    """It is one if it has no contact details, and has a cell above those of the other rows."""
    detail_indexes = {
        index
        for row in rows
        for index, cell in enumerate(row.cells)
        if _CONTACT_DETAIL.search(cell)
    }
    return (
        not any(map(_CONTACT_DETAIL.search, candidate.cells))
        and bool(detail_indexes)
        and all(map(candidate.get_cell, detail_indexes))
    )
