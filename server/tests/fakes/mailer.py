import re

from clearwell.database import db
from clearwell.mail.outbox import deliver_queued_mail


class FakeMailer:
    def __init__(self):
        self.sent_messages = []

    def send_message(self, message):
        self.sent_messages.append(message)

    def read_messages(self, recipient):
        """Runs the worker's delivery, and returns the messages to `recipient`, oldest first."""
        deliver_queued_mail()
        db.session.commit()
        return [message for message in self.sent_messages if message["To"] == recipient]

    def read_code(self, recipient):
        return re.search(r"\b\d{6}\b", self.read_messages(recipient)[-1].get_body().get_content())[0]
