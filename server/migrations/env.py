from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from folga.database import Base, build_sqlalchemy_url
from folga.settings import DatabaseSettings, load_settings

# The API imports every model, which registers its table in Base.metadata.
import_module("folga.app")


def is_managed_by_migrations(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Celery's PostgreSQL broker creates its own tables in the same database."""
    return not (object_type == "table" and name in ("kombu_message", "kombu_queue"))


def run_migrations() -> None:
    database_url = (
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
    engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(
            connection=connection,
            target_metadata=Base.metadata,
            include_name=is_managed_by_migrations,
        )
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
