"""Checks an upload by its content, never by its name, and removes its metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError
from pypdf.errors import FileNotDecryptedError

from handspan.core.errors import InvalidInputError
from handspan.media.pdf_metadata import remove_pdf_metadata

MAX_FILE_MEGABYTES = 15
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_MEGAPIXELS = 50
MAX_PHOTO_SIDE_PX = 3072
THUMBNAIL_SIDE_PX = 320
PDF_CONTENT_TYPE = "application/pdf"
JPEG_CONTENT_TYPE = "image/jpeg"

_PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
_JPEG_QUALITY = 88
_TOO_MANY_PIXELS_MESSAGE = f"That photo is too large. The limit is {MAX_MEGAPIXELS} megapixels."
_DAMAGED_FILE_MESSAGE = "That file is damaged or incomplete, so it can’t be opened."
_PASSWORD_MESSAGE = "That PDF needs a password. Save a copy without one, and add that."


@dataclass(frozen=True)
class FileContent:
    data: bytes
    content_type: str
    extension: str


def sanitize_upload(data: bytes) -> FileContent:
    """Return a PDF, or a photo as an upright JPEG, without its metadata."""
    if len(data) > MAX_FILE_BYTES:
        raise _build_refusal(f"That file is too large. The limit is {MAX_FILE_MEGABYTES} MB.")
    if not data:
        raise _build_refusal("That file is empty.")
    if data.startswith(b"%PDF-"):
        return FileContent(_sanitize_pdf(data), PDF_CONTENT_TYPE, ".pdf")
    try:
        return FileContent(encode_jpeg(data, MAX_PHOTO_SIDE_PX), JPEG_CONTENT_TYPE, ".jpg")
    except UnidentifiedImageError as error:
        raise _build_refusal("Choose a photo (JPEG, PNG or WebP) or a PDF.") from error
    except Image.DecompressionBombError as error:
        raise _build_refusal(_TOO_MANY_PIXELS_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise _build_refusal(_DAMAGED_FILE_MESSAGE) from error


def encode_jpeg(data: bytes, max_side_px: int) -> bytes:
    with Image.open(BytesIO(data), formats=_PHOTO_FORMATS) as photo:
        if photo.width * photo.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"{photo.size} exceeds {MAX_MEGAPIXELS} megapixels")
        # A gap of 1 lets a large JPEG decode at a reduced scale, in a fraction of the memory.
        photo.thumbnail((max_side_px, max_side_px), reducing_gap=1)
        ImageOps.exif_transpose(photo, in_place=True)
        # A new image inherits pixels only, so no EXIF, XMP or comment can be carried over.
        canvas = Image.new("RGB", photo.size, "white")
        pixels = photo.convert("RGBA")
        canvas.paste(pixels, mask=pixels)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=_JPEG_QUALITY)
    return output.getvalue()


def _sanitize_pdf(data: bytes) -> bytes:
    try:
        return remove_pdf_metadata(data)
    except FileNotDecryptedError as error:
        raise _build_refusal(_PASSWORD_MESSAGE) from error
    except Exception as error:
        # Besides its own errors, pypdf raises KeyError, TypeError and others on malformed input.
        raise _build_refusal(_DAMAGED_FILE_MESSAGE) from error


def _build_refusal(message: str) -> InvalidInputError:
    return InvalidInputError({"file": message})
