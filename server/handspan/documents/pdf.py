"""The A4 page design that every PDF shares."""

import unicodedata
from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import cast

from fpdf import FPDF, FontFace
from fpdf.enums import XPos, YPos

from handspan.accounts.practice_scope import get_therapist
from handspan.core.clock import get_now
from handspan.core.formatting import format_date
from handspan.documents.font_coverage import BOLD_FONT_PATH, REGULAR_FONT_PATH, find_font_path

PRIMARY_COLOR = "#007B8E"
PRIMARY_CONTAINER_COLOR = "#E3F3F5"
ON_PRIMARY_COLOR = "#FFFFFF"
ON_PRIMARY_CONTAINER_COLOR = "#006575"
TEXT_COLOR = "#14252B"
SECONDARY_TEXT_COLOR = "#5A6B72"
BORDER_COLOR = "#E2E8F0"

_FONT_FAMILY = "inter"
_MARGIN_MM = 18
_HEADER_HEIGHT_MM = 20
_LABEL_WIDTH_MM = 42
_BODY_SIZE_PT = 10
_LINE_HEIGHT_MM_PER_PT = 0.5
# A heading starts a new page unless this much room is left for the text under it.
_MIN_SECTION_HEIGHT_MM = 34
# Input rejects NUL, so no user's text can contain this alias, as it could the default "{nb}".
# Its length reserves the width of three digits.
_PAGE_COUNT_ALIAS = "\0" * 3
_MISSING_GLYPH = "□"
_INVISIBLE_CATEGORIES = ("Cf", "Mn")


