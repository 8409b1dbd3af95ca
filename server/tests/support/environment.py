import os
from contextlib import contextmanager
from uuid import uuid4

from dev.server.database import create_database, drop_database, migrate_database, replace_database_name

REQUIRED_SETTINGS = {
    "secret_key": "a secret key that only the tests use",
    "smtp_host": "127.0.0.1",
    "mail_from": "Clearwell <no-reply@example.com>",
    "terms_url": "https://example.com/terms",
    "privacy_url": "https://example.com/privacy",
}


@contextmanager
def create_temporary_database():
    """Yields the address of a new, migrated database on the PostgreSQL server at DATABASE_URL."""
    url = replace_database_name(os.environ["DATABASE_URL"], f"clearwell_test_{uuid4().hex}")
    create_database(url)
    try:
        migrate_database(url)
        yield url
    finally:
        drop_database(url)


def build_production_environment(database_url):
    settings = {name.upper(): value for name, value in REQUIRED_SETTINGS.items()}
    return {**os.environ, **settings, "DATABASE_URL": database_url}
