import pytest

from clearwell.sync.purge import purge_deleted_records
from tests.support.client import list_outcomes
from tests.support.records import (
    build_addition,
    build_change,
    build_closure,
    build_deletion,
    build_edit,
    build_pool,
    build_reading,
    build_target,
    format_time,
)


@pytest.fixture
def purge_after(clock):
    def advance_and_purge(**duration):
        clock.advance_time(**duration)
        purge_deleted_records()

    return advance_and_purge


@pytest.fixture
def children(owner_client, property_id, pool, reading):
    changes = [
        build_change("target", build_target(pool)),
        build_change("addition", build_addition(reading)),
        build_change("closure", build_closure(pool)),
    ]
    owner_client.save_changes(property_id, *changes)


def count_records(client, property_id):
    return {
        name: len(records) for name, records in client.pull_page(property_id)["records"].items() if records
    }


def test_retention_counts_from_the_receipt_of_the_deletion(owner_client, property_id, reading, purge_after):
    deletion = build_edit("reading", reading, deletedAt=format_time(days=-200))
    owner_client.save_changes(property_id, deletion)

    purge_after(days=89)
    assert len(owner_client.pull_records(property_id, "readings")) == 1
    purge_after(days=1)
    assert owner_client.pull_records(property_id, "readings") == []


def test_restored_reading_is_not_purged(owner_client, property_id, reading, purge_after):
    deleted = owner_client.save_changes(property_id, build_deletion("reading", reading))
    restored = owner_client.save_changes(property_id, build_edit("reading", deleted, deletedAt=None))

    purge_after(days=90)

    assert owner_client.pull_records(property_id, "readings") == [restored]


def test_reading_is_purged_with_its_additions(owner_client, property_id, reading, children, purge_after):
    owner_client.save_changes(property_id, build_deletion("reading", reading))

    purge_after(days=90)

    assert count_records(owner_client, property_id) == {
        "properties": 1,
        "pools": 1,
        "targets": 1,
        "closures": 1,
    }


def test_pool_is_purged_with_its_records_only(owner_client, property_id, pool, children, purge_after):
    other_pool = build_pool(property_id)
    other_changes = [build_change("pool", other_pool), build_change("reading", build_reading(other_pool))]
    owner_client.save_changes(property_id, *other_changes, build_deletion("pool", pool))

    purge_after(days=90)

    assert count_records(owner_client, property_id) == {"properties": 1, "pools": 1, "readings": 1}


def test_purged_reading_does_not_return(owner_client, property_id, reading, purge_after):
    owner_client.save_changes(property_id, build_deletion("reading", reading))
    purge_after(days=90)

    (result,) = owner_client.push_changes(property_id, build_edit("reading", reading, ph=7.2))

    assert (result["reason"], result["record"]) == ("record_purged", None)


def test_only_a_cursor_that_missed_the_deletion_expires(owner_client, property_id, reading, purge_after):
    old_cursor = owner_client.pull_page(property_id)["nextSince"]
    owner_client.save_changes(property_id, build_deletion("reading", reading))
    current_cursor = owner_client.pull_page(property_id)["nextSince"]

    purge_after(days=90)

    assert owner_client.request_pull(property_id, old_cursor).status_code == 410
    assert owner_client.request_pull(property_id, old_cursor, isFullPull="true").status_code == 200
    assert owner_client.request_pull(property_id, current_cursor).status_code == 200


def test_purge_of_an_undeleted_addition_expires_every_cursor(
    owner_client, property_id, reading, children, purge_after
):
    owner_client.save_changes(property_id, build_deletion("reading", reading))
    current_cursor = owner_client.pull_page(property_id)["nextSince"]

    purge_after(days=90)

    assert owner_client.request_pull(property_id, current_cursor).status_code == 410


class TestPurgedProperty:
    @pytest.fixture(autouse=True)
    def purged_property(
        self, owner_client, viewer_client, property_id, property_record, children, purge_after
    ):
        owner_client.save_changes(property_id, build_deletion("property", property_record))
        purge_after(days=90)

    def test_is_revoked_for_every_member(self, owner_client, viewer_client, property_id):
        for status in (owner_client.get_status(), viewer_client.get_status()):
            assert (status["properties"], status["revokedPropertyIds"]) == ([], [property_id])

    def test_cannot_be_created_again(self, owner_client, property_id, property_record, pool):
        results = owner_client.push_changes(
            property_id, build_change("property", property_record), build_change("pool", pool)
        )

        assert list_outcomes(results) == ["record_purged", "record_purged"]
