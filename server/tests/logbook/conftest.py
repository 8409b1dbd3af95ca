from datetime import UTC, datetime

import pytest

from tests.support.accounts import create_user


@pytest.fixture
def owner(app):
    return create_user("owner@example.com", pro_until=datetime(2028, 1, 1, tzinfo=UTC))
