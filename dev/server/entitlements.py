from datetime import timedelta

from sqlalchemy import select

from clearwell.auth.models import User
from clearwell.billing.plans import SEATS_BY_PRODUCT_ID
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.notifications import notify_account_changed
from clearwell.properties.changes import stamp_rows
from clearwell.properties.models import Property


def grant_product(user: User, product_id: str | None) -> None:
    """Gives `user` a year of `product_id` without a purchase. None makes Pro expire."""
    user.pro_until = get_current_time() + timedelta(days=365 if product_id else -1)
    user.seat_limit = SEATS_BY_PRODUCT_ID[product_id] if product_id else 0
    user.product_id = product_id or user.product_id
    user.store = "apple"
    user.will_renew = product_id is not None
    for property_row in db.session.scalars(
        select(Property).filter_by(owner_id=user.id).with_for_update()
    ).all():
        property_row.seat_limit = user.seat_limit
        stamp_rows(property_row, [property_row])
    notify_account_changed(user.id)
