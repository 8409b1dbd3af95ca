"""The production entry points, as real processes."""

import os
import signal
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
import requests
from sqlalchemy import select, text

from clearwell.api.route import DEFAULT_MAX_BODY_BYTES
from clearwell.clock import SystemClock
from clearwell.database import db
from clearwell.mail.models import QueuedMail
from tests.support.concurrency import (
    WAIT_TIMEOUT_SECONDS,
    count_blocked_connections,
    run_concurrently,
    wait_until,
)
from tests.support.environment import build_production_environment
from tests.support.processes import SERVER_DIRECTORY, run_api, run_process
from tests.support.records import build_change, build_reading
from tests.support.smtp import SmtpServer

EMAIL = "staff@example.com"


@pytest.fixture
def smtp_server(tmp_path):
    return SmtpServer(tmp_path)


@pytest.fixture
def environment(app, database_url, smtp_server):
    smtp_settings = {"SMTP_PORT": str(smtp_server.port), "SMTP_SECURITY": "none"}
    return {**build_production_environment(database_url), **smtp_settings}


@pytest.fixture
def base_url(environment):
    with run_api(environment) as (url, _):
        yield url


def request_code(base_url):
    # An idle connection would delay the shutdown of gunicorn.
    return requests.post(f"{base_url}/auth/code", json={"email": EMAIL}, headers={"Connection": "close"})


@pytest.mark.parametrize("module", ["gunicorn", "clearwell.worker"])
@pytest.mark.parametrize("secret_key", ["", "too-short-key"])
def test_process_refuses_to_start_without_a_secret_key(environment, module, secret_key):
    result = subprocess.run(
        [sys.executable, "-m", module],
        cwd=SERVER_DIRECTORY,
        env={**environment, "SECRET_KEY": secret_key},
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )

    assert result.returncode == 1
    assert "SECRET_KEY" in result.stderr
    assert "too-short-key" not in result.stderr


def test_rate_limit_holds_across_processes(environment, base_url):
    with run_api(environment) as (second_url, _):
        responses = run_concurrently(*[partial(request_code, url) for url in [base_url, second_url] * 3])

    assert sorted(response.status_code for response in responses) == [200] + [429] * 5


def test_oversized_chunked_body_gives_413(base_url):
    chunks = iter([b'{"refreshToken": "a"}', b" " * DEFAULT_MAX_BODY_BYTES])
    headers = {"Content-Type": "application/json", "Connection": "close"}

    assert requests.post(f"{base_url}/auth/signout", chunks, headers=headers).status_code == 413


def test_code_that_the_worker_mails_signs_in(environment, base_url, smtp_server):
    request = request_code(base_url).json()

    with (
        smtp_server.accept_mail("none") as deliveries,
        run_process(sys.executable, "-m", "clearwell.worker", env=environment) as worker,
    ):
        wait_until(lambda: db.session.scalar(select(QueuedMail.id)) is None)

    code = deliveries[0]["message"]["Subject"][:6]
    assert requests.post(f"{base_url}/auth/verify", json={"email": EMAIL, "code": code, **request}).ok
    assert worker.returncode == 0


@pytest.mark.parametrize("clock", [SystemClock()])
def test_push_that_a_killed_process_began_applies_once_when_repeated(
    environment, owner_client, property_id, pool
):
    changes = [build_change("reading", build_reading(pool)) for _ in range(3)]
    options = {
        "json": {"propertyId": property_id, "changes": changes},
        "headers": {"Authorization": f"Bearer {owner_client.access_token}"},
    }
    with run_api(environment) as (url, process_group_id), ThreadPoolExecutor() as executor:
        # Stops the push after it wrote the readings, and before it commits.
        db.session.execute(text("LOCK TABLE processed_changes IN SHARE MODE"))
        interrupted_push = executor.submit(requests.post, f"{url}/sync/push", **options)
        wait_until(count_blocked_connections)
        os.killpg(process_group_id, signal.SIGKILL)
    assert isinstance(interrupted_push.exception(), requests.ConnectionError)
    assert owner_client.pull_records(property_id, "readings") == []

    owner_client.save_changes(property_id, *changes)

    assert len(owner_client.pull_records(property_id, "readings")) == 3
