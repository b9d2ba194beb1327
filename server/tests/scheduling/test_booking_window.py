from datetime import date

import pytest

from handspan.scheduling.availability import find_violations, get_booking_dates, list_free_slots
from handspan.scheduling.schemas import ConflictCode
from tests.support.factories import create_appointment
from tests.support.scheduling import load_slot_request
from tests.support.times import build_instant


def list_public_codes(practice, start):
    with practice.open():
        violations = find_violations(load_slot_request(practice, is_public=True), start)
    return [violation.code for violation in violations]


@pytest.mark.parametrize(
    ("now", "expected_codes"), [("08:00", []), ("08:05", [ConflictCode.NOT_OFFERED])]
)
def test_public_booking_needs_two_hours_of_notice(practice, clock, now, expected_codes):
    clock.set_now(build_instant(now))

    assert list_public_codes(practice, build_instant("10:00")) == expected_codes


@pytest.mark.parametrize(
    ("local_date", "expected_codes"),
    [("2027-03-15", []), ("2027-03-16", [ConflictCode.NOT_OFFERED])],
)
def test_window_ends_with_the_sixtieth_local_date(practice, clock, local_date, expected_codes):
    clock.set_now(build_instant("07:00", "2027-01-14"))

    assert list_public_codes(practice, build_instant("16:00", local_date)) == expected_codes


def test_public_booking_must_start_on_a_slot(practice):
    assert list_public_codes(practice, build_instant("10:05")) == [ConflictCode.NOT_OFFERED]


def test_whole_window_is_listed_in_two_statements(practice, statements):
    create_appointment(practice)

    with practice.open():
        request = load_slot_request(practice, is_public=True)
        statements.clear()
        slots = list_free_slots(request, *get_booking_dates())

    assert (min(slots), max(slots)) == (date(2027, 1, 11), date(2027, 3, 12))
    assert len(statements) == 2
