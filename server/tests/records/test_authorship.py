import json

from clearwell.database import db
from clearwell.records.authorship import remove_authorship
from tests.support.records import build_change, build_edit, build_reading, format_time
from tests.support.statement_counts import record_statements


def test_author_is_erased_from_readings_and_history(
    owner, owner_client, editor, editor_client, property_id, pool
):
    changes = [build_change("reading", build_reading(pool, initials="RK")) for _ in range(2)]
    reading = editor_client.save_changes(property_id, *changes)
    owner_client.save_changes(property_id, build_edit("reading", reading, ph=7.2))
    cursor = owner_client.pull_page(property_id)["nextSince"]

    remove_authorship(editor.id)

    readings = owner_client.pull_page(property_id, cursor)["records"]["readings"]
    assert {(record["initials"], record["updatedBy"]) for record in readings} == {
        ("RK", None),
        ("RK", str(owner.id)),
    }
    assert str(editor.id) not in json.dumps(readings)
    assert editor.email not in json.dumps(readings)


def test_other_authors_and_the_order_of_the_history_stay(
    owner, owner_client, editor, editor_client, reading, property_id
):
    for index, client in enumerate([editor_client, owner_client, editor_client]):
        edit = build_edit("reading", reading, note=str(index), updatedAt=format_time(minutes=index - 60))
        reading = client.save_changes(property_id, edit)

    remove_authorship(editor.id)

    (record,) = owner_client.pull_records(property_id, "readings")
    versions = [(version["note"], version["updatedByName"]) for version in [*record["history"], record]]
    assert versions == [("", owner.email), ("0", None), ("1", owner.email), ("2", None)]
    assert record["createdBy"] == str(owner.id)


def test_statement_count_does_not_grow_with_the_readings(editor, editor_client, property_id, pool):
    statement_counts = []
    for reading_count in (1, 50):
        changes = [build_change("reading", build_reading(pool)) for _ in range(reading_count)]
        editor_client.save_changes(property_id, *changes)
        with record_statements() as statements:
            remove_authorship(editor.id)
            db.session.flush()
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
