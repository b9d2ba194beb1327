"""The ranges of local dates that takings are reported for."""

import enum
from dataclasses import dataclass
from datetime import date, timedelta

_MONTHS_PER_YEAR = 12
_ONE_DAY = timedelta(days=1)
_TAX_YEAR_START = (4, 6)


class TakingsPeriod(enum.StrEnum):
    WEEK = "week"
    MONTH = "month"
    TAX_YEAR = "tax_year"


@dataclass(frozen=True)
class DateRange:
    first_date: date
    last_date: date

    def __contains__(self, local_date: date) -> bool:
        return self.first_date <= local_date <= self.last_date


def compute_date_range(period: TakingsPeriod, today: date, periods_ago: int) -> DateRange:
    """A week runs from Monday to Sunday, and the UK tax year from 6 April to 5 April."""
    if period is TakingsPeriod.WEEK:
        monday = today - timedelta(days=today.weekday(), weeks=periods_ago)
        return DateRange(monday, monday + timedelta(days=6))
    if period is TakingsPeriod.MONTH:
        first_date = _get_month_start(today, -periods_ago)
        return DateRange(first_date, _get_month_start(first_date, 1) - _ONE_DAY)
    current_year = today.year if (today.month, today.day) >= _TAX_YEAR_START else today.year - 1
    year = current_year - periods_ago
    return DateRange(date(year, *_TAX_YEAR_START), date(year + 1, *_TAX_YEAR_START) - _ONE_DAY)


def split_into_buckets(period: TakingsPeriod, date_range: DateRange) -> list[DateRange]:
    """Split a week or a month into days, and a tax year into the 13 months that it touches."""
    first_date, last_date = date_range.first_date, date_range.last_date
    if period is not TakingsPeriod.TAX_YEAR:
        days = (first_date + timedelta(index) for index in range((last_date - first_date).days + 1))
        return [DateRange(day, day) for day in days]
    return [
        DateRange(
            max(first_date, _get_month_start(first_date, index)),
            min(last_date, _get_month_start(first_date, index + 1) - _ONE_DAY),
        )
        for index in range(_MONTHS_PER_YEAR + 1)
    ]


def _get_month_start(local_date: date, month_offset: int) -> date:
    year_offset, month_index = divmod(local_date.month - 1 + month_offset, _MONTHS_PER_YEAR)
    return date(local_date.year + year_offset, month_index + 1, 1)
