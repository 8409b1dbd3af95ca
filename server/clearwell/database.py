from datetime import datetime
from typing import Any, ClassVar, Literal

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, ColumnElement, DateTime, Double, MetaData, Text, func, make_url, select
from sqlalchemy.orm import DeclarativeBase

ENGINE_OPTIONS = {
    # Replaces the connections that a PostgreSQL restart closed.
    "pool_pre_ping": True,
    # Parameters contain email addresses and token hashes, and error messages are logged.
    "hide_parameters": True,
    "connect_args": {"connect_timeout": 5},
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
        Literal: Text,
    }


db = SQLAlchemy(metadata=Base.metadata)


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def acquire_advisory_lock(name: str) -> None:
    """Locks `name` until the transaction ends. It serializes the writers of a row that does not exist yet."""
    db.session.execute(select(func.pg_advisory_xact_lock(_build_lock_key(name))))


def try_advisory_lock(name: str) -> bool:
    """Locks `name` until the transaction ends. Returns False at once if another transaction holds it."""
    return bool(db.session.scalar(select(func.pg_try_advisory_xact_lock(_build_lock_key(name)))))


def _build_lock_key(name: str) -> ColumnElement[int]:
    return func.hashtextextended(name, 0)
