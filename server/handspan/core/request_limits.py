"""Request body size limits."""

from collections.abc import Callable
from typing import TypeVar

from flask import current_app, request

DEFAULT_MAX_BODY_BYTES = 1024 * 1024
_MULTIPART_OVERHEAD_BYTES = 64 * 1024

ViewT = TypeVar("ViewT", bound=Callable[..., object])


def allow_upload(max_file_bytes: int) -> Callable[[ViewT], ViewT]:
    """Raise a view's body limit. Apply it directly below the route decorator."""

    def decorate_view(view: ViewT) -> ViewT:
        vars(view)["max_body_bytes"] = max_file_bytes + _MULTIPART_OVERHEAD_BYTES
        return view

    return decorate_view


def apply_body_limit() -> None:
    view = current_app.view_functions.get(request.endpoint or "")
    request.max_content_length = getattr(view, "max_body_bytes", DEFAULT_MAX_BODY_BYTES)
