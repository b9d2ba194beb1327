import enum
from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import AfterValidator, StringConstraints

from handspan.core.schemas import BlankAsNone, Schema


class ImportField(enum.StrEnum):
    NAME = "name"
    FIRST_NAME = "firstName"
    MIDDLE_NAME = "middleName"
    LAST_NAME = "lastName"
    EMAIL = "email"
    PHONE = "phone"
    DOB = "dob"
    ADDRESS = "address"
    NOTES = "notes"
    ACCESS_NOTES = "accessNotes"
    EMERGENCY_CONTACT = "emergencyContact"
    GP = "gp"
    PREFERENCES = "preferences"
    IGNORE = "ignore"


def parse_assignment(text: str) -> list[ImportField]:
    try:
        return [ImportField(field_name.strip()) for field_name in text.split(",")]
    except ValueError as error:
        raise ValueError(f"Each column must be one of: {', '.join(ImportField)}.") from error


def _check_assignment(text: str) -> str:
    parse_assignment(text)
    return text


Assignment = Annotated[str, StringConstraints(max_length=10_000), AfterValidator(_check_assignment)]


class ClientImportUpload(Schema):
    """`columns` replaces the detected fields: one ImportField per column, joined by commas."""

    file: UploadFile
    dry_run: bool = False
    columns: Annotated[Assignment | None, BlankAsNone] = None


class ImportColumn(Schema):
    header: str
    field: ImportField
    sample_values: list[str]


class ImportProblem(Schema):
    column: str | None
    value: str | None
    reason: str


class ImportOutcome(enum.StrEnum):
    IMPORTED = "imported"
    DUPLICATE = "duplicate"
    SKIPPED = "skipped"


class ImportRow(Schema):
    # As a spreadsheet numbers it.
    row_number: int
    name: str | None
    outcome: ImportOutcome
    problems: list[ImportProblem]


class ImportReport(Schema):
    """`attentionCount` counts the imported rows that have problems."""

    dry_run: bool
    has_name_column: bool
    columns: list[ImportColumn]
    imported_count: int
    duplicate_count: int
    skipped_count: int
    attention_count: int
    rows: list[ImportRow]
