"""The test logins: a working practice, an empty one and one whose subscription is inactive."""

from sqlalchemy import exists, select

from dev.seed.alerts import seed_alerts
from dev.seed.appointments import seed_appointments
from dev.seed.clients import seed_clients
from dev.seed.events import seed_events
from dev.seed.intake import seed_intake_forms
from dev.seed.notes import seed_notes
from dev.seed.payments import seed_payments
from dev.seed.settings import seed_settings
from handspan.accounts.models import SubscriptionStatus, Therapist
from handspan.accounts.practice_scope import enter_practice
from handspan.accounts.registration import NewAccount, create_therapist
from handspan.core.database import db

PASSWORD = "handspan-dev"
SAMPLE_EMAIL = "maya@example.com"
SAMPLE_DISPLAY_NAME = "Maya Ellis"


def seed_accounts() -> None:
    if db.session.scalar(select(exists().where(Therapist.email == SAMPLE_EMAIL))):
        return
    _create_account("empty@example.com", "Sam Rivers", SubscriptionStatus.ACTIVE)
    _create_account("inactive@example.com", "Jo Marsh", SubscriptionStatus.INACTIVE)
    enter_practice(_create_account(SAMPLE_EMAIL, SAMPLE_DISPLAY_NAME, SubscriptionStatus.ACTIVE))
    seed_sample_practice()
    db.session.commit()


def seed_sample_practice() -> None:
    """Fill the practice in scope. Each step builds on the rows of the steps before it."""
    for seed_step in (
        seed_settings,
        seed_clients,
        seed_appointments,
        seed_notes,
        seed_payments,
        seed_intake_forms,
        seed_alerts,
        seed_events,
    ):
        seed_step()
        db.session.flush()


def _create_account(email: str, display_name: str, status: SubscriptionStatus) -> Therapist:
    return create_therapist(
        NewAccount(
            email=email, password=PASSWORD, display_name=display_name, subscription_status=status
        )
    )
