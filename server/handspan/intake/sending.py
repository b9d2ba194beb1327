from handspan.clients.models import Client
from handspan.scheduling.models import Appointment


def send_form_if_due(appointment: Appointment, client: Client) -> None:
    """Send an intake form for a newly booked `appointment` if `client` needs one now."""
