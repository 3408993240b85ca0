from datetime import date

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient

from tests.support import ManualClock, Player, PlayerFactory, read_json
from tests.teams.support import RIVERSIDE, Json, leave_team, post_team

SEVENTEEN_YEARS_OLD = date(2008, 10, 13)


def join_through_link(player: Player, team: Json, partner_code: str) -> None:
    player.client.put(f"/teams/{team['id']}/membership", json={"partnerCode": partner_code})


def get_entitlement(player: Player) -> Json | None:
    entitlement: Json | None = read_json(player.client.get("/account"))["entitlement"]
    return entitlement


@pytest.fixture
def partner_code(app: APIFlask, team: Json) -> str:
    link = app.test_cli_runner().invoke(args=["clubs", "partner", team["clubId"]]).output
    return link.strip().removeprefix("https://eighty.example.com/club/")


@pytest.fixture
def adult(make_player: PlayerFactory) -> Player:
    return make_player(entitlement=None)


def test_adult_joining_through_the_link_gets_a_month(
    adult: Player, team: Json, partner_code: str
) -> None:
    join_through_link(adult, team, partner_code)

    assert get_entitlement(adult) == {
        "product": "clubMonth",
        "status": "active",
        "expiresAt": "2026-11-12T08:00:00Z",
    }


def test_creating_a_team_through_the_link_gets_a_month(
    adult: Player, team: Json, partner_code: str
) -> None:
    post_team(adult, club=team["clubId"], name="Vets", partnerCode=partner_code)

    assert get_entitlement(adult) is not None


def test_minor_joins_without_the_month(
    make_player: PlayerFactory, team: Json, partner_code: str
) -> None:
    minor = make_player(entitlement=None, date_of_birth=SEVENTEEN_YEARS_OLD)

    join_through_link(minor, team, partner_code)

    assert get_entitlement(minor) is None


def test_joining_again_does_not_extend_the_month(
    adult: Player, team: Json, partner_code: str, clock: ManualClock
) -> None:
    join_through_link(adult, team, partner_code)
    expected_entitlement = get_entitlement(adult)
    leave_team(adult, team)
    clock.advance(days=20)

    join_through_link(adult, team, partner_code)

    assert get_entitlement(adult) == expected_entitlement


def test_joining_a_partner_club_without_its_code_grants_nothing(
    adult: Player, team: Json, partner_code: str
) -> None:
    join_through_link(adult, team, "00000000")

    assert get_entitlement(adult) is None


def test_code_grants_nothing_in_another_club(adult: Player, partner_code: str) -> None:
    post_team(adult, club=RIVERSIDE | {"name": "Holt RFC"}, partnerCode=partner_code)

    assert get_entitlement(adult) is None


def test_ended_partnership_grants_nothing(
    app: APIFlask, adult: Player, team: Json, partner_code: str
) -> None:
    app.test_cli_runner().invoke(args=["clubs", "partner", team["clubId"], "--end"])

    join_through_link(adult, team, partner_code)

    assert get_entitlement(adult) is None


@pytest.mark.parametrize(
    ("date_of_birth", "expected_offer"), [(date(2008, 10, 12), True), (SEVENTEEN_YEARS_OLD, False)]
)
def test_offer_includes_the_month_from_the_eighteenth_birthday(
    make_player: PlayerFactory, partner_code: str, date_of_birth: date, expected_offer: bool
) -> None:
    player = make_player(date_of_birth=date_of_birth)

    response = player.client.post("/clubs/partner-offer", json={"code": partner_code.lower()})

    assert read_json(response)["includesFreeMonth"] is expected_offer


def test_club_responses_hold_no_partner_code(adult: Player, team: Json, partner_code: str) -> None:
    paths = ["/clubs?country=england", f"/clubs/{team['clubId']}", f"/teams/{team['id']}/fixtures"]

    assert not [path for path in paths if partner_code in adult.client.get(path).text]


def test_club_page_opens_the_app_and_shows_the_code(client: FlaskClient, partner_code: str) -> None:
    page = client.get(f"/club/{partner_code.lower()}").text

    assert f'href="eighty://club/{partner_code}"' in page
    assert f'<p class="figure">{partner_code}</p>' in page


@pytest.mark.parametrize("path", ["/club/00000000", "/join/SHORT"])
def test_page_of_a_broken_link_is_not_found(client: FlaskClient, path: str) -> None:
    assert client.get(path).status_code == 404


def test_invite_page_is_the_same_for_an_unknown_code(client: FlaskClient, team: Json) -> None:
    page = client.get(f"/join/{team['inviteCode']}").text

    assert client.get("/join/000000").text == page.replace(team["inviteCode"], "000000")
