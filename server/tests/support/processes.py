import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from pathlib import Path

import requests

from tests.support.concurrency import WAIT_TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_process(*arguments, cwd=SERVER_DIRECTORY, **options):
    with subprocess.Popen(arguments, cwd=cwd, text=True, **options) as process:
        try:
            yield process
        finally:
            process.terminate()
            process.wait(WAIT_TIMEOUT_SECONDS)


def wait_for_health(base_url):
    def is_healthy():
        with suppress(requests.ConnectionError):
            return requests.get(f"{base_url}/health").ok

    wait_until(is_healthy)


@contextmanager
def run_api(environment, memory_cap_bytes=None):
    """Runs the production entry point under gunicorn. Yields its base URL and its process group id."""
    address = f"127.0.0.1:{find_free_port()}"
    command = [sys.executable, "-m", "gunicorn", "--bind", address]
    if memory_cap_bytes:
        command = ["sh", "-c", f'ulimit -d {memory_cap_bytes // 1024} && exec "$@"', "sh", *command]
    with run_process(*command, env=environment, stderr=subprocess.DEVNULL, start_new_session=True) as process:
        wait_for_health(f"http://{address}")
        yield f"http://{address}", process.pid
