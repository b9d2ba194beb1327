"""Finds an account's calendars and stores the connection to one of them."""

from sqlalchemy import select

from handspan.accounts.practice_scope import lock_therapist
from handspan.calendar_sync.disconnection import start_disconnection
from handspan.calendar_sync.errors import CalendarError, CredentialsRefusedError
from handspan.calendar_sync.models import CalendarConnection
from handspan.calendar_sync.provider import CalendarSource, RemoteCalendar, get_calendar_provider
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.errors import InvalidInputError


def find_current_connection() -> CalendarConnection | None:
    query = select(CalendarConnection).where(CalendarConnection.disconnected_at.is_(None))
    return db.session.scalar(query.execution_options(populate_existing=True))


def list_account_calendars(account: CalendarSource, deadline: float) -> list[RemoteCalendar]:
    try:
        calendars = get_calendar_provider().list_calendars(account, deadline)
    except CalendarError as error:
        is_password_error = isinstance(error, CredentialsRefusedError) and not account.is_read_only
        field_name = "password" if is_password_error else "url"
        raise InvalidInputError({field_name: error.message}) from error
    if not calendars:
        raise InvalidInputError({"url": "That account has no calendars. Create one there first."})
    return calendars


def connect_account(
    account: CalendarSource, calendar_url: str | None, deadline: float
) -> CalendarConnection:
    """Check the account with its server, then store it in place of the current connection."""
    calendars = list_account_calendars(account, deadline)
    calendar = _select_calendar(calendars, calendar_url, account.url)
    source = CalendarSource(calendar.url, account.username, account.password)

    lock_therapist()
    connection = _find_connection_to(source) or CalendarConnection(revision=0)
    current_connection = find_current_connection()
    if current_connection and current_connection is not connection:
        start_disconnection(current_connection)
    connection.source = source
    connection.account_url = account.url
    connection.calendar_name = calendar.name
    connection.sync_token = connection.error = connection.disconnected_at = None
    connection.is_revoked = False
    connection.next_sync_at = get_now()
    connection.revision += 1
    db.session.add(connection)
    return connection


def _select_calendar(
    calendars: list[RemoteCalendar], calendar_url: str | None, account_url: str
) -> RemoteCalendar:
    if calendar_url is None and len(calendars) == 1:
        return calendars[0]
    for calendar in calendars:
        if calendar.url.rstrip("/") == (calendar_url or account_url).rstrip("/"):
            return calendar
    raise InvalidInputError({"calendarUrl": "Choose one of this account’s calendars."})


def _find_connection_to(source: CalendarSource) -> CalendarConnection | None:
    """Reusing the row keeps a pending removal from deleting the new connection's events."""
    query = select(CalendarConnection).execution_options(populate_existing=True)
    for connection in db.session.scalars(query):
        stored_source = connection.source
        if (stored_source.url, stored_source.is_read_only) == (source.url, source.is_read_only):
            return connection
    return None
