from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from clearwell.database import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key: Mapped[bytes] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    ends_at: Mapped[datetime]
