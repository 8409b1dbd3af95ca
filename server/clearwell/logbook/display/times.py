import math
from datetime import UTC, date, datetime, timedelta

from clearwell.logbook.display.numbers import format_count


def get_local_time(instant: datetime, utc_offset_minutes: int) -> datetime:
    """Returns the naive wall-clock time at the pool."""
    return instant.astimezone(UTC).replace(tzinfo=None) + timedelta(minutes=utc_offset_minutes)


def get_next_month(month: date) -> date:
    """`month` and the result are first days of a month."""
    return (month + timedelta(days=31)).replace(day=1)


def format_day(day: date) -> str:
    return f"{day:%b} {day.day}"


def format_clock_time(local_time: datetime, uses_24_hour_clock: bool) -> str:
    if uses_24_hour_clock:
        return f"{local_time:%H:%M}"
    return f"{local_time.hour % 12 or 12}:{local_time:%M} {'AM' if local_time.hour < 12 else 'PM'}"


def format_duration(duration_minutes: float) -> str:
    hours, minutes = divmod(math.ceil(duration_minutes), 60)
    if hours == 0:
        return format_count(minutes, "minute")
    hour_text = format_count(hours, "hour")
    return f"{hour_text} {format_count(minutes, 'minute')}" if minutes else hour_text
