from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.accounts.practice_scope import get_therapist
from handspan.payments.processor import get_card_processor
from handspan.practice.account_settings import account_blueprint
from handspan.practice.schemas import Practice
from handspan.scheduling.catalog import load_locations, load_services
from handspan.scheduling.limits import load_limits
from handspan.soap_notes.phrases import load_phrases

blueprint = AuthenticatedBlueprint("practice", __name__)
BLUEPRINTS = [blueprint, account_blueprint]


@blueprint.get("/practice")
@blueprint.output(Practice)
def get_practice() -> dict[str, object]:
    return {
        "account": get_therapist(),
        "locations": load_locations(),
        "services": load_services(),
        "limits": load_limits(),
        "phrases": load_phrases(),
        "card_payments_enabled": get_card_processor() is not None,
    }
