"""Reads and writes a batch of records with a constant number of SQL statements."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    Executable,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert

from clearwell.api.errors import ApiError
from clearwell.database import db
from clearwell.records.json_queries import build_json_expression
from clearwell.records.registry import RECORD_DEFINITIONS, RecordDefinition
from clearwell.records.schemas import SyncedRecord
from clearwell.records.types import RecordType
from clearwell.sync.models import PurgedId


class RecordKey(NamedTuple):
    type: RecordType
    id: UUID


@dataclass(frozen=True)
class StoredRecord:
    """A record with the columns of its row that are not on the wire."""

    record: SyncedRecord
    property_id: UUID
    submitted_updated_at: datetime
    deletion_received_at: datetime | None


def load_records(keys: Collection[RecordKey]) -> dict[RecordKey, StoredRecord]:
    """Returns the records with `keys`, whichever property they belong to."""
    parameters = {
        f"{record_type}_ids": [key.id for key in keys if key.type == record_type]
        for record_type in RECORD_DEFINITIONS
    }
    stored_records = {}
    for record_type, record_json, *columns in db.session.execute(_build_load_statement(), parameters):
        record = RECORD_DEFINITIONS[record_type].schema.model_validate_json(record_json)
        stored_records[RecordKey(record_type, record.id)] = StoredRecord(record, *columns)
    return stored_records


def load_purged_keys(keys: Collection[RecordKey]) -> set[RecordKey]:
    ids = literal([key.id for key in keys], ARRAY(Uuid))
    rows = db.session.execute(select(PurgedId.record_type, PurgedId.id).where(PurgedId.id == any_(ids)))
    return {RecordKey(*row) for row in rows}


def save_records(stored_records: dict[RecordKey, StoredRecord], sequences: range) -> None:
    """Inserts or updates `stored_records` with one statement for each record type, parents first."""
    rows_by_type: dict[RecordType, list[dict[str, Any]]] = {}
    for (key, stored), sequence in zip(stored_records.items(), sequences, strict=True):
        # `vars` keys the top-level fields by column name, while nested values keep their wire names.
        row = {**vars(stored), **vars(stored.record), "sequence": sequence}
        del row["record"]
        rows_by_type.setdefault(key.type, []).append(row)
    for record_type, definition in RECORD_DEFINITIONS.items():
        if rows := rows_by_type.get(record_type):
            _upsert_rows(definition, rows)


def _upsert_rows(definition: RecordDefinition, rows: list[dict[str, Any]]) -> None:
    parameters = {"rows_json": to_json(rows).decode()}
    saved_ids = db.session.connection().scalars(_build_upsert_statement(definition), parameters).all()
    if len(saved_ids) != len(rows):
        raise ApiError(409, "conflict", "A concurrent push to another property took a record id. Retry.")


@cache
def _build_load_statement() -> Executable:
    return union_all(
        *(
            select(
                literal(record_type),
                build_json_expression(definition),
                definition.property_id_column,
                definition.model.submitted_updated_at,
                definition.model.deletion_received_at,
            ).where(definition.model.id == any_(bindparam(f"{record_type}_ids", type_=ARRAY(Uuid))))
            for record_type, definition in RECORD_DEFINITIONS.items()
        )
    )


@cache
def _build_upsert_statement(definition: RecordDefinition) -> Executable:
    model = definition.model
    # The columns with a server default are the counters of a property, which a push does not replace.
    names = [column.name for column in model.__table__.columns if column.server_default is None]
    source = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(bindparam("rows_json", type_=Text), JSON)
    ).table_valued(*names)
    statement = insert(model).from_select(names, select(source))
    return statement.on_conflict_do_update(
        index_elements=[model.id],
        set_={name: statement.excluded[name] for name in names if name != "id"},
        where=definition.property_id_column == statement.excluded[definition.property_id_column.name],
    ).returning(model.id)
