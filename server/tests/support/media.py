"""Sample files and uploads."""

from io import BytesIO

from PIL import Image

from tests.support.factories import create_client

PDF_CONTENT = b"%PDF-1.4\nReferral for Tom Whitfield\n%%EOF\n"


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
