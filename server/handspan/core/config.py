"""Settings, read from the environment. No secret has a default."""

import sys
from typing import Annotated, Literal

from flask import current_app
from pydantic import AfterValidator, Base64Bytes, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MASTER_KEY_BYTE_COUNT = 32
# gunicorn stops when a worker exits with this code. With 1, it would restart the worker for ever.
_BOOT_FAILURE_EXIT_CODE = 3


def _require_master_key_length(key: bytes) -> bytes:
    if len(key) != MASTER_KEY_BYTE_COUNT:
        raise ValueError(f"a master key must be {MASTER_KEY_BYTE_COUNT} bytes, base64-encoded")
    return key


MasterKey = Annotated[Base64Bytes, AfterValidator(_require_master_key_length)]


class Config(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))] = Field(
        pattern=r"^https?://[^/\s]+/?$"
    )
    secret_key: SecretStr = Field(min_length=32)
    master_key: MasterKey = Field(repr=False)
    previous_master_key: MasterKey | None = Field(default=None, repr=False)

    mail_sender: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    s3_endpoint_url: str
    s3_region: str = "eu-west-2"
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    card_processor: str | None = None
    trusted_proxy_count: int = Field(default=0, ge=0)
    ratelimit_enabled: bool = True
    password_hash_rounds: int = Field(default=12, ge=4, le=31)


def load_config() -> Config:
    """Read the environment, or exit with a message that names every unusable setting."""
    try:
        return Config()
    except ValidationError as error:
        problems = [
            f"  {str(detail['loc'][0]).upper()}: "
            + ("not set" if detail["type"] == "missing" else detail["msg"])
            for detail in error.errors()
        ]
        print("Handspan cannot start. Check these settings:", *problems, sep="\n", file=sys.stderr)
        sys.exit(_BOOT_FAILURE_EXIT_CODE)


def get_config() -> Config:
    config: Config = current_app.extensions["config"]
    return config
