"""The exclusion constraint, reached by writes that skip the availability check."""

import pytest
from sqlalchemy.exc import IntegrityError

from handspan.scheduling.models import AppointmentStatus
from tests.support.factories import create_appointment


@pytest.mark.parametrize(
    "status", [AppointmentStatus.BOOKED, AppointmentStatus.IN_SESSION, AppointmentStatus.COMPLETED]
)
def test_database_rejects_an_overlap_with_an_occupying_appointment(practice, status):
    create_appointment(practice, start="10:00", status=status)

    with pytest.raises(IntegrityError, match="ex_appointments_overlap"):
        create_appointment(practice, start="10:30")
