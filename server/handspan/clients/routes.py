from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.clients.editing import add_client
from handspan.clients.models import Client
from handspan.clients.schemas import ClientResponse, NewClient

blueprint = AuthenticatedBlueprint("clients", __name__)
BLUEPRINTS = [blueprint]


@blueprint.post("/clients")
@blueprint.input(NewClient)
@blueprint.output(ClientResponse, status_code=201)
def create_client(json_data: NewClient) -> Client:
    return add_client(json_data)
