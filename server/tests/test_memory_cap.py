"""Each size limit holds in a production process whose memory is smaller than the oversized input."""

import http.client
import json
from contextlib import closing
from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from clearwell.api.route import DEFAULT_MAX_BODY_BYTES
from clearwell.clock import SystemClock
from clearwell.sync.routes import MAX_PUSH_BYTES
from tests.support.concurrency import WAIT_TIMEOUT_SECONDS
from tests.support.environment import build_production_environment
from tests.support.operations import BODY_OPERATION_IDS, OPERATIONS, PAGE_PATHS
from tests.support.processes import run_api
from tests.support.records import build_change, build_pool, build_reading

MEMORY_CAP_BYTES = 512 * 1024**2
UNSENT_BODY_BYTES = 10 * 1024**3
ROUTES_WITH_BODY = [
    *((OPERATIONS[key]["method"].upper(), OPERATIONS[key]["path"]) for key in BODY_OPERATION_IDS),
    *(("POST", path) for path in PAGE_PATHS),
]


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture(scope="module")
def address(database_url):
    with run_api(build_production_environment(database_url), MEMORY_CAP_BYTES) as (url, _):
        yield urlsplit(url).netloc


@pytest.fixture
def send_request(address, owner_client):
    def send_raw_request(method, path, body=b"", **headers):
        """Returns the status. `body` is sent as it is, so it may be less than `headers` announce."""
        is_form = path in PAGE_PATHS
        headers |= {
            "Authorization": f"Bearer {owner_client.access_token}",
            "Content-Type": "application/x-www-form-urlencoded" if is_form else "application/json",
        }
        with closing(http.client.HTTPConnection(address, timeout=WAIT_TIMEOUT_SECONDS)) as connection:
            connection.request(method, path.format(propertyId=uuid4(), membershipId=uuid4()), body, headers)
            return connection.getresponse().status

    return send_raw_request


def build_push(property_id, changes):
    return json.dumps({"propertyId": property_id, "changes": changes}, separators=(",", ":")).encode()


@pytest.mark.parametrize(("method", "path"), ROUTES_WITH_BODY)
def test_announced_size_is_refused_before_the_body_arrives(send_request, method, path):
    assert send_request(method, path, **{"Content-Length": UNSENT_BODY_BYTES}) == 413


@pytest.mark.parametrize(("method", "path"), ROUTES_WITH_BODY)
def test_chunked_body_is_refused_before_it_ends(send_request, method, path):
    max_bytes = MAX_PUSH_BYTES if path == "/sync/push" else DEFAULT_MAX_BODY_BYTES
    partial_chunk = f"{UNSENT_BODY_BYTES:x}\r\n".encode() + b" " * (max_bytes + 64 * 1024)

    assert send_request(method, path, partial_chunk, **{"Transfer-Encoding": "chunked"}) in (400, 413)


@pytest.mark.parametrize("item", [b"[", b'{"a":', b"[],", b"{},", b"0,"])
def test_push_of_the_densest_json_is_refused(send_request, property_id, item):
    items = item * (MAX_PUSH_BYTES // len(item) - 100)
    body = build_push(property_id, ["ITEMS", 0]).replace(b'"ITEMS",', items)

    assert send_request("POST", "/sync/push", body) == 400


@pytest.mark.parametrize("field_name", ["bounds", "note", "initials", "fields", "testTimes", "closureLimits"])
@pytest.mark.parametrize("value_type", ["list", "object", "text"])
def test_push_survives_a_field_that_fills_the_body(send_request, property_id, pool, field_name, value_type):
    value = {
        "list": [0] * 2_000_000,
        "object": dict.fromkeys(range(350_000), 0),
        "text": "a" * 4_000_000,
    }[value_type]
    record_type = "pool" if field_name in pool else "reading"
    record = build_pool(property_id) if record_type == "pool" else build_reading(pool)
    body = build_push(property_id, [build_change(record_type, {**record, field_name: value})])

    assert send_request("POST", "/sync/push", body) == 200


def test_oversized_request_line_is_refused(send_request):
    assert send_request("GET", f"/sync/pull?since={'1' * 10_000}") == 400


def test_oversized_header_is_refused(send_request):
    assert send_request("GET", "/sync/status", Cookie="a" * 10_000) == 431
