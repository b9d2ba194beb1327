"""Converts a line of text into glyphs of the bundled fonts, with HarfBuzz."""

import itertools
import unicodedata
from collections.abc import Iterator
from functools import cache, lru_cache
from pathlib import Path
from typing import NamedTuple

import uharfbuzz  # type: ignore[import-untyped]
from bidi import get_display  # type: ignore[import-untyped]

# Glyph metrics are in this fraction of the font size, as in a PDF.
UNITS_PER_EM = 1000

_FONT_DIRECTORY = Path(__file__).parent / "fonts"
# The Inter files are subsets without layout tables, so that their text needs no shaping:
# pyftsubset --unicodes=20-52F,1E00-27FF --drop-tables+=GSUB,GPOS,GDEF,STAT --no-hinting
_REGULAR_FONT_PATH = _FONT_DIRECTORY / "Inter-Regular.ttf"
_BOLD_FONT_PATH = _FONT_DIRECTORY / "Inter-SemiBold.ttf"
_FALLBACK_FONT_PATHS = sorted((_FONT_DIRECTORY / "fallback").iterdir())
_MISSING_GLYPH_CHARACTER = "□"
# Unlike other format characters, these select the forms of Arabic and Indic letters.
_JOINERS = "\N{ZERO WIDTH NON-JOINER}\N{ZERO WIDTH JOINER}"
_RIGHT_TO_LEFT_CLASSES = ("R", "AL")


class Glyph(NamedTuple):
    font: uharfbuzz.Font
    id: int
    # What a reader copies or searches for. It is empty for all but the first glyph of a cluster.
    text: str
    advance: int
    x_offset: int = 0
    y_offset: int = 0


def normalize_text(line: str) -> str:
    """Return `line` with only characters that `shape_text` can draw."""
    if line.isascii() and line.isprintable():
        return line
    return "".join(map(_substitute_character, unicodedata.normalize("NFC", line)))


def is_right_to_left(text: str) -> bool:
    """Go by most letters and not the first, because an English sentence can start with a name."""
    if text.isascii():
        return False
    classes = list(map(unicodedata.bidirectional, text))
    return sum(map(classes.count, _RIGHT_TO_LEFT_CLASSES)) > classes.count("L")


def shape_text(text: str, is_bold: bool, is_rtl: bool = False) -> list[Glyph]:
    """Return the glyphs of normalised `text` from left to right. `is_rtl` is its paragraph's."""
    inter_glyphs = _load_inter_glyphs(is_bold)
    if not is_rtl and (text.isascii() or inter_glyphs.keys() >= set(text)):
        return [inter_glyphs[character] for character in text]
    # Reordering also mirrors symbols, and a mirrored one may have no glyph.
    display_text = map(_substitute_character, get_display(text, base_dir="R" if is_rtl else "L"))
    glyphs = []
    for font_path, run in _split_runs("".join(display_text)):
        if font_path == _REGULAR_FONT_PATH:
            glyphs += [inter_glyphs[character] for character in run if character not in _JOINERS]
        else:
            glyphs += _shape_run(run, _load_font(font_path))
    return glyphs


def _substitute_character(character: str) -> str:
    category = unicodedata.category(character)
    if character.isspace():
        return " "
    if category == "Cf":
        return character if character in _JOINERS else ""
    if category != "Cc" and _find_font_path(character):
        return character
    return "" if category == "Mn" else _MISSING_GLYPH_CHARACTER


def _split_runs(text: str) -> Iterator[tuple[Path, str]]:
    """Split where the font changes, and around numbers, which run left to right in every script."""
    keys = [(_REGULAR_FONT_PATH, False)]
    for character in text:
        font_path = _find_font_path(character) or _REGULAR_FONT_PATH
        keys.append(keys[-1] if character in _JOINERS else (font_path, character.isdigit()))
    for (font_path, _is_number), run in itertools.groupby(
        zip(keys[1:], text, strict=True), lambda pair: pair[0]
    ):
        yield font_path, "".join(character for _key, character in run)


def _shape_run(text: str, font: uharfbuzz.Font) -> Iterator[Glyph]:
    buffer = uharfbuzz.Buffer()
    buffer.add_codepoints(list(map(ord, text)))
    buffer.guess_segment_properties()
    # `text` is in display order. HarfBuzz reverses a right-to-left script while it shapes it.
    buffer.direction = "ltr"
    uharfbuzz.shape(font, buffer)
    cluster_starts = sorted({info.cluster for info in buffer.glyph_infos})
    cluster_texts = {
        start: text[start:end] for start, end in itertools.pairwise([*cluster_starts, len(text)])
    }
    for info, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True):
        yield Glyph(
            font,
            info.codepoint,
            cluster_texts.pop(info.cluster, ""),
            position.x_advance,
            position.x_offset,
            position.y_offset,
        )


@cache
def _load_inter_glyphs(is_bold: bool) -> dict[str, Glyph]:
    font = _load_font(_BOLD_FONT_PATH if is_bold else _REGULAR_FONT_PATH)
    glyph_ids = {chr(code): font.get_nominal_glyph(code) for code in font.face.unicodes}
    return {
        character: Glyph(font, glyph_id, character, font.get_glyph_h_advance(glyph_id))
        for character, glyph_id in glyph_ids.items()
        if character not in _JOINERS
    }


@lru_cache(maxsize=4096)
def _find_font_path(character: str) -> Path | None:
    font_paths = (_REGULAR_FONT_PATH, *_FALLBACK_FONT_PATHS)
    return next(
        (path for path in font_paths if _load_font(path).get_nominal_glyph(ord(character))), None
    )


@cache
def _load_font(font_path: Path) -> uharfbuzz.Font:
    """The file is memory-mapped, so only the glyphs in use occupy memory."""
    font = uharfbuzz.Font(uharfbuzz.Face(uharfbuzz.Blob.from_file_path(font_path)))
    font.scale = (UNITS_PER_EM, UNITS_PER_EM)
    return font
