from sqlalchemy import func, select

from handspan.calendar_sync.connecting import find_current_connection
from handspan.calendar_sync.feeds import find_feed_url
from handspan.calendar_sync.models import ExternalEvent
from handspan.calendar_sync.schemas import CalendarConnectionKind, CalendarStatus
from handspan.core.database import db

MAX_WARNING_COUNT = 5


def build_calendar_status() -> CalendarStatus:
    connection = find_current_connection()
    if connection is None:
        return CalendarStatus(
            connected=False,
            needs_reconnect=False,
            kind=None,
            calendar_name=None,
            url=None,
            username=None,
            last_sync_at=None,
            error=None,
            skipped_event_count=0,
            warnings=[],
            feed_url=find_feed_url(),
        )
    problems = db.session.execute(
        select(ExternalEvent.problem, func.count().over())
        .where(ExternalEvent.problem.is_not(None))
        .order_by(ExternalEvent.problem)
        .limit(MAX_WARNING_COUNT)
    ).all()
    source = connection.source
    is_read_only = source.is_read_only
    return CalendarStatus(
        connected=not connection.is_revoked,
        needs_reconnect=connection.is_revoked,
        kind=CalendarConnectionKind.ICAL_URL if is_read_only else CalendarConnectionKind.CALDAV,
        calendar_name=connection.calendar_name,
        url=None if is_read_only else connection.account_url,
        username=source.username,
        last_sync_at=connection.last_sync_at,
        error=connection.error,
        skipped_event_count=problems[0][1] if problems else 0,
        warnings=[problem for problem, _count in problems],
        feed_url=find_feed_url(),
    )
