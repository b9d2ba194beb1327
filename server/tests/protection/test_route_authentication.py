import re
import uuid

from tests.support.practice import update_therapist

PUBLIC_PATH_PREFIXES = (
    "/auth/password-reset",
    "/auth/sign-in",
    "/auth/sign-out",
    "/book/",
    "/calendar/feeds/",
    "/dev/",
    "/health",
    "/intake/",
    "/manage/",
    "/ready",
    "/reset-password/",
    "/static/",
    "/webhooks/",
)


def collect_private_route_statuses(app, api):
    return {
        api.open(re.sub("<[^>]+>", str(uuid.uuid4()), rule.rule), method=method).status_code
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not rule.rule.startswith(PUBLIC_PATH_PREFIXES)
    }


def test_every_private_route_needs_a_session(app, anonymous_api):
    assert collect_private_route_statuses(app, anonymous_api) == {401}


def test_every_private_route_needs_a_subscription(app, practice):
    update_therapist(practice, subscription_status="inactive")

    assert collect_private_route_statuses(app, practice.api) == {403}
