import os

import pytest
from sqlalchemy import text

from clearwell.app import create_app
from clearwell.database import Base, db
from clearwell.rate_limits.limiter import DatabaseRateLimiter
from clearwell.services import Services
from clearwell.settings import Settings
from tests.fakes.clock import FakeClock
from tests.fakes.mailer import FakeMailer
from tests.support.accounts import add_member, create_client, create_user
from tests.support.client import ApiClient
from tests.support.environment import REQUIRED_SETTINGS, create_temporary_database
from tests.support.records import build_change, build_pool, build_property, build_reading


@pytest.fixture(scope="session")
def database_url():
    if "DATABASE_URL" not in os.environ:
        pytest.exit("Set DATABASE_URL to a PostgreSQL address whose role may create databases.")
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, **REQUIRED_SETTINGS)


@pytest.fixture
def services(clock, mailer):
    return Services(clock=clock, mailer=mailer, rate_limiter=DatabaseRateLimiter())


@pytest.fixture
def app(settings, services):
    """The application, with a context open so that a test can use `db.session`. Tables start empty."""
    app = create_app(settings, services)
    app.test_client_class = ApiClient
    with app.app_context():
        yield app
        db.session.rollback()
        tables = [table for table in reversed(Base.metadata.sorted_tables) if table.name != "database_epoch"]
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def client(app):
    """An anonymous client."""
    return app.test_client()


@pytest.fixture
def owner(app):
    return create_user("owner@example.com")


@pytest.fixture
def owner_client(owner):
    return create_client(owner)


@pytest.fixture
def property_record(owner_client):
    record = build_property()
    return owner_client.save_changes(record["id"], build_change("property", record))


@pytest.fixture
def property_id(property_record):
    return property_record["id"]


@pytest.fixture
def pool(owner_client, property_id):
    return owner_client.save_changes(property_id, build_change("pool", build_pool(property_id)))


@pytest.fixture
def reading(owner_client, property_id, pool):
    return owner_client.save_changes(property_id, build_change("reading", build_reading(pool)))


@pytest.fixture
def editor(property_id):
    user = create_user("editor@example.com")
    add_member(property_id, user, "editor")
    return user


@pytest.fixture
def editor_client(editor):
    return create_client(editor)


@pytest.fixture
def viewer_client(property_id):
    user = create_user("viewer@example.com")
    add_member(property_id, user, "viewer")
    return create_client(user)


@pytest.fixture
def non_member_client(app):
    return create_client(create_user("non-member@example.com"))
