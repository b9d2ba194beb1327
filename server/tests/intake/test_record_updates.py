from datetime import date, timedelta

import pytest
from sqlalchemy import select, update

from handspan.clients.models import Alert, AlertLevel, Client
from handspan.core.database import db
from tests.support.factories import create_client, create_row
from tests.support.intake import create_completed_form, get_form, list_alerts
from tests.support.times import DEFAULT_NOW

DETAIL_ANSWERS = {
    "dob": "1972-03-27",
    "gp": "Widcombe Surgery",
    "emergency_name": "Alex Whitfield",
    "emergency_phone": "+44 7700 900321",
    "pressure": "Firm",
    "can_lie_face_down": "No",
}
KEYS_BY_LEVEL = {
    "postpone": "contagious_illness skin_infection recent_injury current_blood_clot",
    "check_first": "heart_condition blood_pressure past_blood_clot blood_thinners cancer diabetes "
    "epilepsy osteoporosis arthritis disc_problem recent_surgery pregnancy bleeding_disorder",
    "adapt": "varicose_veins skin_damage lump implant",
    "allergy": "nut_allergy essential_oil_allergy latex_allergy lanolin_allergy tape_allergy "
    "adrenaline_pen",
}


def get_client_details(practice):
    with practice.open():
        client = db.session.scalars(select(Client)).one()
        return client.dob, client.gp, client.emergency_contact, client.preferences


@pytest.mark.parametrize(
    ("key", "expected_level"),
    [(key, level) for level, keys in KEYS_BY_LEVEL.items() for key in keys.split()],
)
def test_yes_raises_an_alert_at_the_conditions_level(practice, client_id, key, expected_level):
    create_completed_form(practice, client_id, **{key: "Yes"})

    assert list_alerts(practice, "level") == [(expected_level,)]


@pytest.mark.parametrize(
    ("answers", "expected_alerts"),
    [
        ({}, []),
        ({"nut_allergy": "Yes"}, [("Allergy: nut oils", None)]),
        (
            {"blood_thinners": "Yes", "blood_thinners_details": "apixaban"},
            [("Takes blood thinners", "apixaban")],
        ),
        ({"other_allergy": "Yes", "other_allergy_details": "cats"}, [("Allergy: cats", None)]),
        ({"avoid_areas": "Feet"}, [("Avoid: Feet", None)]),
        ({"avoid_areas": "None."}, []),
        ({"avoid_areas": "n/a"}, []),
    ],
)
def test_alert_has_a_short_title(practice, client_id, answers, expected_alerts):
    create_completed_form(practice, client_id, **answers)

    assert list_alerts(practice, "title", "details") == expected_alerts


def test_long_answer_moves_from_the_title_to_the_details(practice, client_id):
    areas = "The scar on my left knee, both feet, and the mole between my shoulder blades"

    create_completed_form(practice, client_id, avoid_areas=areas)

    expected_title = "Avoid: The scar on my left knee, both feet, and the mole…"
    assert list_alerts(practice, "title", "details") == [(expected_title, areas)]


def test_pregnancy_alert_carries_the_latest_due_date(practice, client_id):
    create_completed_form(practice, client_id, pregnancy="Yes", pregnancy_due_date="2027-05-12")

    create_completed_form(practice, client_id, pregnancy="Yes", pregnancy_due_date="2027-05-20")

    assert list_alerts(practice, "due_date") == [(date(2027, 5, 20),)]


def test_repeated_answer_reports_the_open_alert(practice, client_id):
    create_completed_form(practice, client_id, nut_allergy="Yes")

    form = create_completed_form(practice, client_id, nut_allergy="Yes")

    [(alert_id,)] = list_alerts(practice, "id")
    assert get_form(practice, form)["reportedAlerts"][0]["alertId"] == str(alert_id)


def test_alert_that_the_therapist_added_is_not_duplicated(practice, client_id):
    create_row(practice, Alert, client_id=client_id, level=AlertLevel.ADAPT, title="diabetes")

    create_completed_form(practice, client_id, diabetes="Yes")

    assert list_alerts(practice, "title") == [("diabetes",)]


def test_new_details_are_appended_to_the_open_alert(practice, client_id):
    create_completed_form(practice, client_id, lump="Yes", lump_details="Left calf")

    create_completed_form(practice, client_id, lump="Yes", lump_details="Neck")

    assert list_alerts(practice, "details") == [("Left calf; Neck",)]


def test_different_allergen_is_a_second_alert(practice, client_id):
    create_completed_form(practice, client_id, other_allergy="Yes", other_allergy_details="cats")

    create_completed_form(practice, client_id, other_allergy="Yes", other_allergy_details="soya")

    assert sorted(list_alerts(practice, "title")) == [("Allergy: cats",), ("Allergy: soya",)]


def test_later_no_leaves_the_alert_open(practice, client_id):
    create_completed_form(practice, client_id, nut_allergy="Yes")

    create_completed_form(practice, client_id, nut_allergy="No")

    assert list_alerts(practice, "resolved_at") == [(None,)]


def test_resolved_alert_is_raised_again(practice, client_id, clock):
    create_completed_form(practice, client_id, recent_injury="Yes")
    with practice.open():
        db.session.execute(update(Alert).values(resolved_at=DEFAULT_NOW))
    clock.set_now(DEFAULT_NOW + timedelta(days=1))

    create_completed_form(practice, client_id, recent_injury="Yes")

    assert list_alerts(practice, "resolved_at") == [(DEFAULT_NOW,), (None,)]


def test_answers_fill_empty_details(practice, client_id):
    create_completed_form(practice, client_id, **DETAIL_ANSWERS)

    assert get_client_details(practice) == (
        date(1972, 3, 27),
        "Widcombe Surgery",
        "Alex Whitfield, 07700 900321",
        "Firm pressure; Can’t lie face down",
    )


def test_answers_overwrite_no_detail(practice):
    details = {"gp": "Dr Shah", "emergency_contact": "Sam", "preferences": "Quiet room"}
    client_id = create_client(practice, dob="1970-01-01", **details)

    create_completed_form(practice, client_id, **DETAIL_ANSWERS)

    assert get_client_details(practice) == (date(1970, 1, 1), *details.values())
