"""Finds a row whose client already exists: the same name, and no detail that conflicts."""

from datetime import date
from itertools import product

from sqlalchemy import ARRAY, LargeBinary, any_, literal, select

from handspan.clients.models import Client
from handspan.core.database import db

Details = tuple[str | None, str | None, date | None]
_ANY_VALUE = object()


class DuplicateIndex:
    """A lookup takes constant time, however many clients share a name."""

    def __init__(self) -> None:
        self._descriptions: dict[tuple[object, ...], str] = {}

    def add_client(self, name_hash: bytes, details: Details, description: str) -> None:
        for pattern in product(*((value, _ANY_VALUE) for value in details)):
            self._descriptions.setdefault((name_hash, *pattern), description)

    def find_description(self, name_hash: bytes, details: Details) -> str | None:
        """A missing detail matches any stored one; a present one matches itself or none."""
        patterns = product(
            *((_ANY_VALUE,) if value is None else (value, None) for value in details)
        )
        matches = (self._descriptions.get((name_hash, *pattern)) for pattern in patterns)
        return next(filter(None, matches), None)


def load_duplicate_index(name_hashes: set[bytes]) -> DuplicateIndex:
    index = DuplicateIndex()
    query = select(
        Client.id,
        Client.name_hash,
        Client.email_enc,
        Client.phone_enc,
        Client.dob_enc,
        Client.archived_at,
    ).where(Client.name_hash == any_(literal(list(name_hashes), ARRAY(LargeBinary))))
    for row in db.session.execute(query):
        details = (
            Client.email.decrypt(row.id, row.email_enc),
            Client.phone.decrypt(row.id, row.phone_enc),
            Client.dob.decrypt(row.id, row.dob_enc),
        )
        list_name = "archived clients" if row.archived_at else "clients"
        index.add_client(row.name_hash, details, f"Already in your {list_name}.")
    return index
