import uuid
from datetime import datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, Field, StringConstraints

from handspan.core.schemas import (
    MAX_LONG_TEXT_LENGTH,
    LongText,
    Name,
    NoNul,
    Required,
    Schema,
)
from handspan.soap_notes.body_areas import BodyArea
from handspan.soap_notes.models import Addendum

MAX_PHRASE_COUNT = 50

ItemT = TypeVar("ItemT")


def _remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


PainScore = Annotated[int, Field(strict=True, ge=0, le=10)]
Version = Annotated[int, Field(strict=True, ge=1, le=2**31 - 1)]
PhraseList = Annotated[
    list[Name], Field(max_length=MAX_PHRASE_COUNT), AfterValidator(_remove_duplicates)
]


class SoapNoteContent(Schema):
    subjective: LongText = ""
    objective: LongText = ""
    assessment: LongText = ""
    plan: LongText = ""
    body_areas: Annotated[list[BodyArea], AfterValidator(_remove_duplicates)] = Field(default=[])
    pain_score: PainScore | None = None
    pain_score_after: PainScore | None = None


class NewSoapNote(SoapNoteContent):
    appointment_id: uuid.UUID


class SoapNoteUpdate(SoapNoteContent):
    version: Version


class SoapNoteSignature(Schema):
    version: Version


class NewAddendum(Schema):
    text: Annotated[
        str,
        StringConstraints(strip_whitespace=True, max_length=MAX_LONG_TEXT_LENGTH),
        NoNul,
        Required,
    ]


class SoapNoteResponse(Schema):
    id: uuid.UUID
    appointment_id: uuid.UUID
    client_id: uuid.UUID
    version: int
    subjective: str
    objective: str
    assessment: str
    plan: str
    body_areas: list[BodyArea]
    pain_score: int | None
    pain_score_after: int | None
    addenda: list[Addendum]
    updated_at: datetime
    signed_at: datetime | None
    signed_by: str | None


class SoapNoteQuery(Schema):
    client_id: uuid.UUID | None = None
    appointment_id: uuid.UUID | None = None
    cursor: uuid.UUID | None = None


class SoapNotePage(Schema):
    items: list[SoapNoteResponse]
    next_cursor: uuid.UUID | None


class Phrases(Schema):
    subjective: PhraseList
    objective: PhraseList
    assessment: PhraseList
    plan: PhraseList
