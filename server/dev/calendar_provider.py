from pathlib import Path

from flask import Blueprint

from handspan.calendar_sync.provider import CalendarProvider

blueprint = Blueprint("dev_calendar", __name__, url_prefix="/dev/calendar")


def create_dev_calendar_provider(data_directory: Path) -> CalendarProvider:
    return object()
