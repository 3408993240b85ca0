import re
from datetime import datetime
from typing import Annotated, Literal
from urllib.parse import urlencode
from uuid import UUID

from pydantic import BaseModel, Field, field_validator

from eighty.schemas import RequestModel, ResponseModel
from eighty.services import get_settings

LOCALHOST_PORT = re.compile(r"(?<=^http://localhost):[0-9]+")

# 32 bytes in base64url: a nonce or a SHA-256 digest.
Base64Secret = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{43}$")]


class AuthorizationQuery(BaseModel):
    """The OAuth parameters with which the app opens a page, hence snake_case."""

    redirect_uri: str
    state: str = Field(max_length=256)

    @field_validator("redirect_uri")
    @classmethod
    def require_allowed_uri(cls, redirect_uri: str) -> str:
        # As in RFC 8252, an allowed localhost URI may use any port.
        if LOCALHOST_PORT.sub("", redirect_uri) not in get_settings().passkey_redirect_uris:
            raise ValueError("redirect_uri is not in PASSKEY_REDIRECT_URIS")
        return redirect_uri

    def build_return_url(self, **parameters: str) -> str:
        return f"{self.redirect_uri}?{urlencode({**parameters, 'state': self.state})}"


class SignInQuery(AuthorizationQuery):
    code_challenge: Base64Secret
    code_challenge_method: Literal["S256"]


class RegistrationQuery(AuthorizationQuery):
    ticket: Base64Secret


class CredentialForm(BaseModel):
    challenge: Base64Secret
    credential: str = Field(max_length=20_000)


class CodeExchange(RequestModel):
    code: Base64Secret
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class RegistrationTicket(ResponseModel):
    ticket: str


class Passkey(ResponseModel):
    id: UUID
    name: str = Field(description="The kind of device that it was created on.")
    created_at: datetime
    last_used_at: datetime | None


class PasskeyList(ResponseModel):
    passkeys: list[Passkey]
