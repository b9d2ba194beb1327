from datetime import timedelta

import pytest
from sqlalchemy import delete

from handspan.accounts.models import AuthSession
from handspan.core.database import db
from tests.support.locks import run_during_write
from tests.support.practice import PASSWORD, update_therapist
from tests.support.times import DEFAULT_NOW


def sign_in(api, email, password=PASSWORD):
    return api.post("/auth/sign-in", json={"email": email, "password": password})


def test_sign_in_ignores_case_and_spaces_in_email(practice, anonymous_api):
    response = sign_in(anonymous_api, f" {practice.therapist.email.upper()} ")

    assert response.status_code == 200


def test_wrong_password_is_refused(practice, anonymous_api):
    response = sign_in(anonymous_api, practice.therapist.email, "wrong password")

    assert (response.status_code, response.json["message"]) == (401, "Email or password incorrect")


def test_unknown_email_gets_the_wrong_password_response(practice, anonymous_api):
    expected = sign_in(anonymous_api, practice.therapist.email, "wrong password").json

    assert sign_in(anonymous_api, "nobody@example.com").json == expected


def test_inactive_subscription_cannot_sign_in(practice, anonymous_api):
    update_therapist(practice, subscription_status="inactive")

    response = sign_in(anonymous_api, practice.therapist.email)

    assert (response.status_code, response.json["code"]) == (403, "subscription_inactive")


@pytest.mark.parametrize(("status", "expected_code"), [("past_due", 200), ("inactive", 403)])
def test_subscription_status_gates_an_existing_session(practice, status, expected_code):
    update_therapist(practice, subscription_status=status)

    assert practice.api.get("/practice").status_code == expected_code


def test_inactive_subscription_can_sign_out(practice):
    update_therapist(practice, subscription_status="inactive")

    assert practice.api.post("/auth/sign-out").status_code == 204


def test_sign_out_revokes_the_token(practice):
    practice.api.post("/auth/sign-out")

    assert practice.api.get("/practice").status_code == 401


def test_session_expires_30_days_after_its_last_use(practice, clock):
    clock.set_now(DEFAULT_NOW + timedelta(days=30))

    assert practice.api.get("/practice").status_code == 401


def test_use_extends_the_session(practice, clock):
    clock.set_now(DEFAULT_NOW + timedelta(days=29))
    practice.api.get("/practice")
    clock.set_now(DEFAULT_NOW + timedelta(days=58))

    assert practice.api.get("/practice").status_code == 200


def test_request_that_extends_its_session_during_a_sign_out_completes(app, practice, clock):
    clock.set_now(DEFAULT_NOW + timedelta(days=1))

    response = run_during_write(
        app, lambda: db.session.execute(delete(AuthSession)), lambda: practice.api.get("/account")
    )

    assert response.status_code == 200


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer not-a-token", "Basic YTpi"])
def test_malformed_authorization_header_is_refused(anonymous_api, header):
    assert anonymous_api.get("/practice", headers={"Authorization": header}).status_code == 401
