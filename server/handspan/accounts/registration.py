"""Creation of a practice account."""

import re
import secrets
import unicodedata

from sqlalchemy import exists, select

from handspan.accounts.models import SubscriptionStatus, Therapist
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
    if db.session.scalar(select(exists().where(Therapist.email == account.email))):
        raise InvalidInputError({"email": "An account with this email address already exists."})
    therapist = Therapist(
        email=account.email,
        password_hash=hash_password(account.password),
        display_name=account.display_name,
        practice_name=account.display_name,
        booking_slug=_generate_booking_slug(account.display_name),
        subscription_status=account.subscription_status,
    )
    therapist.wrapped_data_key = wrap_data_key(generate_data_key(), therapist.id)
    db.session.add(therapist)
    db.session.flush()
    return therapist


def _generate_booking_slug(display_name: str) -> str:
    ascii_name = unicodedata.normalize("NFKD", display_name).encode("ascii", "ignore").decode()
    slug = "-".join(re.findall(r"[a-z0-9]+", ascii_name.lower()[:40])) or "practice"
    if db.session.scalar(select(exists().where(Therapist.booking_slug == slug))):
        return f"{slug}-{secrets.token_hex(3)}"
    return slug