class PdfDocument(FPDF):
    """A document of the practice in scope, open at its first page. `subject` is in each footer."""

    def __init__(self, title: str, subject: str = "") -> None:
        super().__init__(format="A4")
        therapist = get_therapist()
        self._heading = title
        self._practice_name = therapist.practice_name
        created_on = format_date(get_now().astimezone(therapist.zone))
        self._footer_text = " · ".join(filter(None, (subject, f"Created {created_on}")))
        self._fallback_font_paths: list[Path] = []
        self.add_font(_FONT_FAMILY, "", REGULAR_FONT_PATH)
        self.add_font(_FONT_FAMILY, "B", BOLD_FONT_PATH)
        self.set_title(title)
        self.set_author(therapist.display_name)
        self.set_lang("en-GB")
        self.alias_nb_pages(_PAGE_COUNT_ALIAS)
        self.set_margins(_MARGIN_MM, _HEADER_HEIGHT_MM + 9)
        self.set_auto_page_break(True, _MARGIN_MM + 4)
        self.c_margin = 0
        self.set_draw_color(BORDER_COLOR)
        self.set_style()
        self.add_page()

    def normalize_text(self, text: str) -> str:
        """fpdf2 passes all text through here, so fonts load only once some text needs them."""
        text = unicodedata.normalize("NFC", text)
        font_paths = {
            character: find_font_path(character)
            for character in set(text) - {"\n", *_PAGE_COUNT_ALIAS}
        }
        fallback_paths = {path for path in font_paths.values() if path} - {REGULAR_FONT_PATH}
        for font_path in sorted(fallback_paths.difference(self._fallback_font_paths)):
            self._add_fallback_font(font_path)
        # Shaping makes line breaking several times slower, and Inter's scripts do not need it.
        self.set_text_shaping(bool(fallback_paths))
        return "".join(
            character if font_paths.get(character, True) else _get_substitute(character)
            for character in text
        )

    def _add_fallback_font(self, font_path: Path) -> None:
        self._fallback_font_paths.append(font_path)
        self.add_font(fname=font_path)
        self.set_fallback_fonts(
            [path.stem for path in self._fallback_font_paths], exact_match=False
        )

    def header(self) -> None:
        self.set_fill_color(PRIMARY_COLOR)
        self.rect(0, 0, self.w, _HEADER_HEIGHT_MM, style="F")
        self.set_y(0)
        self.set_style(15, is_bold=True, color=ON_PRIMARY_COLOR)
        self.cell(_LABEL_WIDTH_MM, _HEADER_HEIGHT_MM, self._heading)
        self.set_style(color=ON_PRIMARY_COLOR)
        practice_name = self._truncate(self._practice_name, self.epw * 0.7)
        self.cell(0, _HEADER_HEIGHT_MM, practice_name, align="R")
        self.set_y(self.t_margin)

    def footer(self) -> None:
        self.set_y(-_MARGIN_MM)
        self.line(self.l_margin, self.y, self.w - self.r_margin, self.y)
        self.set_style(8, color=SECONDARY_TEXT_COLOR)
        self.cell(self.epw * 0.85, 8, self._truncate(self._footer_text, self.epw * 0.8))
        self.cell(0, 8, f"Page {self.page_no()} of {_PAGE_COUNT_ALIAS}", align="R")

    def _truncate(self, text: str, width_mm: float) -> str:
        if self.get_string_width(text) <= width_mm:
            return text
        while self.get_string_width(text) > width_mm:
            text = text[:-2]
        return f"{text}…"

    def set_style(
        self, size_pt: float = _BODY_SIZE_PT, *, is_bold: bool = False, color: str = TEXT_COLOR
    ) -> None:
        self.set_font(_FONT_FAMILY, "B" if is_bold else "", size_pt)
        self.set_text_color(color)

    def add_text(
        self,
        text: str,
        size_pt: float = _BODY_SIZE_PT,
        *,
        is_bold: bool = False,
        color: str = TEXT_COLOR,
    ) -> None:
        """Write a paragraph from the current position to the right margin."""
        self.set_style(size_pt, is_bold=is_bold, color=color)
        line_height_mm = size_pt * _LINE_HEIGHT_MM_PER_PT
        self.multi_cell(0, line_height_mm, text, align="L", new_x=XPos.LMARGIN, new_y=YPos.NEXT)

    def add_title(self, title: str, caption: str) -> None:
        self.add_text(title, 20, is_bold=True)
        self.add_text(caption, color=SECONDARY_TEXT_COLOR)
        self.ln(3)

    def add_heading(self, heading: str) -> None:
        self._reserve_height(_MIN_SECTION_HEIGHT_MM + 12)
        self.ln(5)
        self.start_section(heading)
        self.add_text(heading, 13, is_bold=True, color=PRIMARY_COLOR)
        self.ln(1)
        self.line(self.l_margin, self.y, self.w - self.r_margin, self.y)
        self.ln(3)

    def add_subheading(self, heading: str) -> None:
        self._reserve_height(_MIN_SECTION_HEIGHT_MM)
        self.set_style(is_bold=True, color=ON_PRIMARY_CONTAINER_COLOR)
        self.set_fill_color(PRIMARY_CONTAINER_COLOR)
        self.multi_cell(
            0,
            5,
            heading,
            align="L",
            fill=True,
            padding=2,
            new_x=XPos.LMARGIN,
            new_y=YPos.NEXT,
        )
        self.ln(2.5)

    def add_fields(self, fields: Iterable[tuple[str, str | None]]) -> None:
        """Write one-line labels beside values of any length, omitting the empty values."""
        line_height_mm = _BODY_SIZE_PT * _LINE_HEIGHT_MM_PER_PT
        for label, value in fields:
            if value and value.strip():
                self._reserve_height(line_height_mm)
                self.set_style(color=SECONDARY_TEXT_COLOR)
                self.cell(_LABEL_WIDTH_MM, line_height_mm, label)
                self.add_text(value.strip())
                self.ln(1.5)

    def add_answers(self, answers: Iterable[tuple[str, str]]) -> None:
        """Write each question in the left column, and its answer of any length in the right."""
        question_width_mm, line_height_mm = self.epw * 0.55, 9 * _LINE_HEIGHT_MM_PER_PT
        for question, answer in answers:
            self.set_style(9, color=SECONDARY_TEXT_COLOR)
            height_mm = self.multi_cell(
                question_width_mm,
                line_height_mm,
                question,
                align="L",
                dry_run=True,
                output="HEIGHT",
            )
            self._reserve_height(cast(float, height_mm))
            top_y = self.y
            self.multi_cell(question_width_mm, line_height_mm, question, align="L")
            question_end = (self.page, self.y)
            self.set_xy(self.l_margin + question_width_mm + 5, top_y)
            self.add_text(answer, 9)
            self.set_y(max(question_end, (self.page, self.y))[1] + 1.5)
        self.ln(2)

    def add_table(
        self, headings: Sequence[str], rows: Iterable[Sequence[str]], column_widths: Sequence[int]
    ) -> None:
        """`column_widths` are relative. Each row must fit on one page."""
        self.set_style(9)
        self.set_fill_color(ON_PRIMARY_COLOR)
        with self.table(
            [headings, *rows],
            col_widths=tuple(column_widths),
            borders_layout="HORIZONTAL_LINES",
            headings_style=FontFace(emphasis="B", color=SECONDARY_TEXT_COLOR),
            line_height=4.5,
            padding=(1.5, 3, 1.5, 0),
            text_align="LEFT",
            v_align="TOP",
        ):
            pass
        self.ln(2)

    def render(self) -> bytes:
        return bytes(self.output())

    def _reserve_height(self, height_mm: float) -> None:
        if self.will_page_break(height_mm):
            self.add_page()


def _get_substitute(character: str) -> str:
    """fpdf2 would drop a character without a glyph, and log it."""
    if character.isspace():
        return "" if character == "\r" else " "
    return "" if unicodedata.category(character) in _INVISIBLE_CATEGORIES else _MISSING_GLYPH
