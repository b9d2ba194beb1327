from handspan.accounts.authentication import get_session_id
from handspan.accounts.models import AuthSession
from handspan.accounts.revocation import revoke_sessions
from handspan.accounts.schemas import Credentials, SessionToken
from handspan.accounts.sessions import create_session
from handspan.core.blueprints import JsonBlueprint
from handspan.core.rate_limits import limiter

auth_blueprint = JsonBlueprint("auth", __name__, url_prefix="/auth")
BLUEPRINTS = [auth_blueprint]


@auth_blueprint.post("/sign-in")
@limiter.limit("10 per 5 minutes")
@auth_blueprint.input(Credentials)
@auth_blueprint.output(SessionToken)
def sign_in(json_data: Credentials) -> SessionToken:
    return SessionToken(token=create_session(json_data.email, json_data.password))


@auth_blueprint.post("/sign-out")
@auth_blueprint.output({}, status_code=204)
def sign_out() -> None:
    revoke_sessions(AuthSession.id == get_session_id())
