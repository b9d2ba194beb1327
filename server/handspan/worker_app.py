"""The worker's application factory. It imports no routes, which would only occupy memory."""

from flask import Flask

from handspan.base_app import Adapters, configure_base_app, import_feature_modules
from handspan.core.config import Config
from handspan.notifications.socket_manager import configure_socket_manager


def create_worker_app(config: Config, adapters: Adapters) -> Flask:
    app = Flask("handspan")
    configure_base_app(app, config, adapters)
    configure_socket_manager(app, is_write_only=True)
    import_feature_modules("tasks")
    return app
