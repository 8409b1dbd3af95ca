"""Builders for users, their clients and their memberships. They need the `app` fixture."""

from uuid import UUID

from flask import current_app

from clearwell.auth.sessions import start_session
from clearwell.auth.users import get_or_create_user
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.properties.models import Membership


def create_user(email, **columns):
    user = get_or_create_user(email)
    for name, value in columns.items():
        setattr(user, name, value)
    db.session.commit()
    return user


def create_client(user):
    """Returns an `ApiClient` that is signed in as `user`. Its `access_token` is the bearer token."""
    client = current_app.test_client()
    client.access_token = start_session(user).access_token
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.access_token}"
    db.session.commit()
    return client


def add_member(property_id, user, role, status="active"):
    membership = Membership(
        property_id=UUID(str(property_id)),
        user_id=None if status == "pending" else user.id,
        invite_email=user.email,
        role=role,
        status=status,
        created_at=get_current_time(),
    )
    db.session.add(membership)
    db.session.commit()
    return membership
