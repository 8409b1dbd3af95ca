"""Builds the `Logbook` of a property and a month, within the size limits."""

import re
from datetime import date

from clearwell.api.errors import ApiError
from clearwell.context import get_current_time
from clearwell.logbook.display.options import DisplayOptions
from clearwell.logbook.pool_month import build_pool_month
from clearwell.logbook.queries import count_records, list_pools, load_pool_records
from clearwell.logbook.types import Logbook
from clearwell.properties.models import Property

MAX_POOL_COUNT = 200
MAX_RECORD_COUNT = 20_000
# Characters that iOS, Android or Windows refuse in a file name.
RESERVED_CHARACTERS = re.compile(r'[\\/:*?"<>|%#\x00-\x1f\x7f-\x9f]')
# Keeps a file name under the 255-byte limit of file systems, at up to 4 bytes a character.
MAX_NAME_LENGTH = 56


class LogbookTooLargeError(ApiError):
    def __init__(self, pool_count: int, record_count: int) -> None:
        message = (
            f"The month has {pool_count} pools and {record_count} records. "
            f"The limits are {MAX_POOL_COUNT} and {MAX_RECORD_COUNT}."
        )
        super().__init__(422, "logbook_too_large", message)


def build_logbook(property_row: Property, month: date) -> Logbook:
    """The server knows no phone's region, so a metric property gets A4 and the 24-hour clock."""
    pools = list_pools(property_row.id)
    record_count = count_records(pools, month)
    if len(pools) > MAX_POOL_COUNT or record_count > MAX_RECORD_COUNT:
        raise LogbookTooLargeError(len(pools), record_count)
    is_metric = property_row.units == "metric"
    options = DisplayOptions(property_row.units, uses_24_hour_clock=is_metric)
    return Logbook(
        property_name=property_row.name,
        month=month,
        export_day=get_current_time().date(),
        paper_size="a4" if is_metric else "letter",
        pools=[build_pool_month(load_pool_records(pool, month), month, options) for pool in pools],
    )


def get_file_name(logbook: Logbook) -> str:
    """Returns "Harbor Hotel 2027-03.pdf"."""
    safe_name = " ".join(RESERVED_CHARACTERS.sub(" ", logbook.property_name).split()).lstrip(". ")
    return f"{safe_name[:MAX_NAME_LENGTH].strip() or 'Logbook'} {logbook.month:%Y-%m}.pdf"
