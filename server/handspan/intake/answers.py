"""Validates what the client typed against the questions that they were asked."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from handspan.clients.ages import is_child_on
from handspan.core.errors import InvalidInputError
from handspan.core.formatting import format_date
from handspan.core.phones import format_phone, normalize_phone
from handspan.core.schemas import SUPPORTED_YEARS
from handspan.intake.models import IntakeAnswer
from handspan.intake.questions import AGREED, YES, Question, QuestionKind, Section, Step

NOT_ANSWERED = "Not answered"


@dataclass(frozen=True)
class Answer:
    section: Section
    question: Question
    value: str | date | None
    follow_up_value: str | date | None

    def build_record(self) -> IntakeAnswer:
        return IntakeAnswer(
            key=self.question.key,
            section=self.section.title,
            question=self.question.label,
            answer=format_date(self.value) if isinstance(self.value, date) else self.text,
            details=self._get_details(),
        )

    @property
    def text(self) -> str:
        return NOT_ANSWERED if self.value is None else str(self.value)

    def _get_details(self) -> str | None:
        if self.question.kind is QuestionKind.AGREEMENT:
            # The privacy notice is part of what the client agreed to.
            return self.question.hint
        if isinstance(self.follow_up_value, date):
            return f"Due {format_date(self.follow_up_value)}"
        return self.follow_up_value


def get_due_date_range(today: date) -> tuple[date, date]:
    return today - timedelta(weeks=4), today + timedelta(weeks=42)


def parse_answers(
    steps: Sequence[Step], texts: Mapping[str, str], today: date
) -> dict[str, Answer]:
    """Return the answers by question key, or raise InvalidInputError with every field's error."""
    answers: dict[str, Answer] = {}
    errors: dict[str, str] = {}

    def parse_field(question: Question) -> str | date | None:
        try:
            return _parse_value(question, texts.get(question.key, "").strip(), today)
        except ValueError as error:
            errors[question.key] = str(error)
            return None

    for section in (section for step in steps for section in step.sections):
        if section.is_for_minors and not _is_minor(answers["dob"].value, today):
            continue
        for question in section.questions:
            value = parse_field(question)
            follow_up = question.follow_up if value == YES else None
            follow_up_value = parse_field(follow_up) if follow_up else None
            answers[question.key] = Answer(section, question, value, follow_up_value)
    if errors:
        raise InvalidInputError(errors)
    return answers


def _is_minor(dob: str | date | None, today: date) -> bool:
    return isinstance(dob, date) and is_child_on(dob, today)


def _parse_value(question: Question, text: str, today: date) -> str | date | None:
    if not text:
        if question.required_message:
            raise ValueError(question.required_message)
        return None
    if len(text) > question.max_length:
        raise ValueError(f"Keep this to {question.max_length:,} characters.")
    match question.kind:
        case QuestionKind.BIRTH_DATE:
            earliest_date = date(SUPPORTED_YEARS[0], 1, 1)
            return _parse_date(text, earliest_date, today, question.required_message)
        case QuestionKind.DUE_DATE:
            message = "Enter a due date in the next 10 months."
            return _parse_date(text, *get_due_date_range(today), message)
        case QuestionKind.PHONE:
            return format_phone(normalize_phone(text))
        case QuestionKind.YES_NO | QuestionKind.CHOICE if text not in question.options:
            raise ValueError("Choose one of the options.")
        case QuestionKind.AGREEMENT if text != AGREED:
            raise ValueError(question.required_message)
        case QuestionKind.TEXT:
            return " ".join(text.split())
    return text


def _parse_date(text: str, earliest_date: date, latest_date: date, message: str | None) -> date:
    try:
        value = date.fromisoformat(text)
    except ValueError as error:
        raise ValueError(message) from error
    if not earliest_date <= value <= latest_date:
        raise ValueError(message)
    return value
