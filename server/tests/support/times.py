from datetime import datetime
from zoneinfo import ZoneInfo

LONDON = ZoneInfo("Europe/London")
DEFAULT_DATE = "2027-01-12"  # A Tuesday.


def build_instant(local_time, date=DEFAULT_DATE):
    return datetime.fromisoformat(f"{date}T{local_time}").replace(tzinfo=LONDON)


DEFAULT_NOW = build_instant("07:00", "2027-01-11")
