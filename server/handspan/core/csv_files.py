"""CSV output that a spreadsheet opens as text."""

import csv
from collections.abc import Iterable, Sequence
from typing import TextIO

# The byte order mark makes Excel read the file as UTF-8.
CSV_ENCODING = "utf-8-sig"
_FORMULA_PREFIXES = ("=", "+", "-", "@")


def write_csv(output: TextIO, rows: Iterable[Sequence[object]]) -> None:
    """Write `rows`. Pass numbers as int or Decimal, so that a negative one stays a number."""
    csv.writer(output).writerows([_escape_formula(cell) for cell in row] for row in rows)


def _escape_formula(cell: object) -> object:
    if isinstance(cell, str) and cell.lstrip().startswith(_FORMULA_PREFIXES):
        return f"'{cell}"
    return cell
