from contextlib import suppress

from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert

from clearwell.account.schemas import ProfileRequest
from clearwell.auth.models import User
from clearwell.auth.users import get_or_create_user
from clearwell.database import db
from clearwell.sso.models import SsoIdentity
from clearwell.sso.provider import IdentityClaims


def get_or_link_user(claims: IdentityClaims) -> User:
    """Links a new identity to the account with its verified email, creating the account if it is new."""
    if identity := db.session.get(SsoIdentity, (claims.iss, claims.sub)):
        return db.session.get_one(User, identity.user_id)
    user = get_or_create_user(claims.email)
    db.session.execute(
        insert(SsoIdentity)
        .values(issuer=claims.iss, subject=claims.sub, user_id=user.id)
        .on_conflict_do_nothing()
    )
    if claims.name and not user.display_name:
        # A name that is not a valid display name is no reason to refuse the sign-in.
        with suppress(ValidationError):
            user.display_name = ProfileRequest(display_name=claims.name).display_name
    return user
