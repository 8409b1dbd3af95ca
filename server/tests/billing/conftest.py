import pytest
import responses

from tests.fakes.google_play import FakeGooglePlay


@pytest.fixture
def google_play():
    with responses.RequestsMock(assert_all_requests_are_fired=False) as http_mock:
        yield FakeGooglePlay(http_mock)
