"""Wire formats of the records. An `Input` class omits the fields that the server sets."""

from typing import Annotated, Self, get_args
from uuid import UUID, uuid5

from pydantic import Field, StrictBool, StrictFloat, TypeAdapter, model_validator
from pydantic.alias_generators import to_snake

from clearwell.api.schema import Instant, Name, Schema
from clearwell.records.fields import (
    Bounds,
    Concentration,
    Count,
    Flow,
    Initials,
    Note,
    Ph,
    Potential,
    Pressure,
    Temperature,
    TimeOfDay,
    UniqueItems,
    UtcOffsetMinutes,
    Volume,
)
from clearwell.records.types import (
    BaseUnit,
    FieldId,
    IncidentKind,
    ParameterId,
    PoolKind,
    ProductId,
    ReadingSource,
    Sanitizer,
    Surface,
    UnitSystem,
)

PARAMETER_FIELD_NAMES: dict[ParameterId, str] = {key: to_snake(key) for key in get_args(ParameterId)}


class SyncedRecord(Schema):
    id: UUID
    created_at: Instant
    updated_at: Instant
    deleted_at: Instant | None


class PropertyInput(SyncedRecord):
    name: Name
    units: UnitSystem
    is_archive_enabled: StrictBool


class Property(PropertyInput):
    owner_id: UUID
    seat_limit: int


class ClosureLimits(Schema):
    """A null limit is not enforced."""

    fc_min: Concentration | None
    fc_min_with_cya: Concentration | None
    """Replaces `fcMin` when the water contains cyanuric acid."""
    fc_max: Concentration | None
    bromine_min: Concentration | None
    bromine_max: Concentration | None
    ph_min: Ph | None
    ph_max: Ph | None
    cya_to_fc_ratio_max: Annotated[StrictFloat, Field(ge=0, le=100_000)] | None
    temp_f_max: Temperature | None


class Pool(SyncedRecord):
    property_id: UUID
    name: Name
    kind: PoolKind
    volume_gallons: Volume
    surface: Surface
    is_indoor: StrictBool
    sanitizer: Sanitizer
    fields: Annotated[list[FieldId], Field(max_length=len(get_args(FieldId))), UniqueItems]
    """The fields that the reading form shows."""
    closure_limits: ClosureLimits
    test_times: Annotated[list[TimeOfDay], Field(max_length=48), UniqueItems]
    """Local times of day as `HH:mm`. Empty when the pool has no schedule."""


class ReadingContent(Schema):
    """What a user enters for a reading."""

    taken_at: Instant
    utc_offset_minutes: UtcOffsetMinutes
    initials: Initials
    fc: Concentration | None
    bromine: Concentration | None
    ph: Ph | None
    cc: Concentration | None
    temp_f: Temperature | None
    orp: Potential | None
    ta: Concentration | None
    ch: Concentration | None
    cya: Concentration | None
    tds: Concentration | None
    salt: Concentration | None
    borate: Concentration | None
    flow_gpm: Flow | None
    filter_psi: Pressure | None
    bather_count: Count | None
    is_drain_visible: StrictBool | None
    is_backwashed: StrictBool | None
    bounds: Bounds
    """Marks values whose true value is below or above the recorded limit of the test kit."""
    note: Note

    @model_validator(mode="after")
    def check_has_value(self) -> Self:
        if all(getattr(self, name) is None for name in PARAMETER_FIELD_NAMES.values()):
            raise ValueError("expected a value for at least one parameter")
        return self


PARAMETER_VALUE_ADAPTERS: dict[ParameterId, TypeAdapter[float | None]] = {
    parameter: TypeAdapter(ReadingContent.model_fields[name].annotation)
    for parameter, name in PARAMETER_FIELD_NAMES.items()
}


class Target(SyncedRecord):
    """`id` is the UUIDv5 of `parameter` in the namespace `poolId`. A cleared target has three nulls."""

    pool_id: UUID
    parameter: ParameterId
    min: StrictFloat | None
    ideal: StrictFloat | None
    max: StrictFloat | None

    @model_validator(mode="after")
    def check_id(self) -> Self:
        if self.id != uuid5(self.pool_id, self.parameter):
            raise ValueError("expected id to be the UUIDv5 of parameter in the namespace poolId")
        return self

    @model_validator(mode="after")
    def check_range(self) -> Self:
        values = [value for value in (self.min, self.ideal, self.max) if value is not None]
        if len(values) not in (0, 3) or values != sorted(values):
            raise ValueError("expected min <= ideal <= max, or all three null")
        for value in values:
            PARAMETER_VALUE_ADAPTERS[self.parameter].validate_python(value)
        return self


class ReadingVersion(ReadingContent):
    updated_at: Instant
    deleted_at: Instant | None
    editor_initials: Initials | None
    updated_by: UUID | None
    updated_by_name: str | None
    has_lost_conflict: bool
    """True if a concurrent edit won against this version."""


class ReadingInput(ReadingContent, SyncedRecord):
    pool_id: UUID
    lsi: Annotated[StrictFloat, Field(ge=-1000, le=1000)] | None
    source: ReadingSource
    editor_initials: Initials | None
    """Initials of the user who made this version. Null for the original entry."""


class Reading(ReadingInput):
    created_by: UUID | None
    updated_by: UUID | None
    updated_by_name: str | None
    """Display name or email of `updatedBy`."""
    received_at: Instant | None
    """Null only on a device, until the first push."""
    history: list[ReadingVersion]
    """Every other version, oldest first."""


class Addition(SyncedRecord):
    pool_id: UUID
    reading_id: UUID
    product_id: ProductId
    amount_base: Annotated[StrictFloat, Field(gt=0, le=1e9)]
    unit: BaseUnit
    strength_percent: Annotated[StrictFloat, Field(gt=0, le=100)] | None
    """Strength on the user's container. Null for a product with a fixed strength."""
    added_at: Instant
    utc_offset_minutes: UtcOffsetMinutes
    initials: Initials


class Closure(SyncedRecord):
    pool_id: UUID
    reason: Note
    closed_at: Instant
    utc_offset_minutes: UtcOffsetMinutes
    initials: Initials
    reopened_at: Instant | None
    reopened_utc_offset_minutes: UtcOffsetMinutes | None
    reopened_initials: Initials | None
    reopened_note: Note


class Incident(SyncedRecord):
    pool_id: UUID
    kind: IncidentKind
    occurred_at: Instant
    utc_offset_minutes: UtcOffsetMinutes
    initials: Initials
    note: Note
    has_stabilizer: StrictBool
    hold_ppm: Concentration
    hold_minutes: Annotated[StrictFloat, Field(ge=0, le=100_000)]
    hold_started_at: Instant | None
    resolved_at: Instant | None
