"""Builds the application with stand-ins in place of the external services."""

from pathlib import Path

from apiflask import APIFlask
from flask import Response, request

from dev import calendar_provider, card_processor, commands, mailbox, routes
from dev.clock import SettableClock
from dev.config import build_dev_config, get_data_directory
from dev.file_storage import DirectoryFileStorage
from handspan.app import create_app
from handspan.base_app import Adapters
from handspan.core.config import Config
from handspan.operations.migrations import configure_migrations


def create_stand_ins(data_directory: Path) -> Adapters:
    data_directory.mkdir(parents=True, exist_ok=True)
    return Adapters(
        clock=SettableClock(data_directory),
        mailer=mailbox.DirectoryMailer(data_directory),
        file_storage=DirectoryFileStorage(data_directory),
        card_processor=card_processor.StandInCardProcessor(data_directory),
        calendar_provider=calendar_provider.create_dev_calendar_provider(data_directory),
    )


def create_dev_app(config: Config | None = None, data_directory: Path | None = None) -> APIFlask:
    config = config or build_dev_config()
    app = create_app(config, create_stand_ins(data_directory or get_data_directory(config)))
    configure_migrations(app)
    for module in (routes, commands, mailbox, card_processor, calendar_provider):
        app.register_blueprint(module.blueprint)
    app.after_request(_relax_content_policy)
    return app


def _relax_content_policy(response: Response) -> Response:
    """Let the preview frame the pages under /dev, and the inbox show e-mail's inline styles."""
    if request.path.startswith("/dev/"):
        response.headers.setdefault(
            "Content-Security-Policy", "default-src 'self'; style-src 'self' 'unsafe-inline'"
        )
    return response
