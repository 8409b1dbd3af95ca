from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from clearwell.database import Base
from clearwell.records.types import UnitSystem

Store = Literal["apple", "google"]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Verified, and in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    # Empty until the user chooses one.
    display_name: Mapped[str] = mapped_column(default="")
    default_units: Mapped[UnitSystem | None]
    created_at: Mapped[datetime]

    pro_until: Mapped[datetime | None]
    seat_limit: Mapped[int] = mapped_column(default=0)
    product_id: Mapped[str | None]
    store: Mapped[Store | None]
    will_renew: Mapped[bool] = mapped_column(default=False)

    @property
    def public_name(self) -> str:
        """The name that other members see."""
        return self.display_name or self.email


class RetiredUserId(Base):
    """The tombstone of a deleted account: a keyed hash of its id."""

    __tablename__ = "retired_user_ids"

    id_hash: Mapped[bytes] = mapped_column(primary_key=True)


class EmailCode(Base):
    """The one valid code for an address and a purpose."""

    __tablename__ = "email_codes"
    __table_args__ = (UniqueConstraint("email", "purpose"),)

    request_id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str]
    purpose: Mapped[str]
    code_hash: Mapped[bytes]
    guess_count: Mapped[int]
    expires_at: Mapped[datetime]


class UserSession(Base):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    current_token_hash: Mapped[bytes]
    # The token that was exchanged for the current one.
    parent_token_hash: Mapped[bytes | None]
    expires_at: Mapped[datetime]


class RefreshToken(Base):
    """Every token that a session issued, so that the reuse of a spent one is detected."""

    __tablename__ = "refresh_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True)
