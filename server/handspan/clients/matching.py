"""Finds clients by name, ignoring case, accents and the kind of apostrophe."""

import re
import unicodedata

from sqlalchemy import bindparam, select

from handspan.clients.models import Client
from handspan.core.database import db
from handspan.core.scope import get_scope

_APOSTROPHES = re.compile("[\u2018\u2019\u02bc\u00b4`]")
_COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")
# These letters have no Unicode decomposition into a base letter and an accent.
_STROKED_LETTERS = str.maketrans("łøđ", "lod")
_NAME_HASH_QUERY = (
    select(Client).where(Client.name_hash == bindparam("name_hash")).order_by(Client.created_at)
)


def normalize_name(name: str) -> str:
    decomposed_name = unicodedata.normalize("NFKD", _APOSTROPHES.sub("'", name)).casefold()
    return " ".join(_COMBINING_ACCENTS.sub("", decomposed_name).translate(_STROKED_LETTERS).split())


def compute_name_hash(name: str) -> bytes:
    return get_scope().cipher.compute_hash(normalize_name(name))


def set_client_name(client: Client, name: str) -> None:
    client.name = name
    client.name_hash = compute_name_hash(name)


def find_clients_by_name(name: str) -> list[Client]:
    return list(db.session.scalars(_NAME_HASH_QUERY, {"name_hash": compute_name_hash(name)}))
