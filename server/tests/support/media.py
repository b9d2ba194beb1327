"""Sample files and uploads."""

from io import BytesIO

from fpdf import FPDF
from PIL import Image
from pypdf import PdfReader

from tests.support.factories import create_client

PDF_TEXT = "Referral for Tom Whitfield"


def build_pdf(photo=None, author=None, password=None):
    """One uncompressed page of PDF_TEXT. `author` goes into both kinds of document metadata."""
    pdf = FPDF()
    pdf.set_compression(False)
    pdf.add_page()
    pdf.set_font("helvetica")
    pdf.cell(text=PDF_TEXT)
    if photo:
        pdf.image(BytesIO(photo))
    if author:
        pdf.set_author(author)
        pdf.set_xmp_metadata(f'<x:xmpmeta xmlns:x="adobe:ns:meta/">{author}</x:xmpmeta>')
    if password is not None:
        pdf.set_encryption(owner_password="owner", user_password=password)
    return bytes(pdf.output())


PDF_CONTENT = build_pdf()


def read_first_page(content):
    return PdfReader(BytesIO(content)).pages[0]


def build_photo(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_file(practice, content=PDF_CONTENT, filename="Referral.pdf", headers=None, **fields):
    form = {"clientId": fields.pop("clientId", None) or create_client(practice), **fields}
    data = {"file": (BytesIO(content), filename), **form}
    return practice.api.post("/media", data=data, headers=headers)


def list_stored_objects(adapters):
    paths = adapters.file_storage.directory.rglob("*")
    return [path.read_bytes() for path in paths if path.is_file()]


def raise_store_outage(*_arguments):
    raise OSError("the file store is unreachable")
