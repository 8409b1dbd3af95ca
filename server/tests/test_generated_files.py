import json

from alembic import command

from clearwell.openapi import OPENAPI_PATH, build_openapi_document
from dev.server.database import (
    build_alembic_config,
    migrate_database,
)
from tests.support.environment import create_temporary_database


def test_migrations_match_the_models_after_a_downgrade_and_an_upgrade():
    with create_temporary_database() as database_url:
        config = build_alembic_config(database_url)
        command.downgrade(config, "base")
        migrate_database(database_url)

        # Raises if autogenerate finds a difference.
        command.check(config)


def test_openapi_file_matches_the_routes():
    assert json.loads(OPENAPI_PATH.read_text()) == build_openapi_document()


def test_operation_ids_are_unique():
    paths = build_openapi_document()["paths"]

    operation_ids = [operation["operationId"] for methods in paths.values() for operation in methods.values()]

    assert len(set(operation_ids)) == len(operation_ids)
