"""The OpenID Connect client. Authlib keeps its state, nonce and PKCE verifier in the session cookie."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, Literal, cast

import requests
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.flask_client import FlaskOAuth2App, OAuth
from flask import Flask, Response, current_app, request
from flask.sessions import SecureCookieSessionInterface
from joserfc.errors import JoseError
from pydantic import BaseModel

from clearwell.api.errors import ApiError
from clearwell.api.schema import EmailAddress, StorableText
from clearwell.settings import Settings

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 10

ErrorCode = Literal["access_denied", "email_not_verified", "provider_error"]


class SsoError(Exception):
    """`code` goes back to the app as the `error` parameter of the redirect."""

    def __init__(self, code: ErrorCode) -> None:
        super().__init__(code)
        self.code = code


class IdentityClaims(BaseModel):
    iss: StorableText
    sub: StorableText
    email: EmailAddress
    name: str | None = None


class _SessionInterface(SecureCookieSessionInterface):
    def get_cookie_secure(self, app: Flask) -> bool:
        return request.is_secure

    def get_cookie_samesite(self, app: Flask) -> str:
        return "Lax"


def register_provider(app: Flask, settings: Settings) -> None:
    if settings.sso_issuer_url is None:
        return
    app.session_interface = _SessionInterface()
    app.extensions["sso_client"] = OAuth(app).register(
        "provider",
        server_metadata_url=f"{settings.sso_issuer_url.rstrip('/')}/.well-known/openid-configuration",
        client_id=settings.sso_client_id,
        client_secret=settings.sso_client_secret and settings.sso_client_secret.get_secret_value(),
        client_kwargs={
            "scope": "openid email profile",
            "code_challenge_method": "S256",
            "default_timeout": TIMEOUT_SECONDS,
        },
    )


def redirect_to_provider(callback_url: str) -> Response:
    with _translate_provider_errors():
        return cast(Response, _get_client().authorize_redirect(callback_url))


def fetch_verified_identity() -> IdentityClaims:
    """Completes the flow from the callback request. Raises `SsoError` unless the email is verified."""
    with _translate_provider_errors():
        claims = _fetch_claims(_get_client())
        # Amazon Cognito sends the flag as a string.
        if claims.get("email_verified") not in (True, "true"):
            raise SsoError("email_not_verified")
        return IdentityClaims.model_validate(claims)


def _fetch_claims(client: FlaskOAuth2App) -> dict[str, Any]:
    metadata = client.load_server_metadata()
    token = client.authorize_access_token(
        claims_options={"iss": {"values": [metadata["issuer"]]}, "aud": {"values": [client.client_id]}}
    )
    claims = dict(token["userinfo"])
    if "email_verified" in claims:
        return claims
    # OpenID Connect lets a provider leave the profile out of the ID token.
    profile = dict(client.userinfo(token=token))
    if profile["sub"] != claims["sub"]:
        raise ValueError("sub of the UserInfo response differs from that of the ID token")
    return profile | {"iss": claims["iss"]}


def _get_client() -> FlaskOAuth2App:
    if "sso_client" not in current_app.extensions:
        raise ApiError(404, "sso_not_configured", "SSO_ISSUER_URL is not set on the server.")
    return current_app.extensions["sso_client"]


@contextmanager
def _translate_provider_errors() -> Iterator[None]:
    try:
        yield
    except (AuthlibBaseError, JoseError, requests.RequestException, KeyError, ValueError) as error:
        if isinstance(error, AuthlibBaseError) and error.error == "access_denied":
            raise SsoError("access_denied") from error
        logger.warning("Single sign-on failed: %r", error)
        raise SsoError("provider_error") from error
