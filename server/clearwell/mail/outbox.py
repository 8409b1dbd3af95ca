"""Mail is queued in the transaction that causes it, and the worker sends it."""

import base64
import logging
import re
from datetime import timedelta

from cryptography.fernet import Fernet
from sqlalchemy import select

from clearwell.context import get_current_time, get_services
from clearwell.database import db
from clearwell.keys import derive_key
from clearwell.mail.message import Mail, build_mime_message
from clearwell.mail.models import QueuedMail

logger = logging.getLogger(__name__)

DEFAULT_LIFETIME = timedelta(days=3)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=30)
# An SMTP refusal quotes the recipient, who must stay out of the log.
ADDRESS_PATTERN = re.compile(r"[^\s<({]+@[^\s>:]+")


def queue_mail(mail: Mail, lifetime: timedelta = DEFAULT_LIFETIME) -> None:
    """Queues `mail`. Delivery is retried until `lifetime` has passed."""
    now = get_current_time()
    encrypted_message = _create_cipher().encrypt(mail.model_dump_json().encode())
    db.session.add(
        QueuedMail(encrypted_message=encrypted_message, next_attempt_at=now, expires_at=now + lifetime)
    )


def deliver_queued_mail() -> None:
    """Attempts each due message in its own transaction, skipping those that another worker holds."""
    while queued_mail := _lock_next_due_mail():
        if queued_mail.expires_at <= get_current_time():
            logger.error("Mail %d expired after %d attempts", queued_mail.id, queued_mail.attempt_count)
            db.session.delete(queued_mail)
        else:
            _attempt_delivery(queued_mail)
        db.session.commit()


def _lock_next_due_mail() -> QueuedMail | None:
    # Ordering by expiry puts a sign-in code ahead of a backlog of monthly archives.
    return db.session.scalar(
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= get_current_time())
        .order_by(QueuedMail.expires_at, QueuedMail.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def _attempt_delivery(queued_mail: QueuedMail) -> None:
    try:
        mail = Mail.model_validate_json(_create_cipher().decrypt(queued_mail.encrypted_message))
        get_services().mailer.send_message(build_mime_message(mail))
    # Any error that escaped would leave this message first in the queue, and block the others.
    except Exception as error:
        reason = ADDRESS_PATTERN.sub("(address)", repr(error))
        logger.warning("Mail %d was not delivered: %s", queued_mail.id, reason)
        delay = min(FIRST_RETRY_DELAY * 2 ** min(queued_mail.attempt_count, 10), MAX_RETRY_DELAY)
        queued_mail.next_attempt_at = get_current_time() + delay
        queued_mail.attempt_count += 1
    else:
        db.session.delete(queued_mail)


def _create_cipher() -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key("mail-outbox")))
