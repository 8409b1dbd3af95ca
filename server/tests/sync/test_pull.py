from uuid import uuid4

from clearwell.sync.schemas import MAX_CHANGES_PER_PUSH, PAGE_SIZE
from tests.support.records import build_change, build_edit, build_reading


def test_pull_returns_only_what_changed_after_the_cursor(owner_client, property_id, reading):
    cursor = owner_client.pull_page(property_id)["nextSince"]
    edited = owner_client.save_changes(property_id, build_edit("reading", reading, ph=7.2))

    page = owner_client.pull_page(property_id, cursor)

    assert {name: records for name, records in page["records"].items() if records} == {"readings": [edited]}
    assert (page["nextSince"], page["hasMore"]) == (cursor + 1, False)


def test_pages_cover_every_record_once_despite_an_edit_between_them(owner_client, property_id, pool):
    readings = [build_reading(pool) for _ in range(PAGE_SIZE)]
    for start in range(0, PAGE_SIZE, MAX_CHANGES_PER_PUSH):
        batch = readings[start : start + MAX_CHANGES_PER_PUSH]
        owner_client.save_changes(property_id, *[build_change("reading", reading) for reading in batch])

    first_page = owner_client.pull_page(property_id)
    owner_client.save_changes(property_id, build_edit("reading", readings[-1], ph=7.2))
    second_page = owner_client.pull_page(property_id, first_page["nextSince"])

    pulled_readings = first_page["records"]["readings"] + second_page["records"]["readings"]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert sorted(record["id"] for record in pulled_readings) == sorted(record["id"] for record in readings)


def test_limit_shortens_the_page(owner_client, property_id, reading):
    page = owner_client.pull_page(property_id, limit=1)

    assert [name for name, records in page["records"].items() if records] == ["properties"]
    assert (page["nextSince"], page["hasMore"]) == (1, True)


def test_limit_above_the_page_size_is_400(owner_client, property_id):
    assert owner_client.request_pull(property_id, limit=PAGE_SIZE + 1).status_code == 400


def test_cursor_ahead_of_the_server_has_expired(owner_client, property_id):
    response = owner_client.request_pull(property_id, since=2)

    assert (response.status_code, response.json["code"]) == (410, "cursor_expired")


def test_unknown_property_is_404(owner_client):
    assert owner_client.request_pull(uuid4()).status_code == 404
