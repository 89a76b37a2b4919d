import asyncio
from datetime import UTC, datetime

import psycopg
import pytest
import time_machine
from fastapi.testclient import TestClient

from dev.database import create_temporary_database
from dev.fakes import ConsoleMailer, FakeIdentityVerifier
from dev.settings import DevSettings
from folga.app import create_app
from folga.context import Context, Services
from folga.database import build_libpq_url, open_database
from folga.settings import Settings
from tests.support.device import sign_in, sign_in_with_premium
from tests.support.processes import start_api_process
from tests.support.stubs import StubStore


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        yield url


@pytest.fixture(scope="session")
def database(database_url):
    with psycopg.connect(build_libpq_url(database_url), autocommit=True) as connection:
        yield connection


@pytest.fixture(autouse=True)
def empty_tables(database):
    database.execute(
        "DELETE FROM accounts; DELETE FROM outbox_mail; DELETE FROM rate_limit_counters"
    )


@pytest.fixture
def count_rows(database):
    return lambda table: database.execute(f"SELECT count(*) FROM {table}").fetchone()[0]


@pytest.fixture
def clock():
    """A stopped clock, which a test moves with `shift`."""
    with time_machine.travel(datetime(2027, 1, 9, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        session_secret="test-session-secret-of-32-characters",
        backup_directory=tmp_path / "backups",
        broker_url=None,
    )


@pytest.fixture
def list_backup_files(settings):
    return lambda: list(settings.backup_directory.glob("*/*"))


@pytest.fixture
def store():
    return StubStore()


@pytest.fixture
def identity_verifier():
    return FakeIdentityVerifier()


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def services(identity_verifier, store, mailer):
    return Services(identity_verifier, store, mailer)


@pytest.fixture
def client(settings, services, clock):
    with TestClient(create_app(settings, services)) as test_client:
        yield test_client


@pytest.fixture
def run_task(settings, services):
    async def run_with_context(task_function):
        async with open_database(settings.database_url) as session_factory:
            await task_function(Context(settings, services, session_factory))

    return lambda task_function: asyncio.run(run_with_context(task_function))


@pytest.fixture
def free_device(client):
    return sign_in(client)


@pytest.fixture
def device(client):
    return sign_in_with_premium(client)


@pytest.fixture
def other_account_device(client):
    return sign_in_with_premium(client, "bruno@example.com")


@pytest.fixture(scope="session")
def first_api(database_url, tmp_path_factory):
    """A real uvicorn process on the test database. It runs on the real clock."""
    with start_api_process(database_url, tmp_path_factory.getbasetemp()) as api:
        yield api


@pytest.fixture(scope="session")
def second_api(database_url, tmp_path_factory):
    with start_api_process(database_url, tmp_path_factory.getbasetemp()) as api:
        yield api
