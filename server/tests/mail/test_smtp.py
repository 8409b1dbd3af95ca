from dataclasses import replace

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from clearwell.database import db
from clearwell.mail.mailer import SmtpMailer
from clearwell.mail.message import Attachment, Mail
from clearwell.mail.models import QueuedMail
from clearwell.mail.outbox import deliver_queued_mail, queue_mail
from tests.support.smtp import SmtpServer

MAIL = Mail(recipient="staff@example.com", subject="Logbook for Café Süd", body="pH 7.5 at 28 °C\n.\nEnd\n")


@pytest.fixture
def smtp_server(tmp_path):
    return SmtpServer(tmp_path)


@pytest.fixture
def security():
    return "starttls"


@pytest.fixture
def is_certificate_trusted():
    return True


@pytest.fixture
def services(services, settings, smtp_server, security, is_certificate_trusted, monkeypatch):
    if is_certificate_trusted:
        monkeypatch.setenv("SSL_CERT_FILE", str(smtp_server.certificate_path))
    credentials = {"smtp_username": "clearwell", "smtp_password": SecretStr("password")}
    smtp_settings = settings.model_copy(
        update={"smtp_port": smtp_server.port, "smtp_security": security, **credentials}
    )
    return replace(services, mailer=SmtpMailer(smtp_settings))


@pytest.fixture
def deliver_mail(app, smtp_server, security):
    def deliver_over_smtp(mail, server_security=security):
        queue_mail(mail)
        with smtp_server.accept_mail(server_security) as deliveries:
            deliver_queued_mail()
        return deliveries

    return deliver_over_smtp


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_is_sent_encrypted_and_authenticated(deliver_mail):
    (delivery,) = deliver_mail(MAIL)

    assert delivery["recipients"] == [MAIL.recipient]
    assert (delivery["isSecure"], delivery["user"]) == (True, "clearwell")


def test_text_and_attachment_arrive_unchanged(deliver_mail):
    attachment = Attachment(
        filename="Café 2027-03.pdf", media_type="application/pdf", content=bytes(range(256))
    )

    (delivery,) = deliver_mail(MAIL.model_copy(update={"attachments": [attachment]}))

    message = delivery["message"]
    (part,) = message.iter_attachments()
    assert message["Subject"] == MAIL.subject
    assert message.get_body().get_content().splitlines() == MAIL.body.splitlines()
    assert (part.get_filename(), part.get_content()) == (attachment.filename, attachment.content)


@pytest.mark.parametrize(
    "subject", ["Hi\r\nBcc: other@example.com", "=?utf-8?q?Hi=0ABcc:_other@example.com?="]
)
def test_subject_cannot_add_a_header(deliver_mail, subject):
    (delivery,) = deliver_mail(MAIL.model_copy(update={"subject": subject}))

    assert delivery["recipients"] == [MAIL.recipient]
    assert "Bcc" not in delivery["message"]


@pytest.mark.parametrize("is_certificate_trusted", [False])
def test_mail_stays_queued_if_the_certificate_is_not_trusted(deliver_mail):
    assert deliver_mail(MAIL) == []
    assert db.session.scalar(select(QueuedMail.attempt_count)) == 1


def test_mail_is_not_sent_in_plain_text_if_starttls_is_missing(deliver_mail):
    assert deliver_mail(MAIL, server_security="none") == []


def test_mail_is_sent_once_after_an_outage(app, clock, smtp_server):
    queue_mail(MAIL)
    deliver_queued_mail()

    with smtp_server.accept_mail("starttls") as deliveries:
        for _ in range(2):
            clock.advance_time(minutes=1)
            deliver_queued_mail()

    assert len(deliveries) == 1
