import pytest

from tests.support.errors import get_error
from tests.support.records import build_change, build_reading


def test_list_shows_members_invites_and_seats(member_url, post_invite, get_member_list, clock):
    clock.advance_time(minutes=1)
    post_invite("inspector@example.com", "viewer")

    member_list = get_member_list()

    assert (member_list["usedSeatCount"], member_list["seatLimit"]) == (2, 5)
    assert [
        (row["email"], row["displayName"], row["role"], row["status"]) for row in member_list["members"]
    ] == [
        ("owner@example.com", None, "owner", "active"),
        ("staff@example.com", "Pool staff", "editor", "active"),
        ("inspector@example.com", None, "viewer", "pending"),
    ]


def test_invite_does_not_reveal_the_name_of_an_account(staff_client, invite_url, get_member_list):
    assert get_member_list()["members"][1]["displayName"] is None


def test_role_change_applies_to_the_next_push(member_url, owner_client, staff_client, property_id, pool):
    assert owner_client.patch(member_url, json={"role": "viewer"}).json["role"] == "viewer"

    push = {"propertyId": property_id, "changes": [build_change("reading", build_reading(pool))]}
    assert staff_client.post("/sync/push", json=push).status_code == 403


@pytest.mark.parametrize("caller", ["owner_client", "staff_client"], ids=["removal", "leaving"])
def test_ended_membership_revokes_the_property(
    request, member_url, staff_client, get_member_list, property_id, caller
):
    assert request.getfixturevalue(caller).delete(member_url).status_code == 204

    status = staff_client.get_status()
    assert (status["properties"], status["revokedPropertyIds"]) == ([], [property_id])
    assert get_member_list()["usedSeatCount"] == 0


def test_removed_member_cannot_accept_the_old_invite(member_url, owner_client, staff_client):
    owner_client.delete(member_url)

    assert staff_client.post(f"{member_url}/accept").status_code == 404


def test_removed_member_can_be_invited_again(member_url, owner_client, staff_client, post_invite):
    owner_client.delete(member_url)

    staff_client.post(f"/memberships/{post_invite(role='viewer').json['id']}/accept")

    status = staff_client.get_status()
    assert (status["properties"][0]["role"], status["revokedPropertyIds"]) == ("viewer", [])


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_owner_membership_is_fixed(owner_client, get_member_list, method):
    url = f"/memberships/{get_member_list()['members'][0]['id']}"

    response = owner_client.open(url, method=method, json={"role": "viewer"})

    assert get_error(response) == (409, "owner_membership")
