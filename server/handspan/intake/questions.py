"""The types that describe a questionnaire."""

import enum
from dataclasses import dataclass

from handspan.clients.models import AlertLevel

YES = "Yes"
NO = "No"
AGREED = "Agreed"


class QuestionKind(enum.StrEnum):
    TEXT = "text"
    PARAGRAPH = "paragraph"
    PHONE = "phone"
    BIRTH_DATE = "birth_date"
    DUE_DATE = "due_date"
    YES_NO = "yes_no"
    CHOICE = "choice"
    AGREEMENT = "agreement"


@dataclass(frozen=True)
class AlertRule:
    """With `is_title_prefix`, the client's text completes the title, as in "Avoid: feet"."""

    level: AlertLevel
    title: str
    is_title_prefix: bool = False


@dataclass(frozen=True)
class Question:
    key: str
    label: str
    kind: QuestionKind = QuestionKind.TEXT
    hint: str | None = None
    options: tuple[str, ...] = ()
    # The error for a missing answer; None if the question is optional.
    required_message: str | None = None
    # Asked when the answer is Yes.
    follow_up: "Question | None" = None
    alert_rule: AlertRule | None = None

    @property
    def max_length(self) -> int:
        return 1_000 if self.kind is QuestionKind.PARAGRAPH else 200


@dataclass(frozen=True)
class Section:
    title: str
    questions: tuple[Question, ...]
    hint: str | None = None
    # Offers one button that answers No to every unanswered question.
    is_checklist: bool = False
    is_for_minors: bool = False


@dataclass(frozen=True)
class Step:
    title: str
    sections: tuple[Section, ...]


def build_yes_no_question(
    key: str,
    label: str,
    *,
    hint: str | None = None,
    follow_up: Question | None = None,
    alert_rule: AlertRule | None = None,
) -> Question:
    return Question(
        key,
        label,
        QuestionKind.YES_NO,
        hint=hint,
        options=(YES, NO),
        required_message="Choose Yes or No.",
        follow_up=follow_up,
        alert_rule=alert_rule,
    )
