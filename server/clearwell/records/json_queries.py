"""Queries in which PostgreSQL writes records in the wire format, so that Python builds no objects."""

from typing import Any

from sqlalchemy import ColumnElement, DateTime, Text, cast, func, literal_column, select

from clearwell.records.registry import RecordDefinition

INSTANT_FORMAT: ColumnElement[str] = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""")


def build_json_expression(definition: RecordDefinition) -> ColumnElement[str]:
    """Returns the JSON text of the current row of `definition.model`, with the fields of its schema."""
    table = definition.model.__table__
    columns = [
        _format_column(table.c[name]).label(field.alias)
        for name, field in definition.schema.model_fields.items()
    ]
    record = select(*columns).correlate(table).subquery("record")
    return select(cast(func.row_to_json(record.table_valued()), Text)).scalar_subquery()


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone(literal_column("'UTC'"), column), INSTANT_FORMAT)
    return column
