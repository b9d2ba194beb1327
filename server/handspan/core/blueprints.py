from collections.abc import Callable
from typing import TYPE_CHECKING, Any

from apiflask import APIBlueprint
from flask.typing import ResponseReturnValue


class JsonBlueprint(APIBlueprint):
    """A blueprint whose routes appear in openapi.json."""

    if TYPE_CHECKING:
        # APIFlask annotates this decorator as keeping the view's return type, but it serialises it.
        def output(  # type: ignore[override]
            self, schema: object, status_code: int = 200, **options: Any
        ) -> Callable[[Callable[..., object]], Callable[..., ResponseReturnValue]]: ...
