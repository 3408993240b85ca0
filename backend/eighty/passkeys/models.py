from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from eighty.database import Base

NoncePurpose = Literal["ticket", "registration", "authentication", "authorizationCode"]


class StoredPasskey(Base):
    __tablename__ = "passkeys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    name: Mapped[str]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]


class PasskeyNonce(Base):
    """A single-use secret: a registration ticket, a WebAuthn challenge or an authorisation code."""

    __tablename__ = "passkey_nonces"

    secret_hash: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[NoncePurpose] = mapped_column(String)
    # Null for a sign-in challenge, where the user is not known yet.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The PKCE challenge of the app that began the sign-in.
    code_challenge: Mapped[str | None]
    expires_at: Mapped[datetime]
