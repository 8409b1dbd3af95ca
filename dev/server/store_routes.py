"""The stand-in store, where the browser preview buys its subscriptions."""

from uuid import UUID

from flask import Blueprint

from clearwell.api.route import route
from clearwell.api.schema import Schema
from clearwell.billing.schemas import ReceiptRequest
from clearwell.context import get_current_time
from dev.server.app_store_signer import AppStoreSigner, build_transaction

SIGNER = AppStoreSigner()

blueprint = Blueprint("dev_store", __name__, url_prefix="/dev/store")


class PurchaseRequest(Schema):
    product_id: str
    user_id: UUID


class Receipt(ReceiptRequest):
    transaction_id: str


@route(blueprint, "POST", "/purchases", is_anonymous=True)
def create_purchase(body: PurchaseRequest) -> Receipt:
    """Signs a purchase of 30 days. A user's purchases form one subscription, so each replaces the last."""
    transaction = build_transaction(body.product_id, body.user_id, get_current_time())
    return Receipt(
        store="apple",
        product_id=body.product_id,
        token=SIGNER.sign_payload(transaction | {"originalTransactionId": str(body.user_id.int)}),
        transaction_id=str(transaction["transactionId"]),
    )
