from tests.support.client import list_outcomes
from tests.support.records import (
    build_change,
    build_edit,
    build_pool,
    build_property,
    build_reading,
    format_time,
)


def test_repeated_push_has_the_same_results_and_no_effect(owner_client, property_id, pool, clock):
    creation = build_change("reading", build_reading(pool, updatedAt=format_time(hours=1)))
    edit = build_edit("reading", creation["record"], ph=7.2, updatedAt=format_time(hours=2))
    changes = [creation, edit, build_change("reading", build_reading(pool, ph=99))]
    results = owner_client.push_changes(property_id, *changes)
    properties = owner_client.get_status()["properties"]
    clock.advance_time(minutes=1)

    assert owner_client.push_changes(property_id, *changes) == results
    assert owner_client.get_status()["properties"] == properties


def test_repeated_push_does_not_undo_a_later_edit(owner_client, editor_client, property_id, reading, clock):
    change = build_edit("reading", reading, ph=7.2, updatedAt=format_time(hours=1))
    edited = owner_client.save_changes(property_id, change)
    latest = editor_client.save_changes(property_id, build_edit("reading", edited, ph=7.8))
    clock.advance_time(minutes=1)

    assert owner_client.save_changes(property_id, change) == latest


def test_repeated_creation_of_a_property_makes_one(owner_client):
    record = build_property()
    changes = [build_change("property", record), build_change("pool", build_pool(record["id"]))]
    owner_client.save_changes(record["id"], *changes)

    owner_client.save_changes(record["id"], *changes)

    assert [status["changeSequence"] for status in owner_client.get_status()["properties"]] == [2]


def test_change_that_occurs_twice_in_a_batch_applies_once(owner_client, property_id, reading):
    change = build_edit("reading", reading, ph=7.2)

    assert len(owner_client.save_changes(property_id, change, change)["history"]) == 1


def test_known_versions_under_new_change_ids_have_no_effect(owner_client, property_id, reading):
    edited = owner_client.save_changes(property_id, build_edit("reading", reading, ph=7.2))
    properties = owner_client.get_status()["properties"]

    results = owner_client.push_changes(
        property_id, build_change("reading", reading), build_change("reading", edited)
    )

    assert list_outcomes(results) == ["stale", "applied"]
    assert owner_client.get_status()["properties"] == properties
