from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from clearwell.database import Base
from clearwell.records.columns import SyncedRow, build_deletion_index
from clearwell.records.types import UnitSystem

Role = Literal["owner", "editor", "viewer"]
MembershipStatus = Literal["pending", "active", "revoked"]


class Property(SyncedRow):
    __tablename__ = "properties"
    __table_args__ = (build_deletion_index(),)

    name: Mapped[str]
    units: Mapped[UnitSystem]
    is_archive_enabled: Mapped[bool]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    seat_limit: Mapped[int]

    # The last sequence number given to this row or to a row below it.
    change_sequence: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # The highest sequence number of a purged row. A lower cursor may have missed a deletion.
    purged_sequence: Mapped[int] = mapped_column(BigInteger, server_default="0")


class Membership(Base):
    """The owner has one too. A revoked row is kept, because it tells devices to erase the property."""

    __tablename__ = "memberships"
    __table_args__ = (
        Index(None, "invite_email", "property_id", unique=True, postgresql_where=text("status <> 'revoked'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Not a foreign key: a revoked membership outlives its purged property.
    property_id: Mapped[UUID] = mapped_column(index=True)
    # Null until the invite is accepted.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # In lower case.
    invite_email: Mapped[str]
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    created_at: Mapped[datetime]
