"""An export's encrypted objects: the rendered record PDFs, and the parts of the archive."""

import io
import uuid
from collections.abc import Iterator
from typing import Any

from handspan.account_lifecycle.models import PracticeExport
from handspan.core.scope import get_scope
from handspan.media.storage import get_file_storage

# Encrypting and uploading a part holds several copies of it in memory.
PART_BYTE_COUNT = 512 * 1024


class ExportStorage:
    """It uses no database session, so a response can stream from it after the request's end."""

    def __init__(self, export: PracticeExport) -> None:
        self.key_prefix = f"{export.therapist_id}/exports/{export.id}/"
        self.records_key_prefix = f"{self.key_prefix}records/"
        self._cipher = get_scope().cipher
        self._file_storage = get_file_storage()

    def write_record(self, client_id: uuid.UUID, pdf: bytes) -> None:
        self._write_object(f"{self.records_key_prefix}{client_id}", pdf)

    def read_record(self, client_id: uuid.UUID) -> bytes:
        return self._read_object(f"{self.records_key_prefix}{client_id}")

    def delete_record(self, client_id: uuid.UUID) -> None:
        self._file_storage.delete_objects(f"{self.records_key_prefix}{client_id}")

    def write_part(self, part_index: int, content: bytes) -> None:
        self._write_object(f"{self.key_prefix}parts/{part_index}", content)

    def read_parts(self, part_count: int) -> Iterator[bytes]:
        return (
            self._read_object(f"{self.key_prefix}parts/{part_index}")
            for part_index in range(part_count)
        )

    def _write_object(self, key: str, content: bytes) -> None:
        self._file_storage.put_object(key, self._cipher.encrypt(content, key.encode()))

    def _read_object(self, key: str) -> bytes:
        return self._cipher.decrypt(self._file_storage.get_object(key), key.encode())


class PartWriter(io.RawIOBase):
    """A write-only stream that stores its content in parts. End with a call to `store_part`."""

    def __init__(self, storage: ExportStorage) -> None:
        self._storage = storage
        self._buffer = bytearray()
        self.part_count = 0
        self.byte_count = 0

    def write(self, content: Any) -> int:
        self._buffer += content
        while len(self._buffer) > PART_BYTE_COUNT:
            self.store_part()
        return len(content)

    def store_part(self) -> None:
        part = bytes(self._buffer[:PART_BYTE_COUNT])
        del self._buffer[:PART_BYTE_COUNT]
        self._storage.write_part(self.part_count, part)
        self.part_count += 1
        self.byte_count += len(part)
