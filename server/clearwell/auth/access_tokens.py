"""Signed bearer tokens. Each names its session, so signing out revokes it at once."""

from datetime import timedelta
from uuid import UUID

from flask import request
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import select

from clearwell.api.errors import ApiError
from clearwell.auth.models import User, UserSession
from clearwell.context import get_current_time
from clearwell.database import db

ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
MAX_ACCESS_TOKEN_LENGTH = 1024


def issue_access_token(session: UserSession) -> str:
    access_token: str = create_access_token(
        str(session.user_id), expires_delta=ACCESS_TOKEN_LIFETIME, additional_claims={"sid": str(session.id)}
    )
    return access_token


def find_token_user(access_token: str) -> User | None:
    """Returns None if `access_token` is malformed, forged, expired or revoked."""
    if len(access_token) > MAX_ACCESS_TOKEN_LENGTH or not access_token.isascii():
        return None
    try:
        session_id = UUID(decode_token(access_token)["sid"])
    except (PyJWTError, JWTExtendedException):
        return None
    return db.session.scalar(
        select(User)
        .join(UserSession)
        .where(UserSession.id == session_id, UserSession.expires_at > get_current_time())
    )


def authenticate_request() -> User:
    scheme, _, access_token = request.headers.get("Authorization", "").partition(" ")
    user = find_token_user(access_token) if scheme.lower() == "bearer" else None
    if user is None:
        raise ApiError(401, "unauthorized", "The access token is missing, invalid or expired.")
    return user
