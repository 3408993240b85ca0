"""Creates and migrates the development and test databases."""

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Engine, NullPool, create_engine, text

from dev.settings import BACKEND_DIRECTORY


def create_maintenance_engine(url: URL) -> Engine:
    return create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )


def create_database_if_absent(url: URL) -> None:
    with create_maintenance_engine(url).connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}) is None:
            name = connection.dialect.identifier_preparer.quote(str(url.database))
            connection.execute(text(f"CREATE DATABASE {name}"))


def drop_database(url: URL) -> None:
    with create_maintenance_engine(url).connect() as connection:
        name = connection.dialect.identifier_preparer.quote(str(url.database))
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def migrate_database(url: URL) -> None:
    with create_engine(url, poolclass=NullPool).begin() as connection:
        config = Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"connection": connection})
        command.upgrade(config, "head")


def prepare_database(url: URL, *, reset: bool) -> None:
    if reset:
        drop_database(url)
    create_database_if_absent(url)
    migrate_database(url)
