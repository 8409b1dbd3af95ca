"""Relays change hints to WebSocket clients. A hint carries no record: the app answers it with a sync."""

import asyncio
import json
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager, suppress
from http import HTTPStatus
from uuid import UUID

from flask import Flask
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from websockets.asyncio.server import Server, ServerConnection, broadcast, serve
from websockets.exceptions import ConnectionClosed
from websockets.frames import CloseCode
from websockets.http11 import Request, Response

from clearwell.api.schema import Schema
from clearwell.auth.access_tokens import find_token_user
from clearwell.context import get_settings
from clearwell.database import db
from clearwell.live.listener import listen_for_changes
from clearwell.properties.models import Membership

MAX_MESSAGE_BYTES = 2048
MAX_CONNECTIONS_PER_USER = 20
CLOSE_UNAUTHORIZED = 4401
ACCOUNT_CHANGED = {"type": "accountChanged"}


class _AuthenticationMessage(Schema):
    access_token: str


class Gateway:
    def __init__(
        self,
        app: Flask,
        authentication_timeout_seconds: float = 10,
        token_check_interval_seconds: float = 300,
    ) -> None:
        self._app = app
        self._authentication_timeout_seconds = authentication_timeout_seconds
        self._token_check_interval_seconds = token_check_interval_seconds
        self._connections_by_user_id: dict[UUID, set[ServerConnection]] = {}
        self._has_listened = asyncio.Event()

    @asynccontextmanager
    async def serve_clients(self, host: str, port: int) -> AsyncIterator[Server]:
        """Accepts clients from the moment that the database is reachable until the context exits."""
        with self._app.app_context():
            database_url = get_settings().database_url
        async with asyncio.TaskGroup() as tasks:
            listener = tasks.create_task(
                listen_for_changes(database_url, self._resync_clients, self._relay_change)
            )
            await self._has_listened.wait()
            async with serve(
                self._handle_connection,
                host,
                port,
                max_size=MAX_MESSAGE_BYTES,
                compression=None,
                process_request=_handle_health_check,
            ) as server:
                yield server
            listener.cancel()

    async def _handle_connection(self, connection: ServerConnection) -> None:
        try:
            message = await asyncio.wait_for(connection.recv(), self._authentication_timeout_seconds)
            await self._subscribe_client(
                connection, _AuthenticationMessage.model_validate_json(message).access_token
            )
        except (TimeoutError, ValidationError):
            await connection.close(CLOSE_UNAUTHORIZED, "The first message must contain accessToken")
        except SQLAlchemyError:
            await connection.close(CloseCode.TRY_AGAIN_LATER, "The database is unavailable")
        except ConnectionClosed:
            return

    async def _subscribe_client(self, connection: ServerConnection, access_token: str) -> None:
        if user_id := await asyncio.to_thread(self._find_user_id, access_token):
            connections = self._connections_by_user_id.setdefault(user_id, set())
            if len(connections) >= MAX_CONNECTIONS_PER_USER:
                await connection.close(CloseCode.TRY_AGAIN_LATER, "The user has too many connections")
                return
            connections.add(connection)
            try:
                await connection.send(json.dumps({"type": "ready"}))
                await self._wait_for_close_or_revocation(connection, access_token)
            finally:
                connections.remove(connection)
                if not connections:
                    del self._connections_by_user_id[user_id]
        await connection.close(CLOSE_UNAUTHORIZED, "accessToken is invalid, expired or revoked")

    async def _wait_for_close_or_revocation(self, connection: ServerConnection, access_token: str) -> None:
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(connection.wait_closed(), self._token_check_interval_seconds)
                return
            if await asyncio.to_thread(self._find_user_id, access_token) is None:
                return

    def _resync_clients(self) -> None:
        """Makes every client sync, because hints were lost while the database was unreachable."""
        self._has_listened.set()
        self._send_hint(self._connections_by_user_id, ACCOUNT_CHANGED)

    async def _relay_change(self, change: dict[str, str]) -> None:
        if change["type"] == "accountChanged":
            self._send_hint([UUID(change["userId"])], ACCOUNT_CHANGED)
        elif self._connections_by_user_id:
            # Members are read for each hint, so a removed member receives none after the removal.
            self._send_hint(
                await asyncio.to_thread(self._list_member_ids, UUID(change["propertyId"])), change
            )

    def _send_hint(self, user_ids: Iterable[UUID], hint: dict[str, str]) -> None:
        for user_id in user_ids:
            broadcast(self._connections_by_user_id.get(user_id, ()), json.dumps(hint))

    def _find_user_id(self, access_token: str) -> UUID | None:
        with self._app.app_context():
            user = find_token_user(access_token)
            return user.id if user else None

    def _list_member_ids(self, property_id: UUID) -> list[UUID]:
        statement = select(Membership.user_id).filter_by(property_id=property_id, status="active")
        with self._app.app_context():
            return list(filter(None, db.session.scalars(statement)))


def _handle_health_check(connection: ServerConnection, request: Request) -> Response | None:
    return connection.respond(HTTPStatus.OK, "ok\n") if request.path == "/health" else None
