"""The production CalendarProvider."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from urllib.parse import urlsplit

from handspan.calendar_sync.address_policy import AddressPolicy
from handspan.calendar_sync.caldav_client import CalDavClient, discover_calendars
from handspan.calendar_sync.http_session import open_http_session
from handspan.calendar_sync.ical_url_client import IcalUrlClient
from handspan.calendar_sync.provider import (
    CalendarClient,
    CalendarProvider,
    CalendarSource,
    RemoteCalendar,
)


@dataclass(frozen=True)
class HttpCalendarProvider:
    policy: AddressPolicy

    def list_calendars(self, account: CalendarSource, deadline: float) -> list[RemoteCalendar]:
        with open_http_session(self.policy, deadline) as session:
            if not account.is_read_only:
                return discover_calendars(account, session)
            IcalUrlClient(account.url, session).read_changes(None)
            return [RemoteCalendar(account.url, urlsplit(account.url).hostname or "Calendar")]

    @contextmanager
    def open_calendar(self, source: CalendarSource, deadline: float) -> Iterator[CalendarClient]:
        with open_http_session(self.policy, deadline) as session:
            if source.is_read_only:
                yield IcalUrlClient(source.url, session)
            else:
                yield CalDavClient(source, session)


def create_calendar_provider(policy: AddressPolicy | None = None) -> CalendarProvider:
    """The default policy allows only HTTPS to public addresses."""
    return HttpCalendarProvider(policy or AddressPolicy())
