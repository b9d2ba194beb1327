"""The one-tap phrases that the editor offers for each field."""

from sqlalchemy import delete, select

from handspan.core.database import db
from handspan.soap_notes.models import PhraseSet
from handspan.soap_notes.schemas import Phrases

DEFAULT_PHRASES = Phrases(
    subjective=[
        "No health changes",
        "Better since last visit",
        "No change",
        "Worse",
        "Dull ache",
        "Sharp pain",
        "Stiff in the morning",
        "Worse at desk",
        "Sleeping poorly",
    ],
    objective=[
        "Tight",
        "Trigger points",
        "Tender",
        "Reduced range",
        "Guarding",
        "Swelling",
        "Effleurage",
        "Petrissage",
        "Deep tissue",
        "Myofascial release",
        "Muscle energy technique",
        "Passive stretching",
    ],
    assessment=[
        "Responded well",
        "Range improved",
        "Tension reduced",
        "Partial relief",
        "No adverse reaction",
    ],
    plan=[
        "Stretches shown",
        "Heat at home",
        "Rest today",
        "Review in 2 weeks",
        "Review in 4 weeks",
        "Advised to see GP",
    ],
)


def load_phrases() -> Phrases:
    phrase_set = db.session.scalar(select(PhraseSet))
    return Phrases.model_validate(phrase_set.phrases_by_field) if phrase_set else DEFAULT_PHRASES


def save_phrases(phrases: Phrases) -> None:
    db.session.execute(delete(PhraseSet))
    db.session.add(PhraseSet(phrases_by_field=phrases.model_dump()))
