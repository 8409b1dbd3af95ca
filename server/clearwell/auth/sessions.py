"""Sessions with rotating refresh tokens, of which only hashes are stored."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from clearwell.api.errors import ApiError
from clearwell.auth.access_tokens import issue_access_token
from clearwell.auth.models import RefreshToken, User, UserSession
from clearwell.auth.schemas import Entitlement, Session, UserProfile
from clearwell.context import get_current_time
from clearwell.database import db

SESSION_LIFETIME = timedelta(days=365)


def start_session(user: User) -> Session:
    session = UserSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    return _issue_tokens(session, user)


def rotate_refresh_token(refresh_token: str) -> Session:
    """Exchanges the current token, or its parent, for a new one. Any other spent token ends the session.

    A client presents the parent when it never received the current token, which is then voided.
    """
    token_hash = _hash_token(refresh_token)
    session = _lock_session(token_hash)
    if session is None or session.expires_at <= get_current_time():
        raise ApiError(401, "invalid_refresh_token", "refreshToken is unknown, revoked or expired.")
    if token_hash not in (session.current_token_hash, session.parent_token_hash):
        db.session.delete(session)
        # The revocation must be committed before the rollback of the failing request.
        db.session.commit()
        raise ApiError(401, "invalid_refresh_token", "refreshToken was already used.")
    session.parent_token_hash = token_hash
    return _issue_tokens(session, db.session.get_one(User, session.user_id))


def revoke_session(refresh_token: str) -> None:
    if session := _lock_session(_hash_token(refresh_token)):
        db.session.delete(session)


def delete_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= get_current_time()))


def _issue_tokens(session: UserSession, user: User) -> Session:
    refresh_token = secrets.token_urlsafe(32)
    session.current_token_hash = _hash_token(refresh_token)
    db.session.add(session)
    db.session.flush()
    db.session.add(RefreshToken(token_hash=session.current_token_hash, session_id=session.id))
    return Session(
        access_token=issue_access_token(session),
        refresh_token=refresh_token,
        user=UserProfile.model_validate(user),
        entitlement=Entitlement.model_validate(user),
    )


def _lock_session(token_hash: bytes) -> UserSession | None:
    return db.session.scalar(
        select(UserSession)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == token_hash)
        .with_for_update(of=UserSession)
    )


def _hash_token(refresh_token: str) -> bytes:
    return hashlib.sha256(refresh_token.encode()).digest()
