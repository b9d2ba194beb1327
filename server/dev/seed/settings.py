from datetime import time

from handspan.accounts.practice_scope import get_therapist
from handspan.core.database import db
from handspan.scheduling.models import Location, LocationType, OpeningHours, Service, WellbeingLimit

CLINIC_ADDRESS = "14 Walcot Street, Bath BA1 5BD"


def seed_settings() -> None:
    therapist = get_therapist()
    therapist.practice_name = "Maya Ellis Massage"
    therapist.phone = "+447700900001"
    therapist.address = CLINIC_ADDRESS
    therapist.qualifications = "Level 4 Diploma in Sports Massage Therapy"
    therapist.membership_number = "FHT 204816"
    db.session.add_all(
        [
            Location(
                name="Walcot Clinic",
                type=LocationType.CLINIC,
                address=CLINIC_ADDRESS,
                travel_buffer_min=0,
                opening_hours=[
                    *_build_hours(range(1, 6), time(8, 30), time(13)),
                    *_build_hours(range(1, 6), time(14), time(18, 30)),
                    *_build_hours(range(6, 7), time(9), time(13)),
                ],
            ),
            Location(
                name="Home visit",
                type=LocationType.HOME,
                travel_buffer_min=30,
                opening_hours=_build_hours(range(2, 6), time(13), time(18)),
            ),
            Service(name="Sports massage", duration_min=60, price_pence=5500),
            Service(name="Deep tissue", duration_min=60, price_pence=5500),
            Service(name="Swedish", duration_min=90, price_pence=7500),
            Service(name="Back, neck and shoulders", duration_min=30, price_pence=3500),
            WellbeingLimit(
                max_appointments_per_day=5,
                max_minutes_per_day=300,
                min_break_min=15,
                max_days_per_week=6,
            ),
        ]
    )


def _build_hours(weekdays: range, start: time, end: time) -> list[OpeningHours]:
    return [OpeningHours(weekday=weekday, start=start, end=end) for weekday in weekdays]
