import uuid

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.clients.editing import add_client, apply_client_patch
from handspan.clients.models import Alert, Client
from handspan.clients.schemas import (
    AlertPatch,
    AlertResponse,
    ClientPatch,
    ClientResponse,
    NewAlert,
    NewClient,
)
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.scope import get_or_404

blueprint = AuthenticatedBlueprint("clients", __name__)
BLUEPRINTS = [blueprint]


@blueprint.post("/clients")
@blueprint.input(NewClient)
@blueprint.output(ClientResponse, status_code=201)
def create_client(json_data: NewClient) -> Client:
    return add_client(json_data)


@blueprint.get("/clients/<uuid:client_id>")
@blueprint.output(ClientResponse)
def get_client(client_id: uuid.UUID) -> Client:
    return get_or_404(Client, client_id)


@blueprint.patch("/clients/<uuid:client_id>")
@blueprint.input(ClientPatch)
@blueprint.output(ClientResponse)
def update_client(client_id: uuid.UUID, json_data: ClientPatch) -> Client:
    client = get_or_404(Client, client_id)
    apply_client_patch(client, json_data)
    return client


@blueprint.post("/alerts")
@blueprint.input(NewAlert)
@blueprint.output(AlertResponse, status_code=201)
def create_alert(json_data: NewAlert) -> Alert:
    get_or_404(Client, json_data.client_id)
    alert = Alert(**json_data.model_dump())
    db.session.add(alert)
    db.session.flush()
    return alert


@blueprint.patch("/alerts/<uuid:alert_id>")
@blueprint.input(AlertPatch)
@blueprint.output(AlertResponse)
def update_alert(alert_id: uuid.UUID, json_data: AlertPatch) -> Alert:
    alert = get_or_404(Alert, alert_id)
    json_data.apply_to(alert)
    return alert


@blueprint.post("/alerts/<uuid:alert_id>/resolve")
@blueprint.output(AlertResponse)
def resolve_alert(alert_id: uuid.UUID) -> Alert:
    alert = get_or_404(Alert, alert_id)
    alert.resolved_at = alert.resolved_at or get_now()
    return alert


@blueprint.post("/alerts/<uuid:alert_id>/reopen")
@blueprint.output(AlertResponse)
def reopen_alert(alert_id: uuid.UUID) -> Alert:
    alert = get_or_404(Alert, alert_id)
    alert.resolved_at = None
    return alert
