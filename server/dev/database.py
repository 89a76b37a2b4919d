"""Creates the databases of the development server, the tests and the benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from folga.database import CONNECT_TIMEOUT_SECONDS, build_libpq_url

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is absent, and migrate it."""
    database_name = make_url(database_url).database or "postgres"
    with connect_to_server(database_url) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if cursor.fetchone() is None:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(database_name)))
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new migrated database on the server of `server_url`, then drop it."""
    database_name = f"folga_temporary_{uuid4().hex}"
    url = make_url(server_url).set(database=database_name)
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(Identifier(database_name)))


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database, since the one in `database_url` may not exist."""
    return psycopg.connect(
        build_libpq_url(database_url),
        dbname="postgres",
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
