"""The file store, on any S3-compatible service."""

from collections.abc import Iterator
from contextlib import closing, contextmanager

import boto3
import botocore.config
from botocore.exceptions import BotoCoreError, ClientError

from handspan.core.config import Config

CONNECT_TIMEOUT_SECONDS = 2
READ_TIMEOUT_SECONDS = 5
MAX_ATTEMPT_COUNT = 2


class S3FileStorage:
    def __init__(self, config: Config) -> None:
        self._bucket = config.s3_bucket
        # With explicit credentials, boto3 never queries an instance metadata address.
        self._client = boto3.client(
            "s3",
            endpoint_url=config.s3_endpoint_url,
            region_name=config.s3_region,
            aws_access_key_id=config.s3_access_key_id,
            aws_secret_access_key=config.s3_secret_access_key.get_secret_value(),
            config=botocore.config.Config(
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                read_timeout=READ_TIMEOUT_SECONDS,
                retries={"mode": "standard", "total_max_attempts": MAX_ATTEMPT_COUNT},
                # Not every S3-compatible service accepts the optional checksum headers.
                request_checksum_calculation="when_required",
            ),
        )

    def put_object(self, key: str, content: bytes) -> None:
        with _convert_errors(key):
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def get_object(self, key: str) -> bytes:
        with _convert_errors(key):
            return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()

    def stream_object(self, key: str, chunk_byte_count: int) -> Iterator[bytes]:
        with _convert_errors(key):
            body = self._client.get_object(Bucket=self._bucket, Key=key)["Body"]
            with closing(body):
                yield from body.iter_chunks(chunk_byte_count)

    def delete_objects(self, key_prefix: str) -> None:
        with _convert_errors(key_prefix):
            paginator = self._client.get_paginator("list_objects_v2")
            for page in paginator.paginate(Bucket=self._bucket, Prefix=key_prefix):
                for item in page.get("Contents", []):
                    self._client.delete_object(Bucket=self._bucket, Key=item["Key"])


@contextmanager
def _convert_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise OSError(f"S3 request for key {key} failed: {error}") from error
