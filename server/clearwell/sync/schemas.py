from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, PlainValidator, TypeAdapter, ValidationInfo, field_validator

from clearwell.api.schema import Instant, Schema
from clearwell.auth.schemas import Entitlement, UserProfile
from clearwell.properties.models import Role
from clearwell.records.registry import RECORD_DEFINITIONS
from clearwell.records.schemas import (
    Addition,
    Closure,
    Incident,
    Pool,
    Property,
    PropertyInput,
    Reading,
    ReadingInput,
    SyncedRecord,
    Target,
)
from clearwell.records.types import RecordType
from clearwell.sync.models import ChangeStatus, RejectionReason

MAX_CHANGES_PER_PUSH = 500
PAGE_SIZE = 1000

AnyRecord = Property | Pool | Target | Reading | Addition | Closure | Incident
AnyRecordInput = PropertyInput | Pool | Target | ReadingInput | Addition | Closure | Incident


class PendingInvite(Schema):
    membership_id: UUID
    property_id: UUID
    property_name: str
    role: Role
    invited_by: str
    """Display name or email of the property's owner."""


class PropertyStatus(Schema):
    id: UUID
    membership_id: UUID
    role: Role
    change_sequence: int
    owner_pro_until: Instant | None


class SyncStatus(Schema):
    server_time: Instant
    database_epoch: UUID
    user: UserProfile
    entitlement: Entitlement
    invites: list[PendingInvite]
    revoked_property_ids: list[UUID]
    revoked_membership_ids: list[UUID]
    """A restored backup can report a revocation that is older than the membership that a device knows."""
    properties: list[PropertyStatus]


class PullQuery(Schema):
    property_id: UUID
    since: Annotated[int, Field(ge=0, lt=2**53)]
    is_full_pull: bool = False
    """True on every page of a pull that began at 0."""
    limit: Annotated[int, Field(ge=1, le=PAGE_SIZE)] = PAGE_SIZE
    """How many sequence numbers the page covers."""


class PulledRecords(Schema):
    properties: list[Property]
    pools: list[Pool]
    targets: list[Target]
    readings: list[Reading]
    additions: list[Addition]
    closures: list[Closure]
    incidents: list[Incident]


class PullCursor(Schema):
    next_since: int
    has_more: bool
    server_time: Instant


class PullResponse(PullCursor):
    records: PulledRecords


class Change(Schema):
    change_id: UUID
    type: RecordType
    base_updated_at: Instant | None
    """`updatedAt` of the version that the user edited. Null for a new record."""
    record: AnyRecordInput

    @field_validator("record", mode="plain", json_schema_input_type=AnyRecordInput)
    @classmethod
    def parse_record(cls, value: Any, info: ValidationInfo) -> SyncedRecord:
        if "type" not in info.data:
            raise ValueError("expected a valid type")
        return RECORD_DEFINITIONS[info.data["type"]].input_schema.model_validate(value, from_attributes=False)


class RecordReference(Schema):
    id: UUID


class InvalidChange(Schema):
    """An invalid change that still names a record, whose stored version the device can revert to."""

    change_id: UUID
    type: RecordType
    record: RecordReference


class UnreadableChange(Schema):
    change_id: UUID


AnyChange = Change | InvalidChange | UnreadableChange

# Falling back to a looser class keeps one invalid change from failing the whole request.
_change_adapter: TypeAdapter[AnyChange] = TypeAdapter(Annotated[AnyChange, Field(union_mode="left_to_right")])
LenientChange = Annotated[
    AnyChange, PlainValidator(_change_adapter.validate_python, json_schema_input_type=Change)
]


class PushRequest(Schema):
    property_id: UUID
    changes: Annotated[list[LenientChange], Field(max_length=MAX_CHANGES_PER_PUSH)]


class ChangeResult(Schema):
    change_id: UUID
    status: ChangeStatus
    reason: RejectionReason | None
    record: AnyRecord | None
    """The server's version after the whole batch. Null if the property has no such record."""


class PushResponse(Schema):
    results: list[ChangeResult]
    server_time: Instant
