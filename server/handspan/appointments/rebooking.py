"""Suggests a client's next visit."""

from datetime import date, datetime, timedelta

from handspan.accounts.practice_scope import get_therapist, get_today
from handspan.appointments.schemas import RebookingOption
from handspan.core.scope import get_or_404
from handspan.scheduling.availability import SlotRequest, list_free_slots
from handspan.scheduling.models import Appointment, Location, Service

_WEEK_COUNTS = (2, 4, 6)
_WEEK = timedelta(weeks=1)
# Under a week, so that two options never share a date.
_SEARCH_RADIUS = timedelta(days=6)


def find_rebooking_options(appointment: Appointment) -> list[RebookingOption]:
    """Return the free time nearest to the same weekday and time, for each of `_WEEK_COUNTS`."""
    service = get_or_404(Service, appointment.service_id)
    location = get_or_404(Location, appointment.location_id)
    if not (service.active and location.active):
        return []
    zone = get_therapist().zone
    local_start = appointment.start.astimezone(zone)
    # For a visit that is dealt with late, count from the latest date with the same weekday.
    local_start += max((get_today() - local_start.date()) // _WEEK, 0) * _WEEK
    slots = list_free_slots(
        SlotRequest(service, location, is_public=False),
        (local_start + _WEEK_COUNTS[0] * _WEEK - _SEARCH_RADIUS).date(),
        (local_start + _WEEK_COUNTS[-1] * _WEEK + _SEARCH_RADIUS).date(),
    )
    options = []
    for week_count in _WEEK_COUNTS:
        target = local_start + week_count * _WEEK
        if start := _find_nearest_start(slots, target):
            options.append(RebookingOption(week_count=week_count, start=start))
    return options


def _find_nearest_start(slots: dict[date, list[datetime]], target: datetime) -> datetime | None:
    """Choose the nearest date with a free time, then the nearest wall-clock time on that date."""
    nearest_date = min(slots, key=lambda day: abs(day - target.date()), default=None)
    if nearest_date is None or abs(nearest_date - target.date()) > _SEARCH_RADIUS:
        return None
    same_time = datetime.combine(nearest_date, target.timetz())
    return min(slots[nearest_date], key=lambda start: abs(start - same_time))
