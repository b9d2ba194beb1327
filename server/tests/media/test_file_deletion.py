from datetime import timedelta

from handspan.media.tasks import delete_pending_files
from tests.support.media import list_stored_objects, raise_store_outage, upload_file
from tests.support.times import DEFAULT_NOW

TOMORROW = DEFAULT_NOW + timedelta(days=1)


def run_deletion_task(app, now=DEFAULT_NOW):
    app.extensions["adapters"].clock.set_now(now)
    with app.app_context():
        delete_pending_files()


def test_deleted_file_is_not_found_at_once(practice):
    path = f"/media/{upload_file(practice).json['id']}"

    practice.api.delete(path)

    assert practice.api.get(path).status_code == 404


def test_task_removes_only_the_deleted_file(app, practice, adapters):
    kept_path = f"/media/{upload_file(practice).json['id']}"
    practice.api.delete(f"/media/{upload_file(practice).json['id']}")

    run_deletion_task(app, TOMORROW)

    assert len(list_stored_objects(adapters)) == 1
    assert practice.api.get(kept_path).status_code == 200


def test_deleting_a_client_removes_their_objects(app, practice, adapters):
    practice.api.delete(f"/clients/{upload_file(practice).json['clientId']}")

    run_deletion_task(app)

    assert list_stored_objects(adapters) == []


def test_deletion_is_retried_after_a_store_outage(app, practice, adapters, monkeypatch):
    practice.api.delete(f"/media/{upload_file(practice).json['id']}")
    monkeypatch.setattr(adapters.file_storage, "delete_objects", raise_store_outage)
    run_deletion_task(app)
    monkeypatch.undo()

    run_deletion_task(app, TOMORROW)

    assert list_stored_objects(adapters) == []


def test_object_of_a_failed_upload_is_removed(app, practice, adapters):
    put_object = adapters.file_storage.put_object
    adapters.file_storage.put_object = lambda *arguments: raise_store_outage(put_object(*arguments))
    upload_file(practice)

    run_deletion_task(app, TOMORROW)

    assert list_stored_objects(adapters) == []
