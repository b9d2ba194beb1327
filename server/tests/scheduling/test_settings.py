import pytest

from tests.support.scheduling import (
    fetch_appointment,
    post_appointment,
    set_limits,
    set_opening_hours,
)

SERVICE = {"name": "Swedish", "durationMin": 90, "pricePence": 7500}
LOCATION = {"name": "Studio", "type": "clinic", "address": "1 High Street", "travelBufferMin": 0}
MORNING = {"weekday": 1, "start": "09:00", "end": "12:00"}
AFTERNOON = {"weekday": 1, "start": "13:00", "end": "17:00"}


def test_created_location_is_listed_with_sorted_hours(practice):
    body = LOCATION | {"openingHours": [AFTERNOON, MORNING]}

    created = practice.api.post("/locations", json=body).json

    assert created["openingHours"] == [MORNING, AFTERNOON]
    assert created in practice.api.get("/locations").json["items"]


def test_location_patch_keeps_omitted_hours(practice):
    response = practice.api.patch(f"/locations/{practice.clinic_location.id}", json={"name": "Spa"})

    assert (response.json["name"], len(response.json["openingHours"])) == ("Spa", 5)


@pytest.mark.parametrize(
    ("intervals", "field"),
    [
        ([("12:00", "09:00")], "openingHours.0.end"),
        ([("09:00", "09:00")], "openingHours.0.end"),
        ([("9am", "17:00")], "openingHours.0.start"),
        ([("09:00+01:00", "17:00")], "openingHours.0.start"),
        ([("09:00", "13:00"), ("12:00", "17:00")], "openingHours"),
    ],
)
def test_invalid_opening_hours_name_the_field(practice, intervals, field):
    response = set_opening_hours(practice, *intervals)

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_created_service_is_listed(practice):
    created = practice.api.post("/services", json=SERVICE).json

    assert created in practice.api.get("/services").json["items"]


@pytest.mark.parametrize(
    "patch",
    [{"durationMin": 14}, {"durationMin": 241}, {"pricePence": -1}, {"name": " "}, {"name": None}],
)
def test_invalid_service_patch_names_the_field(practice, patch):
    response = practice.api.patch(f"/services/{practice.service.id}", json=patch)

    assert (response.status_code, list(response.json["fields"])) == (422, list(patch))


def test_editing_a_service_and_location_leaves_appointments_unchanged(practice):
    booked = post_appointment(practice).json

    practice.api.patch(f"/services/{practice.service.id}", json=SERVICE | {"active": False})
    practice.api.patch(f"/locations/{practice.clinic_location.id}", json=LOCATION)

    assert fetch_appointment(practice, booked["id"]) == booked


def test_another_practice_cannot_edit_a_service(practice, other_practice):
    response = other_practice.api.patch(f"/services/{practice.service.id}", json=SERVICE)

    assert response.status_code == 404


def test_limits_patch_clears_null_fields_and_keeps_omitted_ones(practice):
    set_limits(practice, maxAppointmentsPerDay=4, maxMinutesPerDay=300)

    set_limits(practice, maxMinutesPerDay=None)

    assert practice.api.get("/limits").json == {
        "maxAppointmentsPerDay": 4,
        "maxMinutesPerDay": None,
        "minBreakMin": 15,
        "maxDaysPerWeek": None,
    }


@pytest.mark.parametrize("patch", [{"minBreakMin": None}, {"maxDaysPerWeek": 8}])
def test_invalid_limit_names_the_field(practice, patch):
    response = practice.api.patch("/limits", json=patch)

    assert (response.status_code, list(response.json["fields"])) == (422, list(patch))
