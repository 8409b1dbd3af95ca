from collections import Counter
from datetime import date, timedelta

from clearwell.logbook.columns import create_column_formatters
from clearwell.logbook.display.numbers import format_count
from clearwell.logbook.display.options import DisplayOptions
from clearwell.logbook.display.parameters import format_volume
from clearwell.logbook.display.times import get_local_time, get_next_month
from clearwell.logbook.rows import get_reopened_offset, group_rows_by_day
from clearwell.logbook.types import Day, DayStatus, PoolMonth, PoolRecords, Remark, Row
from clearwell.records.schemas import Closure


def build_pool_month(records: PoolRecords, month: date, options: DisplayOptions) -> PoolMonth:
    pool = records.pool
    formatters = create_column_formatters(records, options.units)
    days = _list_days(records, month, group_rows_by_day(records, formatters, options))
    details = [
        format_volume(pool.volume_gallons, options.units),
        pool.surface.capitalize(),
        "Indoor" if pool.is_indoor else "Outdoor",
    ]
    return PoolMonth(
        name=pool.name,
        details=" · ".join(details),
        summary=" · ".join([*_describe_partial_month(days, month), _describe_days(days)]),
        columns=[formatter.column for formatter in formatters],
        # A month without readings says so once, not once a day.
        days=[_add_untested_day_row(day) for day in days] if records.readings else days,
    )


def _list_days(records: PoolRecords, month: date, rows_by_day: dict[date, list[Row]]) -> list[Day]:
    days = []
    has_logbook_begun = records.has_earlier_records
    for day_index in range((get_next_month(month) - month).days):
        day = month + timedelta(days=day_index)
        rows = rows_by_day.get(day, [])
        reading_rows = [row for row in rows if row.cells]
        status: DayStatus
        if reading_rows:
            has_logbook_begun = True
            status = "onTarget" if all(map(_is_row_on_target, reading_rows)) else "outOfTarget"
        else:
            status = _get_untested_day_status(day, has_logbook_begun, records)
        days.append(Day(f"{day:%a} {day.day}", status, rows))
    return days


def _is_row_on_target(row: Row) -> bool:
    return not any(cell.flag for cell in row.cells) and all(remark.kind != "alert" for remark in row.remarks)


def _get_untested_day_status(day: date, has_logbook_begun: bool, records: PoolRecords) -> DayStatus:
    if day <= records.today and any(_is_closed_at_end_of_day(closure, day) for closure in records.closures):
        return "closed"
    return "missed" if has_logbook_begun and day < records.today else "notDue"


def _is_closed_at_end_of_day(closure: Closure, day: date) -> bool:
    if (
        closure.reopened_at
        and get_local_time(closure.reopened_at, get_reopened_offset(closure)).date() <= day
    ):
        return False
    return get_local_time(closure.closed_at, closure.utc_offset_minutes).date() <= day


def _add_untested_day_row(day: Day) -> Day:
    if day.status == "missed":
        text = "No test recorded"
    elif day.status == "closed" and not day.rows:
        text = "Closed all day"
    else:
        return day
    return Day(day.label, day.status, [Row("", "", [Remark("audit", text)]), *day.rows])


def _describe_partial_month(days: list[Day], month: date) -> list[str]:
    """Returns the span of the counted days as one text, or no text if they are the whole month."""
    day_numbers = [number for number, day in enumerate(days, start=1) if day.status != "notDue"]
    if len(day_numbers) in (0, len(days)):
        return []
    start = f"{month:%b} {day_numbers[0]}"
    return [start if len(day_numbers) == 1 else f"{start}–{day_numbers[-1]}"]


def _describe_days(days: list[Day]) -> str:
    """Returns "Tested 28 of 29 days · closed 2 days · 95% of readings on target"."""
    day_counts = Counter(day.status for day in days)
    tested_day_count = day_counts["onTarget"] + day_counts["outOfTarget"]
    due_day_count = tested_day_count + day_counts["missed"]
    parts = [
        f"Tested {tested_day_count} of {format_count(due_day_count, 'day')}" if due_day_count else "No tests"
    ]
    if day_counts["closed"]:
        parts.append(f"closed {format_count(day_counts['closed'], 'day')}")
    if reading_rows := [row for day in days for row in day.rows if row.cells]:
        percent = sum(map(_is_row_on_target, reading_rows)) * 100 // len(reading_rows)
        parts.append(f"{percent}% of readings on target")
    return " · ".join(parts)
