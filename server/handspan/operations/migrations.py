"""The `flask db` commands. Entry points add them, so that the worker does not load Alembic."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate

from handspan.core.database import db

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


def configure_migrations(app: Flask) -> None:
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
