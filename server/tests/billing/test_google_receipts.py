from uuid import uuid4

import pytest
from sqlalchemy import select

from clearwell.billing.recheck import recheck_play_subscriptions
from clearwell.database import db
from clearwell.properties.models import Property
from tests.fakes.google_play import build_subscription
from tests.support.billing import NO_ENTITLEMENT, PRO, SEATS_5, get_entitlement, post_receipt
from tests.support.errors import get_error
from tests.support.records import format_time

UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}


@pytest.fixture
def publish_subscription(google_play, owner, clock):
    """Makes Google report a subscription of the owner that started now."""

    def set_subscription(state="ACTIVE", token="token", product_id=SEATS_5, **overrides):
        subscription = build_subscription(product_id, owner.id, clock.now, state)
        return google_play.set_response(token, json=subscription | overrides)

    return set_subscription


@pytest.fixture
def verified_subscription(publish_subscription, owner_client):
    publish_subscription()
    post_receipt(owner_client, "google", "token")


def test_purchase_is_granted_and_acknowledged(publish_subscription, google_play, owner_client):
    publish_subscription(**UNACKNOWLEDGED)
    acknowledgement = google_play.expect_acknowledgement(SEATS_5, "token")

    entitlement = post_receipt(owner_client, "google", "token").json

    assert (entitlement["seatLimit"], entitlement["proUntil"]) == (5, format_time(days=30))
    assert acknowledgement.call_count == 1


def test_no_property_is_locked_while_google_acknowledges(
    publish_subscription, google_play, owner_client, property_id, monkeypatch
):
    publish_subscription(**UNACKNOWLEDGED)
    unlocked_seat_limits = []

    def read_unlocked_properties(_purchase):
        with db.engine.begin() as connection:
            statement = select(Property.seat_limit).with_for_update(skip_locked=True)
            unlocked_seat_limits.extend(connection.scalars(statement))

    monkeypatch.setattr(google_play.store, "acknowledge_purchase", read_unlocked_properties)

    post_receipt(owner_client, "google", "token")

    assert unlocked_seat_limits == [5]


def test_pending_purchase_is_neither_granted_nor_acknowledged(
    publish_subscription, google_play, owner_client
):
    publish_subscription("PENDING", **UNACKNOWLEDGED)
    acknowledgement = google_play.expect_acknowledgement(SEATS_5, "token")

    assert post_receipt(owner_client, "google", "token").json == NO_ENTITLEMENT
    assert acknowledgement.call_count == 0


def test_worker_repeats_a_failed_acknowledgement(publish_subscription, google_play, owner_client, clock):
    publish_subscription(**UNACKNOWLEDGED)
    google_play.expect_acknowledgement(SEATS_5, "token", status=503)
    assert post_receipt(owner_client, "google", "token").json["seatLimit"] == 5
    acknowledgement = google_play.expect_acknowledgement(SEATS_5, "token")
    clock.advance_time(minutes=5)

    recheck_play_subscriptions()

    assert acknowledgement.call_count == 1


@pytest.mark.parametrize(
    ("status", "expected_error"), [(400, (422, "invalid_receipt")), (500, (503, "store_unavailable"))]
)
def test_token_that_google_does_not_confirm_grants_nothing(google_play, owner_client, status, expected_error):
    google_play.set_response("token", status=status)

    assert get_error(post_receipt(owner_client, "google", "token")) == expected_error
    assert get_entitlement(owner_client) == NO_ENTITLEMENT


def test_token_of_another_account_grants_nothing(publish_subscription, owner_client):
    publish_subscription(externalAccountIdentifiers={"obfuscatedExternalAccountId": str(uuid4())})

    assert get_error(post_receipt(owner_client, "google", "token")) == (409, "purchase_of_other_account")
    assert get_entitlement(owner_client) == NO_ENTITLEMENT


def test_replayed_token_grants_a_second_account_nothing(verified_subscription, non_member_client):
    assert get_error(post_receipt(non_member_client, "google", "token")) == (409, "purchase_of_other_account")
    assert get_entitlement(non_member_client) == NO_ENTITLEMENT


def test_replaced_token_stays_retired(verified_subscription, publish_subscription, owner_client):
    publish_subscription(token="new-token", product_id=PRO, linkedPurchaseToken="token")
    post_receipt(owner_client, "google", "new-token")

    assert post_receipt(owner_client, "google", "token").json["productId"] == PRO


def test_unpaid_replacement_keeps_the_old_token(verified_subscription, publish_subscription, owner_client):
    publish_subscription("PENDING", token="new-token", product_id=PRO, linkedPurchaseToken="token")

    assert post_receipt(owner_client, "google", "new-token").json["productId"] == SEATS_5


def test_recheck_finds_a_renewal(verified_subscription, publish_subscription, owner_client, clock):
    clock.advance_time(days=30)
    publish_subscription()

    recheck_play_subscriptions()

    assert get_entitlement(owner_client)["proUntil"] == format_time(days=60)


def test_recheck_finds_a_refund_within_a_day(
    verified_subscription, publish_subscription, owner_client, clock
):
    publish_subscription("EXPIRED")
    clock.advance_time(days=1)

    recheck_play_subscriptions()

    assert get_entitlement(owner_client) == NO_ENTITLEMENT


@pytest.mark.parametrize("status", [400, 500])
def test_failed_recheck_keeps_the_entitlement(
    verified_subscription, google_play, owner_client, clock, status
):
    failure = google_play.set_response("token", status=status)
    clock.advance_time(days=1)

    recheck_play_subscriptions()

    assert failure.call_count == 1
    assert get_entitlement(owner_client)["seatLimit"] == 5


def test_recheck_stops_when_google_has_dropped_the_token(verified_subscription, google_play, clock):
    expired_response = google_play.set_response("token", status=410)

    for _ in range(2):
        clock.advance_time(days=90)
        recheck_play_subscriptions()

    assert expired_response.call_count == 1
