from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eighty.accounts.models import User
from eighty.database import Base

ParentDecision = Literal["approved", "declined", "withdrawn"]
LinkStatus = Literal["pending", ParentDecision]


class ParentLink(Base):
    """An emailed link. Its token is the parent's only credential, so only its hash is stored."""

    __tablename__ = "parent_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[LinkStatus] = mapped_column(String, default="pending")
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
