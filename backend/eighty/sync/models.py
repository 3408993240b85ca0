from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from eighty.database import Base


class StoredRecord(Base):
    """The user is part of the key, so one player's id can never address another's row."""

    __tablename__ = "records"
    __table_args__ = (UniqueConstraint("user_id", "collection", "version"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    collection: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    month: Mapped[str | None]
    updated_at: Mapped[int] = mapped_column(BigInteger)
    device_id: Mapped[str]
    data: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class CollectionVersion(Base):
    """The highest version in a user's collection, incremented under the user's row lock.

    A sequence would not do: its values commit out of order, so a cursor would skip rows.
    """

    __tablename__ = "collection_versions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    collection: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
