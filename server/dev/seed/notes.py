"""A course of treatment for each client, with falling pain scores."""

import itertools
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select

from dev.seed.clients import CLIENT_NAMES, get_seeded_client
from handspan.accounts.practice_scope import get_therapist
from handspan.core.database import db
from handspan.scheduling.models import Appointment, AppointmentStatus
from handspan.soap_notes.body_areas import BodyArea
from handspan.soap_notes.editing import build_note
from handspan.soap_notes.models import Addendum, SoapNote
from handspan.soap_notes.schemas import SoapNoteContent


@dataclass(frozen=True)
class _Complaint:
    site: str
    history: str
    findings: str
    home_care: str
    areas: list[BodyArea]


_SHOULDER = _Complaint(
    "right shoulder",
    "Right shoulder aches after tennis and wakes him at night. Lower back stiff after long drives.",
    "Tight right upper trapezius, with trigger points. Abduction reduced",
    "Pendulum and doorway stretches shown",
    [
        BodyArea.RIGHT_UPPER_TRAPEZIUS,
        BodyArea.RIGHT_SHOULDER,
        BodyArea.LEFT_LOWER_BACK,
        BodyArea.RIGHT_LOWER_BACK,
    ],
)
_OTHER_COMPLAINTS = (
    _Complaint(
        "neck",
        "Dull ache in the neck and shoulders, worse at desk. Headaches twice a week.",
        "Tight upper trapezius on both sides. Reduced rotation to the left",
        "Chin tucks shown, and a screen break every hour",
        [
            BodyArea.LEFT_NECK,
            BodyArea.RIGHT_NECK,
            BodyArea.LEFT_UPPER_TRAPEZIUS,
            BodyArea.RIGHT_UPPER_TRAPEZIUS,
        ],
    ),
    _Complaint(
        "lower back",
        "Lower back pain since lifting in the garden. Stiff in the morning. No leg symptoms.",
        "Guarding in the lumbar muscles. Tender left glutes",
        "Heat at home and a short daily walk",
        [BodyArea.LEFT_LOWER_BACK, BodyArea.RIGHT_LOWER_BACK, BodyArea.LEFT_GLUTES],
    ),
    _Complaint(
        "left calf",
        "Training for a half marathon. Left calf and hamstring tighten after 8 km.",
        "Tight left calf and hamstrings. No heat or swelling",
        "Calf stretches and foam rolling shown",
        [BodyArea.LEFT_CALF, BodyArea.LEFT_HAMSTRINGS],
    ),
    _Complaint(
        "right forearm",
        "Right forearm aches when gripping and typing. Sleeping poorly.",
        "Trigger points in the right wrist extensors. Tender near the elbow",
        "Wrist stretches shown",
        [BodyArea.RIGHT_FOREARM, BodyArea.RIGHT_ELBOW],
    ),
)
_TECHNIQUES = (
    "Effleurage, petrissage and passive stretching",
    "Myofascial release and muscle energy technique",
    "Petrissage and trigger point work",
)
_FEATURED_CLIENT_NAME = "Tom Whitfield"
_FEATURED_PLAN = "Recheck right shoulder range. Light to medium pressure only."


def seed_notes() -> None:
    *visits, visit_with_draft, _todays_visit = db.session.scalars(
        select(Appointment)
        .where(Appointment.status == AppointmentStatus.COMPLETED)
        .order_by(Appointment.start)
    )
    draft = SoapNoteContent(subjective="Better since last visit. Still stiff in the morning.")
    db.session.add(build_note(visit_with_draft, draft))
    for name, complaint in zip(CLIENT_NAMES, itertools.cycle(_OTHER_COMPLAINTS)):
        client_id = get_seeded_client(name).id
        client_visits = [visit for visit in visits if visit.client_id == client_id]
        if name == _FEATURED_CLIENT_NAME:
            db.session.add_all(_build_featured_notes(client_visits))
        else:
            db.session.add_all(_build_notes(client_visits, complaint))


def _build_featured_notes(visits: Sequence[Appointment]) -> list[SoapNote]:
    notes = _build_notes(visits, _SHOULDER)
    notes[-1].plan = _FEATURED_PLAN
    notes[0].addenda = [
        Addendum(
            text="Rang the next day: mild soreness overnight, now settled. No bruising.",
            at=visits[0].end + timedelta(days=1),
        )
    ]
    return notes


def _build_notes(visits: Sequence[Appointment], complaint: _Complaint) -> list[SoapNote]:
    notes = []
    for index, visit in enumerate(visits):
        note = build_note(visit, _build_content(complaint, index, len(visits)))
        note.signed_at = note.updated_at = visit.end + timedelta(minutes=4)
        note.signed_by = get_therapist().display_name
        notes.append(note)
    return notes


def _build_content(complaint: _Complaint, visit_index: int, visit_count: int) -> SoapNoteContent:
    first_score = 8 if complaint is _SHOULDER else 7
    pain_score = first_score - round(4 * visit_index / max(visit_count - 1, 2))
    follow_ups = (
        f"No health changes. {complaint.site.capitalize()} easier, and sleeping better.",
        f"Better since last visit. {complaint.site.capitalize()} still aches by the evening.",
    )
    is_first_visit = visit_index == 0
    return SoapNoteContent(
        subjective=complaint.history if is_first_visit else follow_ups[visit_index % 2],
        objective=f"{complaint.findings}. {_TECHNIQUES[visit_index % len(_TECHNIQUES)]}.",
        assessment="Partial relief. No adverse reaction."
        if is_first_visit
        else "Responded well. Range improved.",
        plan=f"{complaint.home_care}. Review in 4 weeks.",
        body_areas=complaint.areas,
        pain_score=pain_score,
        pain_score_after=pain_score - 2,
    )
