import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from eighty.accounts.models import User
from eighty.database import db
from eighty.hashing import hash_text
from eighty.passkeys.models import NoncePurpose, PasskeyNonce
from eighty.services import get_now

NONCE_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class NonceClaims:
    user: User | None
    code_challenge: str | None


def issue_nonce(
    purpose: NoncePurpose, *, user_id: UUID | None = None, code_challenge: str | None = None
) -> str:
    """Commit a new nonce and return its secret, in base64url."""
    secret = secrets.token_urlsafe(32)
    db.session.add(
        PasskeyNonce(
            secret_hash=hash_text(secret),
            purpose=purpose,
            user_id=user_id,
            code_challenge=code_challenge,
            expires_at=get_now() + NONCE_LIFETIME,
        )
    )
    db.session.commit()
    return secret


def consume_nonce(purpose: NoncePurpose, secret: str) -> NonceClaims | None:
    """Delete a live nonce and commit, so that it is spent even if the caller then fails."""
    row = db.session.execute(
        delete(PasskeyNonce)
        .filter_by(secret_hash=hash_text(secret), purpose=purpose)
        .where(PasskeyNonce.expires_at > get_now())
        .returning(PasskeyNonce.user_id, PasskeyNonce.code_challenge)
    ).one_or_none()
    db.session.commit()
    if row is None:
        return None
    user = db.session.get(User, row.user_id) if row.user_id else None
    return NonceClaims(user, row.code_challenge)
