from uuid import UUID

from flask import Blueprint

from clearwell.api.route import route
from clearwell.auth.models import User
from clearwell.members.invites import activate_invite, create_invite, delete_own_invite, resend_invite_mail
from clearwell.members.memberships import change_role, end_membership, list_members
from clearwell.members.schemas import InviteRequest, Member, MemberList, RoleRequest

blueprint = Blueprint("members", __name__)


@route(blueprint, "GET", "/properties/<property_id>/members")
def get_members(user: User, property_id: UUID) -> MemberList:
    """Owner only."""
    return list_members(user, property_id)


@route(blueprint, "POST", "/properties/<property_id>/invites", status=201)
def invite_member(user: User, property_id: UUID, body: InviteRequest) -> Member:
    """Owner only. 409 `seat_limit_reached`, `already_member` or `already_invited`; 429."""
    return create_invite(user, property_id, body)


@route(blueprint, "POST", "/memberships/<membership_id>/resend")
def resend_invite(user: User, membership_id: UUID) -> None:
    """Owner only. 404; 409 `already_member`; 429."""
    resend_invite_mail(user, membership_id)


@route(blueprint, "POST", "/memberships/<membership_id>/accept")
def accept_invite(user: User, membership_id: UUID) -> None:
    """Invitee only. 404 if the invite was cancelled."""
    activate_invite(user, membership_id)


@route(blueprint, "POST", "/memberships/<membership_id>/decline")
def decline_invite(user: User, membership_id: UUID) -> None:
    """Invitee only. 404 if the invite was cancelled; 409 `already_member`."""
    delete_own_invite(user, membership_id)


@route(blueprint, "PATCH", "/memberships/<membership_id>")
def update_membership(user: User, membership_id: UUID, body: RoleRequest) -> Member:
    """Owner only. 404; 409 `owner_membership`."""
    return change_role(user, membership_id, body.role)


@route(blueprint, "DELETE", "/memberships/<membership_id>")
def delete_membership(user: User, membership_id: UUID) -> None:
    """The owner cancels an invite or removes a member, or a member leaves. 404; 409 `owner_membership`."""
    end_membership(user, membership_id)
