from dataclasses import dataclass

from clearwell.billing.app_store import AppStore
from clearwell.billing.play_store import PlayStore
from clearwell.clock import Clock
from clearwell.mail.mailer import Mailer
from clearwell.rate_limits.limiter import RateLimiter


@dataclass(frozen=True, kw_only=True)
class Services:
    """The dependencies that an entry point hands to `create_app`."""

    clock: Clock
    mailer: Mailer
    rate_limiter: RateLimiter
    # None if the store is not configured.
    app_store: AppStore | None = None
    play_store: PlayStore | None = None
