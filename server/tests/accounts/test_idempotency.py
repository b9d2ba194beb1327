def post_client(practice, name, key):
    return practice.api.post("/clients", json={"name": name}, headers={"Idempotency-Key": key})


def test_repeated_key_returns_the_first_response(practice):
    first_response = post_client(practice, "Ann Lee", "key-1")

    second_response = post_client(practice, "Ann Lee", "key-1")

    assert (second_response.status_code, second_response.json) == (201, first_response.json)


def test_refused_request_does_not_consume_its_key(practice):
    post_client(practice, "", "key-1")

    assert post_client(practice, "Ann Lee", "key-1").status_code == 201


def test_keys_are_separate_for_each_therapist(practice, other_practice):
    post_client(practice, "Ann Lee", "key-1")

    assert post_client(other_practice, "Bob Ray", "key-1").json["name"] == "Bob Ray"
