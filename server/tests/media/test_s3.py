"""The production adapter, against an S3-compatible server on loopback."""

import socket
import uuid

import boto3
import pytest
from moto.server import ThreadedMotoServer

from dev.config import build_dev_config
from handspan.media import s3
from handspan.media.s3 import S3FileStorage
from tests.support.media import PDF_TEXT, read_first_page, upload_file

pytestmark = pytest.mark.xdist_group("s3")


@pytest.fixture(scope="module")
def endpoint_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def storage(endpoint_url):
    bucket = uuid.uuid4().hex
    credentials = {"aws_access_key_id": "test", "aws_secret_access_key": "test"}
    boto3.client("s3", "us-east-1", endpoint_url=endpoint_url, **credentials).create_bucket(
        Bucket=bucket
    )
    return S3FileStorage(build_dev_config(s3_endpoint_url=endpoint_url, s3_bucket=bucket))


@pytest.fixture
def unresponsive_url():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"


def test_uploaded_file_downloads_from_s3(practice, adapters, storage):
    adapters.file_storage = storage

    file_id = upload_file(practice).json["id"]

    assert read_first_page(practice.api.get(f"/media/{file_id}").data).extract_text() == PDF_TEXT


def test_deleted_object_raises_os_error(storage):
    storage.put_object("a/1", b"content")

    storage.delete_objects("a/")

    with pytest.raises(OSError, match="NoSuchKey"):
        storage.get_object("a/1")


def test_object_is_streamed_in_chunks(storage):
    storage.put_object("a/1", b"content")

    assert list(storage.stream_object("a/1", 3)) == [b"con", b"ten", b"t"]


def test_deletion_keeps_objects_under_another_prefix(storage):
    storage.put_object("b/1", b"content")

    storage.delete_objects("a/")

    assert storage.get_object("b/1") == b"content"


def test_unresponsive_store_raises_os_error(unresponsive_url, monkeypatch):
    monkeypatch.setattr(s3, "READ_TIMEOUT_SECONDS", 0.05)
    monkeypatch.setattr(s3, "MAX_ATTEMPT_COUNT", 1)
    storage = S3FileStorage(build_dev_config(s3_endpoint_url=unresponsive_url))

    with pytest.raises(OSError, match="timeout"):
        storage.get_object("a/1")
