"""What players without the organiser role can change and see."""

import re
from uuid import uuid4

import pytest
from flask import Flask
from flask.testing import FlaskClient

from tests.records import make_head_injury_event, make_pain_report, make_record, push_records
from tests.support import Player, read_json
from tests.teams.support import HOLT_AWAY, Json, post_team, pull_fixtures, put_fixture

FIXTURE_ID = str(uuid4())
ORGANISER_REQUESTS = [
    ("PUT", "", {"name": "Renamed", "timeZone": "Europe/Paris"}),
    ("PUT", f"/fixtures/{FIXTURE_ID}", HOLT_AWAY | {"status": "cancelled"}),
    ("PUT", "/fixtures/00000000-0000-4000-8000-000000000001", HOLT_AWAY | {"opponent": "Ely"}),
    ("DELETE", f"/fixtures/{FIXTURE_ID}", None),
    ("POST", "/invite-code", None),
    ("POST", "/organiser-code", None),
]


@pytest.mark.parametrize("role", ["member", "outsider"])
@pytest.mark.parametrize("team_request", ORGANISER_REQUESTS)
def test_non_organiser_changes_nothing(
    request: pytest.FixtureRequest,
    organiser: Player,
    team: Json,
    role: str,
    team_request: tuple[str, str, Json | None],
) -> None:
    method, path, body = team_request
    player: Player = request.getfixturevalue(role)
    put_fixture(organiser, team, FIXTURE_ID)
    expected_page = pull_fixtures(organiser, team)

    response = player.client.open(f"/teams/{team['id']}{path}", method=method, json=body)

    assert (response.status_code, read_json(response)["code"]) == (403, "organiser_required")
    assert pull_fixtures(organiser, team) == expected_page


@pytest.mark.parametrize(
    ("method", "path", "body"), [*ORGANISER_REQUESTS, ("GET", "/fixtures", None)]
)
def test_signed_out_caller_is_refused(
    client: FlaskClient, team: Json, method: str, path: str, body: Json | None
) -> None:
    response = client.open(f"/teams/{team['id']}{path}", method=method, json=body)

    assert response.status_code == 401


def test_reusing_a_fixture_id_in_another_team_leaves_the_original(
    organiser: Player, team: Json, player: Player
) -> None:
    put_fixture(organiser, team, FIXTURE_ID)
    other_team = read_json(post_team(player, name="2nd XV"))

    put_fixture(player, other_team, FIXTURE_ID, opponent="Ely")

    assert pull_fixtures(organiser, team)["records"][0]["data"]["opponent"] == "Holt"


def test_reusing_a_team_id_reveals_nothing(team: Json, outsider: Player) -> None:
    response = post_team(outsider, id=team["id"])

    assert read_json(response)["code"] == "team_id_in_use"


def test_outsider_reads_fixtures_without_the_team(
    organiser: Player, team: Json, outsider: Player
) -> None:
    put_fixture(organiser, team)

    page = pull_fixtures(outsider, team)

    assert (page["team"], len(page["records"])) == (None, 1)


def test_club_list_holds_no_code(team: Json, player: Player) -> None:
    clubs = read_json(player.client.get("/clubs?country=england"))["clubs"]

    assert clubs == [{"id": team["clubId"], "name": "Riverside RFC", "town": "Norwich"}]


def test_club_detail_holds_no_code_or_player(organiser: Player, team: Json, player: Player) -> None:
    put_fixture(organiser, team)

    club = read_json(player.client.get(f"/clubs/{team['clubId']}"))

    assert club == {
        "id": team["clubId"],
        "name": "Riverside RFC",
        "town": "Norwich",
        "teams": [
            {"id": team["id"], "name": "1st XV", "memberCount": 1, "upcomingFixtureCount": 1}
        ],
    }


def test_members_view_holds_no_teammate_or_organiser_code(
    organiser: Player, member: Player, team: Json
) -> None:
    organiser.client.post(f"/teams/{team['id']}/organiser-code")

    assert pull_fixtures(member, team)["team"] == {
        "id": team["id"],
        "name": "1st XV",
        "clubId": team["clubId"],
        "clubName": "Riverside RFC",
        "timeZone": "Europe/London",
        "inviteCode": team["inviteCode"],
        "isOrganiser": False,
        "hasOrganiser": True,
        "memberCount": 2,
    }


def read_every_route(app: Flask, player: Player, team: Json) -> str:
    """Return the text of every GET route, with the ids of `team` in its path."""
    paths = [rule.rule for rule in app.url_map.iter_rules() if "GET" in (rule.methods or ())]
    paths = [path.replace("<uuid:club_id>", team["clubId"]) for path in paths]
    return "".join(player.client.get(re.sub("<.+?>", team["id"], path)).text for path in paths)


@pytest.mark.parametrize(("role", "expected_visible"), [("member", True), ("organiser", False)])
def test_only_its_owner_can_read_a_safety_record(
    request: pytest.FixtureRequest,
    app: Flask,
    member: Player,
    team: Json,
    role: str,
    expected_visible: bool,
) -> None:
    push_records(
        member, "headInjuryEvents", make_record(make_head_injury_event(id="private-event"))
    )
    push_records(member, "painReports", make_record(make_pain_report(id="private-report")))

    text = read_every_route(app, request.getfixturevalue(role), team)

    assert ("private-" in text) is expected_visible


def test_no_route_shows_an_organiser_who_a_teammate_is(
    app: Flask, organiser: Player, member: Player, team: Json
) -> None:
    text = read_every_route(app, organiser, team)

    assert [value for value in (str(member.id), member.email) if value in text] == []
