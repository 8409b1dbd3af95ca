from flask import Blueprint

from clearwell.api.route import route
from clearwell.auth.codes import SIGN_IN, consume_code, send_code
from clearwell.auth.schemas import CodeRequest, CodeResponse, RefreshTokenRequest, Session, VerifyRequest
from clearwell.auth.sessions import revoke_session, rotate_refresh_token, start_session
from clearwell.auth.users import get_or_create_user

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@route(blueprint, "POST", "/code", is_anonymous=True)
def request_sign_in_code(body: CodeRequest) -> CodeResponse:
    """Emails a code. The answer does not reveal whether the address has an account. 429 `rate_limited`."""
    return CodeResponse(request_id=send_code(body.email, SIGN_IN))


@route(blueprint, "POST", "/verify", is_anonymous=True)
def verify_sign_in_code(body: VerifyRequest) -> Session:
    """Signs in, creating the account if it is new. 400 `invalid_code` or `code_expired`; 429."""
    consume_code(body.email, SIGN_IN, body.request_id, body.code)
    return start_session(get_or_create_user(body.email))


@route(blueprint, "POST", "/refresh", is_anonymous=True)
def refresh_session(body: RefreshTokenRequest) -> Session:
    """Exchanges a refresh token for new tokens. 401 `invalid_refresh_token`."""
    return rotate_refresh_token(body.refresh_token)


@route(blueprint, "POST", "/signout", is_anonymous=True)
def sign_out(body: RefreshTokenRequest) -> None:
    """Revokes the session's access and refresh tokens. An unknown token has no effect."""
    revoke_session(body.refresh_token)
