import uuid

from sqlalchemy import delete, or_

from handspan.core.database import db
from handspan.notifications.models import DeviceToken
from handspan.notifications.schemas import DeviceRegistration


def save_device_token(registration: DeviceRegistration, session_id: uuid.UUID) -> None:
    """Store the registration in place of any earlier one for its token or its session."""
    db.session.execute(
        delete(DeviceToken).where(
            or_(DeviceToken.token == registration.token, DeviceToken.session_id == session_id)
        )
    )
    db.session.add(DeviceToken(session_id=session_id, **registration.model_dump()))
