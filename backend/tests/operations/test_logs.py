import logging
from typing import NoReturn

import pytest
from flask.testing import FlaskClient

from eighty.logs import PrivateFormatter
from tests.support import Player


@pytest.fixture
def log(caplog: pytest.LogCaptureFixture) -> pytest.LogCaptureFixture:
    caplog.set_level(logging.INFO, logger="eighty")
    return caplog


def format_log(log: pytest.LogCaptureFixture) -> str:
    return "\n".join(PrivateFormatter().format(record) for record in log.records)


def test_a_request_is_logged_by_its_route_pattern(
    client: FlaskClient, log: pytest.LogCaptureFixture
) -> None:
    client.get("/parent/secret-token?email=jo@example.com")

    assert format_log(log).startswith("GET /parent/<token> 410 ")
    assert "secret-token" not in format_log(log)


def test_an_exception_is_logged_without_its_message_or_the_path(
    player: Player, log: pytest.LogCaptureFixture, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_error(token: str) -> NoReturn:
        raise RuntimeError(token) from LookupError(player.email)

    monkeypatch.setattr("eighty.parents.pages.find_live_link", raise_error)

    player.client.get("/parent/secret-token")

    text = format_log(log)
    assert "builtins.LookupError" in text
    assert "secret-token" not in text
    assert player.email not in text
