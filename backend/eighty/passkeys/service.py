import hashlib
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from webauthn.helpers import bytes_to_base64url

from eighty.accounts.models import User
from eighty.database import db
from eighty.errors import ApiError, FieldError, NotFoundError
from eighty.passkeys.models import StoredPasskey
from eighty.passkeys.nonces import consume_nonce, issue_nonce

MAX_PASSKEYS = 10

# In order: an iPhone's user agent also mentions Mac, and an Android phone's mentions Linux.
DEVICE_NAMES = {
    "iPhone": "iPhone",
    "iPad": "iPad",
    "Android": "Android phone",
    "Macintosh": "Mac or iPad",
    "Windows": "Windows PC",
}


def list_passkeys(user: User) -> Sequence[StoredPasskey]:
    return db.session.scalars(
        select(StoredPasskey).filter_by(user_id=user.id).order_by(StoredPasskey.created_at)
    ).all()


def issue_ticket(user: User) -> str:
    """Return a secret that lets the registration page act for `user`, who has no cookie there."""
    if len(list_passkeys(user)) >= MAX_PASSKEYS:
        message = f"You can have up to {MAX_PASSKEYS} passkeys. Remove one first."
        raise ApiError(409, "too_many_passkeys", message)
    return issue_nonce("ticket", user_id=user.id)


def delete_passkey(user: User, passkey_id: UUID) -> None:
    deleted_id = db.session.scalar(
        delete(StoredPasskey).filter_by(id=passkey_id, user_id=user.id).returning(StoredPasskey.id)
    )
    if deleted_id is None:
        raise NotFoundError
    db.session.commit()


def redeem_authorization_code(code: str, code_verifier: str) -> User:
    """Return the user who was given `code`, if `code_verifier` matches its PKCE challenge."""
    claims = consume_nonce("authorizationCode", code)
    code_challenge = bytes_to_base64url(hashlib.sha256(code_verifier.encode()).digest())
    if claims is None or claims.user is None or claims.code_challenge != code_challenge:
        raise FieldError("code", "That sign-in timed out. Try again.", "code_expired")
    return claims.user


def get_device_name(user_agent: str) -> str:
    return next((name for marker, name in DEVICE_NAMES.items() if marker in user_agent), "Passkey")
