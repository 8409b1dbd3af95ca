from uuid import uuid4

import pytest

from tests.support.accounts import add_member, create_client, create_user
from tests.support.client import list_outcomes
from tests.support.records import (
    build_addition,
    build_change,
    build_closure,
    build_deletion,
    build_edit,
    build_incident,
    build_pool,
    build_property,
    build_reading,
    build_record_of_each_type,
    build_target,
)


def save_records(client):
    records = build_record_of_each_type()
    client.save_changes(records["property"]["id"], *[build_change(*item) for item in records.items()])
    return records


@pytest.fixture
def records(owner_client):
    return save_records(owner_client)


@pytest.fixture
def property_id(records):
    return records["property"]["id"]


@pytest.fixture
def non_member_records(non_member_client):
    return save_records(non_member_client)


def create_member_client(property_id, role, status):
    user = create_user("member@example.com")
    add_member(property_id, user, role, status)
    return create_client(user)


def test_owner_edits_every_type(owner_client, property_id, records):
    results = owner_client.push_changes(property_id, *[build_edit(*item) for item in records.items()])

    assert list_outcomes(results) == ["applied"] * 7


def test_editor_edits_everything_but_the_property_its_pools_and_targets(editor_client, property_id, records):
    results = editor_client.push_changes(property_id, *[build_edit(*item) for item in records.items()])

    assert list_outcomes(results) == ["owner_only"] * 3 + ["applied"] * 4


def test_editor_cannot_create_a_pool_or_a_target(editor_client, property_id, records):
    changes = [
        build_change("pool", build_pool(property_id)),
        build_change("target", build_target(records["pool"], "fc")),
    ]

    assert list_outcomes(editor_client.push_changes(property_id, *changes)) == ["owner_only"] * 2


def test_editor_deletes_nothing(editor_client, property_id, records):
    results = editor_client.push_changes(property_id, *[build_deletion(*item) for item in records.items()])

    assert list_outcomes(results) == ["owner_only"] * 7


@pytest.mark.parametrize(
    ("role", "status", "expected_pull_status"),
    [("viewer", "active", 200), ("editor", "pending", 403), ("editor", "revoked", 403)],
)
def test_member_without_write_access_gets_403(property_id, records, role, status, expected_pull_status):
    member_client = create_member_client(property_id, role, status)
    payload = {"propertyId": property_id, "changes": [build_edit("reading", records["reading"])]}

    assert member_client.post("/sync/push", json=payload).status_code == 403
    assert member_client.request_pull(property_id).status_code == expected_pull_status


def test_non_member_cannot_claim_a_property(non_member_client, property_id, records):
    payload = {"propertyId": property_id, "changes": [build_change("property", records["property"])]}

    assert non_member_client.post("/sync/push", json=payload).status_code == 403


def test_non_member_cannot_pull(non_member_client, property_id):
    assert non_member_client.request_pull(property_id).status_code == 403


def test_push_to_an_unknown_property_is_403(owner_client):
    response = owner_client.post("/sync/push", json={"propertyId": str(uuid4()), "changes": []})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("overrides", "expected_reason"), [({}, "id_conflict"), ({"createdAt": "invalid"}, "invalid_record")]
)
def test_ids_of_another_property_are_rejected_without_their_contents(
    owner_client, non_member_client, property_id, records, non_member_records, overrides, expected_reason
):
    page = owner_client.pull_page(property_id)
    changes = [build_edit(record_type, record, **overrides) for record_type, record in records.items()]

    results = non_member_client.push_changes(non_member_records["property"]["id"], *changes)

    assert [(result["reason"], result["record"]) for result in results] == [(expected_reason, None)] * 7
    assert owner_client.pull_page(property_id) == page


def test_record_of_another_property_cannot_be_moved_into_ones_own(
    non_member_client, records, non_member_records
):
    change = build_edit("reading", records["reading"], poolId=non_member_records["pool"]["id"])

    assert list_outcomes(non_member_client.push_changes(non_member_records["property"]["id"], change)) == [
        "id_conflict"
    ]


def test_record_cannot_be_created_under_a_parent_of_another_property(
    non_member_client, property_id, records, non_member_records
):
    changes = [
        build_change("pool", build_pool(property_id)),
        build_change("target", build_target(records["pool"], "fc")),
        build_change("reading", build_reading(records["pool"])),
        build_change("addition", build_addition(records["reading"], poolId=non_member_records["pool"]["id"])),
        build_change("addition", build_addition(non_member_records["reading"], poolId=records["pool"]["id"])),
        build_change("closure", build_closure(records["pool"])),
        build_change("incident", build_incident(records["pool"])),
    ]

    results = non_member_client.push_changes(non_member_records["property"]["id"], *changes)

    assert list_outcomes(results) == ["parent_missing"] * 7


def test_push_cannot_create_a_second_property(owner_client, property_id):
    results = owner_client.push_changes(property_id, build_change("property", build_property()))

    assert list_outcomes(results) == ["id_conflict"]


def test_parent_never_changes(owner_client, property_id, records):
    other_pool = owner_client.save_changes(property_id, build_change("pool", build_pool(property_id)))

    results = owner_client.push_changes(
        property_id, build_edit("reading", records["reading"], poolId=other_pool["id"])
    )

    assert list_outcomes(results) == ["parent_changed"]


def test_addition_must_be_in_the_pool_of_its_reading(owner_client, property_id, records):
    other_pool = owner_client.save_changes(property_id, build_change("pool", build_pool(property_id)))
    addition = build_addition(records["reading"], poolId=other_pool["id"])

    results = owner_client.push_changes(property_id, build_change("addition", addition))

    assert list_outcomes(results) == ["parent_missing"]
