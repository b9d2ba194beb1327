"""The health step, and the alert that each Yes raises.

A key identifies its question across a client's forms and alerts, so it must never change.
"""

from handspan.clients.models import AlertLevel
from handspan.intake.questions import (
    AlertRule,
    Question,
    QuestionKind,
    Section,
    Step,
    build_yes_no_question,
)

_POSTPONE = AlertLevel.POSTPONE
_CHECK_FIRST = AlertLevel.CHECK_FIRST
_ADAPT = AlertLevel.ADAPT
_ALLERGY = AlertLevel.ALLERGY


def _build_condition(
    key: str,
    label: str,
    level: AlertLevel,
    alert_title: str,
    details_label: str = "Tell us a little more",
    hint: str | None = None,
) -> Question:
    return build_yes_no_question(
        key,
        label,
        hint=hint,
        follow_up=Question(f"{key}_details", details_label),
        alert_rule=AlertRule(level, alert_title),
    )


def _build_allergy(key: str, label: str, allergen: str) -> Question:
    return _build_condition(key, label, _ALLERGY, f"Allergy: {allergen}", "How do you react?")


_CURRENT_CONDITIONS = (
    _build_condition(
        "contagious_illness",
        "A fever or contagious illness",
        _POSTPONE,
        "Fever or contagious illness",
    ),
    _build_condition(
        "skin_infection",
        "An infectious skin condition",
        _POSTPONE,
        "Infectious skin condition",
        "What and where?",
    ),
    _build_condition(
        "recent_injury",
        "An injury in the last 48 hours",
        _POSTPONE,
        "Recent injury",
        "What and where?",
    ),
    _build_condition(
        "current_blood_clot",
        "A blood clot (DVT) at the moment",
        _POSTPONE,
        "Current blood clot (DVT)",
        "Where?",
    ),
    _build_condition(
        "skin_damage",
        "Cuts, bruises, rashes or sunburn",
        _ADAPT,
        "Cuts, bruises, rash or sunburn",
        "Where?",
    ),
    build_yes_no_question(
        "pregnancy",
        "Pregnant, or could be",
        follow_up=Question("pregnancy_due_date", "Due date", QuestionKind.DUE_DATE),
        alert_rule=AlertRule(_CHECK_FIRST, "Pregnant"),
    ),
)

_MEDICAL_CONDITIONS = (
    _build_condition(
        "heart_condition",
        "A heart condition or pacemaker",
        _CHECK_FIRST,
        "Heart condition or pacemaker",
    ),
    _build_condition(
        "blood_pressure",
        "High or low blood pressure",
        _CHECK_FIRST,
        "High or low blood pressure",
        "Which, and is it controlled?",
    ),
    _build_condition(
        "past_blood_clot",
        "A past blood clot or stroke",
        _CHECK_FIRST,
        "Past blood clot or stroke",
        "What and when?",
    ),
    _build_condition(
        "blood_thinners",
        "Taking blood thinners",
        _CHECK_FIRST,
        "Takes blood thinners",
        "Which medicine?",
        hint="Such as warfarin, apixaban, rivaroxaban, edoxaban, dabigatran or clopidogrel",
    ),
    _build_condition("bleeding_disorder", "A bleeding disorder", _CHECK_FIRST, "Bleeding disorder"),
    _build_condition(
        "cancer", "Cancer, or lymph nodes removed", _CHECK_FIRST, "Cancer or lymph nodes removed"
    ),
    _build_condition("diabetes", "Diabetes", _CHECK_FIRST, "Diabetes"),
    _build_condition("epilepsy", "Epilepsy", _CHECK_FIRST, "Epilepsy"),
    _build_condition("varicose_veins", "Varicose veins", _ADAPT, "Varicose veins", "Where?"),
    _build_condition("lump", "An undiagnosed lump", _ADAPT, "Undiagnosed lump", "Where?"),
)

_MUSCULOSKELETAL_CONDITIONS = (
    _build_condition("osteoporosis", "Osteoporosis", _CHECK_FIRST, "Osteoporosis"),
    _build_condition(
        "arthritis", "Inflammatory arthritis", _CHECK_FIRST, "Inflammatory arthritis", "Where?"
    ),
    _build_condition(
        "disc_problem", "A disc or nerve problem", _CHECK_FIRST, "Disc or nerve problem", "Where?"
    ),
    _build_condition(
        "recent_surgery",
        "Surgery or a fracture in the last 6 months",
        _CHECK_FIRST,
        "Recent surgery or fracture",
        "What and when?",
    ),
    _build_condition(
        "implant",
        "A joint replacement or implant",
        _ADAPT,
        "Joint replacement or implant",
        "Where?",
    ),
)

_ALLERGIES = (
    _build_allergy("nut_allergy", "Allergy to nuts or nut oils", "nut oils"),
    _build_allergy("essential_oil_allergy", "Allergy to essential oils", "essential oils"),
    _build_allergy("latex_allergy", "Allergy to latex", "latex"),
    _build_allergy("lanolin_allergy", "Allergy to lanolin or beeswax", "lanolin or beeswax"),
    _build_allergy("tape_allergy", "Allergy to tape or plasters", "tape"),
    build_yes_no_question(
        "other_allergy",
        "Any other allergy",
        follow_up=Question(
            "other_allergy_details",
            "What are you allergic to?",
            required_message="Say what you’re allergic to.",
        ),
        alert_rule=AlertRule(_ALLERGY, "Allergy", is_title_prefix=True),
    ),
    _build_condition(
        "adrenaline_pen",
        "I carry an adrenaline pen",
        _ALLERGY,
        "Carries an adrenaline pen",
        "Where do you keep it?",
    ),
)

_MEDICATIONS = Question(
    "medications",
    "Medicines you take",
    QuestionKind.PARAGRAPH,
    hint="Include painkillers and anything you buy yourself",
)

HEALTH_STEP = Step(
    "Your health",
    (
        Section(
            "At the moment",
            _CURRENT_CONDITIONS,
            hint="Do any of these apply to you? A Yes doesn’t cancel your booking.",
            is_checklist=True,
        ),
        Section("Medical history", _MEDICAL_CONDITIONS, is_checklist=True),
        Section("Bones and joints", _MUSCULOSKELETAL_CONDITIONS, is_checklist=True),
        Section("Allergies", _ALLERGIES, is_checklist=True),
        Section("Medication", (_MEDICATIONS,)),
    ),
)
