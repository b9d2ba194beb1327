import pytest

from tests.support.factories import create_appointment


@pytest.fixture
def appointment_id(practice):
    return create_appointment(practice)
