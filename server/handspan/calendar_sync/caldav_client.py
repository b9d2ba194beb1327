"""Two-way access to a calendar over CalDAV."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from http import HTTPStatus
from typing import Any
from urllib.parse import unquote, urljoin, urlsplit

from caldav.collection import Calendar
from caldav.davclient import DAVClient
from caldav.lib.error import DAVError
from niquests import Session

from handspan.calendar_sync.errors import (
    CalendarError,
    CalendarNotFoundError,
    CalendarUnavailableError,
    CredentialsRefusedError,
    EventRefusedError,
)
from handspan.calendar_sync.http_session import SOCKET_TIMEOUT_SECONDS
from handspan.calendar_sync.provider import CalendarChanges, CalendarSource, RemoteCalendar

MULTIGET_BATCH_SIZE = 200
# RFC 6578 specifies 403 with `valid-sync-token`; some servers answer with one of the others.
_REJECTED_TOKEN_STATUS_CODES = (400, 403, 409, 410, 412)

# The library's warnings quote calendar URLs and the text of events.
logging.getLogger("caldav").setLevel(logging.CRITICAL + 1)


class CalDavClient:
    def __init__(self, source: CalendarSource, session: Session) -> None:
        self._url = source.url
        # Any: the library's methods are annotated as returning either a value or a coroutine.
        self._client: Any = DAVClient(
            source.url,
            username=source.username,
            password=source.password,
            timeout=SOCKET_TIMEOUT_SECONDS,
            enable_rfc6764=False,
            rate_limit_handle=False,
        )
        self._client.session = session

    def list_calendars(self) -> list[RemoteCalendar]:
        with _translate_errors():
            return [
                RemoteCalendar(str(calendar.url), calendar.get_display_name() or "Calendar")
                for calendar in self._client.get_calendars()
                if "VEVENT" in calendar.get_supported_components()
            ]

    def read_changes(self, sync_token: str | None) -> CalendarChanges:
        with _translate_errors():
            try:
                return self._read_changes(sync_token)
            except DAVError as error:
                if sync_token is None or error.status not in _REJECTED_TOKEN_STATUS_CODES:
                    raise
                return self._read_changes(None)

    def put_event(self, resource_name: str, document: str) -> None:
        status_code = self._write("PUT", resource_name, document)
        if status_code >= HTTPStatus.MULTIPLE_CHOICES:
            raise EventRefusedError(status_code)

    def delete_event(self, resource_name: str) -> None:
        status_code = self._write("DELETE", resource_name, "")
        if status_code >= HTTPStatus.MULTIPLE_CHOICES and status_code not in (404, 410):
            raise EventRefusedError(status_code)

    def _read_changes(self, sync_token: str | None) -> CalendarChanges:
        calendar: Any = Calendar(self._client, url=self._url)
        # The fallback hides a rejected token by returning every event and no deletions.
        listing = calendar.get_objects_by_sync_token(sync_token, disable_fallback=True)
        if listing.truncated or not listing.sync_token:
            raise CalendarError("The calendar’s server didn’t send a complete list of events.")
        changed_urls = [
            resource.url
            for resource in listing.objects
            if resource.url.canonical() not in listing.deleted_urls
        ]
        documents = {
            _get_resource_name(resource.url): resource.data
            for offset in range(0, len(changed_urls), MULTIGET_BATCH_SIZE)
            for resource in calendar.multiget(changed_urls[offset : offset + MULTIGET_BATCH_SIZE])
            if resource.data
        }
        listed_names = frozenset(_get_resource_name(resource.url) for resource in listing.objects)
        return CalendarChanges(
            documents=documents,
            is_complete=sync_token is None,
            deleted_names=listed_names.difference(documents),
            sync_token=listing.sync_token,
        )

    def _write(self, method: str, resource_name: str, body: str) -> int:
        url = f"{self._url.rstrip('/')}/{resource_name}"
        headers = {"Content-Type": "text/calendar; charset=utf-8"}
        with _translate_errors():
            try:
                status_code: int = self._client.request(url, method, body, headers).status
            except DAVError as error:
                if error.status != HTTPStatus.FORBIDDEN:
                    raise
                if "no-uid-conflict" in error.preconditions:
                    return HTTPStatus.FORBIDDEN
                raise CalendarError(
                    "That calendar doesn’t allow changes, so appointments can’t be added to it."
                ) from error
        if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
            raise CalendarUnavailableError(status_code)
        return status_code


def discover_calendars(account: CalendarSource, session: Session) -> list[RemoteCalendar]:
    """List the account's calendars. For a bare host name, try RFC 6764's well-known path first."""
    if urlsplit(account.url).path in ("", "/"):
        well_known_url = urljoin(account.url, "/.well-known/caldav")
        well_known_account = CalendarSource(well_known_url, account.username, account.password)
        with suppress(CalendarNotFoundError):
            return CalDavClient(well_known_account, session).list_calendars()
    return CalDavClient(account, session).list_calendars()


def _get_resource_name(url: object) -> str:
    return unquote(urlsplit(str(url)).path.rpartition("/")[2])


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except CalendarError:
        raise
    except DAVError as error:
        status_code = error.status or 0
        if status_code == HTTPStatus.UNAUTHORIZED:
            raise CredentialsRefusedError from error
        if status_code == HTTPStatus.TOO_MANY_REQUESTS or status_code >= 500:
            raise CalendarUnavailableError(status_code) from error
        if status_code == HTTPStatus.FORBIDDEN:
            raise CalendarError("That account isn’t allowed to sync that calendar.") from error
        raise CalendarNotFoundError from error
    except Exception as error:
        # A reply that is not WebDAV ends in AttributeError, an XML error or one of several others.
        raise CalendarNotFoundError from error
