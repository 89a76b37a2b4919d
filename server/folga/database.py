from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

from sqlalchemy import URL, DateTime, MetaData, Text, exc, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

CONNECT_TIMEOUT_SECONDS = 5

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
}

DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str) -> str:
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        build_sqlalchemy_url(database_url),
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # A prepared statement is planned for the average account, and stalls on a large one.
            "prepare_threshold": None,
        },
        pool_pre_ping=True,
        # Statement parameters hold names, amounts and tokens, and exceptions are logged.
        hide_parameters=True,
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()
