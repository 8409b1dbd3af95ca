"""Runs servers on free ports in background threads."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from queue import SimpleQueue
from threading import Event, Thread

from flask import Flask
from werkzeug.serving import make_server

from clearwell.live.gateway import Gateway

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 30


@contextmanager
def serve_app_in_thread(app: Flask) -> Iterator[str]:
    """Yields the address of `app`."""
    server = make_server(HOST, 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.05}, daemon=True).start()
    try:
        yield f"http://{HOST}:{server.port}"
    finally:
        server.shutdown()


@contextmanager
def serve_gateway_in_thread(gateway: Gateway) -> Iterator[str]:
    """Yields the address of `gateway`."""
    ports: SimpleQueue[int] = SimpleQueue()
    stop_event = Event()

    async def serve_until_stopped() -> None:
        async with gateway.serve_clients(HOST, 0) as server:
            ports.put(next(iter(server.sockets)).getsockname()[1])
            await asyncio.to_thread(stop_event.wait)

    thread = Thread(target=lambda: asyncio.run(serve_until_stopped()), daemon=True)
    thread.start()
    try:
        yield f"ws://{HOST}:{ports.get(timeout=START_TIMEOUT_SECONDS)}"
    finally:
        stop_event.set()
        thread.join(START_TIMEOUT_SECONDS)
