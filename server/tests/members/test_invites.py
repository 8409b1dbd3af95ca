import pytest

from dev.server.entitlements import grant_product
from tests.support.billing import PRO
from tests.support.concurrency import run_concurrently
from tests.support.errors import get_error
from tests.support.records import build_deletion, build_edit


def test_invite_mail_names_the_owner_property_and_role(post_invite, mailer):
    assert post_invite(role="viewer").status_code == 201

    (message,) = mailer.read_messages("staff@example.com")
    assert message["Subject"] == "Join Harbor Hotel on Clearwell"
    assert "owner@example.com invited you" in message.get_content()
    assert "As a viewer" in message.get_content()


def test_property_name_cannot_add_a_mail_header(post_invite, owner_client, property_record, mailer):
    owner_client.save_changes(
        property_record["id"], build_edit("property", property_record, name="Spa\nBcc: a@example.com")
    )

    post_invite()

    assert mailer.read_messages("staff@example.com")[0]["Bcc"] is None


def test_invite_matches_the_email_in_any_letter_case(post_invite, staff_client):
    membership_id = post_invite(" Staff@EXAMPLE.com ").json["id"]

    assert [invite["membershipId"] for invite in staff_client.get_status()["invites"]] == [membership_id]
    assert staff_client.post(f"/memberships/{membership_id}/accept").status_code == 204


@pytest.mark.parametrize(
    ("email", "expected_code"),
    [("STAFF@example.com", "already_invited"), ("Owner@example.com", "already_member")],
)
def test_address_is_on_the_property_once(post_invite, invite_url, email, expected_code):
    assert get_error(post_invite(email)) == (409, expected_code)


@pytest.mark.parametrize(("email", "role"), [("staff", "editor"), ("staff@example.com", "owner")])
def test_invalid_invite_is_refused(post_invite, email, role):
    assert get_error(post_invite(email, role)) == (400, "invalid_request")


def test_accepting_gives_the_whole_history(reading, member_url, staff_client, property_id):
    status = staff_client.get_status()

    assert (status["invites"], status["properties"][0]["role"]) == ([], "editor")
    assert staff_client.pull_page(property_id)["records"]["readings"] == [reading]


def test_accepting_twice_succeeds(member_url, staff_client):
    assert staff_client.post(f"{member_url}/accept").status_code == 204


def test_declining_frees_the_seat(invite_url, staff_client, get_member_list):
    assert staff_client.post(f"{invite_url}/decline").status_code == 204

    assert get_member_list()["usedSeatCount"] == 0
    assert staff_client.get_status()["invites"] == []


def test_cancelled_invite_cannot_be_accepted(invite_url, owner_client, staff_client):
    owner_client.delete(invite_url)

    assert staff_client.post(f"{invite_url}/accept").status_code == 404


def test_invite_to_a_deleted_property_cannot_be_accepted(
    invite_url, owner_client, staff_client, property_record
):
    owner_client.save_changes(property_record["id"], build_deletion("property", property_record))

    assert staff_client.post(f"{invite_url}/accept").status_code == 404


def test_resend_is_limited_to_one_a_minute(invite_url, owner_client, mailer, clock):
    statuses = [owner_client.post(f"{invite_url}/resend").status_code for _ in range(2)]
    clock.advance_time(minutes=1)
    statuses.append(owner_client.post(f"{invite_url}/resend").status_code)

    assert statuses == [204, 429, 204]
    assert len(mailer.read_messages("staff@example.com")) == 3


def test_accepted_invite_is_not_resent(member_url, owner_client):
    assert get_error(owner_client.post(f"{member_url}/resend")) == (409, "already_member")


@pytest.mark.parametrize(
    "emails",
    [["staff@example.com"] * 6, [f"staff{index}@example.com" for index in range(61)]],
    ids=["one address", "many addresses"],
)
def test_cancelling_does_not_reset_the_rate_limit(post_invite, owner_client, get_member_list, emails):
    for email in emails[:-1]:
        owner_client.delete(f"/memberships/{post_invite(email).json['id']}")

    assert get_error(post_invite(emails[-1])) == (429, "rate_limited")
    assert get_member_list()["usedSeatCount"] == 0


def test_concurrent_invites_do_not_exceed_the_seats(post_invite, get_member_list):
    calls = [lambda index=index: post_invite(f"staff{index}@example.com") for index in range(12)]

    responses = run_concurrently(*calls)

    assert sorted(response.status_code for response in responses) == [201] * 5 + [409] * 7
    assert get_member_list()["usedSeatCount"] == 5


def test_downgrade_keeps_members_and_refuses_invites(
    member_url, owner, post_invite, staff_client, property_id
):
    grant_product(owner, PRO)

    assert get_error(post_invite("other@example.com")) == (409, "seat_limit_reached")
    assert staff_client.request_pull(property_id).status_code == 200


def test_expired_pro_refuses_invites_before_the_worker_runs(post_invite, owner, clock):
    owner.pro_until = clock.now

    assert get_error(post_invite()) == (409, "seat_limit_reached")
