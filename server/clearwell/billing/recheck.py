"""The worker's job that finds renewals and refunds on Google Play."""

import logging
from datetime import timedelta

from sqlalchemy import select

from clearwell.billing.models import Subscription
from clearwell.billing.purchases import InvalidReceiptError, StoreUnavailableError
from clearwell.billing.subscriptions import calculate_next_check, record_play_purchase
from clearwell.context import get_current_time, get_services
from clearwell.database import db

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=15)


def recheck_play_subscriptions() -> None:
    """Checks each due subscription in its own transaction. A failed check changes no entitlement."""
    play_store = get_services().play_store
    if play_store is None:
        return
    while subscription := _claim_due_subscription():
        try:
            record_play_purchase(play_store, subscription.store_key)
        except StoreUnavailableError as error:
            logger.warning("Recheck is postponed by %s: %s", RETRY_DELAY, error)
        except InvalidReceiptError as error:
            logger.warning("Recheck was refused: %s", error)
            now = get_current_time()
            is_expired = subscription.expires_at <= now
            subscription.next_check_at = None if is_expired else calculate_next_check(subscription, now)
        db.session.commit()


def _claim_due_subscription() -> Subscription | None:
    """Commits the retry time first, so that no lock is held while Google answers."""
    now = get_current_time()
    subscription = db.session.scalar(
        select(Subscription)
        .where(Subscription.next_check_at <= now, ~Subscription.is_replaced)
        .order_by(Subscription.next_check_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if subscription is not None:
        subscription.next_check_at = now + RETRY_DELAY
        db.session.commit()
    return subscription
