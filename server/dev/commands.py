"""Flask commands that the npm scripts call."""

import json
import os
from pathlib import Path

import click
import flask_migrate
import psycopg
import redis
from flask import Blueprint, current_app

from dev.config import build_dev_config, get_data_directory
from dev.databases import build_database_url, create_database_if_missing, drop_database
from dev.seed.accounts import seed_accounts
from handspan.app import create_app
from handspan.core.config import get_config
from handspan.operations.migrations import configure_migrations

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

blueprint = Blueprint("dev_commands", __name__, cli_group="dev")


@blueprint.cli.command("prepare")
@click.option("--reset", is_flag=True, help="Delete the database and the stand-ins' state first.")
@click.option("--seed/--no-seed", default=True, help="Add the sample accounts if they are missing.")
def prepare_database(reset: bool, seed: bool) -> None:
    """Create and migrate the database at DATABASE_URL."""
    config = get_config()
    try:
        redis.Redis.from_url(config.redis_url).ping()
        if reset:
            drop_database(config.database_url)
            _delete_files(get_data_directory(config))
        create_database_if_missing(config.database_url)
    except redis.ConnectionError as error:
        raise click.ClickException("Redis is unreachable: start it, or set REDIS_URL.") from error
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        raise click.ClickException(
            f"PostgreSQL is unusable: start it, or set DATABASE_URL ({reason})"
        ) from error
    flask_migrate.upgrade()
    if seed:
        seed_accounts()


def _delete_files(directory: Path) -> None:
    for path in list(directory.rglob("*")):
        if path.is_file():
            path.unlink()


@blueprint.cli.command("openapi")
@click.option("--check", is_flag=True, help="Fail if the file is out of date; write nothing.")
def write_openapi(check: bool) -> None:
    """Write openapi.json."""
    spec = current_app.spec  # type: ignore[attr-defined]
    document = json.dumps(spec, indent=2, sort_keys=True, ensure_ascii=False) + "\n"
    if not check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise click.ClickException("openapi.json is out of date: run `npm run generate`.")


@blueprint.cli.command("check-migrations")
def check_migrations() -> None:
    """Fail if the models differ from what the migrations create. It uses a temporary database."""
    database_url = build_database_url(get_config().database_url, f"handspan_check_{os.getpid()}")
    create_database_if_missing(database_url)
    try:
        config = build_dev_config(database_url=database_url)
        app = create_app(config, current_app.extensions["adapters"])
        configure_migrations(app)
        with app.app_context():
            flask_migrate.upgrade()
            flask_migrate.check()
    finally:
        drop_database(database_url)
