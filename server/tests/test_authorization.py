"""Every route and every record type, against every relation that a caller can have to a property."""

from dataclasses import replace
from uuid import uuid4

import pytest

from clearwell.api.route import Operation
from clearwell.records.registry import RECORD_DEFINITIONS
from dev.server.app_store_signer import AppStoreSigner
from dev.server.entitlements import grant_product
from tests.support import records
from tests.support.accounts import add_member, create_client, create_user
from tests.support.billing import SEATS_25
from tests.support.records import build_change, build_deletion, build_edit

CALLERS = ("owner", "editor", "viewer", "pending", "revoked", "non_member", "anonymous")

OWNER_ONLY = (200, 403, 403, 403, 403, 403, 401)
MEMBERS_ONLY = (200, 200, 200, 403, 403, 403, 401)
SIGNED_IN = (200, 200, 200, 200, 200, 200, 401)

# The status for each of CALLERS, with 200 for any success.
PROTECTED_ROUTES = {
    "GET /sync/status": SIGNED_IN,
    "GET /sync/pull": MEMBERS_ONLY,
    "POST /sync/push": (200, 200, 403, 403, 403, 403, 401),
    "GET /properties/<property_id>/logbooks/<month>": MEMBERS_ONLY,
    "GET /properties/<property_id>/members": OWNER_ONLY,
    "POST /properties/<property_id>/invites": OWNER_ONLY,
    # `membership_id` is the invite of the pending caller.
    "POST /memberships/<membership_id>/resend": OWNER_ONLY,
    "POST /memberships/<membership_id>/accept": (403, 403, 403, 200, 403, 403, 401),
    "POST /memberships/<membership_id>/decline": (403, 403, 403, 200, 403, 403, 401),
    "PATCH /memberships/<membership_id>": OWNER_ONLY,
    "DELETE /memberships/<membership_id>": OWNER_ONLY,
    "PATCH /account": SIGNED_IN,
    "PATCH /account/units": SIGNED_IN,
    "GET /account/deletion": SIGNED_IN,
    "POST /account/deletion/code": SIGNED_IN,
    # A session is not enough for these two: they are refused without a valid code or receipt.
    "POST /account/deletion/confirm": (400, 400, 400, 400, 400, 400, 401),
    "POST /billing/verify": (422, 422, 422, 422, 422, 422, 401),
}

# The status for an empty request, which is the same for every caller.
PUBLIC_ROUTES = {
    "GET /health": 200,
    "GET /config": 200,
    "POST /auth/code": 400,
    "POST /auth/verify": 400,
    "POST /auth/refresh": 400,
    "POST /auth/signout": 400,
    "GET /auth/sso/start": 400,
    "GET /auth/sso/callback": 302,
    "POST /auth/sso/exchange": 400,
    "POST /billing/apple/notifications": 400,
    "GET /delete-account": 200,
    "POST /delete-account": 400,
    "POST /delete-account/code": 400,
    "POST /delete-account/confirm": 400,
    "GET /delete-account/static/<path:filename>": 200,
}

# The result of a pushed change for each of CALLERS: its status, its reason, or the status of the request.
OWNER_WRITES = ("applied", "owner_only", 403, 403, 403, 403, 401)
STAFF_WRITES = ("applied", "applied", 403, 403, 403, 403, 401)
WRITES_BY_RECORD_TYPE = {
    "property": OWNER_WRITES,
    "pool": OWNER_WRITES,
    "target": OWNER_WRITES,
    "reading": STAFF_WRITES,
    "addition": STAFF_WRITES,
    "closure": STAFF_WRITES,
    "incident": STAFF_WRITES,
}


@pytest.fixture
def services(services):
    return replace(services, app_store=AppStoreSigner().create_app_store())


@pytest.fixture
def invite(property_id):
    return add_member(property_id, create_user("pending@example.com"), "editor", "pending")


