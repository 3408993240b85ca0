from collections.abc import Callable
from pathlib import Path

import pytest
from apiflask import APIFlask
from click.testing import Result

from tests.support import Player, read_json
from tests.teams.support import Json, get_team_versions, post_code, pull_fixtures

RunCommand = Callable[..., Result]
ImportClubs = Callable[..., Result]


def list_clubs(player: Player, country: str = "england") -> list[tuple[str, str | None]]:
    clubs = read_json(player.client.get(f"/clubs?country={country}"))["clubs"]
    return [(club["name"], club["town"]) for club in clubs]


@pytest.fixture
def run_command(app: APIFlask) -> RunCommand:
    return lambda *arguments: app.test_cli_runner().invoke(args=list(arguments))


@pytest.fixture
def import_clubs(run_command: RunCommand, tmp_path: Path) -> ImportClubs:
    def run_import(content: str, *options: str) -> Result:
        path = tmp_path / "clubs.csv"
        path.write_text(content, encoding="utf-8-sig")
        return run_command("clubs", "import", str(path), *options)

    return run_import


def test_import_keeps_namesakes_in_different_towns(
    import_clubs: ImportClubs, player: Player
) -> None:
    import_clubs("Name,Town,Country\nVale RFC,Ely,England\nVale RFC,NA,ENGLAND\n")

    assert list_clubs(player) == [("Vale RFC", "Ely"), ("Vale RFC", None)]


def test_second_import_adds_nothing(import_clubs: ImportClubs) -> None:
    import_clubs("name,country\nVale RFC,Wales\n")

    result = import_clubs("name,country\nVale R.F.C.,Wales\n")

    assert result.output == "Added 0, already present 1, filtered out 0, invalid 0.\n"


@pytest.mark.parametrize(
    ("cell", "country", "expected_town"),
    [
        ("U.S.A.", "usa", "Ely"),
        ("New Zealand", "newZealand", "Ely"),
        ("Fiji", "other", "Ely, Fiji"),
    ],
)
def test_import_maps_country_names(
    import_clubs: ImportClubs, player: Player, cell: str, country: str, expected_town: str
) -> None:
    import_clubs(f"fullName,locations,nations\nVale RFC,Ely; Diss,{cell}\n")

    assert list_clubs(player, country) == [("Vale RFC", expected_town)]


def test_import_filters_rows_by_column(import_clubs: ImportClubs, player: Player) -> None:
    content = "name,country,type\nVale RFC,England,Club\nEngland U20,England,National\n"

    import_clubs(content, "--where", "type", "Club")

    assert list_clubs(player) == [("Vale RFC", None)]


def test_import_names_an_invalid_row_and_keeps_the_rest(
    import_clubs: ImportClubs, player: Player
) -> None:
    result = import_clubs("name,country\n,England\nVale RFC,England\n")

    assert result.stderr.startswith("Line 2, name: ")
    assert list_clubs(player) == [("Vale RFC", None)]


def test_import_refuses_a_file_without_a_country_column(import_clubs: ImportClubs) -> None:
    result = import_clubs("name\nVale RFC\n")

    assert result.exit_code == 1
    assert "no column named country" in result.stderr


def test_added_team_can_be_joined_by_its_printed_code(
    run_command: RunCommand, player: Player
) -> None:
    club_id = run_command("clubs", "add", "Vale RFC", "--country", "wales").output.split("\t")[0]
    invite_code = run_command("teams", "add", club_id, "Vets").output.split("\t")[3]

    team = read_json(post_code(player, invite_code))

    assert (team["clubName"], team["name"], team["hasOrganiser"]) == ("Vale RFC", "Vets", False)


def test_renamed_club_reaches_its_members(
    run_command: RunCommand, member: Player, team: Json
) -> None:
    version = get_team_versions(member)[team["id"]]

    run_command("clubs", "edit", team["clubId"], "--name", "Riverside Vikings")

    assert get_team_versions(member)[team["id"]] > version
    assert pull_fixtures(member, team)["team"]["clubName"] == "Riverside Vikings"


def test_team_edit_keeps_the_values_not_given(run_command: RunCommand, team: Json) -> None:
    result = run_command("teams", "edit", team["id"], "--time-zone", "Europe/Dublin")

    assert result.output.split("\t")[1:3] == ["1st XV", "Europe/Dublin"]


def test_invalid_value_is_a_one_line_error(run_command: RunCommand, team: Json) -> None:
    result = run_command("teams", "edit", team["id"], "--time-zone", "London")

    assert result.stderr == "Error: time_zone: Enter a time zone, like Europe/London.\n"


def test_club_list_filters_by_name(run_command: RunCommand, team: Json) -> None:
    run_command("clubs", "add", "Vale RFC", "--country", "england")

    result = run_command("clubs", "list", "--country", "england", "--name", "river")

    assert result.output == f"{team['clubId']}\tRiverside RFC\tNorwich\tengland\t-\n"


def test_partner_keeps_its_link(run_command: RunCommand, team: Json) -> None:
    link = run_command("clubs", "partner", team["clubId"]).output

    assert run_command("clubs", "partner", team["clubId"]).output == link
