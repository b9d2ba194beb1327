"""Runs Schemathesis against the application, with the IDs of real records in its requests."""

import copy
import json
import os
import socket
import subprocess
import sys
from collections import defaultdict
from dataclasses import dataclass

from flask import request, request_finished
from pydantic.alias_generators import to_camel

from handspan.calendar_sync.address_policy import AddressPolicy
from handspan.calendar_sync.errors import CalendarError
from tests.support.calendars import serve_on_loopback
from tests.support.processes import HOST, SERVER_DIRECTORY

CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
# They take no input, and would end the session that every other request needs.
EXCLUDED_OPERATION_IDS = ("deleteAccount", "signOut")


@dataclass(frozen=True)
class FuzzingResult:
    exit_code: int
    output: str
    status_codes_by_operation_id: dict[str, set[int]]


class DenyAllAddressPolicy(AddressPolicy):
    def resolve_host(self, scheme, host, port):
        super().resolve_host(scheme, host, port)
        raise CalendarError("No address is allowed.")


def refuse_host_name(*_arguments, **_options):
    raise socket.gaierror


def load_api_document():
    return json.loads((SERVER_DIRECTORY / "openapi.json").read_text())


def list_operations(document):
    return [
        operation
        for operations in document["paths"].values()
        for operation in operations.values()
        if operation["operationId"] not in EXCLUDED_OPERATION_IDS
    ]


def add_known_values(document, get_identifiers, valid_values):
    """Restrict each identifier to real ones, and add `valid_values` to what a field can take.

    `get_identifiers` maps an operation to its values by camelCase name. Negative generation still
    produces values outside these lists.
    """
    for operation in list_operations(document):
        identifiers = get_identifiers(operation)
        for parameter in operation.get("parameters", []):
            name = to_camel(parameter["name"]) if parameter["in"] == "path" else parameter["name"]
            parameter["schema"] = _build_field(name, parameter["schema"], identifiers, valid_values)
        for media_type in operation.get("requestBody", {}).get("content", {}).values():
            schema_name = media_type["schema"]["$ref"].rpartition("/")[2]
            body = media_type["schema"] = copy.copy(document["components"]["schemas"][schema_name])
            body["properties"] = {
                name: _build_field(name, schema, identifiers, valid_values)
                for name, schema in body["properties"].items()
            }
            operation["requestBody"]["required"] = True
    return document


def _build_field(name, schema, identifiers, valid_values):
    if name in identifiers:
        return {"type": "string", "enum": identifiers[name]}
    if name in valid_values:
        return {"anyOf": [{"enum": valid_values[name]}, schema]}
    return schema


def run_schemathesis(practice, document, arguments, working_directory):
    status_codes_by_operation_id = defaultdict(set)

    def record_status(_app, response):
        view_name = (request.endpoint or "").rpartition(".")[2]
        status_codes_by_operation_id[to_camel(view_name)].add(response.status_code)

    document_path = working_directory / "openapi.json"
    document_path.write_text(json.dumps(document))
    with (
        request_finished.connected_to(record_status, practice.app),
        serve_on_loopback(practice.app, is_threaded=False) as port,
    ):
        process = subprocess.run(
            [
                *(sys.executable, "-m", "schemathesis.cli", "--no-color", "run", document_path),
                f"--url=http://{HOST}:{port}",
                f"--header=Authorization: Bearer {practice.token}",
                f"--checks={','.join(CHECKS)}",
                *(f"--exclude-operation-id={name}" for name in EXCLUDED_OPERATION_IDS),
                "--generation-with-security-parameters=false",
                "--max-redirects=0",
                "--request-timeout=120",
                "--suppress-health-check=all",
                "--warnings=off",
                *arguments,
            ],
            cwd=working_directory,
            # Schemathesis fails on the fork of urllib3 that the CalDAV client installs.
            env=os.environ | {"URLLIB3_NO_OVERRIDE": "1"},
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
    return FuzzingResult(process.returncode, process.stdout, status_codes_by_operation_id)
