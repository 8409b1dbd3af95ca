from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from clearwell.api.errors import ApiError
from clearwell.auth.models import User
from clearwell.database import db
from clearwell.properties.changes import lock_property
from clearwell.properties.models import Membership, Property, Role

ALL_ROLES: tuple[Role, ...] = ("owner", "editor", "viewer")


def load_property(
    property_id: UUID,
    user: User,
    roles: Collection[Role] = ALL_ROLES,
    *,
    lock: bool = False,
    include_deleted: bool = False,
) -> Property:
    """Returns the property. Raises 404 if there is none, and 403 unless `user` has one of `roles` on it."""
    property_row = lock_property(property_id) if lock else db.session.get(Property, property_id)
    if property_row is not None:
        require_role(property_id, user, roles)
    if property_row is None or (property_row.deleted_at and not include_deleted):
        raise ApiError(404, "not_found", f"Property {property_id} does not exist.")
    return property_row


def require_role(property_id: UUID, user: User, roles: Collection[Role]) -> Role:
    """Returns the role of `user` on the property. Raises 403 unless it is one of `roles`."""
    role = db.session.scalar(
        select(Membership.role).filter_by(property_id=property_id, user_id=user.id, status="active")
    )
    if role is None or role not in roles:
        raise ApiError(403, "forbidden", f"The request needs the role {' or '.join(roles)} on the property.")
    return role
