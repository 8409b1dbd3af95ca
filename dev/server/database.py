"""Creates, migrates and drops the databases of development and of test runs."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "server" / "alembic.ini"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Does nothing if the database exists. Raises psycopg.OperationalError if PostgreSQL is unreachable."""
    with _connect_to_cluster(database_url) as (connection, name):
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchall():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    """Ends the role's own sessions first. `WITH (FORCE)` fails while autovacuum works on the database."""
    with _connect_to_cluster(database_url) as (connection, name):
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s AND usename = user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def _connect_to_cluster(database_url: str) -> Iterator[tuple[psycopg.Connection, str]]:
    """Yields a connection to the maintenance database, and the database name in `database_url`."""
    maintenance_url = replace_database_name(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        yield connection, make_url(database_url).database or ""
