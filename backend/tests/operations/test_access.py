import re
from collections.abc import Iterator
from typing import cast
from uuid import uuid4

import pytest
from flask import Flask
from flask.testing import FlaskClient

from eighty.database import db
from eighty.sync.collections import COLLECTIONS
from eighty.sync.store import RecordJson, write_records
from tests.records import (
    make_check_in,
    make_record,
    make_set,
    make_tombstone,
    pull_records,
    push_records,
)
from tests.support import Player, PlayerFactory, read_json

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "GET /static/<path:filename>",
    "GET /media/<uuid:clip_id>",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/passkey",
    "GET /passkeys/sign-in",
    "POST /passkeys/sign-in",
    "GET /passkeys/register",
    "POST /passkeys/register",
    "GET /join/<code_text>",
    "GET /club/<code_text>",
    "GET /parent/<token>",
    "POST /parent/<token>",
}


def list_routes(app: Flask) -> Iterator[tuple[str, str]]:
    for rule in app.url_map.iter_rules():
        for method in (rule.methods or set()) - {"HEAD", "OPTIONS"}:
            yield method, rule.rule


def test_every_route_outside_the_public_list_needs_a_token(app: Flask, client: FlaskClient) -> None:
    open_routes = {
        f"{method} {pattern}"
        for method, pattern in list_routes(app)
        if client.open(re.sub("<.+?>", str(uuid4()), pattern), method=method).status_code != 401
    }

    assert open_routes == PUBLIC_ROUTES


@pytest.fixture
def other_player(app: Flask, make_player: PlayerFactory) -> Player:
    """A player with no records, beside one who has a record in every collection."""
    owner = make_player()
    with app.app_context():
        for collection in COLLECTIONS:
            record = cast(RecordJson, make_record({"id": "owners-record"}))
            write_records(owner.id, collection.name, [record])
        db.session.commit()
    return make_player()


@pytest.mark.parametrize("collection_name", [collection.name for collection in COLLECTIONS])
def test_a_pull_returns_none_of_another_players_records(
    other_player: Player, collection_name: str
) -> None:
    assert pull_records(other_player, collection_name)["records"] == []


def test_versions_show_none_of_another_players_changes(other_player: Player) -> None:
    assert set(read_json(other_player.client.get("/versions"))["collections"].values()) == {0}


@pytest.mark.parametrize(
    ("path", "expected_absent_text"),
    [("/export", "owners-record"), ("/export/sets.csv", "\n,"), ("/export/check-ins.csv", "\n,")],
)
def test_an_export_holds_none_of_another_players_records(
    other_player: Player, path: str, expected_absent_text: str
) -> None:
    response = other_player.client.get(path)

    assert response.status_code == 200
    assert expected_absent_text not in response.text


def test_a_stale_write_does_not_reveal_another_players_record(make_player: PlayerFactory) -> None:
    push_records(make_player(), "checkIns", make_record(make_check_in(mood=1), updated_at=2000))

    results = push_records(make_player(), "checkIns", make_record(make_check_in(), updated_at=1000))

    assert (results[0]["status"], results[0]["record"]) == ("stored", None)


def test_a_tombstone_does_not_delete_another_players_record(
    player: Player, make_player: PlayerFactory
) -> None:
    push_records(player, "sets", make_record(make_set()))

    push_records(make_player(), "sets", make_tombstone("set-1", updated_at=2000))

    assert pull_records(player, "sets")["records"][0]["data"] == make_set()
