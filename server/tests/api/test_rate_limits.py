from datetime import timedelta

import pytest
from sqlalchemy import func, select

from clearwell.api.errors import ApiError
from clearwell.auth.codes import SENDS_PER_NETWORK
from clearwell.database import db
from clearwell.rate_limits.enforcement import (
    delete_expired_rate_limits,
    enforce_rate_limits,
    get_client_network,
)
from clearwell.rate_limits.limiter import RateLimit
from clearwell.rate_limits.models import RateLimitWindow

ONCE_A_MINUTE = RateLimit("test", 1, timedelta(minutes=1))


def send_codes(client, build_headers):
    """Requests one code more than a network may, and returns the last status code."""
    for index in range(SENDS_PER_NETWORK.max_count + 1):
        response = client.post(
            "/auth/code", json={"email": f"{index}@example.com"}, headers=build_headers(index)
        )
    return response.status_code


def test_forwarded_address_is_ignored_without_a_proxy(client):
    assert send_codes(client, lambda index: {"X-Forwarded-For": f"192.0.2.{index}"}) == 429


class TestBehindProxy:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"proxy_count": 1})

    def test_each_client_has_its_own_limit(self, client):
        assert send_codes(client, lambda index: {"X-Forwarded-For": f"192.0.2.{index}"}) == 200

    def test_address_that_the_client_prepends_is_ignored(self, client):
        assert send_codes(client, lambda index: {"X-Forwarded-For": f"192.0.2.{index}, 198.51.100.1"}) == 429


@pytest.mark.parametrize(
    ("address", "expected"),
    [("2001:db8::1", "2001:db8::/64"), ("::ffff:192.0.2.1", "192.0.2.1"), ("", "unknown")],
)
def test_client_network_is_the_ipv4_address_or_the_ipv6_prefix(app, address, expected):
    with app.test_request_context(environ_base={"REMOTE_ADDR": address}):
        assert get_client_network() == expected


def test_limit_applies_again_in_the_next_window(app, clock):
    enforce_rate_limits("subject", ONCE_A_MINUTE)
    clock.advance_time(minutes=1)
    enforce_rate_limits("subject", ONCE_A_MINUTE)

    with pytest.raises(ApiError, match="Retry in 60 s"):
        enforce_rate_limits("subject", ONCE_A_MINUTE)


def test_worker_deletes_only_ended_windows(app, clock):
    enforce_rate_limits("earlier", ONCE_A_MINUTE)
    clock.advance_time(minutes=1)
    enforce_rate_limits("current", ONCE_A_MINUTE)

    delete_expired_rate_limits()

    assert db.session.scalar(select(func.count()).select_from(RateLimitWindow)) == 1
