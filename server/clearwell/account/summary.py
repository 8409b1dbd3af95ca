from sqlalchemy import func, select

from clearwell.account.schemas import DeletionSummary, OwnedProperty
from clearwell.auth.models import User
from clearwell.database import db
from clearwell.properties.models import Membership, Property
from clearwell.records.models import Pool, Reading


def build_deletion_summary(user: User) -> DeletionSummary:
    """Counts what the user can see: records that are already deleted are left out."""
    shared_property_count = db.session.scalars(
        select(func.count(Property.id))
        .join(Membership, Membership.property_id == Property.id)
        .where(Membership.user_id == user.id, Membership.status == "active")
        .where(Property.owner_id != user.id, Property.deleted_at.is_(None))
    ).one()
    return DeletionSummary(
        owned_properties=_list_owned_properties(user),
        shared_property_count=shared_property_count,
        renewing_store=user.store if user.will_renew else None,
    )


def _list_owned_properties(user: User) -> list[OwnedProperty]:
    is_visible_pool = (Pool.property_id == Property.id) & Pool.deleted_at.is_(None)
    pool_count = select(func.count(Pool.id)).where(is_visible_pool)
    reading_count = (
        select(func.count(Reading.id)).join(Pool).where(is_visible_pool, Reading.deleted_at.is_(None))
    )
    member_count = select(func.count(Membership.id)).where(
        Membership.property_id == Property.id, Membership.status == "active", Membership.role != "owner"
    )
    rows = db.session.execute(
        select(
            Property.id,
            Property.name,
            pool_count.label("pool_count"),
            reading_count.label("reading_count"),
            member_count.label("member_count"),
        )
        .where(Property.owner_id == user.id, Property.deleted_at.is_(None))
        .order_by(Property.created_at, Property.id)
    )
    return [OwnedProperty.model_validate(row) for row in rows.mappings()]
