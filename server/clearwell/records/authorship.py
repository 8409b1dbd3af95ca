from typing import Any
from uuid import UUID

from sqlalchemy import or_, select

from clearwell.database import db
from clearwell.properties.changes import lock_property, stamp_rows
from clearwell.properties.models import Membership
from clearwell.records.models import Reading


def remove_authorship(user_id: UUID) -> None:
    """Erases the user's id and name from every reading and its history. Initials stay."""
    is_authored = or_(
        Reading.created_by == user_id,
        Reading.updated_by == user_id,
        Reading.history.contains([{"updatedBy": str(user_id)}]),
    )
    # A fixed lock order prevents a deadlock between two concurrent calls.
    property_ids = select(Membership.property_id).filter_by(user_id=user_id).order_by(Membership.property_id)
    for property_id in db.session.scalars(property_ids.distinct()).all():
        if property_row := lock_property(property_id):
            readings = db.session.scalars(
                select(Reading).filter_by(property_id=property_id).where(is_authored)
            ).all()
            for reading in readings:
                _anonymize_reading(reading, user_id)
            stamp_rows(property_row, readings)


def _anonymize_reading(reading: Reading, user_id: UUID) -> None:
    if reading.created_by == user_id:
        reading.created_by = None
    if reading.updated_by == user_id:
        reading.updated_by = reading.updated_by_name = None
    reading.history = [_anonymize_version(version, user_id) for version in reading.history]


def _anonymize_version(version: dict[str, Any], user_id: UUID) -> dict[str, Any]:
    is_author = version["updatedBy"] == str(user_id)
    return {**version, "updatedBy": None, "updatedByName": None} if is_author else version
