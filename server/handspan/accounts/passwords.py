"""Password hashing. bcrypt blocks gevent's event loop, so it runs in the thread pool."""

from typing import Annotated

from gevent import get_hub
from passlib.hash import bcrypt_sha256
from pydantic import StringConstraints

from handspan.core.config import get_config
from handspan.core.schemas import NoNul

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256

Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH), NoNul]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH), NoNul
]


def hash_password(password: str) -> str:
    hasher = bcrypt_sha256.using(rounds=get_config().password_hash_rounds)  # type: ignore[no-untyped-call]
    return str(get_hub().threadpool.apply(hasher.hash, (password,)))


def verify_password(password: str, password_hash: str) -> bool:
    return bool(get_hub().threadpool.apply(bcrypt_sha256.verify, (password, password_hash)))
