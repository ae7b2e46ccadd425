"""Starts server processes for tests and benchmarks."""

import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path

import httpx2

SERVER_DIRECTORY = Path(__file__).parents[1]
WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


@contextmanager
def start_module(*arguments: str) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m ARGUMENTS` for the duration of the block, then stop it with SIGTERM."""
    with subprocess.Popen([sys.executable, "-m", *arguments], cwd=SERVER_DIRECTORY) as process:
        try:
            yield process
        finally:
            process.terminate()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {WAIT_TIMEOUT_SECONDS} seconds until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_for_api(base_url: str) -> None:
    def is_ready() -> bool:
        try:
            return httpx2.get(f"{base_url}/health/ready").is_success
        except httpx2.TransportError:
            return False

    wait_until(is_ready, f"{base_url} is ready")
