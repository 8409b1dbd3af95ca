from urllib.parse import parse_qsl, urlsplit

import pytest
import requests
from sqlalchemy import func, select

from clearwell.auth.models import User
from clearwell.database import db
from clearwell.settings import Settings
from clearwell.sso.models import SsoIdentity
from tests.support.errors import get_error

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
START_QUERY = {
    "client_id": "clearwell-app",
    "redirect_uri": "app.clearwell://sso",
    "state": "app state",
    "code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    "code_challenge_method": "S256",
}


def start_sign_in(client, **overrides):
    return client.get("/auth/sso/start", query_string=START_QUERY | overrides)


def get_callback_url(client, email="staff@example.com", is_verified=True, action="continue"):
    form = {"email": email, "action": action} | ({"is_verified": "on"} if is_verified else {})
    provider_url = start_sign_in(client).location
    return requests.post(provider_url, data=form, allow_redirects=False, timeout=10).headers["Location"]


def read_app_redirect(response):
    assert response.location.startswith("app.clearwell://sso?")
    return dict(parse_qsl(urlsplit(response.location).query))


def authorize_user(client, **form):
    return read_app_redirect(client.get(get_callback_url(client, **form)))


def exchange_code(client, code, code_verifier=CODE_VERIFIER):
    return client.post("/auth/sso/exchange", json={"code": code, "codeVerifier": code_verifier})


def sign_in(client, **form):
    return exchange_code(client, authorize_user(client, **form)["code"]).json


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize("has_profile_in_id_token", [True, False])
def test_flow_ends_in_a_working_session(client, provider, has_profile_in_id_token):
    provider.has_profile_in_id_token = has_profile_in_id_token

    redirect = authorize_user(client)
    access_token = exchange_code(client, redirect["code"]).json["accessToken"]

    status = client.get("/sync/status", headers={"Authorization": f"Bearer {access_token}"})
    assert (redirect["state"], status.json["user"]["email"]) == ("app state", "staff@example.com")


def test_verified_email_links_in_any_letter_case(client, owner):
    assert sign_in(client, email="Owner@Example.com")["user"]["id"] == str(owner.id)


def test_identity_keeps_its_account_when_its_email_changes(client, provider):
    user_id = sign_in(client)["user"]["id"]
    provider.claim_overrides = {"email": "renamed@example.com"}

    assert sign_in(client)["user"]["id"] == user_id


@pytest.mark.parametrize(("name", "expected"), [("Pool staff", "Pool staff"), ("x" * 81, "")])
def test_valid_name_becomes_the_display_name(client, provider, name, expected):
    provider.claim_overrides = {"name": name}

    assert sign_in(client)["user"]["displayName"] == expected


@pytest.mark.parametrize("email", ["owner@example.com", "new@example.com"])
def test_unverified_email_neither_links_nor_creates(client, owner, email):
    redirect = authorize_user(client, email=email, is_verified=False)

    assert redirect == {"error": "email_not_verified", "state": "app state"}
    assert (count_rows(User), count_rows(SsoIdentity)) == (1, 0)


def test_cancelling_returns_to_the_app(client):
    assert authorize_user(client, action="cancel") == {"error": "access_denied", "state": "app state"}


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://example.com"},
        {"aud": "other-client"},
        {"nonce": "other"},
        {"exp": 1},
        {"email": None},
    ],
    ids=str,
)
def test_invalid_id_token_is_refused(client, provider, claims):
    provider.claim_overrides = claims

    assert authorize_user(client)["error"] == "provider_error"
    assert count_rows(User) == 0


def test_profile_of_another_subject_is_refused(client, provider):
    provider.has_profile_in_id_token = False
    provider.claim_overrides = {"sub": "other"}

    assert authorize_user(client)["error"] == "provider_error"


@pytest.mark.parametrize("has_own_attempt", [False, True])
def test_callback_in_another_browser_is_refused(app, client, has_own_attempt):
    other_browser = app.test_client()
    if has_own_attempt:
        start_sign_in(other_browser)

    assert read_app_redirect(other_browser.get(get_callback_url(client)))["error"] == "provider_error"


def test_code_works_once(client):
    code = authorize_user(client)["code"]
    exchange_code(client, code)

    assert get_error(exchange_code(client, code)) == (400, "invalid_code")


def test_code_expires(client, clock):
    code = authorize_user(client)["code"]
    clock.advance_time(minutes=2)

    assert get_error(exchange_code(client, code)) == (400, "invalid_code")


def test_wrong_verifier_spends_the_code(client):
    code = authorize_user(client)["code"]

    assert get_error(exchange_code(client, code, "x" * 43)) == (400, "invalid_code")
    assert get_error(exchange_code(client, code)) == (400, "invalid_code")


@pytest.mark.parametrize(
    "overrides",
    [{"redirect_uri": "app.clearwell://sso.example.com"}, {"code_challenge_method": "plain"}, {"state": ""}],
    ids=str,
)
def test_invalid_start_does_not_redirect(client, overrides):
    response = start_sign_in(client, **overrides)

    assert (response.status_code, response.location) == (400, None)


def test_cookie_is_secure_over_https(client):
    response = client.get("/auth/sso/start", query_string=START_QUERY, base_url="https://localhost")

    assert {"Secure", "HttpOnly", "SameSite=Lax"} <= set(response.headers["Set-Cookie"].split("; "))


class TestWithFailingProvider:
    @pytest.fixture
    def issuer_url(self, issuer_url):
        return f"{issuer_url}/missing"

    def test_start_returns_to_the_app(self, client):
        assert read_app_redirect(start_sign_in(client)) == {"error": "provider_error", "state": "app state"}


class TestWithoutProvider:
    @pytest.fixture
    def settings(self, settings):
        return Settings(**{name: value for name, value in settings if not name.startswith("sso_")})

    def test_single_sign_on_is_off(self, client):
        assert client.get("/config").json["isSingleSignOnEnabled"] is False
        assert get_error(start_sign_in(client)) == (404, "sso_not_configured")
