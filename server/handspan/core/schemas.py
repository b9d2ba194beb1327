"""Base classes and shared field types for request and response bodies."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, Self

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from handspan.core.formatting import format_single_line
from handspan.core.phones import normalize_phone

MAX_NAME_LENGTH = 200
MAX_SHORT_TEXT_LENGTH = 1_000
MAX_LONG_TEXT_LENGTH = 20_000
SUPPORTED_YEARS = range(1900, 2200)


class Schema(BaseModel):
    """A camelCase body. Response fields take no default, so generated types require them."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )

    @classmethod
    def build_from(cls, source: object) -> Self:
        """Validate an entity or a snake_case mapping, without first trying each camelCase alias."""
        return cls.model_validate(source, by_alias=False, by_name=True)


# The default of a patch field that may be omitted but may not be null.
OMITTED: Any = Field(default_factory=lambda: None)


class PatchSchema(Schema):
    """A partial update: an omitted field is left unchanged."""

    def apply_to(self, target: object) -> None:
        for field_name in self.model_fields_set:
            setattr(target, field_name, getattr(self, field_name))


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("Remove the null character from this text.")
    return text


def _require_text(text: str) -> str:
    if not text:
        raise ValueError("This can’t be left empty.")
    return text


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def _require_supported_year(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(f"Enter a year from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}.")
    return value


def normalize_email(text: str) -> str:
    try:
        # The mailer cannot send to a local part that is not ASCII.
        address = validate_email(text.strip(), allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like name@example.com.") from error
    return address.normalized.lower()


NoNul = AfterValidator(_reject_nul)
Required = AfterValidator(_require_text)
BlankAsNone = BeforeValidator(_convert_blank_to_none)

Name = Annotated[
    str,
    StringConstraints(max_length=MAX_NAME_LENGTH),
    NoNul,
    AfterValidator(format_single_line),
    Required,
]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_SHORT_TEXT_LENGTH), NoNul
]
LongText = Annotated[str, StringConstraints(max_length=MAX_LONG_TEXT_LENGTH), NoNul]
Email = Annotated[str, StringConstraints(max_length=320), AfterValidator(normalize_email)]
Phone = Annotated[str, StringConstraints(max_length=50), AfterValidator(normalize_phone)]
LocalDate = Annotated[date, AfterValidator(_require_supported_year)]
Instant = Annotated[
    AwareDatetime,
    AfterValidator(_require_supported_year),
    AfterValidator(lambda instant: datetime.astimezone(instant, UTC)),
]

OptionalShortText = Annotated[ShortText | None, BlankAsNone]
OptionalLongText = Annotated[LongText | None, BlankAsNone]
OptionalEmail = Annotated[Email | None, BlankAsNone]
OptionalPhone = Annotated[Phone | None, BlankAsNone]
