"""The rate limiter for routes that need no session."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

_REDIS_TIMEOUT_SECONDS = 1

# During a Redis outage each process counts in memory, so that bookings still succeed.
limiter = Limiter(
    get_remote_address,
    in_memory_fallback_enabled=True,
    storage_options={
        "socket_connect_timeout": _REDIS_TIMEOUT_SECONDS,
        "socket_timeout": _REDIS_TIMEOUT_SECONDS,
    },
)
