from contextlib import contextmanager

from sqlalchemy import event

from clearwell.database import db
from tests.support.records import build_addition, build_change, build_edit, build_property, build_reading

CHANGE_GROUP_SIZE = 5


@contextmanager
def record_statements():
    """Yields a list with one entry for each execution, so an executemany counts once for each row."""
    statements = []

    def record_statement(connection, cursor, statement, parameters, context, is_executemany):
        statements.extend([statement] * (len(parameters) if is_executemany else 1))

    db.session.commit()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


def count_statements(function, *arguments):
    with record_statements() as statements:
        function(*arguments)
    assert statements
    return len(statements)


def build_change_group(pool):
    """Returns creations, an edit and an invalid change."""
    reading = build_reading(pool)
    return [
        build_change("reading", reading),
        build_edit("reading", reading, ph=7.2),
        build_change("addition", build_addition(reading)),
        build_change("reading", build_reading(pool)),
        build_change("reading", build_reading(pool, ph=99)),
    ]


def count_push_statements(client, pool, change_count):
    changes = [
        change for _ in range(change_count // CHANGE_GROUP_SIZE) for change in build_change_group(pool)
    ]
    return count_statements(client.push_changes, pool["propertyId"], *changes)


def count_status_statements(client, property_count):
    """First creates properties until the client's user has `property_count`."""
    for _ in range(property_count - len(client.get_status()["properties"])):
        record = build_property()
        client.save_changes(record["id"], build_change("property", record))
    return count_statements(client.get_status)
