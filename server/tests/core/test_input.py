import pytest


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("07700 900123", "+447700900123"),
        ("+44 (0)7700 900123", "+447700900123"),
        ("0044 7700 900123", "+447700900123"),
        ("016977 3555", "+44169773555"),
        ("+48 512 345 678", "+48512345678"),
        ("  ", None),
    ],
)
def test_phone_is_stored_in_e164_format(practice, phone, expected):
    response = practice.api.post("/clients", json={"name": "Ann Lee", "phone": phone})

    assert response.json["phone"] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("phone", "07700 90012"),
        ("email", "ann@"),
        ("email", "zoë@example.com"),
        ("name", " "),
        ("name", "A" * 201),
        ("name", "Ann\x00"),
        ("name", "Ann\ud800"),
        ("dob", "2999-01-01"),
        ("accessNotes", "A" * 1001),
    ],
)
def test_invalid_value_gets_an_error_that_names_its_field(practice, field, value):
    response = practice.api.post("/clients", json={"name": "Ann Lee", field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_oversized_body_gets_an_error_that_names_the_limit(practice):
    response = practice.api.post("/clients", json={"name": "A" * 1_100_000})

    assert response.json["message"] == "That is too large. The limit is 1 MB."


def test_malformed_json_is_a_bad_request(practice):
    assert practice.api.post("/clients", data="{").status_code == 400


def test_browser_gets_an_html_page_for_an_unknown_path(anonymous_api):
    response = anonymous_api.get("/missing", headers={"Accept": "text/html,*/*;q=0.8"})

    assert "We can’t find that page" in response.text


def test_unsupported_method_is_explained_in_a_sentence(anonymous_api):
    assert anonymous_api.get("/auth/sign-in").json == {
        "code": "method_not_allowed",
        "message": "That request couldn’t be handled. Go back and try again.",
    }


def test_control_characters_in_a_name_become_spaces(practice):
    response = practice.api.post("/clients", json={"name": "Ann\x1b\r\nLee\x7f"})

    assert response.json["name"] == "Ann Lee"
