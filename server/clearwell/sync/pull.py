"""A page is a range of sequence numbers.

Writers commit in sequence order, so every row up to a property's committed `change_sequence` is visible.
A row that changes during a pull moves to a higher number, where a later page finds it.
"""

from functools import cache
from typing import Any

from sqlalchemy import BigInteger, ScalarSelect, Select, bindparam, func, literal_column, select

from clearwell.api.errors import ApiError
from clearwell.auth.models import User
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.properties.access import load_property
from clearwell.properties.models import Property
from clearwell.records.json_queries import build_json_expression
from clearwell.records.registry import RECORD_DEFINITIONS, RecordDefinition
from clearwell.sync.schemas import PullCursor, PullQuery


def build_pull_page(user: User, query: PullQuery) -> str:
    """Returns a `PullResponse` as JSON text."""
    property_row = load_property(query.property_id, user, include_deleted=True)
    next_since = min(query.since + query.limit, property_row.change_sequence)
    cursor = PullCursor(
        next_since=next_since,
        has_more=next_since < property_row.change_sequence,
        server_time=get_current_time(),
    )
    parameters = {"property_id": property_row.id, "since": query.since, "until": next_since}
    page = dict(db.session.execute(_build_page_statement(), parameters).mappings().one())
    _check_cursor(query, property_row.change_sequence, page.pop("purged_sequence"))
    records = ",".join(f'"{table_name}":[{items or ""}]' for table_name, items in page.items())
    # The JSON from PostgreSQL is concatenated, so that Python does not parse and serialize it again.
    cursor_fields = cursor.model_dump_json().strip("{}")
    return '{"records":{' + records + "}," + cursor_fields + "}"


def _check_cursor(query: PullQuery, change_sequence: int, purged_sequence: int | None) -> None:
    is_full_pull = query.is_full_pull or query.since == 0
    has_missed_purge = purged_sequence is None or (query.since < purged_sequence and not is_full_pull)
    if has_missed_purge or query.since > change_sequence:
        raise ApiError(410, "cursor_expired", f"since={query.since} is no longer valid. Pull from 0.")


@cache
def _build_page_statement() -> Select[Any]:
    # Reading `purged_sequence` in the same snapshot as the rows detects a concurrent purge.
    purged_sequence = select(Property.purged_sequence).where(Property.id == bindparam("property_id"))
    return select(
        purged_sequence.scalar_subquery().label("purged_sequence"),
        *(
            _select_changed_records(definition).label(definition.model.__tablename__)
            for definition in RECORD_DEFINITIONS.values()
        ),
    )


def _select_changed_records(definition: RecordDefinition) -> ScalarSelect[Any]:
    return (
        select(func.string_agg(build_json_expression(definition), literal_column("','")))
        .select_from(definition.model)
        .where(
            definition.property_id_column == bindparam("property_id"),
            definition.model.sequence > bindparam("since", type_=BigInteger),
            definition.model.sequence <= bindparam("until", type_=BigInteger),
        )
        .scalar_subquery()
    )
