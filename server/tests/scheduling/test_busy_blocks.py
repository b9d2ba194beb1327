import pytest

from handspan.scheduling.models import BusyBlockSource
from tests.support.factories import create_appointment
from tests.support.scheduling import create_busy_block, format_instant, list_start_times


def post_block(practice, start, end, **fields):
    body = {"start": format_instant(start), "end": format_instant(end)}
    return practice.api.post("/busy-blocks", json=body | fields)


def test_created_block_is_listed(practice):
    created = post_block(practice, "12:00", "13:00", label="Dentist").json

    assert (created["source"], created["label"]) == ("manual", "Dentist")
    assert practice.api.get("/busy-blocks").json["items"] == [created]


def test_past_blocks_are_not_listed_by_default(practice):
    create_busy_block(practice, "12:00", "13:00", date="2027-01-10")

    assert practice.api.get("/busy-blocks").json["items"] == []


def test_block_of_several_days_closes_the_days_between(practice):
    body = {"start": format_instant("12:00"), "end": format_instant("12:00", "2027-01-14")}

    practice.api.post("/busy-blocks", json=body)

    assert list_start_times(practice, date="2027-01-13") == []


def test_block_may_not_overlap_an_appointment(practice):
    create_appointment(practice, start="10:00")

    response = post_block(practice, "10:30", "13:00")

    assert response.status_code == 409
    assert response.json["conflicts"] == [
        {
            "code": "appointment_overlap",
            "message": "Overlaps Tom Whitfield, Tue 12 Jan 10:00–11:00.",
            "canOverride": False,
        }
    ]


def test_block_may_touch_an_appointment(practice):
    create_appointment(practice, start="10:00")

    assert post_block(practice, "11:00", "13:00").status_code == 201


def test_block_may_not_be_extended_over_an_appointment(practice):
    create_appointment(practice, start="14:00")
    block_id = create_busy_block(practice, "12:00", "13:00")

    response = practice.api.patch(f"/busy-blocks/{block_id}", json={"end": format_instant("15:00")})

    assert response.status_code == 409
    assert practice.api.get("/busy-blocks").json["items"][0]["end"] == format_instant("13:00")


def test_block_may_not_overlap_other_time_off(practice):
    create_busy_block(practice, "12:00", "13:00")

    response = post_block(practice, "12:30", "14:00")

    assert (response.status_code, response.json["code"]) == (409, "busy_block_overlap")
    assert [conflict["message"] for conflict in response.json["conflicts"]] == [
        "Overlaps your time off, Tue 12 Jan 12:00–13:00."
    ]


def test_block_may_overlap_an_external_event(practice):
    create_busy_block(practice, "12:00", "13:00", source=BusyBlockSource.EXTERNAL)

    assert post_block(practice, "12:30", "14:00").status_code == 201


def test_block_may_be_extended_over_its_own_time(practice):
    block_id = create_busy_block(practice, "12:00", "13:00")

    response = practice.api.patch(f"/busy-blocks/{block_id}", json={"end": format_instant("15:00")})

    assert response.status_code == 200


def test_stored_block_that_overlaps_another_can_be_renamed(practice):
    create_busy_block(practice, "12:30", "14:00")
    block_id = create_busy_block(practice, "12:00", "13:00")
    body = {"start": format_instant("12:00"), "end": format_instant("13:00"), "label": "Dentist"}

    assert practice.api.patch(f"/busy-blocks/{block_id}", json=body).json["label"] == "Dentist"


def test_block_must_end_after_it_starts(practice):
    block_id = create_busy_block(practice, "12:00", "13:00")

    response = practice.api.patch(f"/busy-blocks/{block_id}", json={"end": format_instant("12:00")})

    assert (response.status_code, list(response.json["fields"])) == (422, ["end"])


def test_deleting_a_block_frees_its_time(practice):
    block_id = create_busy_block(practice, "09:00", "17:00")

    response = practice.api.delete(f"/busy-blocks/{block_id}")

    assert (response.status_code, list_start_times(practice)[0]) == (204, "09:00")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_external_block_is_read_only(practice, method):
    block_id = create_busy_block(practice, "12:00", "13:00", source=BusyBlockSource.EXTERNAL)

    response = practice.api.open(f"/busy-blocks/{block_id}", method=method, json={})

    assert (response.status_code, response.json["code"]) == (409, "external_block")
