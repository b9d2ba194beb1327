"""Applies a client's submission to their record."""

from collections.abc import Mapping
from datetime import date

from handspan.accounts.practice_scope import get_today
from handspan.clients.models import Client
from handspan.core.clock import get_now
from handspan.intake.alerts import record_alerts
from handspan.intake.answers import Answer, parse_answers
from handspan.intake.models import IntakeForm, IntakeStatus
from handspan.intake.questionnaire import Wording, build_steps
from handspan.intake.questions import NO


def complete_form(
    form: IntakeForm, client: Client, wording: Wording, texts: Mapping[str, str]
) -> None:
    """Store `texts` as the answers to the open `form`, or raise InvalidInputError."""
    answers = parse_answers(build_steps(wording), texts, get_today())
    form.status = IntakeStatus.COMPLETED
    form.completed_at = get_now()
    form.consent_name = answers.pop("consent_name").text
    form.answers = [answer.build_record() for answer in answers.values()]
    form.reported_alerts = record_alerts(form, answers.values())
    _fill_empty_details(client, answers)


def _fill_empty_details(client: Client, answers: Mapping[str, Answer]) -> None:
    values = {key: answer.value for key, answer in answers.items()}
    details = {
        "dob": values["dob"],
        "gp": values["gp"],
        "emergency_contact": _join_parts(", ", values["emergency_name"], values["emergency_phone"]),
        "preferences": _join_parts(
            "; ",
            values["pressure"] and f"{values['pressure']} pressure",
            values["focus_areas"] and f"Focus: {values['focus_areas']}",
            "Can’t lie face down" if values["can_lie_face_down"] == NO else None,
            values["access_needs"] and f"Access: {values['access_needs']}",
        ),
    }
    for field_name, value in details.items():
        if value and not getattr(client, field_name):
            setattr(client, field_name, value)


def _join_parts(separator: str, *parts: str | date | None) -> str:
    return separator.join(str(part) for part in parts if part)
