import json
from contextlib import ExitStack

import pytest
import requests
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from clearwell.database import db
from clearwell.live.gateway import MAX_CONNECTIONS_PER_USER, Gateway
from dev.server.threads import serve_gateway_in_thread
from tests.support.accounts import add_member, create_client, create_user
from tests.support.concurrency import terminate_other_connections
from tests.support.records import build_change, build_reading

TIMEOUT_SECONDS = 20
ACCOUNT_CHANGED = {"type": "accountChanged"}


@pytest.fixture
def gateway_options():
    return {}


@pytest.fixture
def gateway_url(app, pool, editor_client, gateway_options):
    """Starts after the other fixtures have written, so that a test receives only its own hints."""
    with serve_gateway_in_thread(Gateway(app, **gateway_options)) as url:
        yield url


@pytest.fixture
def open_socket(gateway_url):
    with ExitStack() as sockets:
        yield lambda: sockets.enter_context(connect(gateway_url, proxy=None))


@pytest.fixture
def subscribe_client(open_socket):
    def open_subscription(client):
        socket = open_socket()
        socket.send(json.dumps({"accessToken": client.access_token}))
        assert receive_hint(socket) == {"type": "ready"}
        return socket

    return open_subscription


@pytest.fixture
def save_reading(owner_client, property_id, pool):
    return lambda: owner_client.save_changes(property_id, build_change("reading", build_reading(pool)))


def receive_hint(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code


def assert_no_earlier_hint(client, socket):
    """Hints arrive in order, so a new one that comes first shows that no other was sent."""
    client.patch("/account", json={"displayName": "Pool staff"})
    assert receive_hint(socket) == ACCOUNT_CHANGED


def test_member_receives_a_hint_for_a_new_reading(subscribe_client, editor_client, save_reading, property_id):
    socket = subscribe_client(editor_client)

    save_reading()

    assert receive_hint(socket) == {"type": "propertyChanged", "propertyId": property_id}


@pytest.mark.parametrize("status", [None, "pending", "revoked"])
def test_non_member_receives_no_hint(subscribe_client, save_reading, property_id, status):
    user = create_user("staff@example.com")
    if status:
        add_member(property_id, user, "editor", status)
    client = create_client(user)
    socket = subscribe_client(client)

    save_reading()

    assert_no_earlier_hint(client, socket)


def test_removed_member_receives_a_hint_for_the_removal_only(
    subscribe_client, owner_client, editor_client, save_reading
):
    socket = subscribe_client(editor_client)

    owner_client.delete(f"/memberships/{editor_client.get_status()['properties'][0]['membershipId']}")
    save_reading()

    assert receive_hint(socket) == ACCOUNT_CHANGED
    assert_no_earlier_hint(editor_client, socket)


def test_account_change_reaches_its_user_only(subscribe_client, owner_client, editor_client, save_reading):
    socket = subscribe_client(editor_client)

    owner_client.patch("/account", json={"displayName": "Facility manager"})
    save_reading()

    assert receive_hint(socket)["type"] == "propertyChanged"


@pytest.mark.parametrize(
    "message", ['{"accessToken": "forged"}', '{"accessToken": 1}', "[]", "hello", b"\xff"]
)
def test_invalid_first_message_closes_the_socket(open_socket, message):
    socket = open_socket()

    socket.send(message)

    assert receive_close_code(socket) == 4401


def test_oversized_message_closes_the_socket(open_socket):
    socket = open_socket()

    socket.send("x" * 4096)

    assert receive_close_code(socket) == 1009


@pytest.mark.parametrize("gateway_options", [{"authentication_timeout_seconds": 0.05}])
def test_unauthenticated_socket_is_closed(open_socket):
    assert receive_close_code(open_socket()) == 4401


@pytest.mark.parametrize("gateway_options", [{"token_check_interval_seconds": 0.05}])
def test_socket_is_closed_when_its_session_ends(subscribe_client, editor_client, clock):
    socket = subscribe_client(editor_client)

    clock.advance_time(days=400)

    assert receive_close_code(socket) == 4401


def test_connections_of_a_user_are_limited(subscribe_client, open_socket, editor_client):
    for _ in range(MAX_CONNECTIONS_PER_USER):
        subscribe_client(editor_client)
    socket = open_socket()

    socket.send(json.dumps({"accessToken": editor_client.access_token}))

    assert receive_close_code(socket) == 1013


def test_gateway_recovers_when_the_database_drops_its_connections(
    subscribe_client, editor_client, save_reading
):
    socket = subscribe_client(editor_client)

    terminate_other_connections(db.session)

    assert receive_hint(socket) == ACCOUNT_CHANGED
    save_reading()
    assert receive_hint(socket)["type"] == "propertyChanged"


def test_health_check_needs_no_websocket(gateway_url):
    assert requests.get(f"{gateway_url.replace('ws', 'http')}/health", timeout=TIMEOUT_SECONDS).ok
