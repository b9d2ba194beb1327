import uuid

from sqlalchemy import select, tuple_

from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.clients.models import Client
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.errors import ConflictError, InvalidInputError
from handspan.core.scope import get_or_404
from handspan.intake import pages
from handspan.intake.custom_questions import load_custom_questions, save_custom_questions
from handspan.intake.models import IntakeForm, IntakeStatus
from handspan.intake.schemas import (
    CustomQuestionList,
    CustomQuestionsInput,
    IntakeFormList,
    IntakeFormQuery,
    IntakeFormResponse,
    NewIntakeForm,
)
from handspan.intake.sending import send_form
from handspan.scheduling.models import Appointment

PAGE_SIZE = 50

blueprint = AuthenticatedBlueprint("intake", __name__)
BLUEPRINTS = [blueprint, pages.blueprint]


@blueprint.post("/intake-forms")
@blueprint.input(NewIntakeForm)
@blueprint.output(IntakeFormResponse, status_code=201)
def create_intake_form(json_data: NewIntakeForm) -> IntakeForm:
    """Create a link, which replaces the client's open one."""
    client = get_or_404(Client, json_data.client_id)
    appointment_id = json_data.appointment_id
    appointment = get_or_404(Appointment, appointment_id) if appointment_id else None
    if appointment and appointment.client_id != client.id:
        raise InvalidInputError({"appointmentId": "That appointment belongs to another client."})
    send_email = bool(client.email) if json_data.send_email is None else json_data.send_email
    return send_form(client, appointment, send_email=send_email)


@blueprint.get("/intake-forms")
@blueprint.input(IntakeFormQuery, location="query")
@blueprint.output(IntakeFormList)
def list_intake_forms(query_data: IntakeFormQuery) -> dict[str, object]:
    """List forms, most recently sent first."""
    query = select(IntakeForm).order_by(IntakeForm.sent_at.desc(), IntakeForm.id.desc())
    if query_data.client_id:
        query = query.where(IntakeForm.client_id == get_or_404(Client, query_data.client_id).id)
    if query_data.cursor:
        last_form = get_or_404(IntakeForm, query_data.cursor)
        sort_key = tuple_(IntakeForm.sent_at, IntakeForm.id)
        query = query.where(sort_key < (last_form.sent_at, last_form.id))
    forms = db.session.scalars(query.limit(PAGE_SIZE + 1)).all()
    next_cursor = forms[PAGE_SIZE - 1].id if len(forms) > PAGE_SIZE else None
    return {"items": forms[:PAGE_SIZE], "next_cursor": next_cursor}


@blueprint.get("/intake-forms/<uuid:form_id>")
@blueprint.output(IntakeFormResponse)
def get_intake_form(form_id: uuid.UUID) -> IntakeForm:
    return get_or_404(IntakeForm, form_id)


@blueprint.post("/intake-forms/<uuid:form_id>/review")
@blueprint.output(IntakeFormResponse)
def review_intake_form(form_id: uuid.UUID) -> IntakeForm:
    form = get_or_404(IntakeForm, form_id)
    if form.status is not IntakeStatus.COMPLETED:
        raise ConflictError("form_not_completed", "This form hasn’t been completed yet.")
    form.reviewed_at = form.reviewed_at or get_now()
    return form


@blueprint.get("/intake-questions")
@blueprint.output(CustomQuestionList)
def list_custom_questions() -> dict[str, object]:
    return {"items": load_custom_questions(), "next_cursor": None}


@blueprint.put("/intake-questions")
@blueprint.input(CustomQuestionsInput)
@blueprint.output(CustomQuestionList)
def replace_custom_questions(json_data: CustomQuestionsInput) -> dict[str, object]:
    """Add, edit, reorder and remove the therapist's own questions, as one list."""
    save_custom_questions(json_data.items)
    return {"items": load_custom_questions(), "next_cursor": None}
