from urllib.parse import urlencode

from flask import Blueprint, Response, session, url_for

from clearwell.api.errors import ApiError
from clearwell.api.route import route
from clearwell.auth.schemas import Session
from clearwell.auth.sessions import start_session
from clearwell.context import get_settings
from clearwell.sso.codes import issue_sso_code, redeem_sso_code
from clearwell.sso.identities import get_or_link_user
from clearwell.sso.provider import SsoError, fetch_verified_identity, redirect_to_provider
from clearwell.sso.schemas import AuthorizationRequest, ExchangeRequest

SESSION_KEY = "authorization_request"

blueprint = Blueprint("sso", __name__, url_prefix="/auth/sso")


@route(blueprint, "GET", "/start", is_anonymous=True, status=302)
def start_single_sign_on(query: AuthorizationRequest) -> Response:
    """Opened in the system browser. 400 `invalid_redirect_uri`; 404 `sso_not_configured`."""
    if query.redirect_uri not in get_settings().sso_redirect_uris:
        raise ApiError(400, "invalid_redirect_uri", "redirect_uri is not in SSO_REDIRECT_URIS.")
    # Abandoned attempts would otherwise accumulate in the cookie past the browser's size limit.
    session.clear()
    try:
        response = redirect_to_provider(url_for(".finish_single_sign_on", _external=True))
    except SsoError as error:
        return _redirect_to_app(query.redirect_uri, error=error.code, state=query.state)
    session[SESSION_KEY] = query.model_dump()
    return response


@route(blueprint, "GET", "/callback", is_anonymous=True, status=302)
def finish_single_sign_on() -> Response:
    """Called by the provider. Redirects to the app with `state`, and `code` or `error`.

    `error` is `access_denied`, `email_not_verified` or `provider_error`.
    """
    if SESSION_KEY not in session:
        return _redirect_to_app(get_settings().sso_redirect_uris[0], error="provider_error")
    authorization = AuthorizationRequest.model_validate(session.pop(SESSION_KEY))
    try:
        user = get_or_link_user(fetch_verified_identity())
    except SsoError as error:
        return _redirect_to_app(authorization.redirect_uri, error=error.code, state=authorization.state)
    code = issue_sso_code(user, authorization.code_challenge)
    return _redirect_to_app(authorization.redirect_uri, code=code, state=authorization.state)


@route(blueprint, "POST", "/exchange", is_anonymous=True)
def exchange_single_sign_on_code(body: ExchangeRequest) -> Session:
    """Exchanges the one-time code for a session. 400 `invalid_code`."""
    return start_session(redeem_sso_code(body.code, body.code_verifier))


def _redirect_to_app(redirect_uri: str, **parameters: str) -> Response:
    return Response(status=302, headers={"Location": f"{redirect_uri}?{urlencode(parameters)}"})
