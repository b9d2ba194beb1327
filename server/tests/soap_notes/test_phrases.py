PHRASES = {"subjective": ["Headache"], "objective": [], "assessment": ["Eased"], "plan": ["Ice"]}


def get_phrases(practice):
    return practice.api.get("/practice").json["phrases"]


def test_new_practice_has_the_default_phrases(practice):
    assert "Trigger points" in get_phrases(practice)["objective"]


def test_latest_phrases_replace_the_earlier_ones(practice):
    practice.api.put("/phrases", json=PHRASES | {"plan": ["Heat"]})

    practice.api.put("/phrases", json=PHRASES)

    assert get_phrases(practice) == PHRASES


def test_phrases_are_separate_for_each_therapist(practice, other_practice):
    practice.api.put("/phrases", json=PHRASES)

    other_practice.api.put("/phrases", json=PHRASES | {"plan": []})

    assert get_phrases(practice) == PHRASES


def test_repeated_phrase_is_stored_once(practice):
    response = practice.api.put("/phrases", json=PHRASES | {"plan": ["Ice", " Ice "]})

    assert response.json["plan"] == ["Ice"]


def test_blank_phrase_is_refused(practice):
    response = practice.api.put("/phrases", json=PHRASES | {"plan": ["Ice", " "]})

    assert list(response.json["fields"]) == ["plan.1"]
