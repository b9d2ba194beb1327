"""Six months of visits, today in progress, and three weeks of bookings."""

import itertools
import random
from datetime import date, datetime, time, timedelta

from sqlalchemy import select

from dev.seed.clients import CLIENT_NAMES, get_seeded_client
from handspan.accounts.practice_scope import get_therapist
from handspan.clients.models import Client
from handspan.core.clock import get_instant, get_local_date, get_now
from handspan.core.database import db
from handspan.scheduling.models import (
    Appointment,
    AppointmentSource,
    AppointmentStatus,
    BusyBlock,
    BusyBlockSource,
    Location,
    LocationType,
    Service,
)

_HISTORY_DAY_COUNT = 182
_FUTURE_DAY_COUNT = 21
_DAILY_START_TIMES = (time(9, 30), time(11, 15), time(14, 30), time(17))
_HOME_VISIT_START_TIME = time(14, 30)
# Today's clients are the first three. The last six have not been seen for three months.
_REGULAR_CLIENT_NAMES = CLIENT_NAMES[:34]


class _VisitBuilder:
    def __init__(self) -> None:
        self.zone = get_therapist().zone
        self.today = get_local_date(get_now(), self.zone)
        self.clients = {name: get_seeded_client(name) for name in CLIENT_NAMES}
        self.services = {service.name: service for service in db.session.scalars(select(Service))}
        self.locations = {
            location.type: location for location in db.session.scalars(select(Location)).unique()
        }

    def add_visit(
        self,
        client_name: str,
        service_name: str,
        location_type: LocationType,
        start: datetime,
        status: AppointmentStatus,
    ) -> None:
        client: Client = self.clients[client_name]
        service, location = self.services[service_name], self.locations[location_type]
        is_completed = status is AppointmentStatus.COMPLETED
        is_at_clinic = location_type is LocationType.CLINIC
        db.session.add(
            Appointment(
                client_id=client.id,
                service_id=service.id,
                service_name=service.name,
                price_pence=service.price_pence,
                location_id=location.id,
                location_name=location.name,
                location_type=location.type,
                travel_buffer_min=location.travel_buffer_min,
                start=start,
                end=start + timedelta(minutes=service.duration_min),
                status=status,
                source=AppointmentSource.APP,
                address=location.address if is_at_clinic else client.address,
                access_notes=None if is_at_clinic else client.access_notes,
                session_started_at=start if is_completed else None,
                session_elapsed_sec=service.duration_min * 60 if is_completed else 0,
                created_at=min(start, get_now()) - timedelta(days=7),
            )
        )


def seed_appointments() -> None:
    builder = _VisitBuilder()
    _seed_other_days(builder)
    _seed_today(builder)
    day_off = builder.today + timedelta(days=_FUTURE_DAY_COUNT + 3)
    db.session.add(
        BusyBlock(
            start=get_instant(day_off, builder.zone),
            end=get_instant(day_off + timedelta(days=2), builder.zone),
            source=BusyBlockSource.MANUAL,
            label="Myofascial release course",
        )
    )


def _seed_today(builder: _VisitBuilder) -> None:
    """Place the second visit at the next half hour, so that one visit is done and one is due."""
    local_now = get_now().astimezone(builder.zone)
    next_half_hour_min = (local_now.hour * 60 + local_now.minute) // 30 * 30 + 30
    start_min = min(max(next_half_hour_min, 8 * 60 + 30), 17 * 60)
    start = get_instant(builder.today, builder.zone, time(*divmod(start_min, 60)))
    clinic, booked = LocationType.CLINIC, AppointmentStatus.BOOKED
    earlier_start, later_start = start - timedelta(minutes=90), start + timedelta(hours=4)
    builder.add_visit(
        "Priya Nair", "Deep tissue", clinic, earlier_start, AppointmentStatus.COMPLETED
    )
    builder.add_visit("Tom Whitfield", "Sports massage", clinic, start, booked)
    builder.add_visit("Siobhán O’Neill", "Swedish", LocationType.HOME, later_start, booked)


def _seed_other_days(builder: _VisitBuilder) -> None:
    generator = random.Random(2)
    early_client_names = itertools.cycle(CLIENT_NAMES)
    recent_client_names = itertools.cycle(reversed(_REGULAR_CLIENT_NAMES))
    for day_offset in range(-_HISTORY_DAY_COUNT, _FUTURE_DAY_COUNT):
        day = builder.today + timedelta(days=day_offset)
        if day_offset == 0 or day.isoweekday() > 5:
            continue
        client_names = early_client_names if day_offset < -95 else recent_client_names
        visit_count = generator.randint(1, 3) if day_offset < 7 else 1
        for start_time in sorted(generator.sample(_DAILY_START_TIMES, visit_count)):
            client_name = next(client_names)
            is_home_visit = _is_home_visit(day, start_time)
            builder.add_visit(
                client_name,
                "Swedish" if is_home_visit else _get_usual_service_name(client_name),
                LocationType.HOME if is_home_visit else LocationType.CLINIC,
                get_instant(day, builder.zone, start_time),
                _choose_past_status(generator) if day_offset < 0 else AppointmentStatus.BOOKED,
            )


def _is_home_visit(day: date, start_time: time) -> bool:
    return start_time == _HOME_VISIT_START_TIME and day.isoweekday() in (3, 4)


def _get_usual_service_name(client_name: str) -> str:
    service_names = ("Deep tissue", "Sports massage", "Back, neck and shoulders", "Sports massage")
    return service_names[CLIENT_NAMES.index(client_name) % len(service_names)]


def _choose_past_status(generator: random.Random) -> AppointmentStatus:
    statuses = (AppointmentStatus.COMPLETED, AppointmentStatus.CANCELLED, AppointmentStatus.NO_SHOW)
    return generator.choices(statuses, weights=(94, 4, 2))[0]
