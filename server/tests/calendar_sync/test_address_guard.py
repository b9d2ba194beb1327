import socket
import threading
import time

import pytest
from werkzeug.wrappers import Response

from handspan.calendar_sync.address_policy import AddressPolicy
from handspan.calendar_sync.errors import CalendarError, CalendarTimeoutError
from handspan.calendar_sync.http_provider import create_calendar_provider
from handspan.calendar_sync.provider import CalendarSource
from tests.support.calendars import PASSWORD, USERNAME, build_calendar, serve_on_loopback

# Outside the range of ports, so that no connection is possible even if the guard fails.
UNUSABLE_PORT = 70_000


def create_fake_resolver(addresses_by_host):
    def getaddrinfo(host, port, **_options):
        if host not in addresses_by_host:
            raise socket.gaierror
        return [
            build_record(address, port if address == "127.0.0.1" else UNUSABLE_PORT)
            for address in addresses_by_host[host]
        ]

    return getaddrinfo


def build_record(address, port):
    family = socket.AF_INET6 if ":" in address else socket.AF_INET
    return family, socket.SOCK_STREAM, socket.IPPROTO_TCP, "", (address, port)


def create_policy(*addresses, allow_loopback=False):
    addresses_by_host = {"calendar.invalid": addresses, "internal.invalid": ["10.0.0.5"]}
    return AddressPolicy(allow_loopback, create_fake_resolver(addresses_by_host))


def list_calendars(policy, url, *credentials, timeout_seconds=10):
    source = CalendarSource(url, *credentials)
    deadline = time.monotonic() + timeout_seconds
    return create_calendar_provider(policy).list_calendars(source, deadline)


def get_named_url(server):
    return server.url.replace("127.0.0.1", "calendar.invalid")


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "0.0.0.0",
        "10.0.0.5",
        "172.16.0.1",
        "192.168.1.1",
        "169.254.0.1",
        "100.64.0.1",
        "224.0.0.1",
        "::1",
        "fd00::1",
        "fe80::1",
        "fec0::1",
        "::ffff:10.0.0.5",
        "64:ff9b::a00:5",
        "2002:a00:5::1",
    ],
)
def test_policy_refuses_non_public_address(address):
    with pytest.raises(CalendarError, match="private network"):
        create_policy(address).resolve_host("https", "calendar.invalid", 443)


@pytest.mark.parametrize("address", ["93.184.216.34", "2606:2800:220:1::1"])
def test_policy_allows_public_address(address):
    records = create_policy(address).resolve_host("https", "calendar.invalid", 443)

    assert records == [build_record(address, UNUSABLE_PORT)]


def test_policy_refuses_host_with_one_private_address_among_public_ones():
    with pytest.raises(CalendarError, match="private network"):
        create_policy("93.184.216.34", "10.0.0.5").resolve_host("https", "calendar.invalid", 443)


@pytest.mark.parametrize("allow_loopback", [False, True])
def test_policy_refuses_plain_http_to_public_address(allow_loopback):
    policy = create_policy("93.184.216.34", allow_loopback=allow_loopback)

    with pytest.raises(CalendarError, match="must start with https://"):
        policy.resolve_host("http", "calendar.invalid", 80)


def test_unknown_host_is_named():
    with pytest.raises(CalendarError, match=r"couldn’t find typo\.invalid"):
        list_calendars(create_policy(), "https://typo.invalid/", USERNAME, PASSWORD)


@pytest.mark.parametrize("scheme", ["http", "https"])
@pytest.mark.parametrize("credentials", [(), (USERNAME, PASSWORD)])
def test_production_provider_sends_nothing_to_loopback(server, scheme, credentials):
    with pytest.raises(CalendarError, match=r"private network|must start with https"):
        list_calendars(None, server.url.replace("http", scheme), *credentials)

    assert server.received_methods == []


def test_connection_uses_the_address_that_was_checked(server):
    policy = create_policy("127.0.0.1", allow_loopback=True)

    calendars = list_calendars(policy, get_named_url(server), USERNAME, PASSWORD)

    assert [calendar.name for calendar in calendars] == ["Personal"]


@pytest.mark.parametrize(
    ("location", "expected_message"),
    [
        ("https://internal.invalid/a.ics", "private network"),
        ("http://internal.invalid/a.ics", "must start with https://"),
        ("ftp://internal.invalid/a.ics", "must start with https://"),
        ("/again", "redirects too many times"),
    ],
)
def test_redirect_is_checked(server, location, expected_message):
    server.respond_with("", 302, {"Location": location})

    with pytest.raises(CalendarError, match=expected_message):
        list_calendars(create_policy("127.0.0.1", allow_loopback=True), get_named_url(server))


def test_redirect_to_allowed_address_is_followed(server, other_server):
    server.respond_with("", 302, {"Location": get_named_url(other_server)})
    other_server.respond_with(build_calendar())

    list_calendars(create_policy("127.0.0.1", allow_loopback=True), get_named_url(server))

    assert other_server.received_methods == ["GET"]


def test_self_signed_certificate_is_refused():
    policy = create_policy("127.0.0.1", allow_loopback=True)

    with (
        serve_on_loopback(Response(build_calendar()), ssl_context="adhoc") as port,
        pytest.raises(CalendarError, match="security certificate"),
    ):
        list_calendars(policy, f"https://calendar.invalid:{port}/")


def test_response_that_never_ends_stops_at_the_deadline(server):
    never_set = threading.Event()
    server.respond_with(b" " for _ in iter(lambda: never_set.wait(0.05), True))

    with pytest.raises(CalendarTimeoutError):
        list_calendars(AddressPolicy(allow_loopback=True), server.url, timeout_seconds=0.5)
