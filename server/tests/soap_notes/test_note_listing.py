import pytest

from handspan.soap_notes import listing
from handspan.soap_notes.body_areas import BodyArea, format_body_areas
from tests.support.factories import create_appointment
from tests.support.notes import create_note


def list_notes(practice, **query):
    return practice.api.get("/soap-notes", query_string=query).json


@pytest.mark.parametrize("filter_name", ["clientId", "appointmentId"])
def test_list_is_filtered(practice, filter_name):
    note = create_note(practice)
    create_note(practice, create_appointment(practice, start="14:00"))

    assert list_notes(practice, **{filter_name: note[filter_name]})["items"] == [note]


def test_cursor_continues_with_earlier_visits(practice, monkeypatch):
    monkeypatch.setattr(listing, "PAGE_SIZE", 1)
    earlier_note = create_note(practice)
    create_note(practice, create_appointment(practice, start="14:00"))

    page = list_notes(practice, cursor=list_notes(practice)["nextCursor"])

    assert page == {"items": [earlier_note], "nextCursor": None}


def test_list_omits_another_therapists_notes(practice, other_practice):
    create_note(practice)

    assert list_notes(other_practice)["items"] == []


def test_both_sides_of_an_area_share_one_label():
    areas = [BodyArea.LEFT_HIP, BodyArea.RIGHT_UPPER_ARM, BodyArea.RIGHT_HIP, BodyArea.FULL_BODY]

    assert format_body_areas(areas) == "Hip (both sides), Right upper arm, Full body"
