"""The production entry point of the web server and the operator's commands."""

from handspan.app import create_app
from handspan.operations.migrations import configure_migrations
from handspan.production import create_production_app

app = create_production_app(create_app)
configure_migrations(app)
