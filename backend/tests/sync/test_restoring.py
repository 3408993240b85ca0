"""A cursor of 50 stands for a phone that synced after the backup was taken."""

from flask import Flask

from tests.records import make_record, make_set, pull, push
from tests.support import Player, read_json
from tests.teams.support import post_team, pull_fixtures, put_fixture


def advance_versions(app: Flask) -> None:
    app.test_cli_runner().invoke(args=["sync", "advance-versions"], catch_exceptions=False)


def test_a_phone_ahead_of_the_backup_gets_the_restored_records(app: Flask, player: Player) -> None:
    push(player, "sets", make_record(make_set()))

    advance_versions(app)

    assert len(pull(player, "sets", since=50)["records"]) == 1


def test_it_gets_new_records_of_a_collection_that_was_empty(app: Flask, player: Player) -> None:
    advance_versions(app)

    push(player, "sets", make_record(make_set()))

    assert len(pull(player, "sets", since=50)["records"]) == 1


def test_its_cursor_catches_up_with_an_empty_collection(app: Flask, player: Player) -> None:
    advance_versions(app)

    cursor = pull(player, "sets", since=50)["cursor"]

    assert cursor == read_json(player.client.get("/versions"))["collections"]["sets"]


def test_it_gets_the_restored_fixtures(app: Flask, player: Player) -> None:
    team = read_json(post_team(player))
    put_fixture(player, team)

    advance_versions(app)

    assert len(pull_fixtures(player, team, since=50)["records"]) == 1
