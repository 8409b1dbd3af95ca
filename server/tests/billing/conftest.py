from dataclasses import replace

import pytest
import responses

from tests.fakes.app_store import FakeAppStore
from tests.fakes.google_play import FakeGooglePlay


@pytest.fixture
def google_play():
    with responses.RequestsMock(assert_all_requests_are_fired=False) as http_mock:
        yield FakeGooglePlay(http_mock)


@pytest.fixture
def apple(clock):
    return FakeAppStore(clock)


@pytest.fixture
def services(services, apple, google_play):
    return replace(services, app_store=apple.signer.create_app_store(), play_store=google_play.store)
