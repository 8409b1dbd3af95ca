import math
from uuid import uuid4

import pytest
from pydantic import ValidationError

from clearwell.records.schemas import ReadingInput
from tests.support.client import list_outcomes
from tests.support.records import (
    build_addition,
    build_change,
    build_edit,
    build_pool,
    build_property,
    build_reading,
    build_target,
)

INVALID_OVERRIDES = {
    "reading": [
        *({"ph": value} for value in (math.nan, math.inf, -0.1, 14.1, 10**400, "7.5", True, [7.5])),
        *({"takenAt": value} for value in ("0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59.999Z", 0, None)),
        *({"takenAt": value} for value in ("2027-02-30T09:40:00.000Z", "2027-03-14T09:40:00", "\ud83d")),
        *({"note": value} for value in ("a\0b", "\ud83d", "a" * 501, None)),
        *({"initials": value} for value in ("", "ABCDE", "J1", "J M", "JM\n")),
        {"fc": None, "ph": None},
        {"lsi": -math.inf},
        {"tempF": 31.9},
        {"utcOffsetMinutes": 2**31},
        {"bounds": {"unknown": "below"}},
        {"isBackwashed": "yes"},
        {"id": "not a UUID"},
    ],
    "pool": [
        *({"name": value} for value in ("", "  ", "a" * 81)),
        *({"volumeGallons": value} for value in (0, 5_000_100)),
        {"fields": ["ph", "ph"]},
        {"testTimes": ["24:00"]},
        {"closureLimits": {}},
    ],
    "target": [{"min": 7.6}, {"ideal": None}, {"max": 14.1}, {"id": "00000000-0000-4000-8000-000000000000"}],
    "addition": [{"amountBase": 0}, {"productId": "unknown"}, {"strengthPercent": 101}],
}


@pytest.mark.parametrize(
    ("record_type", "overrides"),
    [(record_type, overrides) for record_type, cases in INVALID_OVERRIDES.items() for overrides in cases],
    ids=lambda value: ascii(value)[:40],
)
def test_invalid_change_is_rejected_alone(owner_client, property_id, pool, reading, record_type, overrides):
    records = {
        "reading": build_reading(pool),
        "pool": build_pool(property_id),
        "target": build_target(pool),
        "addition": build_addition(reading),
    }
    record = records[record_type]

    results = owner_client.push_changes(
        property_id, build_change(record_type, {**record, **overrides}), build_change(record_type, record)
    )

    assert list_outcomes(results) == ["invalid_record", "applied"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"fc": 0, "ph": None},
        {"ph": 14, "tempF": 122, "tds": 100_000},
        {"cc": 5e-324},
        {"initials": "李明"},
        {"initials": "E\u0301M"},
        {"note": "🏊" * 500},
        {"note": "'); DROP TABLE readings; -- \\u0000 %(id)s"},
        {"takenAt": "1900-01-01T00:00:00.000Z"},
    ],
    ids=lambda value: ascii(value)[:40],
)
def test_boundary_value_is_stored_unchanged(owner_client, property_id, pool, overrides):
    owner_client.save_changes(property_id, build_change("reading", build_reading(pool, **overrides)))

    (pulled,) = owner_client.pull_records(property_id, "readings")

    assert {key: pulled[key] for key in overrides} == overrides


def test_cleared_target_is_valid(owner_client, property_id, pool):
    target = build_target(pool, min=None, ideal=None, max=None)

    assert owner_client.save_changes(property_id, build_change("target", target)) == target


def test_invalid_edit_returns_the_stored_record(owner_client, property_id, reading):
    (result,) = owner_client.push_changes(property_id, build_edit("reading", reading, ph=99))

    assert result["record"] == reading


@pytest.mark.parametrize(
    "overrides", [{"type": "unknown"}, {"type": []}, {"record": None}, {"baseUpdatedAt": 1}]
)
def test_malformed_change_is_rejected_alone(owner_client, property_id, pool, overrides):
    changes = [build_change("reading", build_reading(pool)) for _ in range(2)]

    results = owner_client.push_changes(property_id, {**changes[0], **overrides}, changes[1])

    assert list_outcomes(results) == ["invalid_record", "applied"]


def test_children_of_an_invalid_property_are_rejected(owner_client):
    record = build_property(name="")

    results = owner_client.push_changes(
        record["id"], build_change("property", record), build_change("pool", build_pool(record["id"]))
    )

    assert list_outcomes(results) == ["invalid_record", "parent_missing"]
    assert owner_client.get_status()["properties"] == []


def test_push_of_more_than_500_changes_is_refused(owner_client, property_id):
    payload = {"propertyId": property_id, "changes": [{"changeId": str(uuid4())}] * 501}

    assert "at most 500 items" in owner_client.post("/sync/push", json=payload).json["message"]


def test_oversized_bounds_are_refused_without_validating_each_entry(pool):
    reading = build_reading(pool, bounds={str(index): None for index in range(1000)})

    with pytest.raises(ValidationError) as failure:
        ReadingInput.model_validate(reading)

    assert failure.value.error_count() == 1
