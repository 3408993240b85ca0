from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from eighty.database import Base

Approval = Literal["none", "pending", "approved", "declined"]
Country = Literal[
    "england",
    "scotland",
    "wales",
    "northernIreland",
    "ireland",
    "newZealand",
    "australia",
    "southAfrica",
    "usa",
    "canada",
    "other",
]


class User(Base):
    """Every table with personal data refers to this one with ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    first_name: Mapped[str | None]
    date_of_birth: Mapped[date | None]
    country: Mapped[Country | None] = mapped_column(String)
    parent_email: Mapped[str | None]
    approval: Mapped[Approval] = mapped_column(String, default="none")
    has_used_trial: Mapped[bool] = mapped_column(default=False)
    # Incremented whenever the response of GET /account changes.
    account_version: Mapped[int] = mapped_column(BigInteger, default=1)
    # The last restore from a backup, in milliseconds since the Unix epoch; 0 if there was none.
    restored_at: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[datetime]
