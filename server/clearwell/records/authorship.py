from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, case, column, func, literal, or_, select, update
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by

from clearwell.database import db
from clearwell.properties.changes import allocate_sequences, lock_property
from clearwell.properties.models import Membership, Property
from clearwell.records.models import Reading

NO_AUTHOR = {"updatedBy": None, "updatedByName": None}


def remove_authorship(user_id: UUID) -> None:
    """Erases the user's id and name from every reading and its history. Initials stay."""
    # A fixed lock order prevents a deadlock between two concurrent calls.
    property_ids = select(Membership.property_id).filter_by(user_id=user_id).order_by(Membership.property_id)
    for property_id in db.session.scalars(property_ids.distinct()).all():
        if property_row := lock_property(property_id):
            _anonymize_readings(property_row, user_id)


def _anonymize_readings(property_row: Property, user_id: UUID) -> None:
    """Runs in PostgreSQL, because the property stays locked and one user can have years of readings."""
    is_authored = (Reading.property_id == property_row.id) & or_(
        Reading.created_by == user_id,
        Reading.updated_by == user_id,
        Reading.history.contains([{"updatedBy": str(user_id)}]),
    )
    reading_count = db.session.scalars(select(func.count()).where(is_authored)).one()
    sequence = func.row_number().over() + (allocate_sequences(property_row, reading_count).start - 1)
    numbered_rows = select(Reading.id, sequence.label("sequence")).where(is_authored).subquery()
    db.session.connection().execute(
        update(Reading)
        .where(Reading.id == numbered_rows.c.id)
        .values(
            sequence=numbered_rows.c.sequence,
            created_by=func.nullif(Reading.created_by, user_id),
            updated_by=func.nullif(Reading.updated_by, user_id),
            updated_by_name=case((Reading.updated_by == user_id, None), else_=Reading.updated_by_name),
            history=_build_anonymous_history(user_id),
        )
    )


def _build_anonymous_history(user_id: UUID) -> ColumnElement[Any]:
    versions = (
        func.jsonb_array_elements(Reading.history)
        .table_valued(column("version", JSONB), with_ordinality="ordinal")
        .render_derived()
    )
    version = versions.c.version
    is_authored = version.contains({"updatedBy": str(user_id)})
    anonymous_version = case((is_authored, version.concat(literal(NO_AUTHOR, JSONB))), else_=version)
    history = select(func.jsonb_agg(aggregate_order_by(anonymous_version, versions.c.ordinal)))
    # An empty history aggregates to NULL.
    return func.coalesce(history.correlate(Reading).scalar_subquery(), Reading.history)
