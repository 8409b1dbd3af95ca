from datetime import timedelta

import jwt
import pytest
from flask_jwt_extended import create_access_token, decode_token
from sqlalchemy import select

from clearwell.auth.models import UserSession
from clearwell.auth.sessions import delete_expired_sessions, start_session
from clearwell.database import db


@pytest.fixture
def session(owner):
    return start_session(owner)


def refresh_session(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def rotate_token(client, refresh_token):
    return refresh_session(client, refresh_token).json["refreshToken"]


def is_accepted(client, access_token):
    response = client.get("/sync/status", headers={"Authorization": f"Bearer {access_token}"})
    return {200: True, 401: False}[response.status_code]


def test_refresh_returns_new_working_tokens(client, session):
    refreshed = refresh_session(client, session.refresh_token).json

    assert refreshed["refreshToken"] != session.refresh_token
    assert is_accepted(client, refreshed["accessToken"])


def test_refresh_survives_lost_responses_at_any_age(client, clock, session):
    for _ in range(2):
        refresh_session(client, session.refresh_token)
        clock.advance_time(days=30)

    received_token = rotate_token(client, session.refresh_token)

    assert refresh_session(client, received_token).status_code == 200


def test_reuse_after_the_successor_was_used_revokes_the_session(client, session):
    current_token = rotate_token(client, rotate_token(client, session.refresh_token))

    assert refresh_session(client, session.refresh_token).status_code == 401
    assert refresh_session(client, current_token).status_code == 401
    assert not is_accepted(client, session.access_token)


def test_voided_successor_revokes_the_session(client, session):
    voided_token = rotate_token(client, session.refresh_token)
    current_token = rotate_token(client, session.refresh_token)

    assert refresh_session(client, voided_token).status_code == 401
    assert refresh_session(client, current_token).status_code == 401


def test_refresh_does_not_extend_the_session(client, clock, session):
    clock.advance_time(days=364)
    refresh_token = rotate_token(client, session.refresh_token)
    clock.advance_time(days=1)

    assert refresh_session(client, refresh_token).json["code"] == "invalid_refresh_token"


def test_sign_out_revokes_both_tokens(client, session):
    response = client.post("/auth/signout", json={"refreshToken": session.refresh_token})

    assert response.status_code == 204
    assert refresh_session(client, session.refresh_token).status_code == 401
    assert not is_accepted(client, session.access_token)


def test_sign_out_keeps_other_devices_signed_in(client, owner, session):
    other_session = start_session(owner)

    client.post("/auth/signout", json={"refreshToken": session.refresh_token})

    assert is_accepted(client, other_session.access_token)


def test_sign_out_with_an_unknown_token_succeeds(client):
    assert client.post("/auth/signout", json={"refreshToken": "unknown"}).status_code == 204


def test_expired_access_token_is_refused(client, session):
    claims = decode_token(session.access_token)
    expired_token = create_access_token(
        claims["sub"], expires_delta=timedelta(seconds=-1), additional_claims={"sid": claims["sid"]}
    )

    assert not is_accepted(client, expired_token)


@pytest.mark.parametrize(
    ("key", "algorithm"), [("a different key of sufficient length", "HS256"), (None, "none")]
)
def test_access_token_without_our_signature_is_refused(client, session, key, algorithm):
    assert not is_accepted(client, jwt.encode(decode_token(session.access_token), key, algorithm))


@pytest.mark.parametrize("access_token", ["", "a.b.c", "é", "e30.e30.", "W10.W10.", "x" * 5000])
def test_malformed_access_token_is_refused(client, access_token):
    assert not is_accepted(client, access_token)


def test_worker_deletes_only_expired_sessions(clock, owner, session):
    clock.advance_time(days=365)
    current_id = decode_token(start_session(owner).access_token)["sid"]

    delete_expired_sessions()

    assert [str(session_id) for session_id in db.session.scalars(select(UserSession.id))] == [current_id]
