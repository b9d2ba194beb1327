"""Assigns a field to each column of a table."""

from dataclasses import dataclass

from handspan.client_import.dates import is_month_first
from handspan.client_import.headers import detect_field
from handspan.client_import.schemas import ImportField
from handspan.client_import.tables import Table
from handspan.core.errors import InvalidInputError


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    field: ImportField
    is_month_first: bool


def assign_columns(table: Table, assignment: list[ImportField] | None) -> list[Column]:
    column_count = table.column_count
    if assignment is not None and len(assignment) != column_count:
        raise InvalidInputError(
            {"columns": f"Choose what to do with each of the file’s {column_count} columns."}
        )
    headers = table.headers + [""] * (column_count - len(table.headers))
    return [
        Column(
            index=index,
            header=headers[index] or f"Column {index + 1}",
            field=field,
            is_month_first=field == ImportField.DOB
            and is_month_first(row.get_cell(index) for row in table.rows),
        )
        for index, field in enumerate(assignment or _detect_fields(table, column_count))
    ]


def _detect_fields(table: Table, column_count: int) -> list[ImportField]:
    """Cells beyond the last header are usually the rest of a note that contains a separator."""
    surplus_field = ImportField.NOTES if table.headers else ImportField.IGNORE
    return [
        *map(detect_field, table.headers),
        *[surplus_field] * (column_count - len(table.headers)),
    ]
