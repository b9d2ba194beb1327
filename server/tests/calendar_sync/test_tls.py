"""Production allows only HTTPS, so these tests serve Radicale with a trusted certificate."""

import ssl

import pytest
import wassima
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding
from werkzeug.wrappers import Response

from tests.support.calendars import (
    USERNAME,
    build_event,
    build_times,
    connect_calendar,
    connect_ical_url,
    list_busy_starts,
    run_calendar_server,
    sync_calendar,
)
from tests.support.factories import create_appointment
from tests.support.smtp import write_self_signed_certificate


@pytest.fixture(scope="module")
def ssl_context(tmp_path_factory):
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    write_self_signed_certificate(path)
    # niquests takes its trust store from wassima, which ignores SSL_CERT_FILE.
    wassima.register_ca(
        x509.load_pem_x509_certificate(path.read_bytes()).public_bytes(Encoding.DER)
    )
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(path)
    return context


@pytest.fixture
def server(tmp_path, ssl_context):
    with run_calendar_server(tmp_path / "radicale", ssl_context) as calendar_server:
        yield calendar_server


def move_calendar_home(server, target_server):
    home_set = f"calendar-home-set><href>/{USERNAME}/"
    moved_home_set = f"calendar-home-set><href>{target_server.url}{USERNAME}/"

    def handle_request(request, forward):
        request.environ.pop("HTTP_ACCEPT_ENCODING", None)
        response = forward()
        response.set_data(response.get_data(as_text=True).replace(home_set, moved_home_set))
        return response

    server.interceptor = handle_request


def test_caldav_syncs_both_ways(practice, server):
    connect_calendar(practice, server)
    server.put_event(build_times())
    create_appointment(practice)

    sync_calendar(practice)

    assert list_busy_starts(practice) == ["2027-01-12 14:00"]
    assert len(server.list_events()) == 2


def test_ical_url_is_read(practice, server):
    connect_ical_url(practice, server, build_event(build_times()))

    assert list_busy_starts(practice) == ["2027-01-12 14:00"]


def test_calendar_home_on_another_host_is_synced(practice, server, other_server):
    """iCloud keeps each account's calendars on a host other than the one that is entered."""
    move_calendar_home(other_server, server)
    server.put_event(build_times())

    connect_calendar(practice, other_server, url=other_server.url.replace("127.0.0.1", "localhost"))

    assert list_busy_starts(practice) == ["2027-01-12 14:00"]


@pytest.mark.parametrize("status_code", [301, 302, 307])
def test_well_known_redirect_is_followed(practice, server, status_code):
    responses_by_path = {
        "/": Response("", 404),
        "/.well-known/caldav": Response("", status_code, {"Location": f"/{USERNAME}/"}),
    }
    server.interceptor = lambda request, forward: responses_by_path.get(request.path) or forward()

    response = connect_calendar(practice, server)

    assert response.json["calendarName"] == "Personal"


def test_trusted_certificate_of_another_host_is_refused(practice, server):
    response = connect_calendar(practice, server, url=server.url.replace("127.0.0.1", "localhost"))

    assert "security certificate" in response.json["fields"]["url"]
    assert server.received_methods == []
