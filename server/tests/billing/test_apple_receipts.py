from dataclasses import replace
from uuid import uuid4

import pytest

from clearwell.account.deletion import delete_account
from clearwell.billing.entitlements import expire_entitlements
from dev.server.app_store_signer import AppStoreSigner
from tests.support.accounts import create_client, create_user
from tests.support.billing import NO_ENTITLEMENT, SEATS_5, SEATS_25, get_entitlement, post_receipt
from tests.support.errors import get_error
from tests.support.records import format_time


@pytest.fixture
def transaction(apple, owner):
    return apple.buy_product(SEATS_5, owner.id)


@pytest.fixture
def verify_transaction(apple, owner_client):
    return lambda transaction, client=owner_client: post_receipt(
        client, "apple", apple.sign_payload(transaction)
    )


def test_receipt_grants_the_signed_product(verify_transaction, transaction):
    assert verify_transaction(transaction).json == {
        "proUntil": format_time(days=30),
        "seatLimit": 5,
        "productId": SEATS_5,
        "store": "apple",
        "willRenew": True,
    }


def test_members_pull_the_new_seat_limit(verify_transaction, transaction, editor_client, property_id):
    cursor = editor_client.pull_page(property_id)["nextSince"]

    verify_transaction(transaction)

    assert editor_client.pull_page(property_id, cursor)["records"]["properties"][0]["seatLimit"] == 5
    assert editor_client.get_status()["properties"][0]["ownerProUntil"] == format_time(days=30)


def test_repeated_receipt_changes_nothing(verify_transaction, transaction, owner_client, property_id):
    verify_transaction(transaction)
    status = owner_client.get_status()

    assert verify_transaction(transaction).status_code == 200
    assert owner_client.get_status() == status


def test_change_of_plan_replaces_the_earlier_one(verify_transaction, apple, owner, clock):
    first = apple.buy_product(SEATS_25, owner.id)
    verify_transaction(first)
    clock.advance_time(days=1)

    assert verify_transaction(apple.buy_product(SEATS_5, owner.id, first)).json["seatLimit"] == 5


def test_seats_are_removed_when_pro_expires(
    verify_transaction, transaction, owner_client, property_id, clock
):
    verify_transaction(transaction)
    clock.advance_time(days=30)

    expire_entitlements()

    entitlement = get_entitlement(owner_client)
    assert (entitlement["seatLimit"], entitlement["proUntil"]) == (0, format_time(days=30))
    assert owner_client.pull_page(property_id)["records"]["properties"][0]["seatLimit"] == 0


def test_forged_receipt_grants_nothing(owner_client, transaction):
    response = post_receipt(owner_client, "apple", AppStoreSigner("Untrusted").sign_payload(transaction))

    assert get_error(response) == (422, "invalid_receipt")
    assert get_entitlement(owner_client) == NO_ENTITLEMENT


def test_receipt_of_another_app_grants_nothing(verify_transaction, transaction, owner_client):
    response = verify_transaction(transaction | {"bundleId": "com.example.other"})

    assert get_error(response) == (422, "invalid_receipt")
    assert get_entitlement(owner_client) == NO_ENTITLEMENT


def test_expired_receipt_grants_nothing(verify_transaction, transaction, clock):
    clock.advance_time(days=31)

    entitlement = verify_transaction(transaction).json

    assert (entitlement["proUntil"], entitlement["seatLimit"]) == (format_time(days=30), 0)


def test_refunded_receipt_grants_nothing(verify_transaction, transaction, apple):
    assert verify_transaction(apple.refund_transaction(transaction)).json == NO_ENTITLEMENT


def test_upgraded_receipt_grants_nothing(verify_transaction, transaction):
    assert verify_transaction(transaction | {"isUpgraded": True}).json == NO_ENTITLEMENT


def test_replayed_receipt_does_not_undo_a_refund(verify_transaction, transaction, apple, owner_client, clock):
    original_token = apple.sign_payload(transaction)
    clock.advance_time(days=1)
    verify_transaction(apple.refund_transaction(transaction))

    assert post_receipt(owner_client, "apple", original_token).json == NO_ENTITLEMENT


def test_receipt_signed_for_another_account_grants_nothing(verify_transaction, apple, owner_client):
    response = verify_transaction(apple.buy_product(SEATS_5, uuid4()))

    assert get_error(response) == (409, "purchase_of_other_account")
    assert get_entitlement(owner_client) == NO_ENTITLEMENT


def test_receipt_without_an_account_belongs_to_its_first_claimant(
    verify_transaction, transaction, non_member_client
):
    del transaction["appAccountToken"]
    assert verify_transaction(transaction).json["seatLimit"] == 5

    response = verify_transaction(transaction, non_member_client)

    assert get_error(response) == (409, "purchase_of_other_account")
    assert get_entitlement(non_member_client) == NO_ENTITLEMENT


def test_later_purchase_for_another_account_moves_the_subscription(
    verify_transaction, transaction, apple, owner_client, clock
):
    verify_transaction(transaction)
    clock.advance_time(days=1)
    buyer = create_user("buyer@example.com")

    response = verify_transaction(apple.buy_product(SEATS_25, buyer.id, transaction), create_client(buyer))

    assert response.json["seatLimit"] == 25
    assert get_entitlement(owner_client) == NO_ENTITLEMENT


def test_purchase_of_a_deleted_account_can_be_restored(
    verify_transaction, transaction, owner, non_member_client
):
    verify_transaction(transaction)
    delete_account(owner)

    assert verify_transaction(transaction, non_member_client).json["seatLimit"] == 5


def test_refused_receipts_count_toward_the_rate_limit(owner_client):
    statuses = [post_receipt(owner_client, "apple", "forged").status_code for _ in range(61)]

    assert statuses == [422] * 60 + [429]


class TestWithoutStoreCredentials:
    @pytest.fixture
    def services(self, services):
        return replace(services, app_store=None, play_store=None)

    @pytest.mark.parametrize("store", ["apple", "google"])
    def test_receipt_is_refused(self, owner_client, apple, transaction, store):
        response = post_receipt(owner_client, store, apple.sign_payload(transaction))

        assert get_error(response) == (503, "store_not_configured")
        assert get_entitlement(owner_client) == NO_ENTITLEMENT
