from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clearwell.auth.models import Store
from clearwell.database import Base


class Subscription(Base):
    """The latest reported state of one subscription. See `Purchase` for the shared columns."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    store_key: Mapped[str] = mapped_column(primary_key=True)
    # The row outlives its account: a refund stays on record, and the buyer can restore into a new account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)

    product_id: Mapped[str]
    purchased_at: Mapped[datetime]
    reported_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    is_paid: Mapped[bool]
    is_test: Mapped[bool]
    # Google only: a change of plan issued another token.
    is_replaced: Mapped[bool] = mapped_column(default=False)

    will_renew: Mapped[bool]
    grace_expires_at: Mapped[datetime | None]
    renewal_reported_at: Mapped[datetime]

    # Google only: when the worker asks the store again.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
