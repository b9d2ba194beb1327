"""The interface to an external calendar.

Each `deadline` is a `time.monotonic()` value after which network calls fail.
"""

from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from typing import Protocol

from flask import current_app


@dataclass(frozen=True)
class CalendarSource:
    """A CalDAV URL with its credentials, or a read-only iCalendar URL with none."""

    url: str = field(repr=False)
    username: str | None = field(default=None, repr=False)
    password: str | None = field(default=None, repr=False)

    @property
    def is_read_only(self) -> bool:
        return self.username is None


@dataclass(frozen=True)
class RemoteCalendar:
    url: str
    name: str


@dataclass(frozen=True)
class CalendarChanges:
    # iCalendar text by resource name.
    documents: dict[str, str]
    # True if `documents` is the whole calendar, so that any other resource has been deleted.
    is_complete: bool
    deleted_names: frozenset[str] = frozenset()
    sync_token: str | None = None


class CalendarClient(Protocol):
    """One open calendar. Every method raises `CalendarError` on failure."""

    def read_changes(self, sync_token: str | None) -> CalendarChanges:
        """Return the changes since `sync_token`, or everything if it is None or rejected."""

    def put_event(self, resource_name: str, document: str) -> None:
        """Create or replace the resource."""

    def delete_event(self, resource_name: str) -> None:
        """Delete the resource if it exists."""


class CalendarProvider(Protocol):
    def list_calendars(self, account: CalendarSource, deadline: float) -> list[RemoteCalendar]:
        """Return the account's event calendars. A read-only URL has exactly one."""

    def open_calendar(
        self, source: CalendarSource, deadline: float
    ) -> AbstractContextManager[CalendarClient]: ...


def get_calendar_provider() -> CalendarProvider:
    provider: CalendarProvider = current_app.extensions["adapters"].calendar_provider
    return provider
