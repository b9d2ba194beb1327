"""Encrypted file content in the file store."""

import uuid
from collections.abc import Iterator

from handspan.core.scope import get_scope
from handspan.media.models import MediaFile
from handspan.media.storage import get_file_storage

CHUNK_BYTE_COUNT = 256 * 1024


def build_object_key(file_id: uuid.UUID) -> str:
    """The key omits the client, so that merging two clients moves no object."""
    return f"{get_scope().therapist_id}/media/{file_id}"


def write_file_content(media_file: MediaFile, content: bytes) -> None:
    """Raise OSError if the store fails."""
    key = build_object_key(media_file.id)
    get_file_storage().put_object(key, get_scope().cipher.encrypt(content, key.encode()))


def stream_file_content(media_file: MediaFile) -> Iterator[bytes]:
    """Raise OSError if the store fails. The content is authenticated only at its end."""
    key = build_object_key(media_file.id)
    chunks = get_file_storage().stream_object(key, CHUNK_BYTE_COUNT)
    return get_scope().cipher.decrypt_chunks(chunks, key.encode())
