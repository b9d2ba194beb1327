from sqlalchemy import select

from handspan.core.database import db
from handspan.scheduling.models import WellbeingLimit

DEFAULT_MIN_BREAK_MIN = 15


def load_limits() -> WellbeingLimit:
    """Return the stored limits or, if the therapist has set none, unsaved defaults."""
    return db.session.scalar(select(WellbeingLimit)) or WellbeingLimit(
        min_break_min=DEFAULT_MIN_BREAK_MIN
    )
