from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.accounts.models import Therapist
from handspan.accounts.practice_scope import get_therapist
from handspan.core.database import db
from handspan.core.errors import InvalidInputError
from handspan.payments.processor import get_card_processor
from handspan.practice.schemas import Account, AccountUpdate, Practice
from handspan.scheduling.catalog import load_locations, load_services
from handspan.scheduling.limits import load_limits
from handspan.soap_notes.phrases import load_phrases

blueprint = AuthenticatedBlueprint("practice", __name__)
BLUEPRINTS = [blueprint]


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


@blueprint.get("/account")
@blueprint.output(Account)
def get_account() -> Therapist:
    return get_therapist()


@blueprint.patch("/account")
@blueprint.input(AccountUpdate)
@blueprint.output(Account)
def update_account(json_data: AccountUpdate) -> Therapist:
    therapist = get_therapist()
    json_data.apply_to(therapist)
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise InvalidInputError({"bookingSlug": "That link is taken. Try another."}) from error
    return therapist
