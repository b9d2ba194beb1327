"""A client's age on a date."""

from datetime import date, timedelta

ADULT_AGE = 18


def is_child_on(dob: date, local_date: date) -> bool:
    return local_date < add_years(dob, ADULT_AGE)


def add_years(start_date: date, year_count: int) -> date:
    """Return the anniversary of `start_date`. That of 29 February is 1 March in a common year."""
    first_of_month = date(start_date.year + year_count, start_date.month, 1)
    return first_of_month + timedelta(days=start_date.day - 1)
