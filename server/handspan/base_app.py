"""What the web application and the worker's share: adapters, database, models and templates."""

from dataclasses import dataclass
from importlib import import_module
from importlib.util import find_spec
from pathlib import Path
from types import ModuleType

from flask import Flask
from jinja2 import FileSystemLoader

import handspan.clients.changes  # noqa: F401 (registers the session listeners)
from handspan.calendar_sync.provider import CalendarProvider
from handspan.core.clock import Clock
from handspan.core.config import Config
from handspan.core.database import build_database_settings, db
from handspan.core.formatting import TEMPLATE_FILTERS
from handspan.mail.mailer import Mailer
from handspan.media.storage import FileStorage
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


def configure_base_app(app: Flask, config: Config, adapters: Adapters) -> None:
    app.extensions.update(config=config, adapters=adapters)
    app.config.update(build_database_settings(config))
    db.init_app(app)
    import_feature_modules("models")
    app.jinja_env.filters.update(TEMPLATE_FILTERS)
    app.jinja_loader = FileSystemLoader(
        [Path(app.root_path, package, "templates") for package in ("", *FEATURE_PACKAGES)]
    )


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import the module of this name from each feature package that has one."""
    qualified_names = [f"handspan.{package}.{module_name}" for package in FEATURE_PACKAGES]
    return [import_module(name) for name in qualified_names if find_spec(name)]
