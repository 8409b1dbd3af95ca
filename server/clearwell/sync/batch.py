"""The rules of a push, applied in memory to the records that the batch touches."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from clearwell.auth.models import User
from clearwell.records.schemas import Addition, PropertyInput, Reading, SyncedRecord
from clearwell.records.types import RecordType
from clearwell.sync.models import ChangeStatus, RejectionReason
from clearwell.sync.schemas import AnyRecordInput, Change
from clearwell.sync.storage import RecordKey, StoredRecord
from clearwell.sync.versions import create_record, find_known_version, is_direct_successor, merge_change

OWNER_ONLY_TYPES: set[RecordType] = {"property", "pool", "target"}
# Keeps a reading, which carries its history, within the size that a device can store.
MAX_HISTORY_LENGTH = 110
# Leaves room to delete and restore the reading.
MAX_HISTORY_LENGTH_FOR_EDIT = 100


class Outcome(NamedTuple):
    status: ChangeStatus
    reason: RejectionReason | None = None


def list_parent_keys(record: SyncedRecord) -> list[RecordKey]:
    """Returns the parents that `record` names in its own fields."""
    parent_fields: dict[RecordType, str] = {
        "property": "property_id",
        "pool": "pool_id",
        "reading": "reading_id",
    }
    values = vars(record)
    return [
        RecordKey(record_type, values[name]) for record_type, name in parent_fields.items() if name in values
    ]


def _is_history_full(change: Change, current: SyncedRecord) -> bool:
    is_edit = change.record.deleted_at is None and current.deleted_at is None
    max_length = MAX_HISTORY_LENGTH_FOR_EDIT if is_edit else MAX_HISTORY_LENGTH
    return isinstance(current, Reading) and len(current.history) >= max_length


@dataclass(kw_only=True)
class Batch:
    property_id: UUID
    author: User
    is_owner: bool
    now: datetime
    records: dict[RecordKey, StoredRecord]
    purged_keys: set[RecordKey]
    changed_records: dict[RecordKey, StoredRecord] = field(default_factory=dict)
    # Readings whose deletion lost against a later edit. They keep their additions.
    retained_reading_ids: set[UUID] = field(default_factory=set)

    def find_record(self, key: RecordKey) -> SyncedRecord | None:
        """Returns None for a record of another property, too."""
        stored = self.records.get(key)
        return stored.record if stored and stored.property_id == self.property_id else None

    def apply_change(self, change: Change) -> Outcome:
        key = RecordKey(change.type, change.record.id)
        stored = self.records.get(key)
        if reason := self._check_identity(key, change.record):
            return Outcome("rejected", reason)
        if stored and (status := find_known_version(change, stored)):
            return Outcome(status)
        if reason := self._check_permission(change, stored) or self._check_state(change, stored):
            return Outcome("rejected", reason)
        if stored is None:
            self._store_record(key, create_record(change, self.property_id, self.author, self.now))
            return Outcome("applied")
        return Outcome(self._update_record(key, change, stored))

    def _update_record(self, key: RecordKey, change: Change, stored: StoredRecord) -> ChangeStatus:
        record = change.record
        is_retained = isinstance(record, Addition) and record.reading_id in self.retained_reading_ids
        if record.deleted_at and (stored.record.deleted_at or is_retained):
            return "stale"
        status, merged = merge_change(change, stored, self.author, self.now)
        if merged is not stored:
            self._store_record(key, merged)
        if status == "stale" and change.type == "reading" and record.deleted_at:
            self.retained_reading_ids.add(record.id)
        return status

    def _store_record(self, key: RecordKey, stored: StoredRecord) -> None:
        self.records[key] = self.changed_records[key] = stored

    def _check_identity(self, key: RecordKey, record: AnyRecordInput) -> RejectionReason | None:
        if key in self.records:
            current = self.find_record(key)
            if current is None:
                return "id_conflict"
            return "parent_changed" if list_parent_keys(current) != list_parent_keys(record) else None
        if key in self.purged_keys:
            return "record_purged"
        if isinstance(record, PropertyInput):
            return "id_conflict" if record.id != self.property_id else None
        return None if self._has_parents(record) else "parent_missing"

    def _has_parents(self, record: AnyRecordInput) -> bool:
        parents = [self.find_record(key) for key in list_parent_keys(record)]
        if isinstance(record, Addition) and isinstance(parents[-1], Reading):
            return parents[-1].pool_id == record.pool_id
        return all(parents)

    def _check_permission(self, change: Change, stored: StoredRecord | None) -> RejectionReason | None:
        needs_owner = change.type in OWNER_ONLY_TYPES or change.record.deleted_at is not None
        is_restore = stored and stored.record.deleted_at and is_direct_successor(change, stored)
        return "owner_only" if (needs_owner or is_restore) and not self.is_owner else None

    def _check_state(self, change: Change, stored: StoredRecord | None) -> RejectionReason | None:
        deleted_at = change.record.deleted_at
        if stored and stored.record.deleted_at:
            # An edit made without knowledge of the deletion must not count as a restore.
            is_restore = deleted_at is None and is_direct_successor(change, stored)
            is_concurrent_deletion = deleted_at not in (None, stored.record.deleted_at)
            if not is_restore and not is_concurrent_deletion:
                return "record_deleted"
        if deleted_at is None and self._has_deleted_ancestor(change.record):
            return "parent_deleted"
        return "history_full" if stored and _is_history_full(change, stored.record) else None

    def _has_deleted_ancestor(self, record: AnyRecordInput) -> bool:
        if isinstance(record, PropertyInput):
            return False
        keys = [RecordKey("property", self.property_id), *list_parent_keys(record)]
        return any(self.records[key].record.deleted_at for key in keys)
