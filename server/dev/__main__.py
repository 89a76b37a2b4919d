"""Runs the API, the Celery worker and Celery beat with the test login and the fake store."""

import argparse
import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from tempfile import TemporaryDirectory
from typing import NoReturn

import psycopg
import uvicorn
from alembic.util import CommandError
from sqlalchemy.exc import SQLAlchemyError

from dev.database import create_temporary_database, prepare_database
from dev.settings import DevSettings
from folga.settings import load_settings

SHUTDOWN_TIMEOUT_SECONDS = 3
TEST_RUN_RATE_LIMIT = 1_000_000


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: object) -> None:
        # The terminal and `npm run dev` each send the signal. uvicorn would abort its shutdown on
        # the second one, then raise it again and so skip the cleanup in main.
        self.should_exit = True


def main() -> None:
    is_temporary = parse_arguments().temporary_database
    settings = load_settings(DevSettings)
    config = uvicorn.Config(
        "dev.main:app", log_level="warning", timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS
    )
    server = DevServer(config)
    # uvicorn handles signals only while it runs, not during the setup and the cleanup below.
    signal.signal(signal.SIGINT, server.handle_exit)
    signal.signal(signal.SIGTERM, server.handle_exit)

    with ExitStack() as stack:
        host = "127.0.0.1" if is_temporary else "0.0.0.0"
        try:
            server_socket = stack.enter_context(socket.create_server((host, settings.port)))
        except OSError as error:
            exit_with_reason(f"PORT {settings.port} is not available", error)

        try:
            if is_temporary:
                stack.enter_context(use_temporary_storage(settings.database_url))
            else:
                prepare_database(settings.database_url)
        except (psycopg.Error, SQLAlchemyError, CommandError, ValueError) as error:
            exit_with_reason("PostgreSQL at DATABASE_URL is not usable", error)

        stack.enter_context(run_celery("worker", "--pool=solo"))
        stack.enter_context(run_celery("beat"))
        print(f"Folga API on http://{host}:{settings.port}", flush=True)
        server.run(sockets=[server_socket])


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="for tests: listen on loopback only, lift the rate limits, discard all data on exit",
    )
    return parser.parse_args()


def exit_with_reason(reason: str, error: Exception) -> NoReturn:
    first_line = str(error).partition("\n")[0]
    sys.exit(f"Cannot start the server. {reason}: {first_line}")


@contextmanager
def use_temporary_storage(server_url: str) -> Iterator[None]:
    """dev.main reads its settings from the environment, in this process and in Celery's."""
    with (
        create_temporary_database(server_url) as database_url,
        TemporaryDirectory(prefix="folga-backups-") as backup_directory,
    ):
        os.environ.update(
            DATABASE_URL=database_url,
            BACKUP_DIRECTORY=backup_directory,
            SIGN_INS_PER_MINUTE=str(TEST_RUN_RATE_LIMIT),
            BACKUPS_PER_HOUR=str(TEST_RUN_RATE_LIMIT),
        )
        yield


@contextmanager
def run_celery(*arguments: str) -> Iterator[None]:
    command = [sys.executable, "-m", "celery", "--app=dev.main:celery_app", "--quiet", *arguments]
    process = subprocess.Popen(command, stdin=subprocess.DEVNULL)
    try:
        yield
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


if __name__ == "__main__":
    main()
