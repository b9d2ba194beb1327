"""Turns answers into alerts. Only the therapist ever resolves one."""

import textwrap
from collections.abc import Iterable, Sequence
from datetime import date

from sqlalchemy import select

from handspan.clients.models import Alert
from handspan.core.database import db
from handspan.intake.answers import Answer
from handspan.intake.models import IntakeForm, ReportedAlert
from handspan.intake.questions import YES, QuestionKind

_MAX_TITLE_LENGTH = 60
# What people type in an optional field instead of leaving it empty.
_EMPTY_REPLIES = frozenset({"", "no", "none", "nothing", "nowhere", "nope", "n/a", "na", "nil"})


def record_alerts(form: IntakeForm, answers: Iterable[Answer]) -> list[ReportedAlert]:
    open_alerts = db.session.scalars(
        select(Alert).where(Alert.client_id == form.client_id, Alert.resolved_at.is_(None))
    ).all()
    reported_alerts = []
    for answer in answers:
        new_alert = _build_alert(form, answer)
        if new_alert is None:
            continue
        open_alert = _find_same_alert(open_alerts, new_alert)
        if open_alert:
            _add_new_information(open_alert, new_alert)
        else:
            db.session.add(new_alert)
        reported_alerts.append(
            ReportedAlert(
                alert_id=(open_alert or new_alert).id,
                answer_key=answer.question.key,
                level=new_alert.level,
                title=new_alert.title,
                details=new_alert.details,
                due_date=new_alert.due_date,
            )
        )
    return reported_alerts


def _build_alert(form: IntakeForm, answer: Answer) -> Alert | None:
    rule = answer.question.alert_rule
    if rule is None or not _is_affirmative(answer):
        return None
    information = answer.follow_up_value if answer.question.follow_up else answer.value
    question_key, title = answer.question.key, rule.title
    details = information if isinstance(information, str) else None
    if rule.is_title_prefix and details:
        # Each different allergen or area is an alert of its own.
        question_key = f"{question_key}:{details.casefold()}"
        full_title = f"{rule.title}: {details}"
        title = textwrap.shorten(full_title, _MAX_TITLE_LENGTH, placeholder="…")
        details = None if title == full_title else details
    return Alert(
        client_id=form.client_id,
        intake_form_id=form.id,
        question_key=question_key,
        level=rule.level,
        title=title,
        details=details,
        due_date=information if isinstance(information, date) else None,
    )


def _is_affirmative(answer: Answer) -> bool:
    if answer.question.kind is QuestionKind.YES_NO:
        return answer.value == YES
    return str(answer.value or "").casefold().strip(" .-") not in _EMPTY_REPLIES


def _find_same_alert(open_alerts: Sequence[Alert], new_alert: Alert) -> Alert | None:
    """Match on the question, which survives a retitling, or on a title the therapist typed."""
    question_key, title = new_alert.question_key, new_alert.title.casefold()
    for alert in open_alerts:
        if alert.question_key == question_key or alert.title.casefold() == title:
            return alert
    return None


def _add_new_information(open_alert: Alert, new_alert: Alert) -> None:
    """Append rather than replace, because the therapist may have written the current details."""
    current_details, new_details = open_alert.details or "", new_alert.details or ""
    if new_details.casefold() not in current_details.casefold():
        open_alert.details = "; ".join(filter(None, (current_details, new_details)))
    if new_alert.due_date:
        open_alert.due_date = new_alert.due_date
