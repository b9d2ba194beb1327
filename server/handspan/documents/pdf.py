"""Collects a document's content, which document.typ lays out."""

import json
import subprocess
import sys
from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import NamedTuple

from handspan.accounts.practice_scope import get_therapist
from handspan.core.clock import get_now
from handspan.documents.labels import format_local_date

_TYPESET_COMMAND = (sys.executable, "-I", "typeset.py")
_TYPESET_TIMEOUT_SECONDS = 100

# A label and its value.
Field = tuple[str, str | None]


class Answer(NamedTuple):
    question: str
    text: str
    is_emphasized: bool = False


class TableColumn(NamedTuple):
    heading: str
    relative_width: int
    is_right_aligned: bool = False


class PdfDocument:
    """A document of the practice in scope. `subject` is in each footer."""

    def __init__(self, title: str, subject: str) -> None:
        self._title = title
        self._subject = subject
        self._blocks: list[dict[str, object]] = []

    def add_title(self, title: str, caption: str) -> None:
        self._blocks.append({"kind": "title", "title": title, "caption": caption})

    def add_heading(self, text: str) -> None:
        self._blocks.append({"kind": "heading", "text": text})

    def add_text(self, text: str) -> None:
        self._blocks.append({"kind": "text", "text": text})

    def add_fields(self, fields: Iterable[Field], subheading: str | None = None) -> None:
        """Fields with an empty value are omitted."""
        rows = [(label, value.strip()) for label, value in fields if value and value.strip()]
        self._blocks.append({"kind": "fields", "subheading": subheading, "rows": rows})

    def add_answers(self, answers: Sequence[Answer], subheading: str | None = None) -> None:
        self._blocks.append({"kind": "answers", "subheading": subheading, "rows": answers})

    def add_table(self, columns: Sequence[TableColumn], rows: Sequence[Sequence[str]]) -> None:
        self._blocks.append({"kind": "table", "columns": columns, "rows": rows})

    def render(self) -> bytes:
        therapist = get_therapist()
        content = {
            "title": self._title,
            "subject": self._subject,
            "author": therapist.display_name,
            "practice_name": therapist.practice_name,
            "created_on": format_local_date(get_now()),
            "blocks": self._blocks,
        }
        # Standard error is kept out of the logs, because a diagnostic can quote the content.
        return subprocess.run(
            _TYPESET_COMMAND,
            cwd=Path(__file__).parent,
            input=json.dumps(content).encode(),
            capture_output=True,
            check=True,
            timeout=_TYPESET_TIMEOUT_SECONDS,
        ).stdout
