"""Limits on the size and nesting depth of a request body."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask import current_app, request
from flask.json.provider import DefaultJSONProvider

BYTES_PER_MEGABYTE = 1024 * 1024
DEFAULT_MAX_BODY_BYTES = BYTES_PER_MEGABYTE
_MULTIPART_OVERHEAD_BYTES = 64 * 1024

ViewT = TypeVar("ViewT", bound=Callable[..., object])


class DepthLimitedJsonProvider(DefaultJSONProvider):
    """Reports nesting beyond the recursion limit as malformed JSON, which is a 400."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON nesting exceeds the recursion limit") from error


def allow_upload(max_file_bytes: int) -> Callable[[ViewT], ViewT]:
    """Raise a view's body limit. Apply it directly below the route decorator."""

    def decorate_view(view: ViewT) -> ViewT:
        vars(view)["max_body_bytes"] = max_file_bytes + _MULTIPART_OVERHEAD_BYTES
        return view

    return decorate_view


def describe_size_limit(max_byte_count: int) -> str:
    return f"That is too large. The limit is {max_byte_count // BYTES_PER_MEGABYTE} MB."


def apply_body_limit() -> None:
    view = current_app.view_functions.get(request.endpoint or "")
    request.max_content_length = getattr(view, "max_body_bytes", DEFAULT_MAX_BODY_BYTES)
