"""Entry point of the live gateway: `python -m clearwell.live`. Any number of copies can run at once."""

import asyncio
import signal

from clearwell.context import get_settings
from clearwell.live.gateway import Gateway
from clearwell.production import create_production_app


async def run_gateway() -> None:
    """Runs until SIGINT or SIGTERM, then closes the connections, so that the apps reconnect elsewhere."""
    app = create_production_app()
    with app.app_context():
        settings = get_settings()
    async with Gateway(app).serve_clients(settings.live_host, settings.live_port) as server:
        for stop_signal in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(stop_signal, server.close)
        await server.wait_closed()


if __name__ == "__main__":
    asyncio.run(run_gateway())
