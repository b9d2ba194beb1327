"""The client's web form. Only a valid POST consumes a link."""

from flask import Blueprint, Response, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from pydantic import ValidationError
from werkzeug.exceptions import BadRequest

from handspan.accounts.practice_scope import get_therapist, get_today, open_linked_row
from handspan.clients.ages import ADULT_AGE
from handspan.clients.models import Client
from handspan.core.errors import ConflictError
from handspan.core.link_tokens import hash_link_token
from handspan.core.rate_limits import limiter
from handspan.core.scope import get_or_404
from handspan.intake.answers import get_due_date_range
from handspan.intake.completion import complete_form
from handspan.intake.models import IntakeForm, IntakeStatus
from handspan.intake.questionnaire import build_steps, load_wording, sign_wording, verify_wording
from handspan.intake.questions import AGREED
from handspan.intake.schemas import Submission
from handspan.intake.sending import withdraw_invitation
from handspan.notifications.events import publish_event
from handspan.notifications.models import EventType

blueprint = Blueprint("intake_pages", __name__, url_prefix="/intake")


@blueprint.after_request
def _forbid_indexing(response: Response) -> Response:
    response.headers["X-Robots-Tag"] = "noindex"
    return response


@blueprint.get("/<token>")
@limiter.limit("60 per minute")
def show_form(token: str) -> ResponseReturnValue:
    form = _open_form(token, lock=False)
    therapist = get_therapist()
    if form.status is IntakeStatus.COMPLETED:
        return render_template("intake/completed.html", therapist=therapist)
    if not form.is_open:
        return render_template("intake/expired.html", therapist=therapist), 410
    wording = load_wording()
    today = get_today()
    return render_template(
        "intake/form.html",
        therapist=therapist,
        steps=build_steps(wording),
        signed_wording=sign_wording(wording, form.id),
        today=today,
        due_date_range=get_due_date_range(today),
        adult_age=ADULT_AGE,
        agreed_value=AGREED,
        token=token,
    )


@blueprint.post("/<token>")
@limiter.limit("20 per 10 minutes")
def submit_form(token: str) -> ResponseReturnValue:
    try:
        submission = Submission.model_validate_json(request.get_data())
    except ValidationError as error:
        raise BadRequest from error
    form = _open_form(token, lock=True)
    if form.status is IntakeStatus.COMPLETED:
        raise ConflictError("form_completed", "This form has already been completed")
    if not form.is_open:
        raise ConflictError("link_expired", "This link has expired")
    client = get_or_404(Client, form.client_id)
    wording = verify_wording(submission.signed_wording, form.id)
    complete_form(form, client, wording, submission.answers)
    withdraw_invitation(form)
    publish_event(EventType.INTAKE_COMPLETED, client, intake_form_id=form.id)
    return "", 204


@blueprint.get("/<token>/thanks")
@limiter.limit("60 per minute")
def show_thanks(token: str) -> ResponseReturnValue:
    if _open_form(token, lock=False).status is not IntakeStatus.COMPLETED:
        return redirect(url_for(".show_form", token=token))
    return render_template("intake/thanks.html", therapist=get_therapist())


def _open_form(token: str, *, lock: bool) -> IntakeForm:
    return open_linked_row(IntakeForm, IntakeForm.token_hash == hash_link_token(token), lock=lock)
