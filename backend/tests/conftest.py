"""One application on a real PostgreSQL database, emptied before each test."""

import os
from collections.abc import Iterator
from typing import Any

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient

from dev.database import prepare_database
from dev.outbox import Outbox
from dev.players import PlayerOptions, create_player
from dev.receipts import FakeReceiptVerifier
from dev.settings import DevSettings
from eighty.app import create_app
from eighty.auth.tokens import issue_token
from eighty.database import Base, db
from eighty.limiter import limiter
from eighty.settings import Settings
from tests.support import START_TIME, ManualClock, Player, PlayerFactory, create_authorized_client


@pytest.fixture(scope="session")
def settings(tmp_path_factory: pytest.TempPathFactory) -> Settings:
    database_name = os.environ.get("TEST_DATABASE_NAME", "eighty_test")
    database_url = DevSettings().sqlalchemy_url.set(database=database_name)
    return DevSettings(
        database_url=database_url.render_as_string(hide_password=False),
        public_url="https://eighty.example.com",
        media_directory=tmp_path_factory.mktemp("media"),
        redis_url=None,
        rate_limits_enabled=True,
    )


@pytest.fixture(scope="session")
def clock() -> ManualClock:
    return ManualClock()


@pytest.fixture(scope="session")
def outbox() -> Outbox:
    return Outbox()


@pytest.fixture(scope="session")
def shared_app(settings: Settings, clock: ManualClock, outbox: Outbox) -> APIFlask:
    prepare_database(settings.sqlalchemy_url, reset=True)
    return create_app(
        settings, clock=clock, mail_sender=outbox, receipt_verifier=FakeReceiptVerifier()
    )


@pytest.fixture
def app(shared_app: APIFlask, clock: ManualClock, outbox: Outbox) -> APIFlask:
    clock.now = START_TIME
    outbox.messages.clear()
    limiter.reset()
    with shared_app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    return shared_app


@pytest.fixture
def without_rate_limits(app: APIFlask) -> Iterator[None]:
    limiter.enabled = False
    yield
    limiter.enabled = True


@pytest.fixture
def client(app: APIFlask) -> FlaskClient:
    """A client that is not signed in."""
    return app.test_client()


@pytest.fixture
def make_player(app: APIFlask) -> PlayerFactory:
    """Create a signed-in player from the keyword arguments of `PlayerOptions`."""

    def make(**options: Any) -> Player:
        with app.app_context():
            user = create_player(PlayerOptions(**options))
            token = issue_token(user)
        return Player(user.id, user.email, token, create_authorized_client(app, token))

    return make


@pytest.fixture
def player(make_player: PlayerFactory) -> Player:
    return make_player()
