"""Read-only access to a calendar through its private iCalendar URL."""

from dataclasses import dataclass
from http import HTTPStatus

from niquests import Session, exceptions

from handspan.calendar_sync.address_policy import HTTPS_REQUIRED_MESSAGE
from handspan.calendar_sync.errors import (
    CalendarError,
    CalendarNotFoundError,
    CalendarUnavailableError,
    CredentialsRefusedError,
)
from handspan.calendar_sync.provider import CalendarChanges

_RESOURCE_NAME = "calendar.ics"


@dataclass(frozen=True)
class IcalUrlClient:
    url: str
    session: Session

    def read_changes(self, sync_token: str | None) -> CalendarChanges:
        try:
            response = self.session.get(self.url)
        except exceptions.TooManyRedirects as error:
            raise CalendarError("That address redirects too many times.") from error
        except exceptions.InvalidSchema as error:
            raise CalendarError(HTTPS_REQUIRED_MESSAGE) from error
        except ValueError as error:
            # The URL, or the target of a redirect, could not be parsed.
            raise CalendarNotFoundError from error
        _check_status_code(response.status_code or 0)
        document = (response.content or b"").decode("utf-8-sig", errors="replace").strip()
        if not document.upper().startswith("BEGIN:VCALENDAR"):
            raise CalendarError(
                "That link doesn’t lead to a calendar. Copy the private link that ends in .ics."
            )
        if not document.upper().endswith("END:VCALENDAR"):
            raise CalendarError("The calendar’s server sent only part of the calendar.")
        return CalendarChanges({_RESOURCE_NAME: document}, is_complete=True)

    def put_event(self, resource_name: str, document: str) -> None:
        raise TypeError(f"cannot put {resource_name}: an iCalendar URL is read-only")

    def delete_event(self, resource_name: str) -> None:
        raise TypeError(f"cannot delete {resource_name}: an iCalendar URL is read-only")


def _check_status_code(status_code: int) -> None:
    if status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        raise CredentialsRefusedError(
            "That link was refused. Copy the calendar’s current private link."
        )
    if status_code == HTTPStatus.TOO_MANY_REQUESTS or status_code >= 500:
        raise CalendarUnavailableError(status_code)
    if status_code != HTTPStatus.OK:
        raise CalendarNotFoundError
