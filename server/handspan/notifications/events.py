import uuid

from handspan.clients.models import Client
from handspan.core.database import db
from handspan.notifications.models import Event, EventType
from handspan.scheduling.models import Appointment


def publish_event(
    event_type: EventType,
    client: Client,
    *,
    appointment: Appointment | None = None,
    intake_form_id: uuid.UUID | None = None,
) -> None:
    """Tell the therapist what `client` did."""
    db.session.add(
        Event(
            type=event_type,
            client_id=client.id,
            appointment_id=appointment.id if appointment else None,
            intake_form_id=intake_form_id,
        )
    )
