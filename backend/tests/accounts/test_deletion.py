import pytest
from flask import Flask
from sqlalchemy import select

from eighty.database import Base, db
from tests.passkeys.authenticator import Authenticator
from tests.passkeys.flows import register_passkey
from tests.records import make_record, make_set, pull_records, push_records
from tests.support import BORN_14_YEARS_AGO, Player, PlayerFactory, read_json
from tests.teams.support import post_team, pull_fixtures, put_fixture


def find_tables_mentioning(app: Flask, player: Player) -> set[str]:
    """Search every row of every table, as text, for the player's id or address."""
    with app.app_context():
        contents = {
            table.name: str(db.session.execute(select(table)).all())
            for table in Base.metadata.sorted_tables
        }
    return {
        name for name, rows in contents.items() if str(player.id) in rows or player.email in rows
    }


@pytest.fixture
def player_with_data(make_player: PlayerFactory) -> Player:
    player = make_player(date_of_birth=BORN_14_YEARS_AGO)
    player.client.post("/parent/request", json={"parentEmail": "parent@example.com"})
    player.client.post("/auth/code", json={"email": player.email})
    push_records(
        player, "exerciseSwaps", make_record({"id": "backSquat", "replacementId": "frontSquat"})
    )
    register_passkey(player, Authenticator())
    player.client.post("/passkeys/tickets")
    post_team(player)
    return player


def test_the_fixture_fills_every_table_that_refers_to_users(
    app: Flask, player_with_data: Player
) -> None:
    referring_tables = {
        table.name
        for table in Base.metadata.sorted_tables
        if any(key.column.table.name == "users" for key in table.foreign_keys)
    }

    assert find_tables_mentioning(app, player_with_data) == referring_tables | {
        "users",
        "passcodes",
    }


def test_deletion_leaves_no_row_of_the_player(app: Flask, player_with_data: Player) -> None:
    player_with_data.client.delete("/account")

    assert find_tables_mentioning(app, player_with_data) == set()


def test_deletion_leaves_other_players_records(make_player: PlayerFactory) -> None:
    leaver, other = make_player(), make_player()
    push_records(other, "sets", make_record(make_set()))

    leaver.client.delete("/account")

    assert len(pull_records(other, "sets")["records"]) == 1


def test_signing_up_again_starts_an_empty_account(make_player: PlayerFactory) -> None:
    leaver = make_player()
    push_records(leaver, "sets", make_record(make_set()))
    leaver.client.delete("/account")

    returner = make_player(email=leaver.email)

    assert read_json(returner.client.get("/versions"))["collections"]["sets"] == 0


def test_deletion_leaves_the_teams_fixtures(make_player: PlayerFactory) -> None:
    organiser = make_player()
    team = read_json(post_team(organiser))
    put_fixture(organiser, team)

    organiser.client.delete("/account")

    assert len(pull_fixtures(make_player(), team)["records"]) == 1
