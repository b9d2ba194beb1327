"""Creates and updates clients."""

from handspan.clients.matching import set_client_name
from handspan.clients.models import Client
from handspan.clients.schemas import NewClient
from handspan.core.database import db


def add_client(new_client: NewClient) -> Client:
    client = Client(**new_client.model_dump(exclude={"name"}))
    set_client_name(client, new_client.name)
    db.session.add(client)
    db.session.flush()
    return client
