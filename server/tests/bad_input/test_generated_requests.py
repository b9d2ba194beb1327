"""Requests generated from openapi.json get no server error and no response outside its schema.

For a longer, random search, set SCHEMATHESIS_ARGUMENTS, for example to "--max-examples=200".
"""

import os
import shlex
from dataclasses import replace

import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import select

from dev.calendar_provider import DEV_CALENDAR_URL
from dev.seed.accounts import seed_sample_practice
from handspan.calendar_sync.http_provider import create_calendar_provider
from handspan.core.database import db
from handspan.scheduling.models import BusyBlock
from tests.support.booking import book_with_manage_path
from tests.support.factories import create_client, create_row
from tests.support.fuzzing import (
    DenyAllAddressPolicy,
    add_known_values,
    list_operations,
    load_api_document,
    refuse_host_name,
    run_schemathesis,
)
from tests.support.media import build_photo, upload_file
from tests.support.path_parameters import MODELS_BY_PARAMETER
from tests.support.practice import create_empty_practice
from tests.support.times import build_instant

SHORT_RUN_ARGUMENTS = "--phases=fuzzing --max-examples=5 --generation-deterministic"
VALID_VALUES = {
    "date": ["2027-01-14"],
    "startDate": ["2027-01-11"],
    "endDate": ["2027-01-17"],
    "start": [f"2027-02-{day:02}T{hour}:00:00Z" for day in (2, 3, 4) for hour in (10, 14)],
    "occurredAt": ["2027-01-11T06:00:00Z"],
    "email": ["tom@example.com"],
    "phone": ["07700 900123"],
    "timezone": ["Europe/London", "Pacific/Kiritimati", "America/Santiago"],
    "url": [DEV_CALENDAR_URL],
    "version": [1, 2],
}


@pytest.fixture(autouse=True)
def isolated_calendar_provider(adapters):
    """No generated address is resolved or connected to. The scripted account needs no network."""
    provider = create_calendar_provider(DenyAllAddressPolicy(getaddrinfo=refuse_host_name))
    adapters.calendar_provider = replace(adapters.calendar_provider, real_provider=provider)


@pytest.fixture
def seeded_practice(app):
    practice = create_empty_practice(app)
    with practice.open():
        seed_sample_practice()
    upload_file(practice, build_photo())
    return practice


def list_record_ids(practice):
    with practice.open():
        return {
            to_camel(name): [str(row_id) for row_id in db.session.scalars(select(model.id))]
            for name, model in MODELS_BY_PARAMETER.items()
        }


def create_disposable_records(practice):
    """Return IDs for the operations that delete, so that the other operations keep theirs."""
    start, end = build_instant("05:00"), build_instant("06:00")
    return {
        "deleteClient": {"clientId": [create_client(practice)]},
        "mergeClients": {"duplicateId": [create_client(practice)]},
        "deleteMediaFile": {"fileId": [upload_file(practice).json["id"]]},
        "deleteBusyBlock": {
            "blockId": [create_row(practice, BusyBlock, start=start, end=end, source="manual")]
        },
    }


@pytest.fixture
def document(seeded_practice, other_practice):
    private_identifiers = list_record_ids(seeded_practice)
    disposable_identifiers = create_disposable_records(seeded_practice)
    # Generated requests change the seeded practice's slug, so the public routes use another.
    public_identifiers = list_record_ids(other_practice) | {
        "slug": [other_practice.therapist.booking_slug],
        "token": [book_with_manage_path(other_practice).rpartition("/")[2]],
    }

    def get_identifiers(operation):
        if "security" not in operation:
            return public_identifiers
        return private_identifiers | disposable_identifiers.get(operation["operationId"], {})

    return add_known_values(load_api_document(), get_identifiers, VALID_VALUES)


def list_unreached_operation_ids(document, result):
    """Return the operations with a path parameter for which no request found its record."""
    return [
        operation["operationId"]
        for operation in list_operations(document)
        if any(parameter["in"] == "path" for parameter in operation.get("parameters", []))
        and result.status_codes_by_operation_id[operation["operationId"]] <= {401, 404}
    ]


def test_generated_requests_get_documented_responses(seeded_practice, document, tmp_path):
    arguments = shlex.split(os.environ.get("SCHEMATHESIS_ARGUMENTS", SHORT_RUN_ARGUMENTS))

    result = run_schemathesis(seeded_practice, document, arguments, tmp_path)

    assert result.exit_code == 0, result.output
    assert list_unreached_operation_ids(document, result) == []
