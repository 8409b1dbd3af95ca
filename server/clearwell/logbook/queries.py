from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, exists, func, literal, or_, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.logbook.display.parameters import TargetRange
from clearwell.logbook.display.times import get_local_time, get_next_month
from clearwell.logbook.types import PoolRecords
from clearwell.records import schemas
from clearwell.records.models import Addition, Closure, Incident, Pool, PoolChildRow, Reading, Target
from clearwell.records.types import ParameterId

# Larger than any UTC offset. A range that is wider by it lets PostgreSQL use the index on the instant.
OFFSET_MARGIN = timedelta(days=1)

EVENT_TIME_COLUMNS: dict[type[PoolChildRow], InstrumentedAttribute[datetime]] = {
    Reading: Reading.taken_at,
    Addition: Addition.added_at,
    Closure: Closure.closed_at,
    Incident: Incident.occurred_at,
}

RowT = TypeVar("RowT", bound=PoolChildRow)


def list_pools(property_id: UUID) -> Sequence[Pool]:
    """Returns the pools in the order in which the app lists them."""
    query = (
        select(Pool).filter_by(property_id=property_id, deleted_at=None).order_by(Pool.created_at, Pool.id)
    )
    return db.session.scalars(query).all()


def count_records(pools: Sequence[Pool], month: date) -> int:
    """Counts the readings, additions, closures and incidents that `load_pool_records` would load."""
    pool_ids = literal([pool.id for pool in pools], ARRAY(Uuid))
    queries = [
        select(func.count()).where(
            model.pool_id == any_(pool_ids), model.deleted_at.is_(None), _is_in_month(model, month)
        )
        for model in EVENT_TIME_COLUMNS
    ]
    return sum(db.session.scalars(union_all(*queries)))


def load_pool_records(pool: Pool, month: date) -> PoolRecords:
    def load_month(model: type[RowT]) -> Sequence[RowT]:
        return _load_rows(model, pool, _is_in_month(model, month))

    return PoolRecords(
        pool=schemas.Pool.model_validate(pool),
        targets=_load_targets(pool),
        readings=[schemas.Reading.model_validate(row) for row in load_month(Reading)],
        additions=[schemas.Addition.model_validate(row) for row in load_month(Addition)],
        incidents=[schemas.Incident.model_validate(row) for row in load_month(Incident)],
        closures=[schemas.Closure.model_validate(row) for row in load_month(Closure)],
        today=_get_pool_today(pool),
        has_earlier_records=_has_records_before(pool, month),
    )


def _load_rows(model: type[RowT], pool: Pool, condition: ColumnElement[bool]) -> Sequence[RowT]:
    query = (
        select(model)
        .where(_is_undeleted_in_pool(model, pool), condition)
        .order_by(EVENT_TIME_COLUMNS[model], model.created_at, model.id)
    )
    return db.session.scalars(query).all()


def _load_targets(pool: Pool) -> dict[ParameterId, TargetRange]:
    return {
        target.parameter: TargetRange(target.min, target.max)
        for target in db.session.scalars(select(Target).where(_is_undeleted_in_pool(Target, pool)))
        if target.min is not None and target.max is not None
    }


def _get_pool_today(pool: Pool) -> date:
    """The pool's zone is that of its latest reading."""
    query = (
        select(Reading.utc_offset_minutes)
        .where(_is_undeleted_in_pool(Reading, pool))
        .order_by(Reading.taken_at.desc())
        .limit(1)
    )
    return get_local_time(get_current_time(), db.session.scalar(query) or 0).date()


def _has_records_before(pool: Pool, month: date) -> bool:
    conditions = [
        exists().where(_is_undeleted_in_pool(model, pool), _is_before(model, month))
        for model in EVENT_TIME_COLUMNS
    ]
    return bool(db.session.scalar(select(or_(*conditions))))


def _is_undeleted_in_pool(model: type[PoolChildRow], pool: Pool) -> ColumnElement[bool]:
    return (model.pool_id == pool.id) & model.deleted_at.is_(None)


def _is_in_month(model: type[PoolChildRow], month: date) -> ColumnElement[bool]:
    """A closure also belongs to each later month that it reaches into."""
    start = _get_midnight(month)
    reaches_start = (
        or_(Closure.reopened_at.is_(None), Closure.reopened_at >= start - OFFSET_MARGIN)
        if model is Closure
        else (EVENT_TIME_COLUMNS[model] >= start - OFFSET_MARGIN) & (_shift_to_local(model) >= start)
    )
    return reaches_start & _is_before(model, get_next_month(month))


def _is_before(model: type[PoolChildRow], day: date) -> ColumnElement[bool]:
    end = _get_midnight(day)
    return (EVENT_TIME_COLUMNS[model] < end + OFFSET_MARGIN) & (_shift_to_local(model) < end)


def _shift_to_local(model: type[PoolChildRow]) -> ColumnElement[Any]:
    """Returns the row's wall-clock time, labeled as UTC."""
    return EVENT_TIME_COLUMNS[model] + func.make_interval(0, 0, 0, 0, 0, model.__table__.c.utc_offset_minutes)


def _get_midnight(day: date) -> datetime:
    return datetime.combine(day, time(), UTC)
