"""Builds the App Store's transactions and notifications at the time of the fake clock."""

from dev.server.app_store_signer import APP_ID, BUNDLE_ID, AppStoreSigner, build_transaction, to_epoch_ms


class FakeAppStore:
    def __init__(self, clock):
        self.clock = clock
        self.signer = AppStoreSigner()

    def buy_product(self, product_id, user_id, previous_transaction=None):
        transaction = build_transaction(product_id, user_id, self.clock.now)
        original_id = (previous_transaction or transaction)["originalTransactionId"]
        return transaction | {"originalTransactionId": original_id}

    def refund_transaction(self, transaction):
        return transaction | {"revocationDate": to_epoch_ms(self.clock.now)}

    def sign_payload(self, payload):
        return self.signer.sign_payload(payload | {"signedDate": to_epoch_ms(self.clock.now)})

    def sign_notification(self, transaction, renewal_info=None, **data_overrides):
        data = {
            "bundleId": BUNDLE_ID,
            "appAppleId": APP_ID,
            "environment": "Production",
            "signedTransactionInfo": self.sign_payload(transaction),
            "signedRenewalInfo": self.sign_payload({"autoRenewStatus": 1} | (renewal_info or {})),
        }
        return self.sign_payload({"notificationType": "ANY", "version": "2.0", "data": data | data_overrides})
