"""The one table that connects each record type to its model and its wire formats."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement

from clearwell.properties.models import Property
from clearwell.records import models, schemas
from clearwell.records.columns import SyncedRow
from clearwell.records.types import RecordType


@dataclass(frozen=True, eq=False)
class RecordDefinition:
    model: type[SyncedRow]
    schema: type[schemas.SyncedRecord]
    input_schema: type[schemas.SyncedRecord]

    @property
    def property_id_column(self) -> ColumnElement[UUID]:
        return self.model.__table__.c["id" if self.model is Property else "property_id"]


# Parents come before their children. A table's name is also its key in a pull response.
RECORD_DEFINITIONS: dict[RecordType, RecordDefinition] = {
    "property": RecordDefinition(Property, schemas.Property, schemas.PropertyInput),
    "pool": RecordDefinition(models.Pool, schemas.Pool, schemas.Pool),
    "target": RecordDefinition(models.Target, schemas.Target, schemas.Target),
    "reading": RecordDefinition(models.Reading, schemas.Reading, schemas.ReadingInput),
    "addition": RecordDefinition(models.Addition, schemas.Addition, schemas.Addition),
    "closure": RecordDefinition(models.Closure, schemas.Closure, schemas.Closure),
    "incident": RecordDefinition(models.Incident, schemas.Incident, schemas.Incident),
}
