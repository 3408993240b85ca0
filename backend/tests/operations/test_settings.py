import pytest
from pydantic import ValidationError

from eighty.production import ProductionSettings

ENVIRONMENT = {
    "DATABASE_URL": "postgres://eighty:database-password@localhost/eighty",
    "SECRET_KEY": "a-secret-key-of-at-least-32-characters",
    "PUBLIC_URL": "https://eighty.example.com/",
    "REDIS_URL": "redis://localhost",
    "MEDIA_DIRECTORY": "/var/lib/eighty/media",
    "TRUSTED_PROXY_COUNT": "1",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch: pytest.MonkeyPatch) -> None:
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_a_hosting_providers_database_url_is_accepted() -> None:
    assert ProductionSettings().sqlalchemy_url.drivername == "postgresql+psycopg"


def test_the_public_url_is_reduced_to_an_origin() -> None:
    assert ProductionSettings().public_url == "https://eighty.example.com"


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_production_refuses_to_start_without(name: str, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        ProductionSettings()


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", "short"), ("PUBLIC_URL", "http://eighty.example.com")]
)
def test_production_refuses_an_unsafe_value(
    name: str, value: str, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        ProductionSettings()


def test_the_refusal_quotes_no_secret(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("SECRET_KEY", "short-secret")

    with pytest.raises(ValidationError) as refusal:
        ProductionSettings()

    assert "short-secret" not in str(refusal.value)
