"""Writes the ZIP archive of the practice in scope."""

import io
import re
import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import PurePosixPath
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from flask import render_template
from sqlalchemy import select

from handspan.account_lifecycle.csv_tables import generate_csv_tables, stream_entities
from handspan.accounts.models import Therapist
from handspan.accounts.practice_scope import get_therapist, open_practice
from handspan.clients.models import Client
from handspan.core.clock import get_now
from handspan.core.csv_files import CSV_ENCODING, write_csv
from handspan.core.database import db
from handspan.documents.client_record import render_client_record
from handspan.documents.labels import format_local_date
from handspan.media.files import stream_file_content
from handspan.media.models import MediaFile
from handspan.records.loading import load_client_records

_UNPORTABLE_CHARACTERS = re.compile(r'[\x00-\x1f<>:"/\\|?*]')
# At 4 bytes a character, a name with its ID and extension fits the usual 255-byte limit.
_MAX_STEM_LENGTH = 50


@contextmanager
def open_practice_snapshot(therapist_id: uuid.UUID) -> Iterator[Therapist]:
    """Read the practice as it was at one instant, without blocking its writes."""
    db.session.close()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    with open_practice(therapist_id, lock=False) as therapist:
        yield therapist


def render_record_pdf(client_id: uuid.UUID) -> bytes:
    [record] = load_client_records([client_id])
    return render_client_record(record)


def write_archive(
    output: IO[bytes] | io.RawIOBase, load_record_pdf: Callable[[uuid.UUID], bytes]
) -> None:
    """Call inside `open_practice_snapshot`. `output` need not be seekable."""
    client_names = {
        client_id: Client.name.decrypt(client_id, name_enc)
        for client_id, name_enc in db.session.execute(select(Client.id, Client.name_enc))
    }
    directories = {
        client_id: f"clients/{_build_entry_name(name, client_id)}"
        for client_id, name in client_names.items()
    }
    with ZipFile(output, "w") as archive:
        with _open_entry(archive, "README.txt") as entry:
            entry.write(_render_readme().encode())
        for filename, rows in generate_csv_tables(client_names):
            with io.TextIOWrapper(_open_entry(archive, filename), CSV_ENCODING, newline="") as text:
                write_csv(text, rows)
        for client_id, directory in directories.items():
            with _open_entry(archive, f"{directory}/record.pdf") as entry:
                entry.write(load_record_pdf(client_id))
        for media_file in stream_entities(select(MediaFile)):
            path = f"{directories[media_file.client_id]}/{_build_attachment_name(media_file)}"
            with _open_entry(archive, path) as entry:
                entry.writelines(stream_file_content(media_file))


def _open_entry(archive: ZipFile, path: str) -> IO[bytes]:
    entry = ZipInfo(path, get_now().astimezone(get_therapist().zone).timetuple()[:6])
    entry.compress_type = ZIP_DEFLATED
    return archive.open(entry, "w")


def _render_readme() -> str:
    therapist = get_therapist()
    return render_template(
        "export/readme.txt",
        practice_name=therapist.practice_name,
        exported_on=format_local_date(get_now()),
        timezone=therapist.timezone,
    )


def _build_attachment_name(media_file: MediaFile) -> str:
    path = PurePosixPath(_UNPORTABLE_CHARACTERS.sub("_", media_file.filename))
    return _build_entry_name(path.stem, media_file.id) + path.suffix[:8]


def _build_entry_name(text: str, entity_id: uuid.UUID) -> str:
    """Return a name that is valid on every file system, and unique among entities that share it."""
    stem = _UNPORTABLE_CHARACTERS.sub("_", text).lstrip(". ")[:_MAX_STEM_LENGTH]
    return f"{stem} ({entity_id.hex[:8]})"
