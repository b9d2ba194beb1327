import uuid

from handspan.accounts.models import SubscriptionStatus
from handspan.core.schemas import Schema
from handspan.scheduling.schemas import LimitsResponse, LocationResponse, ServiceResponse
from handspan.soap_notes.schemas import Phrases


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
