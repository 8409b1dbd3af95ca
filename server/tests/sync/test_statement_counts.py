from tests.support.concurrency import record_statements
from tests.support.records import build_addition, build_change, build_edit, build_property, build_reading


def count_statements(function, *arguments):
    with record_statements() as statements:
        function(*arguments)
    assert statements
    return len(statements)


def build_changes(pool, group_count):
    """Returns five changes for each group: creations, an edit and an invalid one."""
    changes = []
    for _ in range(group_count):
        reading = build_reading(pool)
        changes += [
            build_change("reading", reading),
            build_edit("reading", reading, ph=7.2),
            build_change("addition", build_addition(reading)),
            build_change("reading", build_reading(pool)),
            build_change("reading", build_reading(pool, ph=99)),
        ]
    return changes


def test_push_of_500_uses_as_many_statements_as_one_of_5(owner_client, property_id, pool):
    small_count = count_statements(owner_client.push, property_id, *build_changes(pool, 1))

    assert count_statements(owner_client.push, property_id, *build_changes(pool, 100)) == small_count


def test_status_of_200_properties_uses_as_many_statements_as_that_of_1(owner_client, property_id):
    small_count = count_statements(owner_client.get_status)
    for record in (build_property() for _ in range(199)):
        owner_client.save(record["id"], build_change("property", record))

    assert count_statements(owner_client.get_status) == small_count
