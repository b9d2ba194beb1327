from flask import Blueprint
from sqlalchemy import select

from handspan.core.database import db
from handspan.operations.commands import commands_blueprint

blueprint = Blueprint("operations", __name__)
BLUEPRINTS = [blueprint, commands_blueprint]


@blueprint.get("/health")
def get_health() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
def get_readiness() -> dict[str, str]:
    """Check PostgreSQL only: requests succeed while Redis or the SMTP server is unavailable."""
    db.session.execute(select(1))
    return {"status": "ready"}
