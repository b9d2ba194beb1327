from typing import Annotated

from pydantic import StringConstraints

from handspan.accounts.passwords import Password
from handspan.core.schemas import NoNul, Schema


class Credentials(Schema):
    email: Annotated[
        str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=320), NoNul
    ]
    password: Password


class SessionToken(Schema):
    token: str
