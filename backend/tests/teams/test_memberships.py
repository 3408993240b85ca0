import re
from functools import partial

import pytest

from tests.support import Player, PlayerFactory, read_json, run_concurrently
from tests.teams.support import (
    RIVERSIDE,
    Json,
    get_team_versions,
    leave_team,
    post_code,
    post_team,
    pull_fixtures,
)


def test_creator_is_the_organiser(team: Json) -> None:
    assert (team["isOrganiser"], team["memberCount"]) == (True, 1)


def test_invite_code_is_six_characters_without_look_alikes(team: Json) -> None:
    assert re.fullmatch(r"[^0OQ1IL2Z5S8BUV]{6}", team["inviteCode"])


def test_retried_creation_returns_the_same_team(organiser: Player, team: Json) -> None:
    assert read_json(post_team(organiser, id=team["id"])) == team


def test_respelled_club_is_not_created_twice(team: Json, player: Player) -> None:
    response = post_team(player, name="Vets", club=RIVERSIDE | {"name": "riverside R.F.C."})

    assert read_json(response)["clubId"] == team["clubId"]


def test_team_name_is_unique_within_a_club(team: Json, player: Player) -> None:
    response = post_team(player, club=team["clubId"], name="1ST xv")

    assert read_json(response)["fields"] == {
        "name": "Riverside RFC already has a team with this name."
    }


def test_concurrent_creations_of_one_name_make_one_team(make_player: PlayerFactory) -> None:
    responses = run_concurrently(partial(post_team, make_player()) for _ in range(4))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_unknown_time_zone_is_refused(player: Player) -> None:
    assert list(read_json(post_team(player, timeZone="../London"))["fields"]) == ["timeZone"]


@pytest.mark.parametrize(("country", "expected_count"), [("ireland", 1), ("england", 0)])
def test_northern_irish_club_is_listed_under_the_irish_union(
    player: Player, country: str, expected_count: int
) -> None:
    post_team(player, club=RIVERSIDE | {"country": "northernIreland"})

    clubs = read_json(player.client.get(f"/clubs?country={country}"))["clubs"]

    assert len(clubs) == expected_count


def test_code_is_accepted_in_lower_case_with_spaces(team: Json, player: Player) -> None:
    post_code(player, " ".join(team["inviteCode"].lower()))

    assert list(get_team_versions(player)) == [team["id"]]


@pytest.mark.parametrize("code", ["", "000000", "\x00", "0000000000"])
def test_unknown_code_is_reported_at_its_field(team: Json, player: Player, code: str) -> None:
    assert list(read_json(post_code(player, code))["fields"]) == ["code"]


def test_eleventh_code_in_ten_minutes_is_refused(team: Json, player: Player) -> None:
    for _ in range(10):
        post_code(player, "000000")

    assert post_code(player, team["inviteCode"]).status_code == 429


def test_picking_a_team_joins_it(team: Json, player: Player) -> None:
    response = player.client.put(f"/teams/{team['id']}/membership", json={})

    assert read_json(response)["memberCount"] == 2


def test_organiser_who_joins_again_keeps_the_role(organiser: Player, team: Json) -> None:
    assert read_json(post_code(organiser, team["inviteCode"])) == team


def test_eleventh_team_is_refused(team: Json, player: Player) -> None:
    for number in range(10):
        post_team(player, name=f"Team {number}")

    assert read_json(post_code(player, team["inviteCode"]))["code"] == "too_many_teams"


def test_leaving_keeps_the_players_other_teams(team: Json, member: Player) -> None:
    other_team = read_json(post_team(member, name="Vets"))

    leave_team(member, team)

    assert list(get_team_versions(member)) == [other_team["id"]]


def test_outsider_leaving_changes_nothing(organiser: Player, team: Json, player: Player) -> None:
    expected_page = pull_fixtures(organiser, team)

    assert leave_team(player, team).status_code == 204
    assert pull_fixtures(organiser, team) == expected_page


def test_club_detail_counts_each_teams_own_members(
    team: Json, member: Player, outsider: Player
) -> None:
    teams = read_json(member.client.get(f"/clubs/{team['clubId']}"))["teams"]

    assert [(row["name"], row["memberCount"]) for row in teams] == [("1st XV", 2), ("Vets", 1)]
