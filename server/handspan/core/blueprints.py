from collections.abc import Callable
from functools import wraps
from typing import Any

from apiflask import APIBlueprint
from flask import Response
from flask.typing import ResponseReturnValue

from handspan.core.schemas import Schema

View = Callable[..., object]


class JsonBlueprint(APIBlueprint):
    """A blueprint whose routes appear in openapi.json."""

    def output(  # type: ignore[override]
        self, schema: Any, status_code: int = 200, **options: Any
    ) -> Callable[[View], Callable[..., ResponseReturnValue]]:
        """Document the response, and serialise the view's return value with `schema`."""
        document_response: Any = super().output(schema, status_code, **options)
        if isinstance(schema, type) and issubclass(schema, Schema):
            return lambda view: document_response(_serialize_result(view, schema, status_code))
        return document_response  # type: ignore[no-any-return]


def _serialize_result(view: View, schema: type[Schema], status_code: int) -> View:
    """Pydantic writes JSON directly. APIFlask would build dictionaries and then encode them."""

    @wraps(view)
    def build_response(**arguments: object) -> Response:
        body = schema.build_from(view(**arguments)).model_dump_json(by_alias=True)
        return Response(body, status_code, mimetype="application/json")

    return build_response
