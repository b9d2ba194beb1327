from unittest.mock import Mock

import pytest

from tests.support.accounts import list_client_names
from tests.support.factories import create_client
from tests.support.payments import create_payment, get_processor
from tests.support.practice import update_therapist

NEW_MASTER_KEY = b"n" * 32
CREATE_ARGUMENTS = ["create-account", "Ana@Example.com", "--name", "Ana Silva"]


@pytest.fixture
def cli(app):
    return app.test_cli_runner()


@pytest.fixture
def set_master_keys(app, config, monkeypatch):
    def set_keys(master_key, previous_master_key=None):
        keys = {"master_key": master_key, "previous_master_key": previous_master_key}
        monkeypatch.setitem(app.extensions, "config", config.model_copy(update=keys))

    return set_keys


def sign_in_as_new_account(api, password):
    return api.post("/auth/sign-in", json={"email": "ana@example.com", "password": password})


def test_account_is_created_with_the_prompted_password(cli, anonymous_api):
    cli.invoke(args=CREATE_ARGUMENTS, input="three random words\n" * 2)

    assert sign_in_as_new_account(anonymous_api, "three random words").status_code == 200


def test_account_is_created_with_a_generated_password(cli, anonymous_api):
    result = cli.invoke(args=[*CREATE_ARGUMENTS, "--generate-password"])

    assert sign_in_as_new_account(anonymous_api, result.output.split()[-1]).status_code == 200


def test_short_password_is_refused_without_being_echoed(cli):
    result = cli.invoke(args=CREATE_ARGUMENTS, input="secret\n" * 2)

    assert "at least 10 characters" in result.output
    assert "secret" not in result.output


def test_duplicate_email_is_refused(cli, practice):
    result = cli.invoke(
        args=["create-account", practice.therapist.email, "--name", "Ana", "--generate-password"]
    )

    assert (result.exit_code, "already exists" in result.output) == (1, True)


def test_subscription_status_is_set(cli, practice):
    cli.invoke(args=["set-subscription", practice.therapist.email, "past_due"])

    assert practice.api.get("/account").json["subscriptionStatus"] == "past_due"


@pytest.mark.parametrize(("arguments", "expected"), [(["acct_2"], "acct_2"), ([], None)])
def test_payment_account_reaches_the_card_processor(cli, practice, arguments, expected):
    update_therapist(practice, payment_account_id="acct_1")
    processor = get_processor(practice)
    processor.create_payment = Mock(wraps=processor.create_payment)

    cli.invoke(args=["set-payment-account", practice.therapist.email, *arguments])
    create_payment(practice)

    assert processor.create_payment.call_args.args[0].account_id == expected


def test_unknown_email_is_named_in_the_error(cli):
    result = cli.invoke(args=["set-subscription", "nobody@example.com", "active"])

    assert "No account has the e-mail address nobody@example.com" in result.output


def test_records_are_readable_before_rotation_with_the_previous_key(
    practice, config, set_master_keys
):
    create_client(practice, "Tom Whitfield")

    set_master_keys(NEW_MASTER_KEY, config.master_key)

    assert list_client_names(practice) == ["Tom Whitfield"]


def test_records_are_readable_after_rotation_without_the_previous_key(
    cli, practice, config, set_master_keys
):
    create_client(practice, "Tom Whitfield")
    set_master_keys(NEW_MASTER_KEY, config.master_key)

    cli.invoke(args=["rotate-master-key"])
    set_master_keys(NEW_MASTER_KEY)

    assert list_client_names(practice) == ["Tom Whitfield"]


def test_rotation_without_the_previous_key_names_the_account(cli, practice, set_master_keys):
    set_master_keys(NEW_MASTER_KEY)

    result = cli.invoke(args=["rotate-master-key"])

    assert (result.exit_code, str(practice.therapist.id) in result.output) == (1, True)
