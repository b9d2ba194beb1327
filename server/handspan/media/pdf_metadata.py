"""Rewrites a PDF without the metadata of the document, its pages and its embedded photos."""

from collections.abc import Iterator
from io import BytesIO

from pypdf import PdfReader, PdfWriter
from pypdf.generic import ArrayObject, DictionaryObject, PdfObject, StreamObject

# XMP packets, and the private data of the authoring application.
_METADATA_KEYS = ("/Metadata", "/PieceInfo")
_JPEG_FILTERS = ("/DCTDecode", ["/DCTDecode"])
_JPEG_START_OF_SCAN = b"\xff\xda"
# APP1 holds EXIF and XMP, APP13 holds IPTC, and COM holds a comment.
_JPEG_METADATA_MARKERS = (b"\xff\xe1", b"\xff\xed", b"\xff\xfe")


def remove_pdf_metadata(data: bytes) -> bytes:
    """Raise FileNotDecryptedError if `data` needs a password, and any error if it is malformed."""
    writer = PdfWriter(clone_from=PdfReader(BytesIO(data)), keep_initial_header=True)
    if not writer.pages:
        raise ValueError("data has no pages")
    writer.metadata = None
    for dictionary in _iterate_dictionaries(writer.root_object):
        for key in _METADATA_KEYS:
            dictionary.pop(key, None)
        if isinstance(dictionary, StreamObject) and dictionary.get("/Filter") in _JPEG_FILTERS:
            # The subclass's set_data encodes its argument, and supports only Flate.
            StreamObject.set_data(dictionary, _remove_jpeg_metadata(dictionary.get_data()))
    # Without this, the detached metadata streams would still be written.
    writer.compress_identical_objects(remove_duplicates=False, remove_unreferenced=True)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def _iterate_dictionaries(root: PdfObject) -> Iterator[DictionaryObject]:
    pending_objects = [root]
    visited_ids = set()
    while pending_objects:
        current = pending_objects.pop().get_object()
        if id(current) in visited_ids:
            continue
        if isinstance(current, DictionaryObject):
            visited_ids.add(id(current))
            yield current
            pending_objects.extend(current.values())
        elif isinstance(current, ArrayObject):
            visited_ids.add(id(current))
            pending_objects.extend(current)


def _remove_jpeg_metadata(jpeg: bytes) -> bytes:
    """Drop header segments without decoding, so that a scanned page loses no quality."""
    output = bytearray(jpeg[:2])
    offset = 2
    while jpeg.startswith(b"\xff", offset) and not jpeg.startswith(_JPEG_START_OF_SCAN, offset):
        end_offset = offset + 2 + int.from_bytes(jpeg[offset + 2 : offset + 4])
        if not jpeg.startswith(_JPEG_METADATA_MARKERS, offset):
            output += jpeg[offset:end_offset]
        offset = end_offset
    return bytes(output + jpeg[offset:])
