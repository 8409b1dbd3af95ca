"""Records what the stores report, whichever order the reports arrive in."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from clearwell.api.errors import ApiError
from clearwell.auth.models import User
from clearwell.billing.entitlements import refresh_entitlement
from clearwell.billing.models import Subscription
from clearwell.billing.play_store import PlayStore
from clearwell.billing.purchases import Purchase, Renewal, StoreUnavailableError
from clearwell.context import get_current_time
from clearwell.database import acquire_advisory_lock, db

logger = logging.getLogger(__name__)

MIN_CHECK_INTERVAL = timedelta(minutes=5)
MAX_CHECK_INTERVAL = timedelta(days=1)


def record_purchase(purchase: Purchase, claimant: User | None = None) -> Subscription:
    """Stores `purchase` and updates the entitlements. Raises 409 if it is not `claimant`'s to claim."""
    subscription = _lock_subscription(purchase)
    owner_id = _find_owner_id(subscription, purchase)
    if claimant is not None and owner_id not in (None, claimant.id):
        raise ApiError(409, "purchase_of_other_account", "The purchase belongs to another account.")
    owner = claimant or (db.session.get(User, owner_id) if owner_id else None)
    replaced = _mark_replaced_subscription(purchase)
    affected_user_ids = {row.user_id for row in (subscription, replaced) if row}

    subscription = subscription or _build_subscription(purchase)
    subscription.user_id = owner.id if owner else None
    _merge_transaction(subscription, purchase)
    _merge_renewal(subscription, purchase)
    db.session.add(subscription)
    for user_id in sorted(filter(None, affected_user_ids | {subscription.user_id})):
        refresh_entitlement(user_id)
    return subscription


def record_play_purchase(play_store: PlayStore, token: str, claimant: User | None = None) -> None:
    """Fetches, records and acknowledges the purchase, and schedules its next check."""
    now = get_current_time()
    purchase = play_store.fetch_purchase(token, now)
    subscription = record_purchase(purchase, claimant)
    if purchase.needs_acknowledgement:
        subscription.next_check_at = now + MIN_CHECK_INTERVAL
        # Releases the locks of the user's properties, so that no push waits for Google.
        db.session.commit()
        try:
            play_store.acknowledge_purchase(purchase)
        except StoreUnavailableError as error:
            logger.warning("Acknowledgement is left to the worker: %s", error)
            return
    subscription.next_check_at = calculate_next_check(subscription, now)


def calculate_next_check(subscription: Subscription, now: datetime) -> datetime:
    """Returns a time that checks daily, then at the expiry, and then at doubling intervals."""
    return now + min(max(abs(subscription.expires_at - now), MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)


def _lock_subscription(purchase: Purchase) -> Subscription | None:
    acquire_advisory_lock(purchase.store_key)
    return db.session.get(Subscription, (purchase.store, purchase.store_key), populate_existing=True)


def _find_owner_id(subscription: Subscription | None, purchase: Purchase) -> UUID | None:
    if subscription is None:
        return purchase.account_id
    # Apple keeps `store_key` when the same Apple Account subscribes again for another of our users.
    is_later_purchase = purchase.purchased_at > subscription.purchased_at
    if is_later_purchase and purchase.account_id and db.session.get(User, purchase.account_id):
        return purchase.account_id
    return subscription.user_id


def _mark_replaced_subscription(purchase: Purchase) -> Subscription | None:
    if purchase.replaced_store_key is None:
        return None
    replaced = db.session.get(Subscription, (purchase.store, purchase.replaced_store_key))
    if replaced is not None:
        replaced.is_replaced = True
    return replaced


def _build_subscription(purchase: Purchase) -> Subscription:
    return Subscription(
        store=purchase.store,
        store_key=purchase.store_key,
        purchased_at=purchase.purchased_at,
        reported_at=purchase.reported_at,
        renewal_reported_at=_get_renewal_report_time(purchase),
    )


def _merge_transaction(subscription: Subscription, purchase: Purchase) -> None:
    """Ignores an earlier billing period, and an earlier report of this one, which could undo a refund."""
    if (purchase.purchased_at, purchase.reported_at) < (subscription.purchased_at, subscription.reported_at):
        return
    subscription.product_id = purchase.product_id
    subscription.purchased_at = purchase.purchased_at
    subscription.reported_at = purchase.reported_at
    subscription.expires_at = purchase.expires_at
    subscription.is_paid = purchase.is_paid
    subscription.is_test = purchase.is_test


def _merge_renewal(subscription: Subscription, purchase: Purchase) -> None:
    reported_at = _get_renewal_report_time(purchase)
    if reported_at >= subscription.renewal_reported_at:
        renewal = purchase.renewal or Renewal(will_renew=True)
        subscription.will_renew = renewal.will_renew
        subscription.grace_expires_at = renewal.grace_expires_at
        subscription.renewal_reported_at = reported_at


def _get_renewal_report_time(purchase: Purchase) -> datetime:
    """A bare transaction shows only that renewal was on when it was bought."""
    return purchase.reported_at if purchase.renewal else min(purchase.purchased_at, purchase.reported_at)
