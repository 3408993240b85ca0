"""The declarative base and the request-scoped session."""

from datetime import datetime

from flask_sqlalchemy import SQLAlchemy
from pydantic_core import from_json
from sqlalchemy import DateTime, MetaData
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    # Deterministic constraint names, so that a migration can refer to them.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True)}  # noqa: RUF012


db = SQLAlchemy(
    metadata=Base.metadata,
    session_options={"expire_on_commit": False},
    engine_options={
        "pool_pre_ping": True,
        # Bound parameters hold addresses and health data, and exceptions reach the logs.
        "hide_parameters": True,
        # Parsing JSONB dominates a first sync, and this parser is faster than the standard one.
        "json_deserializer": from_json,
        "connect_args": {"connect_timeout": 5},
    },
)
