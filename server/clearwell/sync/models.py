from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clearwell.database import Base
from clearwell.records.types import RecordType

ChangeStatus = Literal["applied", "stale", "rejected"]
RejectionReason = Literal[
    "invalid_record",
    "owner_only",
    "id_conflict",
    "parent_missing",
    "parent_changed",
    "parent_deleted",
    "record_deleted",
    "record_purged",
    "history_full",
]


class DatabaseEpoch(Base):
    """One row, whose value changes when a backup is restored."""

    __tablename__ = "database_epoch"

    epoch: Mapped[UUID] = mapped_column(primary_key=True)


class ProcessedChange(Base):
    """The outcome of a pushed change, which a repeated push receives again."""

    __tablename__ = "processed_changes"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), primary_key=True
    )
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[ChangeStatus]
    reason: Mapped[RejectionReason | None]
    processed_at: Mapped[datetime] = mapped_column(index=True)


class PurgedId(Base):
    """The tombstone of a purged record. It keeps an outdated device from creating the record again."""

    __tablename__ = "purged_ids"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    record_type: Mapped[RecordType] = mapped_column(primary_key=True)
