"""The interface to the file store. Callers encrypt content before storing it."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Protocol

from flask import current_app

from handspan.core.errors import ServiceUnavailableError


class FileStorage(Protocol):
    """Keys start with "<therapist ID>/". Each method raises OSError when the store fails."""

    def put_object(self, key: str, content: bytes) -> None: ...

    def get_object(self, key: str) -> bytes: ...

    def stream_object(self, key: str, chunk_byte_count: int) -> Iterator[bytes]:
        """Yield the content in chunks of `chunk_byte_count`; the last may be shorter."""

    def delete_objects(self, key_prefix: str) -> None:
        """Delete every object whose key starts with `key_prefix`; there may be none."""


def get_file_storage() -> FileStorage:
    storage: FileStorage = current_app.extensions["adapters"].file_storage
    return storage


@contextmanager
def report_store_outage() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise ServiceUnavailableError(
            "file_store_unavailable", "Files are unavailable just now. Try again shortly."
        ) from error
