"""The application factory."""

from dataclasses import dataclass
from importlib import import_module
from importlib.util import find_spec

from apiflask import APIFlask
from flask import Response, current_app
from flask_jwt_extended import JWTManager
from sqlalchemy.exc import DBAPIError
from werkzeug.middleware.proxy_fix import ProxyFix

import handspan.clients.changes  # noqa: F401 (registers the session listeners)
from handspan.calendar_sync.provider import CalendarProvider
from handspan.core.clock import Clock
from handspan.core.config import Config
from handspan.core.database import build_database_settings, db
from handspan.core.error_responses import register_error_handlers
from handspan.core.formatting import TEMPLATE_FILTERS
from handspan.core.openapi import configure_openapi
from handspan.core.rate_limits import limiter
from handspan.core.request_limits import DepthLimitedJsonProvider, apply_body_limit
from handspan.mail.mailer import Mailer
from handspan.media.storage import FileStorage
from handspan.notifications.sockets import configure_sockets
from handspan.operations.request_log import register_request_log
from handspan.operations.response_headers import register_response_headers
from handspan.payments.processor import CardProcessor

FEATURE_PACKAGES = (
    "account_lifecycle",
    "accounts",
    "appointment_mail",
    "appointments",
    "booking",
    "calendar_sync",
    "client_import",
    "clients",
    "documents",
    "intake",
    "mail",
    "media",
    "notifications",
    "operations",
    "payments",
    "practice",
    "records",
    "scheduling",
    "soap_notes",
)


@dataclass
class Adapters:
    clock: Clock
    mailer: Mailer
    file_storage: FileStorage
    card_processor: CardProcessor | None
    calendar_provider: CalendarProvider


def create_app(config: Config, adapters: Adapters) -> APIFlask:
    app = APIFlask("handspan", title="Handspan", version="1", docs_path=None, spec_path=None)
    app.extensions.update(config=config, adapters=adapters)
    app.config.update(
        build_database_settings(config),
        SECRET_KEY=config.secret_key.get_secret_value(),
        # Tokens travel in a header, so they need no CSRF claim.
        JWT_COOKIE_CSRF_PROTECT=False,
        RATELIMIT_ENABLED=config.ratelimit_enabled,
        RATELIMIT_STORAGE_URI=config.redis_url,
    )
    app.jinja_env.filters.update(TEMPLATE_FILTERS)
    app.json = DepthLimitedJsonProvider(app)
    app.before_request(apply_body_limit)
    register_request_log(app)
    register_response_headers(app)
    app.after_request(_end_transaction)

    db.init_app(app)
    JWTManager(app)
    limiter.init_app(app)
    register_error_handlers(app)
    configure_openapi(app)
    for package in FEATURE_PACKAGES:
        _load_feature(app, f"handspan.{package}")
    configure_sockets(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=0
    )
    return app


def _load_feature(app: APIFlask, package: str) -> None:
    """Import the package's models and periodic tasks, and register its `routes.BLUEPRINTS`."""
    for module_name in (f"{package}.models", f"{package}.tasks"):
        if find_spec(module_name):
            import_module(module_name)
    if find_spec(f"{package}.routes"):
        for blueprint in import_module(f"{package}.routes").BLUEPRINTS:
            app.register_blueprint(blueprint)


def _end_transaction(response: Response) -> Response:
    """One request is one transaction. It commits before the response is sent, or not at all."""
    try:
        if response.status_code < 400:
            db.session.commit()
        else:
            db.session.rollback()
    except DBAPIError as error:
        # Flask applies no specific error handler to an exception from an after-request function.
        db.session.rollback()
        return current_app.make_response(current_app.handle_user_exception(error))
    return response
