import gc
import os

import flask_migrate
import psycopg
import pytest
from sqlalchemy import delete, event

from dev.app import create_dev_app, create_stand_ins
from dev.config import build_dev_config
from dev.databases import build_database_url, create_database_if_missing, drop_database
from handspan.accounts.models import Therapist
from handspan.core.database import db
from handspan.media.models import PendingFileDeletion
from tests.support.practice import create_practice
from tests.support.times import DEFAULT_NOW


@pytest.fixture(scope="session")
def config():
    base_url = build_dev_config().database_url
    database_name = f"handspan_test_{os.getpid()}"
    database_url = build_database_url(base_url, database_name)
    create_database_if_missing(database_url)
    with psycopg.connect(database_url) as connection:
        # This database need not survive a crash of PostgreSQL, so no commit waits for the disk.
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
    yield build_dev_config(
        database_url=database_url, public_url="http://localhost", ratelimit_enabled=False
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def migrated_app(config, tmp_path_factory):
    app = create_dev_app(config, tmp_path_factory.mktemp("stand-ins"))
    with app.app_context():
        flask_migrate.upgrade()
    # Otherwise every full collection traverses all imported modules and collected tests.
    gc.freeze()
    return app


@pytest.fixture
def app(migrated_app, tmp_path):
    """The application, with new stand-ins, the clock at DEFAULT_NOW and an empty database."""
    migrated_app.extensions["adapters"] = create_stand_ins(tmp_path / "stand-ins")
    migrated_app.extensions["adapters"].clock.set_now(DEFAULT_NOW)
    yield migrated_app
    with migrated_app.app_context():
        db.session.execute(delete(Therapist))
        db.session.execute(delete(PendingFileDeletion))
        db.session.commit()


@pytest.fixture
def adapters(app):
    return app.extensions["adapters"]


@pytest.fixture
def clock(adapters):
    return adapters.clock


@pytest.fixture
def anonymous_api(app):
    return app.test_client()


@pytest.fixture
def practice(app):
    return create_practice(app)


@pytest.fixture
def other_practice(app):
    return create_practice(app, display_name="Sam Rivers")


@pytest.fixture
def statements(app):
    """The SQL statements that have run. Call `clear()` before the action under test."""
    executed_statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        executed_statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    yield executed_statements
    event.remove(engine, "before_cursor_execute", record_statement)
