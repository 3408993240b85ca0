from eighty.accounts.models import User
from eighty.accounts.service import build_account, get_or_create_user
from eighty.auth.passcodes import consume_passcode
from eighty.auth.schemas import SignIn
from eighty.auth.tokens import issue_token


def sign_in_user(user: User) -> SignIn:
    return SignIn(token=issue_token(user), account=build_account(user))


def sign_in_with_passcode(email: str, code: str) -> SignIn:
    consume_passcode(email, code)
    return sign_in_user(get_or_create_user(email))
