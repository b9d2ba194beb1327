from tests.support.booking import book_with_manage_path, list_client_values
from tests.support.factories import create_client
from tests.support.intake import create_form


def test_intake_link_of_a_deleted_client_is_not_found(practice, anonymous_api):
    form = create_form(practice, create_client(practice))

    practice.api.delete(f"/clients/{form['clientId']}")

    assert anonymous_api.get(form["url"]).status_code == 404


def test_manage_link_of_a_deleted_client_is_not_found(practice, anonymous_api):
    manage_path = book_with_manage_path(practice)
    [client_id] = list_client_values(practice, "id")

    practice.api.delete(f"/clients/{client_id}")

    assert anonymous_api.get(manage_path).status_code == 404
