import io
from datetime import timedelta
from unittest.mock import Mock

import pytest
from pypdf import PdfReader

from handspan.account_lifecycle import export_building, export_storage
from handspan.account_lifecycle.export_building import MAX_ATTEMPT_COUNT, advance_export
from handspan.account_lifecycle.tasks import build_exports, purge_exports
from handspan.media.tasks import delete_pending_files
from tests.support.exports import (
    build_export,
    download_archive,
    get_export,
    list_stored_files,
    read_csv,
    run_tasks,
)
from tests.support.factories import create_client
from tests.support.times import DEFAULT_NOW


@pytest.fixture
def rendered_client_id(practice, monkeypatch):
    """Start an export of two clients, and render only the first."""
    monkeypatch.setattr(export_building, "BATCH_CLIENT_COUNT", 1)
    client_id = create_client(practice, "Tom Whitfield")
    create_client(practice, "Priya Shah")
    practice.api.post("/account/export")
    run_tasks(practice.app, lambda: advance_export(practice.therapist.id))
    return client_id


def run_attempts(app, clock, attempt_count):
    for _ in range(attempt_count):
        clock.set_now(clock.get_now() + timedelta(minutes=1))
        run_tasks(app, build_exports)


def test_there_is_no_export_until_one_is_started(practice):
    assert get_export(practice) is None


def test_repeated_start_returns_the_export_in_progress(practice):
    expected = practice.api.post("/account/export").json

    assert practice.api.post("/account/export").json == expected


def test_export_in_progress_cannot_be_downloaded(practice):
    practice.api.post("/account/export")

    assert practice.api.get("/account/export/download").json["code"] == "export_not_ready"


def test_export_of_another_practice_cannot_be_downloaded(practice, other_practice):
    build_export(practice)

    assert other_practice.api.get("/account/export/download").status_code == 404


def test_progress_follows_the_rendered_records(practice, rendered_client_id):
    assert get_export(practice)["progressPercent"] == 47


def test_download_streams_every_part(practice, monkeypatch):
    monkeypatch.setattr(export_storage, "PART_BYTE_COUNT", 100)
    build_export(practice)

    chunks = list(practice.api.get("/account/export/download").response)

    assert max(map(len, chunks)) == 100
    assert sum(map(len, chunks)) == get_export(practice)["byteCount"]
    assert download_archive(practice).testzip() is None


def test_stored_objects_are_encrypted(practice, adapters):
    create_client(practice, "Tom Whitfield")
    build_export(practice)

    content = b"".join(path.read_bytes() for path in list_stored_files(adapters))

    assert content
    assert b"Whitfield" not in content
    assert b"%PDF" not in content


def test_crashed_export_resumes_from_its_checkpoint(
    practice, rendered_client_id, clock, monkeypatch
):
    render = Mock(side_effect=[SystemExit, b"%PDF"])
    monkeypatch.setattr(export_building, "render_record_pdf", render)
    with pytest.raises(SystemExit):
        run_tasks(practice.app, build_exports)

    run_attempts(practice.app, clock, 1)

    assert (get_export(practice)["status"], render.call_count) == ("ready", 2)


def test_client_changed_during_the_export_is_rendered_again(practice, rendered_client_id):
    practice.api.patch(f"/clients/{rendered_client_id}", json={"name": "Tom Ellwood"})

    run_tasks(practice.app, build_exports)

    path = f"clients/Tom Ellwood ({rendered_client_id[:8]})/record.pdf"
    pdf = PdfReader(io.BytesIO(download_archive(practice).read(path)))
    assert "Tom Ellwood" in pdf.pages[0].extract_text()


def test_client_deleted_during_the_export_is_omitted(practice, rendered_client_id, adapters):
    practice.api.delete(f"/clients/{rendered_client_id}")

    run_tasks(practice.app, build_exports)

    rows = read_csv(download_archive(practice), "clients.csv")
    assert [row["Name"] for row in rows] == ["Priya Shah"]
    assert rendered_client_id not in [path.name for path in list_stored_files(adapters)]


def test_export_fails_after_repeated_storage_errors(practice, adapters, clock):
    adapters.file_storage.put_object = Mock(side_effect=OSError)
    practice.api.post("/account/export")

    run_attempts(practice.app, clock, MAX_ATTEMPT_COUNT + 1)

    assert get_export(practice)["status"] == "failed"


def test_deleting_a_client_withdraws_a_finished_export_at_once(practice):
    client_id = create_client(practice)
    build_export(practice)

    practice.api.delete(f"/clients/{client_id}")

    assert get_export(practice) is None
    assert practice.api.get("/account/export/download").status_code == 404


def test_objects_of_a_withdrawn_export_are_deleted(practice, adapters):
    client_id = create_client(practice)
    build_export(practice)
    practice.api.delete(f"/clients/{client_id}")

    run_tasks(practice.app, purge_exports, delete_pending_files)

    assert list_stored_files(adapters) == []


def test_adding_a_client_keeps_a_finished_export(practice):
    build_export(practice)
    create_client(practice)

    run_tasks(practice.app, purge_exports, delete_pending_files)

    assert download_archive(practice).testzip() is None


def test_export_is_deleted_after_24_hours(practice, adapters, clock):
    build_export(practice)
    clock.set_now(DEFAULT_NOW + timedelta(hours=24))

    run_tasks(practice.app, purge_exports, delete_pending_files)

    assert (get_export(practice), list_stored_files(adapters)) == (None, [])


def test_new_export_replaces_a_finished_one(practice):
    build_export(practice)

    expected_id = practice.api.post("/account/export").json["id"]

    assert get_export(practice)["id"] == expected_id


def test_download_during_a_store_outage_is_reported_as_unavailable(practice, adapters):
    build_export(practice)
    adapters.file_storage.get_object = Mock(side_effect=OSError)

    response = practice.api.get("/account/export/download")

    assert (response.status_code, response.json["code"]) == (503, "file_store_unavailable")
