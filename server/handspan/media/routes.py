import uuid
from io import BytesIO

from apiflask import FileSchema
from flask import Response, send_file

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.core.errors import NotFoundError
from handspan.core.request_limits import allow_upload
from handspan.core.scope import get_or_404
from handspan.media.attachments import (
    NewMediaFile,
    add_attachment,
    delete_attachment,
    read_attachment,
)
from handspan.media.content import JPEG_CONTENT_TYPE, MAX_FILE_BYTES, THUMBNAIL_SIDE_PX, encode_jpeg
from handspan.media.models import MediaFile
from handspan.media.schemas import MediaFileResponse

blueprint = AuthenticatedBlueprint("media", __name__)
BLUEPRINTS = [blueprint]


@blueprint.post("/media")
@allow_upload(MAX_FILE_BYTES)
@blueprint.input(NewMediaFile, location="files")
@blueprint.output(MediaFileResponse, status_code=201)
def upload_media_file(files_data: NewMediaFile) -> MediaFile:
    return add_attachment(files_data)


@blueprint.get("/media/<uuid:file_id>")
@blueprint.output(FileSchema(), content_type="*/*")
def download_media_file(file_id: uuid.UUID) -> Response:
    media_file = get_or_404(MediaFile, file_id)
    return send_file(
        BytesIO(read_attachment(media_file)),
        media_file.content_type,
        as_attachment=True,
        download_name=media_file.filename,
        conditional=False,
    )


@blueprint.get("/media/<uuid:file_id>/thumbnail")
@blueprint.output(FileSchema(), content_type=JPEG_CONTENT_TYPE)
def download_media_thumbnail(file_id: uuid.UUID) -> Response:
    media_file = get_or_404(MediaFile, file_id)
    if media_file.content_type != JPEG_CONTENT_TYPE:
        raise NotFoundError
    thumbnail = encode_jpeg(read_attachment(media_file), THUMBNAIL_SIDE_PX)
    return Response(thumbnail, mimetype=JPEG_CONTENT_TYPE)


@blueprint.delete("/media/<uuid:file_id>")
@blueprint.output({}, status_code=204)
def delete_media_file(file_id: uuid.UUID) -> None:
    delete_attachment(get_or_404(MediaFile, file_id))
