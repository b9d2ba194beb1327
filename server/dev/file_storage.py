from collections.abc import Iterator
from pathlib import Path


class DirectoryFileStorage:
    def __init__(self, data_directory: Path) -> None:
        self.directory = data_directory / "files"

    def put_object(self, key: str, content: bytes) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def get_object(self, key: str) -> bytes:
        return (self.directory / key).read_bytes()

    def stream_object(self, key: str, chunk_byte_count: int) -> Iterator[bytes]:
        with (self.directory / key).open("rb") as file:
            while chunk := file.read(chunk_byte_count):
                yield chunk

    def delete_objects(self, key_prefix: str) -> None:
        for path in list(self.directory.rglob("*")):
            if path.is_file() and str(path.relative_to(self.directory)).startswith(key_prefix):
                path.unlink()
