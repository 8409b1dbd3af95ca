"""Derives a user's entitlement from the subscriptions, and copies it to the user and their properties."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from clearwell.auth.models import User
from clearwell.auth.schemas import Entitlement
from clearwell.billing.models import Subscription
from clearwell.billing.plans import SEATS_BY_PRODUCT_ID
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.notifications import notify_account_changed, notify_property_changed
from clearwell.properties.changes import assign_sequences, lock_property
from clearwell.properties.models import Property

FREE_ENTITLEMENT = Entitlement(pro_until=None, seat_limit=0, product_id=None, store=None, will_renew=False)


def has_pro(user: User) -> bool:
    return user.pro_until is not None and user.pro_until > get_current_time()


def refresh_entitlement(user_id: UUID) -> None:
    db.session.flush()
    user = db.session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        return
    now = get_current_time()
    subscriptions = db.session.scalars(select(Subscription).filter_by(user_id=user_id, is_replaced=False))
    entitlements = [_build_entitlement(subscription, now) for subscription in subscriptions]
    highest_entitlement = max(
        (entitlement for entitlement in entitlements if entitlement.pro_until),
        key=lambda entitlement: (entitlement.seat_limit, entitlement.pro_until),
        default=FREE_ENTITLEMENT,
    )
    apply_entitlement(user, highest_entitlement)


def apply_entitlement(user: User, entitlement: Entitlement) -> None:
    if entitlement == Entitlement.model_validate(user):
        return
    for name, value in entitlement:
        setattr(user, name, value)
    notify_account_changed(user.id)
    property_ids = db.session.scalars(select(Property.id).filter_by(owner_id=user.id).order_by(Property.id))
    for property_row in filter(None, map(lock_property, property_ids.all())):
        if property_row.seat_limit != entitlement.seat_limit:
            property_row.seat_limit = entitlement.seat_limit
            assign_sequences(property_row, [property_row])
        # Members share the owner's Pro, and receive it with their next sync.
        notify_property_changed(property_row.id)


def expire_entitlements() -> None:
    """Removes the seats of users whose Pro has expired, each in its own transaction."""
    is_outdated = (User.pro_until <= get_current_time()) & ((User.seat_limit > 0) | User.will_renew)
    for user_id in db.session.scalars(select(User.id).where(is_outdated)).all():
        refresh_entitlement(user_id)
        db.session.commit()


def _build_entitlement(subscription: Subscription, now: datetime) -> Entitlement:
    pro_until = subscription.expires_at
    if subscription.is_paid:
        pro_until = max(pro_until, subscription.grace_expires_at or pro_until)
    elif pro_until > now:
        return FREE_ENTITLEMENT
    is_active = pro_until > now
    return Entitlement(
        pro_until=pro_until,
        seat_limit=SEATS_BY_PRODUCT_ID[subscription.product_id] if is_active else 0,
        product_id=subscription.product_id,
        store=subscription.store,
        will_renew=is_active and subscription.will_renew,
    )
