import uuid
from datetime import date, datetime

from handspan.core.schemas import Email, Instant, Name, OptionalShortText, Phone, Schema


class PublicSlotQuery(Schema):
    service_id: uuid.UUID
    location_id: uuid.UUID


class PublicSlotDay(Schema):
    date: date
    start_times: list[datetime]


class PublicSlots(Schema):
    days: list[PublicSlotDay]


class PublicBooking(PublicSlotQuery):
    start: Instant
    name: Name
    email: Email
    phone: Phone
    address: OptionalShortText = None
    access_notes: OptionalShortText = None


class PublicMove(Schema):
    start: Instant


class BookingConfirmation(Schema):
    """It holds nothing about the client, so it is the same for a known and an unknown one."""

    id: uuid.UUID
    start: datetime
    end: datetime
    service_name: str
    price_pence: int
    location_name: str
    manage_url: str
