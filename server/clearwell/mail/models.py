from datetime import datetime

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from clearwell.database import Base


class QueuedMail(Base):
    """A message that awaits delivery. The row is deleted once the message is sent or has expired."""

    __tablename__ = "mail_outbox"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # The `Mail` with its attachments, as JSON. In plain text it would reveal sign-in codes.
    encrypted_message: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
