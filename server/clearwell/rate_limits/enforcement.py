import ipaddress
import math

from flask import request
from sqlalchemy import delete

from clearwell.api.errors import ApiError
from clearwell.context import get_current_time, get_services
from clearwell.database import db
from clearwell.keys import compute_keyed_hash
from clearwell.rate_limits.limiter import RateLimit
from clearwell.rate_limits.models import RateLimitWindow


def enforce_rate_limits(subject: str, *limits: RateLimit) -> None:
    """Counts a hit by `subject` against each limit, and raises 429 if one is exceeded.

    The hits belong to the current transaction, so a request that fails counts only if it commits.
    """
    now = get_current_time()
    delays = []
    for limit in limits:
        key = compute_keyed_hash("rate-limit", f"{limit.name}:{subject}")
        if delay := get_services().rate_limiter.count_hit(limit, key, now):
            delays.append(math.ceil(delay.total_seconds()))
    if delays:
        raise ApiError(429, "rate_limited", f"Too many requests. Retry in {max(delays)} s.", max(delays))


def get_client_network() -> str:
    """Returns the caller's IPv4 address, or for IPv6 its /64 prefix, which one subscriber controls."""
    try:
        address = ipaddress.ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if isinstance(address, ipaddress.IPv6Address):
        return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))
    return str(address)


def delete_expired_rate_limits() -> None:
    db.session.execute(delete(RateLimitWindow).where(RateLimitWindow.ends_at <= get_current_time()))
