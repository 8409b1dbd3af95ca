"""Decides which version of a record wins, and keeps the other versions of a reading."""

import json
from dataclasses import replace
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from clearwell.auth.models import User
from clearwell.records.schemas import (
    Property,
    PropertyInput,
    Reading,
    ReadingInput,
    ReadingVersion,
    SyncedRecord,
)
from clearwell.sync.models import ChangeStatus
from clearwell.sync.schemas import Change
from clearwell.sync.storage import StoredRecord

TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)
# Fields that are not part of what a user saved in one version.
METADATA_FIELDS = {
    "id",
    "pool_id",
    "created_at",
    "updated_at",
    "owner_id",
    "seat_limit",
    "lsi",
    "source",
    "created_by",
    "updated_by",
    "updated_by_name",
    "received_at",
    "history",
    "has_lost_conflict",
}


def create_record(change: Change, property_id: UUID, author: User, now: datetime) -> StoredRecord:
    record = change.record.model_copy(update={"updated_at": min(change.record.updated_at, now)})
    if isinstance(record, PropertyInput):
        record = Property(**vars(record), owner_id=author.id, seat_limit=author.seat_limit)
    elif isinstance(record, ReadingInput):
        record = Reading(
            **vars(record), **_build_authorship(author), created_by=author.id, received_at=now, history=[]
        )
    return StoredRecord(record, property_id, change.record.updated_at, now if record.deleted_at else None)


def is_direct_successor(change: Change, stored: StoredRecord) -> bool:
    return change.base_updated_at in (stored.record.updated_at, stored.submitted_updated_at)


def find_known_version(change: Change, stored: StoredRecord) -> ChangeStatus | None:
    """Returns `applied` if `change` repeats the current version, and `stale` if one in the history."""
    record = change.record
    content = _serialize_content(record)
    is_current_timestamp = record.updated_at in (stored.record.updated_at, stored.submitted_updated_at)
    if is_current_timestamp and content == _serialize_content(stored.record):
        return "applied"
    history = stored.record.history if isinstance(stored.record, Reading) else []
    candidates = (version for version in history if version.updated_at == record.updated_at)
    return "stale" if content in map(_serialize_content, candidates) else None


def merge_change(
    change: Change, stored: StoredRecord, author: User, now: datetime
) -> tuple[ChangeStatus, StoredRecord]:
    """Applies last write wins. The result is `stored` itself if the change has no effect."""
    current = stored.record
    is_conflict = not is_direct_successor(change, stored)
    updated_at = min(change.record.updated_at, now)
    if not is_conflict:
        updated_at = max(updated_at, current.updated_at + TIMESTAMP_RESOLUTION)
    incoming = current.model_copy(
        update={**vars(change.record), "created_at": current.created_at, "updated_at": updated_at}
    )
    if isinstance(current, Reading):
        incoming = incoming.model_copy(update={**_build_authorship(author), "source": current.source})
    if is_conflict and _build_sort_key(incoming) <= _build_sort_key(current):
        winner = _append_to_history(current, incoming, is_conflict)
        return "stale", stored if winner is current else replace(stored, record=winner)
    winner = _append_to_history(incoming, current, is_conflict)
    return "applied", StoredRecord(
        winner, stored.property_id, change.record.updated_at, now if winner.deleted_at else None
    )


def _append_to_history(winner: SyncedRecord, loser: SyncedRecord, is_conflict: bool) -> SyncedRecord:
    if not isinstance(winner, Reading):
        return winner
    # Two devices that import the same file create identical readings, which is not an edit.
    if is_conflict and _serialize_content(winner) == _serialize_content(loser):
        return winner
    version = ReadingVersion(**vars(loser), has_lost_conflict=is_conflict)
    history = sorted([*winner.history, version], key=lambda entry: entry.updated_at)
    return winner.model_copy(update={"history": history})


def _build_authorship(author: User) -> dict[str, Any]:
    return {"updated_by": author.id, "updated_by_name": author.public_name}


def _build_sort_key(record: SyncedRecord) -> tuple[datetime, str]:
    """Content breaks a tie, so that the winner does not depend on the order of arrival."""
    return record.updated_at, _serialize_content(record)


def _serialize_content(record: SyncedRecord | ReadingVersion) -> str:
    return json.dumps(record.model_dump(mode="json", exclude=METADATA_FIELDS), sort_keys=True)
