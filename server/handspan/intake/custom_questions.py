"""The questions that a therapist adds to the standard form."""

from collections.abc import Sequence

from sqlalchemy import select

from handspan.core.database import db
from handspan.core.errors import NotFoundError
from handspan.intake.models import CustomQuestion
from handspan.intake.schemas import CustomQuestionInput


def load_custom_questions() -> Sequence[CustomQuestion]:
    return db.session.scalars(select(CustomQuestion).order_by(CustomQuestion.position)).all()


def save_custom_questions(inputs: Sequence[CustomQuestionInput]) -> None:
    """Make `inputs` the whole list. A kept ID lets the app compare answers across forms."""
    remaining_questions = {question.id: question for question in load_custom_questions()}
    for position, item in enumerate(inputs):
        question = remaining_questions.pop(item.id, None) if item.id else CustomQuestion()
        if question is None:
            raise NotFoundError
        question.position = position
        question.label = item.label
        question.kind = item.kind
        question.options = item.options
        question.is_required = item.is_required
        db.session.add(question)
    for question in remaining_questions.values():
        db.session.delete(question)
