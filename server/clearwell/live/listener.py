"""Receives the notifications of `clearwell.notifications` from PostgreSQL."""

import asyncio
import json
import logging
from collections.abc import Awaitable, Callable
from typing import NoReturn

import psycopg
from psycopg import sql
from sqlalchemy.exc import SQLAlchemyError

from clearwell.notifications import NOTIFY_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


async def listen_for_changes(
    database_url: str,
    on_connect: Callable[[], None],
    on_change: Callable[[dict[str, str]], Awaitable[None]],
) -> NoReturn:
    """Reconnects after any database error. Notifications sent before `on_connect` is called are lost."""
    while True:
        try:
            async with await _open_connection(database_url) as connection:
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(NOTIFY_CHANNEL)))
                on_connect()
                async for notification in connection.notifies():
                    await on_change(json.loads(notification.payload))
        except (psycopg.OperationalError, SQLAlchemyError) as error:
            logger.warning("Database unavailable, reconnecting in %d s: %s", RECONNECT_DELAY_SECONDS, error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _open_connection(database_url: str) -> psycopg.AsyncConnection:
    # A listener never writes, so only TCP keepalives detect a half-open connection.
    return await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        application_name="clearwell-live",
        connect_timeout=5,
        keepalives_idle=30,
        keepalives_interval=10,
        keepalives_count=3,
    )
