import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.02)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


def run_python(*arguments, environment):
    """Run Python to completion with only `environment` set."""
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@contextmanager
def start_python(*arguments, environment, output=None):
    process = subprocess.Popen(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=output,
        stderr=output,
        # A process group of its own lets a test check that no child is left.
        start_new_session=True,
    )
    try:
        yield process
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


def create_client(port):
    base_url = f"http://127.0.0.1:{port}"
    # uvicorn closes idle connections, which would race with their reuse between slow tests.
    limits = httpx2.Limits(max_keepalive_connections=0)
    return httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, limits=limits, trust_env=False)


def is_healthy(client):
    try:
        return client.get("/health").is_success
    except httpx2.TransportError:
        return False


@dataclass
class ApiProcess:
    process: subprocess.Popen
    client: httpx2.Client
    events_url: str
    log_path: Path


@contextmanager
def start_api_process(database_url, directory):
    port = find_free_port()
    log_path = directory / f"api-{port}.log"
    arguments = ["-m", "uvicorn", "dev.main:app", "--host=127.0.0.1", f"--port={port}"]
    environment = {
        "DATABASE_URL": database_url,
        "BACKUP_DIRECTORY": str(directory / "backups"),
        "SIGN_INS_PER_MINUTE": "100000",
    }
    with (
        log_path.open("w") as log_file,
        start_python(*arguments, environment=environment, output=log_file) as process,
        create_client(port) as client,
    ):
        wait_until(lambda: is_healthy(client))
        yield ApiProcess(process, client, f"ws://127.0.0.1:{port}/sync/events", log_path)
