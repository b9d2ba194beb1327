"""The therapist's profile and preferences."""

import re
from typing import Annotated
from zoneinfo import available_timezones

from psycopg.errors import UniqueViolation
from pydantic import AfterValidator, Field, StrictBool, StringConstraints
from sqlalchemy.exc import IntegrityError

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.accounts.models import BOOKING_SLUG_LENGTHS, Therapist
from handspan.accounts.practice_scope import get_therapist
from handspan.core.database import db
from handspan.core.errors import InvalidInputError
from handspan.core.schemas import Name, OptionalPhone, OptionalShortText, PatchSchema
from handspan.practice.schemas import Account

_BOOKING_SLUG_PATTERN = re.compile(r"[a-z0-9]+(-[a-z0-9]+)*")
_TIMEZONE_NAMES = available_timezones() - {"localtime", "Factory"}

account_blueprint = AuthenticatedBlueprint("account_settings", __name__)


def _validate_booking_slug(slug: str) -> str:
    if len(slug) not in BOOKING_SLUG_LENGTHS or not _BOOKING_SLUG_PATTERN.fullmatch(slug):
        raise ValueError(
            f"Use {BOOKING_SLUG_LENGTHS[0]} to {BOOKING_SLUG_LENGTHS[-1]} letters, numbers "
            "and hyphens, like maya-ellis."
        )
    return slug


def _validate_timezone(name: str) -> str:
    if name not in _TIMEZONE_NAMES:
        raise ValueError("Choose a time zone like Europe/London.")
    return name


BookingSlug = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True),
    AfterValidator(_validate_booking_slug),
]


class AccountUpdate(PatchSchema):
    display_name: Name = Field(default_factory=str)
    practice_name: Name = Field(default_factory=str)
    booking_slug: BookingSlug = Field(default_factory=str)
    timezone: Annotated[str, AfterValidator(_validate_timezone)] = Field(default_factory=str)
    phone: OptionalPhone = None
    address: OptionalShortText = None
    qualifications: OptionalShortText = None
    membership_number: OptionalShortText = None
    lock_enabled: StrictBool = Field(default_factory=bool)
    activity_emails_enabled: StrictBool = Field(default_factory=bool)
    client_reminders_enabled: StrictBool = Field(default_factory=bool)


@account_blueprint.get("/account")
@account_blueprint.output(Account)
def get_account() -> Therapist:
    return get_therapist()


@account_blueprint.patch("/account")
@account_blueprint.input(AccountUpdate)
@account_blueprint.output(Account)
def update_account(json_data: AccountUpdate) -> Therapist:
    therapist = get_therapist()
    json_data.apply_to(therapist)
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise InvalidInputError({"bookingSlug": "That link is taken. Try another."}) from error
    return therapist
