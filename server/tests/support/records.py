"""Builders for records and changes, as dictionaries in the wire format."""

from datetime import timedelta
from uuid import UUID, uuid4, uuid5

from clearwell.api.schema import format_instant
from clearwell.records.schemas import PARAMETER_FIELD_NAMES, ClosureLimits
from tests.fakes.clock import START_TIME


def format_time(**offset):
    """Returns the instant at `offset` from the start time of the fake clock."""
    return format_instant(START_TIME + timedelta(**offset))


# Early enough that the server caps neither this timestamp nor those of later edits.
CREATED_AT = format_time(days=-1)


def _build_record(defaults, overrides):
    timestamps = {"createdAt": CREATED_AT, "updatedAt": CREATED_AT, "deletedAt": None}
    return {"id": str(uuid4()), **timestamps, **defaults, **overrides}


def _build_entry(pool, defaults, overrides):
    return _build_record(
        {"poolId": pool["id"], "utcOffsetMinutes": 0, "initials": "JM", **defaults}, overrides
    )


def build_property(**overrides):
    return _build_record({"name": "Harbor Hotel", "units": "us", "isArchiveEnabled": False}, overrides)


def build_pool(property_id, **overrides):
    defaults = {
        "propertyId": str(property_id),
        "name": "Main Pool",
        "kind": "pool",
        "volumeGallons": 20000,
        "surface": "plaster",
        "isIndoor": False,
        "sanitizer": "chlorine",
        "fields": ["fc", "ph"],
        "closureLimits": {field.alias: None for field in ClosureLimits.model_fields.values()},
        "testTimes": [],
    }
    return _build_record(defaults, overrides)


def build_target(pool, parameter="ph", **overrides):
    identity = {"id": str(uuid5(UUID(pool["id"]), parameter)), "poolId": pool["id"], "parameter": parameter}
    return _build_record({**identity, "min": 7.2, "ideal": 7.5, "max": 7.8}, overrides)


def build_reading(pool, **overrides):
    defaults = {
        **dict.fromkeys([*PARAMETER_FIELD_NAMES, "isDrainVisible", "isBackwashed", "lsi", "editorInitials"]),
        "takenAt": CREATED_AT,
        "fc": 3,
        "ph": 7.5,
        "bounds": {},
        "note": "",
        "source": "manual",
    }
    return _build_entry(pool, defaults, overrides)


def build_addition(reading, **overrides):
    defaults = {
        "readingId": reading["id"],
        "productId": "liquidChlorine",
        "amountBase": 21.4,
        "unit": "flOz",
        "strengthPercent": 12.5,
        "addedAt": CREATED_AT,
    }
    return _build_entry({"id": reading["poolId"]}, defaults, overrides)


def build_closure(pool, **overrides):
    reopening = dict.fromkeys(["reopenedAt", "reopenedUtcOffsetMinutes", "reopenedInitials"])
    defaults = {"reason": "No chlorine", "closedAt": CREATED_AT, **reopening, "reopenedNote": ""}
    return _build_entry(pool, defaults, overrides)


def build_incident(pool, **overrides):
    defaults = {
        "kind": "formedStool",
        "occurredAt": CREATED_AT,
        "note": "",
        "hasStabilizer": False,
        "holdPpm": 2,
        "holdMinutes": 25,
        "holdStartedAt": None,
        "resolvedAt": None,
    }
    return _build_entry(pool, defaults, overrides)


def build_record_of_each_type():
    """Returns the records, keyed by type, for a new property."""
    property_record = build_property()
    pool = build_pool(property_record["id"])
    reading = build_reading(pool)
    return {
        "property": property_record,
        "pool": pool,
        "target": build_target(pool),
        "reading": reading,
        "addition": build_addition(reading),
        "closure": build_closure(pool),
        "incident": build_incident(pool),
    }


def build_change(record_type, record, base_updated_at=None):
    return {"changeId": str(uuid4()), "type": record_type, "baseUpdatedAt": base_updated_at, "record": record}


def build_edit(record_type, record, **overrides):
    """Returns the change in which a user edits `record`, by default an hour before the start time."""
    edited_record = {**record, "updatedAt": format_time(hours=-1), **overrides}
    return build_change(record_type, edited_record, record["updatedAt"])


def build_deletion(record_type, record, deleted_at=None):
    deleted_at = deleted_at or format_time(minutes=-30)
    return build_edit(record_type, record, updatedAt=deleted_at, deletedAt=deleted_at)
