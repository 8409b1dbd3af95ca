import re
from datetime import date

from clearwell.api.errors import ApiError
from clearwell.auth.models import User
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.logbook.display.options import DisplayOptions
from clearwell.logbook.pool_month import build_pool_month
from clearwell.logbook.queries import count_readings, load_pool_records
from clearwell.logbook.types import Logbook
from clearwell.properties.models import Property

MAX_READING_COUNT = 20_000
# Characters that iOS, Android or Windows refuse in a file name.
RESERVED_CHARACTERS = re.compile(r'[\\/:*?"<>|%#\x00-\x1f\x7f-\x9f]')
# Keeps a file name under the 255-byte limit of file systems, at up to 4 bytes a character.
MAX_NAME_LENGTH = 56


class LogbookTooLargeError(ApiError):
    def __init__(self, reading_count: int) -> None:
        message = f"The month has {reading_count} readings. The limit is {MAX_READING_COUNT}."
        super().__init__(422, "logbook_too_large", message)


def require_pro(user: User, property_row: Property) -> None:
    """Raises 403 unless `user` or the property's owner has Pro."""
    now = get_current_time()
    owner = db.session.get_one(User, property_row.owner_id)
    if not any(account.pro_until and account.pro_until > now for account in (user, owner)):
        raise ApiError(403, "pro_required", "The PDF needs Pro on the caller's or the owner's account.")


def build_logbook(property_row: Property, month: date) -> Logbook:
    """The server knows no phone's region, so a metric property gets A4 and the 24-hour clock."""
    reading_count = count_readings(property_row.id, month)
    if reading_count > MAX_READING_COUNT:
        raise LogbookTooLargeError(reading_count)
    is_metric = property_row.units == "metric"
    options = DisplayOptions(property_row.units, uses_24_hour_clock=is_metric)
    return Logbook(
        property_name=property_row.name,
        month=month,
        export_day=get_current_time().date(),
        paper_size="a4" if is_metric else "letter",
        pools=[
            build_pool_month(records, month, options) for records in load_pool_records(property_row.id, month)
        ],
    )


def get_file_name(logbook: Logbook) -> str:
    """Returns "Harbor Hotel 2027-03.pdf"."""
    safe_name = " ".join(RESERVED_CHARACTERS.sub(" ", logbook.property_name).split()).lstrip(". ")
    return f"{safe_name[:MAX_NAME_LENGTH].strip() or 'Logbook'} {logbook.month:%Y-%m}.pdf"
