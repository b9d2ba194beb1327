"""Assembles the four steps of a therapist's form."""

import uuid
from dataclasses import replace

from itsdangerous import BadData, URLSafeSerializer

from handspan.accounts.practice_scope import get_therapist
from handspan.clients.models import AlertLevel
from handspan.core.config import get_config
from handspan.core.errors import ApiError
from handspan.core.schemas import Schema
from handspan.intake.custom_questions import load_custom_questions
from handspan.intake.health_questions import HEALTH_STEP
from handspan.intake.models import CustomQuestionKind
from handspan.intake.questions import (
    AlertRule,
    Question,
    QuestionKind,
    Section,
    Step,
    build_yes_no_question,
)
from handspan.intake.schemas import CustomQuestionResponse


class Wording(Schema):
    """The parts of the form that the therapist can change.

    The page carries a signed copy and posts it back, so that a submission is checked against,
    and stored with, what the client saw.
    """

    therapist_name: str
    therapist_email: str
    custom_questions: list[CustomQuestionResponse]


_ABOUT_STEP = Step(
    "About you",
    (
        Section(
            "Your details",
            (
                Question(
                    "dob",
                    "Date of birth",
                    QuestionKind.BIRTH_DATE,
                    required_message="Enter your date of birth, like 27 3 1985.",
                ),
                Question("occupation", "Occupation"),
                Question("gp", "GP surgery"),
            ),
            hint="This takes about three minutes, and helps your therapist treat you safely.",
        ),
        Section(
            "Your visit",
            (
                Question(
                    "visit_reason",
                    "What brings you in?",
                    QuestionKind.PARAGRAPH,
                    required_message="Say in a few words what you’d like help with.",
                ),
                Question("pain_location", "Where does it hurt?"),
            ),
        ),
        Section(
            "In an emergency",
            (
                Question("emergency_name", "Emergency contact’s name"),
                Question("emergency_phone", "Emergency contact’s phone", QuestionKind.PHONE),
            ),
        ),
    ),
)

_TREATMENT_SECTION = Section(
    "Your preferences",
    (
        Question(
            "pressure",
            "What pressure do you like?",
            QuestionKind.CHOICE,
            options=("Light", "Medium", "Firm"),
        ),
        Question("focus_areas", "Areas to focus on"),
        Question(
            "avoid_areas",
            "Areas to avoid",
            alert_rule=AlertRule(AlertLevel.ADAPT, "Avoid", is_title_prefix=True),
        ),
        build_yes_no_question("can_lie_face_down", "Can you lie face down comfortably?"),
        Question(
            "access_needs",
            "Access needs",
            hint="Such as step-free access, or help getting on to the table",
        ),
    ),
    hint="You can change your mind on the day.",
)

_GUARDIAN_SECTION = Section(
    "Parent or guardian",
    (
        Question(
            "guardian_name",
            "Parent or guardian’s full name",
            hint="By typing your name, you give the consent above on their behalf.",
            required_message="Type the parent or guardian’s full name.",
        ),
        Question(
            "guardian_relationship",
            "Relationship to the client",
            required_message="Say how they are related, such as mother.",
        ),
    ),
    hint="Because you’re under 18, a parent or guardian needs to agree too.",
    is_for_minors=True,
)


def load_wording() -> Wording:
    therapist = get_therapist()
    return Wording.model_validate(
        {
            "therapist_name": therapist.display_name,
            "therapist_email": therapist.email,
            "custom_questions": load_custom_questions(),
        }
    )


def sign_wording(wording: Wording, form_id: uuid.UUID) -> str:
    return _create_serializer(form_id).dumps(wording.model_dump(mode="json"))


def verify_wording(signed_wording: str, form_id: uuid.UUID) -> Wording:
    try:
        return Wording.model_validate(_create_serializer(form_id).loads(signed_wording))
    except BadData as error:
        message = "This page is out of date. Please reload it and fill it in again."
        raise ApiError(400, "invalid_wording", message) from error


def _create_serializer(form_id: uuid.UUID) -> URLSafeSerializer:
    return URLSafeSerializer(get_config().secret_key.get_secret_value(), f"intake:{form_id}")


def build_steps(wording: Wording) -> tuple[Step, ...]:
    treatment_sections = [_TREATMENT_SECTION]
    if wording.custom_questions:
        questions = tuple(map(_build_custom_question, wording.custom_questions))
        treatment_sections.append(Section(f"Questions from {wording.therapist_name}", questions))
    return (
        _ABOUT_STEP,
        HEALTH_STEP,
        Step("Your treatment", tuple(treatment_sections)),
        Step("Consent", (_build_consent_section(wording), _GUARDIAN_SECTION)),
    )


def _build_custom_question(custom_question: CustomQuestionResponse) -> Question:
    key, label = f"custom_{custom_question.id.hex}", custom_question.label
    match custom_question.kind:
        case CustomQuestionKind.TEXT:
            question = Question(key, label, QuestionKind.PARAGRAPH)
        case CustomQuestionKind.YES_NO:
            follow_up = Question(f"{key}_details", "Tell us a little more")
            question = build_yes_no_question(key, label, follow_up=follow_up)
        case CustomQuestionKind.CHOICE:
            options = tuple(custom_question.options)
            question = Question(key, label, QuestionKind.CHOICE, options=options)
    required_message = "Please answer this question." if custom_question.is_required else None
    return replace(question, required_message=required_message)


def _build_consent_section(wording: Wording) -> Section:
    name = wording.therapist_name
    return Section(
        "Your consent",
        (
            Question(
                "consent_to_treatment",
                "I consent to massage treatment. My answers are accurate, and I will tell "
                f"{name} if my health changes. I understand that massage does not replace "
                "medical care, and that I can ask to stop at any time.",
                QuestionKind.AGREEMENT,
                required_message="Tick this box to consent to treatment.",
            ),
            Question(
                "consent_to_health_data",
                f"I give my explicit consent for {name} to hold and use my health information "
                "in order to treat me safely.",
                QuestionKind.AGREEMENT,
                hint=f"Your privacy: {name} is responsible for your information. It is stored "
                "encrypted, used only for your care, and usually kept for 8 years after your "
                "last treatment (longer for children). To see it, correct it or withdraw your "
                f"consent, email {wording.therapist_email}. You can also complain to the "
                "Information Commissioner’s Office.",
                required_message="Tick this box so that your answers can be kept.",
            ),
            Question(
                "consent_name",
                "Type your full name to sign",
                required_message="Type your full name.",
            ),
        ),
    )
