"""Development settings. The keys here protect only sample data."""

import base64
import os
from pathlib import Path

from sqlalchemy import make_url

from handspan.core.config import Config

_DATA_ROOT_DIRECTORY = Path(__file__).parent.parent / ".dev-data"


def build_dev_config(**overrides: object) -> Config:
    settings: dict[str, object] = {
        "database_url": os.environ.get("DATABASE_URL", "postgresql:///handspan_dev"),
        "redis_url": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
        "public_url": os.environ.get(
            "PUBLIC_URL", f"http://127.0.0.1:{os.environ.get('SERVER_PORT', '8000')}"
        ),
        "secret_key": "development-only-secret-key-000000",
        "master_key": base64.b64encode(b"development-only-master-key-0000"),
        "mail_sender": "mail@handspan.example",
        "smtp_host": "127.0.0.1",
        "s3_endpoint_url": "http://127.0.0.1",
        "s3_bucket": "handspan",
        "s3_access_key_id": "unused",
        "s3_secret_access_key": "unused",
        "ratelimit_enabled": os.environ.get("RATELIMIT_ENABLED") == "true",
        "password_hash_rounds": 4,
    }
    return Config(**settings | overrides)  # type: ignore[arg-type]


def get_data_directory(config: Config) -> Path:
    """Return the directory in which the stand-ins keep the state for this database."""
    return _DATA_ROOT_DIRECTORY / str(make_url(config.database_url).database)
