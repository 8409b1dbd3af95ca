from datetime import timedelta
from uuid import uuid4

import pytest

from dev.server.app_store_signer import AppStoreSigner, to_epoch_ms
from tests.support.billing import NO_ENTITLEMENT, SEATS_5, get_entitlement, post_receipt
from tests.support.errors import get_error
from tests.support.records import format_time


@pytest.fixture
def post_notification(client):
    return lambda payload: client.post("/billing/apple/notifications", json={"signedPayload": payload})


@pytest.fixture
def transaction(apple, owner, owner_client, clock):
    """A purchase that the app verified a day ago."""
    transaction = apple.buy_product(SEATS_5, owner.id)
    post_receipt(owner_client, "apple", apple.sign_payload(transaction))
    clock.advance_time(days=1)
    return transaction


def test_purchase_is_granted_before_the_app_reports_it(post_notification, apple, owner, owner_client):
    response = post_notification(apple.sign_notification(apple.buy_product(SEATS_5, owner.id)))

    assert response.status_code == 204
    assert get_entitlement(owner_client)["seatLimit"] == 5


def test_renewal_extends_pro(post_notification, apple, transaction, owner, owner_client, clock):
    clock.advance_time(days=29)

    post_notification(apple.sign_notification(apple.buy_product(SEATS_5, owner.id, transaction)))

    assert get_entitlement(owner_client)["proUntil"] == format_time(days=60)


def test_refund_ends_pro(post_notification, apple, transaction, owner_client):
    post_notification(apple.sign_notification(apple.refund_transaction(transaction)))

    assert get_entitlement(owner_client) == NO_ENTITLEMENT


def test_late_notification_does_not_undo_a_refund(post_notification, apple, transaction, owner_client, clock):
    late_notification = apple.sign_notification(transaction)
    clock.advance_time(hours=1)
    post_notification(apple.sign_notification(apple.refund_transaction(transaction)))

    assert post_notification(late_notification).status_code == 204
    assert get_entitlement(owner_client) == NO_ENTITLEMENT


def test_refund_of_an_earlier_period_keeps_the_current_one(
    post_notification, apple, transaction, owner, owner_client, clock
):
    post_notification(apple.sign_notification(apple.buy_product(SEATS_5, owner.id, transaction)))
    clock.advance_time(days=1)

    post_notification(apple.sign_notification(apple.refund_transaction(transaction)))

    assert get_entitlement(owner_client)["proUntil"] == format_time(days=31)


def test_cancellation_survives_a_later_receipt(post_notification, apple, transaction, owner_client, clock):
    post_notification(apple.sign_notification(transaction, {"autoRenewStatus": 0}))
    clock.advance_time(days=1)

    entitlement = post_receipt(owner_client, "apple", apple.sign_payload(transaction)).json

    assert (entitlement["willRenew"], entitlement["proUntil"]) == (False, format_time(days=30))


def test_grace_period_extends_pro(post_notification, apple, transaction, owner_client, clock):
    clock.advance_time(days=29)
    renewal_info = {"gracePeriodExpiresDate": to_epoch_ms(clock.now + timedelta(days=16))}

    post_notification(apple.sign_notification(transaction, renewal_info))

    assert get_entitlement(owner_client)["proUntil"] == format_time(days=46)


def test_notification_without_a_transaction_is_accepted(post_notification, apple):
    assert post_notification(apple.sign_payload({"notificationType": "TEST"})).status_code == 204


def test_notification_for_an_unknown_account_is_accepted(post_notification, apple):
    assert post_notification(apple.sign_notification(apple.buy_product(SEATS_5, uuid4()))).status_code == 204


@pytest.mark.parametrize("data_overrides", [{"bundleId": "com.example.other"}, {"appAppleId": 1}])
def test_notification_of_another_app_is_refused(post_notification, apple, transaction, data_overrides):
    response = post_notification(apple.sign_notification(transaction, **data_overrides))

    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize("field", ["signedTransactionInfo", "signedRenewalInfo"])
def test_notification_with_a_forged_part_is_refused(post_notification, apple, transaction, field):
    forged_part = AppStoreSigner("Untrusted").sign_payload(transaction | {"autoRenewStatus": 1})

    response = post_notification(apple.sign_notification(transaction, **{field: forged_part}))

    assert get_error(response) == (422, "invalid_receipt")
