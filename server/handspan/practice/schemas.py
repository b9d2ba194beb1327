import re
import uuid
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, StrictBool, StringConstraints

from handspan.accounts.models import BOOKING_SLUG_LENGTHS, SubscriptionStatus
from handspan.core.schemas import (
    OMITTED,
    Name,
    OptionalPhone,
    OptionalShortText,
    PatchSchema,
    Schema,
)
from handspan.scheduling.schemas import LimitsResponse, LocationResponse, ServiceResponse
from handspan.soap_notes.schemas import Phrases

_BOOKING_SLUG_PATTERN = re.compile(r"[a-z0-9]+(-[a-z0-9]+)*")
_TIMEZONE_NAMES = available_timezones() - {"localtime", "Factory"}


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
    display_name: Name = OMITTED
    practice_name: Name = OMITTED
    booking_slug: BookingSlug = OMITTED
    timezone: Annotated[str, AfterValidator(_validate_timezone)] = OMITTED
    phone: OptionalPhone = None
    address: OptionalShortText = None
    qualifications: OptionalShortText = None
    membership_number: OptionalShortText = None
    lock_enabled: StrictBool = OMITTED
    activity_emails_enabled: StrictBool = OMITTED
    client_reminders_enabled: StrictBool = OMITTED


class Account(Schema):
    id: uuid.UUID
    email: str
    display_name: str
    practice_name: str
    timezone: str
    booking_slug: str
    booking_url: str
    subscription_status: SubscriptionStatus
    phone: str | None
    address: str | None
    qualifications: str | None
    membership_number: str | None
    lock_enabled: bool
    activity_emails_enabled: bool
    client_reminders_enabled: bool


class Practice(Schema):
    account: Account
    locations: list[LocationResponse]
    services: list[ServiceResponse]
    limits: LimitsResponse
    phrases: Phrases
    card_payments_enabled: bool
