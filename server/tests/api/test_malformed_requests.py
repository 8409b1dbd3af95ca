"""Sends generated invalid input to every operation in the OpenAPI document."""

import json
import math
from dataclasses import replace
from datetime import timedelta
from urllib.parse import quote

import pytest
import responses
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings

from clearwell.api.route import Operation
from clearwell.settings import Settings
from clearwell.sync.routes import MAX_PUSH_BYTES
from clearwell.sync.schemas import MAX_CHANGES_PER_PUSH
from dev.server.app import UnlimitedRateLimiter
from dev.server.app_store_signer import AppStoreSigner
from tests.fakes.google_play import FakeGooglePlay
from tests.support.accounts import add_member, create_user
from tests.support.operations import (
    BODY_OPERATION_IDS,
    DOCUMENT,
    OPERATIONS,
    PAGE_PATHS,
    PARAMETER_OPERATION_IDS,
)
from tests.support.records import build_change, build_record_of_each_type

FORM_MEDIA_TYPES = ["application/x-www-form-urlencoded", "multipart/form-data; boundary=a"]

INVALID_TEXTS = [
    "",
    " ",
    "\0",
    "a\0@example.com",
    "a\r\nb",
    "é🏊",
    "'%s{0}",
    "-1",
    "9" * 30,
    "0000-00",
    "9999-12",
    "a" * 5000,
]
INVALID_VALUES = [
    *INVALID_TEXTS,
    *["\ud83d", "\ud83d@example.com", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
    *[None, True, -1, 0.5, 2**63, 10**400, 1e308, math.nan, math.inf],
    *[[], [None], [[]], {}, {"\ud83d": "\0"}, json.loads("[" * 300 + "]" * 300)],
]
INVALID_BODIES = [b"", b"{", b"null", b"[]", b"\xff\xfe\xfd", b"1" * 5000, b"[" * 100_000, b'{"a":' * 20_000]

JSON_VALUES = strategies.recursive(
    strategies.none()
    | strategies.integers()
    | strategies.floats()
    | strategies.text(strategies.characters()),
    lambda children: strategies.lists(children) | strategies.dictionaries(strategies.text(), children),
    max_leaves=5,
)


@pytest.fixture
def settings(settings):
    sso_settings = {
        "sso_issuer_url": "https://sso.example.com",
        "sso_client_id": "clearwell",
        "sso_client_secret": "secret",
    }
    return Settings(**settings.model_dump() | sso_settings)


@pytest.fixture
def services(services):
    """A 429, or a feature that is not configured, would keep the input from the code under test."""
    with responses.RequestsMock(assert_all_requests_are_fired=False) as http_mock:
        yield replace(
            services,
            rate_limiter=UnlimitedRateLimiter(),
            app_store=AppStoreSigner().create_app_store(),
            play_store=FakeGooglePlay(http_mock).store,
        )


@pytest.fixture
def valid_values(owner, property_id, clock):
    """Plausible values by field name, so that a request with one invalid field passes the other checks."""
    owner.seat_limit, owner.pro_until = 25, clock.now + timedelta(days=1)
    membership = add_member(property_id, create_user("member@example.com"), "viewer")
    return {
        "propertyId": property_id,
        "membershipId": str(membership.id),
        "requestId": property_id,
        "email": "staff@example.com",
        "code": "123456",
        "month": "2027-02",
        "since": "0",
        "isFullPull": "false",
        "changes": [],
        "redirect_uri": "app.clearwell://sso",
    }


@pytest.fixture
def send_request(owner_client, valid_values):
    def send_operation(operation_id, parameter_overrides=None, body=None):
        operation = OPERATIONS[operation_id]
        values = {"path": {}, "query": {}}
        for parameter in operation["parameters"]:
            name = parameter["name"]
            valid_value = build_valid_value(name, parameter["schema"], valid_values)
            values[parameter["in"]][name] = (parameter_overrides or {}).get(name, valid_value)
        path = operation["path"].format(
            **{name: quote(value, safe="") for name, value in values["path"].items()}
        )
        return owner_client.open(
            path,
            method=operation["method"],
            query_string=values["query"],
            data=body,
            content_type="application/json",
        )

    return send_operation


def build_valid_value(name, schema, valid_values):
    return valid_values.get(name, schema.get("enum", [schema.get("const", "a" * 43)])[0])


def build_valid_body(operation_id, valid_values):
    reference = OPERATIONS[operation_id]["requestBody"]["content"]["application/json"]["schema"]["$ref"]
    properties = DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]]["properties"]
    return {name: build_valid_value(name, schema, valid_values) for name, schema in properties.items()}


