import time

from flask import Blueprint, Response, g

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.calendar_sync.connecting import (
    connect_account,
    find_current_connection,
    list_account_calendars,
)
from handspan.calendar_sync.disconnection import start_disconnection
from handspan.calendar_sync.feeds import build_feed_document, replace_feed, revoke_feed
from handspan.calendar_sync.provider import CalendarSource
from handspan.calendar_sync.schemas import (
    CalendarAccount,
    CalendarStatus,
    ExternalCalendarList,
    NewCalendarConnection,
)
from handspan.calendar_sync.status import build_calendar_status
from handspan.calendar_sync.syncing import sync_connection
from handspan.core.database import db
from handspan.core.rate_limits import limiter

# Under the app's 15-second timeout. The worker continues what a request leaves unfinished.
REQUEST_TIMEOUT_SECONDS = 12

blueprint = AuthenticatedBlueprint("calendar_sync", __name__)
feed_blueprint = Blueprint("calendar_feed", __name__)
BLUEPRINTS = [blueprint, feed_blueprint]


def _start_network_work() -> float:
    """Release the therapist's row lock and return the request's deadline."""
    # Without the lock, two repeats could both store a response. These routes are safe to repeat.
    g.pop("idempotency_key_hash", None)
    db.session.commit()
    return time.monotonic() + REQUEST_TIMEOUT_SECONDS


@blueprint.get("/calendar/status")
@blueprint.output(CalendarStatus)
def get_calendar_status() -> CalendarStatus:
    return build_calendar_status()


@blueprint.post("/calendar/discover")
@limiter.limit("20 per minute")
@blueprint.input(CalendarAccount)
@blueprint.output(ExternalCalendarList)
def discover_calendars(json_data: CalendarAccount) -> ExternalCalendarList:
    """List a CalDAV account's calendars. Pass the chosen one's `url` as `calendarUrl`."""
    account = CalendarSource(json_data.url, json_data.username, json_data.password)
    calendars = list_account_calendars(account, _start_network_work())
    return ExternalCalendarList.model_validate({"items": calendars, "next_cursor": None})


@blueprint.post("/calendar/connect")
@limiter.limit("20 per minute")
@blueprint.input(NewCalendarConnection)
@blueprint.output(CalendarStatus)
def connect_calendar(json_data: NewCalendarConnection) -> CalendarStatus:
    """Connect or reconnect, replacing any other calendar, and run the first sync."""
    deadline = _start_network_work()
    connection = connect_account(json_data.build_source(), json_data.calendar_url, deadline)
    sync_connection(connection.id, deadline)
    return build_calendar_status()


@blueprint.post("/calendar/sync")
@blueprint.output(CalendarStatus)
def sync_calendar() -> CalendarStatus:
    """Sync now, if there is a connection. A failure is reported in the status's `error`."""
    if connection := find_current_connection():
        sync_connection(connection.id, _start_network_work())
    return build_calendar_status()


@blueprint.post("/calendar/disconnect")
@blueprint.output(CalendarStatus)
def disconnect_calendar() -> CalendarStatus:
    """Remove the calendar's busy blocks from Handspan, and the appointments from the calendar."""
    if connection := find_current_connection():
        start_disconnection(connection)
        sync_connection(connection.id, _start_network_work())
    return build_calendar_status()


@blueprint.post("/calendar/feed")
@blueprint.output(CalendarStatus)
def create_calendar_feed() -> CalendarStatus:
    """Publish appointments at a new private `feedUrl`. Any earlier link stops working."""
    replace_feed()
    return build_calendar_status()


@blueprint.delete("/calendar/feed")
@blueprint.output(CalendarStatus)
def revoke_calendar_feed() -> CalendarStatus:
    revoke_feed()
    return build_calendar_status()


@feed_blueprint.get("/calendar/feeds/<token>.ics")
@limiter.limit("120 per minute")
def get_calendar_feed(token: str) -> Response:
    headers = {"Cache-Control": "no-store", "X-Robots-Tag": "noindex"}
    return Response(build_feed_document(token), mimetype="text/calendar", headers=headers)