@pytest.fixture
def clients(
    owner, owner_client, editor_client, viewer_client, invite, non_member_client, client, property_id
):
    grant_product(owner, SEATS_25)
    revoked_user = create_user("revoked@example.com")
    add_member(property_id, revoked_user, "editor", "revoked")
    pending_client = create_client(create_user(invite.invite_email))
    revoked_client = create_client(revoked_user)
    return (
        owner_client,
        editor_client,
        viewer_client,
        pending_client,
        revoked_client,
        non_member_client,
        client,
    )


@pytest.fixture
def build_url(property_id, invite):
    values = {
        "property_id": property_id,
        "membership_id": invite.id,
        "month": "2027-03",
        "path:filename": "page.css",
    }
    return lambda rule: "/".join(str(values.get(part.strip("<>"), part)) for part in rule.split("/"))


@pytest.fixture
def build_record(property_record, pool, reading):
    parents = {"pool": property_record["id"], "addition": reading}

    def build_typed_record(record_type):
        if record_type == "property":
            return property_record
        return getattr(records, f"build_{record_type}")(parents.get(record_type, pool))

    return build_typed_record


def assert_results(clients, expected_results, send_request, success):
    """Sends the refused requests first, so that no successful one changes the state before them."""
    cases = sorted(zip(CALLERS, clients, expected_results, strict=True), key=lambda case: case[2] == success)
    results = {caller: send_request(client) for caller, client, _ in cases}
    assert results == dict(zip(CALLERS, expected_results, strict=True))


def test_tables_list_every_route(app):
    routes = {
        f"{method} {rule.rule}": app.view_functions[rule.endpoint]
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    protected = {
        route for route, view in routes.items() if isinstance(view, Operation) and not view.is_anonymous
    }
    assert (protected, routes.keys() - protected) == (set(PROTECTED_ROUTES), set(PUBLIC_ROUTES))


def test_table_lists_every_record_type():
    assert WRITES_BY_RECORD_TYPE.keys() == RECORD_DEFINITIONS.keys()


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_protected_route_returns_the_expected_status_to_each_caller(
    clients, build_url, property_id, pool, route
):
    method, rule = route.split()
    # Routes ignore unknown fields, so one body and one query are valid for all of them.
    query = {"propertyId": property_id, "since": 0}
    body = {
        "propertyId": property_id,
        "changes": [build_change("reading", records.build_reading(pool))],
        "email": "staff@example.com",
        "role": "viewer",
        "displayName": "Pool staff",
        "defaultUnits": "metric",
        "code": "000000",
        "requestId": uuid4(),
        "store": "apple",
        "productId": SEATS_25,
        "token": "forged",
    }

    def send_request(client):
        status = client.open(build_url(rule), method=method, query_string=query, json=body).status_code
        return 200 if status < 300 else status

    assert_results(clients, PROTECTED_ROUTES[route], send_request, success=200)


@pytest.mark.parametrize("route", PUBLIC_ROUTES)
def test_public_route_returns_one_status_to_every_caller(clients, build_url, route):
    method, rule = route.split()

    statuses = {client.open(build_url(rule), method=method, json={}).status_code for client in clients}

    assert statuses == {PUBLIC_ROUTES[route]}


@pytest.mark.parametrize("record_type", WRITES_BY_RECORD_TYPE)
@pytest.mark.parametrize("action", ["create", "edit", "delete"])
def test_record_write_has_the_expected_result_for_each_caller(
    clients, owner_client, build_record, property_id, record_type, action
):
    def send_change(client):
        record = build_record(record_type)
        if action == "create" and record_type != "property":
            change = build_change(record_type, record)
        else:
            stored_record = owner_client.save_changes(property_id, build_change(record_type, record))
            change = (build_deletion if action == "delete" else build_edit)(record_type, stored_record)
        response = client.post("/sync/push", json={"propertyId": property_id, "changes": [change]})
        if response.status_code != 200:
            return response.status_code
        return response.json["results"][0]["reason"] or response.json["results"][0]["status"]

    expected_results = OWNER_WRITES if action == "delete" else WRITES_BY_RECORD_TYPE[record_type]
    assert_results(clients, expected_results, send_change, success="applied")
