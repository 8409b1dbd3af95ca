import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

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


def terminate_other_connections(connection):
    """Closes the other connections to the test database, as a restart does. Returns their count."""
    query = """
        SELECT count(pg_terminate_backend(pid, 5000)) FROM pg_stat_activity
        WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
    """
    return connection.scalar(text(query))
