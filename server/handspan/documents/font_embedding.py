"""Embeds the glyphs that a document uses as a composite font (ISO 32000-1, 9.7)."""

import itertools
import string
from collections import defaultdict
from collections.abc import Iterable
from hashlib import shake_128

import pydyf  # type: ignore[import-untyped]
import uharfbuzz  # type: ignore[import-untyped]

from handspan.documents.shaping import UNITS_PER_EM, Glyph

_SUBSET_TAG_LENGTH = 6
_SYMBOLIC_FLAG = 4
# Required, but used only to choose a substitute for a font that is not embedded.
_STEM_WIDTH = 80
_MAX_CMAP_BLOCK_LENGTH = 100
_CMAP_HEADER = """/CIDInit /ProcSet findresource begin
12 dict begin
begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def
/CMapType 2 def
1 begincodespacerange
<0000> <ffff>
endcodespacerange"""
_CMAP_FOOTER = """endcmap
CMapName currentdict /CMap defineresource pop
end
end"""


def add_object(pdf: pydyf.PDF, pdf_object: pydyf.Object) -> bytes:
    """Add `pdf_object` as an indirect object, and return its reference."""
    pdf.add_object(pdf_object)
    reference: bytes = pdf_object.reference
    return reference


class EmbeddedFont:
    """Each distinct `Glyph` gets a character code, so its text and advance are exactly kept."""

    def __init__(self, font: uharfbuzz.Font) -> None:
        self.name: str = font.face.get_name(uharfbuzz.OTNameIdPredefined.POSTSCRIPT_NAME)
        self._font = font
        # Code 0 is reserved for the missing glyph.
        counter = itertools.count(1)
        self._codes: dict[Glyph, str] = defaultdict(lambda: f"{next(counter):04x}")

    def encode_glyphs(self, glyphs: Iterable[Glyph]) -> str:
        return f"<{''.join([self._codes[glyph] for glyph in glyphs])}>"

    def write_objects(self, pdf: pydyf.PDF) -> bytes:
        """Call after the last `encode_glyphs`. Return the font dictionary's reference."""
        font_file, subset_glyph_ids = self._create_subset()
        base_font = f"/{_compute_subset_tag(font_file)}+{self.name}"
        glyph_id_map = b"".join(glyph_id.to_bytes(2) for glyph_id in [0, *subset_glyph_ids])
        descendant_font = {
            "Type": "/Font",
            "Subtype": "/CIDFontType2",
            "BaseFont": base_font,
            "CIDSystemInfo": "<< /Registry (Adobe) /Ordering (Identity) /Supplement 0 >>",
            "CIDToGIDMap": add_object(pdf, pydyf.Stream([glyph_id_map], compress=True)),
            "W": pydyf.Array([1, pydyf.Array(glyph.advance for glyph in self._codes)]),
            "FontDescriptor": self._write_descriptor(pdf, base_font, font_file),
        }
        font = {
            "Type": "/Font",
            "Subtype": "/Type0",
            "BaseFont": base_font,
            "Encoding": "/Identity-H",
            "DescendantFonts": pydyf.Array([add_object(pdf, pydyf.Dictionary(descendant_font))]),
            "ToUnicode": add_object(pdf, pydyf.Stream(self._build_unicode_map(), compress=True)),
        }
        return add_object(pdf, pydyf.Dictionary(font))

    def _create_subset(self) -> tuple[bytes, list[int]]:
        """Return the font file, and the ID in it of each code's glyph."""
        subset_input = uharfbuzz.SubsetInput()
        subset_input.glyph_set.update({glyph.id for glyph in self._codes})
        subset_input.flags = uharfbuzz.SubsetFlags.NO_HINTING
        subset_input.drop_table_tag_set.update(
            {int.from_bytes(tag) for tag in (b"GDEF", b"GPOS", b"GSUB")}
        )
        plan = uharfbuzz.SubsetPlan(self._font.face, subset_input)
        subset_ids = plan.old_to_new_glyph_mapping
        return plan.execute().blob.data, [subset_ids[glyph.id] for glyph in self._codes]

    def _write_descriptor(self, pdf: pydyf.PDF, base_font: str, font_file: bytes) -> bytes:
        extents = self._font.get_font_extents("ltr")
        font_stream = pydyf.Stream([font_file], {"Length1": len(font_file)}, compress=True)
        descriptor = {
            "Type": "/FontDescriptor",
            "FontName": base_font,
            "Flags": _SYMBOLIC_FLAG,
            "FontBBox": pydyf.Array([0, extents.descender, UNITS_PER_EM, extents.ascender]),
            "ItalicAngle": 0,
            "Ascent": extents.ascender,
            "Descent": extents.descender,
            "CapHeight": extents.ascender,
            "StemV": _STEM_WIDTH,
            "FontFile2": add_object(pdf, font_stream),
        }
        return add_object(pdf, pydyf.Dictionary(descriptor))

    def _build_unicode_map(self) -> list[str]:
        entries = (
            f"<{code}> <{glyph.text.encode('utf-16-be').hex()}>"
            for glyph, code in self._codes.items()
        )
        lines = [_CMAP_HEADER]
        while block := list(itertools.islice(entries, _MAX_CMAP_BLOCK_LENGTH)):
            lines += [f"{len(block)} beginbfchar", *block, "endbfchar"]
        return [*lines, _CMAP_FOOTER]


def _compute_subset_tag(font_file: bytes) -> str:
    """Different subsets need different names, or a tool that merges PDFs may confuse them."""
    digest = shake_128(font_file).digest(_SUBSET_TAG_LENGTH)
    return "".join(string.ascii_uppercase[byte % len(string.ascii_uppercase)] for byte in digest)
