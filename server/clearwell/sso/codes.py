"""Transfers a sign-in from the browser to the app. Redeeming a code requires the app's PKCE verifier."""

import hmac
import secrets
from datetime import timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete

from clearwell.api.errors import ApiError
from clearwell.auth.models import User
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.keys import compute_keyed_hash
from clearwell.sso.models import SsoCode

CODE_LIFETIME = timedelta(minutes=2)


def issue_sso_code(user: User, code_challenge: str) -> str:
    code = secrets.token_urlsafe(32)
    expires_at = get_current_time() + CODE_LIFETIME
    db.session.add(
        SsoCode(
            code_hash=_hash_code(code), user_id=user.id, code_challenge=code_challenge, expires_at=expires_at
        )
    )
    return code


def redeem_sso_code(code: str, code_verifier: str) -> User:
    """Deletes `code` even if `code_verifier` is wrong."""
    sso_code = db.session.scalar(delete(SsoCode).filter_by(code_hash=_hash_code(code)).returning(SsoCode))
    if (
        sso_code is None
        or sso_code.expires_at <= get_current_time()
        or not hmac.compare_digest(sso_code.code_challenge, create_s256_code_challenge(code_verifier))
    ):
        db.session.commit()
        raise ApiError(400, "invalid_code", "code is unknown, spent or expired, or codeVerifier is wrong.")
    return db.session.get_one(User, sso_code.user_id)


def delete_expired_sso_codes() -> None:
    db.session.execute(delete(SsoCode).where(SsoCode.expires_at <= get_current_time()))


def _hash_code(code: str) -> bytes:
    return compute_keyed_hash("sso-code", code)
