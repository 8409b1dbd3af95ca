"""Loads what a batch touches, applies it in memory, and writes the result."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Text, Uuid, any_, func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from clearwell.auth.models import User
from clearwell.auth.users import block_user_deletion
from clearwell.context import get_current_time
from clearwell.database import acquire_advisory_lock, db
from clearwell.notifications import notify_account_changed
from clearwell.properties.access import require_role
from clearwell.properties.changes import allocate_sequences, lock_property
from clearwell.properties.models import Membership, Property
from clearwell.sync.batch import Batch, Outcome, list_parent_keys
from clearwell.sync.models import ProcessedChange
from clearwell.sync.schemas import (
    AnyChange,
    Change,
    ChangeResult,
    PushRequest,
    PushResponse,
    UnreadableChange,
)
from clearwell.sync.storage import RecordKey, load_purged_keys, load_records, save_records

INVALID_OUTCOME = Outcome("rejected", "invalid_record")


def apply_push(user: User, push: PushRequest) -> PushResponse:
    property_key = RecordKey("property", push.property_id)
    property_row = lock_property(push.property_id) or _lock_unused_id(push.property_id, user)
    is_creation = property_row is None and property_key in map(_get_record_key, push.changes)
    role = "owner" if is_creation else require_role(push.property_id, user, ("owner", "editor"))

    keys = {property_key, *_list_touched_keys(push.changes)}
    batch = Batch(
        property_id=push.property_id,
        author=user,
        is_owner=role == "owner",
        now=get_current_time(),
        records=load_records(keys),
        purged_keys=load_purged_keys(keys),
    )
    earlier_outcomes = _load_outcomes(push)
    outcomes = dict(earlier_outcomes)
    for change in push.changes:
        if change.change_id not in outcomes:
            outcomes[change.change_id] = (
                batch.apply_change(change) if isinstance(change, Change) else INVALID_OUTCOME
            )
    if batch.changed_records:
        save_batch(batch, property_row)
    if batch.find_record(property_key):
        _save_outcomes(batch, {key: outcomes[key] for key in outcomes.keys() - earlier_outcomes.keys()})
    results = [_build_result(batch, change, outcomes[change.change_id]) for change in push.changes]
    return PushResponse(results=results, server_time=batch.now)


def _lock_unused_id(property_id: UUID, user: User) -> Property | None:
    """Serializes pushes that create the same property. Returns the row if an earlier one created it."""
    block_user_deletion(user)
    acquire_advisory_lock(str(property_id))
    return lock_property(property_id)


def _get_record_key(change: AnyChange) -> RecordKey | None:
    return None if isinstance(change, UnreadableChange) else RecordKey(change.type, change.record.id)


def _list_touched_keys(changes: Sequence[AnyChange]) -> list[RecordKey]:
    keys = [key for change in changes if (key := _get_record_key(change))]
    return keys + [
        key for change in changes if isinstance(change, Change) for key in list_parent_keys(change.record)
    ]


def save_batch(batch: Batch, property_row: Property | None) -> None:
    """Writes the changed records. Without `property_row`, the batch creates its property."""
    record_count = len(batch.changed_records)
    if property_row:
        save_records(batch.changed_records, allocate_sequences(property_row, record_count))
        return
    save_records(batch.changed_records, range(1, record_count + 1))
    allocate_sequences(db.session.get_one(Property, batch.property_id), record_count)
    db.session.add(
        Membership(
            property_id=batch.property_id,
            user_id=batch.author.id,
            invite_email=batch.author.email,
            role="owner",
            status="active",
            created_at=batch.now,
        )
    )
    notify_account_changed(batch.author.id)


def _load_outcomes(push: PushRequest) -> dict[UUID, Outcome]:
    change_ids = literal([change.change_id for change in push.changes], ARRAY(Uuid))
    rows = db.session.execute(
        select(ProcessedChange.change_id, ProcessedChange.status, ProcessedChange.reason).where(
            ProcessedChange.property_id == push.property_id, ProcessedChange.change_id == any_(change_ids)
        )
    )
    return {change_id: Outcome(status, reason) for change_id, status, reason in rows}


def _save_outcomes(batch: Batch, outcomes: dict[UUID, Outcome]) -> None:
    columns: dict[str, ColumnElement[Any]] = {
        "property_id": literal(batch.property_id),
        "processed_at": literal(batch.now, DateTime(timezone=True)),
        "change_id": func.unnest(literal(list(outcomes), ARRAY(Uuid))),
        "status": func.unnest(literal([outcome.status for outcome in outcomes.values()], ARRAY(Text))),
        "reason": func.unnest(literal([outcome.reason for outcome in outcomes.values()], ARRAY(Text))),
    }
    db.session.execute(insert(ProcessedChange).from_select(list(columns), select(*columns.values())))


def _build_result(batch: Batch, change: AnyChange, outcome: Outcome) -> ChangeResult:
    key = _get_record_key(change)
    record = batch.find_record(key) if key else None
    return ChangeResult.model_validate({"change_id": change.change_id, "record": record, **outcome._asdict()})
