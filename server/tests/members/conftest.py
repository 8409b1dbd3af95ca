import pytest

from dev.server.entitlements import grant_product
from tests.support.accounts import create_client, create_user
from tests.support.billing import SEATS_5


@pytest.fixture
def owner(owner):
    grant_product(owner, SEATS_5)
    return owner


@pytest.fixture
def post_invite(owner_client, property_id):
    def send_invite(email="staff@example.com", role="editor"):
        return owner_client.post(f"/properties/{property_id}/invites", json={"email": email, "role": role})

    return send_invite


@pytest.fixture
def get_member_list(owner_client, property_id):
    return lambda: owner_client.get(f"/properties/{property_id}/members").json


@pytest.fixture
def staff_client(app):
    return create_client(create_user("staff@example.com", display_name="Pool staff"))


@pytest.fixture
def invite_url(post_invite):
    return f"/memberships/{post_invite().json['id']}"


@pytest.fixture
def member_url(invite_url, staff_client):
    staff_client.post(f"{invite_url}/accept")
    return invite_url
