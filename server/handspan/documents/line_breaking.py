"""Fits text to a width. All lengths are in points."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

from handspan.documents.shaping import (
    UNITS_PER_EM,
    Glyph,
    is_right_to_left,
    normalize_text,
    shape_text,
)

_WORD_WITH_LEADING_SPACES = re.compile(r" *[^ ]+")
# Marks, joiners, and closing and other punctuation never start a line.
_NON_STARTING_CATEGORIES = ("Mn", "Mc", "Cf", "Pe", "Po")
# A run of those can be any length, and must still fit a column.
_MAX_SYLLABLE_LENGTH = 4
_LINE_HEIGHT_RATIO = 1.42
_ELLIPSIS = "…"


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: str
    is_bold: bool = False

    @property
    def line_height(self) -> float:
        return self.size * _LINE_HEIGHT_RATIO


@dataclass(frozen=True)
class Line:
    glyphs: list[Glyph]
    style: TextStyle
    is_right_aligned: bool = False

    @property
    def width(self) -> float:
        return compute_width(self.glyphs, self.style)


def compute_width(glyphs: list[Glyph], style: TextStyle) -> float:
    return sum([glyph.advance for glyph in glyphs]) * style.size / UNITS_PER_EM


def wrap_text(text: str, style: TextStyle, max_width: float) -> list[Line]:
    """Keep the line breaks of `text`. A right-to-left paragraph that wraps is right-aligned."""
    lines = []
    for paragraph in map(normalize_text, text.splitlines()):
        is_rtl = is_right_to_left(paragraph)
        line_texts = _break_paragraph(paragraph, style, max_width)
        is_right_aligned = is_rtl and len(line_texts) > 1
        lines += [
            Line(shape_text(line_text, style.is_bold, is_rtl), style, is_right_aligned)
            for line_text in line_texts
        ]
    return lines


def truncate_text(text: str, style: TextStyle, max_width: float) -> Line:
    """Return `text` on one line, which ends in an ellipsis if the rest does not fit."""
    paragraph = normalize_text(text)
    if _measure_text(paragraph, style) > max_width:
        remaining_width = max_width - _measure_text(_ELLIPSIS, style)
        paragraph = _break_paragraph(paragraph, style, remaining_width)[0] + _ELLIPSIS
    return Line(shape_text(paragraph, style.is_bold, is_right_to_left(paragraph)), style)


def _break_paragraph(paragraph: str, style: TextStyle, max_width: float) -> list[str]:
    line_texts, line_width = [""], 0.0
    for segment, width in _measure_segments(paragraph, style, max_width):
        if line_width + width > max_width:
            line_texts.append(segment.lstrip())
            line_width = _measure_text(line_texts[-1], style)
        else:
            line_texts[-1] += segment
            line_width += width
    return line_texts


def _measure_segments(
    paragraph: str, style: TextStyle, max_width: float
) -> Iterator[tuple[str, float]]:
    """Yield the words with their widths. A word that is wider than a line comes in syllables."""
    for word in _WORD_WITH_LEADING_SPACES.findall(paragraph.rstrip()):
        width = _measure_text(word, style)
        if width <= max_width:
            yield word, width
        else:
            yield from ((part, _measure_text(part, style)) for part in _split_syllables(word))


def _split_syllables(word: str) -> list[str]:
    syllables = [word[0]]
    for character in word[1:]:
        is_continuation = unicodedata.category(character) in _NON_STARTING_CATEGORIES
        if is_continuation and len(syllables[-1]) < _MAX_SYLLABLE_LENGTH:
            syllables[-1] += character
        else:
            syllables.append(character)
    return syllables


def _measure_text(text: str, style: TextStyle) -> float:
    return compute_width(shape_text(text, style.is_bold), style)