@pytest.mark.parametrize("operation_id", PARAMETER_OPERATION_IDS)
def test_invalid_parameter_never_gives_500(send_request, operation_id):
    for parameter in OPERATIONS[operation_id]["parameters"]:
        for text in INVALID_TEXTS:
            assert send_request(operation_id, {parameter["name"]: text}).status_code != 500, (parameter, text)


@pytest.mark.parametrize("operation_id", BODY_OPERATION_IDS)
def test_invalid_field_never_gives_500(send_request, valid_values, operation_id):
    body = build_valid_body(operation_id, valid_values)

    for name in body:
        for value in INVALID_VALUES:
            response = send_request(operation_id, body=json.dumps({**body, name: value}))
            assert response.status_code != 500, (name, value)


@pytest.mark.parametrize("operation_id", BODY_OPERATION_IDS)
def test_unreadable_body_gives_400(send_request, operation_id):
    for body in INVALID_BODIES:
        assert send_request(operation_id, body=body).json["code"] == "invalid_request", body[:20]


@pytest.mark.parametrize("operation_id", BODY_OPERATION_IDS)
def test_oversized_body_gives_413(send_request, operation_id):
    assert send_request(operation_id, body=b" " * (MAX_PUSH_BYTES + 1)).status_code == 413


@pytest.mark.parametrize("operation_id", [key for key in OPERATIONS if key not in BODY_OPERATION_IDS])
def test_unexpected_body_never_gives_500(send_request, operation_id):
    for body in [*INVALID_BODIES, b" " * (MAX_PUSH_BYTES + 1)]:
        assert send_request(operation_id, body=body).status_code != 500, body[:20]


def test_every_route_is_an_operation_or_a_deletion_page(app):
    endpoints = [name for name, view in app.view_functions.items() if not isinstance(view, Operation)]

    assert {endpoint.partition(".")[0] for endpoint in endpoints} == {"account_pages"}


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_invalid_form_field_never_gives_500(client, valid_values, path):
    form = {name: valid_values.get(name, "a.b") for name in ("email", "code", "requestId", "token")}

    for name in form:
        for text in INVALID_TEXTS:
            assert client.post(path, data={**form, name: text}).status_code != 500, (name, text)


@pytest.mark.parametrize("path", PAGE_PATHS)
@pytest.mark.parametrize("media_type", FORM_MEDIA_TYPES)
def test_unreadable_or_oversized_form_is_refused(client, path, media_type):
    for body in [*INVALID_BODIES, b"email=%ff%ed%a0%80&token=%ff", b"a&" * MAX_PUSH_BYTES]:
        assert client.post(path, data=body, content_type=media_type).status_code in (400, 413), body[:20]


@pytest.mark.parametrize("record_type", build_record_of_each_type())
def test_invalid_record_field_never_fails_a_push(owner_client, record_type):
    records = build_record_of_each_type()
    property_id, record = records["property"]["id"], records[record_type]
    owner_client.save_changes(property_id, *[build_change(*item) for item in records.items()])
    changes = [
        build_change(record_type, {**record, name: value}, record["updatedAt"])
        for name in record
        for value in INVALID_VALUES
    ]

    for start in range(0, len(changes), MAX_CHANGES_PER_PUSH):
        batch = changes[start : start + MAX_CHANGES_PER_PUSH]
        payload = json.dumps({"propertyId": property_id, "changes": batch})
        response = owner_client.post("/sync/push", data=payload, content_type="application/json")
        assert len(response.json["results"]) == len(batch)


@hypothesis_settings(
    derandomize=True, deadline=None, database=None, suppress_health_check=list(HealthCheck), max_examples=150
)
@given(operation_id=strategies.sampled_from(BODY_OPERATION_IDS), value=JSON_VALUES, data=strategies.data())
def test_arbitrary_field_never_gives_500(send_request, valid_values, operation_id, value, data):
    body = build_valid_body(operation_id, valid_values)
    name = data.draw(strategies.sampled_from(list(body)))

    assert send_request(operation_id, body=json.dumps({**body, name: value})).status_code != 500
