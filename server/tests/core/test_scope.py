import uuid

import pytest
from cryptography.exceptions import InvalidTag
from sqlalchemy import delete, func, select

from handspan.clients.models import Client
from handspan.core.database import db
from tests.support.factories import create_client


def test_select_omits_another_therapists_rows(practice, other_practice):
    create_client(other_practice)

    with practice.open():
        assert db.session.scalars(select(Client.id)).all() == []


def test_subquery_omits_another_therapists_rows(practice, other_practice):
    create_client(other_practice)

    with practice.open():
        assert db.session.scalar(select(select(func.count(Client.id)).scalar_subquery())) == 0


def test_bulk_delete_leaves_another_therapists_rows(practice, other_practice):
    create_client(other_practice)

    with practice.open():
        assert db.session.execute(delete(Client)).rowcount == 0


def test_no_row_is_visible_without_a_scope(app, practice):
    create_client(practice)

    with app.app_context():
        assert db.session.scalars(select(Client)).all() == []


def test_ciphertext_is_bound_to_its_row(practice):
    with practice.open():
        ciphertext = Client.name.encrypt(uuid.uuid4(), "Ann Lee")

        with pytest.raises(InvalidTag):
            Client.name.decrypt(uuid.uuid4(), ciphertext)


def test_ciphertext_is_bound_to_its_column(practice):
    row_id = uuid.uuid4()
    with practice.open():
        ciphertext = Client.name.encrypt(row_id, "Ann Lee")

        with pytest.raises(InvalidTag):
            Client.notes.decrypt(row_id, ciphertext)


def test_ciphertext_is_bound_to_its_therapist(practice, other_practice):
    row_id = uuid.uuid4()
    with practice.open():
        ciphertext = Client.name.encrypt(row_id, "Ann Lee")

    with other_practice.open(), pytest.raises(InvalidTag):
        Client.name.decrypt(row_id, ciphertext)
