"""Compares the availability rules with a brute-force model that works on sets of minutes."""

import uuid
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from handspan.core.database import db
from handspan.scheduling.availability import SlotRequest, find_violations, list_free_slots
from handspan.scheduling.models import (
    Appointment,
    AppointmentSource,
    AppointmentStatus,
    BusyBlock,
    BusyBlockSource,
    Location,
    LocationType,
    OpeningHours,
    Service,
    WellbeingLimit,
)
from tests.support.factories import create_client
from tests.support.times import LONDON

DAY_COUNT = 6
DAY_MIN = 24 * 60
# Each range crosses from Sunday to Monday; the second and third also cross a clock change.
FIRST_DATES = (date(2027, 1, 14), date(2027, 3, 25), date(2027, 10, 28))
OCCUPYING = (AppointmentStatus.BOOKED, AppointmentStatus.COMPLETED)


@dataclass
class Visit:
    start_min: int
    duration_min: int
    location_type: LocationType
    buffer_min: int
    status: AppointmentStatus

    def get_minutes(self, gap_min=0):
        return set(range(self.start_min - gap_min, self.start_min + self.duration_min + gap_min))

    def get_travel_min(self):
        return 0 if self.location_type is LocationType.CLINIC else self.buffer_min


@dataclass
class Scenario:
    """Times are elapsed minutes since local midnight on `first_date`."""

    first_date: date
    now_min: int
    is_public: bool
    requested: Visit
    opening_times: list[tuple[time, time]]
    visits: list[Visit]
    blocks: list[Visit]
    limits: dict[str, int | None]

    def get_instant(self, minute):
        origin = datetime.combine(self.first_date, time.min, LONDON).astimezone(UTC)
        return origin + timedelta(minutes=minute)

    def get_date(self, minute):
        return self.get_instant(minute).astimezone(LONDON).date()

    def get_minute(self, local_date, local_time):
        instant = datetime.combine(local_date, local_time, LONDON)
        return (instant - self.get_instant(0)) // timedelta(minutes=1)


def drop_overlapping(visits):
    kept_visits = []
    for visit in visits:
        if not any(visit.get_minutes() & kept.get_minutes() for kept in kept_visits):
            kept_visits.append(visit)
    return kept_visits


def pair_into_intervals(minutes):
    times = [time(*divmod(minute, 60)) for minute in sorted(minutes)]
    return list(zip(times[::2], times[1::2], strict=False))


