import pytest

from clearwell.sync.schemas import PullResponse
from tests.support.records import (
    build_addition,
    build_change,
    build_closure,
    build_edit,
    build_incident,
    build_pool,
    build_property,
    build_reading,
    build_target,
    format_time,
)


@pytest.fixture
def records():
    """One record of each type, keyed by type and by the name of its list in a pull."""
    property_record = build_property(name='Zoë\'s "Inn" \\ 🏊')
    pool = build_pool(property_record["id"], testTimes=["08:00", "16:30"], volumeGallons=10566.882094)
    reading = build_reading(pool, fc=0, cc=0.1 + 0.2, cya=30, bounds={"cya": "below"}, note="a\nb\t</p>")
    return {
        ("property", "properties"): property_record,
        ("pool", "pools"): pool,
        ("target", "targets"): build_target(pool),
        ("reading", "readings"): reading,
        ("addition", "additions"): build_addition(reading),
        ("closure", "closures"): build_closure(pool, initials="ÉÑ"),
        ("incident", "incidents"): build_incident(pool, holdStartedAt=format_time(milliseconds=7)),
    }


@pytest.fixture
def property_id(records):
    return records["property", "properties"]["id"]


@pytest.fixture
def results(owner_client, property_id, records):
    changes = [build_change(record_type, record) for (record_type, _), record in records.items()]
    return owner_client.push_changes(property_id, *changes)


def test_pull_returns_every_pushed_field_unchanged(owner_client, property_id, records, results):
    pulled_records = owner_client.pull_page(property_id)["records"]

    for (_, list_name), record in records.items():
        (pulled_record,) = pulled_records[list_name]
        assert {key: pulled_record[key] for key in record} == record


def test_push_and_pull_return_the_same_records(owner_client, property_id, results):
    pulled_records = owner_client.pull_page(property_id)["records"]

    assert [[result["record"]] for result in results] == list(pulled_records.values())


def test_json_from_postgresql_equals_that_of_the_schema(owner_client, property_id, records, results):
    owner_client.save_changes(property_id, build_edit("reading", records["reading", "readings"], tempF=82))

    response = owner_client.request_pull(property_id)

    assert PullResponse.model_validate_json(response.data).model_dump(mode="json") == response.json
