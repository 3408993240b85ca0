from pathlib import Path
from typing import Self

from pydantic import AwareDatetime, Field, SecretStr, model_validator

from eighty.settings import Settings

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent


class DevSettings(Settings):
    """Defaults for everything, so that development needs no environment."""

    port: int = 5080
    dev_now: AwareDatetime | None = None
    database_url: str = "postgresql:///eighty_dev"
    secret_key: SecretStr = SecretStr("development-secret-key-not-for-production")
    public_url: str = ""
    media_directory: Path = BACKEND_DIRECTORY / "instance" / "media"
    operator_token: SecretStr | None = SecretStr("development-operator-token-not-for-production")
    passkey_redirect_uris: list[str] = Field(["eighty://passkey", "http://localhost/passkey"])
    # A Playwright run signs in hundreds of players from one IP address.
    rate_limits_enabled: bool = False

    @model_validator(mode="after")
    def default_public_url_to_localhost(self) -> Self:
        self.public_url = self.public_url or f"http://localhost:{self.port}"
        return self
