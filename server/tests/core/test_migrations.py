import os

import flask_migrate
import pytest

from dev.app import create_dev_app
from dev.config import build_dev_config
from dev.databases import build_database_url, create_database_if_missing, drop_database
from dev.seed.accounts import seed_sample_practice
from tests.support.practice import create_empty_practice

FIRST_RELEASED_REVISION = "0003"


@pytest.fixture
def released_app(config, tmp_path):
    database_url = build_database_url(config.database_url, f"handspan_upgrade_{os.getpid()}")
    create_database_if_missing(database_url)
    app = create_dev_app(build_dev_config(database_url=database_url), tmp_path)
    with app.app_context():
        flask_migrate.upgrade(revision=FIRST_RELEASED_REVISION)
    yield app
    drop_database(database_url)


def test_upgrade_from_the_first_release_keeps_every_record(released_app):
    practice = create_empty_practice(released_app)
    with practice.open():
        seed_sample_practice()
    expected_records = practice.api.get("/changes?cursor=0").json["items"]

    with released_app.app_context():
        flask_migrate.upgrade()

    assert expected_records
    assert practice.api.get("/changes?cursor=0").json["items"] == expected_records
