import uuid
from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, StrictBool, ValidationInfo, field_validator, model_validator

from handspan.core.schemas import Name, NoNul, Schema
from handspan.intake.models import CustomQuestionKind, IntakeAnswer, IntakeStatus, ReportedAlert

MAX_CUSTOM_QUESTION_COUNT = 20
MAX_OPTION_COUNT = 10


class NewIntakeForm(Schema):
    client_id: uuid.UUID
    appointment_id: uuid.UUID | None = None
    send_email: StrictBool | None = Field(
        default=None, description="Defaults to whether the client has an email address."
    )


class IntakeFormResponse(Schema):
    id: uuid.UUID
    client_id: uuid.UUID
    appointment_id: uuid.UUID | None
    status: IntakeStatus
    url: str | None
    is_automatic: bool
    is_emailed: bool
    answers: list[IntakeAnswer] | None
    reported_alerts: list[ReportedAlert] | None
    consent_name: str | None
    sent_at: datetime
    expires_at: datetime
    completed_at: datetime | None
    reviewed_at: datetime | None

    @model_validator(mode="after")
    def _report_lapsed_link_as_expired(self) -> Self:
        if self.status is IntakeStatus.SENT and self.url is None:
            self.status = IntakeStatus.EXPIRED
        return self


class IntakeFormQuery(Schema):
    client_id: uuid.UUID | None = None
    cursor: uuid.UUID | None = None


class IntakeFormList(Schema):
    items: list[IntakeFormResponse]
    next_cursor: uuid.UUID | None


class CustomQuestionInput(Schema):
    id: uuid.UUID | None = Field(default=None, description="Omit for a new question.")
    label: Name
    kind: CustomQuestionKind
    options: list[Name] = Field(default=[], max_length=MAX_OPTION_COUNT, validate_default=True)
    is_required: StrictBool = False

    @field_validator("options")
    @classmethod
    def _check_options(cls, options: list[str], info: ValidationInfo) -> list[str]:
        if info.data.get("kind") is not CustomQuestionKind.CHOICE:
            return []
        if len(options) < 2:
            raise ValueError("Give at least two choices.")
        if len({option.casefold() for option in options}) < len(options):
            raise ValueError("Each choice must be different.")
        return options


class CustomQuestionsInput(Schema):
    items: list[CustomQuestionInput] = Field(max_length=MAX_CUSTOM_QUESTION_COUNT)


class CustomQuestionResponse(Schema):
    id: uuid.UUID
    label: str
    kind: CustomQuestionKind
    options: list[str]
    is_required: bool


class CustomQuestionList(Schema):
    items: list[CustomQuestionResponse]
    next_cursor: None


class Submission(Schema):
    """The body that the client's page posts. `answers` maps a question's key to its text."""

    signed_wording: str
    answers: dict[str, Annotated[str, NoNul]]
