from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

from email_validator import validate_email
from pydantic import BaseModel, ConfigDict

from clearwell.context import get_current_time, get_settings


class Attachment(BaseModel):
    model_config = ConfigDict(ser_json_bytes="base64", val_json_bytes="base64")

    filename: str
    media_type: str
    content: bytes


class Mail(BaseModel):
    """A plain-text message. `subject` and the file names may contain users' text."""

    recipient: str
    subject: str
    body: str
    attachments: list[Attachment] = []


def build_mime_message(mail: Mail) -> EmailMessage:
    sender = get_settings().mail_from
    recipient = validate_email(mail.recipient, check_deliverability=False)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = Address(username=recipient.local_part, domain=recipient.ascii_domain)
    message["Subject"] = _sanitize_header_text(mail.subject)
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.body, cte="quoted-printable")
    for attachment in mail.attachments:
        maintype, subtype = attachment.media_type.split("/")
        filename = _sanitize_header_text(attachment.filename)
        message.add_attachment(attachment.content, maintype=maintype, subtype=subtype, filename=filename)
    return message


def _sanitize_header_text(text: str) -> str:
    """Returns `text` on one line. `=?` would start an RFC 2047 encoded word, which can hide a line break."""
    return " ".join(text.split()).replace("=?", "= ?")
