from datetime import datetime, timedelta

import pytest

from handspan.intake import routes
from tests.support.factories import create_appointment, create_client
from tests.support.intake import create_completed_form, create_form, get_form
from tests.support.mail import deliver_mail
from tests.support.times import DEFAULT_NOW


def test_form_is_emailed_by_default(app, form):
    [message] = deliver_mail(app)

    assert (message.recipient, message.links) == ("tom@example.com", [form["url"]])


def test_invitation_states_the_appointment_in_local_time(app, practice, client_id):
    appointment_id = create_appointment(practice, client_id=client_id, date="2027-07-06")

    create_form(practice, client_id, appointmentId=appointment_id)

    assert "Tuesday 6 July at 10:00" in deliver_mail(app)[0].text_body


def test_invitation_shows_the_name_as_text(app, practice):
    create_form(practice, create_client(practice, "<b>Tom</b>", email="tom@example.com"))

    assert "Hello &lt;b&gt;Tom&lt;/b&gt;," in deliver_mail(app)[0].html_body


def test_link_can_be_created_without_an_email(app, practice, client_id):
    form = create_form(practice, client_id, sendEmail=False)

    assert (form["status"], form["isEmailed"], deliver_mail(app)) == ("sent", False, [])


def test_client_without_an_address_gets_a_link(practice):
    form = create_form(practice, create_client(practice))

    assert form["url"].startswith("http://localhost/intake/")


def test_emailing_a_client_without_an_address_is_refused(practice):
    error = create_form(practice, create_client(practice), sendEmail=True)

    assert list(error["fields"]) == ["sendEmail"]


def test_another_clients_appointment_is_refused(practice, client_id):
    error = create_form(practice, client_id, appointmentId=create_appointment(practice))

    assert list(error["fields"]) == ["appointmentId"]


def test_resending_expires_the_old_link(practice, client_id, form):
    create_form(practice, client_id)

    old_form = get_form(practice, form)
    assert (old_form["status"], old_form["url"]) == ("expired", None)


@pytest.mark.usefixtures("form")
def test_resending_withdraws_the_undelivered_invitation(app, practice, client_id):
    new_form = create_form(practice, client_id)

    assert [message.links for message in deliver_mail(app)] == [[new_form["url"]]]


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(days=14, seconds=-1), "sent"), (timedelta(days=14), "expired")],
)
def test_link_lasts_14_days(practice, form, clock, elapsed, expected_status):
    clock.set_now(DEFAULT_NOW + elapsed)

    assert get_form(practice, form)["status"] == expected_status


def test_review_keeps_its_first_time(practice, client_id, clock):
    review_path = f"/intake-forms/{create_completed_form(practice, client_id)['id']}/review"
    practice.api.post(review_path)
    clock.set_now(DEFAULT_NOW + timedelta(hours=1))

    response = practice.api.post(review_path)

    assert datetime.fromisoformat(response.json["reviewedAt"]) == DEFAULT_NOW


def test_open_form_cannot_be_reviewed(practice, form):
    assert practice.api.post(f"/intake-forms/{form['id']}/review").status_code == 409


def test_list_is_filtered_by_client(practice, client_id, form):
    create_form(practice, create_client(practice, "Priya Nair"))

    response = practice.api.get(f"/intake-forms?clientId={client_id}")

    assert [item["id"] for item in response.json["items"]] == [form["id"]]


def test_cursor_continues_with_older_forms(practice, client_id, form, clock, monkeypatch):
    monkeypatch.setattr(routes, "PAGE_SIZE", 1)
    clock.set_now(DEFAULT_NOW + timedelta(hours=1))
    create_form(practice, client_id)
    cursor = practice.api.get("/intake-forms").json["nextCursor"]

    page = practice.api.get(f"/intake-forms?cursor={cursor}").json

    assert ([item["id"] for item in page["items"]], page["nextCursor"]) == ([form["id"]], None)


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/review")])
def test_another_therapists_form_is_not_found(other_practice, form, method, suffix):
    response = other_practice.api.open(f"/intake-forms/{form['id']}{suffix}", method=method)

    assert response.status_code == 404


@pytest.mark.usefixtures("form")
def test_list_omits_another_therapists_forms(other_practice):
    assert other_practice.api.get("/intake-forms").json["items"] == []


def test_form_cannot_be_sent_to_another_therapists_client(other_practice, client_id):
    assert create_form(other_practice, client_id)["code"] == "not_found"
