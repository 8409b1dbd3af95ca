from flask import Blueprint

from clearwell.api.route import route
from clearwell.auth.models import User
from clearwell.auth.schemas import Entitlement
from clearwell.billing.receipts import apply_apple_notification, claim_receipt
from clearwell.billing.schemas import AppleNotificationRequest, ReceiptRequest

blueprint = Blueprint("billing", __name__, url_prefix="/billing")


@route(blueprint, "POST", "/verify")
def verify_receipt(user: User, body: ReceiptRequest) -> Entitlement:
    """Records a purchase. An expired or refunded one is recorded too, and grants nothing.

    Final: 409 `purchase_of_other_account`, 422 `invalid_receipt`.
    Worth a retry: 429, 503 `store_unavailable` or `store_not_configured`.
    """
    claim_receipt(user, body)
    return Entitlement.model_validate(user)


@route(blueprint, "POST", "/apple/notifications", is_anonymous=True)
def receive_apple_notification(body: AppleNotificationRequest) -> None:
    """App Store Server Notifications, version 2. 422 `invalid_receipt`; 503 `store_not_configured`."""
    apply_apple_notification(body.signed_payload)
