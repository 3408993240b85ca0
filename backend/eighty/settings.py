"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    # Validation errors reach the logs, and the input holds secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    # Without Redis, tasks run inline, and rate limits and sockets are local to the process.
    redis_url: str | None = None
    media_directory: Path
    operator_token: SecretStr | None = Field(default=None, min_length=32)
    passkey_redirect_uris: list[str] = ["eighty://passkey"]
    trusted_proxy_count: int = Field(default=0, ge=0)
    rate_limits_enabled: bool = True
    socket_async_mode: Literal["threading", "gevent"] = "threading"

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
