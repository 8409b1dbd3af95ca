from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from clearwell.logbook.columns import ColumnFormatter
from clearwell.logbook.display.options import DisplayOptions
from clearwell.logbook.display.times import format_clock_time, get_local_time
from clearwell.logbook.remarks import create_addition_remark, list_incident_remarks, list_reading_remarks
from clearwell.logbook.types import Cell, PoolRecords, Remark, Row
from clearwell.records.schemas import Addition, Closure


class Entry(NamedTuple):
    """A row before its time is formatted."""

    instant: datetime
    utc_offset_minutes: int
    initials: str
    remarks: list[Remark]
    cells: Sequence[Cell] = ()


def group_rows_by_day(
    records: PoolRecords, formatters: list[ColumnFormatter], options: DisplayOptions
) -> dict[date, list[Row]]:
    """Returns the rows of every record by local day, oldest first."""
    entries = _list_reading_and_addition_entries(records, formatters, options)
    entries += [
        Entry(
            incident.occurred_at,
            incident.utc_offset_minutes,
            incident.initials,
            list_incident_remarks(incident, options),
        )
        for incident in records.incidents
    ]
    entries += [entry for closure in records.closures for entry in _list_closure_entries(closure)]
    rows_by_day = defaultdict(list)
    for entry in sorted(entries, key=lambda entry: entry.instant):
        local_time = get_local_time(entry.instant, entry.utc_offset_minutes)
        time = format_clock_time(local_time, options.uses_24_hour_clock)
        rows_by_day[local_time.date()].append(Row(time, entry.initials, entry.remarks, list(entry.cells)))
    return rows_by_day


def get_reopened_offset(closure: Closure) -> int:
    offset = closure.reopened_utc_offset_minutes
    return closure.utc_offset_minutes if offset is None else offset


def _list_reading_and_addition_entries(
    records: PoolRecords, formatters: list[ColumnFormatter], options: DisplayOptions
) -> list[Entry]:
    """An addition shares its reading's row on the same local day, and otherwise has a row of its own."""
    reading_days = {
        reading.id: get_local_time(reading.taken_at, reading.utc_offset_minutes).date()
        for reading in records.readings
    }
    same_day_additions: dict[UUID, list[Addition]] = defaultdict(list)
    addition_entries = []
    for addition in records.additions:
        added_day = get_local_time(addition.added_at, addition.utc_offset_minutes).date()
        if reading_days.get(addition.reading_id) == added_day:
            same_day_additions[addition.reading_id].append(addition)
        else:
            remark = create_addition_remark([addition], addition.initials, options.units)
            addition_entries.append(
                Entry(addition.added_at, addition.utc_offset_minutes, addition.initials, [remark])
            )
    reading_entries = [
        Entry(
            reading.taken_at,
            reading.utc_offset_minutes,
            reading.initials,
            list_reading_remarks(reading, same_day_additions[reading.id], options),
            [formatter.format_cell(reading) for formatter in formatters],
        )
        for reading in records.readings
    ]
    return reading_entries + addition_entries


def _list_closure_entries(closure: Closure) -> Iterator[Entry]:
    remark = Remark("alert", f"Closed: {closure.reason}" if closure.reason else "Closed")
    yield Entry(closure.closed_at, closure.utc_offset_minutes, closure.initials, [remark])
    if closure.reopened_at:
        remark = Remark("note", f"Reopened: {closure.reopened_note}" if closure.reopened_note else "Reopened")
        yield Entry(
            closure.reopened_at, get_reopened_offset(closure), closure.reopened_initials or "", [remark]
        )
