import pytest
import requests

from tests.support.processes import TIMEOUT_SECONDS

pytestmark = pytest.mark.xdist_group("deployment")


@pytest.fixture(scope="module")
def limited_web_server(deployment):
    return deployment.start_web_server(RATELIMIT_ENABLED="true")


@pytest.mark.parametrize(
    ("path", "allowed_count"),
    [("/auth/sign-in", 10), ("/book/nobody/appointments", 20), ("/intake/unknown", 20)],
)
def test_request_beyond_the_rate_limit_is_refused(limited_web_server, path, allowed_count):
    responses = [
        requests.post(limited_web_server.url + path, json={}, timeout=TIMEOUT_SECONDS)
        for _ in range(allowed_count + 1)
    ]

    assert [response.status_code for response in responses].index(429) == allowed_count
