from functools import partial

import pytest
from werkzeug.test import TestResponse

from tests.support import ManualClock, Player, PlayerFactory, read_json, run_concurrently
from tests.teams.support import Json, get_team_versions, leave_team, post_code, pull_fixtures


def post_claim(player: Player, team: Json) -> TestResponse:
    return player.client.post(f"/teams/{team['id']}/claim")


@pytest.fixture
def organiser_code(organiser: Player, team: Json) -> str:
    return str(read_json(organiser.client.post(f"/teams/{team['id']}/organiser-code"))["code"])


def test_organiser_code_makes_a_co_organiser(organiser_code: str, player: Player) -> None:
    assert read_json(post_code(player, organiser_code))["isOrganiser"] is True


def test_organiser_code_works_once_under_concurrent_use(
    organiser_code: str, make_player: PlayerFactory
) -> None:
    responses = run_concurrently(
        partial(post_code, make_player(), organiser_code) for _ in range(4)
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_organiser_code_expires_after_seven_days(
    organiser_code: str, player: Player, clock: ManualClock
) -> None:
    clock.advance(days=7)

    assert post_code(player, organiser_code).status_code == 422


def test_organiser_code_survives_use_by_its_issuer(
    organiser_code: str, organiser: Player, player: Player
) -> None:
    post_code(organiser, organiser_code)

    assert post_code(player, organiser_code).status_code == 200


def test_organiser_code_ends_when_its_issuer_leaves(
    organiser_code: str, organiser: Player, team: Json, player: Player
) -> None:
    leave_team(organiser, team)

    assert post_code(player, organiser_code).status_code == 422


def test_replaced_invite_code_stops_working(organiser: Player, team: Json, player: Player) -> None:
    new_code = read_json(organiser.client.post(f"/teams/{team['id']}/invite-code"))["inviteCode"]

    assert post_code(player, team["inviteCode"]).status_code == 422
    assert post_code(player, new_code).status_code == 200


def test_rename_reaches_members(organiser: Player, member: Player, team: Json) -> None:
    organiser.client.put(f"/teams/{team['id']}", json={"name": "Lions", "timeZone": "UTC"})

    assert pull_fixtures(member, team)["team"]["name"] == "Lions"


def test_member_claims_a_team_whose_organiser_left(
    organiser: Player, member: Player, team: Json
) -> None:
    leave_team(organiser, team)

    assert read_json(post_claim(member, team))["isOrganiser"] is True


def test_team_with_an_organiser_cannot_be_claimed(member: Player, team: Json) -> None:
    assert read_json(post_claim(member, team))["code"] == "team_has_organiser"


def test_outsider_cannot_claim_a_team(organiser: Player, outsider: Player, team: Json) -> None:
    leave_team(organiser, team)

    assert read_json(post_claim(outsider, team))["code"] == "membership_required"


def test_one_of_two_concurrent_claims_succeeds(
    organiser: Player, member: Player, player: Player, team: Json
) -> None:
    post_code(player, team["inviteCode"])
    leave_team(organiser, team)

    responses = run_concurrently(
        partial(post_claim, claimant, team) for claimant in (member, player)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_members_learn_that_the_organiser_deleted_their_account(
    organiser: Player, member: Player, team: Json
) -> None:
    version = get_team_versions(member)[team["id"]]

    organiser.client.delete("/account")

    assert get_team_versions(member)[team["id"]] > version
    assert pull_fixtures(member, team)["team"]["hasOrganiser"] is False
