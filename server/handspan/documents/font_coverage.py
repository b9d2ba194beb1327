"""Finds the bundled font that has a glyph for a character."""

from functools import cache
from pathlib import Path

from uharfbuzz import Blob, Face  # type: ignore[import-untyped]

_FONT_DIRECTORY = Path(__file__).parent / "fonts"
# The Inter files are subsets without layout tables, which fpdf2 would parse for every document:
# pyftsubset --unicodes=20-52F,1E00-27FF --drop-tables+=GSUB,GPOS,GDEF,STAT --no-hinting
REGULAR_FONT_PATH = _FONT_DIRECTORY / "Inter-Regular.ttf"
BOLD_FONT_PATH = _FONT_DIRECTORY / "Inter-SemiBold.ttf"
_FONT_PATHS = (REGULAR_FONT_PATH, *sorted((_FONT_DIRECTORY / "fallback").iterdir()))


def find_font_path(character: str) -> Path | None:
    return next((path for path in _FONT_PATHS if ord(character) in _read_code_points(path)), None)


@cache
def _read_code_points(font_path: Path) -> frozenset[int]:
    return frozenset(Face(Blob.from_file_path(font_path)).unicodes)
