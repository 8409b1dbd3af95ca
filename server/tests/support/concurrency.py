import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import event, text

from clearwell.database import db

WAIT_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.02


def wait_until(get_value):
    """Returns the first truthy result of `get_value`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"The condition was not met in {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))


def count_blocked_connections():
    query = """
        SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
    """
    with db.engine.connect() as connection:
        return connection.scalar(text(query))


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
