"""Production settings for gunicorn. WEB_CONCURRENCY sets the process count, and PORT the port."""

from handspan.operations.log_format import LOGGING_CONFIG

wsgi_app = "handspan.wsgi:app"
worker_class = "gevent"
# Longer than the usual 60-second idle timeout of a proxy, so that the proxy closes first.
keepalive = 75
control_socket_disable = True
logconfig_dict = LOGGING_CONFIG
