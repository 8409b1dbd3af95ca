"""The tables below a property. JSONB columns hold their values in the wire format."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from clearwell.records.columns import SyncedRow, build_deletion_index
from clearwell.records.types import (
    BaseUnit,
    Bound,
    FieldId,
    IncidentKind,
    ParameterId,
    PoolKind,
    ProductId,
    ReadingSource,
    Sanitizer,
    Surface,
)


class PropertyChildRow(SyncedRow):
    __abstract__ = True

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))


class PoolChildRow(PropertyChildRow):
    __abstract__ = True

    pool_id: Mapped[UUID] = mapped_column(ForeignKey("pools.id", ondelete="CASCADE"))


def _build_sync_indexes() -> tuple[Index, Index]:
    return Index(None, "property_id", "sequence"), build_deletion_index()


class Pool(PropertyChildRow):
    __tablename__ = "pools"
    __table_args__ = _build_sync_indexes()

    name: Mapped[str]
    kind: Mapped[PoolKind]
    volume_gallons: Mapped[float]
    surface: Mapped[Surface]
    is_indoor: Mapped[bool]
    sanitizer: Mapped[Sanitizer]
    fields: Mapped[list[FieldId]] = mapped_column(JSONB)
    closure_limits: Mapped[dict[str, float | None]] = mapped_column(JSONB)
    test_times: Mapped[list[str]] = mapped_column(JSONB)


class Target(PoolChildRow):
    __tablename__ = "targets"
    __table_args__ = (*_build_sync_indexes(), Index(None, "pool_id"))

    parameter: Mapped[ParameterId]
    min: Mapped[float | None]
    ideal: Mapped[float | None]
    max: Mapped[float | None]


class Reading(PoolChildRow):
    __tablename__ = "readings"
    __table_args__ = (*_build_sync_indexes(), Index(None, "pool_id", "taken_at"))

    taken_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]
    initials: Mapped[str]
    fc: Mapped[float | None]
    bromine: Mapped[float | None]
    ph: Mapped[float | None]
    cc: Mapped[float | None]
    temp_f: Mapped[float | None]
    orp: Mapped[float | None]
    ta: Mapped[float | None]
    ch: Mapped[float | None]
    cya: Mapped[float | None]
    tds: Mapped[float | None]
    salt: Mapped[float | None]
    borate: Mapped[float | None]
    flow_gpm: Mapped[float | None]
    filter_psi: Mapped[float | None]
    bather_count: Mapped[float | None]
    is_drain_visible: Mapped[bool | None]
    is_backwashed: Mapped[bool | None]
    bounds: Mapped[dict[ParameterId, Bound]] = mapped_column(JSONB)
    note: Mapped[str]
    lsi: Mapped[float | None]
    source: Mapped[ReadingSource]
    editor_initials: Mapped[str | None]

    # Not foreign keys: a reading outlives the accounts of its authors.
    created_by: Mapped[UUID | None]
    updated_by: Mapped[UUID | None]
    updated_by_name: Mapped[str | None]
    received_at: Mapped[datetime]
    history: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class Addition(PoolChildRow):
    __tablename__ = "additions"
    __table_args__ = (*_build_sync_indexes(), Index(None, "pool_id", "added_at"))

    reading_id: Mapped[UUID] = mapped_column(ForeignKey("readings.id", ondelete="CASCADE"), index=True)
    product_id: Mapped[ProductId]
    amount_base: Mapped[float]
    unit: Mapped[BaseUnit]
    strength_percent: Mapped[float | None]
    added_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]
    initials: Mapped[str]


class Closure(PoolChildRow):
    __tablename__ = "closures"
    __table_args__ = (*_build_sync_indexes(), Index(None, "pool_id"))

    reason: Mapped[str]
    closed_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]
    initials: Mapped[str]
    reopened_at: Mapped[datetime | None]
    reopened_utc_offset_minutes: Mapped[int | None]
    reopened_initials: Mapped[str | None]
    reopened_note: Mapped[str]


class Incident(PoolChildRow):
    __tablename__ = "incidents"
    __table_args__ = (*_build_sync_indexes(), Index(None, "pool_id"))

    kind: Mapped[IncidentKind]
    occurred_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]
    initials: Mapped[str]
    note: Mapped[str]
    has_stabilizer: Mapped[bool]
    hold_ppm: Mapped[float]
    hold_minutes: Mapped[float]
    hold_started_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
