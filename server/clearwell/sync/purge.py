"""Erases records 90 days after the server received their deletion."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, literal, or_, select, union, update
from sqlalchemy.dialects.postgresql import insert

from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.notifications import notify_account_changed
from clearwell.properties.changes import allocate_sequences, lock_property
from clearwell.properties.models import Membership, Property
from clearwell.records.models import Addition, Pool, PoolChildRow, Reading
from clearwell.records.registry import RECORD_DEFINITIONS, RecordDefinition
from clearwell.records.types import RecordType
from clearwell.sync.models import ProcessedChange, PurgedId

RETENTION_PERIOD = timedelta(days=90)
# A target's id derives from its pool and is needed again, so it is purged only with its pool.
EXPIRING_DEFINITIONS = [value for key, value in RECORD_DEFINITIONS.items() if key != "target"]


def purge_deleted_records() -> None:
    """Purges each affected property in its own transaction."""
    cutoff = get_current_time() - RETENTION_PERIOD
    for property_id in _list_affected_property_ids(cutoff):
        if property_row := lock_property(property_id):
            if property_row.deletion_received_at and property_row.deletion_received_at <= cutoff:
                purge_property(property_row)
            else:
                _purge_expired_children(property_row, cutoff)
        db.session.commit()
    db.session.execute(delete(ProcessedChange).where(ProcessedChange.processed_at <= cutoff))


def purge_property(property_row: Property) -> None:
    """Erases the locked `property_row` with all its records, and revokes its memberships."""
    property_id = property_row.id
    db.session.execute(delete(Membership).filter_by(property_id=property_id, status="pending"))
    member_ids = db.session.scalars(
        update(Membership)
        .filter_by(property_id=property_id, status="active")
        .values(status="revoked")
        .returning(Membership.user_id)
    )
    for member_id in filter(None, member_ids.all()):
        notify_account_changed(member_id)
    for record_type, definition in reversed(RECORD_DEFINITIONS.items()):
        _purge_rows(record_type, definition.property_id_column == property_id)
    db.session.expunge(property_row)


def _list_affected_property_ids(cutoff: datetime) -> list[UUID]:
    selects = [
        select(definition.property_id_column).where(definition.model.deletion_received_at <= cutoff)
        for definition in EXPIRING_DEFINITIONS
    ]
    return list(db.session.scalars(union(*selects)))


def _purge_expired_children(property_row: Property, cutoff: datetime) -> None:
    if _has_expiring_undeleted_addition(property_row.id, cutoff):
        # Devices show that addition and receive no deletion for it, so every cursor must expire.
        (property_row.purged_sequence,) = allocate_sequences(property_row, 1)
    for record_type, definition in reversed(RECORD_DEFINITIONS.items()):
        if record_type != "property":
            is_in_property = definition.property_id_column == property_row.id
            sequence = _purge_rows(record_type, is_in_property & _build_expiry_condition(definition, cutoff))
            property_row.purged_sequence = max(property_row.purged_sequence, sequence)


def _has_expiring_undeleted_addition(property_id: UUID, cutoff: datetime) -> bool:
    """Such an addition was logged on one device while another deleted its reading."""
    addition_id = db.session.scalar(
        select(Addition.id)
        .join(Reading, Reading.id == Addition.reading_id)
        .where(Reading.property_id == property_id, Reading.deletion_received_at <= cutoff)
        .where(Addition.deleted_at.is_(None))
        .limit(1)
    )
    return addition_id is not None


def _build_expiry_condition(definition: RecordDefinition, cutoff: datetime) -> ColumnElement[bool]:
    """Matches a row whose own deletion, or that of its pool or reading, is older than `cutoff`."""
    model = definition.model
    conditions = [model.deletion_received_at <= cutoff] if definition in EXPIRING_DEFINITIONS else []
    if issubclass(model, PoolChildRow):
        conditions.append(model.pool_id.in_(select(Pool.id).where(Pool.deletion_received_at <= cutoff)))
    if model is Addition:
        conditions.append(
            Addition.reading_id.in_(select(Reading.id).where(Reading.deletion_received_at <= cutoff))
        )
    return or_(*conditions)


def _purge_rows(record_type: RecordType, condition: ColumnElement[bool]) -> int:
    """Replaces the matching rows by their ids. Returns their highest sequence number, or 0."""
    model = RECORD_DEFINITIONS[record_type].model
    deleted_rows = delete(model).where(condition).returning(model.id, model.sequence).cte("deleted_rows")
    inserted_ids = (
        insert(PurgedId)
        .from_select(["id", "record_type"], select(deleted_rows.c.id, literal(record_type)))
        .on_conflict_do_nothing()
        .cte("inserted_ids")
    )
    sequence: int | None = db.session.scalar(select(func.max(deleted_rows.c.sequence)).add_cte(inserted_ids))
    return sequence or 0
