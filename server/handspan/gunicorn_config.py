"""Production settings for gunicorn. WEB_CONCURRENCY sets the process count, and PORT the port."""

from gunicorn.glogging import Logger  # type: ignore[import-untyped]

from handspan.operations.log_format import LOGGING_CONFIG


class LoggerWithoutAccessLog(Logger):  # type: ignore[misc]
    def access(self, *_arguments: object) -> None:
        """Build no record: it would hold the request's path, and so link tokens."""


wsgi_app = "handspan.wsgi:app"
worker_class = "gevent"
# Longer than the usual 60-second idle timeout of a proxy, so that the proxy closes first.
keepalive = 75
control_socket_disable = True
logger_class = LoggerWithoutAccessLog
logconfig_dict = LOGGING_CONFIG
