"""The colours, text styles and columns that every PDF shares. All lengths are in points."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from handspan.documents.canvas import PAGE_HEIGHT, PAGE_WIDTH
from handspan.documents.line_breaking import TextStyle

PRIMARY_COLOR = "#007B8E"
PRIMARY_CONTAINER_COLOR = "#E3F3F5"
_ON_PRIMARY_COLOR = "#FFFFFF"
_ON_PRIMARY_CONTAINER_COLOR = "#006575"
_TEXT_COLOR = "#14252B"
_SECONDARY_TEXT_COLOR = "#5A6B72"
BORDER_COLOR = "#E2E8F0"

_HEADER_TITLE_STYLE = TextStyle(15, _ON_PRIMARY_COLOR, is_bold=True)
_HEADER_STYLE = TextStyle(10, _ON_PRIMARY_COLOR)
_FOOTER_STYLE = TextStyle(8, _SECONDARY_TEXT_COLOR)
TITLE_STYLE = TextStyle(20, _TEXT_COLOR, is_bold=True)
HEADING_STYLE = TextStyle(13, PRIMARY_COLOR, is_bold=True)
SUBHEADING_STYLE = TextStyle(10, _ON_PRIMARY_CONTAINER_COLOR, is_bold=True)
BODY_STYLE = TextStyle(10, _TEXT_COLOR)
LABEL_STYLE = TextStyle(10, _SECONDARY_TEXT_COLOR)
SMALL_BODY_STYLE = TextStyle(9, _TEXT_COLOR)
_SMALL_EMPHASIS_STYLE = TextStyle(9, _TEXT_COLOR, is_bold=True)
_SMALL_LABEL_STYLE = TextStyle(9, _SECONDARY_TEXT_COLOR)
TABLE_HEADING_STYLE = TextStyle(9, _SECONDARY_TEXT_COLOR, is_bold=True)

MARGIN = 51
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
HEADER_HEIGHT = 57
CONTENT_TOP = 82
FOOTER_TOP = PAGE_HEIGHT - MARGIN
CONTENT_BOTTOM = FOOTER_TOP - 11
_LABEL_WIDTH = 119
_COLUMN_GAP = 9
ROW_GAP = 4
BAND_PADDING = 6
RULE_THICKNESS = 0.6


@dataclass(frozen=True)
class Column:
    width: float
    style: TextStyle
    left: float = MARGIN
    is_right_aligned: bool = False


@dataclass(frozen=True)
class TableColumn:
    heading: str
    relative_width: int
    is_right_aligned: bool = False


HEADER_COLUMNS = (
    Column(_LABEL_WIDTH, _HEADER_TITLE_STYLE),
    Column(CONTENT_WIDTH * 0.7, _HEADER_STYLE, MARGIN + CONTENT_WIDTH * 0.3, is_right_aligned=True),
)
FOOTER_COLUMNS = (
    Column(CONTENT_WIDTH * 0.58, _FOOTER_STYLE),
    Column(CONTENT_WIDTH * 0.4, _FOOTER_STYLE, MARGIN + CONTENT_WIDTH * 0.6, is_right_aligned=True),
)
FIELD_COLUMNS = (
    Column(_LABEL_WIDTH - _COLUMN_GAP, LABEL_STYLE),
    Column(CONTENT_WIDTH - _LABEL_WIDTH, BODY_STYLE, MARGIN + _LABEL_WIDTH),
)
ANSWER_COLUMNS = (
    Column(CONTENT_WIDTH * 0.55, _SMALL_LABEL_STYLE),
    Column(CONTENT_WIDTH * 0.42, SMALL_BODY_STYLE, MARGIN + CONTENT_WIDTH * 0.58),
)
EMPHASIZED_ANSWER_COLUMNS = tuple(
    replace(column, style=_SMALL_EMPHASIS_STYLE) for column in ANSWER_COLUMNS
)


def build_table_columns(table_columns: Sequence[TableColumn], style: TextStyle) -> list[Column]:
    unit_width = (CONTENT_WIDTH + _COLUMN_GAP) / sum(item.relative_width for item in table_columns)
    columns = []
    left: float = MARGIN
    for item in table_columns:
        width = item.relative_width * unit_width
        columns.append(Column(width - _COLUMN_GAP, style, left, item.is_right_aligned))
        left += width
    return columns
