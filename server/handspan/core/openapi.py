"""Shapes APIFlask's OpenAPI document for the app's code generator."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fields": {"type": "object", "additionalProperties": {"type": "string"}},
    },
}
_ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
}
_NESTED_SCHEMA_REFERENCE = re.compile(r"(#/components/schemas/)(?:\w+\.)+")


def configure_openapi(app: APIFlask) -> None:
    app.openapi_version = "3.1.0"
    app.security_schemes = {"session": {"type": "http", "scheme": "bearer"}}
    app.config.update(
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )

    @app.spec_processor
    def process_spec(spec: Any) -> Any:
        spec = json.loads(_NESTED_SCHEMA_REFERENCE.sub(r"\1", json.dumps(spec)))
        schemas = _merge_nested_schemas(spec["components"]["schemas"])
        spec["components"]["schemas"] = schemas | {"ErrorBody": ERROR_SCHEMA}
        _describe_operations(app, spec["paths"])
        return spec


def _merge_nested_schemas(schemas: dict[str, Any]) -> dict[str, Any]:
    """Merge APIFlask's per-parent copies of a model, such as `Today.Client`, into one."""
    merged_schemas: dict[str, Any] = {}
    for qualified_name, schema in schemas.items():
        name = qualified_name.rpartition(".")[2]
        if merged_schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different schemas are named {name}")
    return merged_schemas


def _describe_operations(app: APIFlask, paths: dict[str, Any]) -> None:
    endpoints = {endpoint.replace(".", "_"): endpoint for endpoint in app.view_functions}
    for operations in paths.values():
        for method, operation in operations.items():
            endpoint = endpoints[operation["operationId"].removeprefix(f"{method}_")]
            blueprint_name, _, view_name = endpoint.rpartition(".")
            operation["operationId"] = to_camel(view_name)
            operation["responses"]["default"] = _ERROR_RESPONSE
            if getattr(app.blueprints[blueprint_name], "requires_session", False):
                operation["security"] = [{"session": []}]
