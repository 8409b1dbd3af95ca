from typing import Literal
from uuid import UUID

from clearwell.api.schema import EmailAddress, Instant, Schema
from clearwell.properties.models import Role

MemberRole = Literal["editor", "viewer"]


class InviteRequest(Schema):
    email: EmailAddress
    role: MemberRole


class RoleRequest(Schema):
    role: MemberRole


class Member(Schema):
    id: UUID
    """The id of the membership."""
    email: str
    display_name: str | None
    """Null for a pending invite, and for a user who has chosen none."""
    role: Role
    status: Literal["pending", "active"]
    created_at: Instant


class MemberList(Schema):
    members: list[Member]
    """The owner, then the others in the order of their invitation."""
    seat_limit: int
    used_seat_count: int
    """Members and pending invites, without the owner. Exceeds `seatLimit` after a downgrade."""
