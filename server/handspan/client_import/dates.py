"""Reads dates of birth in the spellings that exports and people use."""

import re
from collections.abc import Iterable
from datetime import date, timedelta

from handspan.core.schemas import SUPPORTED_YEARS

_MONTH_NAMES = [
    "january",
    "february",
    "march",
    "april",
    "may",
    "june",
    "july",
    "august",
    "september",
    "october",
    "november",
    "december",
]
_SPREADSHEET_EPOCH = date(1899, 12, 30)
_TIME_OF_DAY = re.compile(r"[t\s,]+\d{1,2}:\d\d.*$", re.S)
_FILLER = re.compile(r"(?<=\d)(st|nd|rd|th)\b|\b(of|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)\b")
_TOKEN = re.compile(r"[0-9]+|[^\W0-9_]+")
_MAX_DATE_LENGTH = 60
_UNREADABLE_MESSAGE = "This isn’t a date we can read. Write it like 25/12/1958."


def is_month_first(texts: Iterable[str]) -> bool:
    """A column is day-first unless it has dates that can only be month-first, and more of them."""
    month_first_count = day_first_count = 0
    for tokens in map(_split_date, texts):
        if len(tokens) == 3 and all(token.isdecimal() and len(token) <= 2 for token in tokens[:2]):
            first, second = int(tokens[0]), int(tokens[1])
            month_first_count += 1 <= first <= 12 < second <= 31
            day_first_count += 1 <= second <= 12 < first <= 31
    return month_first_count > day_first_count


def parse_birth_date(text: str, today: date, *, month_first: bool) -> date | None:
    """Return None for a placeholder such as 0/0/00. A ValueError's message is for the therapist."""
    tokens = _split_date(text)
    if tokens and not "".join(tokens).strip("0"):
        return None
    if len(tokens) == 1 and re.fullmatch("[0-9]{5}", tokens[0]):
        birth_date = _SPREADSHEET_EPOCH + timedelta(days=int(tokens[0]))
    else:
        birth_date = _build_date(*_order_tokens(tokens, month_first), today)
    if birth_date > today:
        raise ValueError("A date of birth can’t be in the future.")
    if birth_date.year not in SUPPORTED_YEARS:
        raise ValueError(f"The year is before {SUPPORTED_YEARS[0]}.")
    return birth_date


def _split_date(text: str) -> list[str]:
    if len(text) > _MAX_DATE_LENGTH:
        return []
    return _TOKEN.findall(_FILLER.sub(" ", _TIME_OF_DAY.sub("", text.lower())))


def _order_tokens(tokens: list[str], month_first: bool) -> tuple[str, str, str]:
    """Return the year, month and day."""
    match tokens:
        case [digits] if re.fullmatch("(19|20)[0-9]{2}[01][0-9]{3}", digits):
            return digits[:4], digits[4:6], digits[6:]
        case [digits] if re.fullmatch("[0-9]{8}", digits):
            return digits[4:], digits[2:4], digits[:2]
        case [first, second] if not any(re.fullmatch("[0-9]{4}", part) for part in tokens):
            has_digits = first.isdecimal() or second.isdecimal()
            raise ValueError("This date has no year." if has_digits else _UNREADABLE_MESSAGE)
        case [year, month, day] if len(year) == 4 and year.isdecimal():
            return year, month, day
        case [month, day, year] if month.isalpha() or (month_first and day.isdecimal()):
            return year, month, day
        case [day, month, year]:
            return year, month, day
    raise ValueError(_UNREADABLE_MESSAGE)


def _build_date(year_text: str, month_text: str, day_text: str, today: date) -> date:
    if not (year_text.isdecimal() and len(year_text) in (2, 4) and day_text.isdecimal()):
        raise ValueError(_UNREADABLE_MESSAGE)
    year, month, day = int(year_text), _parse_month(month_text), int(day_text)
    if len(year_text) == 2:
        year += today.year // 100 * 100
        if (year, month, day) > (today.year, today.month, today.day):
            year -= 100
    try:
        return date(year, month, day)
    except (ValueError, OverflowError) as error:
        raise ValueError("There is no such date.") from error


def _parse_month(text: str) -> int:
    if text.isdecimal():
        return int(text)
    for month, name in enumerate(_MONTH_NAMES, 1):
        if len(text) >= 3 and name.startswith(text):
            return month
    raise ValueError(_UNREADABLE_MESSAGE)
