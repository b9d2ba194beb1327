"""Adding, reading and removing the files of a client's record."""

import uuid
from datetime import timedelta
from pathlib import PureWindowsPath

from apiflask.fields import UploadFile

from handspan.accounts.idempotency import find_stored_response
from handspan.accounts.practice_scope import lock_therapist
from handspan.clients.models import Client
from handspan.core.database import db
from handspan.core.errors import ConflictError, NotFoundError
from handspan.core.schemas import MAX_NAME_LENGTH, Schema
from handspan.core.scope import get_or_404
from handspan.media.content import FileContent, sanitize_upload
from handspan.media.deletion import schedule_file_deletion
from handspan.media.files import stream_file_content, write_file_content
from handspan.media.models import MediaFile
from handspan.media.storage import report_store_outage
from handspan.scheduling.models import Appointment

ABANDONED_UPLOAD_LIFETIME = timedelta(hours=1)


# Not in schemas.py, which the worker imports, because UploadFile loads all of APIFlask.
class NewMediaFile(Schema):
    file: UploadFile
    client_id: uuid.UUID
    # Attaches the file to this appointment's note.
    appointment_id: uuid.UUID | None = None


def add_attachment(upload: NewMediaFile) -> MediaFile:
    """Store the file without holding the row lock, so that a slow store delays no booking."""
    _require_owner(upload)
    file_id = uuid.uuid4()
    # Until the row exists, this entry removes the object if the request fails part-way.
    cleanup = schedule_file_deletion(file_id, ABANDONED_UPLOAD_LIFETIME)
    db.session.commit()

    content = sanitize_upload(upload.file.read())
    media_file = MediaFile(
        id=file_id,
        client_id=upload.client_id,
        appointment_id=upload.appointment_id,
        filename=_build_filename(upload.file.filename or "", content),
        content_type=content.content_type,
        byte_count=len(content.data),
    )
    with report_store_outage():
        write_file_content(media_file, content.data)

    lock_therapist()
    if find_stored_response() is not None:
        raise ConflictError("file_already_added", "That file has already been added.")
    _require_owner(upload)
    db.session.delete(cleanup)
    db.session.add(media_file)
    db.session.flush()
    return media_file


def read_attachment(media_file: MediaFile) -> bytes:
    with report_store_outage():
        return b"".join(stream_file_content(media_file))


def delete_attachment(media_file: MediaFile) -> None:
    schedule_file_deletion(media_file.id)
    db.session.delete(media_file)


def _require_owner(upload: NewMediaFile) -> None:
    client = get_or_404(Client, upload.client_id)
    if (
        upload.appointment_id
        and get_or_404(Appointment, upload.appointment_id).client_id != client.id
    ):
        raise NotFoundError


def _build_filename(uploaded_name: str, content: FileContent) -> str:
    """Drop directories and control characters, and give the extension of the stored format."""
    stem = "".join(filter(str.isprintable, PureWindowsPath(uploaded_name).stem)).strip()
    return (stem[: MAX_NAME_LENGTH - len(content.extension)] or "File") + content.extension
