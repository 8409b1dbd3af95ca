"""A mailer that keeps messages in memory and prints their subjects, which contain the codes."""

import re
from collections import deque
from email.message import EmailMessage
from email.utils import parsedate_to_datetime

from clearwell.api.schema import Instant, Schema

MAX_MESSAGE_COUNT = 1000


class MailboxMessage(Schema):
    to: str
    subject: str
    body: str
    code: str | None
    attachment_names: list[str]
    sent_at: Instant


class MailboxMailer:
    def __init__(self) -> None:
        self._messages: deque[MailboxMessage] = deque(maxlen=MAX_MESSAGE_COUNT)

    def send_message(self, message: EmailMessage) -> None:
        body = (message.get_body(("plain",)) or message).get_content()
        code_match = re.search(r"\b\d{6}\b", body)
        self._messages.appendleft(
            MailboxMessage(
                to=message["To"],
                subject=message["Subject"],
                body=body,
                code=code_match[0] if code_match else None,
                attachment_names=[part.get_filename("") for part in message.iter_attachments()],
                sent_at=parsedate_to_datetime(message["Date"]),
            )
        )
        print(f"Mail to {message['To']}: {message['Subject']}", flush=True)

    def list_messages(self, recipient: str | None) -> list[MailboxMessage]:
        """Returns the newest message first."""
        return [message for message in list(self._messages) if recipient in (None, message.to)]