def generate_minutes(minimum, maximum):
    return st.integers(minimum // 5, maximum // 5).map(lambda step_count: step_count * 5)


VISITS = st.builds(
    Visit,
    start_min=generate_minutes(-DAY_MIN, (DAY_COUNT + 1) * DAY_MIN),
    duration_min=generate_minutes(15, 240),
    location_type=st.sampled_from(LocationType),
    buffer_min=generate_minutes(0, 120),
    status=st.sampled_from(
        [*OCCUPYING * 2, AppointmentStatus.CANCELLED, AppointmentStatus.NO_SHOW]
    ),
)
SCENARIOS = st.builds(
    Scenario,
    first_date=st.sampled_from(FIRST_DATES),
    now_min=generate_minutes(0, 2 * DAY_MIN) | generate_minutes(-60 * DAY_MIN, -55 * DAY_MIN),
    is_public=st.booleans(),
    requested=VISITS,
    # After 02:00, so that no boundary falls in the hour that a clock change skips or repeats.
    opening_times=st.sets(generate_minutes(120, DAY_MIN - 5), min_size=2, max_size=4).map(
        pair_into_intervals
    ),
    visits=st.lists(VISITS, min_size=4, max_size=20).map(drop_overlapping),
    blocks=st.lists(VISITS, max_size=4),
    limits=st.fixed_dictionaries(
        {
            "max_appointments_per_day": st.none() | st.integers(1, 5),
            "max_minutes_per_day": st.none() | generate_minutes(120, 600),
            "min_break_min": generate_minutes(0, 60),
            "max_days_per_week": st.none() | st.integers(1, 5),
        }
    ),
)


def is_bookable(scenario, start_min):
    requested, limits = scenario.requested, scenario.limits
    minutes = set(range(start_min, start_min + requested.duration_min))
    day = scenario.get_date(start_min)
    visits = [visit for visit in scenario.visits if visit.status in OCCUPYING]

    openings = [
        scenario.get_minute(day, opening)
        for opening, closing in scenario.opening_times
        if scenario.get_minute(day, opening) <= min(minutes)
        and max(minutes) < scenario.get_minute(day, closing)
    ]
    if not openings:
        return False
    if scenario.is_public and (
        (start_min - openings[0]) % 15
        or start_min < scenario.now_min + 120
        or (day - scenario.get_date(scenario.now_min)).days > 60
    ):
        return False
    if any(minutes & block.get_minutes() for block in scenario.blocks):
        return False
    for visit in visits:
        gap_min = max(limits["min_break_min"], visit.get_travel_min(), requested.get_travel_min())
        if minutes & visit.get_minutes(gap_min):
            return False

    dates = [scenario.get_date(visit.start_min) for visit in visits]
    day_visits = [visit for visit in visits if scenario.get_date(visit.start_min) == day]
    week_dates = {other for other in dates if other.isocalendar().week == day.isocalendar().week}
    totals = {
        "max_appointments_per_day": len(day_visits) + 1,
        "max_minutes_per_day": sum(visit.duration_min for visit in [*day_visits, requested]),
        "max_days_per_week": 0 if day_visits else len(week_dates) + 1,
    }
    return all(limits[name] is None or total <= limits[name] for name, total in totals.items())


def list_expected_starts(scenario):
    candidates = [
        start_min
        for day_index in range(DAY_COUNT)
        for day in [scenario.first_date + timedelta(days=day_index)]
        for opening, closing in scenario.opening_times
        for start_min in range(
            scenario.get_minute(day, opening), scenario.get_minute(day, closing), 15
        )
    ]
    return [
        scenario.get_instant(start_min)
        for start_min in candidates
        if start_min >= scenario.now_min and is_bookable(scenario, start_min)
    ]


def store_scenario(scenario, practice, client_id):
    """Replace the practice's rows with the scenario's, and return its SlotRequest."""
    for model in (Appointment, BusyBlock, WellbeingLimit):
        db.session.execute(delete(model))

    def build_interval(visit):
        end = scenario.get_instant(visit.start_min + visit.duration_min)
        return {"start": scenario.get_instant(visit.start_min), "end": end}

    db.session.add(WellbeingLimit(**scenario.limits))
    db.session.add_all(
        BusyBlock(source=BusyBlockSource.MANUAL, **build_interval(block))
        for block in scenario.blocks
    )
    db.session.add_all(
        Appointment(
            client_id=uuid.UUID(client_id),
            service_id=practice.service.id,
            service_name="",
            price_pence=0,
            location_id=practice.clinic_location.id,
            location_name="",
            location_type=visit.location_type,
            travel_buffer_min=visit.buffer_min,
            status=visit.status,
            source=AppointmentSource.APP,
            **build_interval(visit),
        )
        for visit in scenario.visits
    )
    location = Location(
        type=scenario.requested.location_type,
        travel_buffer_min=scenario.requested.buffer_min,
        opening_hours=[
            OpeningHours(weekday=weekday, start=opening, end=closing)
            for weekday in range(1, 8)
            for opening, closing in scenario.opening_times
        ],
    )
    service = Service(duration_min=scenario.requested.duration_min)
    return SlotRequest(service, location, scenario.is_public)


PROPERTY_SETTINGS = settings(
    max_examples=100, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)


@seed(20270112)
@PROPERTY_SETTINGS
@given(SCENARIOS)
def test_free_slots_equal_the_brute_force_result(practice, clock, scenario):
    clock.set_now(scenario.get_instant(scenario.now_min))
    client_id = create_client(practice)
    last_date = scenario.first_date + timedelta(days=DAY_COUNT - 1)

    with practice.open():
        request = store_scenario(scenario, practice, client_id)
        slots = list_free_slots(request, scenario.first_date, last_date)

    assert [start for day in slots.values() for start in day] == list_expected_starts(scenario)


@seed(20270112)
@PROPERTY_SETTINGS
@given(SCENARIOS, st.lists(generate_minutes(0, DAY_COUNT * DAY_MIN), min_size=5, max_size=5))
def test_any_start_is_bookable_exactly_when_brute_force_agrees(practice, clock, scenario, starts):
    clock.set_now(scenario.get_instant(scenario.now_min))
    client_id = create_client(practice)

    with practice.open():
        request = store_scenario(scenario, practice, client_id)
        results = [not find_violations(request, scenario.get_instant(start)) for start in starts]

    assert results == [is_bookable(scenario, start) for start in starts]
