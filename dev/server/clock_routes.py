"""Lets a test move the server's clock past the retention period of deleted records."""

from datetime import datetime, timedelta
from typing import cast

from flask import Blueprint

from clearwell.api.route import route
from clearwell.clock import SystemClock
from clearwell.context import get_services
from clearwell.sync.purge import RETENTION_PERIOD, purge_deleted_records

blueprint = Blueprint("dev_clock", __name__, url_prefix="/dev")


class AdjustableClock(SystemClock):
    offset = timedelta()

    def get_current_time(self) -> datetime:
        return super().get_current_time() + self.offset


@route(blueprint, "POST", "/purge", is_anonymous=True)
def advance_clock_and_purge() -> None:
    """Moves the clock ahead by the retention period and one day, until a restart, and runs the purge."""
    cast(AdjustableClock, get_services().clock).offset += RETENTION_PERIOD + timedelta(days=1)
    purge_deleted_records()
