from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from clearwell.database import Base


class SyncedRow(Base):
    """The columns that every synced table has."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    # The property's `change_sequence` when this row last changed. No two rows of a property share one.
    sequence: Mapped[int] = mapped_column(BigInteger)
    # `updatedAt` as the device sent it, before the server capped it.
    submitted_updated_at: Mapped[datetime]
    # Server time of the deletion, from which the retention period counts.
    deletion_received_at: Mapped[datetime | None]


def build_deletion_index() -> Index:
    return Index(None, "deletion_received_at", postgresql_where=text("deletion_received_at IS NOT NULL"))
