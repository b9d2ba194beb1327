"""Routes that let a developer or an end-to-end test create accounts and set the time."""

import secrets
import uuid

from flask import Blueprint, current_app, request

from dev.clock import SettableClock
from dev.seed.accounts import SAMPLE_DISPLAY_NAME, seed_sample_practice
from handspan.accounts.models import SubscriptionStatus
from handspan.accounts.practice_scope import enter_practice, enter_practice_by_id
from handspan.accounts.registration import NewAccount, create_therapist
from handspan.core.schemas import Instant, Schema

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


class DevAccountOptions(Schema):
    subscription_status: SubscriptionStatus = SubscriptionStatus.ACTIVE
    with_sample_data: bool = False


class ClockSetting(Schema):
    now: Instant


def _get_clock() -> SettableClock:
    clock: SettableClock = current_app.extensions["adapters"].clock
    return clock


@blueprint.post("/accounts")
def create_account() -> tuple[dict[str, object], int]:
    options = DevAccountOptions.model_validate_json(request.get_data() or "{}")
    account = NewAccount(
        email=f"therapist-{secrets.token_hex(5)}@example.com",
        password=secrets.token_urlsafe(12),
        display_name=SAMPLE_DISPLAY_NAME,
        subscription_status=options.subscription_status,
    )
    therapist = create_therapist(account)
    if options.with_sample_data:
        enter_practice(therapist)
        seed_sample_practice()
    return {
        "id": therapist.id,
        "email": account.email,
        "password": account.password,
        "bookingSlug": therapist.booking_slug,
    }, 201


@blueprint.patch("/accounts/<uuid:therapist_id>")
def update_account(therapist_id: uuid.UUID) -> tuple[str, int]:
    options = DevAccountOptions.model_validate_json(request.get_data())
    enter_practice_by_id(therapist_id, lock=True).subscription_status = options.subscription_status
    return "", 204


@blueprint.put("/clock")
def set_clock() -> tuple[str, int]:
    _get_clock().set_now(ClockSetting.model_validate_json(request.get_data()).now)
    return "", 204


@blueprint.delete("/clock")
def reset_clock() -> tuple[str, int]:
    _get_clock().reset()
    return "", 204
