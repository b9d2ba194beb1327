from sqlalchemy import select

from handspan.core.database import db
from handspan.scheduling.models import WellbeingLimit

DEFAULT_MIN_BREAK_MIN = 15
_LIMITS_QUERY = select(WellbeingLimit)


def load_limits() -> WellbeingLimit:
    """Return the stored limits or, if the therapist has set none, unsaved defaults."""
    return db.session.scalar(_LIMITS_QUERY) or WellbeingLimit(min_break_min=DEFAULT_MIN_BREAK_MIN)
