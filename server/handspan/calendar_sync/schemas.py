import enum
import re
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, HttpUrl, StringConstraints, ValidationError

from handspan.calendar_sync.provider import CalendarSource
from handspan.core.errors import InvalidInputError
from handspan.core.schemas import BlankAsNone, NoNul, Required, Schema

_WEBCAL_SCHEME = re.compile(r"^webcals?://", re.I)


def _normalize_url(text: str) -> str:
    """Accept webcal:// and a bare host name, as calendar services show them."""
    https_text = _WEBCAL_SCHEME.sub("https://", text)
    try:
        url = HttpUrl(https_text if "://" in https_text else f"https://{https_text}")
    except ValidationError as error:
        raise ValueError("Enter an address like https://caldav.icloud.com") from error
    if url.username or url.password:
        raise ValueError("Leave the user name and password out of the address.")
    return str(url)


UrlText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2_000), NoNul]
CalendarUrl = Annotated[UrlText, Required, AfterValidator(_normalize_url)]
Credential = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=256), NoNul, Required
]


class CalendarAccount(Schema):
    url: CalendarUrl
    username: Credential
    password: Credential


class NewCalendarConnection(Schema):
    """CalDAV with `username` and `password`; a read-only iCalendar URL with neither."""

    url: CalendarUrl
    username: Annotated[Credential | None, BlankAsNone] = None
    password: Annotated[Credential | None, BlankAsNone] = None
    calendar_url: Annotated[UrlText | None, BlankAsNone] = None

    def build_source(self) -> CalendarSource:
        if self.username and not self.password:
            raise InvalidInputError({"password": "Enter the app password."})
        if self.password and not self.username:
            raise InvalidInputError({"username": "Enter the user name."})
        return CalendarSource(self.url, self.username, self.password)


class ExternalCalendar(Schema):
    url: str
    name: str


class ExternalCalendarList(Schema):
    items: list[ExternalCalendar]
    next_cursor: str | None


class CalendarConnectionKind(enum.StrEnum):
    CALDAV = "caldav"
    ICAL_URL = "ical_url"


class CalendarStatus(Schema):
    """`kind` is null without a connection. A revoked one has `needsReconnect`, not `connected`."""

    connected: bool
    needs_reconnect: bool
    kind: CalendarConnectionKind | None
    calendar_name: str | None
    # For CalDAV only: an iCalendar URL is itself the secret.
    url: str | None
    username: str | None
    last_sync_at: datetime | None
    error: str | None
    skipped_event_count: int
    warnings: list[str]
    feed_url: str | None
