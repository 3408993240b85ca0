import pytest

from tests.support import Player, PlayerFactory, read_json
from tests.teams.support import Json, post_code, post_team


@pytest.fixture
def organiser(make_player: PlayerFactory) -> Player:
    return make_player()


@pytest.fixture
def team(organiser: Player) -> Json:
    created_team: Json = read_json(post_team(organiser))
    return created_team


@pytest.fixture
def member(make_player: PlayerFactory, team: Json) -> Player:
    player = make_player()
    post_code(player, team["inviteCode"])
    return player


@pytest.fixture
def outsider(make_player: PlayerFactory) -> Player:
    """A player who organises another team of the same club."""
    player = make_player()
    post_team(player, name="Vets")
    return player
