from datetime import timedelta
from functools import partial
from smtplib import SMTPRecipientsRefused

from sqlalchemy import select

from clearwell.database import db
from clearwell.mail.message import Mail
from clearwell.mail.models import QueuedMail
from clearwell.mail.outbox import deliver_queued_mail, queue_mail
from clearwell.worker import run_job
from tests.support.concurrency import run_concurrently

RECIPIENT = "staff@example.com"


def build_mail(subject="Subject", recipient=RECIPIENT):
    return Mail(recipient=recipient, subject=subject, body="Body")


def list_subjects(mailer):
    return [message["Subject"] for message in mailer.read_messages(RECIPIENT)]


def test_concurrent_workers_send_each_message_once(app, mailer):
    subjects = [f"{index:02d}" for index in range(40)]
    for subject in subjects:
        queue_mail(build_mail(subject))
    db.session.commit()

    run_concurrently(*[partial(run_job, app, deliver_queued_mail)] * 4)

    assert sorted(list_subjects(mailer)) == subjects


def test_worker_skips_a_message_that_another_holds(app, mailer):
    queue_mail(build_mail("Held"))
    queue_mail(build_mail("Free"))
    db.session.commit()

    with db.engine.begin() as connection:
        connection.execute(select(QueuedMail.id).order_by(QueuedMail.id).limit(1).with_for_update())
        assert list_subjects(mailer) == ["Free"]


def test_undeliverable_message_does_not_block_the_others(app, mailer):
    queue_mail(build_mail(recipient="not an address"))
    queue_mail(build_mail())

    assert list_subjects(mailer) == ["Subject"]


def test_retry_delay_doubles(app, clock):
    queue_mail(build_mail(recipient="not an address"))
    delays = []
    for _ in range(3):
        deliver_queued_mail()
        delays.append((db.session.scalar(select(QueuedMail.next_attempt_at)) - clock.now).total_seconds())
        clock.advance_time(seconds=delays[-1])

    assert delays == [5, 10, 20]


def test_expired_message_is_dropped(app, clock, mailer):
    queue_mail(build_mail(), timedelta(minutes=10))
    clock.advance_time(minutes=10)

    assert list_subjects(mailer) == []
    assert db.session.scalar(select(QueuedMail)) is None


def test_short_lived_message_is_sent_first(app, mailer):
    queue_mail(build_mail("Archive"))
    queue_mail(build_mail("Code"), timedelta(minutes=10))

    assert list_subjects(mailer) == ["Code", "Archive"]


def test_refusal_is_logged_without_the_address(app, mailer, monkeypatch, caplog):
    def refuse_message(_message):
        raise SMTPRecipientsRefused({RECIPIENT: (550, f"<{RECIPIENT}> is unknown".encode())})

    monkeypatch.setattr(mailer, "send_message", refuse_message)
    queue_mail(build_mail())

    deliver_queued_mail()

    assert "SMTPRecipientsRefused" in caplog.text
    assert RECIPIENT not in caplog.text
