"""The private feed from which another calendar can read the practice's appointments."""

from datetime import timedelta

from sqlalchemy import delete, select

from handspan.accounts.models import SubscriptionStatus
from handspan.accounts.practice_scope import enter_practice_by_id
from handspan.calendar_sync.appointment_events import build_document, list_appointment_events
from handspan.calendar_sync.expansion import PAST_DAY_COUNT
from handspan.calendar_sync.models import CalendarFeed
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.errors import NotFoundError
from handspan.core.link_tokens import build_public_url, generate_link_token, hash_link_token
from handspan.scheduling.models import Appointment


def find_feed_url() -> str | None:
    feed = db.session.scalar(select(CalendarFeed))
    return build_public_url(f"/calendar/feeds/{feed.token}.ics") if feed else None


def replace_feed() -> None:
    revoke_feed()
    token = generate_link_token()
    db.session.add(CalendarFeed(token=token, token_hash=hash_link_token(token)))


def revoke_feed() -> None:
    db.session.execute(delete(CalendarFeed))


def build_feed_document(token: str) -> str:
    therapist_id = db.session.scalar(
        select(CalendarFeed.therapist_id)
        .where(CalendarFeed.token_hash == hash_link_token(token))
        .execution_options(all_therapists=True)
    )
    if therapist_id is None:
        raise NotFoundError
    therapist = enter_practice_by_id(therapist_id, lock=False)
    if therapist.deleted_at or therapist.subscription_status == SubscriptionStatus.INACTIVE:
        raise NotFoundError
    earliest_start = get_now() - timedelta(days=PAST_DAY_COUNT)
    return build_document(list_appointment_events(Appointment.start >= earliest_start), "Handspan")
