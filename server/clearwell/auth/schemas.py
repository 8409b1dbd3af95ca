from typing import Annotated
from uuid import UUID

from pydantic import Field

from clearwell.api.schema import EmailAddress, Instant, Schema, StorableText
from clearwell.auth.models import Store
from clearwell.records.types import UnitSystem

SixDigitCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class CodeRequest(Schema):
    email: EmailAddress


class CodeResponse(Schema):
    request_id: UUID


class VerifyRequest(Schema):
    email: EmailAddress
    code: SixDigitCode
    request_id: UUID


class RefreshTokenRequest(Schema):
    refresh_token: Annotated[StorableText, Field(max_length=200)]


class UserProfile(Schema):
    id: UUID
    email: str
    display_name: str
    """Empty until the user chooses one."""
    default_units: UnitSystem | None
    """Null until the user chooses. Each phone then follows its region."""


class Entitlement(Schema):
    pro_until: Instant | None
    seat_limit: int
    product_id: str | None
    store: Store | None
    will_renew: bool


class Session(Schema):
    access_token: str
    refresh_token: str
    user: UserProfile
    entitlement: Entitlement
