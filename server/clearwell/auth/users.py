from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from clearwell.auth.models import User
from clearwell.context import get_current_time
from clearwell.database import db


def get_or_create_user(email: str) -> User:
    """`email` must be verified and in lower case."""
    db.session.execute(
        insert(User).values(email=email, created_at=get_current_time()).on_conflict_do_nothing()
    )
    return db.session.scalars(select(User).where(User.email == email)).one()
