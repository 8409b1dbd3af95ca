from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from clearwell.account.deletion import delete_account
from clearwell.auth.models import User
from clearwell.database import Base, db
from clearwell.members.invites import activate_invite
from dev.server.entitlements import grant_product
from tests.support.accounts import add_member, create_client, create_user
from tests.support.billing import PRO
from tests.support.concurrency import count_blocked_connections, wait_until
from tests.support.errors import get_error
from tests.support.records import (
    build_change,
    build_deletion,
    build_edit,
    build_pool,
    build_property,
    build_reading,
)


@pytest.fixture
def delete_own_account(mailer):
    def delete_by_code(client):
        request_id = client.post("/account/deletion/code").json["requestId"]
        code = mailer.read_code(client.get_status()["user"]["email"])
        response = client.post("/account/deletion/confirm", json={"requestId": request_id, "code": code})
        assert response.status_code == 204

    return delete_by_code


def list_tables_containing(search_text):
    query = "SELECT 1 FROM {} AS row WHERE strpos(row::text, :search_text) > 0"
    return [
        name
        for name in Base.metadata.tables
        if db.session.scalar(text(query.format(name)), {"search_text": search_text})
    ]


def test_summary_counts_what_is_erased(owner, owner_client, property_id, pool, reading, editor):
    deleted_pool = owner_client.save_changes(property_id, build_change("pool", build_pool(property_id)))
    owner_client.save_changes(property_id, build_change("reading", build_reading(deleted_pool)))
    owner_client.save_changes(property_id, build_deletion("pool", deleted_pool))
    grant_product(owner, PRO)

    assert owner_client.get("/account/deletion").json == {
        "ownedProperties": [
            {"id": property_id, "name": "Harbor Hotel", "poolCount": 1, "readingCount": 1, "memberCount": 1}
        ],
        "sharedPropertyCount": 0,
        "renewingStore": "apple",
    }


def test_summary_counts_shared_properties(editor_client):
    summary = editor_client.get("/account/deletion").json

    assert summary == {"ownedProperties": [], "sharedPropertyCount": 1, "renewingStore": None}


def test_deletion_ends_the_sessions(delete_own_account, owner, owner_client):
    other_client = create_client(owner)

    delete_own_account(owner_client)

    assert other_client.get("/sync/status").status_code == 401


def test_deletion_erases_owned_properties(
    delete_own_account, owner_client, editor_client, property_id, reading
):
    delete_own_account(owner_client)

    assert editor_client.get_status()["revokedPropertyIds"] == [property_id]
    assert list_tables_containing(reading["id"]) == ["purged_ids"]
    assert list_tables_containing("owner@example.com") == []


@pytest.mark.parametrize("is_removed_first", [False, True])
def test_readings_elsewhere_keep_only_the_initials(
    delete_own_account, owner_client, property_id, pool, is_removed_first
):
    user = create_user("staff@example.com", display_name="Pool staff")
    user_id = str(user.id)
    membership = add_member(property_id, user, "editor")
    staff_client = create_client(user)
    readings = [
        staff_client.save_changes(property_id, build_change("reading", build_reading(pool))) for _ in range(2)
    ]
    owner_client.save_changes(property_id, build_edit("reading", readings[0], ph=7.2))
    if is_removed_first:
        owner_client.delete(f"/memberships/{membership.id}")
    cursor = owner_client.pull_page(property_id)["nextSince"]

    delete_own_account(staff_client)

    pulled_readings = owner_client.pull_page(property_id, cursor)["records"]["readings"]
    assert [reading["initials"] for reading in pulled_readings] == ["JM", "JM"]
    for value in (user_id, "Pool staff", "staff@example.com"):
        assert list_tables_containing(value) == []


def test_deletion_removes_pending_invites(delete_own_account, property_id):
    user = create_user("staff@example.com")
    add_member(property_id, user, "editor", status="pending")

    delete_own_account(create_client(user))

    assert list_tables_containing("staff@example.com") == []


def test_new_account_with_the_same_address_has_another_id(app, delete_own_account, clock):
    user_ids = set()
    for _ in range(3):
        user = create_user("staff@example.com")
        user_ids.add(user.id)
        delete_own_account(create_client(user))
        clock.advance_time(minutes=1)

    assert len(user_ids) == 3


def test_deletion_does_not_deadlock_with_an_accepted_invite(property_id, app):
    user = create_user("staff@example.com")
    user_id, membership_id = user.id, add_member(property_id, user, "editor", status="pending").id

    def delete_user():
        with app.app_context():
            delete_account(db.session.get(User, user_id))
            db.session.commit()

    with ThreadPoolExecutor() as executor:
        activate_invite(user, membership_id)
        deletion = executor.submit(delete_user)
        wait_until(count_blocked_connections)
        db.session.commit()
        deletion.result()

    assert list_tables_containing("staff@example.com") == []


def test_property_created_during_the_deletion_gives_401(owner, owner_client):
    record = build_property()
    body = {"propertyId": record["id"], "changes": [build_change("property", record)]}
    delete_account(owner)

    with ThreadPoolExecutor() as executor:
        push = executor.submit(owner_client.post, "/sync/push", json=body)
        wait_until(count_blocked_connections)
        db.session.commit()

    assert get_error(push.result()) == (401, "unauthorized")


def test_wrong_code_deletes_nothing(owner_client, mailer):
    request_id = owner_client.post("/account/deletion/code").json["requestId"]
    wrong_code = f"{(int(mailer.read_code('owner@example.com')) + 1) % 1_000_000:06d}"

    response = owner_client.post(
        "/account/deletion/confirm", json={"requestId": request_id, "code": wrong_code}
    )

    assert get_error(response) == (400, "invalid_code")
    assert owner_client.get("/sync/status").status_code == 200


def test_sign_in_code_deletes_nothing(owner_client, mailer):
    request_id = owner_client.post("/auth/code", json={"email": "owner@example.com"}).json["requestId"]
    body = {"requestId": request_id, "code": mailer.read_code("owner@example.com")}

    assert get_error(owner_client.post("/account/deletion/confirm", json=body)) == (400, "code_expired")
