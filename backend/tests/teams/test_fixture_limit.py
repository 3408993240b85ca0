import pytest

from tests.support import Player, read_json
from tests.teams.support import HOLT_AWAY, Json, pull_fixtures, put_fixture


def get_fixture_id(index: int) -> str:
    return f"00000000-0000-4000-8000-{index:012d}"


def import_fixtures(organiser: Player, team: Json, fixture_count: int) -> Json | None:
    """Return the error, or None once the fixtures are stored."""
    fixtures = [HOLT_AWAY | {"id": get_fixture_id(index)} for index in range(fixture_count)]
    body = {"listVersion": 0, "fixtures": fixtures, "removedIds": []}
    response = organiser.client.post(f"/teams/{team['id']}/fixture-import", json=body)
    return None if response.status_code == 204 else dict(read_json(response))


@pytest.fixture
def full_team(organiser: Player, team: Json) -> Json:
    assert import_fixtures(organiser, team, 2000) is None
    return team


def test_a_game_past_the_limit_is_refused_with_the_limit(
    organiser: Player, full_team: Json
) -> None:
    response = put_fixture(organiser, full_team, opponent="Ely")

    assert (response.status_code, read_json(response)["message"]) == (
        409,
        "A team can have up to 2,000 games.",
    )


def test_a_full_list_can_still_be_edited(organiser: Player, full_team: Json) -> None:
    response = put_fixture(organiser, full_team, get_fixture_id(0), status="postponed")

    assert response.status_code == 200


def test_an_import_past_the_limit_stores_nothing(organiser: Player, team: Json) -> None:
    import_fixtures(organiser, team, 2001)

    assert pull_fixtures(organiser, team)["records"] == []
