from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from handspan.accounts.models import Therapist
from handspan.core.database import db
from handspan.mail.tasks import LEASE_DURATION, MAX_ATTEMPT_COUNT
from tests.support.mail import (
    build_message,
    count_queued_messages,
    deliver_mail,
    queue_message,
    run_mail_delivery,
)
from tests.support.practice import update_therapist
from tests.support.times import DEFAULT_NOW

REFUSED_MESSAGE = build_message(recipient="refused@example.com")


class ScriptedMailer:
    """Refuses REFUSED_MESSAGE, and calls `on_send` during each attempt."""

    def __init__(self):
        self.attempted_ids = []
        self.delivered_messages = []
        self.on_send = lambda: None

    def send_message(self, message, message_id):
        self.attempted_ids.append(message_id)
        self.on_send()
        if message == REFUSED_MESSAGE:
            raise OSError(f"550 no such user {message.recipient}")
        self.delivered_messages.append(message)


@pytest.fixture
def mailer(adapters):
    adapters.mailer = ScriptedMailer()
    return adapters.mailer


def run_delivery_after(app, clock, elapsed):
    clock.set_now(DEFAULT_NOW + elapsed)
    run_mail_delivery(app)


def test_messages_of_all_practices_are_delivered_in_order(app, practice, other_practice):
    queue_message(practice, build_message(subject="First"))
    queue_message(other_practice, build_message(subject="Second"))
    queue_message(practice, build_message(subject="Third"))

    messages = deliver_mail(app)

    assert [message.subject for message in messages] == ["First", "Second", "Third"]


def test_delivered_message_leaves_the_outbox(app, practice):
    queue_message(practice)

    run_mail_delivery(app)

    assert count_queued_messages(practice) == 0


def test_refused_message_does_not_block_later_messages(app, practice, mailer):
    queue_message(practice, REFUSED_MESSAGE)
    queue_message(practice)

    run_mail_delivery(app)

    assert mailer.delivered_messages == [build_message()]


def test_retry_keeps_the_message_id(app, practice, mailer, clock):
    outbox_id = queue_message(practice, REFUSED_MESSAGE)
    run_mail_delivery(app)

    run_delivery_after(app, clock, timedelta(minutes=1))

    assert mailer.attempted_ids == [f"<{outbox_id}@handspan.example>"] * 2


@pytest.mark.parametrize(
    ("earlier_attempt_count", "elapsed_minutes", "expected_attempt_count"),
    [(0, 0.9, 1), (0, 1, 2), (3, 14, 1), (3, 15, 2), (100, 59, 1), (100, 60, 2)],
)
def test_retry_delay_grows_to_an_hour(
    app, practice, mailer, clock, earlier_attempt_count, elapsed_minutes, expected_attempt_count
):
    queue_message(practice, REFUSED_MESSAGE, attempt_count=earlier_attempt_count)
    run_mail_delivery(app)

    run_delivery_after(app, clock, timedelta(minutes=elapsed_minutes))

    assert len(mailer.attempted_ids) == expected_attempt_count


@pytest.mark.usefixtures("mailer")
def test_message_is_dropped_after_the_last_attempt(app, practice):
    queue_message(practice, REFUSED_MESSAGE, attempt_count=MAX_ATTEMPT_COUNT - 1)

    run_mail_delivery(app)

    assert count_queued_messages(practice) == 0


def test_expired_message_is_dropped_unsent(app, practice):
    queue_message(practice, expires_at=DEFAULT_NOW)

    messages = deliver_mail(app)

    assert (messages, count_queued_messages(practice)) == ([], 0)


def test_deleted_account_sends_nothing(app, practice):
    queue_message(practice)
    update_therapist(practice, deleted_at=DEFAULT_NOW)

    assert deliver_mail(app) == []


def test_second_worker_skips_a_message_that_is_being_sent(app, practice, mailer):
    queue_message(practice)
    with ThreadPoolExecutor(2) as executor:
        mailer.on_send = lambda: executor.submit(run_mail_delivery, app).result(timeout=10)

        run_mail_delivery(app)

    assert len(mailer.attempted_ids) == 1


def test_therapist_row_is_unlocked_while_sending(app, practice, mailer):
    def lock_therapist_without_waiting():
        with app.app_context():
            db.session.execute(select(Therapist.id).with_for_update(nowait=True))

    queue_message(practice)
    mailer.on_send = lock_therapist_without_waiting

    run_mail_delivery(app)

    assert len(mailer.delivered_messages) == 1


def test_message_is_sent_again_after_its_worker_died(app, practice, mailer, clock):
    def exit_worker():
        raise SystemExit

    queue_message(practice)
    mailer.on_send = exit_worker
    with pytest.raises(SystemExit):
        run_mail_delivery(app)
    mailer.on_send = lambda: None

    run_delivery_after(app, clock, LEASE_DURATION)

    assert len(mailer.delivered_messages) == 1


@pytest.mark.usefixtures("mailer")
def test_failure_log_omits_the_recipient(app, practice, caplog):
    outbox_id = queue_message(practice, REFUSED_MESSAGE)

    run_mail_delivery(app)

    assert caplog.messages == [f"message {outbox_id} failed: OSError"]
