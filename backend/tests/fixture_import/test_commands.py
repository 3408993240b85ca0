import json
from pathlib import Path

import pytest
from apiflask import APIFlask
from click.testing import Result

from tests.support import Player
from tests.teams.support import Json, pull_fixtures

ROWS = """Date,Home,Away,Kick-off
24/10/2026,Otters,Ely,
17/10/2026,Holt,Otters,15:00
17/10/2026,Badgers,Diss,15:00
31/10/2026,Otters,Bye,
31/11/2026,Otters,Diss,15:00
"""
HOLT = {"date": "2026-10-17", "kickoffTime": "15:00", "opponent": "Holt", "home": False}
ELY = {"date": "2026-10-24", "kickoffTime": None, "opponent": "Ely", "home": True}


@pytest.fixture
def file(tmp_path: Path) -> Path:
    path = tmp_path / "fixtures.csv"
    path.write_text(ROWS)
    return path


def run_command(app: APIFlask, *arguments: object) -> Result:
    return app.test_cli_runner().invoke(args=["fixtures", *map(str, arguments)])


def test_preview_prints_the_ticked_games_in_date_order(app: APIFlask, file: Path) -> None:
    result = run_command(app, "preview", file, "--team-name", "Otters")

    assert json.loads(result.stdout) == {"fixtures": [HOLT, ELY]}


def test_preview_names_unreadable_rows_on_standard_error(app: APIFlask, file: Path) -> None:
    result = run_command(app, "preview", file, "--team-name", "Otters")

    assert result.stderr.startswith("Row 6: date unreadable: 31/11/2026")


def test_preview_keeps_to_the_season(app: APIFlask, file: Path) -> None:
    result = run_command(app, "preview", file, "--team-name", "Otters", "--end-date", "2026-10-17")

    assert json.loads(result.stdout) == {"fixtures": [HOLT]}


def test_preview_lists_the_teams_when_the_name_matches_none(app: APIFlask, file: Path) -> None:
    result = run_command(app, "preview", file, "--team-name", "Stoats")

    assert result.exit_code == 1
    assert "one of the file's teams: Otters, " in result.stderr


def test_preview_finds_a_file_in_the_shells_directory(
    app: APIFlask, file: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setenv("PWD", str(file.parent))

    assert run_command(app, "preview", file.name, "--team-name", "Otters").exit_code == 0


def test_import_adds_the_ticked_games(
    app: APIFlask, file: Path, organiser: Player, team: Json
) -> None:
    run_command(app, "import", team["id"], file, "--team-name", "Otters")

    records = pull_fixtures(organiser, team)["records"]
    assert [record["data"]["opponent"] for record in records] == ["Holt", "Ely"]


def test_a_dry_run_adds_nothing(app: APIFlask, file: Path, organiser: Player, team: Json) -> None:
    result = run_command(app, "import", team["id"], file, "--team-name", "Otters", "--dry-run")

    assert result.stdout.endswith("Changes found: 2.\n")
    assert pull_fixtures(organiser, team)["records"] == []
