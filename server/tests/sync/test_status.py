from datetime import timedelta

from tests.support.accounts import add_member, create_client, create_user
from tests.support.records import build_change, build_deletion, build_property, format_time


def test_member_sees_role_sequence_and_the_owners_pro(owner, clock, property_id, pool):
    owner.pro_until = clock.now + timedelta(days=30)
    member = create_user("member@example.com")
    membership = add_member(property_id, member, "editor")

    assert create_client(member).get_status()["properties"] == [
        {
            "id": property_id,
            "membershipId": str(membership.id),
            "role": "editor",
            "changeSequence": 2,
            "ownerProUntil": format_time(days=30),
        }
    ]


def test_non_member_sees_nothing(non_member_client, property_id):
    status = non_member_client.get_status()

    assert (status["properties"], status["invites"], status["revokedPropertyIds"]) == ([], [], [])


def test_pending_invite_is_listed_without_access(property_id):
    invitee = create_user("invitee@example.com")
    membership = add_member(property_id, invitee, "viewer", "pending")

    status = create_client(invitee).get_status()

    assert status["properties"] == []
    assert status["invites"] == [
        {
            "membershipId": str(membership.id),
            "propertyId": property_id,
            "propertyName": "Harbor Hotel",
            "role": "viewer",
            "invitedBy": "owner@example.com",
        }
    ]


def test_revoked_property_is_listed_until_the_user_joins_again(property_id):
    member = create_user("member@example.com")
    member_client = create_client(member)
    add_member(property_id, member, "editor", "revoked")
    assert member_client.get_status()["revokedPropertyIds"] == [property_id]

    add_member(property_id, member, "viewer")

    assert member_client.get_status()["revokedPropertyIds"] == []


def test_revoked_membership_stays_listed_after_the_user_joins_again(property_id):
    member = create_user("member@example.com")
    revoked_membership = add_member(property_id, member, "editor", "revoked")
    add_member(property_id, member, "viewer")

    assert create_client(member).get_status()["revokedMembershipIds"] == [str(revoked_membership.id)]


def test_deleted_property_stays_listed(owner_client, property_id, property_record):
    owner_client.save_changes(property_id, build_deletion("property", property_record))

    assert [status["id"] for status in owner_client.get_status()["properties"]] == [property_id]


def test_creator_becomes_the_owner_with_the_seats_of_the_account(app):
    user = create_user("creator@example.com", seat_limit=5)
    client = create_client(user)
    record = build_property(ownerId="someone else", seatLimit=1000)

    saved = client.save_changes(record["id"], build_change("property", record))

    assert (saved["ownerId"], saved["seatLimit"]) == (str(user.id), 5)
    assert client.get_status()["properties"][0]["role"] == "owner"


def test_rotate_epoch_command_changes_the_epoch(app, owner_client):
    epoch = owner_client.get_status()["databaseEpoch"]

    result = app.test_cli_runner().invoke(args="rotate-epoch")

    new_epoch = owner_client.get_status()["databaseEpoch"]
    assert new_epoch != epoch
    assert new_epoch in result.output
