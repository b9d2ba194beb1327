"""Draws on A4 pages and writes them as a PDF. Positions are in points from a page's top left."""

import itertools
from io import BytesIO
from operator import attrgetter

import pydyf  # type: ignore[import-untyped]

from handspan.documents.font_embedding import EmbeddedFont, add_object
from handspan.documents.line_breaking import Line, compute_width
from handspan.documents.shaping import UNITS_PER_EM

PAGE_WIDTH = 595.28
PAGE_HEIGHT = 841.89
# From the middle of a line to its baseline, as a fraction of the font size.
_BASELINE_OFFSET_RATIO = 0.36
_get_placement = attrgetter("font", "x_offset", "y_offset")


class Canvas:
    """Drawing goes to the page at `page_index`."""

    def __init__(self) -> None:
        self.page_index = -1
        self._pages: list[pydyf.Stream] = []
        self._fonts: dict[object, EmbeddedFont] = {}
        self._bookmarks: list[tuple[str, int, float]] = []

    @property
    def page_count(self) -> int:
        return len(self._pages)

    def add_page(self) -> None:
        self.page_index = self.page_count
        self._pages.append(pydyf.Stream(compress=True))

    def add_bookmark(self, title: str, top: float) -> None:
        self._bookmarks.append((title, self.page_index, top))

    def draw_rectangle(
        self, left: float, top: float, width: float, height: float, color: str
    ) -> None:
        page = self._pages[self.page_index]
        page.set_color_rgb(*_parse_color(color))
        page.rectangle(left, PAGE_HEIGHT - top - height, width, height)
        page.fill()

    def draw_text(self, line: Line, left: float, top: float) -> None:
        page, style = self._pages[self.page_index], line.style
        baseline = PAGE_HEIGHT - top - style.line_height / 2 - style.size * _BASELINE_OFFSET_RATIO
        scale = style.size / UNITS_PER_EM
        page.set_color_rgb(*_parse_color(style.color))
        page.begin_text()
        for (font, x_offset, y_offset), run in itertools.groupby(line.glyphs, _get_placement):
            if font not in self._fonts:
                self._fonts[font] = EmbeddedFont(font)
            glyphs = list(run)
            page.set_font_size(self._fonts[font].name, style.size)
            page.set_text_matrix(1, 0, 0, 1, left + x_offset * scale, baseline + y_offset * scale)
            page.show_text(self._fonts[font].encode_glyphs(glyphs))
            left += compute_width(glyphs, style)
        page.end_text()

    def render(self, title: str, author: str) -> bytes:
        pdf = pydyf.PDF()
        pdf.info.update(Title=pydyf.String(title), Author=pydyf.String(author))
        pdf.catalog["Lang"] = pydyf.String("en-GB")
        fonts = pydyf.Dictionary(
            {font.name: font.write_objects(pdf) for font in self._fonts.values()}
        )
        resources = add_object(pdf, pydyf.Dictionary({"Font": fonts}))
        for content in self._pages:
            page = {
                "Type": "/Page",
                "Parent": pdf.pages.reference,
                "MediaBox": pydyf.Array([0, 0, PAGE_WIDTH, PAGE_HEIGHT]),
                "Resources": resources,
                "Contents": add_object(pdf, content),
            }
            pdf.add_page(pydyf.Dictionary(page))
        if self._bookmarks:
            pdf.catalog["Outlines"] = self._write_outline(pdf)
        output = BytesIO()
        pdf.write(output)
        return output.getvalue()

    def _write_outline(self, pdf: pydyf.PDF) -> bytes:
        outline = pydyf.Dictionary({"Type": "/Outlines", "Count": len(self._bookmarks)})
        outline_reference = add_object(pdf, outline)
        items = []
        for title, page_index, top in self._bookmarks:
            destination = [pdf.page_references[page_index], "/XYZ", 0, PAGE_HEIGHT - top, "null"]
            item = pydyf.Dictionary({"Title": pydyf.String(title), "Parent": outline_reference})
            item["Dest"] = pydyf.Array(destination)
            pdf.add_object(item)
            items.append(item)
        for previous_item, next_item in itertools.pairwise(items):
            previous_item["Next"], next_item["Prev"] = next_item.reference, previous_item.reference
        outline.update(First=items[0].reference, Last=items[-1].reference)
        return outline_reference


def _parse_color(hex_color: str) -> list[float]:
    return [channel / 255 for channel in bytes.fromhex(hex_color.removeprefix("#"))]
