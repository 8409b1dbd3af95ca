import gzip
import json
import logging

import pytest
from sqlalchemy import NullPool, create_engine

from clearwell.app import create_app
from clearwell.database import db
from clearwell.sync.routes import MAX_PUSH_BYTES
from tests.support.concurrency import terminate_other_connections
from tests.support.processes import find_free_port


def test_config_is_public(client):
    assert client.get("/config").json == {
        "isSingleSignOnEnabled": False,
        "liveUrl": None,
        "termsUrl": "https://example.com/terms",
        "privacyUrl": "https://example.com/privacy",
    }


@pytest.mark.parametrize(
    ("method", "path", "options", "expected"),
    [
        ("GET", "/unknown", {}, (404, "not_found")),
        ("GET", "/auth/code", {}, (405, "method_not_allowed")),
        ("GET", "/sync/status", {}, (401, "unauthorized")),
        ("POST", "/auth/code", {"data": "email=a"}, (415, "unsupported_media_type")),
        ("POST", "/auth/code", {"json": {"email": "a" * 200_000}}, (413, "request_too_large")),
    ],
)
def test_errors_share_one_shape(client, method, path, options, expected):
    response = client.open(path, method=method, **options)

    assert (response.status_code, response.json["code"]) == expected
    assert list(response.json) == ["code", "message"]


def test_validation_error_names_the_field(client):
    assert client.post("/auth/refresh", json={}).json["message"] == "body.refreshToken: Field required"


def test_unexpected_error_reveals_nothing(app, client):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = client.get("/failure")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text


def test_oversized_push_is_refused_before_it_is_read(owner_client):
    response = owner_client.post(
        "/sync/push", json={}, environ_overrides={"CONTENT_LENGTH": str(MAX_PUSH_BYTES + 1)}
    )

    assert response.status_code == 413


def test_pull_is_compressed_on_request(owner_client, property_id, reading):
    response = owner_client.get(
        f"/sync/pull?propertyId={property_id}&since=0", headers={"Accept-Encoding": "gzip"}
    )

    assert response.content_encoding == "gzip"
    assert json.loads(gzip.decompress(response.data)) == owner_client.pull_page(property_id)


def test_log_has_no_token_code_or_query_string(client, owner_client, caplog):
    with caplog.at_level(logging.INFO):
        owner_client.get("/sync/status?code=secret")
        client.post("/auth/refresh", json={"refreshToken": "secret"})
        client.get("/secret")

    lines = [message.rsplit(" ", 2)[0] for message in caplog.messages]
    assert lines == ["GET /sync/status 200", "POST /auth/refresh 401", "GET (no route) 404"]


def test_health_is_503_while_the_database_is_unreachable(settings, services):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/absent"
    app = create_app(settings.model_copy(update={"database_url": database_url}), services)

    response = app.test_client().get("/health")

    assert (response.status_code, response.json["code"]) == (503, "unavailable")


def test_first_request_succeeds_after_postgresql_closed_every_connection(client):
    client.get("/health")
    with create_engine(db.engine.url, poolclass=NullPool).connect() as connection:
        terminated_count = terminate_other_connections(connection)

    assert terminated_count > 0
    assert client.get("/health").json == {"status": "ok"}
