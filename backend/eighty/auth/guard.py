"""Protects a route: `@blueprint.auth_required(token_auth)`, then `get_current_user()`."""

import secrets
from typing import NoReturn

from apiflask import HTTPTokenAuth

from eighty.accounts.models import User
from eighty.auth.errors import UnauthenticatedError
from eighty.auth.models import DeviceToken
from eighty.auth.tokens import authenticate_token
from eighty.hashing import hash_text
from eighty.services import get_settings

token_auth = HTTPTokenAuth()
operator_auth = HTTPTokenAuth(security_scheme_name="OperatorAuth")


@token_auth.verify_token  # type: ignore[untyped-decorator]
def verify_bearer_token(token: str | None) -> DeviceToken:
    return authenticate_token(token or "")


@operator_auth.verify_token  # type: ignore[untyped-decorator]
def verify_operator_token(token: str | None) -> bool:
    """Compare with OPERATOR_TOKEN. While that is unset, nobody is an operator."""
    expected_token = get_settings().operator_token
    if expected_token is None or not token:
        return False
    return secrets.compare_digest(hash_text(token), hash_text(expected_token.get_secret_value()))


def refuse_request(_error: object) -> NoReturn:
    raise UnauthenticatedError


token_auth.error_processor(refuse_request)
operator_auth.error_processor(refuse_request)


def get_current_token() -> DeviceToken:
    device_token = token_auth.current_user
    if not isinstance(device_token, DeviceToken):
        raise UnauthenticatedError
    return device_token


def get_current_user() -> User:
    return get_current_token().user
