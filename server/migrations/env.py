"""Runs the migrations against DATABASE_URL, or against `database_url` in the config's attributes."""

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

import clearwell.worker  # noqa: F401  # Imports every model, through the routes and the jobs.
from clearwell.database import Base, build_engine_url
from clearwell.settings import DatabaseSettings, load_settings

# Any constant that no other advisory lock uses.
MIGRATION_LOCK_ID = 1

database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url

with create_engine(build_engine_url(database_url), poolclass=NullPool).begin() as connection:
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    context.configure(connection=connection, target_metadata=Base.metadata, compare_server_default=True)
    context.run_migrations()
