"""How long UK therapists commonly keep a client's records."""

from datetime import date

from handspan.clients.ages import ADULT_AGE, add_years, is_child_on

ADULT_RETENTION_YEARS = 8
CHILD_RETENTION_AGE = 25
# Applies to a child who was last treated at 17.
EXTENDED_CHILD_RETENTION_AGE = 26


def compute_retention_end_date(last_treatment_date: date, dob: date | None) -> date:
    if dob is None or not is_child_on(dob, last_treatment_date):
        return add_years(last_treatment_date, ADULT_RETENTION_YEARS)
    if last_treatment_date >= add_years(dob, ADULT_AGE - 1):
        return add_years(dob, EXTENDED_CHILD_RETENTION_AGE)
    return add_years(dob, CHILD_RETENTION_AGE)
