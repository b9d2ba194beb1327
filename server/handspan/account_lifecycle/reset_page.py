"""The web page behind a password reset link."""

from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue

from handspan.account_lifecycle.passwords import find_therapist_by_reset_token, reset_password
from handspan.accounts.models import Therapist
from handspan.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from handspan.accounts.practice_scope import enter_practice_by_id
from handspan.core.rate_limits import limiter

reset_page_blueprint = Blueprint("password_reset_page", __name__, url_prefix="/reset-password")
limiter.limit("30 per 5 minutes")(reset_page_blueprint)


@reset_page_blueprint.get("/<token>")
def show_reset_form(token: str) -> ResponseReturnValue:
    therapist = find_therapist_by_reset_token(token)
    if therapist is None:
        return _render_expired_page()
    return _render_form(therapist, error=None)


@reset_page_blueprint.post("/<token>")
def submit_reset_form(token: str) -> ResponseReturnValue:
    password = request.form.get("password", "")
    therapist = find_therapist_by_reset_token(token)
    if therapist is None:
        return _render_expired_page()
    if error := _find_password_error(password):
        return _render_form(therapist, error), 422
    enter_practice_by_id(therapist.id, lock=True)
    # A concurrent submission may have used the link before this one acquired the lock.
    if find_therapist_by_reset_token(token) is None:
        return _render_expired_page()
    reset_password(password)
    return render_template("password_reset/done.html", therapist=therapist)


def _find_password_error(password: str) -> str | None:
    if len(password) < MIN_PASSWORD_LENGTH:
        return f"Use at least {MIN_PASSWORD_LENGTH} characters."
    if len(password) > MAX_PASSWORD_LENGTH:
        return f"Use at most {MAX_PASSWORD_LENGTH} characters."
    if "\x00" in password:
        return "Remove the null character from this password."
    return None


def _render_form(therapist: Therapist, error: str | None) -> str:
    return render_template(
        "password_reset/form.html", therapist=therapist, error=error, min_length=MIN_PASSWORD_LENGTH
    )


def _render_expired_page() -> ResponseReturnValue:
    return render_template("password_reset/expired.html"), 410
