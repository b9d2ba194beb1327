"""Errors that map to a response. The app shows each `message` to the therapist."""

from collections.abc import Mapping

SLOT_TAKEN_MESSAGE = "That time was just taken"


class ApiError(Exception):
    def __init__(
        self, status_code: int, code: str, message: str, details: Mapping[str, object] | None = None
    ) -> None:
        super().__init__(code)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.details = details or {}


class NotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "not_found", "We couldn’t find that. It may have been deleted.")


class ConflictError(ApiError):
    def __init__(self, code: str, message: str, **details: object) -> None:
        super().__init__(409, code, message, details)


class InvalidInputError(ApiError):
    """`fields` maps a camelCase field path to the reason that its value was refused."""

    def __init__(self, fields: Mapping[str, str]) -> None:
        super().__init__(422, "invalid_input", next(iter(fields.values())), {"fields": fields})
        self.fields = fields


class ServiceUnavailableError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(503, code, message)
