from datetime import date

import pytest

from handspan.records.retention import compute_retention_end_date


@pytest.mark.parametrize(
    ("dob", "last_treatment_date", "expected_date"),
    [
        pytest.param(None, date(2027, 1, 5), date(2035, 1, 5), id="unknown age"),
        pytest.param(date(1972, 3, 4), date(2027, 1, 5), date(2035, 1, 5), id="adult"),
        pytest.param(date(2010, 1, 6), date(2027, 1, 5), date(2035, 1, 6), id="last day at 16"),
        pytest.param(date(2010, 1, 5), date(2027, 1, 5), date(2036, 1, 5), id="17th birthday"),
        pytest.param(date(2009, 1, 6), date(2027, 1, 5), date(2035, 1, 6), id="last day at 17"),
        pytest.param(date(2008, 6, 1), date(2027, 1, 5), date(2035, 1, 5), id="aged 18"),
        pytest.param(date(2016, 2, 29), date(2027, 1, 5), date(2041, 3, 1), id="leap day birth"),
    ],
)
def test_retention_end_date_follows_age_at_last_treatment(dob, last_treatment_date, expected_date):
    assert compute_retention_end_date(last_treatment_date, dob) == expected_date
