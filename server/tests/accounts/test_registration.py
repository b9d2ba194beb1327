import re

import pytest

from handspan.accounts.registration import NewAccount, create_therapist
from handspan.core.database import db
from handspan.core.errors import InvalidInputError
from tests.support.locks import run_during_write
from tests.support.practice import PASSWORD


def build_account(email, display_name="Maya Ellis"):
    return NewAccount(email=email, password=PASSWORD, display_name=display_name)


def register_account(app, account):
    with app.app_context():
        therapist = create_therapist(account)
        db.session.commit()
    return therapist


def register_concurrently(app, first_account, second_account):
    return run_during_write(
        app, lambda: create_therapist(first_account), lambda: register_account(app, second_account)
    )


def test_booking_slug_is_derived_from_the_name(app):
    therapist = register_account(app, build_account("a@example.com", "Zoë O’Neill"))

    assert therapist.booking_slug == "zoe-oneill"


def test_booking_slug_of_a_short_name_gets_a_suffix(app):
    therapist = register_account(app, build_account("a@example.com", "Jo"))

    assert re.fullmatch("jo-[0-9a-f]{6}", therapist.booking_slug)


def test_concurrent_registration_of_the_same_name_gets_a_suffix(app):
    accounts = build_account("a@example.com"), build_account("b@example.com")

    therapist = register_concurrently(app, *accounts)

    assert re.fullmatch("maya-ellis-[0-9a-f]{6}", therapist.booking_slug)


def test_concurrent_registration_of_the_same_email_is_refused(app):
    accounts = build_account("a@example.com"), build_account("a@example.com", "Sam Rivers")

    with pytest.raises(InvalidInputError):
        register_concurrently(app, *accounts)
