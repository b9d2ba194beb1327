import pytest
from sqlalchemy import select

from dev.seed.accounts import seed_sample_practice
from handspan.core.database import db
from handspan.scheduling.models import Appointment, AppointmentStatus
from tests.support.media import upload_file
from tests.support.practice import create_empty_practice


@pytest.fixture
def sample_practice(app):
    """The seeded practice, with an attached file, queued mail and a stored idempotent response."""
    practice = create_empty_practice(app)
    with practice.open():
        seed_sample_practice()
        client_id = db.session.scalar(
            select(Appointment.client_id).where(Appointment.status == AppointmentStatus.BOOKED)
        )
    headers = {"Idempotency-Key": "key"}
    assert upload_file(practice, clientId=str(client_id), headers=headers).status_code == 201
    response = practice.api.post(
        "/intake-forms", json={"clientId": str(client_id)}, headers=headers
    )
    assert response.status_code == 201
    return practice
