"""Runs migrations on the caller's connection, or else on DATABASE_URL."""

from alembic import context
from sqlalchemy import Connection, create_engine

import eighty.app  # noqa: F401  (importing the application registers every model)
from eighty.database import Base
from eighty.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_engine(DatabaseSettings().sqlalchemy_url).connect() as own_connection:
        run_migrations(own_connection)
