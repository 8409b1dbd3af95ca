import pytest

from tests.support.client import list_outcomes
from tests.support.records import (
    build_addition,
    build_change,
    build_deletion,
    build_edit,
    build_reading,
    format_time,
)


@pytest.fixture
def deleted_reading(owner_client, property_id, reading):
    return owner_client.save_changes(property_id, build_deletion("reading", reading))


@pytest.fixture
def addition(owner_client, property_id, reading):
    return owner_client.save_changes(property_id, build_change("addition", build_addition(reading)))


def build_restore(record_type, record):
    return build_edit(record_type, record, deletedAt=None, updatedAt=format_time())


def test_owner_deletes_and_restores_a_reading_with_its_addition(owner_client, property_id, reading, addition):
    deletions = [build_deletion("reading", reading), build_deletion("addition", addition)]
    restores = [build_restore(change["type"], change["record"]) for change in deletions]

    results = owner_client.push_changes(property_id, *deletions, *restores)

    assert list_outcomes(results) == ["applied"] * 4
    assert [result["record"]["deletedAt"] for result in results] == [None] * 4
    assert [bool(version["deletedAt"]) for version in results[0]["record"]["history"]] == [False, True]


def test_editor_cannot_delete(editor_client, property_id, reading):
    (result,) = editor_client.push_changes(property_id, build_deletion("reading", reading))

    assert (result["reason"], result["record"]) == ("owner_only", reading)


def test_editor_cannot_restore(editor_client, property_id, deleted_reading):
    results = editor_client.push_changes(property_id, build_restore("reading", deleted_reading))

    assert list_outcomes(results) == ["owner_only"]


@pytest.mark.parametrize("client_name", ["owner_client", "editor_client"])
def test_offline_edit_does_not_restore(request, client_name, property_id, reading, deleted_reading):
    edit = build_edit("reading", reading, ph=7.2, updatedAt=format_time())

    (result,) = request.getfixturevalue(client_name).push_changes(property_id, edit)

    assert (result["reason"], result["record"]) == ("record_deleted", deleted_reading)


def test_deleted_reading_cannot_be_edited(owner_client, property_id, deleted_reading):
    edit = build_edit("reading", deleted_reading, ph=7.2)

    assert list_outcomes(owner_client.push_changes(property_id, edit)) == ["record_deleted"]


def test_deletion_from_a_second_device_is_stale(owner_client, property_id, reading, deleted_reading):
    (result,) = owner_client.push_changes(property_id, build_deletion("reading", reading, format_time()))

    assert (result["status"], result["record"]) == ("stale", deleted_reading)


def test_reading_whose_deletion_is_stale_keeps_its_addition(owner_client, property_id, reading, addition):
    owner_client.save_changes(property_id, build_edit("reading", reading, ph=7.2, updatedAt=format_time()))

    results = owner_client.push_changes(
        property_id, build_deletion("reading", reading), build_deletion("addition", addition)
    )

    assert [(result["status"], result["record"]["deletedAt"]) for result in results] == [("stale", None)] * 2


@pytest.mark.parametrize("record_type", ["property", "pool", "reading"])
def test_change_under_a_deleted_record_is_rejected(
    owner_client, property_id, property_record, pool, reading, record_type
):
    ancestor = {"property": property_record, "pool": pool, "reading": reading}[record_type]
    owner_client.save_changes(property_id, build_deletion(record_type, ancestor))

    (result,) = owner_client.push_changes(property_id, build_change("addition", build_addition(reading)))

    assert (result["reason"], result["record"]) == ("parent_deleted", None)


def test_reading_saved_before_its_pool_is_deleted_applies(owner_client, property_id, pool):
    results = owner_client.push_changes(
        property_id, build_change("reading", build_reading(pool)), build_deletion("pool", pool)
    )

    assert list_outcomes(results) == ["applied", "applied"]
