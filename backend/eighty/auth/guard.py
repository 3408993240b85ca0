"""Protects a route: `@blueprint.auth_required(token_auth)`, then `get_current_user()`."""

from apiflask import HTTPTokenAuth

from eighty.accounts.models import User
from eighty.auth.errors import UnauthenticatedError
from eighty.auth.models import DeviceToken
from eighty.auth.tokens import authenticate_token

token_auth = HTTPTokenAuth()


@token_auth.verify_token  # type: ignore[untyped-decorator]
def verify_bearer_token(token: str | None) -> DeviceToken:
    return authenticate_token(token or "")


def get_current_token() -> DeviceToken:
    device_token = token_auth.current_user
    if not isinstance(device_token, DeviceToken):
        raise UnauthenticatedError
    return device_token


def get_current_user() -> User:
    return get_current_token().user
