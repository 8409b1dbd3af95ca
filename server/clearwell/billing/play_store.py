"""Reads and acknowledges subscriptions through the Google Play Developer API."""

from collections.abc import Mapping
from datetime import datetime
from functools import partial
from urllib.parse import quote
from uuid import UUID

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import AliasPath, AwareDatetime, Field, ValidationError

from clearwell.billing.plans import SEATS_BY_PRODUCT_ID
from clearwell.billing.purchases import (
    InvalidReceiptError,
    Purchase,
    Renewal,
    StorePayload,
    StoreUnavailableError,
)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# A verification makes up to three calls, and the app waits 15 s for it.
TIMEOUT_SECONDS = 4
# 400 is a malformed token or one of another app, and 410 one that expired over 60 days ago.
# 404 is not here, because a new token can be unknown for a moment.
INVALID_TOKEN_STATUSES = {400, 410}
# A cancelled subscription stays paid until it expires.
PAID_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


class _LineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    will_renew: bool = Field(False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled"))


class _Subscription(StorePayload):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[_LineItem] = Field(min_length=1)
    start_time: AwareDatetime | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None
    account_id: UUID | None = Field(
        None, validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId")
    )


class PlayStore:
    def __init__(self, service_account_info: Mapping[str, str], package_name: str) -> None:
        self._credentials = Credentials.from_service_account_info(service_account_info, scopes=[SCOPE])
        self._purchases_url = f"{API_URL}/{package_name}/purchases"

    def fetch_purchase(self, token: str, now: datetime) -> Purchase:
        response = self._send_request("GET", f"subscriptionsv2/tokens/{quote(token, safe='')}")
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play answered {response.status_code} for the token")
        _require_success(response)
        try:
            subscription = _Subscription.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError(f"Google Play sent an unexpected document: {error}") from error
        return _build_purchase(token, subscription, now)

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        path = f"subscriptions/{purchase.product_id}/tokens/{quote(purchase.store_key, safe='')}"
        _require_success(self._send_request("POST", f"{path}:acknowledge"))

    def _send_request(self, method: str, path: str) -> requests.Response:
        try:
            if not self._credentials.valid:
                self._credentials.refresh(partial(Request(), timeout=TIMEOUT_SECONDS))
            return requests.request(
                method,
                f"{self._purchases_url}/{path}",
                headers={"Authorization": f"Bearer {self._credentials.token}"},
                timeout=TIMEOUT_SECONDS,
            )
        except (GoogleAuthError, requests.RequestException) as error:
            # The message of a connection error contains the URL, and so the purchase token.
            raise StoreUnavailableError(f"Google Play request failed: {type(error).__name__}") from error


def _require_success(response: requests.Response) -> None:
    if not response.ok:
        raise StoreUnavailableError(f"Google Play answered {response.status_code}")


def _build_purchase(token: str, subscription: _Subscription, now: datetime) -> Purchase:
    # A deferred change of plan adds an item that has no order until it starts.
    item = max(
        subscription.line_items,
        key=lambda item: (item.latest_successful_order_id is not None, item.expiry_time or now),
    )
    if item.product_id not in SEATS_BY_PRODUCT_ID:
        raise InvalidReceiptError(f"productId {item.product_id!r} is unknown")
    is_paid = subscription.subscription_state in PAID_STATES
    is_unacknowledged = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    return Purchase(
        store="google",
        store_key=token,
        product_id=item.product_id,
        account_id=subscription.account_id,
        purchased_at=subscription.start_time or now,
        reported_at=now,
        expires_at=item.expiry_time or now,
        is_paid=is_paid,
        is_test=subscription.test_purchase is not None,
        renewal=Renewal(will_renew=any(item.will_renew for item in subscription.line_items)),
        replaced_store_key=subscription.linked_purchase_token if is_paid else None,
        needs_acknowledgement=is_paid and is_unacknowledged,
    )
