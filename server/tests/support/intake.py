"""Sends intake forms and fills them in through the client's page."""

import re

from sqlalchemy import select

from handspan.clients.models import Alert
from handspan.core.database import db
from handspan.intake.health_questions import HEALTH_STEP

VALID_ANSWERS = {
    **{
        question.key: "No"
        for section in HEALTH_STEP.sections
        for question in section.questions
        if section.is_checklist
    },
    "dob": "1972-03-27",
    "visit_reason": "Stiff shoulder",
    "can_lie_face_down": "Yes",
    "consent_to_treatment": "Agreed",
    "consent_to_health_data": "Agreed",
    "consent_name": "Tom Whitfield",
}


def create_form(practice, client_id, **fields):
    return practice.api.post("/intake-forms", json={"clientId": client_id, **fields}).json


def get_form(practice, form):
    return practice.api.get(f"/intake-forms/{form['id']}").json


def get_answers(practice, form):
    return {answer["key"]: answer for answer in get_form(practice, form)["answers"]}


def load_signed_wording(app, form):
    return find_signed_wording(app.test_client().get(form["url"]).text)


def find_signed_wording(page):
    return re.search(r'data-signed-wording="([^"]+)"', page)[1]


def submit_form(app, form, signed_wording=None, **answers):
    body = {
        "signedWording": signed_wording or load_signed_wording(app, form),
        "answers": VALID_ANSWERS | answers,
    }
    return app.test_client().post(form["url"], json=body)


def create_completed_form(practice, client_id, **answers):
    form = create_form(practice, client_id, sendEmail=False)
    assert submit_form(practice.app, form, **answers).status_code == 204
    return form


def save_questions(practice, *questions):
    return practice.api.put("/intake-questions", json={"items": list(questions)})


def list_alerts(practice, *attribute_names):
    with practice.open():
        alerts = db.session.scalars(select(Alert).order_by(Alert.created_at)).all()
        return [tuple(getattr(alert, name) for name in attribute_names) for alert in alerts]
