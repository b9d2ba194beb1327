from datetime import timedelta

from dev.seed.clients import get_seeded_client
from handspan.clients.models import Alert, AlertLevel
from handspan.core.clock import get_now
from handspan.core.database import db

_OPEN_ALERTS = (
    ("Alistair MacLeod", AlertLevel.CHECK_FIRST, "High blood pressure", "Sit him up slowly."),
    ("Margaret Ellwood", AlertLevel.ADAPT, "Can’t lie face down", "Side-lying, with two pillows."),
    ("Grace Lin", AlertLevel.ALLERGY, "Allergy: lavender oil", "Came up in a rash in October."),
)


def seed_alerts() -> None:
    """Add the therapist's own alerts. Those raised by an intake form are seeded with the form."""
    now = get_now()
    for client_name, level, title, details in _OPEN_ALERTS:
        db.session.add(
            Alert(
                client_id=get_seeded_client(client_name).id,
                level=level,
                title=title,
                details=details,
                created_at=now - timedelta(days=45),
            )
        )
    db.session.add(
        Alert(
            client_id=get_seeded_client("Tom Whitfield").id,
            level=AlertLevel.ADAPT,
            title="Bruised left shin",
            details="From five-a-side. Work around it.",
            created_at=now - timedelta(days=70),
            resolved_at=now - timedelta(days=42),
        )
    )
