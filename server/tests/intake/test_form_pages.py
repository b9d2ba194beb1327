from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from handspan.core.database import db
from handspan.notifications.models import Event
from tests.support.factories import create_client
from tests.support.intake import (
    create_completed_form,
    create_form,
    get_answers,
    get_form,
    load_signed_wording,
    submit_form,
)
from tests.support.mail import deliver_mail
from tests.support.practice import update_therapist
from tests.support.times import DEFAULT_NOW

GUARDIAN_KEYS = ["guardian_name", "guardian_relationship"]


def test_submitted_link_says_that_the_form_is_completed(app, form, anonymous_api):
    submit_form(app, form)

    response = anonymous_api.get(form["url"])

    assert "This form has already been completed" in response.text


@pytest.mark.parametrize("method", ["HEAD", "GET"])
def test_mail_scanner_changes_nothing(practice, form, anonymous_api, method):
    anonymous_api.open(form["url"], method=method)

    assert get_form(practice, form) == form


@pytest.mark.parametrize("suffix", ["", "/thanks"])
def test_pages_of_a_completed_form_show_no_answers(app, form, anonymous_api, suffix):
    submit_form(app, form, visit_reason="Sciatica")

    assert "Sciatica" not in anonymous_api.get(form["url"] + suffix).text


def test_second_form_opens_empty(practice, client_id, anonymous_api):
    create_completed_form(practice, client_id, gp="Widcombe Surgery")

    page = anonymous_api.get(create_form(practice, client_id)["url"]).text

    assert "Widcombe" not in page


def test_thanks_page_of_an_open_form_leads_to_the_form(form, anonymous_api):
    assert form["url"].endswith(anonymous_api.get(f"{form['url']}/thanks").location)


def test_replaced_link_says_that_it_has_expired(practice, client_id, form, anonymous_api):
    create_form(practice, client_id)

    response = anonymous_api.get(form["url"])

    assert (response.status_code, "This link has expired" in response.text) == (410, True)


def test_lapsed_link_refuses_a_submission(app, form, clock):
    signed_wording = load_signed_wording(app, form)
    clock.set_now(DEFAULT_NOW + timedelta(days=14))

    assert submit_form(app, form, signed_wording).json["code"] == "link_expired"


def test_unknown_link_is_not_found(anonymous_api):
    assert anonymous_api.get("/intake/unknown").status_code == 404


def test_deleted_accounts_link_is_not_found(practice, form, anonymous_api):
    update_therapist(practice, deleted_at=DEFAULT_NOW)

    assert anonymous_api.get(form["url"]).status_code == 404


def test_form_page_is_not_cached(form, anonymous_api):
    assert anonymous_api.get(form["url"]).headers["Cache-Control"] == "no-store"


def test_one_of_several_simultaneous_submissions_is_accepted(app, form):
    signed_wording = load_signed_wording(app, form)

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: submit_form(app, form, signed_wording), range(4))

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]


@pytest.mark.parametrize(
    ("key", "text"),
    [
        ("consent_to_treatment", ""),
        ("consent_to_treatment", "No"),
        ("consent_to_health_data", ""),
        ("consent_name", "   "),
        ("dob", ""),
        ("dob", "1990-02-31"),
        ("dob", "2027-01-12"),
        ("dob", "1899-12-31"),
        ("diabetes", ""),
        ("diabetes", "Maybe"),
        ("pressure", "Extreme"),
        ("emergency_phone", "07700 90012"),
        ("occupation", "x" * 201),
    ],
)
def test_invalid_answer_is_a_field_error(app, form, key, text):
    response = submit_form(app, form, **{key: text})

    assert (response.status_code, list(response.json["fields"])) == (422, [key])


def test_link_stays_valid_after_a_submission_without_consent(app, practice, form):
    submit_form(app, form, consent_to_treatment="")

    assert get_form(practice, form) == form


def test_other_allergy_must_be_named(app, form):
    response = submit_form(app, form, other_allergy="Yes")

    assert list(response.json["fields"]) == ["other_allergy_details"]


def test_distant_due_date_is_refused(app, form):
    response = submit_form(app, form, pregnancy="Yes", pregnancy_due_date="2028-05-01")

    assert list(response.json["fields"]) == ["pregnancy_due_date"]


@pytest.mark.parametrize(
    "body",
    [b"", b"[]", b'{"signedWording": "forged", "answers": {}}', b'{"answers": {"gp": "\\ud800"}}'],
)
def test_unreadable_submission_is_refused(form, anonymous_api, body):
    assert anonymous_api.post(form["url"], data=body).status_code == 400


def test_wording_of_another_form_is_refused(app, practice, form):
    other_form = create_form(practice, create_client(practice, "Priya Nair"))

    assert submit_form(app, form, load_signed_wording(app, other_form)).status_code == 400


def test_client_needs_a_guardian_until_their_18th_birthday(app, form):
    assert list(submit_form(app, form, dob="2009-01-12").json["fields"]) == GUARDIAN_KEYS


def test_client_needs_no_guardian_on_their_18th_birthday(app, form):
    assert submit_form(app, form, dob="2009-01-11").status_code == 204


def test_guardian_is_stored(app, practice, form):
    submit_form(app, form, dob="2012-06-01", guardian_name="Ann Lee", guardian_relationship="Mum")

    answers = get_answers(practice, form)
    assert [answers[key]["answer"] for key in GUARDIAN_KEYS] == ["Ann Lee", "Mum"]


def test_answer_is_stored_with_its_wording(app, practice, form):
    submit_form(app, form, diabetes="Yes", diabetes_details="Type 2")

    assert get_answers(practice, form)["diabetes"] == {
        "key": "diabetes",
        "section": "Medical history",
        "question": "Diabetes",
        "answer": "Yes",
        "details": "Type 2",
    }


def test_details_of_a_no_are_discarded(app, practice, form):
    submit_form(app, form, diabetes="No", diabetes_details="Type 2")

    assert get_answers(practice, form)["diabetes"]["details"] is None


def test_consent_keeps_the_therapists_name_as_the_client_saw_it(app, practice, form):
    signed_wording = load_signed_wording(app, form)
    update_therapist(practice, display_name="Maya Rivers")

    submit_form(app, form, signed_wording)

    assert "Maya Ellis" in get_answers(practice, form)["consent_to_health_data"]["question"]


def test_submission_notifies_the_therapist(app, practice, form):
    submit_form(app, form)

    with practice.open():
        event = db.session.scalars(select(Event)).one()
    assert (event.type, str(event.intake_form_id)) == ("intake_completed", form["id"])


def test_submission_withdraws_the_undelivered_invitation(app, form):
    submit_form(app, form)

    assert deliver_mail(app, "tom@example.com") == []
