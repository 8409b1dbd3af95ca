import json
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import psycopg

from clearwell.database import db
from clearwell.notifications import NOTIFY_CHANNEL
from clearwell.sync.push import apply_push
from clearwell.sync.schemas import PushRequest
from tests.support.accounts import create_client
from tests.support.concurrency import (
    WAIT_TIMEOUT_SECONDS,
    count_blocked_connections,
    run_concurrently,
    wait_until,
)
from tests.support.records import build_change, build_edit, build_pool, build_property, build_reading


def begin_push(user, property_id, *changes):
    """Applies a push in the test's own transaction, which stays open."""
    apply_push(user, PushRequest.model_validate({"propertyId": property_id, "changes": changes}))
    db.session.flush()


def list_reading_ids(page):
    return {reading["id"] for reading in page["records"]["readings"]}


def test_pull_during_an_open_transaction_misses_nothing(
    owner, editor_client, viewer_client, property_id, pool
):
    slow_reading, fast_reading = build_reading(pool), build_reading(pool)
    begin_push(owner, property_id, build_change("reading", slow_reading))

    with ThreadPoolExecutor() as executor:
        executor.submit(editor_client.save_changes, property_id, build_change("reading", fast_reading))
        wait_until(count_blocked_connections)
        first_page = executor.submit(viewer_client.pull_page, property_id).result()
        db.session.commit()
    second_page = viewer_client.pull_page(property_id, first_page["nextSince"])

    assert list_reading_ids(first_page) == set()
    assert list_reading_ids(second_page) == {slow_reading["id"], fast_reading["id"]}


def test_concurrent_edits_all_reach_the_history(owner, property_id, reading):
    pushes = [
        partial(create_client(owner).push_changes, property_id, build_edit("reading", reading, fc=10 + index))
        for index in range(6)
    ]

    run_concurrently(*pushes)

    (pulled,) = create_client(owner).pull_records(property_id, "readings")
    assert sorted(version["fc"] for version in [pulled, *pulled["history"]]) == [3, *range(10, 16)]


def test_concurrent_retries_create_one_property(owner, owner_client):
    record = build_property()
    changes = [build_change("property", record), build_change("pool", build_pool(record["id"]))]

    run_concurrently(*[partial(create_client(owner).save_changes, record["id"], *changes) for _ in range(4)])

    assert [status["changeSequence"] for status in owner_client.get_status()["properties"]] == [2]


def test_concurrent_push_cannot_overwrite_an_id_in_another_property(
    owner, owner_client, non_member_client, property_id
):
    pool = build_pool(property_id)
    other_property = build_property()
    other_pool = build_pool(other_property["id"], id=pool["id"], name="Other")
    changes = [build_change("property", other_property), build_change("pool", other_pool)]
    begin_push(owner, property_id, build_change("pool", pool))

    with ThreadPoolExecutor() as executor:
        response = executor.submit(
            non_member_client.post,
            "/sync/push",
            json={"propertyId": other_property["id"], "changes": changes},
        )
        wait_until(count_blocked_connections)
        db.session.commit()

    assert response.result().status_code == 409
    assert owner_client.pull_records(property_id, "pools") == [pool]


def test_push_notifies_listeners(database_url, owner_client, property_id, pool):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {NOTIFY_CHANNEL}")

        owner_client.save_changes(property_id, build_change("reading", build_reading(pool)))

        (notification,) = connection.notifies(timeout=WAIT_TIMEOUT_SECONDS, stop_after=1)
    assert json.loads(notification.payload) == {"type": "propertyChanged", "propertyId": property_id}


def test_push_proceeds_after_a_suspended_process_times_out(
    owner, owner_client, property_id, pool, monkeypatch
):
    monkeypatch.setattr("clearwell.properties.changes.IDLE_LOCK_TIMEOUT_MS", 1000)
    begin_push(owner, property_id, build_change("reading", build_reading(pool)))
    monkeypatch.undo()
    reading = build_reading(pool)

    with ThreadPoolExecutor() as executor:
        push = executor.submit(owner_client.save_changes, property_id, build_change("reading", reading))
        try:
            push.result(WAIT_TIMEOUT_SECONDS)
        finally:
            db.session().invalidate()

    assert list_reading_ids(owner_client.pull_page(property_id)) == {reading["id"]}
