"""Lays out a document's headings, fields and tables over pages. All lengths are in points."""

import itertools
from collections.abc import Callable, Iterable, Sequence
from functools import partial

from handspan.accounts.practice_scope import get_therapist
from handspan.core.clock import get_now
from handspan.documents import design
from handspan.documents.canvas import PAGE_WIDTH, Canvas
from handspan.documents.design import Column, TableColumn
from handspan.documents.labels import format_local_date, join_phrases
from handspan.documents.line_breaking import Line, TextStyle, truncate_text, wrap_text

# A heading starts a new page unless this much room is left for it and the text under it.
_MIN_SECTION_HEIGHT = 144
_MIN_SUBSECTION_HEIGHT = 96
# A row of at most this many lines is never split between pages.
_MAX_UNSPLIT_LINE_COUNT = 4


class PdfDocument:
    """A document of the practice in scope, written from the top. `subject` is in each footer."""

    def __init__(self, title: str, subject: str) -> None:
        self._title = title
        self._subject = subject
        self._canvas = Canvas()
        self._canvas.add_page()
        self._top: float = design.CONTENT_TOP
        # Starts each new page with the subheading or the table headings that still apply.
        self._draw_repeated_heading: Callable[[], None] | None = None

    def add_title(self, title: str, caption: str) -> None:
        self.add_text(title, design.TITLE_STYLE)
        self.add_text(caption, design.LABEL_STYLE)
        self._top += 9

    def add_heading(self, heading: str) -> None:
        self._start_section(_MIN_SECTION_HEIGHT, 14)
        self._canvas.add_bookmark(heading, self._top)
        self.add_text(heading, design.HEADING_STYLE)
        self._draw_rule(self._top + 3)
        self._top += 11

    def add_subheading(self, heading: str) -> None:
        self._start_section(_MIN_SUBSECTION_HEIGHT, 6)
        self._add_band(heading)
        self._draw_repeated_heading = partial(self._add_band, f"{heading} (continued)")

    def add_text(self, text: str, style: TextStyle = design.BODY_STYLE) -> None:
        self._add_row([Column(design.CONTENT_WIDTH, style)], [text])

    def add_fields(self, fields: Iterable[tuple[str, str | None]]) -> None:
        """Write labels beside values of any length, omitting the empty values."""
        for label, value in fields:
            if value and value.strip():
                self._add_row(design.FIELD_COLUMNS, (label, value.strip()))
                self._top += design.ROW_GAP

    def add_answer(self, question: str, answer: str, *, is_emphasized: bool = False) -> None:
        columns = design.EMPHASIZED_ANSWER_COLUMNS if is_emphasized else design.ANSWER_COLUMNS
        self._add_row(columns, (question, answer))
        self._top += design.ROW_GAP

    def add_table(self, columns: Sequence[TableColumn], rows: Iterable[Sequence[str]]) -> None:
        headings = [column.heading for column in columns]
        heading_columns = design.build_table_columns(columns, design.TABLE_HEADING_STYLE)
        self._draw_repeated_heading = partial(self._add_table_row, heading_columns, headings)
        self._draw_repeated_heading()
        body_columns = design.build_table_columns(columns, design.SMALL_BODY_STYLE)
        for row in rows:
            self._add_table_row(body_columns, row)

    def render(self) -> bytes:
        for page_index in range(self._canvas.page_count):
            self._canvas.page_index = page_index
            self._draw_header()
            self._draw_footer()
        return self._canvas.render(self._title, get_therapist().display_name)

    def _start_section(self, min_height: float, top_margin: float) -> None:
        self._draw_repeated_heading = None
        if not self._reserve_height(min_height):
            self._top += top_margin

    def _add_band(self, heading: str) -> None:
        lines = wrap_text(
            heading, design.SUBHEADING_STYLE, design.CONTENT_WIDTH - 2 * design.BAND_PADDING
        )
        line_height = design.SUBHEADING_STYLE.line_height
        height = len(lines) * line_height + 2 * design.BAND_PADDING
        self._canvas.draw_rectangle(
            design.MARGIN, self._top, design.CONTENT_WIDTH, height, design.PRIMARY_CONTAINER_COLOR
        )
        for index, line in enumerate(lines):
            line_top = self._top + design.BAND_PADDING + index * line_height
            self._canvas.draw_text(line, design.MARGIN + design.BAND_PADDING, line_top)
        self._top += height + 7

    def _add_table_row(self, columns: Sequence[Column], texts: Sequence[str]) -> None:
        self._add_row(columns, texts)
        self._draw_rule(self._top + design.ROW_GAP)
        self._top += 2 * design.ROW_GAP

    def _add_row(self, columns: Sequence[Column], texts: Sequence[str]) -> None:
        """Write `texts` side by side. Where a page splits them, the first is repeated."""
        cells = [
            wrap_text(text, column.style, column.width)
            for column, text in zip(columns, texts, strict=True)
        ]
        line_count, line_height = max(map(len, cells)), columns[0].style.line_height
        is_splittable = line_count > _MAX_UNSPLIT_LINE_COUNT
        self._reserve_height(line_height * (2 if is_splittable else line_count))
        for index, (first_line, *other_lines) in enumerate(itertools.zip_longest(*cells)):
            # The last two lines stay together.
            has_new_page = self._reserve_height(line_height * (2 if index == line_count - 2 else 1))
            if has_new_page and first_line is None:
                first_line = truncate_text(
                    f"{texts[0]} (cont.)", columns[0].style, columns[0].width
                )
            for column, line in zip(columns, [first_line, *other_lines], strict=True):
                if line is not None:
                    self._draw_line(line, column, self._top)
            self._top += line_height

    def _reserve_height(self, height: float) -> bool:
        """Start a new page unless `height` fits on this one, and return whether one started."""
        if self._top + height <= design.CONTENT_BOTTOM:
            return False
        self._canvas.add_page()
        self._top = design.CONTENT_TOP
        if self._draw_repeated_heading:
            self._draw_repeated_heading()
        return True

    def _draw_header(self) -> None:
        self._canvas.draw_rectangle(0, 0, PAGE_WIDTH, design.HEADER_HEIGHT, design.PRIMARY_COLOR)
        texts = (self._title, get_therapist().practice_name)
        self._draw_truncated_row(design.HEADER_COLUMNS, texts, design.HEADER_HEIGHT / 2)

    def _draw_footer(self) -> None:
        self._draw_rule(design.FOOTER_TOP)
        page_text = f"Page {self._canvas.page_index + 1} of {self._canvas.page_count}"
        texts = (self._subject, join_phrases(f"Created {format_local_date(get_now())}", page_text))
        self._draw_truncated_row(design.FOOTER_COLUMNS, texts, design.FOOTER_TOP + 11)

    def _draw_truncated_row(
        self, columns: Sequence[Column], texts: Sequence[str], middle: float
    ) -> None:
        for column, text in zip(columns, texts, strict=True):
            line = truncate_text(text, column.style, column.width)
            self._draw_line(line, column, middle - column.style.line_height / 2)

    def _draw_line(self, line: Line, column: Column, top: float) -> None:
        indent = (
            column.width - line.width if column.is_right_aligned or line.is_right_aligned else 0
        )
        self._canvas.draw_text(line, column.left + indent, top)

    def _draw_rule(self, top: float) -> None:
        self._canvas.draw_rectangle(
            design.MARGIN, top, design.CONTENT_WIDTH, design.RULE_THICKNESS, design.BORDER_COLOR
        )
