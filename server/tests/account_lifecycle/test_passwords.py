import re
from datetime import timedelta

import pytest

from tests.support.accounts import list_outbox_messages, request_password_reset, sign_in
from tests.support.practice import PASSWORD
from tests.support.times import DEFAULT_NOW

NEW_PASSWORD = "lavender towel kettle"


def change_password(practice, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return practice.api.post("/account/password", json=body)


@pytest.fixture
def reset_url(practice):
    request_password_reset(practice)
    return re.search(r"http\S+", list_outbox_messages(practice)[0].text_body).group()


def test_changed_password_replaces_the_old_one(practice):
    change_password(practice)

    assert sign_in(practice).status_code == 401
    assert sign_in(practice, NEW_PASSWORD).status_code == 200


def test_password_change_keeps_the_current_session(practice):
    change_password(practice)

    assert practice.api.get("/account").status_code == 200


def test_password_change_revokes_the_other_sessions(practice, anonymous_api):
    headers = {"Authorization": f"Bearer {sign_in(practice).json['token']}"}

    change_password(practice)

    assert anonymous_api.get("/account", headers=headers).status_code == 401


def test_password_change_keeps_the_sessions_of_other_therapists(practice, other_practice):
    change_password(practice)

    assert other_practice.api.get("/account").status_code == 200


def test_wrong_current_password_is_a_field_error(practice):
    response = change_password(practice, current_password="wrong password")

    assert (response.status_code, list(response.json["fields"])) == (422, ["currentPassword"])


def test_short_new_password_is_a_field_error(practice):
    response = change_password(practice, new_password="short")

    assert list(response.json["fields"]) == ["newPassword"]


def test_password_change_invalidates_reset_links(practice, anonymous_api, reset_url):
    change_password(practice)

    assert anonymous_api.get(reset_url).status_code == 410


def test_unknown_email_gets_the_response_of_a_known_one(practice):
    expected = request_password_reset(practice)

    response = request_password_reset(practice, "nobody@example.com")

    assert (response.status_code, response.data) == (expected.status_code, expected.data)


def test_html_mail_holds_the_reset_link(practice, reset_url):
    assert f'href="{reset_url}"' in list_outbox_messages(practice)[0].html_body


def test_reset_sets_the_password(practice, anonymous_api, reset_url):
    response = anonymous_api.post(reset_url, data={"password": NEW_PASSWORD})

    assert "Your password has been changed" in response.text
    assert sign_in(practice, NEW_PASSWORD).status_code == 200


def test_reset_revokes_every_session(practice, anonymous_api, reset_url):
    anonymous_api.post(reset_url, data={"password": NEW_PASSWORD})

    assert practice.api.get("/account").status_code == 401


def test_reset_link_works_once(anonymous_api, reset_url):
    anonymous_api.post(reset_url, data={"password": NEW_PASSWORD})

    assert anonymous_api.post(reset_url, data={"password": PASSWORD}).status_code == 410


def test_opening_a_reset_link_does_not_consume_it(anonymous_api, reset_url):
    anonymous_api.head(reset_url)
    anonymous_api.get(reset_url)

    assert anonymous_api.post(reset_url, data={"password": NEW_PASSWORD}).status_code == 200


def test_reset_link_expires_after_an_hour(anonymous_api, reset_url, clock):
    clock.set_now(DEFAULT_NOW + timedelta(hours=1))

    assert "This link has expired" in anonymous_api.get(reset_url).text


@pytest.mark.parametrize("password", ["short", "x" * 257, "null\x00character"])
def test_invalid_password_leaves_the_reset_link_valid(anonymous_api, reset_url, password):
    response = anonymous_api.post(reset_url, data={"password": password})

    assert (response.status_code, anonymous_api.get(reset_url).status_code) == (422, 200)


def test_later_request_leaves_an_earlier_link_valid(practice, anonymous_api, reset_url):
    request_password_reset(practice)

    assert anonymous_api.get(reset_url).status_code == 200


def test_account_receives_at_most_three_links_an_hour(practice):
    status_codes = {request_password_reset(practice).status_code for _ in range(5)}

    assert (status_codes, len(list_outbox_messages(practice))) == ({204}, 3)
