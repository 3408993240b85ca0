from collections.abc import Iterator

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import create_engine, inspect

from dev.database import drop_database, prepare_database
from dev.settings import BACKEND_DIRECTORY
from eighty.settings import Settings


@pytest.fixture
def migrated_config(settings: Settings) -> Iterator[Config]:
    """Alembic's configuration for a database that was migrated from empty to head."""
    url = settings.sqlalchemy_url.set(database=f"{settings.sqlalchemy_url.database}_migrations")
    prepare_database(url, reset=True)
    with create_engine(url).begin() as connection:
        yield Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"connection": connection})
    drop_database(url)


def test_the_migrations_match_the_models(migrated_config: Config) -> None:
    command.check(migrated_config)


def test_the_migrations_downgrade_to_an_empty_database(migrated_config: Config) -> None:
    command.downgrade(migrated_config, "base")

    assert inspect(migrated_config.attributes["connection"]).get_table_names() == [
        "alembic_version"
    ]
