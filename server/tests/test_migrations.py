import io

import pytest
from alembic import command

from dev.database import build_alembic_config, create_temporary_database


@pytest.fixture
def alembic_config(database_url):
    with create_temporary_database(database_url) as url:
        yield build_alembic_config(url)


def check_migrations(alembic_config):
    """Return the output of `alembic check`, which raises if the schema differs from the models."""
    alembic_config.stdout = io.StringIO()
    command.check(alembic_config)
    return alembic_config.stdout.getvalue()


def test_migrations_match_the_models(database_url):
    output = check_migrations(build_alembic_config(database_url))

    assert output == "No new upgrade operations detected.\n"


def test_migrations_apply_again_after_a_full_downgrade(alembic_config):
    command.downgrade(alembic_config, "base")
    command.upgrade(alembic_config, "head")

    assert check_migrations(alembic_config) == "No new upgrade operations detected.\n"
