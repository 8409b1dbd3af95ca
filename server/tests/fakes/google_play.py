"""Google's token endpoint and Play Developer API, as `responses` mocks."""

from datetime import timedelta
from functools import cache

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from clearwell.billing.play_store import PlayStore

TOKEN_URL = "https://oauth2.googleapis.com/token"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3/applications/app.clearwell/purchases"
)


@cache
def build_service_account_info():
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    return {
        "client_email": "billing@example.com",
        "private_key": key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode(),
        "token_uri": TOKEN_URL,
    }


def build_line_item(product_id, expires_at, will_renew=True):
    return {
        "productId": product_id,
        "expiryTime": expires_at.strftime("%Y-%m-%dT%H:%M:%S.%f123Z"),
        "latestSuccessfulOrderId": "GPA.3301-0000-0000-00001",
        "autoRenewingPlan": {"autoRenewEnabled": True} if will_renew else {},
    }


def build_subscription(product_id, user_id, started_at, state="ACTIVE"):
    return {
        "kind": "androidpublisher#subscriptionPurchaseV2",
        "startTime": started_at.isoformat(),
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user_id)},
        "lineItems": [build_line_item(product_id, started_at + timedelta(days=30))],
    }


class FakeGooglePlay:
    def __init__(self, http_mock):
        self.http_mock = http_mock
        self.store = PlayStore(build_service_account_info(), "app.clearwell")
        http_mock.post(TOKEN_URL, json={"access_token": "access-token", "expires_in": 3600})

    def set_response(self, token, **response):
        return self.http_mock.upsert("GET", f"{PURCHASES_URL}/subscriptionsv2/tokens/{token}", **response)

    def expect_acknowledgement(self, product_id, token, status=200):
        url = f"{PURCHASES_URL}/subscriptions/{product_id}/tokens/{token}:acknowledge"
        return self.http_mock.upsert("POST", url, status=status)
