"""No route returns or changes another therapist's record."""

import re

from sqlalchemy import select

from handspan.core.database import db
from tests.support.factories import create_appointment, create_client
from tests.support.media import upload_file
from tests.support.path_parameters import MODELS_BY_PARAMETER

# Required parameters of the routes below, which ignore the ones that they do not take.
QUERY = {"startDate": "2027-01-01", "endDate": "2027-01-31", "date": "2027-01-12"}
START = "2027-01-14T10:00:00Z"


def load_ids(practice):
    with practice.open():
        return {
            parameter: str(db.session.scalars(select(model.id)).first())
            for parameter, model in MODELS_BY_PARAMETER.items()
        }


def list_operations(app):
    return [
        (method.upper(), path)
        for path, operations in app.spec["paths"].items()
        for method, operation in operations.items()
        if "security" in operation
    ]


def test_foreign_id_in_a_path_is_not_found(app, practice, sample_practice):
    foreign_ids = load_ids(sample_practice)
    body = {"version": 1, "text": "Added", "duplicateId": create_client(practice)}

    statuses = {
        (method, path): practice.api.open(
            path.format(**foreign_ids), method=method, json=body
        ).status_code
        for method, path in list_operations(app)
        if "{" in path
    }

    assert statuses == dict.fromkeys(statuses, 404)


def test_foreign_id_in_a_body_is_not_found(practice, sample_practice):
    foreign_ids = load_ids(sample_practice)
    client, appointment = foreign_ids["client_id"], foreign_ids["appointment_id"]
    own_client, own_appointment = create_client(practice), create_appointment(practice)
    booking = {
        "clientId": own_client,
        "serviceId": str(practice.service.id),
        "locationId": str(practice.clinic_location.id),
        "start": START,
    }
    api = practice.api

    responses = [
        api.post("/alerts", json={"clientId": client, "level": "allergy", "title": "Latex"}),
        api.post("/appointments", json=booking | {"clientId": client}),
        api.post("/appointments", json=booking | {"serviceId": foreign_ids["service_id"]}),
        api.post("/appointments", json=booking | {"locationId": foreign_ids["location_id"]}),
        api.patch(f"/appointments/{own_appointment}", json={"clientId": client}),
        api.post(f"/clients/{own_client}/merge", json={"duplicateId": client}),
        api.post("/intake-forms", json={"clientId": client}),
        api.post("/intake-forms", json={"clientId": own_client, "appointmentId": appointment}),
        api.post("/payments", json={"appointmentId": appointment, "amountPence": 5500}),
        api.post("/soap-notes", json={"appointmentId": appointment}),
        upload_file(practice, clientId=client),
        upload_file(practice, clientId=own_client, appointmentId=appointment),
    ]

    assert [response.status_code for response in responses] == [404] * len(responses)


def test_lists_hold_only_the_therapists_own_ids(app, practice, sample_practice):
    own_rows = (
        practice.therapist,
        practice.service,
        practice.clinic_location,
        practice.home_visit_location,
    )

    text = " ".join(
        practice.api.get(path, query_string=QUERY).text
        for method, path in list_operations(app)
        if method == "GET" and "{" not in path
    )

    assert set(re.findall(r"[0-9a-f-]{36}", text)) == {str(row.id) for row in own_rows}
