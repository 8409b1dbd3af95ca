from dataclasses import dataclass

from clearwell.clock import Clock
from clearwell.mail.mailer import Mailer
from clearwell.rate_limits.limiter import RateLimiter


@dataclass(frozen=True, kw_only=True)
class Services:
    """The dependencies that an entry point hands to `create_app`."""

    clock: Clock
    mailer: Mailer
    rate_limiter: RateLimiter
