"""Creation of a practice account."""

import re
import secrets
import unicodedata
import uuid
from collections.abc import Iterator

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from handspan.accounts.models import BOOKING_SLUG_LENGTHS, SubscriptionStatus, Therapist
from handspan.accounts.passwords import NewPassword, hash_password
from handspan.core.database import db
from handspan.core.encryption import generate_data_key, wrap_data_key
from handspan.core.errors import InvalidInputError
from handspan.core.schemas import Email, Name, Schema


class NewAccount(Schema):
    email: Email
    password: NewPassword
    display_name: Name
    subscription_status: SubscriptionStatus = SubscriptionStatus.ACTIVE


def create_therapist(account: NewAccount) -> Therapist:
    """The unique indexes decide what is taken, because a check would miss a concurrent insert."""
    therapist_id = uuid.uuid4()
    statement = (
        insert(Therapist)
        .values(
            id=therapist_id,
            email=account.email,
            password_hash=hash_password(account.password),
            display_name=account.display_name,
            practice_name=account.display_name,
            subscription_status=account.subscription_status,
            wrapped_data_key=wrap_data_key(generate_data_key(), therapist_id),
        )
        .on_conflict_do_nothing()
        .returning(Therapist)
    )
    slugs = _iterate_booking_slugs(account.display_name)
    while not (therapist := db.session.scalar(statement.values(booking_slug=next(slugs)))):
        if db.session.scalar(select(exists().where(Therapist.email == account.email))):
            raise InvalidInputError({"email": "An account with this email address already exists."})
    return therapist


def _iterate_booking_slugs(display_name: str) -> Iterator[str]:
    """Yield the name's slug, then that slug with random suffixes."""
    ascii_name = unicodedata.normalize("NFKD", display_name).encode("ascii", "ignore").decode()
    slug = "-".join(re.findall(r"[a-z0-9]+", ascii_name.lower()[:40])) or "practice"
    if len(slug) in BOOKING_SLUG_LENGTHS:
        yield slug
    while True:
        yield f"{slug}-{secrets.token_hex(3)}"
