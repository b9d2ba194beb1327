import uuid
from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, StrictBool

from handspan.clients.models import AlertLevel
from handspan.core.clock import get_now
from handspan.core.schemas import (
    OMITTED,
    BlankAsNone,
    LocalDate,
    Name,
    OptionalEmail,
    OptionalLongText,
    OptionalPhone,
    OptionalShortText,
    PatchSchema,
    Schema,
)


def _require_past_date(dob: date) -> date:
    if dob > get_now().date():
        raise ValueError("A date of birth can’t be in the future.")
    return dob


DateOfBirth = Annotated[LocalDate, AfterValidator(_require_past_date)]


class ClientDetails(Schema):
    email: OptionalEmail = None
    phone: OptionalPhone = None
    dob: Annotated[DateOfBirth | None, BlankAsNone] = None
    notes: OptionalLongText = None
    address: OptionalShortText = None
    access_notes: OptionalShortText = None
    emergency_contact: OptionalShortText = None
    gp: OptionalShortText = None
    preferences: OptionalShortText = None


class NewClient(ClientDetails):
    name: Name


class ClientPatch(ClientDetails):
    """A partial update: an omitted field is left unchanged."""

    name: Name = OMITTED
    archived: StrictBool = OMITTED


class ClientResponse(Schema):
    id: uuid.UUID
    name: str
    email: str | None
    phone: str | None
    dob: date | None
    notes: str | None
    address: str | None
    access_notes: str | None
    emergency_contact: str | None
    gp: str | None
    preferences: str | None
    created_at: datetime
    archived_at: datetime | None


class AlertDetails(Schema):
    details: OptionalShortText = None
    due_date: Annotated[LocalDate | None, BlankAsNone] = None


class NewAlert(AlertDetails):
    client_id: uuid.UUID
    level: AlertLevel
    title: Name


class AlertPatch(AlertDetails, PatchSchema):
    level: AlertLevel = AlertLevel.CHECK_FIRST
    title: Name = OMITTED


class AlertResponse(Schema):
    id: uuid.UUID
    client_id: uuid.UUID
    level: AlertLevel
    title: str
    details: str | None
    due_date: date | None
    intake_form_id: uuid.UUID | None
    created_at: datetime
    resolved_at: datetime | None
