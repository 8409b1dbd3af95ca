from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clearwell.database import Base


class LogbookArchive(Base):
    """Records that a month's mail was queued. The primary key is what makes that happen once."""

    __tablename__ = "logbook_archives"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), primary_key=True
    )
    # The first day of the month.
    month: Mapped[date] = mapped_column(primary_key=True)
    queued_at: Mapped[datetime]
