"""UK formats for pages, e-mails and documents. Pass datetimes in the therapist's time zone."""

import re
from datetime import date, datetime

_SPACES_AND_CONTROL_CHARACTERS = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")
_NAME_TITLES = {"mr", "mrs", "ms", "miss", "mx", "dr", "prof", "rev"}


def format_single_line(text: str) -> str:
    """Replace each run of whitespace and control characters with one space."""
    return _SPACES_AND_CONTROL_CHARACTERS.sub(" ", text).strip()


def format_money(amount_pence: int) -> str:
    """Return "£55" or "£64.35"."""
    return format_exact_money(amount_pence).removesuffix(".00")


def format_exact_money(amount_pence: int) -> str:
    """Return "£55.00"."""
    pounds, pence = divmod(abs(amount_pence), 100)
    return f"{'-' if amount_pence < 0 else ''}£{pounds:,}.{pence:02}"


def format_time(local_datetime: datetime) -> str:
    """Return "14:00"."""
    return f"{local_datetime:%H:%M}"


def format_short_day(local_date: date) -> str:
    """Return "Tue 12 Jan"."""
    return f"{local_date:%a} {local_date.day} {local_date:%b}"


def format_long_day(local_date: date) -> str:
    """Return "Tuesday 12 January"."""
    return f"{local_date:%A} {local_date.day} {local_date:%B}"


def format_date(local_date: date) -> str:
    """Return "12 January 2027"."""
    return f"{local_date.day} {local_date:%B %Y}"


def format_greeting_name(name: str) -> str:
    """Return "Tom" for "Tom Whitfield". A name that starts with a title is returned whole."""
    first_word = name.split()[0]
    return name if first_word.lower().removesuffix(".") in _NAME_TITLES else first_word


def format_address(address: str) -> str:
    """Return `address` on one line, with a comma in place of each line break."""
    return ", ".join(filter(None, (line.strip(" ,") for line in address.splitlines())))


TEMPLATE_FILTERS = {
    "address": format_address,
    "money": format_money,
    "exact_money": format_exact_money,
    "time": format_time,
    "short_day": format_short_day,
    "long_day": format_long_day,
    "date": format_date,
}
