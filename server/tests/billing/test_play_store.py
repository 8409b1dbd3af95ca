from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qs
from uuid import uuid4

import jwt
import pytest
import requests

from clearwell.billing.purchases import InvalidReceiptError, StoreUnavailableError
from tests.fakes.google_play import TOKEN_URL, build_line_item, build_subscription

NOW = datetime(2027, 3, 14, 9, 40, tzinfo=UTC)
PRODUCT_ID = "app.clearwell.pro.seats5"
SUBSCRIPTION = build_subscription(PRODUCT_ID, uuid4(), NOW)


def test_request_is_authorized_by_the_service_account(google_play):
    google_play.set_response("token", json=SUBSCRIPTION)

    google_play.store.fetch_purchase("token", NOW)

    token_call, api_call = google_play.http_mock.calls
    assertion = parse_qs(token_call.request.body.decode())["assertion"][0]
    claims = jwt.decode(assertion, options={"verify_signature": False})
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
    assert api_call.request.headers["Authorization"] == "Bearer access-token"


def test_token_is_one_path_segment(google_play):
    google_play.set_response("a%2Fb%3Fc", json=SUBSCRIPTION)

    assert google_play.store.fetch_purchase("a/b?c", NOW).store_key == "a/b?c"


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("ACTIVE", True),
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("PENDING", False),
        ("PAUSED", False),
        ("ON_HOLD", False),
        ("EXPIRED", False),
        ("PENDING_PURCHASE_CANCELED", False),
        ("UNSPECIFIED", False),
    ],
)
def test_state_decides_whether_the_purchase_is_paid(google_play, state, expected):
    google_play.set_response("token", json=build_subscription(PRODUCT_ID, uuid4(), NOW, state))

    assert google_play.store.fetch_purchase("token", NOW).is_paid is expected


def test_deferred_downgrade_keeps_the_owned_product(google_play):
    deferred_item = {"productId": "app.clearwell.pro", "autoRenewingPlan": {"autoRenewEnabled": True}}
    owned_item = build_line_item(PRODUCT_ID, NOW + timedelta(days=9), will_renew=False)
    google_play.set_response("token", json=SUBSCRIPTION | {"lineItems": [deferred_item, owned_item]})

    purchase = google_play.store.fetch_purchase("token", NOW)

    assert (purchase.product_id, purchase.expires_at) == (PRODUCT_ID, NOW + timedelta(days=9))
    assert purchase.renewal.will_renew


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        ({"status": 400}, InvalidReceiptError),
        ({"status": 410}, InvalidReceiptError),
        ({"json": build_subscription("app.clearwell.coins", uuid4(), NOW)}, InvalidReceiptError),
        ({"status": 401}, StoreUnavailableError),
        ({"status": 404}, StoreUnavailableError),
        ({"status": 503}, StoreUnavailableError),
        ({"body": "<html>"}, StoreUnavailableError),
        ({"body": requests.Timeout()}, StoreUnavailableError),
    ],
)
def test_failure_is_classified_as_final_or_retryable(google_play, response, expected_error):
    google_play.set_response("token", **response)

    with pytest.raises(expected_error):
        google_play.store.fetch_purchase("token", NOW)


def test_refused_service_account_is_retryable(google_play):
    google_play.http_mock.replace("POST", TOKEN_URL, status=400, json={"error": "invalid_grant"})

    with pytest.raises(StoreUnavailableError):
        google_play.store.fetch_purchase("token", NOW)
