from handspan.clients.models import Client
from handspan.scheduling.models import Appointment


def queue_confirmation(appointment: Appointment, client: Client) -> None:
    """Confirm a new appointment to the client and arm its reminder."""


def queue_move_notice(appointment: Appointment, client: Client) -> None:
    """Tell the client the new time or location and re-arm the reminder."""


def queue_cancellation_notice(appointment: Appointment, client: Client) -> None:
    """Tell the client of the cancellation and disarm the reminder."""
