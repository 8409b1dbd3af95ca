from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def normalize_instant(instant: datetime) -> datetime:
    """Returns `instant` in UTC, truncated to milliseconds, which is the resolution of the wire format."""
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)
