import json
import logging

import pytest

from handspan.operations.log_format import JsonFormatter


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO, "handspan")
    caplog.handler.setFormatter(JsonFormatter())
    return caplog


def read_last_entry(log):
    return json.loads(log.text.splitlines()[-1])


def test_request_is_logged_with_its_route_pattern(anonymous_api, log):
    anonymous_api.get("/reset-password/secret-token?name=secret-name")

    assert read_last_entry(log)["route"] == "/reset-password/<token>"
    assert "secret" not in log.text


def test_request_is_logged_with_its_therapist_id(practice, log):
    practice.api.get("/account")

    assert read_last_entry(log)["therapistId"] == str(practice.therapist.id)


def test_unhandled_exception_is_logged_without_its_text_or_path(
    app, anonymous_api, log, monkeypatch
):
    def raise_error(token):
        raise ValueError(token)

    monkeypatch.setitem(app.view_functions, "password_reset_page.show_reset_form", raise_error)

    anonymous_api.get("/reset-password/secret-token")

    assert "builtins.ValueError" in log.text
    assert "secret" not in log.text


def test_cause_of_an_exception_is_logged_by_type(log):
    error = RuntimeError("secret")
    error.__cause__ = KeyError("secret")

    logging.getLogger("handspan.example").error("task %s failed", "sync", exc_info=error)

    assert [item["type"] for item in read_last_entry(log)["exceptions"]] == [
        "builtins.RuntimeError",
        "builtins.KeyError",
    ]


@pytest.mark.parametrize("arguments", [("invalid event: %s", "secret"), ("invalid event: secret",)])
def test_values_in_a_library_message_are_omitted(log, arguments):
    logging.getLogger("example_library").error(*arguments)

    assert read_last_entry(log)["logger"] == "example_library"
    assert "secret" not in log.text
