from collections import Counter
from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import select

from clearwell.api.errors import ApiError
from clearwell.auth.codes import CodePurpose, consume_code, delete_expired_codes
from clearwell.auth.models import EmailCode
from clearwell.database import db
from clearwell.mail.models import QueuedMail
from tests.support.concurrency import run_concurrently

EMAIL = "staff@example.com"


def send_code(client, email=EMAIL, **options):
    return client.post("/auth/code", json={"email": email}, **options)


@pytest.fixture
def request_credentials(client, mailer):
    """Requests a code, and returns the body that verifies it."""
    return lambda: {"email": EMAIL, **send_code(client).json, "code": mailer.read_code(EMAIL)}


def verify_code(client, credentials, **overrides):
    return client.post("/auth/verify", json={**credentials, **overrides})


def guess_wrong_code(client, credentials):
    return verify_code(client, credentials, code=f"{(int(credentials['code']) + 1) % 1_000_000:06d}")


def test_code_signs_in_a_new_user(client, request_credentials):
    session = verify_code(client, request_credentials()).json

    status = client.get("/sync/status", headers={"Authorization": f"Bearer {session['accessToken']}"}).json
    assert status["user"] == session["user"]
    assert (session["user"]["email"], session["entitlement"]["proUntil"]) == (EMAIL, None)


def test_address_in_any_case_reaches_the_same_account(client, mailer, owner):
    request = send_code(client, " Owner@EXAMPLE.com ").json
    credentials = {"email": "OWNER@example.com", "code": mailer.read_code(owner.email), **request}

    assert verify_code(client, credentials).json["user"]["id"] == str(owner.id)


def test_known_and_unknown_addresses_get_the_same_answer(client, owner):
    responses = [send_code(client, owner.email), send_code(client, EMAIL)]

    for response in responses:
        assert (response.status_code, list(response.json)) == (200, ["requestId"])


@pytest.mark.parametrize(
    "email",
    [
        "",
        "staff",
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com, b@example.com",
        "=?utf-8?q?a?=@example.com",
    ],
)
def test_invalid_address_is_refused(client, email):
    assert send_code(client, email).json["code"] == "invalid_request"


def test_wrong_code_is_refused_and_the_right_one_still_works(client, request_credentials):
    credentials = request_credentials()

    assert guess_wrong_code(client, credentials).json["code"] == "invalid_code"
    assert verify_code(client, credentials).status_code == 200


def test_code_works_once_under_concurrent_use(app, request_credentials):
    credentials = request_credentials()

    responses = run_concurrently(*[partial(verify_code, app.test_client(), credentials) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_expires_after_ten_minutes(client, clock, request_credentials):
    credentials = request_credentials()
    clock.advance_time(minutes=10)

    assert verify_code(client, credentials).json["code"] == "code_expired"


def test_code_is_bound_to_its_address(client, owner, request_credentials):
    assert verify_code(client, request_credentials(), email=owner.email).json["code"] == "code_expired"


def test_code_is_bound_to_its_purpose(request_credentials):
    credentials = request_credentials()

    with pytest.raises(ApiError, match="expired"):
        consume_code(EMAIL, CodePurpose("other", "", ""), UUID(credentials["requestId"]), credentials["code"])


def test_resend_cancels_the_earlier_code(client, clock, request_credentials):
    first_credentials = request_credentials()
    clock.advance_time(minutes=1)
    second_credentials = request_credentials()

    assert verify_code(client, first_credentials).json["code"] == "code_expired"
    assert verify_code(client, second_credentials).status_code == 200


def test_five_guesses_use_up_a_code_under_concurrency(app, client, request_credentials):
    credentials = request_credentials()

    responses = run_concurrently(
        *[partial(guess_wrong_code, app.test_client(), credentials) for _ in range(9)]
    )

    assert Counter(response.json["code"] for response in responses) == {"invalid_code": 5, "code_expired": 4}
    assert verify_code(client, credentials).json["code"] == "code_expired"


def test_guesses_are_limited_across_resends(client, clock, request_credentials):
    for _ in range(4):
        credentials = request_credentials()
        for _ in range(5):
            guess_wrong_code(client, credentials)
        clock.advance_time(minutes=1)

    assert verify_code(client, request_credentials()).status_code == 429


def test_second_send_within_a_minute_is_refused(client, clock):
    send_code(client)
    clock.advance_time(seconds=20)

    response = send_code(client)

    assert (response.status_code, response.json["retryAfterSeconds"]) == (429, 40)
    assert response.headers["Retry-After"] == "40"


def test_sixth_send_within_an_hour_is_refused(client, clock):
    status_codes = []
    for _ in range(6):
        status_codes.append(send_code(client).status_code)
        clock.advance_time(minutes=1)

    assert status_codes == [200] * 5 + [429]


def test_refused_sends_do_not_count(client, clock):
    for _ in range(6):
        send_code(client)
    clock.advance_time(minutes=1)

    assert send_code(client).status_code == 200


def test_database_does_not_contain_the_code(client, mailer):
    send_code(client)
    code_hash = db.session.scalar(select(EmailCode.code_hash))
    encrypted_message = db.session.scalar(select(QueuedMail.encrypted_message))

    assert mailer.read_code(EMAIL).encode() not in code_hash + encrypted_message


def test_worker_deletes_only_expired_codes(client, clock):
    send_code(client, "earlier@example.com")
    clock.advance_time(minutes=10)
    send_code(client)

    delete_expired_codes()

    assert db.session.scalars(select(EmailCode.email)).all() == [EMAIL]
