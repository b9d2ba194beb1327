"""The private link with which a client moves or cancels an appointment."""

from datetime import timedelta

from handspan.core.clock import get_now
from handspan.core.link_tokens import build_public_url, generate_link_token, hash_link_token
from handspan.scheduling.models import Appointment

MIN_MOVE_NOTICE = timedelta(hours=24)


def issue_manage_token(appointment: Appointment) -> None:
    """Give `appointment` a new token, which invalidates any earlier link."""
    token = generate_link_token()
    appointment.manage_token = token
    appointment.manage_token_hash = hash_link_token(token)


def build_manage_url(appointment: Appointment) -> str:
    return build_public_url(f"/manage/{appointment.manage_token}")


def has_move_notice(appointment: Appointment) -> bool:
    return appointment.start - get_now() >= MIN_MOVE_NOTICE
