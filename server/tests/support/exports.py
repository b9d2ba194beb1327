import csv
import io
import uuid
from zipfile import ZipFile

from handspan.account_lifecycle.tasks import build_exports
from handspan.core.csv_files import CSV_ENCODING
from handspan.core.database import db
from handspan.media.files import write_file_content
from handspan.media.models import MediaFile


def run_tasks(app, *tasks):
    for task in tasks:
        with app.app_context():
            task()


def build_export(practice):
    practice.api.post("/account/export")
    run_tasks(practice.app, build_exports)


def get_export(practice):
    return practice.api.get("/account/export").json["export"]


def download_archive(practice):
    return ZipFile(io.BytesIO(practice.api.get("/account/export/download").data))


def export_practice(practice):
    build_export(practice)
    return download_archive(practice)


def read_csv(archive, filename):
    return list(csv.DictReader(io.StringIO(archive.read(filename).decode(CSV_ENCODING))))


def list_stored_files(adapters):
    return [path for path in adapters.file_storage.directory.rglob("*") if path.is_file()]


def create_attachment(practice, client_id, filename="GP letter.pdf", content=b"%PDF letter"):
    with practice.open():
        media_file = MediaFile(
            client_id=uuid.UUID(client_id),
            filename=filename,
            content_type="application/pdf",
            byte_count=len(content),
        )
        db.session.add(media_file)
        write_file_content(media_file, content)
    return str(media_file.id)
