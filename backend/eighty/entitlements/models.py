from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from eighty.database import Base
from eighty.entitlements.receipts import Product

GrantSource = Literal["store", "partnerLink", "operator"]


class EntitlementGrant(Base):
    """Access from one source. A player's entitlement is the grant that expires last."""

    __tablename__ = "entitlement_grants"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    source: Mapped[GrantSource] = mapped_column(String, primary_key=True)
    product: Mapped[Product] = mapped_column(String)
    is_trial: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]
    # Unique, so that one purchase cannot unlock several accounts.
    subscription_id: Mapped[str | None] = mapped_column(unique=True)
