"""An HTTP session that enforces the address policy, a deadline and a response size limit."""

import socket
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from io import BytesIO
from typing import TYPE_CHECKING, Any
from urllib.parse import urljoin, urlsplit

from niquests import PreparedRequest, Response, Session, exceptions
from niquests.adapters import HTTPAdapter

from handspan.calendar_sync.address_policy import AddressPolicy
from handspan.calendar_sync.errors import CalendarError, CalendarTimeoutError

# niquests.packages is a run-time alias of the urllib3 fork that niquests uses.
if TYPE_CHECKING:
    from urllib3_future.contrib.resolver.system import SystemResolver
    from urllib3_future.exceptions import HTTPError as TransportError
else:
    from niquests.packages.urllib3.contrib.resolver.system import SystemResolver
    from niquests.packages.urllib3.exceptions import HTTPError as TransportError

MAX_RESPONSE_MEGABYTES = 20
MAX_REDIRECT_COUNT = 5
SOCKET_TIMEOUT_SECONDS = 30
_CHUNK_BYTE_COUNT = 64 * 1024


class _GuardedResolver(SystemResolver):
    """The connection uses the records that were checked, so a second DNS answer cannot differ."""

    def __init__(self, policy: AddressPolicy, scheme: str, sockets: list[socket.socket]) -> None:
        super().__init__()
        self._policy = policy
        self._scheme = scheme
        self._sockets = sockets

    def getaddrinfo(self, host: Any, port: Any, *_args: Any, **_kwargs: Any) -> list[Any]:
        return self._policy.resolve_host(self._scheme, host, port)

    def create_connection(self, *args: Any, **kwargs: Any) -> socket.socket:
        connection = super().create_connection(*args, **kwargs)
        # TLS detaches the original socket object, so only a duplicate can shut it down later.
        self._sockets.append(connection.dup())
        return connection


class _GuardedAdapter(HTTPAdapter):
    def __init__(self, resolver: _GuardedResolver, deadline: float) -> None:
        super().__init__(resolver=resolver, disable_http2=True, disable_http3=True)
        self._deadline = deadline

    def send(self, request: PreparedRequest, *args: Any, **kwargs: Any) -> Response:
        kwargs["timeout"] = min(SOCKET_TIMEOUT_SECONDS, self._require_remaining_seconds())
        try:
            response = super().send(request, *args, **kwargs)
            response.raw = _read_body(response)
        except (OSError, TransportError) as error:
            self._require_remaining_seconds()
            raise _describe_transport_error(error) from error
        # A shutdown at the deadline looks like the end of a body that has no declared length.
        self._require_remaining_seconds()
        _reject_cross_origin_dav_redirect(request, response)
        return response

    def _require_remaining_seconds(self) -> float:
        remaining_seconds = self._deadline - time.monotonic()
        if remaining_seconds <= 0:
            raise CalendarTimeoutError
        return remaining_seconds


def _read_body(response: Response) -> BytesIO:
    assert response.raw is not None
    body = BytesIO()
    for chunk in response.raw.stream(_CHUNK_BYTE_COUNT, decode_content=True):
        body.write(chunk)
        if body.tell() > MAX_RESPONSE_MEGABYTES * 1024 * 1024:
            raise CalendarError(
                f"That calendar is too large. The limit is {MAX_RESPONSE_MEGABYTES} MB."
            )
    body.seek(0)
    return body


def _describe_transport_error(error: Exception) -> CalendarError:
    if isinstance(error, exceptions.SSLError):
        return CalendarError("The calendar’s security certificate couldn’t be verified.")
    if isinstance(error, exceptions.Timeout):
        return CalendarTimeoutError()
    return CalendarError("We couldn’t reach the calendar’s server.")


def _reject_cross_origin_dav_redirect(request: PreparedRequest, response: Response) -> None:
    """Following it would send the password to a host that the therapist did not name."""
    if request.method == "GET" or not response.is_redirect:
        return
    target_url = urljoin(str(request.url), response.headers["Location"])
    if urlsplit(target_url)[:2] != urlsplit(str(request.url))[:2]:
        raise CalendarError(f"That calendar has moved. Connect to {target_url[:200]} instead.")


def _shut_down_sockets(sockets: list[socket.socket]) -> None:
    for connection in sockets:
        with connection, suppress(OSError):
            connection.shutdown(socket.SHUT_RDWR)


@contextmanager
def open_http_session(policy: AddressPolicy, deadline: float) -> Iterator[Session]:
    sockets: list[socket.socket] = []
    # Revocation checks and proxies would open connections that bypass the policy.
    session = Session(revocation_configuration=None)
    session.trust_env = False
    session.max_redirects = MAX_REDIRECT_COUNT
    session.adapters.clear()
    for scheme in ("https", "http"):
        resolver = _GuardedResolver(policy, scheme, sockets)
        session.mount(f"{scheme}://", _GuardedAdapter(resolver, deadline))
    # A socket timeout restarts with every byte, so alone it cannot stop a server that sends slowly.
    deadline_timer = threading.Timer(deadline - time.monotonic(), _shut_down_sockets, [sockets])
    deadline_timer.start()
    try:
        with session:
            yield session
    finally:
        deadline_timer.cancel()
        _shut_down_sockets(sockets)
