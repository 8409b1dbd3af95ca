"""Verifies what the app and Apple send to the API."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import TypeVar

from clearwell.api.errors import ApiError
from clearwell.auth.models import User
from clearwell.billing.purchases import InvalidReceiptError, StoreUnavailableError
from clearwell.billing.schemas import ReceiptRequest
from clearwell.billing.subscriptions import record_play_purchase, record_purchase
from clearwell.context import get_services
from clearwell.database import db
from clearwell.rate_limits.enforcement import enforce_rate_limits
from clearwell.rate_limits.limiter import RateLimit

logger = logging.getLogger(__name__)

VERIFICATIONS_PER_USER = RateLimit("receipt-verifications", 60, timedelta(hours=1))

StoreT = TypeVar("StoreT")


def claim_receipt(user: User, receipt: ReceiptRequest) -> None:
    enforce_rate_limits(str(user.id), VERIFICATIONS_PER_USER)
    # A refused receipt must count too, because it uses up the quota of Google's API.
    db.session.commit()
    with _translate_store_errors():
        if receipt.store == "apple":
            record_purchase(_require_store(get_services().app_store).verify_transaction(receipt.token), user)
        else:
            record_play_purchase(_require_store(get_services().play_store), receipt.token, user)


def apply_apple_notification(signed_payload: str) -> None:
    """A repeated or late notification has no effect, so none is tracked by its id."""
    with _translate_store_errors():
        purchase = _require_store(get_services().app_store).verify_notification(signed_payload)
    if purchase is not None:
        record_purchase(purchase)


def _require_store(store: StoreT | None) -> StoreT:
    if store is None:
        raise ApiError(503, "store_not_configured", "The server has no credentials for this store.")
    return store


@contextmanager
def _translate_store_errors() -> Iterator[None]:
    try:
        yield
    except InvalidReceiptError as error:
        logger.info("Receipt refused: %r", error)
        raise ApiError(422, "invalid_receipt", "The receipt is not a purchase of this app.") from error
    except StoreUnavailableError as error:
        logger.warning("Store unavailable: %s", error)
        raise ApiError(503, "store_unavailable", "The store did not answer. Retry later.") from error
