"""Maps every exception to a response, in one place."""

import logging
import re

from apiflask import APIFlask, HTTPError
from flask import jsonify, render_template, request
from flask.typing import ResponseReturnValue
from psycopg.errors import ExclusionViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from handspan.core.errors import (
    SLOT_TAKEN_MESSAGE,
    ApiError,
    ConflictError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
)
from handspan.core.request_limits import describe_size_limit

logger = logging.getLogger(__name__)

_PYDANTIC_MAX_LENGTH_MESSAGE = re.compile(r"String should have at most (\d+) characters")
_DEFAULT_MESSAGE = "That request couldn’t be handled. Go back and try again."
_MESSAGES_BY_STATUS = {
    400: "That request couldn’t be read.",
    404: NotFoundError().message,
    429: "Too many attempts. Wait a few minutes, then try again.",
    500: "Something went wrong on our side. Please try again.",
}


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPError, _handle_validation_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(IntegrityError, _handle_integrity_error)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)


def build_error_response(error: ApiError) -> ResponseReturnValue:
    if request.accept_mimetypes.best_match(["application/json", "text/html"]) == "text/html":
        return render_template("error.html", error=error), error.status_code
    return jsonify(code=error.code, message=error.message, **error.details), error.status_code


def _handle_validation_error(error: HTTPError) -> ResponseReturnValue:
    fields = {
        field_path: _reword_validation_message(messages[0])
        for messages_by_field in error.detail.values()
        for field_path, messages in messages_by_field.items()
    }
    return build_error_response(InvalidInputError(fields))


def _reword_validation_message(message: str) -> str:
    if match := _PYDANTIC_MAX_LENGTH_MESSAGE.fullmatch(message):
        return f"That is too long. The limit is {int(match[1]):,} characters."
    return message.removeprefix("Value error, ")


def _handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    status_code = error.code or 500
    message = _MESSAGES_BY_STATUS.get(status_code, _DEFAULT_MESSAGE)
    if status_code == 413:
        message = describe_size_limit(request.max_content_length or 0)
    code = error.name.lower().replace(" ", "_")
    return build_error_response(ApiError(status_code, code, message))


def _handle_integrity_error(error: IntegrityError) -> ResponseReturnValue:
    if not isinstance(error.orig, ExclusionViolation):
        raise error
    return build_error_response(ConflictError("slot_taken", SLOT_TAKEN_MESSAGE))


def _handle_database_outage(error: OperationalError | PoolTimeoutError) -> ResponseReturnValue:
    logger.error("database operation failed: %s", type(error.__cause__ or error).__name__)
    return build_error_response(
        ServiceUnavailableError("unavailable", "Handspan is unavailable. Try again shortly.")
    )
