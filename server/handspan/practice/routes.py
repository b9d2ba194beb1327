from sqlalchemy import select

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.accounts.practice_scope import get_therapist
from handspan.core.database import db
from handspan.payments.processor import get_card_processor
from handspan.practice.account_settings import account_blueprint
from handspan.practice.schemas import Practice
from handspan.scheduling.limits import load_limits
from handspan.scheduling.models import Location, Service
from handspan.soap_notes.phrases import load_phrases

blueprint = AuthenticatedBlueprint("practice", __name__)
BLUEPRINTS = [blueprint, account_blueprint]


@blueprint.get("/practice")
@blueprint.output(Practice)
def get_practice() -> dict[str, object]:
    locations = db.session.scalars(select(Location).order_by(Location.created_at, Location.name))
    services = db.session.scalars(select(Service).order_by(Service.created_at, Service.name))
    return {
        "account": get_therapist(),
        "locations": locations.unique().all(),
        "services": services.all(),
        "limits": load_limits(),
        "phrases": load_phrases(),
        "card_payments_enabled": get_card_processor() is not None,
    }
