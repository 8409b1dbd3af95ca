from sqlalchemy import select

from clearwell.auth.models import User
from clearwell.auth.schemas import Entitlement, UserProfile
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.properties.models import Membership, Property
from clearwell.sync.models import DatabaseEpoch
from clearwell.sync.schemas import PendingInvite, PropertyStatus, SyncStatus


def build_sync_status(user: User) -> SyncStatus:
    properties = _list_properties(user)
    revoked_memberships = db.session.execute(
        select(Membership.id, Membership.property_id).filter_by(user_id=user.id, status="revoked")
    ).all()
    # A user who was removed and invited again has both a revoked and an active membership.
    revoked_property_ids = {row.property_id for row in revoked_memberships} - {row.id for row in properties}
    return SyncStatus(
        server_time=get_current_time(),
        database_epoch=db.session.scalars(select(DatabaseEpoch.epoch)).one(),
        user=UserProfile.model_validate(user),
        entitlement=Entitlement.model_validate(user),
        invites=_list_invites(user),
        revoked_property_ids=sorted(revoked_property_ids),
        revoked_membership_ids=sorted(row.id for row in revoked_memberships),
        properties=properties,
    )


def _list_properties(user: User) -> list[PropertyStatus]:
    rows = db.session.execute(
        select(
            Property.id,
            Membership.id.label("membership_id"),
            Membership.role,
            Property.change_sequence,
            User.pro_until.label("owner_pro_until"),
        )
        .join(Membership, Membership.property_id == Property.id)
        .join(User, User.id == Property.owner_id)
        .where(Membership.user_id == user.id, Membership.status == "active")
        .order_by(Property.created_at, Property.id)
    )
    return [PropertyStatus.model_validate(row) for row in rows.mappings()]


def _list_invites(user: User) -> list[PendingInvite]:
    rows = db.session.execute(
        select(Membership, Property.name, User)
        .join(Property, Property.id == Membership.property_id)
        .join(User, User.id == Property.owner_id)
        .where(
            Membership.invite_email == user.email,
            Membership.status == "pending",
            Property.deleted_at.is_(None),
        )
        .order_by(Membership.created_at)
    )
    return [
        PendingInvite(
            membership_id=membership.id,
            property_id=membership.property_id,
            property_name=property_name,
            role=membership.role,
            invited_by=owner.public_name,
        )
        for membership, property_name, owner in rows
    ]
