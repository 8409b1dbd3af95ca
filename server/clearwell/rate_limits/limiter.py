from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert

from clearwell.database import db
from clearwell.rate_limits.models import RateLimitWindow


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimiter(Protocol):
    def count_hit(self, limit: RateLimit, key: bytes, now: datetime) -> timedelta | None:
        """Returns the time until the window of `key` ends if this hit exceeds `limit`, or else None."""


class DatabaseRateLimiter:
    """Fixed windows that start at the first hit. A window's row stays locked until the transaction ends."""

    def count_hit(self, limit: RateLimit, key: bytes, now: datetime) -> timedelta | None:
        has_ended = RateLimitWindow.ends_at <= now
        statement = (
            insert(RateLimitWindow)
            .values(key=key, hit_count=1, ends_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[RateLimitWindow.key],
                set_={
                    "hit_count": case((has_ended, 1), else_=RateLimitWindow.hit_count + 1),
                    "ends_at": case((has_ended, now + limit.window), else_=RateLimitWindow.ends_at),
                },
            )
            .returning(RateLimitWindow.hit_count, RateLimitWindow.ends_at)
        )
        hit_count, ends_at = db.session.execute(statement).one()
        return ends_at - now if hit_count > limit.max_count else None
