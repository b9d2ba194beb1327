"""JSON logs without personal data.

gunicorn's master process imports this module before gevent patches its workers, so it imports
only the standard library.
"""

import json
import logging
import traceback
from datetime import UTC, datetime
from typing import Any


class JsonFormatter(logging.Formatter):
    """Writes one JSON object per record. Pass more keys as `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "source": f"{record.module}.{record.funcName}:{record.lineno}",
            "message": _get_safe_message(record),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = _describe_exception_chain(record.exc_info[1])
        return json.dumps(entry)


def _get_safe_message(record: logging.LogRecord) -> str | None:
    """Format our own messages. A library's arguments can be request paths, rows or events.

    Flask logs request paths under the bare name "handspan", so that name counts as a library's.
    """
    is_lifecycle_message = record.levelno == logging.INFO and record.name.startswith(
        ("gunicorn.error", "alembic.runtime.migration")
    )
    if record.name.startswith("handspan.") or is_lifecycle_message:
        return record.getMessage()
    # A message without arguments may have been interpolated already.
    return str(record.msg) if record.args else None


def _describe_exception_chain(error: BaseException) -> list[dict[str, object]]:
    """Return types and stack frames, outermost first. An exception's text can quote user data."""
    chain: list[BaseException] = []
    current: BaseException | None = error
    while current is not None and current not in chain:
        chain.append(current)
        current = current.__cause__ or current.__context__
    return [
        {
            "type": f"{type(item).__module__}.{type(item).__qualname__}",
            "frames": [
                f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(item.__traceback__)
            ],
        }
        for item in chain
    ]


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "handspan": {"level": "INFO"},
        "alembic.runtime.migration": {"level": "INFO"},
        "gunicorn.error": {"level": "INFO", "propagate": True},
        # Each of these adds a plain-text handler of its own unless it has a level.
        "socketio.server": {"level": "ERROR"},
        "engineio.server": {"level": "ERROR"},
    },
}
