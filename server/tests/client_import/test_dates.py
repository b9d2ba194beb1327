from datetime import date

import pytest

from handspan.client_import.dates import is_month_first, parse_birth_date

TODAY = date(2027, 1, 11)


@pytest.mark.parametrize(
    "text",
    [
        "03/04/1985",
        "3.4.85",
        "1985-04-03",
        "1985-04-03T00:00:00Z",
        "03/04/1985 00:00",
        "19850403",
        "03041985",
        "3rd of April 1985",
        "Wed, 03-Apr-85",
        "April 3, 1985",
        "31140",
    ],
)
def test_spelling_gives_the_same_date(text):
    assert parse_birth_date(text, TODAY, month_first=False) == date(1985, 4, 3)


@pytest.mark.parametrize(("text", "expected_year"), [("11/01/27", 2027), ("12/01/27", 1927)])
def test_two_digit_year_resolves_to_the_past(text, expected_year):
    assert parse_birth_date(text, TODAY, month_first=False).year == expected_year


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("14 June", "no year"),
        ("1985", "isn’t a date"),
        ("April 1985", "isn’t a date"),
        ("29/02/1985", "no such date"),
        ("01/01/2030", "in the future"),
        ("1604-04-03", "before 1900"),
    ],
)
def test_unusable_date_names_the_cause(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_birth_date(text, TODAY, month_first=False)


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["03/04/1985"], False),
        (["03/04/1985", "12/25/1958"], True),
        (["25/12/1958", "12/25/1958"], False),
    ],
)
def test_column_is_day_first_unless_it_proves_otherwise(texts, expected):
    assert is_month_first(texts) is expected
