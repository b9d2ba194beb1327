"""The wording of dates, numbers and statuses in documents."""

from datetime import datetime

from handspan.accounts.practice_scope import get_therapist
from handspan.clients.models import AlertLevel
from handspan.core.formatting import format_date, format_time
from handspan.payments.models import PaymentMethod, PaymentStatus
from handspan.scheduling.models import AppointmentStatus

ALERT_LEVEL_LABELS = {
    AlertLevel.POSTPONE: "Consider postponing",
    AlertLevel.ALLERGY: "Allergy",
    AlertLevel.CHECK_FIRST: "Check first",
    AlertLevel.ADAPT: "Avoid or adapt",
}
APPOINTMENT_STATUS_LABELS = {
    AppointmentStatus.BOOKED: "Booked",
    AppointmentStatus.IN_SESSION: "In session",
    AppointmentStatus.COMPLETED: "Completed",
    AppointmentStatus.CANCELLED: "Cancelled",
    AppointmentStatus.NO_SHOW: "No-show",
}


def format_local_date(instant: datetime) -> str:
    """Return "12 January 2027", in the therapist's time zone."""
    return format_date(instant.astimezone(get_therapist().zone))


def format_local_datetime(instant: datetime) -> str:
    """Return "12 January 2027, 14:00", in the therapist's time zone."""
    local_datetime = instant.astimezone(get_therapist().zone)
    return f"{format_date(local_datetime)}, {format_time(local_datetime)}"


def format_receipt_number(receipt_number: int) -> str:
    return f"{receipt_number:04}"


def describe_payment_status(status: PaymentStatus, method: PaymentMethod) -> str:
    is_mistake = status is PaymentStatus.CANCELLED and method is not PaymentMethod.CARD
    return "Entered by mistake" if is_mistake else status.capitalize()


def join_phrases(*phrases: str | None) -> str:
    return " · ".join(filter(None, phrases))
