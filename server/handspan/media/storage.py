"""The interface to the file store. Callers encrypt content before storing it."""

from typing import Protocol

from flask import current_app


class FileStorage(Protocol):
    """Keys start with "<therapist ID>/". Each method raises OSError when the store fails."""

    def put_object(self, key: str, content: bytes) -> None: ...

    def get_object(self, key: str) -> bytes: ...

    def delete_objects(self, key_prefix: str) -> None:
        """Delete every object whose key starts with `key_prefix`; there may be none."""


def get_file_storage() -> FileStorage:
    storage: FileStorage = current_app.extensions["adapters"].file_storage
    return storage
