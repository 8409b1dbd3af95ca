import json

from clearwell.records.authorship import remove_authorship
from tests.support.records import build_change, build_edit, build_reading


def test_author_is_erased_from_readings_and_history(
    owner, owner_client, editor, editor_client, property_id, pool
):
    changes = [build_change("reading", build_reading(pool, initials="RK")) for _ in range(2)]
    reading = editor_client.save(property_id, *changes)
    owner_client.save(property_id, build_edit("reading", reading, ph=7.2))
    cursor = owner_client.pull(property_id)["nextSince"]

    remove_authorship(editor.id)

    readings = owner_client.pull(property_id, cursor)["records"]["readings"]
    assert {(record["initials"], record["updatedBy"]) for record in readings} == {
        ("RK", None),
        ("RK", str(owner.id)),
    }
    assert str(editor.id) not in json.dumps(readings)
    assert editor.email not in json.dumps(readings)
