"""Completed forms for most regulars, one open link and one custom question."""

import itertools
from datetime import timedelta

from sqlalchemy import select

from dev.seed.clients import CLIENT_NAMES, get_seeded_client
from handspan.clients.models import Alert
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.intake.completion import complete_form
from handspan.intake.custom_questions import save_custom_questions
from handspan.intake.health_questions import HEALTH_STEP
from handspan.intake.models import LINK_LIFETIME, CustomQuestionKind
from handspan.intake.questionnaire import load_wording
from handspan.intake.questions import AGREED, NO, YES
from handspan.intake.schemas import CustomQuestionInput
from handspan.intake.sending import send_form

_REFERRAL_OPTIONS = ["A friend", "My GP or physio", "Online search", "Instagram"]
_CLIENT_NAMES_WITHOUT_FORM = ("Siobhán O’Neill", "Harvey Stone", "Oliver Grant")
_PROFILE_KEYS = ("occupation", "visit_reason", "pain_location", "pressure")
_PROFILES = (
    ("Software developer", "Stiff from long days at a desk", "Neck and shoulders", "Firm"),
    ("Surveyor", "Training for the Bath Half", "Right shoulder and lower back", "Firm"),
    ("Teacher", "Tension headaches", "Base of the skull", "Medium"),
    ("Gardener", "Aching after work", "Lower back", "Medium"),
    ("Nurse", "To relax and sleep better", "", "Light"),
)
_HEALTH_ANSWERS = {
    "Tom Whitfield": {"nut_allergy": YES},
    "Colin Ellwood": {"diabetes": YES, "diabetes_details": "Type 2", "medications": "Metformin"},
    "Margaret Ellwood": {
        "osteoporosis": YES,
        "implant": YES,
        "implant_details": "Left hip, 2021",
        "pressure": "Light",
    },
    "Gareth Bowen": {"avoid_areas": "Feet"},
}


def seed_intake_forms() -> None:
    referral_question = CustomQuestionInput(
        label="How did you hear about me?",
        kind=CustomQuestionKind.CHOICE,
        options=_REFERRAL_OPTIONS,
    )
    save_custom_questions([referral_question])
    for name in CLIENT_NAMES[:34]:
        if name not in _CLIENT_NAMES_WITHOUT_FORM:
            age_days = 183 + CLIENT_NAMES.index(name) * 3
            _add_completed_form(name, age_days, _HEALTH_ANSWERS.get(name, {}), is_reviewed=True)
    _add_recent_forms()
    send_form(get_seeded_client("Siobhán O’Neill"), None, send_email=True)


def _add_recent_forms() -> None:
    blood_thinner_answers = {
        "nut_allergy": YES,
        "blood_thinners": YES,
        "blood_thinners_details": "apixaban",
        "medications": "Apixaban 5 mg, twice a day",
        "pressure": "Medium",
    }
    _add_completed_form("Tom Whitfield", 3, blood_thinner_answers, is_reviewed=False)
    pregnancy_answers = {
        "pregnancy": YES,
        "pregnancy_due_date": (get_now() + timedelta(weeks=18)).date().isoformat(),
        "can_lie_face_down": NO,
        "pressure": "Light",
    }
    pregnant_client = get_seeded_client("Hannah Brooks")
    pregnant_client.dob = (get_now() - timedelta(days=33 * 365)).date()
    _add_completed_form(pregnant_client.name, 12, pregnancy_answers, is_reviewed=True)


def _add_completed_form(
    client_name: str, age_days: int, answers: dict[str, str], *, is_reviewed: bool
) -> None:
    client = get_seeded_client(client_name)
    index = CLIENT_NAMES.index(client_name)
    wording = load_wording()
    emergency_name, _, emergency_phone = (client.emergency_contact or "").partition(", ")
    checklists = (section.questions for section in HEALTH_STEP.sections if section.is_checklist)
    default_answers = {
        **{question.key: NO for question in itertools.chain(*checklists)},
        **dict(zip(_PROFILE_KEYS, _PROFILES[index % len(_PROFILES)], strict=True)),
        f"custom_{wording.custom_questions[0].id.hex}": _REFERRAL_OPTIONS[index % 4],
        "dob": str(client.dob),
        "gp": client.gp or "",
        "emergency_name": emergency_name,
        "emergency_phone": emergency_phone,
        "can_lie_face_down": YES,
        "consent_to_treatment": AGREED,
        "consent_to_health_data": AGREED,
        "consent_name": client_name,
    }
    form = send_form(client, None, send_email=False)
    complete_form(form, client, wording, default_answers | answers)

    completed_at = get_now() - timedelta(days=age_days)
    form.is_emailed = True
    form.sent_at = completed_at - timedelta(hours=5)
    form.expires_at = form.sent_at + LINK_LIFETIME
    form.completed_at = completed_at
    form.reviewed_at = completed_at + timedelta(hours=2) if is_reviewed else None
    for alert in db.session.scalars(select(Alert).where(Alert.intake_form_id == form.id)):
        alert.created_at = completed_at
