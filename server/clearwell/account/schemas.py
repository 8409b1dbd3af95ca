from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from clearwell.api.schema import Name, Schema
from clearwell.auth.models import Store
from clearwell.auth.schemas import SixDigitCode
from clearwell.records.types import UnitSystem


def _collapse_white_space(text: str) -> str:
    return " ".join(text.split())


DisplayName = Annotated[Name, AfterValidator(_collapse_white_space)]


class ProfileRequest(Schema):
    display_name: DisplayName


class UnitsRequest(Schema):
    default_units: UnitSystem


class DeletionRequest(Schema):
    code: SixDigitCode
    request_id: UUID


class OwnedProperty(Schema):
    id: UUID
    name: str
    pool_count: int
    reading_count: int
    member_count: int
    """Members who lose access, without the owner."""


class DeletionSummary(Schema):
    owned_properties: list[OwnedProperty]
    """Erased with all their records."""
    shared_property_count: int
    """Properties of other owners, where the user's readings stay."""
    renewing_store: Store | None
    """The store that keeps billing until the user cancels there."""
