"""How long UK therapists commonly keep a client's records."""

from datetime import date, timedelta

ADULT_RETENTION_YEARS = 8
ADULT_AGE = 18
CHILD_RETENTION_AGE = 25
# Applies to a child who was last treated at 17.
EXTENDED_CHILD_RETENTION_AGE = 26


def is_child_on(dob: date, treatment_date: date) -> bool:
    return treatment_date < _add_years(dob, ADULT_AGE)


def compute_retention_end_date(last_treatment_date: date, dob: date | None) -> date:
    if dob is None or not is_child_on(dob, last_treatment_date):
        return _add_years(last_treatment_date, ADULT_RETENTION_YEARS)
    if last_treatment_date >= _add_years(dob, ADULT_AGE - 1):
        return _add_years(dob, EXTENDED_CHILD_RETENTION_AGE)
    return _add_years(dob, CHILD_RETENTION_AGE)


def _add_years(start_date: date, year_count: int) -> date:
    """Return the anniversary of `start_date`. That of 29 February is 1 March in a common year."""
    first_of_month = date(start_date.year + year_count, start_date.month, 1)
    return first_of_month + timedelta(days=start_date.day - 1)
