import uuid

import pytest

from tests.support.intake import get_answers, load_signed_wording, save_questions, submit_form

TEXT_QUESTION = {"label": "Which sports do you play?", "kind": "text"}
YES_NO_QUESTION = {"label": "Have you had a massage before?", "kind": "yes_no"}
CHOICE_QUESTION = {"label": "Music?", "kind": "choice", "options": ["Piano", "Silence"]}


def list_questions(practice):
    return practice.api.get("/intake-questions").json["items"]


def add_question(practice, question):
    """Return the key under which the question is answered."""
    [saved_question] = save_questions(practice, question).json["items"]
    return f"custom_{uuid.UUID(saved_question['id']).hex}"


def test_reordering_keeps_the_ids(practice):
    first, second = save_questions(practice, TEXT_QUESTION, CHOICE_QUESTION).json["items"]

    save_questions(practice, second, first)

    assert list_questions(practice) == [second, first]


def test_omitted_question_is_removed(practice):
    _, second = save_questions(practice, TEXT_QUESTION, YES_NO_QUESTION).json["items"]

    save_questions(practice, second)

    assert list_questions(practice) == [second]


@pytest.mark.parametrize(
    "questions",
    [
        [{"label": " ", "kind": "text"}],
        [{"label": "Music?", "kind": "choice"}],
        [CHOICE_QUESTION | {"options": ["Piano"]}],
        [CHOICE_QUESTION | {"options": ["Piano", "piano"]}],
        [TEXT_QUESTION] * 21,
    ],
)
def test_invalid_questions_are_refused(practice, questions):
    assert save_questions(practice, *questions).status_code == 422


def test_another_therapists_question_is_not_found(practice, other_practice):
    [question] = save_questions(practice, TEXT_QUESTION).json["items"]

    assert save_questions(other_practice, question).status_code == 404


def test_open_link_shows_a_new_question_as_text(practice, form, anonymous_api):
    save_questions(practice, {"label": "<i>Sports</i>?", "kind": "text"})

    page = anonymous_api.get(form["url"]).text

    assert ("&lt;i&gt;Sports" in page, "<i>Sports" in page) == (True, False)


@pytest.mark.parametrize(
    ("question", "text"),
    [(TEXT_QUESTION, "Rowing"), (YES_NO_QUESTION, "No"), (CHOICE_QUESTION, "Silence")],
)
def test_answer_to_each_kind_is_stored(app, practice, form, question, text):
    key = add_question(practice, question)

    submit_form(app, form, **{key: text})

    assert get_answers(practice, form)[key]["answer"] == text


def test_required_question_must_be_answered(app, practice, form):
    key = add_question(practice, TEXT_QUESTION | {"isRequired": True})

    assert list(submit_form(app, form).json["fields"]) == [key]


def test_question_edited_meanwhile_is_stored_as_the_client_saw_it(app, practice, form):
    key = add_question(practice, CHOICE_QUESTION)
    signed_wording = load_signed_wording(app, form)
    [question] = list_questions(practice)
    save_questions(practice, question | {"label": "Scent?", "options": ["Rose", "None"]})

    submit_form(app, form, signed_wording, **{key: "Piano"})

    answer = get_answers(practice, form)[key]
    assert (answer["question"], answer["answer"]) == ("Music?", "Piano")


def test_required_question_added_meanwhile_does_not_block_the_client(app, practice, form):
    signed_wording = load_signed_wording(app, form)
    add_question(practice, TEXT_QUESTION | {"isRequired": True})

    assert submit_form(app, form, signed_wording).status_code == 204
