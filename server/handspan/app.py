"""The web application's factory."""

from apiflask import APIFlask
from flask import Response, current_app
from flask_jwt_extended import JWTManager
from sqlalchemy.exc import DBAPIError
from werkzeug.middleware.proxy_fix import ProxyFix

from handspan.base_app import Adapters, configure_base_app, import_feature_modules
from handspan.core.config import Config
from handspan.core.database import db
from handspan.core.error_responses import register_error_handlers
from handspan.core.openapi import configure_openapi
from handspan.core.rate_limits import limiter
from handspan.core.request_limits import DepthLimitedJsonProvider, apply_body_limit
from handspan.notifications.sockets import configure_sockets
from handspan.operations.request_log import register_request_log
from handspan.operations.response_headers import register_response_headers


def create_app(config: Config, adapters: Adapters) -> APIFlask:
    app = APIFlask("handspan", title="Handspan", version="1", docs_path=None, spec_path=None)
    configure_base_app(app, config, adapters)
    app.config.update(
        SECRET_KEY=config.secret_key.get_secret_value(),
        # Tokens travel in a header, so they need no CSRF claim.
        JWT_COOKIE_CSRF_PROTECT=False,
        RATELIMIT_ENABLED=config.ratelimit_enabled,
        RATELIMIT_STORAGE_URI=config.redis_url,
    )
    app.json = DepthLimitedJsonProvider(app)
    app.before_request(apply_body_limit)
    register_request_log(app)
    register_response_headers(app)
    app.after_request(_end_transaction)

    JWTManager(app)
    limiter.init_app(app)
    register_error_handlers(app)
    configure_openapi(app)
    for routes in import_feature_modules("routes"):
        for blueprint in routes.BLUEPRINTS:
            app.register_blueprint(blueprint)
    configure_sockets(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=0
    )
    return app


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
