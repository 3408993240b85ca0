from pydantic import Field

from eighty.accounts.schemas import Account
from eighty.schemas import Email, RequestModel, ResponseModel


class PasscodeRequest(RequestModel):
    email: Email


class PasscodeSubmission(RequestModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class SignIn(ResponseModel):
    token: str
    account: Account
