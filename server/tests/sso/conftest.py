import pytest

from clearwell.settings import Settings
from dev.server.identity_provider import CLIENT_ID, CLIENT_SECRET, IdentityProvider
from dev.server.threads import serve_app_in_thread


@pytest.fixture
def provider():
    return IdentityProvider()


@pytest.fixture
def issuer_url(provider):
    with serve_app_in_thread(provider.app) as url:
        yield url


@pytest.fixture
def settings(settings, issuer_url):
    sso_settings = {
        "sso_issuer_url": issuer_url,
        "sso_client_id": CLIENT_ID,
        "sso_client_secret": CLIENT_SECRET,
    }
    return Settings(**settings.model_dump() | sso_settings)
