"""Lists and changes the members of a property. Every change holds the property's lock."""

from uuid import UUID

from sqlalchemy import select

from clearwell.api.errors import ApiError
from clearwell.auth.models import User
from clearwell.billing.entitlements import has_pro
from clearwell.database import db
from clearwell.members.schemas import Member, MemberList, MemberRole
from clearwell.notifications import notify_account_changed
from clearwell.properties.access import load_property, require_role
from clearwell.properties.changes import lock_property
from clearwell.properties.models import Membership, Property


def list_members(owner: User, property_id: UUID, *, lock: bool = False) -> MemberList:
    load_property(property_id, owner, ["owner"], lock=lock)
    rows = db.session.execute(
        select(Membership, User)
        .outerjoin(User, User.id == Membership.user_id)
        .where(Membership.property_id == property_id, Membership.status != "revoked")
        .order_by(Membership.role != "owner", Membership.created_at, Membership.invite_email)
    )
    members = [build_member(membership, user) for membership, user in rows]
    return MemberList(
        members=members,
        seat_limit=owner.seat_limit if has_pro(owner) else 0,
        used_seat_count=len(members) - 1,
    )


def change_role(owner: User, membership_id: UUID, role: MemberRole) -> Member:
    membership, property_row = lock_membership(membership_id)
    require_role(property_row.id, owner, ["owner"])
    _reject_owner_membership(membership)
    membership.role = role
    notify_membership_changed(membership, property_row)
    return build_member(membership, db.session.get(User, membership.user_id) if membership.user_id else None)


def end_membership(user: User, membership_id: UUID) -> None:
    """The owner cancels an invite or removes a member, or a member leaves."""
    membership, property_row = lock_membership(membership_id)
    if membership.user_id != user.id:
        require_role(property_row.id, user, ["owner"])
    _reject_owner_membership(membership)
    notify_membership_changed(membership, property_row)
    if membership.status == "pending":
        db.session.delete(membership)
    else:
        membership.status = "revoked"


def lock_membership(membership_id: UUID) -> tuple[Membership, Property]:
    """Returns a pending or active membership of a property that is not deleted, or raises 404."""
    property_id = db.session.scalar(select(Membership.property_id).filter_by(id=membership_id))
    property_row = lock_property(property_id) if property_id else None
    # Read under the lock, so that of a concurrent accept and cancel only one sees a pending invite.
    membership = db.session.get(Membership, membership_id)
    if (
        property_row is None
        or property_row.deleted_at
        or membership is None
        or membership.status == "revoked"
    ):
        raise ApiError(404, "not_found", f"Membership {membership_id} does not exist.")
    return membership, property_row


def notify_membership_changed(membership: Membership, property_row: Property) -> None:
    notify_account_changed(property_row.owner_id)
    if user_id := db.session.scalar(select(User.id).filter_by(email=membership.invite_email)):
        notify_account_changed(user_id)


def build_member(membership: Membership, user: User | None) -> Member:
    return Member(
        id=membership.id,
        email=membership.invite_email,
        display_name=user.display_name if user and user.display_name else None,
        role=membership.role,
        status="active" if membership.status == "active" else "pending",
        created_at=membership.created_at,
    )


def _reject_owner_membership(membership: Membership) -> None:
    if membership.role == "owner":
        raise ApiError(409, "owner_membership", "The owner's membership cannot be changed or ended.")
