import uuid

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.clients.models import Client
from handspan.clients.schemas import ClientResponse
from handspan.core.scope import get_or_404
from handspan.records.deletion import erase_client, summarize_client_deletion
from handspan.records.directory import load_directory_page
from handspan.records.feed import load_changes_page
from handspan.records.loading import load_client_record
from handspan.records.merging import merge_duplicate
from handspan.records.schemas import (
    ChangesPage,
    ChangesQuery,
    ClientDeletionSummary,
    ClientMerge,
    ClientRecord,
    DirectoryPage,
    DirectoryQuery,
)

blueprint = AuthenticatedBlueprint("records", __name__)
BLUEPRINTS = [blueprint]


@blueprint.get("/clients")
@blueprint.input(DirectoryQuery, location="query")
@blueprint.output(DirectoryPage)
def list_clients(query_data: DirectoryQuery) -> DirectoryPage:
    return load_directory_page(query_data.cursor)


@blueprint.get("/clients/<uuid:client_id>/record")
@blueprint.output(ClientRecord)
def get_client_record(client_id: uuid.UUID) -> ClientRecord:
    return load_client_record(client_id)


@blueprint.get("/changes")
@blueprint.input(ChangesQuery, location="query")
@blueprint.output(ChangesPage)
def list_changes(query_data: ChangesQuery) -> ChangesPage:
    return load_changes_page(query_data.cursor)


@blueprint.post("/clients/<uuid:client_id>/merge")
@blueprint.input(ClientMerge)
@blueprint.output(ClientResponse)
def merge_clients(client_id: uuid.UUID, json_data: ClientMerge) -> Client:
    client = get_or_404(Client, client_id)
    merge_duplicate(client, get_or_404(Client, json_data.duplicate_id))
    return client


@blueprint.get("/clients/<uuid:client_id>/deletion-summary")
@blueprint.output(ClientDeletionSummary)
def get_client_deletion_summary(client_id: uuid.UUID) -> ClientDeletionSummary:
    return summarize_client_deletion(client_id)


@blueprint.delete("/clients/<uuid:client_id>")
@blueprint.output({}, status_code=204)
def delete_client(client_id: uuid.UUID) -> None:
    erase_client(get_or_404(Client, client_id))
