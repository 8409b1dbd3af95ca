from datetime import date, timedelta
from io import BytesIO
from typing import Annotated
from uuid import UUID

from flask import Blueprint, Response, send_file
from pydantic import Field

from clearwell.api.errors import ApiError
from clearwell.api.route import route
from clearwell.auth.models import User
from clearwell.billing.entitlements import has_pro
from clearwell.database import db
from clearwell.logbook.builder import build_logbook, get_file_name
from clearwell.logbook.pdf.document import render_pdf
from clearwell.properties.access import load_property
from clearwell.properties.models import Property
from clearwell.rate_limits.enforcement import enforce_rate_limits
from clearwell.rate_limits.limiter import RateLimit

PDF_MEDIA_TYPE = "application/pdf"
DOWNLOAD_LIMIT = RateLimit("logbook-download", 120, timedelta(hours=1))

Month = Annotated[str, Field(pattern=r"^(19|2[0-9])[0-9]{2}-(0[1-9]|1[0-2])$")]

blueprint = Blueprint("logbook", __name__)


@route(blueprint, "GET", "/properties/<property_id>/logbooks/<month>", media_type=PDF_MEDIA_TYPE)
def get_logbook_pdf(user: User, property_id: UUID, month: Month) -> Response:
    """Returns the PDF of `month` (`YYYY-MM`) to a member. 403 `pro_required`; 422 `logbook_too_large`."""
    property_row = load_property(property_id, user)
    _require_pro(user, property_row)
    enforce_rate_limits(str(user.id), DOWNLOAD_LIMIT)
    logbook = build_logbook(property_row, date.fromisoformat(f"{month}-01"))
    response = send_file(BytesIO(render_pdf(logbook)), PDF_MEDIA_TYPE, download_name=get_file_name(logbook))
    response.headers["Cache-Control"] = "no-store"
    return response


def _require_pro(user: User, property_row: Property) -> None:
    """Raises 403 unless `user` or the property's owner has Pro."""
    if not has_pro(user) and not has_pro(db.session.get_one(User, property_row.owner_id)):
        raise ApiError(403, "pro_required", "The PDF needs Pro on the caller's or the owner's account.")
