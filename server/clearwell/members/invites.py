from datetime import timedelta
from uuid import UUID

from clearwell.api.errors import ApiError
from clearwell.auth.models import User
from clearwell.auth.users import block_user_deletion
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.mail.message import Mail
from clearwell.mail.outbox import queue_mail
from clearwell.members.memberships import (
    build_member,
    list_members,
    lock_membership,
    notify_membership_changed,
)
from clearwell.members.schemas import InviteRequest, Member, MemberList
from clearwell.properties.access import require_role
from clearwell.properties.models import Membership, Property
from clearwell.rate_limits.enforcement import enforce_rate_limits
from clearwell.rate_limits.limiter import RateLimit

MAILS_PER_OWNER = (
    RateLimit("invites-per-hour", 60, timedelta(hours=1)),
    RateLimit("invites-per-day", 200, timedelta(days=1)),
)
MAILS_PER_INVITEE = RateLimit("invites-per-property-and-address", 5, timedelta(days=1))
RESENDS_PER_INVITE = RateLimit("invite-resends", 1, timedelta(minutes=1))

PERMISSIONS_BY_ROLE = {
    "editor": "As an editor, you can log and edit readings.",
    "viewer": "As a viewer, you can see readings, trends and logbooks.",
}


def create_invite(owner: User, property_id: UUID, invite: InviteRequest) -> Member:
    # The lock makes concurrent invites count the seats one after the other.
    _require_free_seat(list_members(owner, property_id, lock=True), invite.email)
    membership = Membership(
        property_id=property_id,
        invite_email=invite.email,
        role=invite.role,
        status="pending",
        created_at=get_current_time(),
    )
    db.session.add(membership)
    db.session.flush()
    property_row = db.session.get_one(Property, property_id)
    _send_invite_mail(owner, membership, property_row)
    notify_membership_changed(membership, property_row)
    return build_member(membership, None)


def resend_invite_mail(owner: User, membership_id: UUID) -> None:
    membership, property_row = lock_membership(membership_id)
    require_role(property_row.id, owner, ["owner"])
    _require_pending(membership)
    enforce_rate_limits(str(membership.id), RESENDS_PER_INVITE)
    _send_invite_mail(owner, membership, property_row)


def activate_invite(invitee: User, membership_id: UUID) -> None:
    """Repeating it has no effect, so a device can retry after a lost response."""
    block_user_deletion(invitee)
    membership = _lock_own_invite(invitee, membership_id)
    membership.user_id = invitee.id
    membership.status = "active"


def delete_own_invite(invitee: User, membership_id: UUID) -> None:
    membership = _lock_own_invite(invitee, membership_id)
    _require_pending(membership)
    db.session.delete(membership)


def _lock_own_invite(invitee: User, membership_id: UUID) -> Membership:
    membership, property_row = lock_membership(membership_id)
    if membership.invite_email != invitee.email:
        raise ApiError(403, "forbidden", "The invite is for another email address.")
    notify_membership_changed(membership, property_row)
    return membership


def _require_pending(membership: Membership) -> None:
    if membership.status != "pending":
        raise ApiError(409, "already_member", "The invite was already accepted.")


def _require_free_seat(member_list: MemberList, email: str) -> None:
    status = next((member.status for member in member_list.members if member.email == email), None)
    if status == "active":
        raise ApiError(409, "already_member", "email belongs to a member of the property.")
    if status == "pending":
        raise ApiError(409, "already_invited", "email has a pending invite to the property.")
    if member_list.used_seat_count >= member_list.seat_limit:
        usage = f"{member_list.used_seat_count} of {member_list.seat_limit}"
        raise ApiError(409, "seat_limit_reached", f"The property uses {usage} seats.")


def _send_invite_mail(owner: User, membership: Membership, property_row: Property) -> None:
    email = membership.invite_email
    enforce_rate_limits(str(owner.id), *MAILS_PER_OWNER)
    enforce_rate_limits(f"{property_row.id}:{email}", MAILS_PER_INVITEE)
    # Anyone can choose any display name, so the mail also gives the verified address.
    sender = f"{owner.display_name} ({owner.email})" if owner.display_name else owner.email
    body = (
        f"{sender} invited you to the pool logbook of {property_row.name} on Clearwell. "
        f"{PERMISSIONS_BY_ROLE[membership.role]}\n\n"
        "To join:\n"
        "1. Install Clearwell from the App Store or Google Play.\n"
        f"2. Sign in with {email}.\n"
        "3. Accept the invitation on the Properties screen.\n\n"
        "If you didn't expect this invitation, you can ignore it.\n"
    )
    queue_mail(Mail(recipient=email, subject=f"Join {property_row.name} on Clearwell", body=body))
