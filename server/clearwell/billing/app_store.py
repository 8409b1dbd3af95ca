"""Turns the App Store's signed transactions and notifications into purchases."""

from dataclasses import dataclass, replace
from typing import Literal
from uuid import UUID

from cryptography import x509
from pydantic import AwareDatetime

from clearwell.billing.apple_jws import SignedPayload, verify_jws
from clearwell.billing.plans import SEATS_BY_PRODUCT_ID
from clearwell.billing.purchases import InvalidReceiptError, Purchase, Renewal, StorePayload

# App Review buys in the sandbox against the production server.
Environment = Literal["Production", "Sandbox"]


class _Transaction(SignedPayload):
    bundle_id: str
    environment: Environment
    product_id: str
    original_transaction_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    is_upgraded: bool = False
    app_account_token: UUID | None = None


class _RenewalInfo(SignedPayload):
    auto_renew_status: int
    grace_period_expires_date: AwareDatetime | None = None


class _NotificationData(StorePayload):
    bundle_id: str
    environment: Environment
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class _Notification(SignedPayload):
    data: _NotificationData | None = None


@dataclass(frozen=True)
class AppStore:
    root_certificate: x509.Certificate
    bundle_id: str
    app_id: int

    def verify_transaction(self, signed_transaction: str) -> Purchase:
        transaction = verify_jws(signed_transaction, self.root_certificate, _Transaction)
        if transaction.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"bundleId {transaction.bundle_id!r} is not {self.bundle_id!r}")
        if transaction.product_id not in SEATS_BY_PRODUCT_ID:
            raise InvalidReceiptError(f"productId {transaction.product_id!r} is unknown")
        return Purchase(
            store="apple",
            store_key=transaction.original_transaction_id,
            product_id=transaction.product_id,
            account_id=transaction.app_account_token,
            purchased_at=transaction.purchase_date,
            reported_at=transaction.signed_date,
            expires_at=transaction.expires_date,
            is_paid=transaction.revocation_date is None and not transaction.is_upgraded,
            is_test=transaction.environment == "Sandbox",
            renewal=None,
        )

    def verify_notification(self, signed_payload: str) -> Purchase | None:
        """Returns None for a notification without a transaction, such as `TEST`.

        The notification's type is ignored: its transaction and renewal info carry the whole state.
        """
        notification = verify_jws(signed_payload, self.root_certificate, _Notification)
        data = notification.data
        if data is None or data.signed_transaction_info is None:
            return None
        if data.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"data.bundleId {data.bundle_id!r} is not {self.bundle_id!r}")
        if data.environment == "Production" and data.app_apple_id != self.app_id:
            raise InvalidReceiptError(f"data.appAppleId {data.app_apple_id} is not {self.app_id}")
        purchase = self.verify_transaction(data.signed_transaction_info)
        renewal = self._verify_renewal(data.signed_renewal_info) if data.signed_renewal_info else None
        return replace(purchase, reported_at=notification.signed_date, renewal=renewal)

    def _verify_renewal(self, signed_renewal_info: str) -> Renewal:
        info = verify_jws(signed_renewal_info, self.root_certificate, _RenewalInfo)
        return Renewal(info.auto_renew_status == 1, info.grace_period_expires_date)
