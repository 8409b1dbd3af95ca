from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from clearwell.api.errors import ApiError
from clearwell.auth.models import RetiredUserId, User
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.keys import compute_keyed_hash


def get_or_create_user(email: str) -> User:
    """`email` must be verified and in lower case."""
    db.session.execute(
        insert(User)
        .values(id=_derive_user_id(email), email=email, created_at=get_current_time())
        .on_conflict_do_nothing()
    )
    return db.session.scalars(select(User).where(User.email == email)).one()


def block_user_deletion(user: User) -> None:
    """Lasts until the transaction ends. Call it before locking a property, as a deletion does. Raises 401."""
    statement = select(User.id).filter_by(id=user.id).with_for_update(read=True, key_share=True)
    if db.session.scalar(statement) is None:
        raise ApiError(401, "unauthorized", "The account was deleted.")


def delete_user(user: User) -> None:
    """Retires the id, so that a phone does not show this account's data to a new one with its address."""
    db.session.execute(insert(RetiredUserId).values(id_hash=_hash_user_id(user.id)).on_conflict_do_nothing())
    db.session.execute(delete(User).filter_by(id=user.id))


def _derive_user_id(email: str) -> UUID:
    """The id is deterministic, so that an account missing from a backup matches its devices and receipts."""
    index = 0
    while True:
        user_id = UUID(bytes=compute_keyed_hash("user-id", f"{index}:{email}")[:16], version=4)
        if db.session.get(RetiredUserId, _hash_user_id(user_id)) is None:
            return user_id
        index += 1


def _hash_user_id(user_id: UUID) -> bytes:
    return compute_keyed_hash("retired-user-id", str(user_id))
