import pytest

from tests.support.factories import create_client
from tests.support.intake import create_form


@pytest.fixture
def client_id(practice):
    return create_client(practice, email="tom@example.com")


@pytest.fixture
def form(practice, client_id):
    return create_form(practice, client_id)
