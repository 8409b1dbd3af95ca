from datetime import timedelta

from clearwell.auth.models import User
from clearwell.auth.schemas import Entitlement
from clearwell.billing.entitlements import apply_entitlement
from clearwell.billing.plans import SEATS_BY_PRODUCT_ID
from clearwell.context import get_current_time


def grant_product(user: User, product_id: str | None) -> None:
    """Gives `user` a year of `product_id` without a purchase. None makes Pro expire."""
    entitlement = Entitlement(
        pro_until=get_current_time() + timedelta(days=365 if product_id else -1),
        seat_limit=SEATS_BY_PRODUCT_ID[product_id] if product_id else 0,
        product_id=product_id or user.product_id,
        store="apple",
        will_renew=product_id is not None,
    )
    apply_entitlement(user, entitlement)
