import pytest

from handspan.media import files
from tests.support.exports import (
    build_export,
    create_attachment,
    export_practice,
    get_export,
    list_stored_files,
)
from tests.support.factories import create_client

CONTENT = bytes(range(100))


@pytest.fixture
def altered_file_id(practice, adapters):
    file_id = create_attachment(practice, create_client(practice), content=CONTENT)
    [path] = list_stored_files(adapters)
    path.write_bytes(path.read_bytes()[:-1])
    return file_id


# The stored object has a 13-byte header and a 16-byte tag, which these sizes split differently.
@pytest.mark.parametrize("chunk_byte_count", [13, 64, 113, 128, 1000])
def test_attachment_is_exported_whole(practice, monkeypatch, chunk_byte_count):
    monkeypatch.setattr(files, "CHUNK_BYTE_COUNT", chunk_byte_count)
    create_attachment(practice, create_client(practice), content=CONTENT)

    archive = export_practice(practice)

    assert archive.read(archive.namelist()[-1]) == CONTENT


def test_altered_attachment_is_not_downloaded(practice, altered_file_id):
    assert practice.api.get(f"/media/{altered_file_id}").status_code == 500


def test_altered_attachment_is_not_exported(practice, altered_file_id):
    build_export(practice)

    assert get_export(practice)["status"] != "ready"
