from handspan.mail.mailer import Attachment
from tests.support.mail import build_message, deliver_mail, queue_message


def test_inbox_lists_one_recipients_links_as_json(app, practice, anonymous_api):
    queue_message(practice, build_message(text_body="Open http://localhost/intake/abc today"))
    queue_message(practice, build_message(recipient="priya@example.com"))
    deliver_mail(app)

    response = anonymous_api.get(
        "/dev/mail?recipient=tom@example.com", headers={"Accept": "application/json"}
    )

    assert [item["links"] for item in response.json["items"]] == [["http://localhost/intake/abc"]]


def test_inbox_page_shows_the_subject_as_text(app, practice, anonymous_api):
    queue_message(practice, build_message(subject="<b>Booked</b>"))
    deliver_mail(app)

    response = anonymous_api.get("/dev/mail")

    assert "<h2>&lt;b&gt;Booked&lt;/b&gt;</h2>" in response.text


def test_empty_inbox_says_so(anonymous_api):
    assert "No messages yet" in anonymous_api.get("/dev/mail").text


def test_attachment_can_be_downloaded(app, practice, anonymous_api):
    attachment = Attachment(filename="a.pdf", content_type="application/pdf", data=b"%PDF\xff")
    queue_message(practice, build_message(attachments=[attachment]))
    [message] = deliver_mail(app)

    response = anonymous_api.get(f"/dev/mail/{message.id}/attachments/a.pdf")

    assert response.data == b"%PDF\xff"
