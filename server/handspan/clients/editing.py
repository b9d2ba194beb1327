"""Creates and updates clients."""

from handspan.clients.matching import set_client_name
from handspan.clients.models import Client
from handspan.clients.schemas import ClientPatch, NewClient
from handspan.core.clock import get_now
from handspan.core.database import db


def add_client(new_client: NewClient) -> Client:
    client = Client(**new_client.model_dump(exclude={"name"}))
    set_client_name(client, new_client.name)
    db.session.add(client)
    db.session.flush()
    return client


def apply_client_patch(client: Client, patch: ClientPatch) -> None:
    details = patch.model_dump(exclude_unset=True, exclude={"name", "archived"})
    for field_name, value in details.items():
        setattr(client, field_name, value)
    if "name" in patch.model_fields_set:
        set_client_name(client, patch.name)
    if "archived" in patch.model_fields_set:
        client.archived_at = (client.archived_at or get_now()) if patch.archived else None
