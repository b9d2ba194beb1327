"""One log record per request, which names the route pattern because a path can hold a token."""

import logging
import time

from flask import Flask, Response, g, request, request_finished, request_started

from handspan.core.scope import find_scope

logger = logging.getLogger(__name__)


def register_request_log(app: Flask) -> None:
    request_started.connect(_record_start_time, app)
    request_finished.connect(_log_request, app)


def _record_start_time(_app: Flask) -> None:
    g.request_start_time = time.perf_counter()


def _log_request(_app: Flask, response: Response) -> None:
    scope = find_scope()
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
        "therapistId": str(scope.therapist_id) if scope else None,
    }
    logger.info("request finished", extra={"fields": fields})
