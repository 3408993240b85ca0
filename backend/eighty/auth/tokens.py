"""Bearer tokens. The expiry is in the database row, not the JWT, so that use can extend it."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, update

from eighty.accounts.models import User
from eighty.auth.errors import AccountDeletedError, UnauthenticatedError
from eighty.auth.models import DeviceToken
from eighty.database import db
from eighty.services import get_now

TOKEN_LIFETIME = timedelta(days=90)
# Renewing on every request would turn each read into a write.
RENEWAL_INTERVAL = timedelta(days=1)


def issue_token(user: User) -> str:
    device_token = DeviceToken(user_id=user.id, expires_at=get_now() + TOKEN_LIFETIME)
    db.session.add(device_token)
    db.session.commit()
    token: str = create_access_token(
        str(user.id), expires_delta=False, additional_claims={"jti": str(device_token.id)}
    )
    return token


def authenticate_token(token: str) -> DeviceToken:
    """Return the live row behind `token`, renewing it if due, or raise a 401 error."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeError):
        raise UnauthenticatedError from None

    device_token = db.session.get(DeviceToken, UUID(claims["jti"]))
    if device_token is None and db.session.get(User, UUID(claims["sub"])) is None:
        raise AccountDeletedError
    if device_token is None or device_token.expires_at <= get_now():
        raise UnauthenticatedError

    renew_token_if_due(device_token)
    return device_token


def renew_token_if_due(device_token: DeviceToken) -> None:
    expires_at = get_now() + TOKEN_LIFETIME
    if expires_at - device_token.expires_at >= RENEWAL_INTERVAL:
        db.session.execute(
            update(DeviceToken).filter_by(id=device_token.id).values(expires_at=expires_at)
        )
        db.session.commit()


def revoke_token(device_token: DeviceToken) -> None:
    db.session.execute(delete(DeviceToken).filter_by(id=device_token.id))
    db.session.commit()
